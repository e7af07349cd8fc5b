from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from rifqa.accounts.models import User
from rifqa.core.database import Base, Record
from rifqa.media.models import Media
from rifqa.providers.models import Provider


class VoteValue(StrEnum):
    LIKE = "like"
    DISLIKE = "dislike"


class Post(Record):
    """Public content that its author can delete and moderation can hide."""

    __abstract__ = True

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    deleted_at: Mapped[datetime | None]
    hidden_at: Mapped[datetime | None]

    @declared_attr
    @classmethod
    def author(cls) -> Mapped[User]:
        return relationship(lazy="raise")

    @declared_attr
    @classmethod
    def provider(cls) -> Mapped[Provider | None]:
        """The author's listing, whose name and cover stand for the author."""
        return relationship(
            Provider,
            primaryjoin=f"foreign({cls.__name__}.author_id) == Provider.user_id",
            viewonly=True,
            lazy="raise",
        )

    @property
    def is_removed(self) -> bool:
        return self.deleted_at is not None or self.hidden_at is not None


class Reel(Post):
    __tablename__ = "reels"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "author_id", "created_at", "id"))

    # Null once the reel is deleted.
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), unique=True
    )
    caption: Mapped[str | None]
    pinned_comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="SET NULL", use_alter=True), index=True
    )

    media: Mapped[Media | None] = relationship(lazy="raise")


class Comment(Post):
    __tablename__ = "comments"
    __table_args__ = (
        CheckConstraint("like_count >= 0 AND dislike_count >= 0", name="non_negative_counts"),
        Index(None, "reel_id", "created_at", "id", postgresql_where=text("parent_id IS NULL")),
        Index(None, "parent_id", "created_at", "id"),
        Index(None, "author_id", "parent_id", "created_at"),
        Index(
            None,
            "reel_id",
            "parent_id",
            postgresql_where=text("deleted_at IS NOT NULL OR hidden_at IS NOT NULL"),
        ),
    )

    reel_id: Mapped[UUID] = mapped_column(ForeignKey("reels.id", ondelete="CASCADE"), index=True)
    # Always a top-level comment.
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("comments.id", ondelete="CASCADE"))
    body: Mapped[str]
    like_count: Mapped[int] = mapped_column(default=0)
    dislike_count: Mapped[int] = mapped_column(default=0)

    reel: Mapped[Reel] = relationship(foreign_keys=reel_id, lazy="raise")


class CommentVote(Base):
    __tablename__ = "comment_votes"

    comment_id: Mapped[UUID] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    value: Mapped[VoteValue]
