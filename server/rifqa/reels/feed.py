"""Listing, posting and deleting reels."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from rifqa.accounts.models import Role, User
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db, get_or_404, insert_row, lock_row
from rifqa.core.pagination import Page, paginate
from rifqa.media.models import MediaKind
from rifqa.media.service import attach_media
from rifqa.providers.models import Provider, Service
from rifqa.reels.models import Comment, Reel
from rifqa.reels.visibility import count_visible_comments, load_author, select_visible


class ReelAction(StrEnum):
    BOOK = "book"
    OPEN_PROVIDER = "open_provider"
    DELETE = "delete"
    REPORT = "report"
    BLOCK = "block"


@dataclass(frozen=True)
class ReelView:
    reel: Reel
    comment_count: int
    allowed_actions: list[ReelAction]


def select_feed(viewer: User) -> Select[Reel]:
    return select_visible(Reel, viewer).options(joinedload(Reel.media), *load_author(Reel))


def list_reels(
    viewer: User, provider_id: UUID | None, cursor: str | None, limit: int
) -> Page[ReelView]:
    statement = select_feed(viewer)
    if provider_id:
        author_id = select(Provider.user_id).where(Provider.id == provider_id).scalar_subquery()
        statement = statement.where(Reel.author_id == author_id)
    page = paginate(statement, [Reel.created_at, Reel.id], cursor=cursor, limit=limit)
    return Page(build_reel_views(viewer, page.items), page.next_cursor)


def get_reel(viewer: User, reel_id: UUID) -> ReelView:
    reel = get_or_404(select_feed(viewer).where(Reel.id == reel_id))
    return build_reel_views(viewer, [reel])[0]


def build_reel_views(viewer: User, reels: Sequence[Reel]) -> list[ReelView]:
    comment_counts = count_visible_comments(viewer, Comment.reel_id, [reel.id for reel in reels])
    provider_ids = [reel.provider.id for reel in reels if reel.provider]
    bookable_provider_ids = set(
        db.session.scalars(
            select(Service.provider_id).where(
                Service.provider_id.in_(provider_ids), Service.is_active
            )
        )
    )
    return [
        ReelView(
            reel,
            comment_counts.get(reel.id, 0),
            list_reel_actions(viewer, reel, bookable_provider_ids),
        )
        for reel in reels
    ]


def list_reel_actions(
    viewer: User, reel: Reel, bookable_provider_ids: set[UUID]
) -> list[ReelAction]:
    if reel.author_id == viewer.id:
        return [ReelAction.DELETE]
    actions = [ReelAction.REPORT, ReelAction.BLOCK]
    if viewer.role == Role.OWNER and reel.provider and reel.provider.is_listed:
        actions.append(ReelAction.OPEN_PROVIDER)
        if reel.provider.id in bookable_provider_ids:
            actions.append(ReelAction.BOOK)
    return actions


def create_reel(author: User, media_id: UUID, caption: str | None) -> ReelView:
    """Post the video. A repeated request for `media_id` returns the existing reel."""
    lock_row(User, author.id)
    attach_media(author.id, [media_id], {MediaKind.VIDEO}, "mediaId")
    reel = db.session.scalar(select(Reel).where(Reel.media_id == media_id)) or insert_row(
        Reel(author_id=author.id, media_id=media_id, caption=caption)
    )
    commit()
    return get_reel(author, reel.id)


def delete_reel(author: User, reel_id: UUID) -> None:
    reel = get_or_404(select_visible(Reel, author).filter_by(id=reel_id, author_id=author.id))
    reel.deleted_at = get_now()
    reel.media_id = None
    commit()
