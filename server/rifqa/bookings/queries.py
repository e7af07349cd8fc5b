"""Which bookings a user sees."""

from enum import StrEnum

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import joinedload

from rifqa.accounts.models import Role, User
from rifqa.bookings.models import ACTIVE_STATUSES, Booking, BookingStatus
from rifqa.core.pagination import Page, paginate
from rifqa.pets.models import Pet
from rifqa.providers.models import Provider


class BookingTab(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"
    CANCELLED = "cancelled"


TAB_STATUSES = {
    BookingTab.UPCOMING: ACTIVE_STATUSES,
    BookingTab.PAST: (BookingStatus.COMPLETED, BookingStatus.NO_SHOW),
    BookingTab.CANCELLED: (BookingStatus.CANCELLED, BookingStatus.DECLINED),
}


def select_bookings() -> Select[Booking]:
    return select(Booking).options(
        joinedload(Booking.owner, innerjoin=True).joinedload(User.avatar),
        joinedload(Booking.pet, innerjoin=True).joinedload(Pet.cover),
        joinedload(Booking.provider, innerjoin=True).joinedload(Provider.cover),
        joinedload(Booking.resource, innerjoin=True),
        joinedload(Booking.payment, innerjoin=True),
    )


def build_visibility_filter(user: User) -> ColumnElement[bool]:
    if user.role == Role.PROVIDER:
        provider_id = (
            select(Provider.id).where(Provider.user_id == user.id).correlate(None).scalar_subquery()
        )
        return (Booking.provider_id == provider_id) & Booking.response_deadline.is_not(None)
    return Booking.owner_id == user.id


def list_bookings(user: User, tab: BookingTab, cursor: str | None, limit: int) -> Page[Booking]:
    return paginate(
        select_bookings().where(
            build_visibility_filter(user), Booking.status.in_(TAB_STATUSES[tab])
        ),
        [Booking.start_at, Booking.id],
        cursor=cursor,
        limit=limit,
        descending=tab != BookingTab.UPCOMING,
    )
