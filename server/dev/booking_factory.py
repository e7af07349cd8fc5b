"""Paid bookings in any status and at any time, including the past, which checkout refuses.

The rows match those that the services write, but nobody is notified.
"""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from dev.stand_ins.charges import ChargeStore
from rifqa.accounts.models import User
from rifqa.bookings.checkout import build_booking
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.pricing import compute_response_deadline
from rifqa.bookings.quotes import compute_quote
from rifqa.bookings.transitions import BOOKING_MACHINE, BookingAction
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import assign_attributes, db, insert_row
from rifqa.core.state_machine import StatusChange
from rifqa.payments.models import (
    Payment,
    PaymentMethod,
    PaymentPurpose,
    PaymentStatus,
    RefundStatus,
)
from rifqa.pets.models import Pet
from rifqa.providers.models import Service
from rifqa.scheduling.availability import build_criteria, compute_period, load_busy_periods
from rifqa.scheduling.models import Reservation
from rifqa.scheduling.reservations import delete_reservation
from rifqa.scheduling.slots import find_free_resource
from rifqa.wallet.ledger import record_transaction
from rifqa.wallet.models import TransactionKind

# The actions that follow payment on the way to each status.
ACTIONS_BY_STATUS = {
    BookingStatus.PENDING: [],
    BookingStatus.CONFIRMED: [BookingAction.ACCEPT],
    BookingStatus.DECLINED: [BookingAction.DECLINE],
    BookingStatus.CANCELLED: [BookingAction.ACCEPT, BookingAction.CANCEL],
    BookingStatus.COMPLETED: [BookingAction.ACCEPT, BookingAction.COMPLETE],
    BookingStatus.NO_SHOW: [BookingAction.ACCEPT, BookingAction.NO_SHOW],
}
ACTION_INTERVAL = timedelta(minutes=12)


def insert_paid_booking(
    charges: ChargeStore,
    pet: Pet,
    service: Service,
    start_at: datetime,
    status: BookingStatus,
    night_count: int | None = None,
    resource_id: UUID | None = None,
    **attributes: Any,
) -> Booking | None:
    """Insert a card-paid booking, or return None when no resource is free. The caller commits.

    `service.provider` is loaded. A completed booking's earning dates from its end.
    """
    start_at = start_at.astimezone(UTC)
    quote = compute_quote(db.session.get_one(User, pet.owner_id), service, start_at, night_count)
    criteria = build_criteria(service.provider, service, resource_id)
    period = compute_period(criteria, start_at, quote.night_count)
    resource_id = find_free_resource(load_busy_periods(criteria, period), period)
    if resource_id is None:
        return None

    reservation = insert_row(
        Reservation(
            provider_id=service.provider_id,
            resource_id=resource_id,
            start_at=period.start,
            end_at=period.end,
        )
    )
    requested_at = compute_request_time(start_at, status)
    payment = insert_payment(charges, pet, service, quote.price.total_minor, requested_at)
    booking = build_booking(pet, service, quote, reservation, payment)
    booking.pet, booking.status, booking.created_at = pet, status, requested_at
    booking.response_deadline = compute_response_deadline(start_at, requested_at, get_config())
    assign_attributes(booking, attributes)
    payment.purchase_id = insert_row(booking).id

    if status in (BookingStatus.COMPLETED, BookingStatus.NO_SHOW):
        record_past_earning(booking, service.provider.user_id)
    elif status in (BookingStatus.CANCELLED, BookingStatus.DECLINED):
        delete_reservation(reservation.id)
        mark_refunded(charges, payment)
    record_history(booking)
    return booking


def compute_request_time(start_at: datetime, status: BookingStatus) -> datetime:
    """A pending request is recent, so that its response deadline has not passed."""
    if status == BookingStatus.PENDING:
        return min(get_now(), start_at) - ACTION_INTERVAL
    return min(get_now() - timedelta(hours=3), start_at - timedelta(days=2))


def insert_payment(
    charges: ChargeStore, pet: Pet, service: Service, amount_minor: int, paid_at: datetime
) -> Payment:
    config, payment_id = get_config(), uuid4()
    charge = charges.create(
        str(payment_id),
        {
            "amountMinor": amount_minor,
            "currency": config.currency,
            "returnUrl": config.payment_return_url,
            "language": "en",
        },
    )
    charges.settle(payment_id, "captured")
    return insert_row(
        Payment(
            id=payment_id,
            created_at=paid_at,
            user_id=pet.owner_id,
            purpose=PaymentPurpose.BOOKING,
            description=service.title,
            idempotency_key=uuid4(),
            amount_minor=amount_minor,
            method=PaymentMethod.CARD,
            status=PaymentStatus.SUCCEEDED,
            processor_reference=charge["id"],
        )
    )


def mark_refunded(charges: ChargeStore, payment: Payment) -> None:
    charges.refund(str(payment.processor_reference))
    payment.status = PaymentStatus.REFUNDED
    payment.refund_status = RefundStatus.REFUNDED
    payment.refund_destination = PaymentMethod.CARD


def record_past_earning(booking: Booking, provider_user_id: UUID) -> None:
    completed_at = booking.completed_at = min(booking.end_at, get_now())
    earning = record_transaction(
        provider_user_id,
        TransactionKind.EARNING,
        booking.earning_minor,
        booking.payment_id,
        booking.earning_description,
        available_at=completed_at + get_config().earning_hold_duration,
    )
    earning.created_at = completed_at


def record_history(booking: Booking) -> None:
    for index, action in enumerate([BookingAction.PAY, *ACTIONS_BY_STATUS[booking.status]]):
        transition = BOOKING_MACHINE.transitions[action]
        completed_at = booking.completed_at if transition.target == booking.status else None
        db.session.add(
            StatusChange(
                created_at=completed_at or booking.created_at + index * ACTION_INTERVAL,
                subject_id=booking.id,
                action=action,
                status=transition.target,
                actor=next(iter(transition.actors)),
            )
        )
