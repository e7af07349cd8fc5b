from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, column, text
from sqlalchemy.dialects.postgresql import JSONB, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rifqa.core.database import Record
from rifqa.core.localization import LocalizedText
from rifqa.providers.hours import OpeningInterval


class ResourceKind(StrEnum):
    STAFF = "staff"
    ROOM = "room"


class Resource(Record):
    __tablename__ = "resources"

    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"), index=True)
    kind: Mapped[ResourceKind]
    name: Mapped[LocalizedText]
    is_active: Mapped[bool] = mapped_column(default=True)
    # A staff member's weekly shifts. Null means whenever the provider is open.
    hours: Mapped[list[OpeningInterval] | None] = mapped_column(JSONB(none_as_null=True))


class Reservation(Record):
    """A booking's hold on a resource for [start_at, end_at). Releasing it deletes the row."""

    __tablename__ = "reservations"
    __table_args__ = (
        ExcludeConstraint(
            (column("resource_id"), "="),
            (text("tstzrange(start_at, end_at)"), "&&"),
            name="ex_reservations_no_overlap",
        ),
        CheckConstraint("start_at < end_at", name="positive_duration"),
        Index(None, "provider_id", "end_at"),
    )

    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    resource_id: Mapped[UUID] = mapped_column(ForeignKey("resources.id"))
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]


class TimeOff(Record):
    """A blocked range for one resource, or for the whole provider when `resource_id` is null."""

    __tablename__ = "time_off"
    __table_args__ = (
        CheckConstraint("start_at < end_at", name="positive_duration"),
        Index(None, "provider_id", "end_at"),
    )

    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    resource_id: Mapped[UUID | None] = mapped_column(ForeignKey("resources.id"))
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    reason: Mapped[str | None]
