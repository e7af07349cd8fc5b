import json
import logging

import pytest
from sqlalchemy import text

from rifqa.core.database import db
from rifqa.core.logs import JsonFormatter
from rifqa.pets import service as pet_service

PRIVATE_TEXT = "private-note-482913"


@pytest.fixture
def read_log(caplog):
    """A function that returns the lines logged so far, in the production format."""
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(JsonFormatter())

    def read_entries():
        # The chat tests' Werkzeug server logs from its own thread as their sockets close.
        entries = map(json.loads, caplog.text.splitlines())
        return [entry for entry in entries if entry["logger"] != "werkzeug"]

    return read_entries


def test_request_line_has_the_id_of_the_response_header(owner_client, read_log):
    response = owner_client.get("/pets")

    assert read_log()[-1]["requestId"] == response.headers["X-Request-ID"]


def test_request_line_names_the_route_the_user_and_the_error(owner_client, owner, read_log):
    owner_client.get(f"/pets/{owner.id}")

    expected = {
        "method": "GET",
        "route": "/pets/<uuid:id>",
        "status": 404,
        "errorCode": "not_found",
        "userId": str(owner.id),
    }
    assert expected.items() <= read_log()[-1].items()


def test_request_id_of_the_proxy_is_kept(anonymous_client):
    response = anonymous_client.get("/health/live", headers={"X-Request-ID": "proxy-id-1234"})

    assert response.headers["X-Request-ID"] == "proxy-id-1234"


def test_malformed_request_id_is_replaced(anonymous_client):
    response = anonymous_client.get("/health/live", headers={"X-Request-ID": '"} {"level": 1'})

    assert response.headers["X-Request-ID"].isalnum()


def test_log_holds_no_token_query_or_body(owner_client, read_log):
    owner_client.post(f"/pets?signature={PRIVATE_TEXT}", {"name": PRIVATE_TEXT, "species": "cat"})
    owner_client.get(f"/{PRIVATE_TEXT}")

    log = json.dumps(read_log())
    assert len(read_log()) == 2
    assert PRIVATE_TEXT not in log
    assert owner_client.token not in log


def test_database_error_is_logged_without_the_rejected_value(owner_client, monkeypatch, read_log):
    def cast_private_text(*_args):
        db.session.execute(text("SELECT CAST(:value AS integer)"), {"value": PRIVATE_TEXT})

    monkeypatch.setattr(pet_service, "list_pets", cast_private_text)

    response = owner_client.get("/pets")

    assert (response.status_code, response.json["code"]) == (500, "internal_server_error")
    assert read_log()[0]["exceptions"][1]["sqlstate"] == "22P02"
    assert PRIVATE_TEXT not in json.dumps(read_log())
