"""Reading comments. A thread is a top-level comment with its replies."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Select, func, or_, select
from sqlalchemy.orm import aliased

from rifqa.accounts.models import User
from rifqa.core.database import db, get_or_404
from rifqa.core.pagination import Page, paginate
from rifqa.reels.feed import count_comments
from rifqa.reels.models import Comment, CommentVote, Reel, VoteValue
from rifqa.reels.visibility import (
    build_visible_condition,
    get_visible_reel,
    load_author,
    select_visible,
)

SORT_COLUMNS = [Comment.created_at, Comment.id]
OWN_REPLY_PREVIEW_COUNT = 3


class CommentAction(StrEnum):
    PIN = "pin"
    UNPIN = "unpin"
    DELETE = "delete"
    REPORT = "report"
    BLOCK = "block"


@dataclass(frozen=True)
class CommentView:
    comment: Comment
    vote: VoteValue | None
    is_pinned: bool
    allowed_actions: list[CommentAction]


@dataclass
class Thread:
    id: UUID
    # None when the viewer may not read the top-level comment, but its replies remain.
    comment: CommentView | None
    is_deleted: bool
    reply_count: int = 0
    preview_replies: list[CommentView] = field(default_factory=list)


@dataclass(frozen=True)
class ThreadPage:
    items: list[Thread]
    next_cursor: str | None
    comment_count: int


def select_comments(viewer: User) -> Select[Comment]:
    return select_visible(Comment, viewer).options(*load_author(Comment))


def list_threads(viewer: User, reel_id: UUID, cursor: str | None, limit: int) -> ThreadPage:
    """List threads newest first. The first page also has the pinned one, at index 0."""
    reel = get_visible_reel(viewer, reel_id)
    reply = aliased(Comment)
    has_replies = select_visible(reply, viewer).where(reply.parent_id == Comment.id).exists()
    select_roots = select(Comment).where(
        Comment.reel_id == reel.id,
        Comment.parent_id.is_(None),
        or_(build_visible_condition(Comment, viewer), has_replies),
    )
    page = paginate(
        select_roots.where(Comment.id.is_distinct_from(reel.pinned_comment_id)),
        SORT_COLUMNS,
        cursor=cursor,
        limit=limit,
    )
    roots = list(page.items)
    if reel.pinned_comment_id and not cursor:
        roots[:0] = db.session.scalars(select_roots.where(Comment.id == reel.pinned_comment_id))
    comment_count = count_comments(viewer, [reel.id]).get(reel.id, 0)
    return ThreadPage(build_threads(viewer, reel, roots), page.next_cursor, comment_count)


def build_threads(viewer: User, reel: Reel, roots: Sequence[Comment]) -> list[Thread]:
    threads = {root.id: Thread(root.id, None, root.deleted_at is not None) for root in roots}
    preview_ids = []
    for reply_id, parent_id, reply_count in db.session.execute(
        select_reply_previews(viewer, list(threads))
    ):
        preview_ids.append(reply_id)
        threads[parent_id].reply_count = reply_count

    comments = db.session.scalars(
        select_comments(viewer)
        .where(Comment.id.in_([*threads, *preview_ids]))
        .order_by(*SORT_COLUMNS)
    ).all()
    for view in build_comment_views(viewer, reel, comments):
        if view.comment.parent_id:
            threads[view.comment.parent_id].preview_replies.append(view)
        else:
            threads[view.comment.id].comment = view
    return list(threads.values())


def select_reply_previews(viewer: User, root_ids: list[UUID]) -> Select[UUID, UUID, int]:
    """Select each thread's first reply and the viewer's latest ones, with its reply count."""
    replies = (
        select(
            Comment.id,
            Comment.parent_id,
            Comment.author_id,
            func.count().over(partition_by=Comment.parent_id).label("reply_count"),
            func.row_number()
            .over(partition_by=Comment.parent_id, order_by=SORT_COLUMNS)
            .label("thread_rank"),
            func.row_number()
            .over(
                partition_by=[Comment.parent_id, Comment.author_id],
                order_by=Comment.created_at.desc(),
            )
            .label("author_rank"),
        )
        .where(Comment.parent_id.in_(root_ids), build_visible_condition(Comment, viewer))
        .subquery()
    )
    is_recent_own_reply = (replies.c.author_id == viewer.id) & (
        replies.c.author_rank <= OWN_REPLY_PREVIEW_COUNT
    )
    return select(replies.c.id, replies.c.parent_id, replies.c.reply_count).where(
        or_(replies.c.thread_rank == 1, is_recent_own_reply)
    )


def list_replies(viewer: User, root_id: UUID, cursor: str | None, limit: int) -> Page[CommentView]:
    """List a thread's replies, oldest first."""
    root = get_or_404(select(Comment).where(Comment.id == root_id))
    reel = get_visible_reel(viewer, root.reel_id)
    page = paginate(
        select_comments(viewer).where(Comment.parent_id == root.id),
        SORT_COLUMNS,
        cursor=cursor,
        limit=limit,
        descending=False,
    )
    return Page(build_comment_views(viewer, reel, page.items), page.next_cursor)


def get_comment_view(viewer: User, reel: Reel, comment_id: UUID) -> CommentView:
    comment = get_or_404(select_comments(viewer).where(Comment.id == comment_id))
    return build_comment_views(viewer, reel, [comment])[0]


def build_comment_views(viewer: User, reel: Reel, comments: Sequence[Comment]) -> list[CommentView]:
    vote_rows = db.session.execute(
        select(CommentVote.comment_id, CommentVote.value).where(
            CommentVote.user_id == viewer.id,
            CommentVote.comment_id.in_([comment.id for comment in comments]),
        )
    )
    votes = dict(vote_rows.all())
    return [
        CommentView(
            comment,
            vote=votes.get(comment.id),
            is_pinned=comment.id == reel.pinned_comment_id,
            allowed_actions=list_comment_actions(viewer, reel, comment),
        )
        for comment in comments
    ]


def list_comment_actions(viewer: User, reel: Reel, comment: Comment) -> list[CommentAction]:
    actions = []
    if reel.author_id == viewer.id and comment.parent_id is None:
        is_pinned = comment.id == reel.pinned_comment_id
        actions.append(CommentAction.UNPIN if is_pinned else CommentAction.PIN)
    if comment.author_id == viewer.id:
        return [*actions, CommentAction.DELETE]
    return [*actions, CommentAction.REPORT, CommentAction.BLOCK]
