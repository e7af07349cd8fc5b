"""Delivered and read receipts, and the unread count that follows from them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import InstrumentedAttribute

from rifqa.accounts.models import User
from rifqa.chat.conversations import build_unread_filter, get_conversation
from rifqa.chat.models import Conversation, Message, MessageType
from rifqa.chat.schemas import ReceiptSchema
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.core.realtime import UnreadKind, emit_to_user, publish_change, publish_unread_count
from rifqa.notifications.inbox import mark_notifications_read
from rifqa.notifications.models import Notification


def mark_delivered(user: User, conversation_id: UUID, sequence: int) -> None:
    """Record that the user's device has the messages up to `sequence`."""
    conversation = get_conversation(user, conversation_id, lock=True)
    record_delivery(conversation, user.id, sequence)
    commit()


def mark_read(user: User, conversation_id: UUID, sequence: int, is_played: bool = False) -> None:
    """Record that the user viewed the messages up to `sequence`.

    A voice message becomes read only when `sequence` is its own and `is_played` is true.
    """
    conversation = get_conversation(user, conversation_id, lock=True)
    is_viewed = build_unread_filter(user.id) & (Message.sequence <= sequence)
    is_read = is_viewed & (Message.type != MessageType.VOICE)
    if is_played:
        is_read |= (Message.recipient_id == user.id) & (Message.sequence == sequence)

    record_delivery(conversation, user.id, sequence)
    read_sequences = set_timestamp(conversation, Message.read_at, is_read)
    publish_receipt(conversation, "message.read", read_sequences)
    if set_timestamp(conversation, Message.viewed_at, is_viewed):
        publish_unread_chats(user.id)
        publish_change(user.id, "conversations")
        mark_notifications_read(user.id, Notification.target_id == conversation.id)
    commit()


def handle_connection(user_id: UUID) -> None:
    """Send the unread count. The messages that waited for a device count as delivered."""
    user = db.session.get_one(User, user_id)
    conversation_ids = db.session.scalars(
        select(Message.conversation_id)
        .where(build_unread_filter(user_id), Message.delivered_at.is_(None))
        .distinct()
        .order_by(Message.conversation_id)
    ).all()
    for conversation_id in conversation_ids:
        conversation = get_conversation(user, conversation_id, lock=True)
        record_delivery(conversation, user_id, conversation.last_sequence)
    publish_unread_chats(user_id)


def record_delivery(conversation: Conversation, recipient_id: UUID, sequence: int) -> None:
    is_delivered = build_unread_filter(recipient_id) & (Message.sequence <= sequence)
    sequences = set_timestamp(conversation, Message.delivered_at, is_delivered)
    publish_receipt(conversation, "message.delivered", sequences)


def set_timestamp(
    conversation: Conversation,
    column: InstrumentedAttribute[datetime | None],
    condition: ColumnElement[bool],
) -> list[int]:
    """Set `column` where it is null and `condition` holds. Return the changed sequence numbers."""
    statement = (
        update(Message)
        .where(Message.conversation_id == conversation.id, column.is_(None), condition)
        .values({column: get_now()})
        .returning(Message.sequence)
    )
    return sorted(db.session.scalars(statement))


def publish_receipt(conversation: Conversation, event: str, sequences: list[int]) -> None:
    if not sequences:
        return
    payload = ReceiptSchema().dump(
        {"conversation_id": conversation.id, "sequences": sequences, "recorded_at": get_now()}
    )
    emit_to_user(conversation.owner_id, event, payload)
    emit_to_user(conversation.provider.user_id, event, payload)


def count_unread_chats(user_id: UUID) -> int:
    statement = select(func.count(Message.conversation_id.distinct()))
    return db.session.scalars(statement.where(build_unread_filter(user_id))).one()


def publish_unread_chats(user_id: UUID) -> None:
    publish_unread_count(user_id, UnreadKind.CHATS, count_unread_chats)
