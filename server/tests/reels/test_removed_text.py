"""Hidden and deleted text reaches no ordinary user, by any route."""

import pytest

from rifqa.reels.models import Comment
from tests.support.database import reload_row
from tests.support.reels import create_client, create_comment, post_comment, send_reports

REMOVED_TEXT = "confidential"


def delete_comment(author_client, comment):
    author_client.delete(f"/comments/{comment.id}")


def hide_comment(author_client, comment):
    send_reports(comment, 3)


@pytest.mark.parametrize("remove_comment", [delete_comment, hide_comment])
@pytest.mark.parametrize("is_reply", [False, True])
def test_removed_text_is_in_no_response(
    owner_client, creator_client, reel, outbox, remove_comment, is_reply
):
    parent = create_comment(reel, creator_client.user) if is_reply else None
    comment = reload_row(Comment, post_comment(owner_client, reel, REMOVED_TEXT, parent).json["id"])
    root = parent or comment
    create_comment(reel, parent=root)
    assert REMOVED_TEXT in creator_client.get(f"/reels/{reel.id}/comments").text + (
        creator_client.get(f"/comments/{root.id}/replies").text
    )

    remove_comment(owner_client, comment)

    for client in (owner_client, creator_client, create_client()):
        reads = [
            client.get(f"/reels/{reel.id}/comments"),
            client.get(f"/comments/{root.id}/replies"),
            client.get("/notifications"),
        ]
        vote = client.put(f"/comments/{comment.id}/vote", {"value": "like"})
        assert [response.status_code for response in reads] == [200, 200, 200]
        assert not any(REMOVED_TEXT in response.text for response in [*reads, vote])
    assert REMOVED_TEXT not in str(outbox.list_entries(None))
