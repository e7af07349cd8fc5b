from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rifqa.accounts.models import User
from rifqa.core.database import Record
from rifqa.payments.models import Payment
from rifqa.providers.models import Provider


class DisputeCategory(StrEnum):
    NOT_PROVIDED = "not_provided"
    NOT_AS_DESCRIBED = "not_as_described"
    PET_SAFETY = "pet_safety"
    OTHER = "other"


class DisputeStatus(StrEnum):
    OPEN = "open"
    REFUNDED = "refunded"
    REJECTED = "rejected"


class Dispute(Record):
    """The owner's complaint about a booking or an order. Its payment's lock guards it."""

    __tablename__ = "disputes"
    __table_args__ = (Index(None, "status", "created_at", "id"),)

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), unique=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"), index=True)
    category: Mapped[DisputeCategory]
    # Null once the owner's account is purged.
    text: Mapped[str | None]
    status: Mapped[DisputeStatus] = mapped_column(default=DisputeStatus.OPEN)
    decision_reason: Mapped[str | None]
    decided_at: Mapped[datetime | None]

    payment: Mapped[Payment] = relationship(lazy="raise")
    owner: Mapped[User] = relationship(lazy="raise")
    provider: Mapped[Provider] = relationship(lazy="raise")
