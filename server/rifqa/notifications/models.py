from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rifqa.core.database import Record
from rifqa.core.localization import LocalizedText


class Target(StrEnum):
    """The screen that a notification opens."""

    BOOKING = "booking"
    ORDER = "order"
    TRIP = "trip"
    CONVERSATION = "conversation"
    REEL = "reel"
    PET = "pet"
    PROVIDER = "provider"
    CLINICS = "clinics"
    WALLET = "wallet"
    PREMIUM = "premium"
    BUSINESS = "business"


class Notification(Record):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[LocalizedText]
    body: Mapped[LocalizedText]
    target: Mapped[Target]
    target_id: Mapped[UUID | None]
    read_at: Mapped[datetime | None]
