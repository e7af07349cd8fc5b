from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rifqa.core.database import Record


class AddressLabel(StrEnum):
    HOME = "home"
    WORK = "work"
    OTHER = "other"


class AddressSnapshot(TypedDict):
    """The JSON copy of an address that an order, booking or trip keeps after it is edited."""

    latitude: float
    longitude: float
    district: str
    building: str
    note: str | None
    phone: str


class Address(Record):
    __tablename__ = "addresses"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    label: Mapped[AddressLabel]
    latitude: Mapped[float]
    longitude: Mapped[float]
    district: Mapped[str]
    building: Mapped[str]
    note: Mapped[str | None]
    phone: Mapped[str]
