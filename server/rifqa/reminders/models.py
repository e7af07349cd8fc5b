from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from rifqa.core.database import Record


class SentReminder(Record):
    """Records that a reminder was sent. A subject whose `due_at` changes is reminded again."""

    __tablename__ = "sent_reminders"
    __table_args__ = (UniqueConstraint("subject_id", "kind", "due_at"),)

    kind: Mapped[str]
    subject_id: Mapped[UUID]
    due_at: Mapped[datetime]
