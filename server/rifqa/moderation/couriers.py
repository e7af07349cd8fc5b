"""Inviting and listing couriers. An invited courier is a user with the role and no name yet."""

from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from rifqa.accounts.codes import deliver_text
from rifqa.accounts.identifiers import is_email
from rifqa.accounts.models import Role, User
from rifqa.adapters.registry import get_adapters
from rifqa.audit.models import AuditAction
from rifqa.audit.service import record_moderator_action
from rifqa.core.database import commit, db, get_or_404
from rifqa.core.errors import InvalidFieldError
from rifqa.core.pagination import Page, paginate
from rifqa.moderation.accounts import select_accounts
from rifqa.trips.models import ACTIVE_STATUSES, Trip

# The recipient's language is unknown before the first sign-in.
INVITATION_SUBJECT = "دعوة من رفقة | An invitation from Rifqa"
INVITATION_BODY = (
    "ندعوك للعمل مندوبًا في رفقة. حمّل التطبيق وسجّل الدخول.\n"
    "You’re invited to be a Rifqa courier. Install the app and sign in with {identifier}"
)


@dataclass(frozen=True)
class Courier:
    account: User
    active_trip_count: int


@dataclass(frozen=True)
class Invitation:
    # False when the e-mail or SMS failed. The courier can still sign in.
    is_delivered: bool


def list_couriers(
    query: str | None, is_assignable: bool, cursor: str | None, limit: int
) -> Page[Courier]:
    """List couriers whose name contains `query`, newest first."""
    statement = select_accounts().where(User.role == Role.COURIER, User.deleted_at.is_(None))
    if query:
        statement = statement.where(User.name.icontains(query, autoescape=True))
    if is_assignable:
        statement = statement.where(User.name.is_not(None), User.suspended_at.is_(None))
    page = paginate(statement, [User.created_at, User.id], cursor=cursor, limit=limit)
    rows = db.session.execute(
        select(Trip.courier_id, func.count())
        .where(
            Trip.courier_id.in_(user.id for user in page.items), Trip.status.in_(ACTIVE_STATUSES)
        )
        .group_by(Trip.courier_id)
    )
    trip_counts = dict(rows.all())
    couriers = [Courier(user, trip_counts.get(user.id, 0)) for user in page.items]
    return Page(couriers, page.next_cursor)


def invite_courier(moderator: User, identifier: str, reason: str) -> Invitation:
    """Give `identifier` the courier role. Inviting again before the sign-up resends the text."""
    if not (is_email(identifier) or get_adapters().sms_sender):
        raise InvalidFieldError("identifier", "sms_unavailable")
    user = lock_or_create_user(identifier)
    is_invited = user.role == Role.COURIER and user.name is None
    if user.suspended_at or not (user.role is None or is_invited):
        raise InvalidFieldError("identifier", "already_has_role")
    user.role = Role.COURIER
    record_moderator_action(moderator, AuditAction.INVITE_COURIER, user.id, reason, user_id=user.id)
    commit()
    try:
        deliver_text(identifier, INVITATION_SUBJECT, INVITATION_BODY.format(identifier=identifier))
    except OSError:
        return Invitation(is_delivered=False)
    return Invitation(is_delivered=True)


def lock_or_create_user(identifier: str) -> User:
    contact = {"email" if is_email(identifier) else "phone": identifier}
    db.session.execute(insert(User).values(contact).on_conflict_do_nothing())
    return get_or_404(select(User).filter_by(**contact).with_for_update(key_share=True))
