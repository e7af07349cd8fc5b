"""A payment together with its payer and its booking or order."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import load_only

from rifqa.accounts.models import User
from rifqa.bookings.models import Booking
from rifqa.core.database import RecordT, db, get_or_404
from rifqa.core.state_machine import StatusChange, list_status_changes
from rifqa.disputes.models import Dispute
from rifqa.media.loaders import load_thumbnail
from rifqa.orders.models import Order
from rifqa.payments.models import Payment, PaymentPurpose
from rifqa.providers.loaders import load_provider_summary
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


# Each statement loads only what PurchaseSchema reads.
LISTING_COLUMNS = (
    Provider.user_id,
    Provider.address,
    Provider.is_listed,
    Provider.is_verified,
    Provider.created_at,
    Provider.suspended_at,
)
SELECT_PAYERS = select(User).options(load_thumbnail(User.avatar))
SELECT_BOOKINGS = select(Booking).options(
    load_only(Booking.number, Booking.status, Booking.start_at, Booking.time_zone, raiseload=True),
    load_provider_summary(Booking.provider, *LISTING_COLUMNS),
)
SELECT_ORDERS = select(Order).options(
    load_only(Order.number, Order.status, raiseload=True),
    load_provider_summary(Order.provider, *LISTING_COLUMNS),
)


def load_purchases(payments: Sequence[Payment]) -> list[Purchase]:
    """Return the purchase of each of `payments`, in the same order, with three queries."""
    payers = load_by_id(SELECT_PAYERS, {payment.user_id for payment in payments})
    bookings = load_by_id(SELECT_BOOKINGS, get_purchase_ids(payments, PaymentPurpose.BOOKING))
    orders = load_by_id(SELECT_ORDERS, get_purchase_ids(payments, PaymentPurpose.ORDER))
    return [
        Purchase(
            payment,
            payers[payment.user_id],
            bookings.get(payment.purchase_id),
            orders.get(payment.purchase_id),
        )
        for payment in payments
    ]


def get_purchase_ids(payments: Sequence[Payment], purpose: PaymentPurpose) -> set[UUID | None]:
    return {payment.purchase_id for payment in payments if payment.purpose == purpose}


def load_by_id(statement: Select[RecordT], ids: set[UUID | None]) -> dict[UUID | None, RecordT]:
    model = statement.column_descriptions[0]["entity"]
    return {row.id: row for row in db.session.scalars(statement.where(model.id.in_(ids)))}


def get_purchase_detail(payment_id: UUID) -> PurchaseDetail:
    (purchase,) = load_purchases([get_or_404(select(Payment).where(Payment.id == payment_id))])
    subject = purchase.booking or purchase.order
    return PurchaseDetail(
        purchase=purchase,
        timeline=list_status_changes(subject.id) if subject else [],
        dispute=db.session.scalar(select(Dispute).where(Dispute.payment_id == payment_id)),
    )
