from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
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
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "target_id"),
        Index(None, "user_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "alert_due_at", postgresql_where=text("alert_due_at IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[LocalizedText]
    body: Mapped[LocalizedText]
    target: Mapped[Target]
    target_id: Mapped[UUID | None]
    read_at: Mapped[datetime | None]
    # The time of the next attempt to send the e-mail or SMS. Null when none is outstanding.
    alert_due_at: Mapped[datetime | None]
    alert_attempt_count: Mapped[int] = mapped_column(default=0)
