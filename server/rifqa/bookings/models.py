from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, Text, column
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rifqa.accounts.models import User
from rifqa.addresses.models import AddressSnapshot
from rifqa.core.clock import get_now
from rifqa.core.database import Record
from rifqa.core.localization import LocalizedText
from rifqa.payments.models import Payment
from rifqa.pets.models import Pet
from rifqa.providers.models import Provider, ServiceKind
from rifqa.scheduling.models import Resource


class BookingStatus(StrEnum):
    AWAITING_PAYMENT = "awaiting_payment"
    PENDING = "pending"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    COMPLETED = "completed"
    NO_SHOW = "no_show"


ACTIVE_STATUSES = (BookingStatus.AWAITING_PAYMENT, BookingStatus.PENDING, BookingStatus.CONFIRMED)
CANCELLED_STATUSES = (BookingStatus.CANCELLED, BookingStatus.DECLINED)


class Booking(Record):
    __tablename__ = "bookings"
    __table_args__ = (
        CheckConstraint(
            "total_minor = base_price_minor - discount_minor + fee_minor", name="total"
        ),
        Index(None, "owner_id", "start_at", "id"),
        *(
            Index(
                f"ix_bookings_owner_id_{name}",
                "owner_id",
                "start_at",
                "id",
                postgresql_where=column("status", Text).in_(statuses),
            )
            for name, statuses in (("active", ACTIVE_STATUSES), ("cancelled", CANCELLED_STATUSES))
        ),
        Index(None, "pet_id", "start_at", "id"),
        Index(None, "provider_id", "start_at", "id"),
        Index(None, "provider_id", "status", "end_at"),
        Index(None, "status", "response_deadline"),
        Index(None, "status", "end_at"),
    )

    number: Mapped[int] = mapped_column(Identity(start=10_001), unique=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    pet_id: Mapped[UUID] = mapped_column(ForeignKey("pets.id"))
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    service_id: Mapped[UUID] = mapped_column(ForeignKey("services.id"))
    resource_id: Mapped[UUID] = mapped_column(ForeignKey("resources.id"))
    reservation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reservations.id", ondelete="SET NULL"), unique=True
    )
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), unique=True)
    status: Mapped[BookingStatus] = mapped_column(default=BookingStatus.AWAITING_PAYMENT)
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    note: Mapped[str | None]
    # Null until the payment succeeds. Until then the provider does not see the booking.
    response_deadline: Mapped[datetime | None]
    cancel_deadline: Mapped[datetime]
    # The time of completion or of the no-show.
    completed_at: Mapped[datetime | None]

    # Set for a stay.
    night_count: Mapped[int | None]
    feeding_notes: Mapped[str | None]
    medication_notes: Mapped[str | None]
    emergency_contact_name: Mapped[str | None]
    emergency_contact_phone: Mapped[str | None]

    # Set for a transport.
    pickup_address: Mapped[AddressSnapshot | None] = mapped_column(JSONB(none_as_null=True))
    dropoff_address: Mapped[AddressSnapshot | None] = mapped_column(JSONB(none_as_null=True))
    # Copied from the trip, so that computing the allowed actions takes no query.
    picked_up_at: Mapped[datetime | None]

    # Snapshot of the service and the price at checkout.
    kind: Mapped[ServiceKind]
    title: Mapped[LocalizedText]
    time_zone: Mapped[str]
    cancel_window_hours: Mapped[int]
    base_price_minor: Mapped[int]
    discount_percent: Mapped[int]
    discount_minor: Mapped[int]
    fee_minor: Mapped[int]
    total_minor: Mapped[int]
    # The courier's share of the provider's earning. Zero except for a transport.
    courier_fee_minor: Mapped[int] = mapped_column(default=0)

    owner: Mapped[User] = relationship(lazy="raise")
    pet: Mapped[Pet] = relationship(lazy="raise")
    provider: Mapped[Provider] = relationship(lazy="raise")
    resource: Mapped[Resource] = relationship(lazy="raise")
    payment: Mapped[Payment] = relationship(lazy="raise")

    @property
    def earning_minor(self) -> int:
        return self.base_price_minor - self.discount_minor - self.courier_fee_minor

    @property
    def nightly_price_minor(self) -> int | None:
        return self.night_count and self.base_price_minor // self.night_count

    @property
    def is_refundable(self) -> bool:
        """True until the cancellation deadline or the pickup. The deadline itself is too late."""
        return get_now() < self.cancel_deadline and self.picked_up_at is None

    @property
    def earning_description(self) -> LocalizedText:
        return {language: f"{title} · {self.pet.name}" for language, title in self.title.items()}
