"""Where private values appear when every rule's request is sent."""

import logging
import re

from rifqa.core.logs import JsonFormatter
from tests.security.access_table import HTTP_RULES, SOCKET_RULES
from tests.security.actors import COURIER, MODERATORS, OWNER, PROVIDER
from tests.security.records import PRIVATE_VALUES
from tests.security.request_bodies import TEXT
from tests.security.rules import Rule
from tests.security.transport import try_event, try_request

AUDIENCES = {
    "owner_phone": {OWNER, PROVIDER, *MODERATORS},
    "owner_email": {OWNER, *MODERATORS},
    "courier_phone": {OWNER, PROVIDER, COURIER, *MODERATORS},
    "medical_notes": {OWNER, PROVIDER},
    "building": {OWNER, PROVIDER, COURIER},
    "delivered_building": {OWNER},
    "trip_failure_reason": {OWNER, PROVIDER},
    # A moderator receives it only by claiming the withdrawal.
    "iban": {PROVIDER},
    "checkout_url": {OWNER},
    "dispute_text": {OWNER, PROVIDER, *MODERATORS},
    "time_off_reason": {PROVIDER},
    "message_text": {OWNER, PROVIDER},
    "hidden_message_text": set(),
    "hidden_comment_text": set(MODERATORS),
    "hidden_review_text": {OWNER},
}
# The processor and SMTP stand-ins run in this process, and are no part of the server.
STAND_IN_LOGGERS = ("werkzeug", "mail.log", "dev.")


def test_each_private_value_reaches_exactly_its_audience(records):
    audiences = {name: set() for name in PRIVATE_VALUES}
    for rule in [rule for rule in HTTP_RULES if rule.request.startswith("GET")]:
        for actor in rule.allowed:
            content = try_request(records, rule, actor).data
            for name, value in PRIVATE_VALUES.items():
                if value.encode() in content:
                    audiences[name].add(actor)

    assert audiences == AUDIENCES


def test_api_response_is_not_stored_by_caches(records):
    response = try_request(records, Rule("GET /pets/{pet}", [OWNER]), OWNER)

    assert response.headers["Cache-Control"] == "no-store"


def test_log_holds_no_code_token_or_private_text(records, caplog):
    caplog.set_level(logging.INFO)
    for rule in HTTP_RULES:
        try_request(records, rule, rule.allowed[0])
    for rule in SOCKET_RULES:
        try_event(records, rule.request, OWNER, records.fill_placeholders(rule.body))

    lines = [
        JsonFormatter().format(record)
        for record in caplog.records
        if not record.name.startswith(STAND_IN_LOGGERS)
    ]
    log = "\n".join(lines)
    secrets = [
        TEXT,
        *PRIVATE_VALUES.values(),
        *(records.values[name] for name in ("code", "signature", "unused_email")),
        *(client.token for client in records.clients.values() if client.token),
    ]
    assert len(lines) > len(HTTP_RULES) / 2
    assert [text for text in secrets if re.search(rf"(?<!\w){re.escape(text)}(?!\w)", log)] == []


def test_failed_socket_event_is_logged_without_its_text(records, caplog, monkeypatch):
    def raise_with_text(_user, body, **_):
        raise ValueError(body)

    monkeypatch.setattr("rifqa.chat.messages.send_message", raise_with_text)
    caplog.handler.setFormatter(JsonFormatter())

    try_event(records, "message.send", OWNER, records.fill_placeholders(SOCKET_RULES[0].body))

    assert "ValueError" in caplog.text
    assert TEXT not in caplog.text
