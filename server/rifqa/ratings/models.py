from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rifqa.accounts.models import User
from rifqa.core.config import get_config
from rifqa.core.database import Record
from rifqa.core.localization import LocalizedText

MIN_STARS, MAX_STARS = 1, 5


class RatingTarget(StrEnum):
    VISIT = "visit"
    TRIP = "trip"
    COURIER = "courier"


class Rating(Record):
    __tablename__ = "ratings"
    __table_args__ = (
        UniqueConstraint("target_id", "target_type"),
        CheckConstraint(f"stars BETWEEN {MIN_STARS} AND {MAX_STARS}", name="star_range"),
        Index(None, "provider_id", "created_at", "id"),
    )

    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    target_type: Mapped[RatingTarget]
    # The booking of a visit rating, or the trip of a trip or courier rating.
    target_id: Mapped[UUID]
    # The provider or the courier whose average the rating counts toward, if any.
    provider_id: Mapped[UUID | None] = mapped_column(ForeignKey("providers.id"))
    courier_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    service_title: Mapped[LocalizedText | None]
    stars: Mapped[int]
    text: Mapped[str | None]
    edited_at: Mapped[datetime | None]
    hidden_at: Mapped[datetime | None]

    author: Mapped[User] = relationship(foreign_keys=author_id, lazy="raise")

    @property
    def editable_until(self) -> datetime:
        return self.created_at + get_config().rating_edit_window
