"""An account of the money that reads the processor's charges and derives revenue by itself."""

from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy import func, select

from rifqa.bookings.models import Booking
from rifqa.core.clock import get_now
from rifqa.core.database import db
from rifqa.disputes.models import Dispute
from rifqa.orders.models import Order
from rifqa.payments.models import Payment
from rifqa.wallet.models import Withdrawal
from tests.support.api import ApiClient

BOOKING_FEE_MINOR = 500
COURIER_FEE_MINOR = 1500


@dataclass
class Purchase:
    """What the test knows of a checkout. `kind` is visit, transport, order or premium."""

    kind: str
    client: ApiClient
    payment_id: str
    total_minor: int
    method: str
    # The API path of the booking or order.
    path: str | None
    created_at: datetime = field(default_factory=get_now)


@dataclass
class Account:
    captured_minor: int = 0
    card_refunds_minor: int = 0
    payouts_minor: int = 0
    revenue_minor: int = 0
    # Paid for purchases that are still open.
    held_minor: int = 0
    # Captured for cancelled purchases, and not yet refunded.
    owed_minor: int = 0


def select_by_payment(key_column, value_column):
    return {str(key): value for key, value in db.session.execute(select(key_column, value_column))}


def classify_purchases(purchases):
    """Return each payment id's outcome: open, fulfilled, reversed (after fulfilment) or void."""
    statuses = (
        select_by_payment(Payment.id, Payment.status)
        | select_by_payment(Booking.payment_id, Booking.status)
        | select_by_payment(Order.payment_id, Order.status)
    )
    disputes = select_by_payment(Dispute.payment_id, Dispute.status)
    outcomes = {}
    for purchase in purchases:
        status = statuses[purchase.payment_id]
        if status in ("completed", "no_show", "delivered", "succeeded"):
            is_reversed = disputes.get(purchase.payment_id) == "refunded"
            outcomes[purchase.payment_id] = "reversed" if is_reversed else "fulfilled"
        elif status in ("cancelled", "declined", "failed", "refunded"):
            outcomes[purchase.payment_id] = "void"
        else:
            outcomes[purchase.payment_id] = "open"
    return outcomes


def compute_revenue(purchase, outcome):
    if outcome == "fulfilled":
        return {"premium": purchase.total_minor, "order": 0}.get(purchase.kind, BOOKING_FEE_MINOR)
    if outcome == "reversed" and purchase.kind in ("order", "transport"):
        return -COURIER_FEE_MINOR
    return 0


def compute_account(purchases, charges):
    account = Account()
    charge_statuses = {}
    for charge in charges.list_all():
        charge_statuses[charge["idempotency_key"]] = charge["status"]
        if charge["status"] in ("captured", "refunded"):
            account.captured_minor += charge["amount_minor"]
        if charge["status"] == "refunded":
            account.card_refunds_minor += charge["amount_minor"]

    outcomes = classify_purchases(purchases)
    destinations = select_by_payment(Payment.id, Payment.refund_destination)
    for purchase in purchases:
        outcome = outcomes[purchase.payment_id]
        is_captured = charge_statuses.get(purchase.payment_id) == "captured"
        account.revenue_minor += compute_revenue(purchase, outcome)
        if outcome == "open" and (is_captured or purchase.method == "wallet"):
            account.held_minor += purchase.total_minor
        is_credited = destinations[purchase.payment_id] == "wallet"
        if outcome in ("void", "reversed") and is_captured and not is_credited:
            account.owed_minor += purchase.total_minor

    paid_sum = select(func.sum(Withdrawal.amount_minor)).where(Withdrawal.status == "paid")
    account.payouts_minor = int(db.session.scalar(paid_sum) or 0)
    return account
