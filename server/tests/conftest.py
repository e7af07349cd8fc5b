"""Each pytest worker has its own database, Redis key prefix and stand-ins."""

import os
from datetime import UTC, datetime

import pytest
import time_machine
from flask_migrate import upgrade
from hypothesis import HealthCheck, settings
from sqlalchemy import make_url

from dev import factories
from dev.database import create_database
from dev.settings import build_dev_config
from dev.stand_ins.charges import ChargeStore
from dev.stand_ins.outbox import FakePushService, FakeSmsSender, Outbox
from dev.stand_ins.processor import create_processor_app, start_http_server
from dev.stand_ins.smtp import start_smtp_server
from rifqa.adapters.registry import build_adapters
from rifqa.app import create_app
from rifqa.core.rate_limits import limiter
from rifqa.core.tasks import celery
from tests.support.api import ApiClient
from tests.support.bookings import create_provider_client
from tests.support.database import delete_all_rows
from tests.support.network import find_free_port

# Sunday 10 January 2027, 12:00 in Riyadh.
START_TIME = datetime(2027, 1, 10, 9, tzinfo=UTC)

settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def charges(tmp_path_factory):
    """The processor stand-in's store. `charges.settle(payment_id, status)` acts as the bank."""
    return ChargeStore(tmp_path_factory.mktemp("processor") / "charges.sqlite")


@pytest.fixture(scope="session")
def config(worker_id, charges, tmp_path_factory):
    url = make_url(os.environ.get("TEST_DATABASE_URL", "postgresql:///rifqa_test"))
    database_name = f"{url.database}_{worker_id}"
    processor = start_http_server(create_processor_app(charges, "127.0.0.1"), "127.0.0.1", 0)
    return build_dev_config().model_copy(
        update={
            "database_url": url.set(database=database_name).render_as_string(hide_password=False),
            "redis_url": os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/1"),
            "redis_key_prefix": database_name,
            "media_directory": tmp_path_factory.mktemp("media"),
            "mail_port": find_free_port(),
            "payment_processor_url": f"http://127.0.0.1:{processor.server_port}",
        }
    )


@pytest.fixture(scope="session")
def outbox(config):
    return Outbox(config)


@pytest.fixture(scope="session")
def adapters(config, outbox):
    adapters = build_adapters(config)
    adapters.sms_sender = FakeSmsSender(outbox)
    adapters.push_service = FakePushService(outbox)
    return adapters


@pytest.fixture(scope="session")
def app(config, adapters, outbox):
    create_database(config.database_url, replace=True)
    smtp_server = start_smtp_server(outbox, config.mail_port)
    app = create_app(config, adapters)
    with app.app_context():
        upgrade()
    yield app
    smtp_server.stop()
    celery.control.purge()


@pytest.fixture(autouse=True)
def app_context(app, charges, outbox):
    """Give the test an empty database and a session that is separate from each request's."""
    with app.app_context():
        delete_all_rows()
        charges.clear()
        outbox.clear()
        limiter.reset()
        yield


@pytest.fixture(autouse=True)
def clock():
    """The frozen time. `clock.shift(timedelta(...))` and `clock.move_to(...)` change it."""
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
def anonymous_client():
    return ApiClient()


@pytest.fixture
def owner():
    return factories.create_user()


@pytest.fixture
def owner_client(owner):
    return ApiClient(owner)


@pytest.fixture
def service():
    """A 200.00, 30-minute visit at an always-open clinic with one staff member."""
    return factories.create_service()


@pytest.fixture
def provider_client(service):
    return create_provider_client(service)
