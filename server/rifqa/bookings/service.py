"""Opening a booking and acting on it as its owner or provider."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from rifqa.accounts.models import User
from rifqa.bookings.lifecycle import apply_booking_action, lock_booking
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.pricing import compute_response_deadline
from rifqa.bookings.queries import get_booking
from rifqa.bookings.transitions import BookingAction, get_actor
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import commit
from rifqa.core.errors import InvalidFieldError
from rifqa.core.state_machine import Actor, StatusChange, list_status_changes
from rifqa.payments.models import OPEN_STATUSES
from rifqa.payments.settlement import sync_payment
from rifqa.pets.models import Pet
from rifqa.pets.service import get_pet
from rifqa.providers.models import ServiceKind
from rifqa.trips.lifecycle import find_subject_trip

# The statuses in which the provider sees the medical, contact and address details.
CARE_STATUSES = (BookingStatus.PENDING, BookingStatus.CONFIRMED)


@dataclass(frozen=True)
class BookingDetail:
    booking: Booking
    timeline: Sequence[StatusChange]
    trip_id: UUID | None
    # The booking itself when the user may see its private fields, otherwise None.
    care: Booking | None
    # For the provider only; the owner has the pet's own page.
    pet_health: Pet | None

    @property
    def time_zone(self) -> str:
        return self.booking.time_zone

    @property
    def expected_response_deadline(self) -> datetime:
        """The response deadline; before payment, the one that paying now would set."""
        return self.booking.response_deadline or compute_response_deadline(
            self.booking.start_at, get_now(), get_config()
        )


def get_booking_detail(user: User, booking_id: UUID) -> BookingDetail:
    booking = get_booking(user, booking_id)
    is_owner = booking.owner_id == user.id
    is_caregiver = not is_owner and booking.status in CARE_STATUSES
    trip = find_subject_trip(booking.id) if booking.kind == ServiceKind.TRANSPORT else None
    return BookingDetail(
        booking=booking,
        timeline=list_status_changes(booking.id),
        trip_id=trip.id if trip else None,
        care=booking if is_owner or is_caregiver else None,
        pet_health=get_pet(booking.owner, booking.pet_id) if is_caregiver else None,
    )


def open_booking(user: User, booking_id: UUID) -> BookingDetail:
    """Return the detail, after querying the processor if the payment is still open."""
    detail = get_booking_detail(user, booking_id)
    if detail.booking.payment.status not in OPEN_STATUSES:
        return detail
    sync_payment(detail.booking.payment_id)
    return get_booking_detail(user, booking_id)


def perform_action(
    user: User, booking_id: UUID, action: BookingAction, reason: str | None, refund_to_wallet: bool
) -> BookingDetail:
    if action == BookingAction.RESCHEDULE:
        # It needs a new start, which only POST /bookings/{id}/reschedule accepts.
        raise InvalidFieldError("action", "invalid")
    if action == BookingAction.CANCEL_BY_PROVIDER and not reason:
        raise InvalidFieldError("reason", "required")
    actor = get_actor(user)
    booking = lock_booking(get_booking(user, booking_id).id)
    apply_booking_action(booking, action, actor, reason, refund_to_wallet and actor == Actor.OWNER)
    commit()
    return get_booking_detail(user, booking_id)
