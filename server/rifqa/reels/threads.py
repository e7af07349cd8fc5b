"""Reading comments. A thread is a top-level comment with its replies."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from functools import cache
from uuid import UUID

from sqlalchemy import Select, any_, or_, select, true, union
from sqlalchemy.orm import aliased

from rifqa.accounts.models import User
from rifqa.core.database import db, get_or_404
from rifqa.core.pagination import Page, paginate
from rifqa.reels.models import Comment, CommentVote, Reel, VoteValue
from rifqa.reels.visibility import (
    IDS,
    VIEWER_ID,
    build_visible_condition,
    count_visible_comments,
    get_visible_reel,
    load_author,
    select_visible,
)

Reply = aliased(Comment)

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
    reply_count: int
    preview_replies: list[CommentView] = field(default_factory=list)


@dataclass(frozen=True)
class ThreadPage:
    items: list[Thread]
    next_cursor: str | None
    comment_count: int


def select_comments(viewer: User) -> Select[Comment]:
    return select_visible(Comment, viewer).options(*load_author(Comment))


@cache
def select_thread_roots() -> Select[Comment]:
    """Select the top-level comments that VIEWER_ID can read, or that have a readable reply."""
    # A scalar subquery stops at the first reply. PostgreSQL may hash every comment for an EXISTS.
    reply_id = select_first_reply_id().scalar_subquery()
    return select(Comment).where(
        Comment.parent_id.is_(None), or_(build_visible_condition(Comment), reply_id.is_not(None))
    )


def select_reply_ids() -> Select[UUID]:
    """Select the readable replies to the Comment of the enclosing query."""
    return (
        select(Reply.id)
        .where(Reply.parent_id == Comment.id, build_visible_condition(Reply))
        .correlate(Comment)
    )


def select_first_reply_id() -> Select[UUID]:
    return select_reply_ids().order_by(Reply.created_at, Reply.id).limit(1)


def list_threads(viewer: User, reel_id: UUID, cursor: str | None, limit: int) -> ThreadPage:
    """List threads newest first. The first page also has the pinned one, at index 0."""
    reel = get_visible_reel(viewer, reel_id)
    select_roots = (
        select_thread_roots().where(Comment.reel_id == reel.id).params(viewer_id=viewer.id)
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
    comment_count = count_visible_comments(viewer, Comment.reel_id, [reel.id]).get(reel.id, 0)
    return ThreadPage(build_threads(viewer, reel, roots), page.next_cursor, comment_count)


def build_threads(viewer: User, reel: Reel, roots: Sequence[Comment]) -> list[Thread]:
    root_ids = [root.id for root in roots]
    reply_counts = count_visible_comments(viewer, Comment.parent_id, root_ids)
    threads = {
        root.id: Thread(root.id, None, root.deleted_at is not None, reply_counts.get(root.id, 0))
        for root in roots
    }
    preview_ids = db.session.scalars(
        select_preview_ids(), {"viewer_id": viewer.id, "ids": list(reply_counts)}
    )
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


@cache
def select_preview_ids() -> Select[UUID]:
    """Select the first reply, and the latest ones by VIEWER_ID, of each thread in IDS."""
    previews = union(
        select_first_reply_id(),
        select_reply_ids()
        .where(Reply.author_id == VIEWER_ID)
        .order_by(Reply.created_at.desc())
        .limit(OWN_REPLY_PREVIEW_COUNT),
    ).lateral()
    return select(previews.c.id).join_from(Comment, previews, true()).where(Comment.id == any_(IDS))


def list_replies(viewer: User, root_id: UUID, cursor: str | None, limit: int) -> Page[CommentView]:
    """List a thread's replies, oldest first."""
    reel_id = select(Comment.reel_id).where(Comment.id == root_id).scalar_subquery()
    reel = get_or_404(select_visible(Reel, viewer).where(Reel.id == reel_id))
    page = paginate(
        select_comments(viewer).where(Comment.parent_id == root_id),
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
