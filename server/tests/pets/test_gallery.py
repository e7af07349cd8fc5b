import pytest

from dev import factories
from tests.support.media import create_media, start_upload

INVALID_MEDIA = {"mediaIds": {"code": "invalid_media"}}


def build_pet(media_ids):
    return {"name": "Loza", "species": "dog", "mediaIds": [str(value) for value in media_ids]}


def test_gallery_keeps_its_order_and_the_first_item_is_the_cover(owner, owner_client):
    photo, video = create_media(owner), create_media(owner, "video")

    pet = owner_client.post("/pets", build_pet([video.id, photo.id])).json

    assert [media["id"] for media in pet["gallery"]] == [str(video.id), str(photo.id)]
    assert pet["cover"]["id"] == str(video.id)


def test_emptying_the_gallery_removes_the_cover(owner, owner_client):
    pet_id = owner_client.post("/pets", build_pet([create_media(owner).id])).json["id"]

    pet = owner_client.put(f"/pets/{pet_id}", build_pet([])).json

    assert (pet["gallery"], pet["cover"]) == ([], None)


@pytest.mark.parametrize(
    "build_media_ids",
    [
        pytest.param(lambda _: [create_media(factories.create_user()).id], id="another owner's"),
        pytest.param(lambda client: [create_media(client.user, "voice").id], id="voice"),
        pytest.param(lambda client: [start_upload(client, "photo", 9).json["id"]], id="unfinished"),
        pytest.param(lambda client: [create_media(client.user).id] * 2, id="duplicate"),
    ],
)
def test_invalid_media_is_rejected(owner_client, build_media_ids):
    response = owner_client.post("/pets", build_pet(build_media_ids(owner_client)))

    assert response.json["fields"] == INVALID_MEDIA


def test_gallery_size_limit(owner, owner_client):
    response = owner_client.post("/pets", build_pet([create_media(owner).id] * 13))

    assert response.json["fields"] == {"mediaIds": {"code": "too_many", "limit": 12}}
