from uuid import UUID

from sqlalchemy import ColumnElement, select

from rifqa.bookings.lifecycle import apply_booking_action, lock_booking
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.transitions import BOOKING_MACHINE, BookingAction
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import commit, db
from rifqa.core.state_machine import Actor
from rifqa.core.tasks import celery, process_each
from rifqa.trips.models import Trip, TripPurpose, TripStatus


@celery.task
def decline_unanswered_bookings() -> None:
    is_due = (Booking.status == BookingStatus.PENDING) & (Booking.response_deadline <= get_now())
    apply_to_due_bookings(is_due, BookingAction.AUTO_DECLINE)


@celery.task
def complete_finished_bookings() -> None:
    latest_end = get_now() - get_config().auto_complete_delay
    is_due = (Booking.status == BookingStatus.CONFIRMED) & (Booking.end_at <= latest_end)
    apply_to_due_bookings(is_due, BookingAction.AUTO_COMPLETE)


@celery.task
def cancel_unassigned_transports() -> None:
    due_booking_ids = select(Trip.subject_id).where(
        Trip.purpose == TripPurpose.BOOKING,
        Trip.status == TripStatus.UNASSIGNED,
        Trip.scheduled_at <= get_now(),
    )

    def cancel_if_still_due(booking_id: UUID) -> None:
        # Taking a trip locks its booking first, so the second query sees the final state.
        booking = lock_booking(booking_id)
        if db.session.scalar(due_booking_ids.where(Trip.subject_id == booking_id)):
            apply_booking_action(booking, BookingAction.CANCEL_UNASSIGNED, Actor.SYSTEM)
        commit()

    process_each(due_booking_ids, cancel_if_still_due)


def apply_to_due_bookings(is_due: ColumnElement[bool], action: BookingAction) -> None:
    def apply_if_allowed(booking_id: UUID) -> None:
        booking = lock_booking(booking_id)
        if BOOKING_MACHINE.is_allowed(booking, action, Actor.SYSTEM):
            apply_booking_action(booking, action, Actor.SYSTEM)
        commit()

    process_each(select(Booking.id).where(is_due), apply_if_allowed)
