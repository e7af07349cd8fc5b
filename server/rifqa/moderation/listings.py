"""Verifying, suspending and restoring a provider's listing."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import Select, exists, select

from rifqa.accounts.models import User
from rifqa.audit.models import AuditAction
from rifqa.audit.service import record_moderator_action
from rifqa.bookings.lifecycle import apply_booking_action, lock_booking
from rifqa.bookings.models import ACTIVE_STATUSES, Booking
from rifqa.bookings.transitions import BookingAction
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db, get_or_404, lock_row
from rifqa.core.errors import ConflictError
from rifqa.core.realtime import publish_change
from rifqa.core.state_machine import Actor
from rifqa.moderation import notifications
from rifqa.notifications.service import notify
from rifqa.orders.lifecycle import apply_order_action, lock_order
from rifqa.orders.models import Order, OrderStatus
from rifqa.orders.transitions import OrderAction
from rifqa.providers.models import Provider
from rifqa.providers.service import refresh_listing
from rifqa.trips.models import Trip


class ListingAction(StrEnum):
    VERIFY = "verify_listing"
    UNVERIFY = "unverify_listing"
    SUSPEND = "suspend_listing"
    RESTORE = "restore_listing"


TEMPLATES = {
    ListingAction.VERIFY: notifications.LISTING_VERIFIED,
    ListingAction.UNVERIFY: notifications.LISTING_UNVERIFIED,
    ListingAction.SUSPEND: notifications.LISTING_SUSPENDED,
    ListingAction.RESTORE: notifications.LISTING_RESTORED,
}
UNCOLLECTED_STATUSES = (OrderStatus.AWAITING_PAYMENT, OrderStatus.PLACED, OrderStatus.PREPARING)


def list_listing_actions(provider: Provider, user: User) -> list[ListingAction]:
    """Return the allowed actions. The listing of a suspended `user` stays suspended."""
    if user.deleted_at or user.suspended_at:
        return []
    if provider.suspended_at:
        return [ListingAction.RESTORE]
    verification = ListingAction.UNVERIFY if provider.is_verified else ListingAction.VERIFY
    return [verification, ListingAction.SUSPEND]


def perform_listing_action(
    moderator: User, provider_id: UUID, action: ListingAction, reason: str
) -> None:
    user = lock_row(User, get_or_404(select(Provider).where(Provider.id == provider_id)).user_id)
    provider = lock_row(Provider, provider_id)
    if action not in list_listing_actions(provider, user):
        raise ConflictError(
            "action_not_allowed", f"Action {action} is not allowed for the listing."
        )
    apply_listing_action(moderator, provider, action, reason)
    commit()


def apply_listing_action(
    moderator: User, provider: Provider, action: ListingAction, reason: str
) -> None:
    """Apply `action` to a locked provider. Checkout takes the same lock. The caller commits."""
    if action in (ListingAction.VERIFY, ListingAction.UNVERIFY):
        provider.is_verified = action == ListingAction.VERIFY
    else:
        provider.suspended_at = get_now() if action == ListingAction.SUSPEND else None
        refresh_listing(provider)
    if action == ListingAction.SUSPEND:
        cancel_upcoming_purchases(provider.id)
    notify(provider.user_id, TEMPLATES[action], reason=reason)
    publish_change(provider.user_id, "business")
    record_moderator_action(
        moderator,
        AuditAction(action),
        provider.id,
        reason,
        user_id=provider.user_id,
        summary=provider.name,
    )


def select_upcoming_booking_ids(provider_id: UUID) -> Select[UUID]:
    """A stay that has begun and a pet that is on its ride are not upcoming."""
    is_picked_up = exists().where(Trip.subject_id == Booking.id, Trip.picked_up_at.is_not(None))
    return select(Booking.id).where(
        Booking.provider_id == provider_id,
        Booking.status.in_(ACTIVE_STATUSES),
        Booking.start_at > get_now(),
        ~is_picked_up,
    )


def select_upcoming_order_ids(provider_id: UUID) -> Select[UUID]:
    return select(Order.id).where(
        Order.provider_id == provider_id, Order.status.in_(UNCOLLECTED_STATUSES)
    )


def cancel_upcoming_purchases(provider_id: UUID) -> None:
    """Cancel and refund in full. The moderator's reason is not shown to the customers."""
    booking_ids = select_upcoming_booking_ids(provider_id)
    order_ids = select_upcoming_order_ids(provider_id)
    for booking_id in db.session.scalars(booking_ids).all():
        lock_booking(booking_id)
    for order_id in db.session.scalars(order_ids).all():
        lock_order(order_id)
    # Selected again under the locks, since a concurrent cancellation or pickup may have committed.
    for booking in map(lock_booking, db.session.scalars(booking_ids).all()):
        apply_booking_action(booking, BookingAction.CANCEL_BY_PLATFORM, Actor.MODERATOR)
    for order in map(lock_order, db.session.scalars(order_ids).all()):
        apply_order_action(order, OrderAction.CANCEL_BY_PLATFORM, Actor.MODERATOR)
