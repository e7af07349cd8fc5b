"""Committed items of the moderator's queues, for the seed, the test controls and the tests."""

from datetime import timedelta
from uuid import uuid4

from dev import factories
from dev.booking_factory import insert_paid_booking
from dev.stand_ins.charges import ChargeStore
from rifqa.accounts.models import User
from rifqa.bookings.checkout import BookingRequest, create_booking
from rifqa.bookings.lifecycle import apply_booking_action, lock_booking
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.bookings.quotes import compute_quote
from rifqa.bookings.schemas import BookingRequestSchema
from rifqa.bookings.transitions import BookingAction
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import commit, db
from rifqa.core.state_machine import Actor
from rifqa.disputes.models import Dispute, DisputeCategory
from rifqa.disputes.service import open_dispute
from rifqa.moderation.withdrawals import claim_withdrawal
from rifqa.payments.models import RefundStatus
from rifqa.payments.settlement import sync_payment
from rifqa.pets.models import Pet
from rifqa.providers.models import Service
from rifqa.scheduling.availability import build_criteria, find_first_free_start
from rifqa.wallet.models import Withdrawal
from rifqa.wallet.withdrawals import WithdrawalRequest, request_withdrawal

IBAN = "SA0380000000608010167519"


def create_booking_in_review(charges: ChargeStore, pet: Pet, service: Service) -> Booking:
    """Check out the first free time by card, and leave the charge pending."""
    owner = db.session.get_one(User, pet.owner_id)
    start_at = find_first_free_start(build_criteria(service.provider, service, None))
    assert start_at
    total_minor = compute_quote(owner, service, start_at, None).price.total_minor
    checkout = {"method": "card", "idempotencyKey": uuid4(), "expectedTotalMinor": total_minor}
    body = {"serviceId": service.id, "petId": pet.id, "startAt": start_at, "checkout": checkout}
    request = BookingRequest(**BookingRequestSchema().load(body))
    booking = db.session.get_one(Booking, create_booking(owner, request))
    charges.settle(booking.payment_id, "pending")
    sync_payment(booking.payment_id)
    return booking


def create_booking_at(
    charges: ChargeStore, pet: Pet, service: Service, hours_from_now: int, status: BookingStatus
) -> Booking:
    """Create a card-paid booking at the first free hour from `hours_from_now`."""
    start_at = get_now().replace(minute=0, second=0, microsecond=0)
    start_at += timedelta(hours=hours_from_now)
    while not (booking := insert_paid_booking(charges, pet, service, start_at, status)):
        start_at += timedelta(hours=1)
    commit()
    return booking


def create_failed_refund(charges: ChargeStore, pet: Pet, service: Service) -> Booking:
    """Create a cancelled booking whose card refund has used up its attempts."""
    booking = lock_booking(create_booking_at(charges, pet, service, 96, BookingStatus.CONFIRMED).id)
    apply_booking_action(booking, BookingAction.CANCEL, Actor.OWNER)
    booking.payment.refund_status = RefundStatus.PROCESSING
    booking.payment.refund_attempt_count = get_config().max_refund_attempts
    booking.payment.refund_retry_at = None
    commit()
    return booking


def create_dispute(
    charges: ChargeStore, pet: Pet, service: Service, text: str = "The visit took five minutes."
) -> Dispute:
    booking = create_booking_at(charges, pet, service, -24, BookingStatus.COMPLETED)
    owner = db.session.get_one(User, pet.owner_id)
    state = open_dispute(owner, booking.payment_id, DisputeCategory.NOT_AS_DESCRIBED, text)
    assert state.dispute
    return state.dispute


def create_withdrawal(user: User, amount_minor: int = 80_000) -> Withdrawal:
    """Credit `amount_minor` to a provider or courier, and request all of it."""
    factories.credit_wallet(user, amount_minor)
    return request_withdrawal(user, WithdrawalRequest(uuid4(), amount_minor, IBAN, str(user.name)))


def create_claimed_withdrawal(user: User, moderator: User, claim_age: timedelta) -> Withdrawal:
    withdrawal = claim_withdrawal(moderator, create_withdrawal(user).id)
    withdrawal.claimed_at = get_now() - claim_age
    commit()
    return withdrawal
