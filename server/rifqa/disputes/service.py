"""Opening a dispute, which holds the provider's earning until a moderator decides."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from rifqa.accounts.models import User
from rifqa.core.database import commit, db, get_or_404, insert_row, lock_row
from rifqa.core.errors import ConflictError, NotFoundError
from rifqa.core.realtime import publish_change
from rifqa.disputes import notifications
from rifqa.disputes.models import Dispute, DisputeCategory
from rifqa.disputes.purchases import Purchase, get_purchase
from rifqa.payments.models import Payment, RefundStatus
from rifqa.payments.notifications import notify_about_payment
from rifqa.payments.settlement import get_own_payment
from rifqa.wallet.ledger import set_earning_hold


@dataclass(frozen=True)
class DisputeState:
    dispute: Dispute | None
    can_open: bool
    deadline: datetime | None


def find_dispute(payment: Payment) -> Dispute | None:
    return db.session.scalar(
        select(Dispute)
        .where(Dispute.payment_id == payment.id)
        .execution_options(populate_existing=True)
    )


def can_open_dispute(payment: Payment, purchase: Purchase) -> bool:
    is_undisputed = payment.refund_status == RefundStatus.NONE and not payment.is_disputed
    return is_undisputed and purchase.is_disputable


def get_dispute_state(user: User, payment_id: UUID) -> DisputeState:
    """Return what the payer or the provider sees."""
    payment = get_or_404(select(Payment).where(Payment.id == payment_id))
    purchase = get_purchase(payment)
    if user.id not in (payment.user_id, purchase.provider.user_id):
        raise NotFoundError
    can_open = user.id == payment.user_id and can_open_dispute(payment, purchase)
    return DisputeState(find_dispute(payment), can_open, purchase.dispute_deadline)


def open_dispute(
    owner: User, payment_id: UUID, category: DisputeCategory, text: str
) -> DisputeState:
    provider = get_purchase(get_own_payment(owner, payment_id)).provider
    # A withdrawal takes this lock too, so it cannot spend the earning as the deadline passes.
    lock_row(User, provider.user_id)
    payment = lock_row(Payment, payment_id)
    if not can_open_dispute(payment, get_purchase(payment)):
        code = "already_disputed" if find_dispute(payment) else "dispute_window_closed"
        raise ConflictError(code, f"Payment {payment.id} cannot be disputed now.")

    insert_row(
        Dispute(
            payment_id=payment.id,
            owner_id=owner.id,
            provider_id=provider.id,
            category=category,
            text=text,
        )
    )
    set_disputed(payment, provider.user_id, is_disputed=True)
    notify_about_payment(payment, notifications.OPENED, recipient_id=provider.user_id)
    commit()
    return get_dispute_state(owner, payment_id)


def set_disputed(payment: Payment, provider_user_id: UUID, *, is_disputed: bool) -> None:
    payment.is_disputed = is_disputed
    set_earning_hold(provider_user_id, payment.id, is_held=is_disputed)
    for user_id in (payment.user_id, provider_user_id):
        publish_change(user_id, "bookings", "disputes", "orders")
