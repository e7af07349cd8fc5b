"""Which conversations a user has, and how one is opened."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload, with_expression

from rifqa.accounts.models import Role, User
from rifqa.bookings.models import Booking
from rifqa.bookings.queries import select_bookings
from rifqa.chat.models import Conversation, Message
from rifqa.chat.permissions import (
    Restriction,
    build_active_booking_filter,
    find_restriction,
    has_blocked,
    is_customer,
)
from rifqa.core.database import commit, db, get_or_404
from rifqa.core.errors import InvalidFieldError, NotFoundError
from rifqa.core.pagination import Page, paginate
from rifqa.media.loaders import load_person
from rifqa.providers.loaders import load_provider_summary
from rifqa.providers.models import Provider
from rifqa.providers.service import get_own_provider


@dataclass(frozen=True)
class ConversationDetail:
    conversation: Conversation
    peer_id: UUID
    is_peer_blocked: bool
    current_booking: Booking | None
    restriction: Restriction | None


def build_participant_filter(user: User) -> ColumnElement[bool]:
    if user.role == Role.PROVIDER:
        provider_id = select(Provider.id).where(Provider.user_id == user.id).correlate(None)
        return Conversation.provider_id == provider_id.scalar_subquery()
    return Conversation.owner_id == user.id


def build_unread_filter(user_id: UUID) -> ColumnElement[bool]:
    return (Message.recipient_id == user_id) & Message.viewed_at.is_(None)


def select_conversations(user: User) -> Select[Conversation]:
    """Select the user's conversations with their last messages and unread counts."""
    unread_count = (
        select(func.count())
        .where(Message.conversation_id == Conversation.id, build_unread_filter(user.id))
        .correlate(Conversation)
        .scalar_subquery()
    )
    return (
        select(Conversation)
        .where(build_participant_filter(user))
        .options(
            joinedload(Conversation.last_message).joinedload(Message.media),
            with_expression(Conversation.unread_count, unread_count),
        )
    )


def list_conversations(user: User, cursor: str | None, limit: int) -> Page[Conversation]:
    return paginate(
        select_conversations(user)
        .options(load_person(Conversation.owner), load_provider_summary(Conversation.provider))
        .where(Conversation.last_message_at.is_not(None)),
        [Conversation.last_message_at, Conversation.id],
        cursor=cursor,
        limit=limit,
    )


def get_conversation(user: User, conversation_id: UUID, *, lock: bool = False) -> Conversation:
    """Return the user's conversation with its provider. `lock` serialises changes to messages."""
    statement = (
        select(Conversation)
        .where(Conversation.id == conversation_id, build_participant_filter(user))
        .options(joinedload(Conversation.provider, innerjoin=True))
        .execution_options(populate_existing=True)
    )
    return get_or_404(
        statement.with_for_update(of=Conversation, key_share=True) if lock else statement
    )


def get_conversation_detail(user: User, conversation_id: UUID) -> ConversationDetail:
    conversation = get_or_404(
        select_conversations(user)
        .options(
            joinedload(Conversation.owner, innerjoin=True).joinedload(User.avatar),
            joinedload(Conversation.provider, innerjoin=True).joinedload(Provider.cover),
        )
        .where(Conversation.id == conversation_id)
        .execution_options(populate_existing=True)
    )
    current_booking = db.session.scalar(
        select_bookings()
        .where(build_active_booking_filter(conversation))
        .order_by(Booking.start_at)
        .limit(1)
    )
    peer_id = conversation.get_peer_id(user.id)
    return ConversationDetail(
        conversation,
        peer_id,
        has_blocked(user.id, peer_id),
        current_booking,
        find_restriction(conversation, user.id),
    )


def open_conversation(
    user: User, provider_id: UUID | None = None, owner_id: UUID | None = None
) -> ConversationDetail:
    """Find or create a conversation. An owner passes `provider_id`, and a provider `owner_id`."""
    if user.role == Role.PROVIDER:
        if owner_id is None:
            raise InvalidFieldError("ownerId", "required")
        provider = get_own_provider(user)
    else:
        if provider_id is None:
            raise InvalidFieldError("providerId", "required")
        owner_id = user.id
        provider = get_or_404(select(Provider).where(Provider.id == provider_id))

    participants = {"owner_id": owner_id, "provider_id": provider.id}
    is_public_contact = user.role == Role.OWNER and provider.is_listed
    if is_public_contact or is_customer(owner_id, provider.id):
        db.session.execute(insert(Conversation).values(participants).on_conflict_do_nothing())
        commit()
    conversation_id = db.session.scalar(select(Conversation.id).filter_by(**participants))
    if conversation_id is None:
        raise NotFoundError
    return get_conversation_detail(user, conversation_id)
