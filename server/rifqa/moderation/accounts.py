"""Suspending and restoring an account."""

from enum import StrEnum
from uuid import UUID

from rifqa.accounts.models import Role, User
from rifqa.accounts.service import revoke_sessions
from rifqa.audit.models import AuditAction
from rifqa.audit.service import record_moderator_action
from rifqa.core.clock import get_now
from rifqa.core.database import commit, lock_row
from rifqa.core.errors import ConflictError


class AccountAction(StrEnum):
    SUSPEND = "suspend"
    RESTORE = "restore"


def perform_account_action(
    moderator: User, user_id: UUID, action: AccountAction, reason: str
) -> None:
    user = lock_row(User, user_id)
    is_suspension = action == AccountAction.SUSPEND
    if user.role == Role.MODERATOR or user.deleted_at or bool(user.suspended_at) == is_suspension:
        raise ConflictError("action_not_allowed", f"Action {action} is not allowed for this user.")
    user.suspended_at = get_now() if is_suspension else None
    if is_suspension:
        revoke_sessions(user.id)
    audit_action = AuditAction.SUSPEND_ACCOUNT if is_suspension else AuditAction.RESTORE_ACCOUNT
    record_moderator_action(moderator, audit_action, user.id, reason, user_id=user.id)
    commit()
