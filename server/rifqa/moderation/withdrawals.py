"""A bank transfer happens outside Rifqa, so a claim reserves its withdrawal for one moderator."""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from rifqa.accounts.models import User
from rifqa.audit.models import AuditAction
from rifqa.audit.service import record_moderator_action
from rifqa.core.clock import get_now
from rifqa.core.database import commit, get_or_404, lock_row
from rifqa.core.errors import ConflictError
from rifqa.core.money import localize_amount
from rifqa.deletion import closure
from rifqa.wallet import withdrawals
from rifqa.wallet.models import Withdrawal, WithdrawalStatus

TAKEOVER_DELAY = timedelta(minutes=30)


class WithdrawalAction(StrEnum):
    CLAIM = "claim_withdrawal"
    RELEASE = "release_withdrawal"
    TAKE_OVER = "take_over_withdrawal"
    PAY = "pay_withdrawal"
    REJECT = "reject_withdrawal"


def get_takeover_time(withdrawal: Withdrawal) -> datetime | None:
    """Return the time from which another moderator may take over, or None without a claim."""
    return withdrawal.claimed_at + TAKEOVER_DELAY if withdrawal.claimed_at else None


def list_withdrawal_actions(withdrawal: Withdrawal, moderator: User) -> list[WithdrawalAction]:
    if withdrawal.status != WithdrawalStatus.REQUESTED:
        return []
    takeover_at = get_takeover_time(withdrawal)
    if takeover_at is None:
        return [WithdrawalAction.CLAIM, WithdrawalAction.REJECT]
    if withdrawal.claimant_id == moderator.id:
        return [action for action in WithdrawalAction if action != WithdrawalAction.TAKE_OVER]
    return [WithdrawalAction.TAKE_OVER] if takeover_at <= get_now() else []


def claim_withdrawal(moderator: User, withdrawal_id: UUID) -> Withdrawal:
    """Create or renew the claim. Only this operation's response contains the whole IBAN."""
    withdrawal = lock_withdrawal(moderator, withdrawal_id, WithdrawalAction.CLAIM)
    if withdrawal.claimant_id is None:
        record_withdrawal_action(moderator, WithdrawalAction.CLAIM, withdrawal, None)
    withdrawal.claimant_id, withdrawal.claimed_at = moderator.id, get_now()
    commit()
    return withdrawal


def release_withdrawal(moderator: User, withdrawal_id: UUID, reason: str) -> None:
    withdrawal = lock_withdrawal(moderator, withdrawal_id, WithdrawalAction.RELEASE)
    withdrawal.claimant_id = withdrawal.claimed_at = None
    record_withdrawal_action(moderator, WithdrawalAction.RELEASE, withdrawal, reason)
    commit()


def take_over_withdrawal(moderator: User, withdrawal_id: UUID, reason: str) -> None:
    withdrawal = lock_withdrawal(moderator, withdrawal_id, WithdrawalAction.TAKE_OVER)
    withdrawal.claimant_id, withdrawal.claimed_at = moderator.id, get_now()
    record_withdrawal_action(moderator, WithdrawalAction.TAKE_OVER, withdrawal, reason)
    commit()


def pay_withdrawal(moderator: User, withdrawal_id: UUID, bank_reference: str) -> None:
    withdrawal = lock_withdrawal(moderator, withdrawal_id, WithdrawalAction.PAY)
    withdrawals.pay_withdrawal(withdrawal.id, bank_reference)
    closure.complete_closure(withdrawal)
    record_withdrawal_action(moderator, WithdrawalAction.PAY, withdrawal, bank_reference)
    commit()


def reject_withdrawal(moderator: User, withdrawal_id: UUID, reason: str) -> None:
    withdrawal = lock_withdrawal(moderator, withdrawal_id, WithdrawalAction.REJECT)
    withdrawals.reject_withdrawal(withdrawal.id, reason)
    closure.cancel_closure(withdrawal)
    record_withdrawal_action(moderator, WithdrawalAction.REJECT, withdrawal, reason)
    commit()


def lock_withdrawal(moderator: User, withdrawal_id: UUID, action: WithdrawalAction) -> Withdrawal:
    """Lock the payee and then the withdrawal. Raise unless `moderator` may perform `action`."""
    lock_row(User, get_or_404(select(Withdrawal).where(Withdrawal.id == withdrawal_id)).user_id)
    withdrawal = lock_row(Withdrawal, withdrawal_id)
    if action in list_withdrawal_actions(withdrawal, moderator):
        return withdrawal
    is_requested = withdrawal.status == WithdrawalStatus.REQUESTED
    if is_requested and withdrawal.claimant_id not in (None, moderator.id):
        raise ConflictError("withdrawal_claimed", "Another moderator has claimed the withdrawal.")
    raise ConflictError("action_not_allowed", f"Action {action} is not allowed for the withdrawal.")


def record_withdrawal_action(
    moderator: User, action: WithdrawalAction, withdrawal: Withdrawal, reason: str | None
) -> None:
    record_moderator_action(
        moderator,
        AuditAction(action),
        withdrawal.id,
        reason,
        user_id=withdrawal.user_id,
        summary=localize_amount(withdrawal.amount_minor),
    )
