"""Applies a booking transition together with its effects on the slot, the money and the trip."""

from uuid import UUID

from sqlalchemy import select

from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.notifications import notify_transition
from rifqa.bookings.pricing import compute_response_deadline
from rifqa.bookings.queries import select_bookings
from rifqa.bookings.transitions import BOOKING_MACHINE, BookingAction
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import db, get_or_404, lock_row
from rifqa.core.state_machine import Actor
from rifqa.payments.models import Payment, PaymentStatus
from rifqa.payments.refunds import void_payment
from rifqa.providers.models import ServiceKind
from rifqa.scheduling.reservations import release_reservation
from rifqa.trips.lifecycle import cancel_subject_trip, create_trip
from rifqa.trips.models import TripPurpose
from rifqa.wallet.ledger import record_earning


def lock_booking(booking_id: UUID) -> Booking:
    """Lock the payment, then the booking, and return the booking with its relationships."""
    lock_row(Payment, get_or_404(select(Booking).where(Booking.id == booking_id)).payment_id)
    lock_row(Booking, booking_id)
    return get_or_404(select_bookings().where(Booking.id == booking_id))


def apply_booking_action(
    booking: Booking,
    action: BookingAction,
    actor: Actor,
    reason: str | None = None,
    refund_to_wallet: bool = False,
) -> None:
    """Apply `action` to a booking from `lock_booking`. The caller commits."""
    BOOKING_MACHINE.apply(booking, action, actor, reason)
    match booking.status:
        case BookingStatus.PENDING:
            booking.response_deadline = compute_response_deadline(
                booking.start_at, get_now(), get_config()
            )
        case BookingStatus.DECLINED | BookingStatus.CANCELLED:
            release_reservation(booking.provider_id, booking.reservation_id)
            void_payment(booking.payment, refund_to_wallet)
        case BookingStatus.COMPLETED:
            pay_provider(booking)
        case BookingStatus.NO_SHOW:
            release_reservation(booking.provider_id, booking.reservation_id)
            pay_provider(booking)
    if booking.kind == ServiceKind.TRANSPORT:
        update_trip(booking)
    notify_transition(booking, action)


def update_trip(booking: Booking) -> None:
    """Keep a trip open exactly while the booking is confirmed."""
    if booking.status != BookingStatus.CONFIRMED:
        cancel_subject_trip(booking.id)
    elif booking.dropoff_address:
        create_trip(
            TripPurpose.BOOKING,
            booking.id,
            payment_id=booking.payment_id,
            owner_id=booking.owner_id,
            provider=booking.provider,
            title=booking.title,
            fee_minor=booking.courier_fee_minor,
            pickup=booking.pickup_address,
            dropoff=booking.dropoff_address,
            scheduled_at=booking.start_at,
        )


def pay_provider(booking: Booking) -> None:
    booking.completed_at = get_now()
    record_earning(
        booking.provider.user_id,
        booking.earning_minor,
        booking.payment_id,
        booking.earning_description,
        is_held=booking.payment.is_disputed,
    )


def handle_payment_change(payment: Payment) -> None:
    booking = db.session.scalars(select(Booking).where(Booking.payment_id == payment.id)).one()
    if booking.status != BookingStatus.AWAITING_PAYMENT:
        return
    if payment.status == PaymentStatus.SUCCEEDED:
        apply_booking_action(lock_booking(booking.id), BookingAction.PAY, Actor.SYSTEM)
    elif payment.status == PaymentStatus.FAILED:
        apply_booking_action(
            lock_booking(booking.id),
            BookingAction.FAIL_PAYMENT,
            Actor.SYSTEM,
            payment.failure_reason,
        )
