from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from rifqa.accounts.models import User
from rifqa.core.database import Record
from rifqa.media.models import Media
from rifqa.providers.models import Provider


class MessageType(StrEnum):
    TEXT = "text"
    VOICE = "voice"
    VIDEO = "video"
    PHOTO = "photo"


class Message(Record):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "conversation_id", "client_id"),
        Index(None, "recipient_id", "conversation_id", postgresql_where=text("viewed_at IS NULL")),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    sequence: Mapped[int]
    # Chosen by the sender's device, and the same in every retry.
    client_id: Mapped[UUID]
    type: Mapped[MessageType]
    body: Mapped[str | None]
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    delivered_at: Mapped[datetime | None]
    # Viewing clears the unread count. It also sets read_at, except for a voice message.
    viewed_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]
    hidden_at: Mapped[datetime | None]

    media: Mapped[Media | None] = relationship(lazy="raise")

    @property
    def is_hidden(self) -> bool:
        return self.hidden_at is not None

    @property
    def visible_body(self) -> str | None:
        return None if self.is_hidden else self.body

    @property
    def visible_media(self) -> Media | None:
        return None if self.is_hidden else self.media


class Conversation(Record):
    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("owner_id", "provider_id"),
        Index(None, "owner_id", "last_message_at", "id"),
        Index(None, "provider_id", "last_message_at", "id"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    last_sequence: Mapped[int] = mapped_column(default=0)
    # Null until the first message. Until then neither side lists the conversation.
    last_message_at: Mapped[datetime | None]
    # The viewer's count, loaded by `select_conversations`.
    unread_count: Mapped[int] = query_expression()

    owner: Mapped[User] = relationship(lazy="raise")
    provider: Mapped[Provider] = relationship(lazy="raise")
    last_message: Mapped[Message | None] = relationship(
        primaryjoin="and_(Conversation.id == foreign(Message.conversation_id),"
        " Conversation.last_sequence == foreign(Message.sequence))",
        viewonly=True,
        lazy="raise",
    )

    def get_peer_id(self, user_id: UUID) -> UUID:
        """Return the user id of the participant other than `user_id`."""
        return self.provider.user_id if user_id == self.owner_id else self.owner_id
