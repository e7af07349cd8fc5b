"""A payment together with its payer and its booking or order."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from rifqa.accounts.models import User
from rifqa.bookings.models import Booking
from rifqa.core.database import db, get_or_404
from rifqa.core.state_machine import StatusChange, list_status_changes
from rifqa.disputes.models import Dispute
from rifqa.orders.models import Order
from rifqa.payments.models import Payment
from rifqa.providers.models import Provider


@dataclass(frozen=True)
class Purchase:
    """`booking` and `order` are both None for premium."""

    payment: Payment
    payer: User
    booking: Booking | None
    order: Order | None

    @property
    def provider(self) -> Provider | None:
        subject = self.booking or self.order
        return subject.provider if subject else None


@dataclass(frozen=True)
class PurchaseDetail:
    purchase: Purchase
    timeline: Sequence[StatusChange]
    dispute: Dispute | None


def load_purchases(payments: Sequence[Payment]) -> list[Purchase]:
    """Return the purchase of each of `payments`, in the same order, with three queries."""
    if not payments:
        return []
    payment_ids = [payment.id for payment in payments]
    payer_rows = db.session.scalars(
        select(User)
        .where(User.id.in_({payment.user_id for payment in payments}))
        .options(joinedload(User.avatar))
    )
    booking_rows = db.session.scalars(
        select(Booking)
        .where(Booking.payment_id.in_(payment_ids))
        .options(joinedload(Booking.provider).joinedload(Provider.cover))
    )
    order_rows = db.session.scalars(
        select(Order)
        .where(Order.payment_id.in_(payment_ids))
        .options(joinedload(Order.provider).joinedload(Provider.cover))
    )
    payers = {payer.id: payer for payer in payer_rows}
    bookings = {booking.payment_id: booking for booking in booking_rows}
    orders = {order.payment_id: order for order in order_rows}
    return [
        Purchase(payment, payers[payment.user_id], bookings.get(payment.id), orders.get(payment.id))
        for payment in payments
    ]


def get_purchase_detail(payment_id: UUID) -> PurchaseDetail:
    (purchase,) = load_purchases([get_or_404(select(Payment).where(Payment.id == payment_id))])
    subject = purchase.booking or purchase.order
    return PurchaseDetail(
        purchase=purchase,
        timeline=list_status_changes(subject.id) if subject else [],
        dispute=db.session.scalar(select(Dispute).where(Dispute.payment_id == payment_id)),
    )
