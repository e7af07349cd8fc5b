"""The start of a payment, shared by bookings, orders and premium."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from rifqa.accounts.models import User
from rifqa.adapters.payment_processor import ProcessorError
from rifqa.adapters.registry import get_adapters
from rifqa.core.database import commit, db, insert_row, lock_row
from rifqa.core.errors import ConflictError, InvalidFieldError, UnavailableError
from rifqa.core.localization import LocalizedText
from rifqa.payments.models import (
    OPEN_STATUSES,
    Payment,
    PaymentMethod,
    PaymentPurpose,
    PaymentStatus,
)
from rifqa.payments.settlement import sync_open_payment
from rifqa.payments.transitions import PaymentAction, apply_payment_action
from rifqa.profiles.service import lock_active_user
from rifqa.wallet.ledger import get_balance, record_transaction
from rifqa.wallet.models import TransactionKind


@dataclass(frozen=True)
class Checkout:
    method: PaymentMethod
    idempotency_key: UUID
    expected_total_minor: int


def run_checkout(
    user: User, purpose: PaymentPurpose, checkout: Checkout, insert_purchase: Callable[[], Payment]
) -> Payment:
    """Store a purchase once per idempotency key, then charge the wallet or open the card's page.

    `insert_purchase` adds the purchase's rows, and returns their payment from `create_payment`.
    """
    payment = find_repeated_payment(user, purpose, checkout)
    if payment is None:
        payment = insert_purchase()
        charge_wallet(payment)
    commit()
    open_card_checkout(payment)
    return payment


def find_repeated_payment(
    user: User, purpose: PaymentPurpose, checkout: Checkout
) -> Payment | None:
    """Lock the user, which serialises their checkouts, and return the key's earlier payment."""
    lock_active_user(user)
    payment = db.session.scalar(
        select(Payment).where(
            Payment.user_id == user.id, Payment.idempotency_key == checkout.idempotency_key
        )
    )
    if payment and payment.purpose != purpose:
        raise InvalidFieldError("checkout.idempotencyKey", "invalid")
    if payment and checkout.method == PaymentMethod.WALLET:
        switch_to_wallet(lock_row(Payment, payment.id))
    return payment


def switch_to_wallet(payment: Payment) -> None:
    """Settle from the wallet a card payment whose page the processor never returned."""
    if payment.status == PaymentStatus.INITIATED and payment.checkout_url is None:
        payment.method = PaymentMethod.WALLET
        charge_wallet(payment)


def count_open_payments(user: User, purpose: PaymentPurpose) -> int:
    """Count the user's unpaid purchases of one purpose, each of which holds a slot or stock."""
    return db.session.scalars(
        select(func.count()).where(
            Payment.user_id == user.id,
            Payment.purpose == purpose,
            Payment.status.in_(OPEN_STATUSES),
        )
    ).one()


def check_expected_total(checkout: Checkout, total_minor: int, quote: dict[str, Any]) -> None:
    """Refuse a checkout whose user saw another total. `quote` is the serialised current one."""
    if checkout.expected_total_minor != total_minor:
        raise ConflictError(
            "price_changed",
            f"expectedTotalMinor is {checkout.expected_total_minor}, not {total_minor}.",
            quote=quote,
        )


def create_payment(
    user: User,
    purpose: PaymentPurpose,
    checkout: Checkout,
    amount_minor: int,
    description: LocalizedText,
    deadline: datetime | None = None,
) -> Payment:
    if checkout.method == PaymentMethod.CARD and get_adapters().payment_processor is None:
        raise ConflictError("card_unavailable", "PAYMENT_PROCESSOR_URL is not set.")
    return insert_row(
        Payment(
            user_id=user.id,
            purpose=purpose,
            description=description,
            idempotency_key=checkout.idempotency_key,
            amount_minor=amount_minor,
            method=checkout.method,
            deadline=deadline,
        )
    )


def charge_wallet(payment: Payment) -> None:
    """Settle a wallet payment in the current transaction. A card payment is left open."""
    if payment.method != PaymentMethod.WALLET:
        return
    if get_balance(payment.user_id).withdrawable_minor < payment.amount_minor:
        raise ConflictError("insufficient_balance", "The wallet balance is below the total.")
    record_transaction(
        payment.user_id,
        TransactionKind.PAYMENT,
        -payment.amount_minor,
        payment.id,
        payment.description,
    )
    apply_payment_action(payment, PaymentAction.SUCCEED)


def open_card_checkout(payment: Payment) -> None:
    """Create the charge of an open card payment, which sets its `checkout_url`."""
    try:
        sync_open_payment(payment)
    except ProcessorError as error:
        raise UnavailableError(
            "processor_unavailable",
            "The processor failed. Retry with the same idempotencyKey.",
            purchaseId=payment.purchase_id and str(payment.purchase_id),
        ) from error
