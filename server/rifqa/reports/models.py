from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rifqa.accounts.models import User
from rifqa.core.database import Record


class ReportTarget(StrEnum):
    COMMENT = "comment"
    REEL = "reel"
    REVIEW = "review"
    MESSAGE = "message"


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    ANIMAL_ABUSE = "animal_abuse"
    INAPPROPRIATE = "inappropriate"
    MISLEADING = "misleading"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    HIDDEN = "hidden"
    DISMISSED = "dismissed"


class Report(Record):
    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("target_id", "reporter_id"),
        Index(None, "created_at", "id", postgresql_where=text("status = 'open'")),
    )

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    target: Mapped[ReportTarget]
    # The id of a row in the table of `target`. The row may be purged while the report is open.
    target_id: Mapped[UUID]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[ReportReason]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)

    author: Mapped[User] = relationship(foreign_keys=author_id, lazy="raise")
