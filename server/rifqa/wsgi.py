"""Production entry for gunicorn (`rifqa.wsgi:app`), Celery (`rifqa.wsgi:celery`) and `flask`."""

import gc

from rifqa.adapters.registry import build_adapters
from rifqa.app import create_app
from rifqa.core.environment import load_production_config
from rifqa.core.logs import configure_json_logs
from rifqa.core.tasks import celery

__all__ = ["app", "celery"]

config = load_production_config()
configure_json_logs(config.log_level)
app = create_app(config, build_adapters(config))

# Keeps the objects of start-up out of each full garbage collection, which stalls requests.
gc.freeze()
