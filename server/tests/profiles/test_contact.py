import re

import pytest

from dev import factories
from tests.support.api import ApiClient, get_error

NEW_PHONE = "+966511111111"
NEW_EMAIL = "new@example.com"


@pytest.fixture
def request_code(outbox):
    def request_and_read(client, identifier):
        client.post("/auth/request-code", {"identifier": identifier})
        return re.search(r"\d{6}", outbox.list_entries(identifier)[0]["body"])[0]

    return request_and_read


def change_contact(client, identifier, code):
    return client.put("/me/contact", {"identifier": identifier, "code": code})


@pytest.mark.parametrize(("field", "identifier"), [("phone", NEW_PHONE), ("email", NEW_EMAIL)])
def test_verified_identifier_is_saved(owner_client, request_code, field, identifier):
    response = change_contact(owner_client, identifier, request_code(owner_client, identifier))

    assert response.json[field] == identifier


def test_new_identifier_signs_in_to_the_same_account(owner, owner_client, request_code):
    change_contact(owner_client, NEW_PHONE, request_code(owner_client, NEW_PHONE))
    client = ApiClient()

    body = {"identifier": NEW_PHONE, "code": request_code(client, NEW_PHONE)}

    assert client.post("/auth/verify", body).json["user"]["id"] == str(owner.id)


def test_previous_identifier_is_told_of_the_change(owner, owner_client, request_code, outbox):
    change_contact(owner_client, NEW_EMAIL, request_code(owner_client, NEW_EMAIL))

    assert "sign-in details were changed" in outbox.list_entries(owner.email)[0]["body"]


@pytest.mark.parametrize(("field", "identifier"), [("phone", NEW_PHONE), ("email", NEW_EMAIL)])
def test_identifier_of_another_account_is_refused_and_nothing_changes(
    owner_client, request_code, field, identifier
):
    clients = [owner_client, ApiClient(factories.create_user(**{field: identifier}))]
    profiles = [client.get("/me").json for client in clients]

    response = change_contact(owner_client, identifier, request_code(owner_client, identifier))

    assert get_error(response) == (409, "identifier_taken")
    assert [client.get("/me").json for client in clients] == profiles


def test_wrong_code_does_not_reveal_whether_an_account_has_the_identifier(owner_client):
    factories.create_user(phone=NEW_PHONE)

    taken = change_contact(owner_client, NEW_PHONE, "000000")
    free = change_contact(owner_client, "+966533333333", "000000")

    assert get_error(taken) == (401, "invalid_code")
    assert taken.json == free.json


def test_five_wrong_codes_lock_the_identifier(owner_client):
    responses = [change_contact(owner_client, NEW_PHONE, "000000") for _ in range(6)]

    assert get_error(responses[-1]) == (429, "locked_out")
