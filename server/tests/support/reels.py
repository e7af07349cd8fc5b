from datetime import timedelta

from dev import factories
from rifqa.core.clock import get_now
from rifqa.media.models import Media, MediaKind, MediaStatus
from rifqa.reels.models import Comment, Reel
from tests.support.api import ApiClient


def create_client(*args, **attributes):
    return ApiClient(factories.create_user(*args, **attributes))


def create_video_row(owner, kind=MediaKind.VIDEO):
    """Create ready media without its files."""
    return factories.save_row(
        Media(owner_id=owner.id, kind=kind, status=MediaStatus.READY, size_bytes=1)
    )


def create_reel(author=None, **attributes):
    author = author or factories.create_user()
    media = create_video_row(author)
    return factories.save_row(Reel(author_id=author.id, media_id=media.id, **attributes))


def create_comment(reel, author=None, body="Lovely", parent=None, age_minutes=0):
    return factories.save_row(
        Comment(
            reel_id=reel.id,
            author_id=(author or factories.create_user()).id,
            parent_id=parent and parent.id,
            body=body,
            created_at=get_now() - timedelta(minutes=age_minutes),
        )
    )


def post_comment(client, reel, body="Lovely", parent=None):
    return client.post(
        f"/reels/{reel.id}/comments", {"body": body, "parentId": parent and parent.id}
    )


def list_threads(client, reel):
    return client.list_all_pages(f"/reels/{reel.id}/comments")


def list_bodies(client, reel):
    """Return the text of each top-level comment, or None for a placeholder."""
    threads = list_threads(client, reel)
    return [thread["comment"] and thread["comment"]["body"] for thread in threads]


def send_report(client, row, target="comment", reason="spam"):
    return client.post("/reports", {"target": target, "targetId": row.id, "reason": reason})


def send_reports(row, report_count, target="comment"):
    """Report `row` as `report_count` new users."""
    for _ in range(report_count):
        assert send_report(create_client(), row, target).status_code == 204
