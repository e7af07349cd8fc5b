from uuid import uuid4

import pytest

from dev import factories
from rifqa.blocks.service import is_blocked
from tests.support.api import get_error
from tests.support.reels import (
    create_client,
    create_comment,
    create_reel,
    list_bodies,
    post_comment,
)


@pytest.fixture
def blocked_client(owner_client):
    """A user whom `owner` has blocked."""
    client = create_client(name="Omar")
    owner_client.put(f"/blocks/{client.user.id}")
    return client


def test_blocked_users_reel_leaves_the_feed(owner_client, blocked_client):
    create_reel(blocked_client.user)

    assert owner_client.get("/reels").json["items"] == []


def test_blocked_users_comment_is_hidden_only_from_the_blocker(owner_client, blocked_client):
    reel = create_reel()
    create_comment(reel, blocked_client.user, "Hello")

    assert list_bodies(owner_client, reel) == []
    assert list_bodies(create_client(), reel) == ["Hello"]


def test_blocked_user_cannot_comment_on_the_blockers_reel(owner, blocked_client):
    assert post_comment(blocked_client, create_reel(owner)).status_code == 404


def test_blocked_user_cannot_reply_to_the_blocker(owner, blocked_client):
    reel = create_reel()

    assert post_comment(blocked_client, reel, parent=create_comment(reel, owner)).status_code == 404


def test_unblock_restores_the_reels(owner_client, blocked_client):
    create_reel(blocked_client.user)

    owner_client.delete(f"/blocks/{blocked_client.user.id}")

    assert len(owner_client.get("/reels").json["items"]) == 1


def test_blocked_user_cannot_remove_the_block(owner, blocked_client):
    blocked_client.delete(f"/blocks/{owner.id}")

    assert is_blocked(blocked_client.user.id, owner.id)


def test_repeated_block_is_listed_once(owner_client, blocked_client):
    owner_client.put(f"/blocks/{blocked_client.user.id}")

    assert [block["user"]["name"] for block in owner_client.list_all_pages("/blocks")] == ["Omar"]


def test_blocked_user_does_not_see_the_block(blocked_client):
    assert blocked_client.list_all_pages("/blocks") == []


def test_blocked_provider_is_listed_with_its_business_name(owner_client):
    owner_client.put(f"/blocks/{factories.create_provider().user_id}")

    assert owner_client.list_all_pages("/blocks")[0]["provider"]["name"] == "Test Clinic"


def test_user_cannot_block_themselves(owner, owner_client):
    assert get_error(owner_client.put(f"/blocks/{owner.id}")) == (409, "cannot_block_self")


def test_unknown_user_is_not_found(owner_client):
    assert owner_client.put(f"/blocks/{uuid4()}").status_code == 404
