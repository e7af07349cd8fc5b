from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rifqa.core.database import Record
from rifqa.providers.models import Provider


class Favorite(Record):
    __tablename__ = "favorites"
    __table_args__ = (
        UniqueConstraint("user_id", "provider_id"),
        Index(None, "user_id", "created_at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))

    provider: Mapped[Provider] = relationship(lazy="raise")
