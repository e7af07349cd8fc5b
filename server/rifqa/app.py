"""The application factory."""

from pathlib import Path

import pydantic_core
from flask import Flask
from flask_migrate import Migrate
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from rifqa.accounts import registration as accounts
from rifqa.accounts.authorization import configure_tokens
from rifqa.activity import registration as activity
from rifqa.adapters.mail import configure_mail
from rifqa.adapters.registry import Adapters
from rifqa.addresses import registration as addresses
from rifqa.blocks import registration as blocks
from rifqa.bookings import registration as bookings
from rifqa.business import registration as business
from rifqa.chat import registration as chat
from rifqa.cities import registration as cities
from rifqa.core import health
from rifqa.core.api import configure_api, register_blueprints
from rifqa.core.config import Config
from rifqa.core.database import db
from rifqa.core.error_handlers import register_error_handlers
from rifqa.core.logs import configure_request_logs
from rifqa.core.rate_limits import configure_rate_limits
from rifqa.core.realtime import configure_socketio
from rifqa.core.tasks import configure_celery
from rifqa.deletion import registration as deletion
from rifqa.discovery import registration as discovery
from rifqa.disputes import registration as disputes
from rifqa.media import registration as media
from rifqa.moderation import registration as moderation
from rifqa.notifications import registration as notifications
from rifqa.orders import registration as orders
from rifqa.payments import registration as payments
from rifqa.pets import registration as pets
from rifqa.premium import registration as premium
from rifqa.products import registration as products
from rifqa.profiles import registration as profiles
from rifqa.ratings import registration as ratings
from rifqa.reels import registration as reels
from rifqa.reminders import registration as reminders
from rifqa.reports import registration as reports
from rifqa.scheduling import registration as scheduling
from rifqa.trips import registration as trips
from rifqa.wallet import registration as wallet

# Each module's `register` adds the domain's routes, scheduled tasks and handlers.
DOMAINS = (
    accounts,
    activity,
    addresses,
    blocks,
    bookings,
    business,
    chat,
    cities,
    deletion,
    discovery,
    disputes,
    media,
    moderation,
    notifications,
    orders,
    payments,
    pets,
    premium,
    products,
    profiles,
    ratings,
    reels,
    reminders,
    reports,
    scheduling,
    trips,
    wallet,
)
MAX_BODY_BYTES = 64 * 1024
DATABASE_POOL_OVERFLOW = 5
DATABASE_CONNECT_TIMEOUT_SECONDS = 10
MIGRATIONS_DIRECTORY = Path(__file__).parents[1] / "migrations"


def create_app(config: Config, adapters: Adapters) -> Flask:
    app = Flask(__name__, static_folder=None)
    app.extensions.update(config=config, adapters=adapters)
    app.config.update(SECRET_KEY=config.secret_key, MAX_CONTENT_LENGTH=MAX_BODY_BYTES)

    configure_request_logs(app)
    configure_database(app, config)
    configure_api(app)
    configure_tokens(app)
    configure_rate_limits(app, config)
    configure_mail(app, config)
    configure_celery(app, config)
    register_error_handlers(app)
    register_blueprints(app, health.blueprint)
    for domain in DOMAINS:
        domain.register(app)
    configure_socketio(app, config)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=config.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app


def configure_database(app: Flask, config: Config) -> None:
    app.config.update(
        SQLALCHEMY_DATABASE_URI=make_url(config.database_url).set(drivername="postgresql+psycopg"),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "json_deserializer": pydantic_core.from_json,
            "pool_size": config.database_pool_size,
            "max_overflow": DATABASE_POOL_OVERFLOW,
            # Parameters include codes and message text, which must stay out of logs.
            "hide_parameters": True,
            "connect_args": {
                "options": "-c timezone=UTC",
                "connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS,
            },
        },
    )
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
