from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from rifqa.core.config import Config, get_config

limiter = Limiter(get_remote_address, application_limits=[lambda: get_config().request_rate_limit])


def configure_rate_limits(app: Flask, config: Config) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=config.redis_url,
        RATELIMIT_STORAGE_OPTIONS={"key_prefix": f"{config.redis_key_prefix}:limits"},
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)
