"""Moving a booking to another start. Its service, length and payment stay."""

from dataclasses import replace
from datetime import UTC, date, datetime
from uuid import UUID

from rifqa.accounts.models import User
from rifqa.bookings.lifecycle import apply_booking_action, lock_booking
from rifqa.bookings.models import Booking
from rifqa.bookings.pricing import compute_cancel_deadline, compute_price
from rifqa.bookings.queries import get_booking
from rifqa.bookings.quotes import Quote
from rifqa.bookings.transitions import BOOKING_MACHINE, BookingAction
from rifqa.core.database import commit, lock_row
from rifqa.core.errors import ConflictError
from rifqa.core.state_machine import Actor
from rifqa.providers.models import Provider
from rifqa.providers.service import get_bookable_service
from rifqa.scheduling import availability, calendar
from rifqa.scheduling.availability import SlotCriteria, compute_period
from rifqa.scheduling.reservations import reserve_period


def build_criteria(booking: Booking, resource_id: UUID | None) -> SlotCriteria:
    return SlotCriteria(
        booking.provider,
        booking.kind,
        duration=booking.end_at - booking.start_at,
        resource_id=resource_id,
        replaced_reservation_id=booking.reservation_id,
    )


def get_availability(
    owner: User,
    booking_id: UUID,
    from_date: date | None,
    day_count: int,
    resource_id: UUID | None,
    service_id: UUID | None,
) -> calendar.Availability:
    """Return the free times for the booking, or for a booking of `service_id` that replaces it."""
    booking = get_booking(owner, booking_id)
    criteria = build_criteria(booking, resource_id)
    if service_id:
        service = get_bookable_service(service_id)
        criteria = replace(
            availability.build_criteria(service.provider, service, resource_id),
            replaced_reservation_id=booking.reservation_id,
        )
    return calendar.get_availability(criteria, from_date, day_count)


def compute_quote(owner: User, booking_id: UUID, start_at: datetime | None) -> Quote:
    """Return the booking's own price with the cancellation terms that `start_at` would give."""
    booking = get_booking(owner, booking_id)
    return Quote(
        price=compute_price(booking.base_price_minor, booking.discount_percent, booking.fee_minor),
        night_count=booking.night_count,
        nightly_price_minor=booking.nightly_price_minor,
        time_zone=booking.time_zone,
        cancel_deadline=start_at and compute_cancel_deadline(start_at, booking.cancel_window_hours),
    )


def reschedule_booking(
    owner: User, booking_id: UUID, start_at: datetime, resource_id: UUID | None
) -> None:
    """Move the booking. Repeating the current start and resource changes nothing."""
    lock_row(Provider, get_booking(owner, booking_id).provider_id)
    booking = lock_booking(booking_id)
    # `reserve_period` must not run for a booking that no longer holds a slot.
    if not BOOKING_MACHINE.is_allowed(booking, BookingAction.RESCHEDULE, Actor.OWNER):
        raise ConflictError("action_not_allowed", "The booking can no longer be rescheduled.")

    if start_at != booking.start_at or resource_id not in (booking.resource_id, None):
        move_booking(booking, start_at.astimezone(UTC), resource_id)
    commit()


def move_booking(booking: Booking, start_at: datetime, resource_id: UUID | None) -> None:
    criteria = build_criteria(booking, resource_id)
    reservation = reserve_period(criteria, compute_period(criteria, start_at, booking.night_count))
    booking.reservation_id = reservation.id
    booking.resource_id = reservation.resource_id
    booking.start_at, booking.end_at = reservation.start_at, reservation.end_at
    apply_booking_action(booking, BookingAction.RESCHEDULE, Actor.OWNER)
    # Set last, because the transition's guard reads the previous deadline.
    booking.cancel_deadline = compute_cancel_deadline(start_at, booking.cancel_window_hours)
