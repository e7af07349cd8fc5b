"""Erases a deleted user's content. Amounts, statuses and times stay, for accounting."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, func, or_, select, union, update

from rifqa.accounts.models import OneTimeCode, User
from rifqa.addresses.models import AddressSnapshot
from rifqa.audit.models import AuditEntry
from rifqa.blocks.models import Block
from rifqa.bookings.models import Booking
from rifqa.chat.models import Conversation, Message
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import Base, commit, db, lock_row
from rifqa.core.state_machine import Actor, StatusChange
from rifqa.deletion.obligations import build_party_filter
from rifqa.discovery.models import Favorite
from rifqa.disputes.models import Dispute
from rifqa.media.cleanup import delete_media
from rifqa.media.models import Media
from rifqa.notifications.models import Notification
from rifqa.orders.models import Order
from rifqa.payments.models import Payment
from rifqa.pets.models import Pet, Vaccination
from rifqa.providers.models import Product, Provider
from rifqa.ratings.models import Rating
from rifqa.reels.models import Comment, Reel
from rifqa.scheduling.models import Resource, TimeOff
from rifqa.trips.models import Trip, TripPurpose
from rifqa.wallet.models import TransactionKind, WalletTransaction, Withdrawal

BLANK_NAME = "—"
BLANK_ADDRESS = AddressSnapshot(
    latitude=0, longitude=0, district=BLANK_NAME, building=BLANK_NAME, note=None, phone=""
)
CLOSED_BUSINESS_NAME = {"en": "Closed business", "ar": "نشاط مغلق"}
TRANSPORT_TITLE = {"en": "Pet transport", "ar": "نقل أليف"}
TRANSFER_DESCRIPTION = {"en": "Bank transfer", "ar": "تحويل بنكي"}


def purge_account(user_id: UUID) -> None:
    user = lock_row(User, user_id)
    if user.purged_at:
        return
    purge_copies(user)
    purge_purchases(user)
    purge_trips(user)
    purge_pets(user)
    purge_listing(user)
    purge_posts(user)
    purge_bank_details(user)
    delete_rows(Favorite, Favorite.user_id == user.id)
    delete_rows(Block, or_(Block.blocker_id == user.id, Block.blocked_id == user.id))
    delete_idle_codes()
    delete_media(Media.owner_id == user.id)
    user.purged_at = get_now()
    commit()


def purge_copies(user: User) -> None:
    """Erase the notifications, reasons and summaries that may quote the user's names or text."""
    trip_ids = select(Trip.id).where(build_party_filter(Trip, user) | (Trip.courier_id == user.id))
    subject_ids = union(
        select(Booking.id).where(build_party_filter(Booking, user)),
        select(Order.id).where(build_party_filter(Order, user)),
        select(Conversation.id).where(build_party_filter(Conversation, user)),
        select(Comment.reel_id).where(Comment.author_id == user.id),
        trip_ids,
    )
    is_about_user = Notification.target_id.in_(subject_ids) & (
        Notification.created_at <= user.deleted_at
    )
    delete_rows(Notification, (Notification.user_id == user.id) | is_about_user)
    is_typed_reason = StatusChange.subject_id.in_(subject_ids) & (
        StatusChange.actor != Actor.SYSTEM
    )
    update_rows(StatusChange, is_typed_reason, reason=None)
    is_audited = (AuditEntry.user_id == user.id) | AuditEntry.subject_id.in_(trip_ids)
    update_rows(AuditEntry, is_audited, summary=None)


def purge_purchases(user: User) -> None:
    update_rows(
        Booking,
        Booking.owner_id == user.id,
        note=None,
        feeding_notes=None,
        medication_notes=None,
        emergency_contact_name=None,
        emergency_contact_phone=None,
        pickup_address=None,
        dropoff_address=None,
    )
    # A provider's earning names the pet; the payment's own description does not.
    is_earning = (WalletTransaction.source_id == Payment.id) & (Payment.user_id == user.id)
    update_rows(WalletTransaction, is_earning, description=Payment.description)
    update_rows(Order, Order.owner_id == user.id, address=BLANK_ADDRESS)
    update_rows(Dispute, Dispute.owner_id == user.id, text=None)
    update_rows(Rating, Rating.author_id == user.id, text=None)


def purge_trips(user: User) -> None:
    is_own = Trip.owner_id == user.id
    update_rows(Trip, is_own, dropoff=BLANK_ADDRESS)
    is_party = build_party_filter(Trip, user) | (Trip.courier_id == user.id)
    update_rows(Trip, is_party, latitude=0, longitude=0, failure_reason=None)
    # The title of a transport trip names the pet, and the courier's earning copies it.
    is_transport = is_own & (Trip.purpose == TripPurpose.BOOKING)
    update_rows(Trip, is_transport, pickup=BLANK_ADDRESS, title=TRANSPORT_TITLE)
    is_earning = WalletTransaction.source_id.in_(select(Trip.id).where(is_transport))
    update_rows(WalletTransaction, is_earning, description=TRANSPORT_TITLE)


def purge_pets(user: User) -> None:
    """A pet that a booking references keeps its row, with only its species."""
    is_own = Pet.owner_id == user.id
    delete_rows(Vaccination, Vaccination.pet_id.in_(select(Pet.id).where(is_own)))
    delete_rows(Pet, is_own & ~exists().where(Booking.pet_id == Pet.id))
    blank_values = dict.fromkeys(["breed", "birth_date", "weight_kg", "notes"])
    update_rows(Pet, is_own, name=BLANK_NAME, media_ids=[], **blank_values)


def purge_listing(user: User) -> None:
    provider_id = db.session.scalar(select(Provider.id).where(Provider.user_id == user.id))
    if provider_id is None:
        return
    update_rows(
        Provider,
        Provider.id == provider_id,
        name=CLOSED_BUSINESS_NAME,
        description=None,
        phone=None,
        address=None,
        latitude=0,
        longitude=0,
        media_ids=[],
        search_text="",
    )
    update_rows(Product, Product.provider_id == provider_id, description=None, media_ids=[])
    update_rows(Resource, Resource.provider_id == provider_id, name={"en": BLANK_NAME})
    delete_rows(TimeOff, TimeOff.provider_id == provider_id)
    # An order's payment is described by the shop's name.
    payment_ids = select(Order.payment_id).where(Order.provider_id == provider_id)
    update_rows(Payment, Payment.id.in_(payment_ids), description=CLOSED_BUSINESS_NAME)
    is_for_order = WalletTransaction.source_id.in_(payment_ids)
    update_rows(WalletTransaction, is_for_order, description=CLOSED_BUSINESS_NAME)
    dispute_ids = select(Dispute.id).where(Dispute.provider_id == provider_id)
    update_rows(
        AuditEntry, AuditEntry.subject_id.in_(union(payment_ids, dispute_ids)), summary=None
    )


def purge_posts(user: User) -> None:
    """Emptied rows stay, because replies and message sequence numbers depend on them."""
    now = get_now()
    update_rows(Message, Message.sender_id == user.id, body=None, hidden_at=now)
    update_rows(Reel, Reel.author_id == user.id, caption=None, deleted_at=now)
    is_own_comment = Comment.author_id == user.id
    update_rows(Comment, is_own_comment, body="", deleted_at=now)
    has_pinned = Reel.pinned_comment_id.in_(select(Comment.id).where(is_own_comment))
    update_rows(Reel, has_pinned, pinned_comment_id=None)


def purge_bank_details(user: User) -> None:
    is_own = Withdrawal.user_id == user.id
    update_rows(Withdrawal, is_own, iban=None, holder_name=None, rejection_reason=None)
    is_transfer = (WalletTransaction.user_id == user.id) & (
        WalletTransaction.kind == TransactionKind.WITHDRAWAL
    )
    update_rows(WalletTransaction, is_transfer, description=TRANSFER_DESCRIPTION)


def delete_idle_codes() -> None:
    """A code row holds an identifier but no user id, so every row without effect is deleted."""
    config = get_config()
    cutoff = get_now() - max(config.code_lifetime, config.lockout_duration)
    last_used_at = func.greatest(OneTimeCode.sent_at, OneTimeCode.last_failed_at)
    delete_rows(OneTimeCode, last_used_at.is_(None) | (last_used_at < cutoff))


def update_rows(model: type[Base], condition: ColumnElement[bool], **values: Any) -> None:
    statement = update(model).where(condition).values(values)
    db.session.execute(statement.execution_options(synchronize_session=False))


def delete_rows(model: type[Base], condition: ColumnElement[bool]) -> None:
    db.session.execute(delete(model).where(condition).execution_options(synchronize_session=False))
