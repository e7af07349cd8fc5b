"""Who may start a conversation, and who may send in one."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from rifqa.accounts.models import User
from rifqa.blocks.models import Block
from rifqa.blocks.service import is_blocked
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.chat.models import Conversation
from rifqa.core.database import db
from rifqa.orders.models import Order, OrderStatus


class Restriction(StrEnum):
    """Why a participant cannot send. It is also the code of the error."""

    BLOCKED = "conversation_blocked"
    PEER_UNAVAILABLE = "peer_unavailable"


def find_restriction(conversation: Conversation, sender_id: UUID) -> Restriction | None:
    peer = db.session.get_one(User, conversation.get_peer_id(sender_id))
    if peer.deleted_at or peer.suspended_at:
        return Restriction.PEER_UNAVAILABLE
    if is_blocked(sender_id, peer.id) and not has_active_purchase(conversation):
        return Restriction.BLOCKED
    return None


def has_blocked(user_id: UUID, peer_id: UUID) -> bool:
    block = exists().where(Block.blocker_id == user_id, Block.blocked_id == peer_id)
    return db.session.scalars(select(block)).one()


def has_active_purchase(conversation: Conversation) -> bool:
    has_booking = exists().where(build_active_booking_filter(conversation))
    has_order = exists().where(
        Order.owner_id == conversation.owner_id,
        Order.provider_id == conversation.provider_id,
        Order.status.in_([OrderStatus.PLACED, OrderStatus.PREPARING, OrderStatus.OUT_FOR_DELIVERY]),
    )
    return db.session.scalars(select(has_booking | has_order)).one()


def build_active_booking_filter(conversation: Conversation) -> ColumnElement[bool]:
    return (
        (Booking.owner_id == conversation.owner_id)
        & (Booking.provider_id == conversation.provider_id)
        & Booking.status.in_([BookingStatus.PENDING, BookingStatus.CONFIRMED])
    )


def is_customer(owner_id: UUID, provider_id: UUID) -> bool:
    """Return True if the owner has ever paid the provider for a booking or an order."""
    has_booking = exists().where(
        Booking.owner_id == owner_id,
        Booking.provider_id == provider_id,
        Booking.response_deadline.is_not(None),
    )
    has_order = exists().where(
        Order.owner_id == owner_id,
        Order.provider_id == provider_id,
        Order.response_deadline.is_not(None),
    )
    return db.session.scalars(select(has_booking | has_order)).one()
