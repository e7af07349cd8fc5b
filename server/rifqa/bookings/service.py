"""Opening a booking and acting on it as its owner or provider."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from rifqa.accounts.models import Role, User
from rifqa.bookings.lifecycle import apply_booking_action, lock_booking
from rifqa.bookings.models import Booking
from rifqa.bookings.queries import build_visibility_filter, select_bookings
from rifqa.bookings.transitions import BOOKING_MACHINE, BookingAction
from rifqa.core.database import commit, get_or_404
from rifqa.core.errors import InvalidFieldError
from rifqa.core.state_machine import Actor, StatusChange, list_status_changes
from rifqa.payments.models import OPEN_STATUSES
from rifqa.payments.settlement import sync_payment


@dataclass(frozen=True)
class BookingDetail:
    booking: Booking
    timeline: Sequence[StatusChange]
    allowed_actions: list[BookingAction]


def get_actor(user: User) -> Actor:
    return Actor.PROVIDER if user.role == Role.PROVIDER else Actor.OWNER


def get_booking(user: User, booking_id: UUID) -> Booking:
    return get_or_404(
        select_bookings().where(Booking.id == booking_id, build_visibility_filter(user))
    )


def get_booking_detail(user: User, booking_id: UUID) -> BookingDetail:
    booking = get_booking(user, booking_id)
    return BookingDetail(
        booking=booking,
        timeline=list_status_changes(booking.id),
        allowed_actions=BOOKING_MACHINE.list_allowed_actions(booking, get_actor(user)),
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
    if action == BookingAction.CANCEL_BY_PROVIDER and not reason:
        raise InvalidFieldError("reason", "required")
    actor = get_actor(user)
    booking = lock_booking(get_booking(user, booking_id).id)
    apply_booking_action(booking, action, actor, reason, refund_to_wallet and actor == Actor.OWNER)
    commit()
    return get_booking_detail(user, booking_id)
