"""Selling and granting the premium discount."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import db, lock_row
from rifqa.core.errors import ConflictError
from rifqa.core.realtime import publish_change
from rifqa.notifications.models import Target
from rifqa.notifications.service import Template, notify
from rifqa.payments import checkout as payments
from rifqa.payments.models import OPEN_STATUSES, Payment, PaymentPurpose, PaymentStatus
from rifqa.payments.refunds import void_payment
from rifqa.payments.settlement import sync_payment

DESCRIPTION = {"en": "Rifqa Premium", "ar": "رفقة بريميوم"}
GRANTED = Template(
    Target.PREMIUM,
    title={"en": "Your Premium was updated", "ar": "تم تحديث اشتراكك في بريميوم"},
    body={
        "en": "Your discount on eligible services is now {percent}%.",
        "ar": "أصبح خصمك على الخدمات المشمولة {percent}%.",
    },
)


@dataclass(frozen=True)
class Offer:
    price_minor: int
    day_count: int
    discount_percent: int
    # The end of the membership if the offer is bought now.
    ends_at: datetime


@dataclass(frozen=True)
class Membership:
    ends_at: datetime | None
    is_active: bool
    discount_percent: int
    offer: Offer | None
    payment_under_review: Payment | None


def compute_end(user: User, duration: timedelta) -> datetime:
    """Return the end of the membership after adding `duration` to the time that remains."""
    now = get_now()
    return max(user.premium_until or now, now) + duration


def find_offer(user: User) -> Offer | None:
    """Return None during a larger granted discount, which a purchase would prolong or lower."""
    config = get_config()
    if user.active_discount_percent > config.premium_discount_percent:
        return None
    return Offer(
        price_minor=config.premium_price_minor,
        day_count=config.premium_duration.days,
        discount_percent=config.premium_discount_percent,
        ends_at=compute_end(user, config.premium_duration),
    )


def find_open_payment(user: User) -> Payment | None:
    return db.session.scalar(
        select(Payment).where(
            Payment.user_id == user.id,
            Payment.purpose == PaymentPurpose.PREMIUM,
            Payment.status.in_(OPEN_STATUSES),
        )
    )


def get_membership(user: User) -> Membership:
    """Return the membership, after querying the processor if a payment is still open."""
    payment = find_open_payment(user)
    if payment:
        sync_payment(payment.id)
    is_under_review = payment is not None and payment.status == PaymentStatus.UNDER_REVIEW
    return Membership(
        ends_at=user.premium_until,
        is_active=user.is_premium,
        discount_percent=user.active_discount_percent,
        offer=find_offer(user),
        payment_under_review=payment if is_under_review else None,
    )


def buy_premium(user: User, checkout: payments.Checkout) -> Payment:
    """Start the payment of one period. Repeating a key is safe."""
    return payments.run_checkout(
        user, PaymentPurpose.PREMIUM, checkout, lambda: insert_payment(user, checkout)
    )


def insert_payment(user: User, checkout: payments.Checkout) -> Payment:
    offer = find_offer(user)
    if offer is None:
        raise ConflictError("premium_granted", "A larger granted discount is still active.")
    payments.check_expected_total(checkout, offer.price_minor, {"priceMinor": offer.price_minor})
    cancel_abandoned_payment(user)
    return payments.create_payment(
        user, PaymentPurpose.PREMIUM, checkout, offer.price_minor, DESCRIPTION
    )


def cancel_abandoned_payment(user: User) -> None:
    """Keep at most one premium payment open, so that two attempts never buy two periods."""
    payment = find_open_payment(user)
    if payment is None:
        return
    if lock_row(Payment, payment.id).status == PaymentStatus.UNDER_REVIEW:
        raise ConflictError("payment_under_review", f"Payment {payment.id} is under review.")
    void_payment(payment)


def handle_payment_change(payment: Payment) -> None:
    if payment.status != PaymentStatus.SUCCEEDED:
        return
    user, config = lock_row(User, payment.user_id), get_config()
    discount_percent = max(user.active_discount_percent, config.premium_discount_percent)
    extend_premium(user, discount_percent, config.premium_duration)


def grant_premium(user_id: UUID, discount_percent: int, duration: timedelta) -> User:
    """Set the discount and add `duration` to the time that remains. The caller commits."""
    user = lock_row(User, user_id)
    extend_premium(user, discount_percent, duration)
    notify(user.id, GRANTED, percent=str(discount_percent))
    return user


def extend_premium(user: User, discount_percent: int, duration: timedelta) -> None:
    user.premium_until = compute_end(user, duration)
    user.premium_discount_percent = discount_percent
    publish_change(user.id, "bookings", "premium", "profile", "providers")
