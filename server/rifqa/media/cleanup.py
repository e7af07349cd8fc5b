"""Deletes media and their files."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, func, select

from rifqa.adapters.registry import get_adapters
from rifqa.core.clock import get_now
from rifqa.core.database import db
from rifqa.media.models import Media

UNUSED_RETENTION = timedelta(days=1)


def build_idle_condition() -> ColumnElement[bool]:
    return Media.last_used_at <= get_now() - UNUSED_RETENTION


def select_unused_media_ids() -> Select[UUID]:
    """Select the idle media that no record references, whatever their status."""
    unused = select(Media.id).where(build_idle_condition()).except_(*list_reference_queries())
    return select(unused.subquery().c.id)


def list_reference_queries() -> list[Select[Any]]:
    """Return a query for each column of the schema that holds media ids."""
    columns = [column for table in db.metadata.tables.values() for column in table.columns]
    media_id = Media.__table__.c.id
    return [
        *(select(column) for column in columns if column.references(media_id)),  # type: ignore[arg-type]
        *(select(func.unnest(column)) for column in columns if column.name == "media_ids"),
    ]


def delete_media(*conditions: ColumnElement[bool]) -> None:
    """Delete the matching rows and their files. If a file cannot be deleted, roll back."""
    for media_id in db.session.scalars(delete(Media).where(*conditions).returning(Media.id)).all():
        get_adapters().media_storage.delete_files(media_id)
