from rifqa.reels.models import Reel
from tests.support.api import get_error
from tests.support.database import reload_row
from tests.support.reels import create_comment, list_bodies, list_threads, send_reports


def pin_comment(client, comment):
    return client.put(f"/comments/{comment.id}/pin")


def list_pinned_bodies(client, reel):
    comments = [thread["comment"] for thread in list_threads(client, reel)]
    return [comment["body"] for comment in comments if comment["isPinned"]]


def test_pinned_comment_is_first_and_listed_once(creator_client, owner, owner_client, reel):
    oldest = create_comment(reel, body="Oldest", age_minutes=1)
    for _ in range(25):
        create_comment(reel, owner, "Newer")

    pin_comment(creator_client, oldest)

    assert list_bodies(owner_client, reel) == ["Oldest", *["Newer"] * 25]


def test_only_the_reels_author_pins(owner, owner_client, reel):
    assert get_error(pin_comment(owner_client, create_comment(reel, owner))) == (403, "forbidden")


def test_only_the_reels_author_unpins(owner, owner_client, creator_client, reel):
    comment = create_comment(reel, owner)
    pin_comment(creator_client, comment)

    assert get_error(owner_client.delete(f"/comments/{comment.id}/pin")) == (403, "forbidden")


def test_pinning_another_comment_replaces_the_pin(creator_client, reel):
    pin_comment(creator_client, create_comment(reel, body="First"))
    pin_comment(creator_client, create_comment(reel, body="Second"))

    assert list_pinned_bodies(creator_client, reel) == ["Second"]


def test_reply_cannot_be_pinned(creator_client, reel):
    reply = create_comment(reel, parent=create_comment(reel))

    assert get_error(pin_comment(creator_client, reply)) == (403, "forbidden")


def test_unpinned_comment_is_no_longer_marked(creator_client, reel):
    comment = create_comment(reel)
    pin_comment(creator_client, comment)

    creator_client.delete(f"/comments/{comment.id}/pin")

    assert list_pinned_bodies(creator_client, reel) == []


def test_deleting_a_comment_unpins_it(owner, owner_client, creator_client, reel):
    comment = create_comment(reel, owner)
    pin_comment(creator_client, comment)

    owner_client.delete(f"/comments/{comment.id}")

    assert reload_row(Reel, reel.id).pinned_comment_id is None


def test_hiding_a_comment_unpins_it(creator_client, reel):
    comment = create_comment(reel)
    pin_comment(creator_client, comment)

    send_reports(comment, 3)

    assert reload_row(Reel, reel.id).pinned_comment_id is None
