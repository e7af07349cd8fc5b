import pytest
from sqlalchemy import insert, select

from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.notifications.models import Notification
from rifqa.reels.models import Comment
from tests.support.api import get_error
from tests.support.database import record_queries
from tests.support.reels import (
    create_client,
    create_comment,
    create_reel,
    list_bodies,
    list_threads,
    post_comment,
)


def list_notification_texts(user):
    bodies = db.session.scalars(select(Notification.body).filter_by(user_id=user.id))
    return [body["en"] for body in bodies]


def test_comments_are_newest_first(owner_client, reel):
    create_comment(reel, body="Older", age_minutes=1)
    post_comment(owner_client, reel, "Newer")

    assert list_bodies(owner_client, reel) == ["Newer", "Older"]


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [(" \n", {"code": "required"}), ("x" * 1001, {"code": "too_long", "limit": 1000})],
)
def test_body_has_1_to_1000_characters(owner_client, reel, body, expected_error):
    assert post_comment(owner_client, reel, body).json["fields"] == {"body": expected_error}


def test_reply_to_a_reply_attaches_to_the_root(owner_client, reel):
    root = create_comment(reel)
    reply = create_comment(reel, parent=root)

    assert post_comment(owner_client, reel, parent=reply).json["parentId"] == str(root.id)


def test_parent_from_another_reel_is_not_found(owner_client, reel):
    parent = create_comment(create_reel())

    assert post_comment(owner_client, reel, parent=parent).status_code == 404


def test_replies_are_paged_oldest_first(owner_client, creator_client, reel):
    root = create_comment(reel)
    for number in range(5):
        create_comment(reel, creator_client.user, str(number), root, age_minutes=10 - number)

    replies = owner_client.list_all_pages(f"/comments/{root.id}/replies", limit=2)

    assert [reply["body"] for reply in replies] == ["0", "1", "2", "3", "4"]


def test_thread_previews_its_first_reply_and_the_viewers_own(owner_client, reel):
    root = create_comment(reel)
    create_comment(reel, body="First", parent=root, age_minutes=2)
    create_comment(reel, body="Second", parent=root, age_minutes=1)
    post_comment(owner_client, reel, "Mine", root)

    (thread,) = list_threads(owner_client, reel)

    assert [reply["body"] for reply in thread["previewReplies"]] == ["First", "Mine"]
    assert thread["replyCount"] == 3


def test_deleted_comment_without_replies_disappears(owner, owner_client, reel):
    owner_client.delete(f"/comments/{create_comment(reel, owner).id}")

    assert list_threads(owner_client, reel) == []


def test_deleted_comment_with_replies_leaves_a_placeholder(owner, owner_client, reel):
    comment = create_comment(reel, owner)
    create_comment(reel, parent=comment)

    owner_client.delete(f"/comments/{comment.id}")

    (thread,) = list_threads(owner_client, reel)
    assert (thread["comment"], thread["isDeleted"], thread["replyCount"]) == (None, True, 1)


def test_placeholder_disappears_with_its_last_reply(owner, owner_client, reel):
    comment = create_comment(reel, owner)
    reply = create_comment(reel, owner, parent=comment)

    owner_client.delete(f"/comments/{comment.id}")
    owner_client.delete(f"/comments/{reply.id}")

    assert list_threads(owner_client, reel) == []


def test_only_the_author_deletes_a_comment(creator_client, reel):
    response = creator_client.delete(f"/comments/{create_comment(reel).id}")

    assert get_error(response) == (403, "forbidden")


def test_deleted_comment_takes_no_reply(owner, owner_client, creator_client, reel):
    comment = create_comment(reel, owner)
    owner_client.delete(f"/comments/{comment.id}")

    assert post_comment(creator_client, reel, parent=comment).status_code == 404


@pytest.mark.parametrize("column", ["suspended_at", "deleted_at"])
def test_inactive_accounts_comment_is_not_listed(owner, creator_client, reel, column):
    create_comment(reel, owner)
    setattr(owner, column, get_now())
    commit()

    assert list_threads(creator_client, reel) == []


def test_comment_notifies_the_reels_author(owner_client, creator_client, reel):
    post_comment(owner_client, reel)

    assert list_notification_texts(creator_client.user) == ["Noura commented on your reel."]


def test_reply_notifies_the_parents_author(owner, creator_client, reel):
    post_comment(creator_client, reel, parent=create_comment(reel, owner))

    assert list_notification_texts(owner) == ["Faisal replied to your comment."]


def test_reply_to_the_reels_author_notifies_them_once(owner_client, creator_client, reel):
    post_comment(owner_client, reel, parent=create_comment(reel, creator_client.user))

    assert list_notification_texts(creator_client.user) == ["Noura replied to your comment."]


def test_own_comment_sends_no_notification(creator_client, reel):
    post_comment(creator_client, reel)

    assert list_notification_texts(creator_client.user) == []


def test_comment_rate_limit_applies_to_each_user(owner_client, reel):
    for _ in range(20):
        post_comment(owner_client, reel)

    assert post_comment(owner_client, reel).status_code == 429
    assert post_comment(create_client(), reel).status_code == 201


def create_commented_reel(author, comment_count):
    """Create a reel on which half of the comments are replies, spread over five threads."""
    reel = create_reel()
    roots = [create_comment(reel, age_minutes=-1) for _ in range(5)]
    parent_ids = [None] * (comment_count // 2 - 5)
    parent_ids += [roots[index % 5].id for index in range(comment_count // 2)]
    values = {"reel_id": reel.id, "author_id": author.id, "body": "Lovely"}
    db.session.execute(
        insert(Comment).execution_options(render_nulls=True),
        [values | {"parent_id": parent_id} for parent_id in parent_ids],
    )
    commit()
    return reel


def test_10000_comments_open_with_the_query_count_of_10(owner_client, creator_client):
    query_counts = {}
    for comment_count in (10, 10_000):
        reel = create_commented_reel(creator_client.user, comment_count)
        with record_queries() as queries:
            page = owner_client.get(f"/reels/{reel.id}/comments").json
        query_counts[page["commentCount"]] = len(queries)

    assert query_counts[10_000] == query_counts[10]
