"""How a transport booking follows its trip."""

from uuid import UUID

from rifqa.bookings.lifecycle import apply_booking_action, lock_booking
from rifqa.bookings.notifications import publish_booking_change
from rifqa.bookings.transitions import BookingAction
from rifqa.core.state_machine import Actor
from rifqa.trips.handlers import TripHandler
from rifqa.trips.models import Trip, TripStatus


def handle_trip_change(trip: Trip) -> None:
    booking = lock_booking(trip.subject_id)
    booking.picked_up_at = trip.picked_up_at
    if trip.status == TripStatus.DELIVERED:
        apply_booking_action(booking, BookingAction.DELIVER, Actor.SYSTEM)
    else:
        publish_booking_change(booking)


def cancel_transport(booking_id: UUID, reason: str) -> None:
    booking = lock_booking(booking_id)
    apply_booking_action(booking, BookingAction.CANCEL_BY_PLATFORM, Actor.MODERATOR, reason)


TRIP_HANDLER = TripHandler(
    lock_subject=lock_booking, handle_change=handle_trip_change, cancel_subject=cancel_transport
)
