"""The counts subtract every comment that the viewer cannot read, exactly once."""

import pytest

from dev import factories
from rifqa.blocks.models import Block
from rifqa.core.clock import get_now
from rifqa.core.database import commit
from tests.support.reels import create_comment, create_reel


def delete_reply(viewer, author, reply):
    reply.deleted_at = get_now()


def hide_reply(viewer, author, reply):
    reply.hidden_at = get_now()


def suspend_author(viewer, author, reply):
    author.suspended_at = get_now()


def block_author(viewer, author, reply):
    factories.save_row(Block(blocker_id=viewer.id, blocked_id=author.id))


def block_viewer(viewer, author, reply):
    factories.save_row(Block(blocker_id=author.id, blocked_id=viewer.id))


EXCLUSIONS = [delete_reply, hide_reply, suspend_author, block_author, block_viewer]


@pytest.mark.parametrize("exclusions", [*([exclusion] for exclusion in EXCLUSIONS), EXCLUSIONS])
def test_counts_omit_an_unreadable_reply(owner, owner_client, exclusions):
    reel, author = create_reel(), factories.create_user()
    root = create_comment(reel)
    create_comment(reel, parent=root)
    reply = create_comment(reel, author, parent=root)
    for exclude in exclusions:
        exclude(owner, author, reply)
    commit()

    [feed_item] = owner_client.get("/reels").json["items"]
    page = owner_client.get(f"/reels/{reel.id}/comments").json

    assert (feed_item["commentCount"], page["commentCount"]) == (2, 2)
    assert page["items"][0]["replyCount"] == 1
