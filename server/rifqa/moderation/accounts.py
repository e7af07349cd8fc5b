"""What a moderator sees of an account, and its suspension."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload

from rifqa.accounts.models import Role, User
from rifqa.accounts.service import revoke_sessions
from rifqa.audit.models import AuditAction
from rifqa.audit.service import record_moderator_action
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db, get_or_404, lock_row
from rifqa.core.errors import ConflictError
from rifqa.moderation import listings
from rifqa.moderation.listings import ListingAction
from rifqa.moderation.purchases import Purchase, load_purchases
from rifqa.moderation.trips import return_trips_to_queue
from rifqa.payments.models import Payment
from rifqa.providers.models import Provider
from rifqa.wallet.ledger import Balance, get_balance

RECENT_PURCHASE_COUNT = 10


class AccountAction(StrEnum):
    SUSPEND = "suspend"
    RESTORE = "restore"


@dataclass(frozen=True)
class ListingDetail:
    provider: Provider
    allowed_actions: list[ListingAction]
    upcoming_booking_count: int
    upcoming_order_count: int


@dataclass(frozen=True)
class AccountDetail:
    account: User
    allowed_action: AccountAction | None
    balance: Balance
    listing: ListingDetail | None
    recent_purchases: list[Purchase]


def select_accounts() -> Select[User]:
    return select(User).options(joinedload(User.avatar))


def find_allowed_action(user: User) -> AccountAction | None:
    """Only the `flask` commands suspend and restore a moderator."""
    if user.role == Role.MODERATOR or user.deleted_at:
        return None
    return AccountAction.RESTORE if user.suspended_at else AccountAction.SUSPEND


def get_account_detail(user_id: UUID) -> AccountDetail:
    user = get_or_404(select_accounts().where(User.id == user_id))
    payments = db.session.scalars(
        select(Payment)
        .where(Payment.user_id == user.id)
        .order_by(Payment.created_at.desc(), Payment.id)
        .limit(RECENT_PURCHASE_COUNT)
    ).all()
    return AccountDetail(
        account=user,
        allowed_action=find_allowed_action(user),
        balance=get_balance(user.id),
        listing=find_listing_detail(user),
        recent_purchases=load_purchases(payments),
    )


def find_listing_detail(user: User) -> ListingDetail | None:
    provider = db.session.scalar(
        select(Provider).where(Provider.user_id == user.id).options(joinedload(Provider.cover))
    )
    if provider is None:
        return None
    return ListingDetail(
        provider=provider,
        allowed_actions=listings.list_listing_actions(provider, user),
        upcoming_booking_count=count_ids(listings.select_upcoming_booking_ids(provider.id)),
        upcoming_order_count=count_ids(listings.select_upcoming_order_ids(provider.id)),
    )


def count_ids(statement: Select[UUID]) -> int:
    return db.session.scalars(select(func.count()).select_from(statement.subquery())).one()


def perform_account_action(
    moderator: User, user_id: UUID, action: AccountAction, reason: str
) -> None:
    user = lock_row(User, user_id)
    if action != find_allowed_action(user):
        raise ConflictError("action_not_allowed", f"Action {action} is not allowed for the user.")
    if action == AccountAction.SUSPEND:
        suspend_account(moderator, user, reason)
    else:
        user.suspended_at = None
    audit_action = AuditAction(f"{action}_account")
    record_moderator_action(moderator, audit_action, user.id, reason, user_id=user.id)
    commit()


def suspend_account(moderator: User, user: User, reason: str) -> None:
    """End the sessions, and the work that the user can no longer do."""
    user.suspended_at = get_now()
    revoke_sessions(user.id)
    return_trips_to_queue(user.id)
    if provider_id := db.session.scalar(select(Provider.id).where(Provider.user_id == user.id)):
        provider = lock_row(Provider, provider_id)
        if not provider.suspended_at:
            listings.apply_listing_action(moderator, provider, ListingAction.SUSPEND, reason)
