import pytest

from rifqa.app import MAX_BODY_BYTES
from tests.support.api import get_error


def post_raw_body(client, body):
    return client.post("/auth/request-code", data=body, content_type="application/json")


def test_body_above_the_size_limit_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/request-code", {"identifier": "a" * MAX_BODY_BYTES})

    assert get_error(response) == (413, "request_entity_too_large")


def test_deeply_nested_body_is_refused(anonymous_client):
    response = post_raw_body(anonymous_client, "[" * 30_000 + "]" * 30_000)

    assert get_error(response) == (400, "bad_request")


@pytest.mark.parametrize("body", ["{", b"\xff\xfe\xfd", '{"identifier": ' + "9" * 5000 + "}"])
def test_unparsable_body_is_refused(anonymous_client, body):
    assert get_error(post_raw_body(anonymous_client, body)) == (400, "bad_request")


@pytest.mark.parametrize("body", ["[]", "null", "7"])
def test_body_that_is_not_an_object_is_refused(anonymous_client, body):
    assert get_error(post_raw_body(anonymous_client, body)) == (422, "invalid_input")


def test_unknown_field_is_named(anonymous_client):
    response = anonymous_client.post(
        "/auth/request-code", {"identifier": "a@example.com", "role": "moderator"}
    )

    assert response.json["fields"] == {"role": {"code": "invalid"}}


@pytest.mark.parametrize("character", ["\x00", "\ud800"])
def test_text_that_postgresql_cannot_store_is_refused(owner_client, character):
    response = owner_client.post("/pets", {"name": f"Lo{character}za", "species": "cat"})

    assert response.json["fields"] == {"name": {"code": "invalid"}}


def test_unknown_path_has_the_error_format(anonymous_client):
    assert get_error(anonymous_client.get("/missing")) == (404, "not_found")
