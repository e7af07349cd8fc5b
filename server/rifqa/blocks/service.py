"""A block applies in both directions, and only the user who made it can remove it."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import InstrumentedAttribute, joinedload

from rifqa.accounts.models import User
from rifqa.blocks.models import Block
from rifqa.core.database import commit, db, get_or_404
from rifqa.core.errors import ConflictError
from rifqa.core.pagination import Page, paginate
from rifqa.core.realtime import publish_change
from rifqa.providers.models import Provider

# The OpenAPI tags whose responses depend on blocks.
AFFECTED_TAGS = ("chat", "comments")


def list_block_conditions(
    user_id: UUID | ColumnElement[UUID], other_id: UUID | InstrumentedAttribute[UUID]
) -> list[ColumnElement[bool]]:
    """Return the SQL condition of a block in each direction."""
    return [
        exists().where(Block.blocker_id == user_id, Block.blocked_id == other_id),
        exists().where(Block.blocked_id == user_id, Block.blocker_id == other_id),
    ]


def is_blocked(user_id: UUID, other_id: UUID) -> bool:
    """Return True if either user has blocked the other."""
    return db.session.scalars(select(or_(*list_block_conditions(user_id, other_id)))).one()


def list_blocks(user: User, cursor: str | None, limit: int) -> Page[Block]:
    statement = (
        select(Block)
        .where(Block.blocker_id == user.id)
        .options(
            joinedload(Block.blocked).joinedload(User.avatar),
            joinedload(Block.blocked_provider).joinedload(Provider.cover),
        )
    )
    return paginate(statement, [Block.created_at, Block.id], cursor=cursor, limit=limit)


def block_user(user: User, blocked_id: UUID) -> None:
    if blocked_id == user.id:
        raise ConflictError("cannot_block_self", "The id is that of the signed-in user.")
    get_or_404(select(User).where(User.id == blocked_id, User.deleted_at.is_(None)))
    db.session.execute(
        insert(Block).values(blocker_id=user.id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    publish_change(blocked_id, *AFFECTED_TAGS)
    commit()


def unblock_user(user: User, blocked_id: UUID) -> None:
    db.session.execute(
        delete(Block).where(Block.blocker_id == user.id, Block.blocked_id == blocked_id)
    )
    publish_change(blocked_id, *AFFECTED_TAGS)
    commit()
