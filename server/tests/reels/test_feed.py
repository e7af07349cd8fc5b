from datetime import timedelta

import pytest

from dev import factories
from rifqa.accounts.models import Role, User
from rifqa.core.clock import get_now
from rifqa.core.database import commit
from rifqa.media.models import MediaKind
from tests.support.api import ApiClient
from tests.support.database import record_queries, reload_row
from tests.support.media import create_media, download_file
from tests.support.reels import create_client, create_comment, create_reel, create_video_row


def list_reels(client, **query):
    return client.list_all_pages("/reels", **query)


def create_provider_reel(provider):
    return create_reel(reload_row(User, provider.user_id))


def test_posted_reel_plays_for_another_user(owner, owner_client):
    media = create_media(owner, MediaKind.VIDEO)
    owner_client.post("/reels", {"mediaId": media.id, "caption": "Bath time"})

    (reel,) = list_reels(create_client())

    assert reel["caption"] == "Bath time"
    assert download_file(reel["media"]["url"]).mimetype == "video/mp4"


def test_repeated_post_creates_one_reel(owner, owner_client):
    body = {"mediaId": create_video_row(owner).id}

    first, second = owner_client.post("/reels", body), owner_client.post("/reels", body)

    assert first.json["id"] == second.json["id"]


def test_another_users_video_cannot_be_posted(owner_client):
    media = create_video_row(factories.create_user())

    response = owner_client.post("/reels", {"mediaId": media.id})

    assert response.json["fields"] == {"mediaId": {"code": "invalid_media"}}


def test_photo_cannot_be_posted(owner, owner_client):
    response = owner_client.post("/reels", {"mediaId": create_video_row(owner, MediaKind.PHOTO).id})

    assert response.json["fields"] == {"mediaId": {"code": "invalid_media"}}


def test_courier_cannot_post():
    courier_client = create_client(Role.COURIER)
    media = create_video_row(courier_client.user)

    assert courier_client.post("/reels", {"mediaId": media.id}).status_code == 403


def test_feed_is_newest_first(owner_client, clock):
    create_reel(caption="Older")
    clock.shift(timedelta(minutes=1))
    create_reel(caption="Newer")

    assert [reel["caption"] for reel in list_reels(owner_client)] == ["Newer", "Older"]


def test_paging_neither_repeats_nor_skips_reels_with_one_time(owner, owner_client):
    expected_ids = sorted(str(create_reel(owner).id) for _ in range(40))

    assert sorted(reel["id"] for reel in list_reels(owner_client, limit=7)) == expected_ids


def test_provider_filter_lists_only_that_providers_reels(owner_client, reel):
    provider = factories.create_service().provider
    provider_reel = create_provider_reel(provider)

    (listed,) = list_reels(owner_client, providerId=provider.id)

    assert listed["id"] == str(provider_reel.id)


def test_providers_reel_offers_book(owner_client):
    create_provider_reel(factories.create_service().provider)

    (reel,) = list_reels(owner_client)

    assert reel["provider"]["name"] == "Test Clinic"
    assert "book" in reel["allowedActions"]


def test_unlisted_providers_reel_does_not_offer_book(owner_client):
    create_provider_reel(factories.create_provider())

    assert list_reels(owner_client)[0]["allowedActions"] == ["report", "block"]


def test_provider_without_a_listing_sees_the_feed(reel):
    assert len(list_reels(create_client(Role.PROVIDER))) == 1


def test_author_deletes_a_reel(creator_client, owner_client, reel):
    creator_client.delete(f"/reels/{reel.id}")

    assert list_reels(owner_client) == []


def test_deleted_reel_has_no_readable_comments(creator_client, owner_client, reel):
    comment = create_comment(reel)

    creator_client.delete(f"/reels/{reel.id}")

    assert owner_client.get(f"/reels/{reel.id}/comments").status_code == 404
    assert owner_client.get(f"/comments/{comment.id}/replies").status_code == 404


def test_another_user_cannot_delete_a_reel(owner_client, reel):
    assert owner_client.delete(f"/reels/{reel.id}").status_code == 404


@pytest.mark.parametrize("column", ["suspended_at", "deleted_at"])
def test_inactive_accounts_reel_is_not_listed(creator_client, owner_client, reel, column):
    setattr(creator_client.user, column, get_now())
    commit()

    assert list_reels(owner_client) == []


def test_comment_count_includes_replies(owner_client, reel):
    create_comment(reel, parent=create_comment(reel))

    assert list_reels(owner_client)[0]["commentCount"] == 2


def test_feed_query_count_does_not_grow_with_the_page(owner, reel):
    client = ApiClient(owner)
    with record_queries() as short_feed_queries:
        client.get("/reels")
    for _ in range(5):
        create_comment(create_provider_reel(factories.create_service().provider))

    with record_queries() as long_feed_queries:
        client.get("/reels")

    assert len(long_feed_queries) == len(short_feed_queries)
