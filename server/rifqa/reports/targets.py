"""What reporting needs from each kind of content."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Protocol
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import aliased, joinedload, load_only

from rifqa.accounts.models import User
from rifqa.chat.messages import hide_message
from rifqa.chat.models import Message
from rifqa.core.clock import get_now
from rifqa.core.database import db, get_or_404, lock_row
from rifqa.core.loaders import load_columns
from rifqa.core.localization import LocalizedText
from rifqa.media.models import Media
from rifqa.providers.models import Provider
from rifqa.ratings.models import Rating
from rifqa.ratings.reviews import hide_review
from rifqa.reels.comments import hide_comment
from rifqa.reels.models import Comment, Reel
from rifqa.reels.visibility import get_visible_reel, lock_visible_comment
from rifqa.reports.models import ReportTarget


@dataclass(frozen=True)
class ReportedContent:
    """The content as a moderator sees it, with its context."""

    text: str | None
    is_hidden: bool
    is_deleted: bool = False
    media: Media | None = None
    # Of a comment: its reel, and the top-level comment of its thread.
    reel: Reel | None = None
    parent_text: str | None = None
    # Of a review.
    stars: int | None = None
    provider_name: LocalizedText | None = None


class TargetHandler(Protocol):
    def get_author_id(self, reporter: User, target_id: UUID, /) -> UUID:
        """Raise NotFoundError unless `reporter` can see the content."""

    def load_contents(self, target_ids: Sequence[UUID]) -> dict[UUID, ReportedContent]: ...

    def hide_content(self, target_id: UUID) -> None: ...


@cache
def select_comment_contents() -> Select[Comment, str]:
    """Select each comment with its reel, and the text of its parent."""
    parent = aliased(Comment)
    return (
        select(Comment, parent.body)
        .outerjoin(parent, parent.id == Comment.parent_id)
        .options(
            load_only(Comment.body, Comment.hidden_at, Comment.deleted_at, raiseload=True),
            load_columns(Comment.reel, Reel.caption).joinedload(Reel.media),
        )
    )


class CommentHandler:
    def get_author_id(self, reporter: User, target_id: UUID) -> UUID:
        comment, _ = lock_visible_comment(reporter, target_id)
        return comment.author_id

    def load_contents(self, target_ids: Sequence[UUID]) -> dict[UUID, ReportedContent]:
        rows = db.session.execute(select_comment_contents().where(Comment.id.in_(target_ids)))
        return {
            comment.id: ReportedContent(
                comment.body,
                is_hidden=comment.hidden_at is not None,
                is_deleted=comment.deleted_at is not None,
                reel=comment.reel,
                parent_text=parent_text,
            )
            for comment, parent_text in rows
        }

    def hide_content(self, target_id: UUID) -> None:
        hide_comment(lock_row(Comment, target_id))


class ReelHandler:
    def get_author_id(self, reporter: User, target_id: UUID) -> UUID:
        return get_visible_reel(reporter, target_id).author_id

    def load_contents(self, target_ids: Sequence[UUID]) -> dict[UUID, ReportedContent]:
        reels = db.session.scalars(
            select(Reel).where(Reel.id.in_(target_ids)).options(joinedload(Reel.media))
        )
        return {
            reel.id: ReportedContent(
                reel.caption,
                is_hidden=reel.hidden_at is not None,
                is_deleted=reel.deleted_at is not None,
                media=reel.media,
            )
            for reel in reels
        }

    def hide_content(self, target_id: UUID) -> None:
        lock_row(Reel, target_id).hidden_at = get_now()


class ReviewHandler:
    """A review is a rating of a provider. Other ratings are not public."""

    def get_author_id(self, _reporter: User, target_id: UUID) -> UUID:
        statement = select(Rating).filter_by(id=target_id, hidden_at=None)
        return get_or_404(statement.where(Rating.provider_id.is_not(None))).author_id

    def load_contents(self, target_ids: Sequence[UUID]) -> dict[UUID, ReportedContent]:
        rows = db.session.execute(
            select(Rating, Provider.name)
            .join(Provider, Provider.id == Rating.provider_id)
            .where(Rating.id.in_(target_ids))
        )
        return {
            rating.id: ReportedContent(
                rating.text,
                is_hidden=rating.hidden_at is not None,
                stars=rating.stars,
                provider_name=provider_name,
            )
            for rating, provider_name in rows
        }

    def hide_content(self, target_id: UUID) -> None:
        hide_review(db.session.get_one(Rating, target_id))


class MessageHandler:
    """A moderator sees the reported message, and nothing else of its conversation."""

    def get_author_id(self, reporter: User, target_id: UUID) -> UUID:
        statement = select(Message).filter_by(
            id=target_id, recipient_id=reporter.id, hidden_at=None
        )
        return get_or_404(statement).sender_id

    def load_contents(self, target_ids: Sequence[UUID]) -> dict[UUID, ReportedContent]:
        messages = db.session.scalars(
            select(Message).where(Message.id.in_(target_ids)).options(joinedload(Message.media))
        )
        return {
            message.id: ReportedContent(message.body, message.is_hidden, media=message.media)
            for message in messages
        }

    def hide_content(self, target_id: UUID) -> None:
        hide_message(db.session.get_one(Message, target_id))


HANDLERS: dict[ReportTarget, TargetHandler] = {
    ReportTarget.COMMENT: CommentHandler(),
    ReportTarget.REEL: ReelHandler(),
    ReportTarget.REVIEW: ReviewHandler(),
    ReportTarget.MESSAGE: MessageHandler(),
}
