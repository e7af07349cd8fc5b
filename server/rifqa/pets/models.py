from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rifqa.core.database import Record
from rifqa.core.species import Species
from rifqa.media.models import Media


class Pet(Record):
    __tablename__ = "pets"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    name: Mapped[str]
    species: Mapped[Species]
    breed: Mapped[str | None]
    birth_date: Mapped[date | None]
    weight_kg: Mapped[float | None]
    notes: Mapped[str | None]
    media_ids: Mapped[list[UUID]] = mapped_column(default=list)
    cover_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    archived_at: Mapped[datetime | None]

    cover: Mapped[Media | None] = relationship(lazy="raise")
    vaccinations: Mapped[list["Vaccination"]] = relationship(
        lazy="raise",
        viewonly=True,
        order_by=lambda: (Vaccination.due_on.nulls_last(), Vaccination.name),
    )


class Vaccination(Record):
    """One vaccine of a pet, with its latest dose and its next due date."""

    __tablename__ = "vaccinations"

    pet_id: Mapped[UUID] = mapped_column(ForeignKey("pets.id"), index=True)
    name: Mapped[str]
    given_on: Mapped[date | None]
    due_on: Mapped[date | None] = mapped_column(index=True)
