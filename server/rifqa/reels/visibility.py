"""Which reels and comments a viewer may see. Every read and write goes through these."""

from collections.abc import Sequence
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, any_, bindparam, func, or_, select, union
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Load

from rifqa.accounts.models import User
from rifqa.blocks.service import list_block_conditions
from rifqa.core.database import db, get_or_404
from rifqa.core.loaders import Attribute
from rifqa.media.loaders import load_person
from rifqa.providers.loaders import load_provider_summary
from rifqa.providers.models import Provider
from rifqa.reels.models import Comment, Post, Reel

PostT = TypeVar("PostT", bound=Post)

VIEWER_ID = bindparam("viewer_id", type_=Uuid)
IDS = bindparam("ids", type_=ARRAY(Uuid))


def list_exclusions(model: type[Post]) -> list[ColumnElement[bool]]:
    """Return the conditions that each hide a post from VIEWER_ID. Each has its own index."""
    return [
        model.deleted_at.is_not(None) | model.hidden_at.is_not(None),
        model.author.has(User.suspended_at.is_not(None) | User.deleted_at.is_not(None)),
        *list_block_conditions(VIEWER_ID, model.author_id),
    ]


@cache
def build_visible_condition(model: type[Post]) -> ColumnElement[bool]:
    # Under one NOT, the subqueries stay filters. As anti-joins they multiply the planning time.
    return ~or_(*list_exclusions(model))


def select_visible(model: type[PostT], viewer: User) -> Select[PostT]:
    return select(model).where(build_visible_condition(model)).params(viewer_id=viewer.id)


@cache
def load_author(model: type[Post]) -> Sequence[Load]:
    return load_person(model.author), load_provider_summary(model.provider, Provider.is_listed)


def count_visible_comments(viewer: User, column: Attribute, ids: Sequence[UUID]) -> dict[UUID, int]:
    """Count comments by `column`, for each of `ids`. An id with no comment may have no key."""
    rows = db.session.execute(select_comment_counts(column), {"viewer_id": viewer.id, "ids": ids})
    return dict(rows.all())


@cache
def select_comment_counts(column: Attribute) -> Select[UUID, Any]:
    """Subtract the few excluded comments from an index-only count, which reads no comment row."""
    comments = select(column.label("key")).where(column == any_(IDS))
    totals = comments.add_columns(func.count().label("row_count")).group_by(column).subquery()
    excluded = union(
        *(
            comments.add_columns(Comment.id).where(condition)
            for condition in list_exclusions(Comment)
        )
    ).subquery()
    return (
        select(totals.c.key, totals.c.row_count - func.count(excluded.c.id))
        .outerjoin(excluded, excluded.c.key == totals.c.key)
        .group_by(totals.c.key, totals.c.row_count)
    )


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
