from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rifqa.accounts.models import User
from rifqa.addresses.models import AddressSnapshot
from rifqa.core.database import Record
from rifqa.core.geography import POSITION_SQL, Cube
from rifqa.core.localization import LocalizedText
from rifqa.providers.models import Provider


class TripPurpose(StrEnum):
    ORDER = "order"
    BOOKING = "booking"


class TripStatus(StrEnum):
    UNASSIGNED = "unassigned"
    ASSIGNED = "assigned"
    PICKED_UP = "picked_up"
    DELIVERED = "delivered"
    FAILED = "failed"
    CANCELLED = "cancelled"


# A courier is working on the trip.
ACTIVE_STATUSES = (TripStatus.ASSIGNED, TripStatus.PICKED_UP)
# The trip is neither delivered nor cancelled.
OPEN_STATUSES = (TripStatus.UNASSIGNED, *ACTIVE_STATUSES, TripStatus.FAILED)


class Trip(Record):
    """One courier journey for a subject: the order or booking `subject_id`."""

    __tablename__ = "trips"
    __table_args__ = (
        CheckConstraint(
            "status = 'cancelled' OR (status = 'unassigned') = (courier_id IS NULL)",
            name="courier_matches_status",
        ),
        Index(None, "subject_id", unique=True, postgresql_where=text("status <> 'cancelled'")),
        Index(
            None,
            "position",
            postgresql_using="gist",
            postgresql_where=text("status = 'unassigned'"),
        ),
        Index(None, "courier_id", "updated_at", "id"),
        Index(None, "status", "created_at", "id"),
    )

    purpose: Mapped[TripPurpose]
    subject_id: Mapped[UUID]
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    courier_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    status: Mapped[TripStatus] = mapped_column(default=TripStatus.UNASSIGNED)
    title: Mapped[LocalizedText]
    # The courier's earning.
    fee_minor: Mapped[int]

    # Null when the courier collects at the provider's own address.
    pickup: Mapped[AddressSnapshot | None] = mapped_column(JSONB(none_as_null=True))
    dropoff: Mapped[AddressSnapshot] = mapped_column(JSONB)
    # The straight-line distance from the pickup to the drop-off.
    distance_km: Mapped[float]
    # The pickup point for the nearby search. An owner's address is rounded, so that the
    # distances shown to unassigned couriers cannot locate it.
    latitude: Mapped[float]
    longitude: Mapped[float]
    position: Mapped[str] = mapped_column(
        Cube, Computed(POSITION_SQL, persisted=True), deferred=True
    )

    # Null when the pickup is due as soon as possible.
    scheduled_at: Mapped[datetime | None]
    # The time of the first pickup. It stays set when a failed trip is reassigned.
    picked_up_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    # The time of the last status change.
    updated_at: Mapped[datetime]
    failure_reason: Mapped[str | None]

    owner: Mapped[User] = relationship(foreign_keys=owner_id, lazy="raise")
    courier: Mapped[User | None] = relationship(foreign_keys=courier_id, lazy="raise")
    provider: Mapped[Provider] = relationship(lazy="raise")

    @property
    def time_zone(self) -> str:
        return self.provider.time_zone

    @property
    def pickup_district(self) -> str | None:
        return self.pickup["district"] if self.pickup else None

    @property
    def dropoff_district(self) -> str:
        return self.dropoff["district"]
