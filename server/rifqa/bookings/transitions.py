"""Who may move a booking from which status, and when."""

from enum import StrEnum

from rifqa.accounts.models import Role, User
from rifqa.bookings.models import ACTIVE_STATUSES, Booking
from rifqa.bookings.models import BookingStatus as Status
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.state_machine import Actor, StateMachine, Transition
from rifqa.providers.hours import convert_to_instant
from rifqa.providers.models import ServiceKind


class BookingAction(StrEnum):
    PAY = "pay"
    FAIL_PAYMENT = "fail_payment"
    ACCEPT = "accept"
    DECLINE = "decline"
    AUTO_DECLINE = "auto_decline"
    RESCHEDULE = "reschedule"
    CANCEL_REQUEST = "cancel_request"
    CANCEL = "cancel"
    CANCEL_BY_PROVIDER = "cancel_by_provider"
    CANCEL_BY_PLATFORM = "cancel_by_platform"
    CANCEL_UNASSIGNED = "cancel_unassigned"
    COMPLETE = "complete"
    NO_SHOW = "no_show"
    AUTO_COMPLETE = "auto_complete"
    DELIVER = "deliver"


def is_before_response_deadline(booking: Booking) -> bool:
    return booking.response_deadline is not None and get_now() < booking.response_deadline


def is_past_response_deadline(booking: Booking) -> bool:
    return not is_before_response_deadline(booking)


def is_refundable(booking: Booking) -> bool:
    return booking.is_refundable


def is_before_pickup(booking: Booking) -> bool:
    return booking.picked_up_at is None


def can_reschedule(booking: Booking) -> bool:
    return booking.is_refundable and booking.provider.is_listed


def can_complete(booking: Booking) -> bool:
    if booking.kind == ServiceKind.STAY:
        zone = booking.provider.zone
        return get_now() >= convert_to_instant(booking.end_at.astimezone(zone).date(), 0, zone)
    return booking.kind == ServiceKind.VISIT and get_now() >= booking.start_at


def can_mark_no_show(booking: Booking) -> bool:
    is_late = get_now() >= booking.start_at + get_config().no_show_delay
    return is_late and booking.kind != ServiceKind.TRANSPORT


def can_auto_complete(booking: Booking) -> bool:
    is_due = get_now() >= booking.end_at + get_config().auto_complete_delay
    return is_due and booking.kind != ServiceKind.TRANSPORT and not booking.payment.is_disputed


BOOKING_MACHINE = StateMachine[Booking, BookingAction](
    {
        BookingAction.PAY: Transition([Status.AWAITING_PAYMENT], Status.PENDING, [Actor.SYSTEM]),
        BookingAction.FAIL_PAYMENT: Transition(
            [Status.AWAITING_PAYMENT], Status.CANCELLED, [Actor.SYSTEM]
        ),
        BookingAction.ACCEPT: Transition(
            [Status.PENDING], Status.CONFIRMED, [Actor.PROVIDER], is_before_response_deadline
        ),
        BookingAction.DECLINE: Transition([Status.PENDING], Status.DECLINED, [Actor.PROVIDER]),
        BookingAction.AUTO_DECLINE: Transition(
            [Status.PENDING], Status.DECLINED, [Actor.SYSTEM], is_past_response_deadline
        ),
        BookingAction.RESCHEDULE: Transition(
            [Status.PENDING, Status.CONFIRMED], Status.PENDING, [Actor.OWNER], can_reschedule
        ),
        BookingAction.CANCEL_REQUEST: Transition(
            [Status.AWAITING_PAYMENT, Status.PENDING], Status.CANCELLED, [Actor.OWNER]
        ),
        BookingAction.CANCEL: Transition(
            [Status.CONFIRMED], Status.CANCELLED, [Actor.OWNER], is_refundable
        ),
        BookingAction.CANCEL_BY_PROVIDER: Transition(
            [Status.CONFIRMED], Status.CANCELLED, [Actor.PROVIDER], is_before_pickup
        ),
        BookingAction.CANCEL_BY_PLATFORM: Transition(
            ACTIVE_STATUSES, Status.CANCELLED, [Actor.MODERATOR, Actor.SYSTEM]
        ),
        BookingAction.CANCEL_UNASSIGNED: Transition(
            [Status.CONFIRMED], Status.CANCELLED, [Actor.SYSTEM]
        ),
        BookingAction.COMPLETE: Transition(
            [Status.CONFIRMED], Status.COMPLETED, [Actor.PROVIDER], can_complete
        ),
        BookingAction.NO_SHOW: Transition(
            [Status.CONFIRMED], Status.NO_SHOW, [Actor.PROVIDER], can_mark_no_show
        ),
        BookingAction.AUTO_COMPLETE: Transition(
            [Status.CONFIRMED], Status.COMPLETED, [Actor.SYSTEM], can_auto_complete
        ),
        BookingAction.DELIVER: Transition([Status.CONFIRMED], Status.COMPLETED, [Actor.SYSTEM]),
    }
)


def get_actor(user: User) -> Actor:
    return Actor(user.role or Role.OWNER)
