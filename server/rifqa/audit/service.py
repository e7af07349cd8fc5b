from uuid import UUID

from rifqa.accounts.models import User
from rifqa.audit.models import AuditAction, AuditEntry
from rifqa.core.database import db


def record_moderator_action(
    moderator: User, action: AuditAction, subject_id: UUID, reason: str | None
) -> None:
    """Add an entry to the transaction that performs the action."""
    db.session.add(
        AuditEntry(moderator_id=moderator.id, action=action, subject_id=subject_id, reason=reason)
    )
