"""Which reels and comments a viewer may see. Every read and write goes through these."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, select
from sqlalchemy.orm import joinedload
from sqlalchemy.orm.interfaces import LoaderOption

from rifqa.accounts.models import User
from rifqa.blocks.service import build_block_condition
from rifqa.core.database import get_or_404
from rifqa.providers.models import Provider
from rifqa.reels.models import Comment, Post, Reel

PostT = TypeVar("PostT", bound=Post)


def build_visible_condition(model: type[Post], viewer: User) -> ColumnElement[bool]:
    return and_(
        model.deleted_at.is_(None),
        model.hidden_at.is_(None),
        model.author.has(and_(User.suspended_at.is_(None), User.deleted_at.is_(None))),
        ~build_block_condition(viewer.id, model.author_id),
    )


def select_visible(model: type[PostT], viewer: User) -> Select[PostT]:
    return select(model).where(build_visible_condition(model, viewer))


def load_author(model: type[Post]) -> list[LoaderOption]:
    return [
        joinedload(model.author).joinedload(User.avatar),
        joinedload(model.provider).joinedload(Provider.cover),
    ]


def get_visible_reel(viewer: User, reel_id: UUID) -> Reel:
    return get_or_404(select_visible(Reel, viewer).where(Reel.id == reel_id))


def lock_visible_comment(viewer: User, comment_id: UUID) -> tuple[Comment, Reel]:
    """Lock the comment and return it with its reel. A comment is locked before its reel."""
    comment = get_or_404(
        select_visible(Comment, viewer)
        .where(Comment.id == comment_id)
        .with_for_update(key_share=True, of=Comment)
        .execution_options(populate_existing=True)
    )
    return comment, get_visible_reel(viewer, comment.reel_id)
