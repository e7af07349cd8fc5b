"""Creates and migrates the development database, and seeds it once. `--reset` recreates it."""

import shutil
import sys

import psycopg
import redis
from flask_migrate import upgrade
from sqlalchemy import exists, select

from dev import settings
from dev.database import create_database
from dev.seed.runner import seed_database
from dev.stand_ins.charges import ChargeStore
from dev.stand_ins.outbox import Outbox
from dev.stand_ins.processor import create_processor_app, start_http_server
from dev.wsgi import app, config
from rifqa.accounts.models import User
from rifqa.core.database import db


def prepare_services(should_reset: bool) -> None:
    try:
        Outbox(config).clear()
        create_database(config.database_url, replace=should_reset)
    except redis.ConnectionError as error:
        raise SystemExit(f"Redis is not reachable at REDIS_URL: {error}") from None
    except psycopg.Error as error:
        raise SystemExit(f"PostgreSQL is not usable at DATABASE_URL: {error}") from None
    if should_reset:
        shutil.rmtree(settings.DATA_DIRECTORY, ignore_errors=True)


prepare_services(should_reset="--reset" in sys.argv)
with app.app_context():
    upgrade()
    if not db.session.scalar(select(exists().select_from(User))):
        processor_app = create_processor_app(ChargeStore(settings.CHARGES_PATH), settings.HOST)
        start_http_server(processor_app, "127.0.0.1", settings.PROCESSOR_PORT)
        seed_database()
