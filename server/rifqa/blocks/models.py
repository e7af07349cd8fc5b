from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rifqa.accounts.models import User
from rifqa.core.database import Record
from rifqa.providers.models import Provider


class Block(Record):
    __tablename__ = "blocks"
    __table_args__ = (
        UniqueConstraint("blocker_id", "blocked_id"),
        CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),
        Index(None, "blocker_id", "created_at", "id"),
    )

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)

    blocked: Mapped[User] = relationship(foreign_keys=blocked_id, lazy="raise")
    blocked_provider: Mapped[Provider | None] = relationship(
        primaryjoin="foreign(Block.blocked_id) == Provider.user_id", viewonly=True, lazy="raise"
    )
