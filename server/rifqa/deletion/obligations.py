"""What a user must settle before their account can be deleted."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import joinedload

from rifqa.accounts.models import Role, User
from rifqa.bookings.models import ACTIVE_STATUSES as ACTIVE_BOOKING_STATUSES
from rifqa.bookings.models import Booking
from rifqa.chat.models import Conversation
from rifqa.core.database import RecordT, db
from rifqa.core.localization import LocalizedText
from rifqa.disputes.models import Dispute, DisputeStatus
from rifqa.notifications.models import Target
from rifqa.orders.models import ACTIVE_STATUSES as ACTIVE_ORDER_STATUSES
from rifqa.orders.models import Order
from rifqa.payments.models import OPEN_STATUSES as OPEN_PAYMENT_STATUSES
from rifqa.payments.models import Payment, PaymentPurpose, RefundStatus
from rifqa.providers.models import Provider
from rifqa.trips.models import OPEN_STATUSES as OPEN_TRIP_STATUSES
from rifqa.trips.models import Trip
from rifqa.wallet.ledger import get_balance
from rifqa.wallet.models import Withdrawal, WithdrawalStatus

MAX_ITEMS_PER_KIND = 20


class ObligationKind(StrEnum):
    BOOKING = "booking"
    ORDER = "order"
    TRIP = "trip"
    DISPUTE = "dispute"
    PAYMENT = "payment"
    REFUND = "refund"
    WITHDRAWAL = "withdrawal"
    PENDING_EARNINGS = "pending_earnings"
    BALANCE = "balance"


@dataclass(frozen=True)
class Obligation:
    kind: ObligationKind
    amount_minor: int
    # None when no screen of this user shows the record.
    target: Target | None
    target_id: UUID | None = None
    title: LocalizedText | None = None


def list_obligations(user: User) -> list[Obligation]:
    # The wallet is read last, because a purchase that ends meanwhile moves its money there.
    return [
        *find_active_purchases(user),
        *find_open_trips(user),
        *find_open_disputes(user),
        *find_unsettled_payments(user),
        *find_wallet_obligations(user),
    ]


def build_party_filter(
    model: type[Booking | Order | Dispute | Trip | Conversation], user: User
) -> ColumnElement[bool]:
    """Match the rows in which `user` is the owner or the provider."""
    if user.role == Role.PROVIDER:
        return model.provider_id.in_(select(Provider.id).where(Provider.user_id == user.id))
    return model.owner_id == user.id


def list_limited(statement: Select[RecordT]) -> Sequence[RecordT]:
    return db.session.scalars(statement.limit(MAX_ITEMS_PER_KIND)).all()


def describe_payment(kind: ObligationKind, payment: Payment) -> Obligation:
    target = Target(payment.purpose.value)
    return Obligation(kind, payment.amount_minor, target, payment.purchase_id, payment.description)


def find_active_purchases(user: User) -> Iterator[Obligation]:
    bookings = select(Booking).where(
        build_party_filter(Booking, user), Booking.status.in_(ACTIVE_BOOKING_STATUSES)
    )
    orders = select(Order).where(
        build_party_filter(Order, user), Order.status.in_(ACTIVE_ORDER_STATUSES)
    )
    purchases: list[Booking | Order] = [
        *list_limited(bookings.options(joinedload(Booking.payment)).order_by(Booking.start_at)),
        *list_limited(orders.options(joinedload(Order.payment)).order_by(Order.created_at)),
    ]
    for purchase in purchases:
        payment = purchase.payment
        # A provider does not see a purchase until it is paid.
        if purchase.owner_id == user.id or purchase.response_deadline:
            yield describe_payment(ObligationKind(payment.purpose.value), payment)
        else:
            yield Obligation(ObligationKind.PAYMENT, payment.amount_minor, None)


def find_open_trips(user: User) -> Iterator[Obligation]:
    trips = select(Trip).where(Trip.courier_id == user.id, Trip.status.in_(OPEN_TRIP_STATUSES))
    for trip in list_limited(trips.order_by(Trip.created_at)):
        yield Obligation(ObligationKind.TRIP, trip.fee_minor, Target.TRIP, trip.id, trip.title)


def find_open_disputes(user: User) -> Iterator[Obligation]:
    payments = (
        select(Payment)
        .join(Dispute, Dispute.payment_id == Payment.id)
        .where(build_party_filter(Dispute, user), Dispute.status == DisputeStatus.OPEN)
    )
    for payment in list_limited(payments.order_by(Payment.created_at)):
        yield describe_payment(ObligationKind.DISPUTE, payment)


def find_unsettled_payments(user: User) -> Iterator[Obligation]:
    payments = select(Payment).where(Payment.user_id == user.id).order_by(Payment.created_at)
    # The open payment of a booking or an order is already listed as that purchase.
    is_open = Payment.status.in_(OPEN_PAYMENT_STATUSES)
    for payment in list_limited(payments.where(is_open, Payment.purpose == PaymentPurpose.PREMIUM)):
        yield describe_payment(ObligationKind.PAYMENT, payment)
    is_refunding = Payment.refund_status.in_([RefundStatus.REQUESTED, RefundStatus.PROCESSING])
    for payment in list_limited(payments.where(is_refunding)):
        yield describe_payment(ObligationKind.REFUND, payment)


def find_wallet_obligations(user: User) -> Iterator[Obligation]:
    withdrawals = select(Withdrawal).where(
        Withdrawal.user_id == user.id, Withdrawal.status == WithdrawalStatus.REQUESTED
    )
    for withdrawal in list_limited(withdrawals.order_by(Withdrawal.created_at)):
        yield Obligation(ObligationKind.WITHDRAWAL, withdrawal.amount_minor, Target.WALLET)
    balance = get_balance(user.id)
    if balance.pending_minor > 0:
        yield Obligation(ObligationKind.PENDING_EARNINGS, balance.pending_minor, Target.WALLET)
    if balance.withdrawable_minor > 0:
        yield Obligation(ObligationKind.BALANCE, balance.withdrawable_minor, Target.WALLET)
