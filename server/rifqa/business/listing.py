"""A provider's own listing."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from rifqa.accounts.models import User
from rifqa.business.edits import EditResult, commit_edit, find_bookings_outside_hours
from rifqa.cities.service import find_nearest_city
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import assign_attributes, db, insert_row, lock_row
from rifqa.core.errors import ConflictError, InvalidFieldError
from rifqa.core.localization import Language
from rifqa.media.models import Media, MediaKind
from rifqa.media.service import attach_media, list_media
from rifqa.providers.models import Product, Provider, Service
from rifqa.providers.service import (
    ListingRequirement,
    list_missing_requirements,
    lock_own_provider,
)
from rifqa.scheduling.models import Resource, ResourceKind


@dataclass(frozen=True)
class Business:
    listing: Provider
    gallery: Sequence[Media]
    missing_requirements: list[ListingRequirement]
    # The current date in the provider's time zone.
    today: date
    service_count: int
    product_count: int
    staff_count: int
    room_count: int


def get_local_date(provider: Provider) -> date:
    return get_now().astimezone(provider.zone).date()


def find_business(user: User) -> Business | None:
    provider = db.session.scalar(
        select(Provider).where(Provider.user_id == user.id).options(joinedload(Provider.cover))
    )
    if provider is None:
        return None
    return Business(
        provider,
        list_media(provider.media_ids),
        list_missing_requirements(provider),
        get_local_date(provider),
        *count_active_records(provider.id),
    )


def count_active_records(provider_id: UUID) -> tuple[int, int, int, int]:
    """Return the numbers of active services, products, staff members and rooms."""
    services, products, resources = (
        select(func.count()).where(model.provider_id == provider_id, model.is_active)
        for model in (Service, Product, Resource)
    )
    service_count, product_count, staff_count, room_count = db.session.execute(
        select(
            services.scalar_subquery(),
            products.scalar_subquery(),
            resources.where(Resource.kind == ResourceKind.STAFF).scalar_subquery(),
            resources.where(Resource.kind == ResourceKind.ROOM).scalar_subquery(),
        )
    ).one()
    return service_count, product_count, staff_count, room_count


def create_listing(user: User, attributes: dict[str, Any]) -> None:
    """Create the listing, with the user as its one staff member."""
    lock_row(User, user.id)
    if db.session.scalar(select(Provider.id).where(Provider.user_id == user.id)):
        raise ConflictError("listing_exists", "A provider account has one listing.")
    provider = insert_row(Provider(user_id=user.id, time_zone=get_config().time_zone, **attributes))
    staff_name = {Language(user.language).value: user.name} if user.name else provider.name
    insert_row(Resource(provider_id=provider.id, kind=ResourceKind.STAFF, name=staff_name))
    commit_edit(provider)


def update_listing(user: User, changes: dict[str, Any]) -> EditResult:
    """Apply a partial update. A new point without a `time_zone` takes the nearest city's."""
    provider = lock_own_provider(user)
    previous_schedule = (provider.hours, provider.time_zone)
    if point := changes.pop("point", None):
        changes = {"time_zone": find_nearest_city(**point).time_zone} | point | changes
    if "media_ids" in changes:
        gallery = attach_media(user.id, changes["media_ids"], [MediaKind.PHOTO], "mediaIds")
        provider.cover_id = gallery[0].id if gallery else None
    check_stay_times(provider, changes)
    assign_attributes(provider, changes)
    is_schedule_changed = (provider.hours, provider.time_zone) != previous_schedule
    commit_edit(provider)
    if is_schedule_changed:
        return find_bookings_outside_hours(provider, provider.hours)
    return EditResult()


def check_stay_times(provider: Provider, changes: dict[str, Any]) -> None:
    """A room must be free by check-in time, or consecutive nights would overlap."""
    check_in_minute = changes.get("check_in_minute", provider.check_in_minute)
    if changes.get("check_out_minute", provider.check_out_minute) > check_in_minute:
        raise InvalidFieldError("checkOutMinute", "check_out_after_check_in")
