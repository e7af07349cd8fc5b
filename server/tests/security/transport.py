"""Sends a rule's request in process and rolls it back, so each one starts from the same records."""

from contextlib import contextmanager
from unittest.mock import patch

from flask import current_app

from rifqa.core.database import db
from rifqa.core.rate_limits import limiter
from rifqa.core.realtime import socketio


@contextmanager
def roll_back_changes():
    """Bind new sessions to one connection, on which their commits only release savepoints."""
    with db.engine.connect() as connection, patch.dict(db.engines, {None: connection}):
        connection.begin_nested()
        yield
        connection.rollback()
    limiter.reset()


def send_request(records, rule, actor, **overrides):
    """`overrides` replace the rule's `json` or `query`, or add `headers`."""
    method, path = records.fill_placeholders(rule.request).split()
    body_option = "data" if isinstance(rule.body, bytes) else "json"
    options = records.fill_placeholders({body_option: rule.body, "query": rule.query})
    return records.clients[actor].send(method, path, buffered=True, **options | overrides)


def try_request(records, rule, actor, **overrides):
    with roll_back_changes():
        return send_request(records, rule, actor, **overrides)


def open_socket(handshake):
    with current_app.app_context():
        return socketio.test_client(current_app._get_current_object(), auth=handshake)


def emit_event(socket, event, *payloads):
    """Return the acknowledgement: `{result}` or `{error}`."""
    with current_app.app_context():
        return socket.emit(event, *payloads, callback=True)


def try_event(records, event, actor, *payloads):
    with roll_back_changes():
        socket = open_socket({"token": records.clients[actor].token})
        return emit_event(socket, event, *payloads)
