"""The records are built once per module, because every request here is rolled back."""

import pytest
import socketio as python_socketio
import time_machine

from rifqa.core.rate_limits import limiter
from rifqa.core.realtime import socketio
from tests.conftest import START_TIME
from tests.security.records import create_records
from tests.support.database import delete_all_rows


@pytest.fixture(scope="module")
def records(app, charges, outbox):
    with app.app_context(), time_machine.travel(START_TIME, tick=False):
        delete_all_rows()
        limiter.reset()
        return create_records(charges, outbox)


@pytest.fixture(autouse=True)
def app_context(app):
    """Replaces the root fixture, which would delete the module's records."""
    with app.app_context():
        yield


@pytest.fixture(autouse=True)
def socket_server(app, monkeypatch):
    """The app's handlers on a server without the Redis queue, which the test client refuses."""
    server = python_socketio.Server(async_mode="threading")
    server.handlers = socketio.server.handlers
    monkeypatch.setattr(socketio, "server", server)
    return server
