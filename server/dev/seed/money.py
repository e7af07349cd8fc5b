"""Wallet credit, withdrawals, reviews, and one case for each of the moderator's money queues."""

from datetime import timedelta
from uuid import uuid4

import time_machine
from sqlalchemy import Select, select

from dev import factories, settings
from dev.seed import logins
from dev.seed.accounts import get_seeded_user, list_customers
from dev.seed.reviews import seed_reviews
from dev.stand_ins.charges import ChargeStore
from rifqa.accounts.models import User
from rifqa.bookings.lifecycle import apply_booking_action, lock_booking
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.transitions import BookingAction
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import commit, db
from rifqa.core.state_machine import Actor
from rifqa.disputes.models import DisputeCategory
from rifqa.disputes.service import open_dispute
from rifqa.payments.checkout import Checkout
from rifqa.payments.models import PaymentMethod, RefundStatus
from rifqa.payments.settlement import sync_payment
from rifqa.premium.service import buy_premium
from rifqa.providers.service import get_own_provider
from rifqa.wallet.models import Withdrawal
from rifqa.wallet.withdrawals import (
    WithdrawalRequest,
    pay_withdrawal,
    reject_withdrawal,
    request_withdrawal,
)

# The example number of the IBAN registry.
EXAMPLE_IBAN = "SA0380000000608010167519"


def seed_money() -> None:
    for phone, amount_minor in ((logins.OWNER_PHONE, 45_500), (logins.PREMIUM_OWNER_PHONE, 41_000)):
        factories.credit_wallet(get_seeded_user(phone), amount_minor)
    seed_withdrawals()
    seed_dispute()
    seed_stalled_refund()
    seed_payment_under_review()
    seed_reviews()


def create_withdrawal(phone: str, holder_name: str, amount_minor: int) -> Withdrawal:
    request = WithdrawalRequest(uuid4(), amount_minor, EXAMPLE_IBAN, holder_name)
    return request_withdrawal(get_seeded_user(phone), request)


def seed_withdrawals() -> None:
    with time_machine.travel(get_now() - timedelta(days=2)):
        paid = create_withdrawal(logins.CLINIC_PHONE, "Al Nakheel Veterinary Co.", 150_000)
        pay_withdrawal(paid.id, "FT27008K4Q")
        rejected = create_withdrawal(logins.BOARDING_PHONE, "Whiskers", 40_000)
        reject_withdrawal(rejected.id, "The holder’s name doesn’t match the bank’s records.")
        commit()
    create_withdrawal(logins.BOARDING_PHONE, "Whiskers Hotel Est.", 40_000)


def select_latest_clinic_booking(status: BookingStatus) -> Select[Booking]:
    clinic = get_own_provider(get_seeded_user(logins.CLINIC_PHONE))
    return (
        select(Booking)
        .where(
            Booking.provider_id == clinic.id,
            Booking.owner_id.in_([customer.id for customer in list_customers()]),
            Booking.status == status,
        )
        .order_by(Booking.start_at.desc())
        .limit(1)
    )


def seed_dispute() -> None:
    booking = db.session.scalars(select_latest_clinic_booking(BookingStatus.COMPLETED)).one()
    open_dispute(
        db.session.get_one(User, booking.owner_id),
        booking.payment_id,
        DisputeCategory.NOT_AS_DESCRIBED,
        "We waited almost an hour, and the visit itself took five minutes.",
    )


def seed_stalled_refund() -> None:
    booking = db.session.scalars(select_latest_clinic_booking(BookingStatus.CONFIRMED)).one()
    booking = lock_booking(booking.id)
    apply_booking_action(
        booking, BookingAction.CANCEL_BY_PROVIDER, Actor.PROVIDER, "The vet is at a conference."
    )
    booking.payment.refund_status = RefundStatus.PROCESSING
    booking.payment.refund_attempt_count = get_config().max_refund_attempts
    booking.payment.refund_retry_at = None
    commit()


def seed_payment_under_review() -> None:
    """Like any other, this payment fails when the review timeout passes."""
    checkout = Checkout(PaymentMethod.CARD, uuid4(), get_config().premium_price_minor)
    payment = buy_premium(list_customers()[0], checkout)
    ChargeStore(settings.CHARGES_PATH).settle(payment.id, "pending")
    sync_payment(payment.id)
