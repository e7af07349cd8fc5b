from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from rifqa.accounts.models import User
from rifqa.audit.models import AuditAction, AuditEntry
from rifqa.core.database import db
from rifqa.core.localization import LocalizedText
from rifqa.core.pagination import Page, paginate


def record_moderator_action(
    moderator: User,
    action: AuditAction,
    subject_id: UUID,
    reason: str | None,
    *,
    user_id: UUID | None = None,
    summary: LocalizedText | None = None,
) -> None:
    """Add an entry to the transaction that performs the action on the user with `user_id`."""
    db.session.add(
        AuditEntry(
            moderator_id=moderator.id,
            action=action,
            subject_id=subject_id,
            reason=reason,
            user_id=user_id,
            summary=summary,
        )
    )


def list_audit_entries(user_id: UUID | None, cursor: str | None, limit: int) -> Page[AuditEntry]:
    """Return the entries that affect `user_id`, or all of them, newest first."""
    statement = select(AuditEntry).options(
        joinedload(AuditEntry.moderator, innerjoin=True),
        joinedload(AuditEntry.user).joinedload(User.avatar),
    )
    if user_id:
        statement = statement.where(AuditEntry.user_id == user_id)
    return paginate(statement, [AuditEntry.created_at, AuditEntry.id], cursor=cursor, limit=limit)
