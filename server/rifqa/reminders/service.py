from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from rifqa.core.database import db
from rifqa.reminders.models import SentReminder


def claim_reminder(kind: str, subject_id: UUID, due_at: datetime) -> bool:
    """Return True for the first call with these arguments. The caller notifies and commits."""
    inserted_id = db.session.scalar(
        insert(SentReminder)
        .values(kind=kind, subject_id=subject_id, due_at=due_at)
        .on_conflict_do_nothing()
        .returning(SentReminder.id)
    )
    return inserted_id is not None
