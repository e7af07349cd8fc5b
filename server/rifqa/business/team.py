"""A provider's staff members and rooms."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from rifqa.accounts.models import User
from rifqa.bookings.models import Booking
from rifqa.business.edits import (
    EditResult,
    commit_edit,
    find_bookings_outside_hours,
    find_upcoming_bookings,
)
from rifqa.core.database import assign_attributes, db, get_or_404, insert_row
from rifqa.core.errors import ConflictError, InvalidFieldError
from rifqa.core.pagination import MAX_PAGE_SIZE
from rifqa.providers.models import Provider, ServiceKind
from rifqa.providers.service import list_active_services, lock_own_provider
from rifqa.scheduling.availability import list_active_resources
from rifqa.scheduling.models import Resource, ResourceKind, TimeOff

# A provider's staff members and rooms always fit in one page.
MAX_RESOURCE_COUNT = MAX_PAGE_SIZE
FIRST_ROOM_NAME = {"en": "Room 1", "ar": "غرفة 1"}


def get_resource(provider: Provider, resource_id: UUID) -> Resource:
    return get_or_404(
        select(Resource).where(
            Resource.id == resource_id, Resource.provider_id == provider.id, Resource.is_active
        )
    )


def count_resources(provider: Provider, kind: ResourceKind) -> int:
    return sum(resource.kind == kind for resource in list_active_resources(provider.id))


def insert_resource(provider: Provider, attributes: dict[str, Any]) -> Resource:
    if len(list_active_resources(provider.id)) >= MAX_RESOURCE_COUNT:
        raise ConflictError(
            "too_many_resources",
            f"A provider has at most {MAX_RESOURCE_COUNT} staff members and rooms.",
            limit=MAX_RESOURCE_COUNT,
        )
    return insert_row(Resource(provider_id=provider.id, **attributes))


def ensure_room_exists(provider: Provider) -> None:
    if count_resources(provider, ResourceKind.ROOM) == 0:
        insert_resource(provider, {"kind": ResourceKind.ROOM, "name": FIRST_ROOM_NAME})


def create_resource(user: User, attributes: dict[str, Any]) -> Resource:
    provider = lock_own_provider(user)
    resource = insert_resource(provider, attributes)
    commit_edit(provider)
    return resource


def update_resource(user: User, resource_id: UUID, attributes: dict[str, Any]) -> EditResult:
    provider = lock_own_provider(user)
    resource = get_resource(provider, resource_id)
    if attributes["kind"] != resource.kind:
        raise InvalidFieldError("kind", "kind_is_fixed")
    previous_hours = resource.hours
    assign_attributes(resource, attributes)
    commit_edit(provider)
    if resource.hours is None or resource.hours == previous_hours:
        return EditResult()
    return find_bookings_outside_hours(provider, resource.hours, Booking.resource_id == resource.id)


def remove_resource(user: User, resource_id: UUID) -> EditResult:
    """Deactivate the resource. Its bookings keep it."""
    provider = lock_own_provider(user)
    resource = get_resource(provider, resource_id)
    check_resource_is_removable(provider, resource)
    resource.is_active = False
    db.session.execute(delete(TimeOff).where(TimeOff.resource_id == resource.id))
    commit_edit(provider)
    return find_upcoming_bookings(provider, Booking.resource_id == resource.id)


def check_resource_is_removable(provider: Provider, resource: Resource) -> None:
    if count_resources(provider, resource.kind) > 1:
        return
    if resource.kind == ResourceKind.STAFF:
        raise ConflictError("last_staff_member", "A provider has at least one staff member.")
    if any(service.kind == ServiceKind.STAY for service in list_active_services(provider.id)):
        raise ConflictError("last_room", "An active stay service needs at least one room.")
