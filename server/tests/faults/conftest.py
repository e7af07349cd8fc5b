"""These tests share one deployment of the production entry, on its own database and Redis.

They use the real clock. Each creates its own users, and the rows of earlier tests remain.
"""

import os
import secrets
from concurrent.futures import ThreadPoolExecutor

import pytest
from aiosmtpd.controller import Controller
from flask import Flask
from sqlalchemy import make_url

from dev import factories
from dev.database import create_database
from dev.stand_ins.processor import create_processor_app, start_http_server
from rifqa.accounts.models import Role
from rifqa.app import configure_database
from tests.support.bookings import build_booking_request
from tests.support.breakpoints import PausableFfprobe, PausableProcessor, PausableSmtpHandler
from tests.support.deployment import Deployment
from tests.support.http_client import HttpClient, build_future_start_time
from tests.support.network import find_free_port
from tests.support.processes import TIMEOUT_SECONDS


@pytest.fixture(scope="session")
def processor(charges):
    processor = PausableProcessor(create_processor_app(charges, "127.0.0.1"))
    server = start_http_server(processor, "127.0.0.1", 0)
    processor.url = f"http://127.0.0.1:{server.server_port}"
    yield processor
    server.shutdown()


@pytest.fixture(scope="session")
def smtp_server(outbox):
    server = Controller(
        PausableSmtpHandler(outbox), "127.0.0.1", find_free_port(), ready_timeout=TIMEOUT_SECONDS
    )
    server.start()
    yield server
    server.stop()


@pytest.fixture(scope="session")
def ffprobe(tmp_path_factory):
    return PausableFfprobe(tmp_path_factory.mktemp("bin"))


@pytest.fixture(scope="session")
def database_url(config):
    url = make_url(config.database_url)
    database_url = url.set(database=f"{url.database}_faults").render_as_string(hide_password=False)
    create_database(database_url, replace=True)
    return database_url


@pytest.fixture(scope="session")
def deployment(database_url, processor, smtp_server, ffprobe, tmp_path_factory):
    variables = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": secrets.token_hex(32),
        "SUPPORT_EMAIL": "support@example.com",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(smtp_server.port),
        "MAIL_USE_TLS": "false",
        "MAIL_DEFAULT_SENDER": "Rifqa <no-reply@example.com>",
        "PAYMENT_PROCESSOR_URL": processor.url,
        "PAYMENT_PROCESSOR_KEY": secrets.token_hex(16),
        # A paused call must outlast a restart, and every user signs in from one address.
        "EXTERNAL_TIMEOUT_SECONDS": str(TIMEOUT_SECONDS),
        "REQUEST_CODE_RATE_LIMIT": "1000/minute",
        "VERIFY_CODE_RATE_LIMIT": "1000/minute",
        "PATH": f"{ffprobe.pause_path.parent}{os.pathsep}{os.environ['PATH']}",
    }
    deployment = Deployment(tmp_path_factory.mktemp("deployment"), variables)
    deployment.run_command("db upgrade")
    yield deployment
    deployment.kill_all()


@pytest.fixture(scope="session")
def database_app(config, database_url):
    """Gives factories and assertions a session. The name exempts it from dropped connections."""
    url = make_url(database_url).update_query_dict({"application_name": "pytest"})
    app = Flask(__name__)
    app.extensions["config"] = config
    configure_database(app, config.model_copy(update={"database_url": url}))
    return app


@pytest.fixture(autouse=True)
def app_context(database_app, deployment, charges, outbox):
    deployment.start_services()
    charges.clear()
    outbox.clear()
    with database_app.app_context():
        yield
    deployment.beat.kill()


@pytest.fixture(autouse=True)
def clock():
    """Replaces the frozen clock, which the deployment's processes would not share."""


@pytest.fixture
def executor():
    with ThreadPoolExecutor(max_workers=20) as executor:
        yield executor


@pytest.fixture
def anonymous_client(deployment):
    return HttpClient(deployment.port)


@pytest.fixture
def owner_client(deployment, owner, outbox):
    return HttpClient(deployment.port, owner).sign_in(owner.email, outbox)


@pytest.fixture
def provider_user():
    return factories.create_user(Role.PROVIDER)


@pytest.fixture
def provider_client(deployment, provider_user, outbox):
    """Uses the second API instance."""
    return HttpClient(deployment.second_port, provider_user).sign_in(provider_user.email, outbox)


@pytest.fixture
def service(provider_user):
    return factories.create_service(factories.create_provider(provider_user))


@pytest.fixture
def card_request(owner_client, service):
    return build_booking_request(owner_client, service, build_future_start_time())


@pytest.fixture
def wallet_request(owner, owner_client, service):
    """The wallet holds 500.00 and the total is 205.00."""
    factories.credit_wallet(owner, 50_000)
    return build_booking_request(owner_client, service, build_future_start_time(), "wallet")
