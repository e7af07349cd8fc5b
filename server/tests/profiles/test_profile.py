from dev import factories
from tests.support.api import ApiClient
from tests.support.media import create_media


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


def test_avatar_is_set(owner, owner_client):
    photo_id = str(create_media(owner).id)

    assert owner_client.patch("/me", {"avatarId": photo_id}).json["avatar"]["id"] == photo_id


def test_avatar_is_removed(owner, owner_client):
    owner_client.patch("/me", {"avatarId": str(create_media(owner).id)})

    assert owner_client.patch("/me", {"avatarId": None}).json["avatar"] is None


def test_another_users_photo_cannot_be_the_avatar(owner_client):
    photo = create_media(factories.create_user())

    response = owner_client.patch("/me", {"avatarId": str(photo.id)})

    assert response.json["fields"] == {"avatarId": {"code": "invalid_media"}}
