"""The deletion of an account that still has a balance.

The request deactivates the account and withdraws the whole balance. Paying that withdrawal
completes the deletion, and rejecting it reactivates the account with its balance.
"""

import logging
from functools import partial
from uuid import uuid4

from rifqa.accounts.codes import deliver_text
from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db, insert_row, run_after_commit
from rifqa.core.errors import ConflictError
from rifqa.core.localization import select_text
from rifqa.core.money import localize_amount
from rifqa.deletion import notifications
from rifqa.deletion.accounts import check_settled, deactivate_account, erase_identity, lock_account
from rifqa.deletion.obligations import ObligationKind, list_obligations
from rifqa.notifications.service import notify, render_text
from rifqa.wallet.ledger import get_balance
from rifqa.wallet.models import Withdrawal

logger = logging.getLogger(__name__)


def request_closure(user: User, amount_minor: int, iban: str, holder_name: str) -> Withdrawal:
    """`amount_minor` is the balance that the user saw. No role or minimum applies to it."""
    provider = lock_account(user)
    check_settled([item for item in list_obligations(user) if item.kind != ObligationKind.BALANCE])
    balance_minor = get_balance(user.id).withdrawable_minor
    if amount_minor != balance_minor:
        raise ConflictError(
            "balance_changed", f"amountMinor is {amount_minor}, not {balance_minor}."
        )
    withdrawal = insert_row(
        Withdrawal(
            user_id=user.id,
            idempotency_key=uuid4(),
            amount_minor=amount_minor,
            iban=iban,
            holder_name=holder_name,
            is_account_closure=True,
        )
    )
    deactivate_account(user, provider)
    commit()
    return withdrawal


def complete_closure(withdrawal: Withdrawal) -> None:
    """Delete the locked payee of a paid `withdrawal`, if it is closing. The caller commits."""
    user = db.session.get_one(User, withdrawal.user_id)
    if not user.is_closing:
        return
    body = render_text(
        notifications.CLOSURE_RECEIPT_BODY,
        {
            "amount": localize_amount(withdrawal.amount_minor),
            "suffix": withdrawal.iban_suffix,
            "reference": str(withdrawal.bank_reference),
        },
    )
    subject = select_text(notifications.CLOSURE_RECEIPT_SUBJECT, user.language)
    identifier = str(user.email or user.phone)
    run_after_commit(partial(send_receipt, identifier, subject, select_text(body, user.language)))
    # The purge delay starts now.
    user.deleted_at = get_now()
    erase_identity(user)


def send_receipt(identifier: str, subject: str, body: str) -> None:
    """Make one attempt. A retry would need `identifier`, which is no longer stored."""
    try:
        deliver_text(identifier, subject, body)
    except OSError as error:
        logger.warning("A closure receipt was not sent: %s", type(error).__name__)


def cancel_closure(withdrawal: Withdrawal) -> None:
    """Reactivate the locked payee of a rejected `withdrawal`, if closing. The caller commits."""
    user = db.session.get_one(User, withdrawal.user_id)
    if user.is_closing:
        user.deleted_at = None
        notify(user.id, notifications.CLOSURE_CANCELLED, reason=str(withdrawal.rejection_reason))
