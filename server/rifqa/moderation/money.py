"""Decisions about payments, disputes and premium. Each commits together with its audit entry."""

from collections.abc import Callable
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from rifqa.accounts.models import Role, User
from rifqa.audit.models import AuditAction
from rifqa.audit.service import record_moderator_action
from rifqa.core.database import commit, db, get_or_404
from rifqa.core.errors import ConflictError
from rifqa.core.localization import LocalizedText, select_text
from rifqa.core.money import localize_amount
from rifqa.disputes import resolution
from rifqa.payments import interventions
from rifqa.payments.models import Payment
from rifqa.premium import service as premium


class PaymentDecision(StrEnum):
    CONFIRM = "confirm_payment"
    FAIL = "fail_payment"
    RETRY_REFUND = "retry_refund"
    REFUND_TO_WALLET = "refund_to_wallet"


class DisputeDecision(StrEnum):
    REFUND = "refund_dispute"
    REJECT = "reject_dispute"


PAYMENT_INTERVENTIONS: dict[PaymentDecision, Callable[[UUID], Payment]] = {
    PaymentDecision.CONFIRM: interventions.confirm_payment,
    PaymentDecision.FAIL: interventions.reject_payment,
    PaymentDecision.RETRY_REFUND: interventions.retry_refund,
    PaymentDecision.REFUND_TO_WALLET: interventions.redirect_refund_to_wallet,
}
DISPUTE_RESOLUTIONS = {
    DisputeDecision.REFUND: resolution.refund_dispute,
    DisputeDecision.REJECT: resolution.reject_dispute,
}


def decide_payment(moderator: User, payment_id: UUID, action: PaymentDecision, reason: str) -> None:
    if action == PaymentDecision.REFUND_TO_WALLET:
        check_payer_is_active(payment_id)
    payment = PAYMENT_INTERVENTIONS[action](payment_id)
    record_payment_action(moderator, AuditAction(action), payment.id, payment.id, reason)
    commit()


def check_payer_is_active(payment_id: UUID) -> None:
    """A late capture can start a refund after the deletion, when nobody can reach the wallet."""
    payer = get_or_404(select(User).join(Payment).where(Payment.id == payment_id))
    if payer.deleted_at:
        raise ConflictError("payer_deleted", "The payer's account is deleted or closing.")


def decide_dispute(moderator: User, dispute_id: UUID, action: DisputeDecision, reason: str) -> None:
    dispute = DISPUTE_RESOLUTIONS[action](dispute_id, reason)
    record_payment_action(moderator, AuditAction(action), dispute.id, dispute.payment_id, reason)
    commit()


def record_payment_action(
    moderator: User, action: AuditAction, subject_id: UUID, payment_id: UUID, reason: str
) -> None:
    payment = db.session.get_one(Payment, payment_id)
    summary = {
        language: f"{select_text(payment.description, language)} · {amount}"
        for language, amount in localize_amount(payment.amount_minor).items()
    }
    record_moderator_action(
        moderator, action, subject_id, reason, user_id=payment.user_id, summary=summary
    )


def grant_premium(
    moderator: User, user_id: UUID, discount_percent: int, day_count: int, reason: str
) -> None:
    user = get_or_404(select(User).where(User.id == user_id))
    if user.role != Role.OWNER or user.deleted_at:
        raise ConflictError("action_not_allowed", "Only an existing owner can have premium.")
    premium.grant_premium(user.id, discount_percent, timedelta(days=day_count))
    summary: LocalizedText = {
        "en": f"Discount: {discount_percent}% · Days: {day_count}",
        "ar": f"الخصم: {discount_percent}% · الأيام: {day_count}",
    }
    record_moderator_action(
        moderator, AuditAction.GRANT_PREMIUM, user.id, reason, user_id=user.id, summary=summary
    )
    commit()
