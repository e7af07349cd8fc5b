"""Sending and listing messages."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from rifqa.accounts.models import User
from rifqa.chat.conversations import get_conversation
from rifqa.chat.models import Conversation, Message, MessageType
from rifqa.chat.notifications import notify_recipient
from rifqa.chat.permissions import find_restriction
from rifqa.chat.receipts import publish_unread_chats
from rifqa.chat.schemas import MessageSchema, TypingSchema
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db, insert_row
from rifqa.core.errors import ForbiddenError, InvalidFieldError
from rifqa.core.pagination import Page
from rifqa.core.realtime import emit_immediately, emit_to_user, publish_change
from rifqa.media.models import MediaKind
from rifqa.media.service import attach_media
from rifqa.notifications.inbox import publish_unread_notifications
from rifqa.notifications.service import delete_notifications


def select_messages(conversation: Conversation) -> Select[Message]:
    return (
        select(Message)
        .where(Message.conversation_id == conversation.id)
        .options(joinedload(Message.media))
    )


def list_messages(
    user: User, conversation_id: UUID, cursor: int | None, limit: int
) -> Page[Message]:
    """Return the messages whose sequence number is below `cursor`, newest first."""
    statement = select_messages(get_conversation(user, conversation_id))
    if cursor is not None:
        statement = statement.where(Message.sequence < cursor)
    rows = db.session.scalars(statement.order_by(Message.sequence.desc()).limit(limit + 1)).all()
    return Page(rows[:limit], str(rows[limit - 1].sequence) if len(rows) > limit else None)


def send_message(
    sender: User,
    conversation_id: UUID,
    client_id: UUID,
    body: str | None = None,
    media_id: UUID | None = None,
) -> Message:
    """Store and publish a message. A repeated `client_id` returns the stored message."""
    conversation = get_conversation(sender, conversation_id, lock=True)
    message = db.session.scalar(
        select_messages(conversation).filter_by(sender_id=sender.id, client_id=client_id)
    )
    if message is None:
        message = insert_message(conversation, sender, client_id, body, media_id)
        payload = MessageSchema().dump(message)
        emit_to_user(message.sender_id, "message.created", payload)
        emit_to_user(message.recipient_id, "message.created", payload)
        publish_unread_chats(message.recipient_id)
        notify_recipient(conversation, sender, message)
    commit()
    return message


def insert_message(
    conversation: Conversation,
    sender: User,
    client_id: UUID,
    body: str | None,
    media_id: UUID | None,
) -> Message:
    if body is None and media_id is None:
        raise InvalidFieldError("body", "required")
    if restriction := find_restriction(conversation, sender.id):
        raise ForbiddenError(restriction, "The recipient cannot receive messages from the sender.")
    media = attach_media(sender.id, [media_id], list(MediaKind), "mediaId")[0] if media_id else None
    message = insert_row(
        Message(
            conversation_id=conversation.id,
            sender_id=sender.id,
            recipient_id=conversation.get_peer_id(sender.id),
            sequence=conversation.last_sequence + 1,
            client_id=client_id,
            type=MessageType(media.kind) if media else MessageType.TEXT,
            body=body,
            media=media,
        )
    )
    conversation.last_sequence = message.sequence
    conversation.last_message_at = message.created_at
    return message


def hide_message(message: Message) -> None:
    """Withhold a message's content from both participants and the inbox. The caller commits."""
    message.hidden_at = get_now()
    delete_notifications(message.recipient_id, message.conversation_id)
    for user_id in (message.sender_id, message.recipient_id):
        publish_change(user_id, "conversations", "messages", "notifications")
    publish_unread_notifications(message.recipient_id)


def relay_typing(user: User, conversation_id: UUID) -> None:
    conversation = get_conversation(user, conversation_id)
    if find_restriction(conversation, user.id) is None:
        payload = TypingSchema().dump({"conversation_id": conversation.id})
        emit_immediately(conversation.get_peer_id(user.id), "typing", payload)
