"""Production entry for gunicorn (`rifqa.wsgi:app`), Celery (`rifqa.wsgi:celery`) and `flask`."""

from pydantic import ValidationError

from rifqa.adapters.registry import build_adapters
from rifqa.app import create_app
from rifqa.core.config import Config
from rifqa.core.tasks import celery

__all__ = ["app", "celery"]


def load_config() -> Config:
    try:
        return Config()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid environment variables:\n" + "\n".join(problems)) from None


config = load_config()
app = create_app(config, build_adapters(config))
