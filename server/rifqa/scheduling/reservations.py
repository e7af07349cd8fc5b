"""Holding and releasing a resource."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from rifqa.core.database import db, insert_row
from rifqa.core.errors import ConflictError
from rifqa.providers.hours import Period
from rifqa.providers.models import Provider, Service
from rifqa.scheduling.availability import (
    generate_offered_periods,
    get_bookable_range,
    load_busy_periods,
)
from rifqa.scheduling.models import Reservation
from rifqa.scheduling.next_available import refresh_next_available_after_commit
from rifqa.scheduling.slots import find_free_resource


def reserve_period(
    provider: Provider, service: Service, period: Period, resource_id: UUID | None
) -> Reservation:
    """Hold `resource_id`, or any free resource, for `period`.

    The caller has locked `provider`: concurrent inserts under the exclusion constraint deadlock.
    """
    start_range = Period(period.start, period.start + timedelta.resolution)
    is_bookable = get_bookable_range().contains(start_range)
    if not (is_bookable and any(generate_offered_periods(provider, service, start_range))):
        raise ConflictError("slot_unavailable", "startAt is not one of the service's start times.")

    free_resource_id = find_free_resource(load_busy_periods(service, period, resource_id), period)
    if free_resource_id is None:
        raise ConflictError("slot_taken", "Slot just taken.")

    refresh_next_available_after_commit(provider.id)
    return insert_row(
        Reservation(
            provider_id=provider.id,
            resource_id=free_resource_id,
            start_at=period.start,
            end_at=period.end,
        )
    )


def release_reservation(provider_id: UUID, reservation_id: UUID | None) -> None:
    db.session.execute(delete(Reservation).where(Reservation.id == reservation_id))
    refresh_next_available_after_commit(provider_id)
