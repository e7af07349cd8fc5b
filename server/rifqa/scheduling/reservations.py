"""Holding and releasing a resource."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from rifqa.core.database import db, insert_row
from rifqa.core.errors import ConflictError
from rifqa.providers.hours import Period
from rifqa.scheduling.availability import SlotCriteria, generate_offered_periods, load_busy_periods
from rifqa.scheduling.models import Reservation
from rifqa.scheduling.next_available import refresh_next_available_after_commit
from rifqa.scheduling.slots import find_free_resource


def reserve_period(criteria: SlotCriteria, period: Period) -> Reservation:
    """Hold a free resource for `period`, in place of `criteria.replaced_reservation_id` if set.

    The caller has locked the provider: concurrent inserts under the exclusion constraint deadlock.
    """
    start_range = Period(period.start, period.start + timedelta.resolution)
    if not any(generate_offered_periods(criteria, start_range)):
        raise ConflictError("slot_unavailable", "startAt is not one of the service's start times.")

    resource_id = find_free_resource(load_busy_periods(criteria, period), period)
    if resource_id is None:
        raise ConflictError("slot_taken", "Slot just taken.")

    if criteria.replaced_reservation_id:
        delete_reservation(criteria.replaced_reservation_id)
    refresh_next_available_after_commit(criteria.provider.id)
    return insert_row(
        Reservation(
            provider_id=criteria.provider.id,
            resource_id=resource_id,
            start_at=period.start,
            end_at=period.end,
        )
    )


def release_reservation(provider_id: UUID, reservation_id: UUID | None) -> None:
    delete_reservation(reservation_id)
    refresh_next_available_after_commit(provider_id)


def delete_reservation(reservation_id: UUID | None) -> None:
    db.session.execute(delete(Reservation).where(Reservation.id == reservation_id))
