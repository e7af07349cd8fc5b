"""What a dispute needs to know about the booking or order of a payment."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select

from rifqa.bookings.lifecycle import apply_booking_action, lock_booking
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.transitions import BookingAction
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import db, get_or_404
from rifqa.core.state_machine import Actor
from rifqa.orders.models import Order
from rifqa.payments.models import Payment, PaymentPurpose
from rifqa.providers.models import Provider


@dataclass(frozen=True)
class Purchase:
    provider: Provider
    is_in_progress: bool
    # The time of the completion, no-show or delivery.
    completed_at: datetime | None

    @property
    def dispute_deadline(self) -> datetime | None:
        return self.completed_at and self.completed_at + get_config().earning_hold_duration

    @property
    def is_disputable(self) -> bool:
        return get_now() < self.dispute_deadline if self.dispute_deadline else self.is_in_progress


def get_booking(payment: Payment) -> Booking:
    return get_or_404(
        select(Booking)
        .where(Booking.payment_id == payment.id)
        .execution_options(populate_existing=True)
    )


def get_purchase(payment: Payment) -> Purchase:
    """Raise NotFoundError for a premium payment."""
    if payment.purpose == PaymentPurpose.ORDER:
        order = get_or_404(select(Order).where(Order.payment_id == payment.id))
        provider = db.session.get_one(Provider, order.provider_id)
        return Purchase(provider, is_in_progress=False, completed_at=order.delivered_at)
    booking = get_booking(payment)
    is_in_progress = booking.status == BookingStatus.CONFIRMED and booking.start_at <= get_now()
    provider = db.session.get_one(Provider, booking.provider_id)
    return Purchase(provider, is_in_progress, booking.completed_at)


def cancel_booking(payment: Payment, reason: str) -> None:
    booking = lock_booking(get_booking(payment).id)
    apply_booking_action(booking, BookingAction.CANCEL_BY_PLATFORM, Actor.MODERATOR, reason)
