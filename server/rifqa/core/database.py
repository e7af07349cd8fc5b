"""The declarative base, the session and transaction helpers.

Row locks are taken in one order: user, provider, payment, booking or order, trip.
"""

import enum
import logging
from collections.abc import Callable
from datetime import datetime
from typing import Any, ClassVar, TypeVar
from uuid import UUID, uuid4

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import BigInteger, DateTime, Enum, MetaData, Select, Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from rifqa.core.clock import get_now
from rifqa.core.errors import NotFoundError
from rifqa.core.localization import LocalizedText

logger = logging.getLogger(__name__)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        int: BigInteger,
        datetime: DateTime(timezone=True),
        LocalizedText: JSONB(none_as_null=True),
        list[UUID]: ARRAY(Uuid),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Record(Base):
    """A row with a UUID primary key and a creation time."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_now, sort_order=-1)


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})

RecordT = TypeVar("RecordT", bound=Record)


def insert_row(row: RecordT) -> RecordT:
    """Add `row` and flush, so that its id and defaults are set."""
    db.session.add(row)
    db.session.flush()
    return row


def assign_attributes(row: Record, attributes: dict[str, Any]) -> None:
    for name, value in attributes.items():
        setattr(row, name, value)


def get_or_404(statement: Select[RecordT]) -> RecordT:
    row = db.session.scalar(statement)
    if row is None:
        raise NotFoundError
    return row


def lock_row(model: type[RecordT], row_id: UUID) -> RecordT:
    """Lock the row FOR NO KEY UPDATE and reload it. Its relationships become unloaded."""
    db.session.flush()
    row = db.session.get(model, row_id, with_for_update={"key_share": True}, populate_existing=True)
    if row is None:
        raise NotFoundError
    return row


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer `callback` until `commit` succeeds. `rollback` discards it."""
    db.session.info.setdefault("after_commit", []).append(callback)


def commit() -> None:
    """Commit, then run the deferred callbacks. A failed callback is logged, not raised."""
    callbacks = db.session.info.pop("after_commit", [])
    db.session.commit()
    for callback in callbacks:
        try:
            callback()
        except Exception:
            rollback()
            logger.exception("After-commit callback failed")


def rollback() -> None:
    db.session.info.pop("after_commit", None)
    db.session.rollback()
