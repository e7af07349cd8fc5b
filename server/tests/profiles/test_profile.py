from dev import factories
from tests.support.api import ApiClient


def test_new_user_chooses_a_role_and_a_name():
    client = ApiClient(factories.create_user(role=None, name=None))

    profile = client.patch("/me", {"role": "provider", "name": " Sara "}).json

    assert (profile["role"], profile["name"]) == ("provider", "Sara")


def test_role_is_chosen_only_once(owner_client):
    response = owner_client.patch("/me", {"role": "provider"})

    assert response.json["fields"] == {"role": {"code": "role_already_chosen"}}


def test_sign_up_cannot_choose_moderator():
    client = ApiClient(factories.create_user(role=None))

    assert client.patch("/me", {"role": "moderator"}).status_code == 422
