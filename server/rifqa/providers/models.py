from datetime import datetime
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import INT4MULTIRANGE, JSONB, Range
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rifqa.core.database import Record
from rifqa.core.geography import POSITION_SQL, Cube
from rifqa.core.localization import LocalizedText
from rifqa.core.species import Species
from rifqa.media.models import Media
from rifqa.providers.hours import OpeningInterval


class Category(StrEnum):
    CLINIC = "clinic"
    SHOP = "shop"
    GROOMING = "grooming"
    BOARDING = "boarding"
    TRAINING = "training"
    TRANSPORT = "transport"


class ServiceKind(StrEnum):
    VISIT = "visit"
    STAY = "stay"
    TRANSPORT = "transport"


class ProductCategory(StrEnum):
    FOOD = "food"
    TREATS = "treats"
    TOYS = "toys"
    GROOMING = "grooming"
    HEALTH = "health"
    LITTER = "litter"
    ACCESSORIES = "accessories"
    HOUSING = "housing"
    OTHER = "other"


class Provider(Record):
    __tablename__ = "providers"
    __table_args__ = (
        # The columns after `position` let a filtered search skip rows without reading them.
        Index(
            "ix_providers_position",
            "position",
            "category",
            "rating_average",
            "starting_price_minor",
            postgresql_using="gist",
            postgresql_where=text("is_listed"),
        ),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        Index(None, "created_at", "id", postgresql_where=text("is_listed AND NOT is_verified")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    name: Mapped[LocalizedText]
    description: Mapped[LocalizedText | None]
    category: Mapped[Category]
    phone: Mapped[str | None]
    address: Mapped[LocalizedText | None]
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    time_zone: Mapped[str]
    hours: Mapped[list[OpeningInterval]] = mapped_column(JSONB, default=list)
    slot_minutes: Mapped[int] = mapped_column(default=30)
    check_in_minute: Mapped[int] = mapped_column(default=14 * 60)
    check_out_minute: Mapped[int] = mapped_column(default=12 * 60)
    delivery_radius_km: Mapped[int] = mapped_column(default=15)
    media_ids: Mapped[list[UUID]] = mapped_column(default=list)
    cover_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    is_active: Mapped[bool] = mapped_column(default=True)
    is_verified: Mapped[bool] = mapped_column(default=False)
    suspended_at: Mapped[datetime | None]

    # Derived for search by `refresh_listing`.
    is_listed: Mapped[bool] = mapped_column(default=False)
    starting_price_minor: Mapped[int | None]
    search_text: Mapped[str] = mapped_column(default="", deferred=True)
    open_week_minutes: Mapped[list[Range[int]]] = mapped_column(
        INT4MULTIRANGE, server_default="{}", deferred=True
    )
    # cube() rejects a null coordinate, and a new listing has no location.
    position: Mapped[str | None] = mapped_column(
        Cube,
        Computed(
            f"CASE WHEN latitude IS NOT NULL AND longitude IS NOT NULL THEN {POSITION_SQL} END",
            persisted=True,
        ),
        deferred=True,
    )
    # Derived by `refresh_next_available`.
    next_available_at: Mapped[datetime | None]
    next_available_kind: Mapped[ServiceKind | None]
    next_available_expires_at: Mapped[datetime | None] = mapped_column(index=True)
    # Derived from ratings.
    rating_average: Mapped[float | None]
    rating_count: Mapped[int] = mapped_column(default=0)

    cover: Mapped[Media | None] = relationship(lazy="raise")

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)


class Service(Record):
    __tablename__ = "services"
    __table_args__ = (CheckConstraint("price_minor > 0", name="positive_price"),)

    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"), index=True)
    kind: Mapped[ServiceKind] = mapped_column(default=ServiceKind.VISIT)
    title: Mapped[LocalizedText]
    # For a stay, the price is per night and the duration is unused.
    price_minor: Mapped[int]
    duration_minutes: Mapped[int]
    species: Mapped[list[Species]] = mapped_column(JSONB)
    is_premium_eligible: Mapped[bool] = mapped_column(default=False)
    cancel_window_hours: Mapped[int] = mapped_column(default=24)
    is_active: Mapped[bool] = mapped_column(default=True)
    # A deleted service is archived and inactive, because its bookings reference it.
    archived_at: Mapped[datetime | None]

    provider: Mapped[Provider] = relationship(lazy="raise")


class Product(Record):
    __tablename__ = "products"
    __table_args__ = (
        CheckConstraint("price_minor > 0", name="positive_price"),
        CheckConstraint("stock >= 0", name="non_negative_stock"),
        Index(None, "provider_id", "created_at", "id"),
    )

    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    title: Mapped[LocalizedText]
    description: Mapped[LocalizedText | None]
    category: Mapped[ProductCategory] = mapped_column(default=ProductCategory.OTHER)
    # Null when the product suits every species.
    species: Mapped[Species | None]
    price_minor: Mapped[int]
    stock: Mapped[int]
    media_ids: Mapped[list[UUID]] = mapped_column(default=list)
    cover_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    is_active: Mapped[bool] = mapped_column(default=True)
    # A deleted product is archived and inactive, because its orders reference it.
    archived_at: Mapped[datetime | None]

    cover: Mapped[Media | None] = relationship(lazy="raise")
