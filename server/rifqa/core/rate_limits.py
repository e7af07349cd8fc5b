"""Request limits per client address, counted in Redis, or per process while Redis is down."""

from ipaddress import IPv6Address, ip_address, ip_network

from flask import Flask, request
from flask_limiter import Limiter
from limits import parse
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from rifqa.core.config import Config, get_config
from rifqa.core.redis import build_timeout_options

# One subscriber controls every address of an IPv6 prefix of this length.
IPV6_PREFIX_LENGTH = 64


def get_client_key() -> str:
    """Return the client's IPv4 address or IPv6 prefix. ProxyFix has resolved `remote_addr`."""
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, IPV6_PREFIX_LENGTH), strict=False))
    return str(address)


limiter = Limiter(get_client_key, application_limits=[lambda: get_config().request_rate_limit])
fallback_limiter = FixedWindowRateLimiter(MemoryStorage())


def hit_rate_limit(rate_limit: str, *identifiers: str) -> bool:
    """Count one use and return whether it is allowed. `limiter` falls back only for HTTP routes."""
    try:
        return limiter.limiter.hit(parse(rate_limit), *identifiers)
    except RedisError:
        return fallback_limiter.hit(parse(rate_limit), *identifiers)


def configure_rate_limits(app: Flask, config: Config) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=config.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{config.redis_key_prefix}:limits",
            **build_timeout_options(config),
        },
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        # Only the first request that sees an outage falls back; concurrent ones would raise.
        RATELIMIT_SWALLOW_ERRORS=True,
    )
    limiter.init_app(app)
