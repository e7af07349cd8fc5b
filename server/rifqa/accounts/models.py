from datetime import datetime
from enum import StrEnum
from typing import TYPE_CHECKING
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rifqa.core.clock import get_now
from rifqa.core.database import Base, Record
from rifqa.core.localization import Language

if TYPE_CHECKING:
    from rifqa.media.models import Media


class Role(StrEnum):
    OWNER = "owner"
    PROVIDER = "provider"
    COURIER = "courier"
    MODERATOR = "moderator"


class User(Record):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("premium_discount_percent BETWEEN 0 AND 30", name="discount_range"),
        Index(None, "created_at", "id", postgresql_where=text("role = 'courier'")),
        # The authors whose reels and comments are hidden.
        Index(
            None, "id", postgresql_where=text("suspended_at IS NOT NULL OR deleted_at IS NOT NULL")
        ),
    )

    # role and name are null until the user completes sign-up.
    role: Mapped[Role | None]
    name: Mapped[str | None]
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    language: Mapped[Language] = mapped_column(default=Language.AR)
    avatar_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL", use_alter=True)
    )
    premium_until: Mapped[datetime | None]
    premium_discount_percent: Mapped[int] = mapped_column(default=0)
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    purged_at: Mapped[datetime | None]

    avatar: Mapped["Media | None"] = relationship(
        foreign_keys=avatar_id, lazy="raise", post_update=True
    )

    @property
    def is_closing(self) -> bool:
        """True while a deletion waits for the balance's bank transfer. Identifiers remain."""
        return self.deleted_at is not None and bool(self.phone or self.email)

    @property
    def is_premium(self) -> bool:
        return self.premium_until is not None and self.premium_until > get_now()

    @property
    def active_discount_percent(self) -> int:
        return self.premium_discount_percent if self.is_premium else 0


class UserSession(Record):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The device's open sockets on any instance, which are closed when the session ends.
    socket_ids: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)


class OneTimeCode(Base):
    """The current code and the lockout state of one phone number or e-mail address."""

    __tablename__ = "one_time_codes"

    identifier: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    sent_at: Mapped[datetime | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    last_failed_at: Mapped[datetime | None]
