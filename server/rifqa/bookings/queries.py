"""Which bookings a user sees."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import joinedload, load_only

from rifqa.accounts.models import Role, User
from rifqa.bookings.models import Booking, BookingStatus
from rifqa.core.database import get_or_404
from rifqa.core.loaders import load_columns
from rifqa.core.pagination import Page, paginate
from rifqa.payments.models import Payment
from rifqa.pets.models import Pet
from rifqa.pets.service import select_pets
from rifqa.providers.loaders import load_provider_summary
from rifqa.providers.models import Provider


@cache
def select_bookings() -> Select[Booking]:
    """Select bookings with every relationship that BookingSchema and the transitions read."""
    return select(Booking).options(
        joinedload(Booking.owner, innerjoin=True).joinedload(User.avatar),
        joinedload(Booking.pet, innerjoin=True).joinedload(Pet.cover),
        joinedload(Booking.provider, innerjoin=True).joinedload(Provider.cover),
        joinedload(Booking.resource, innerjoin=True),
        joinedload(Booking.payment, innerjoin=True),
    )


@cache
def select_booking_cards() -> Select[Booking]:
    """Select bookings with only what BookingCardSchema reads."""
    return select(Booking).options(
        load_only(
            Booking.status,
            Booking.kind,
            Booking.title,
            Booking.start_at,
            Booking.end_at,
            Booking.time_zone,
            Booking.total_minor,
            raiseload=True,
        ),
        load_columns(Booking.pet, Pet.name),
        load_provider_summary(Booking.provider),
        load_columns(Booking.payment, Payment.status, Payment.refund_status),
    )


def build_visibility_filter(user: User) -> ColumnElement[bool]:
    if user.role == Role.PROVIDER:
        provider_id = (
            select(Provider.id).where(Provider.user_id == user.id).correlate(None).scalar_subquery()
        )
        return (Booking.provider_id == provider_id) & Booking.response_deadline.is_not(None)
    return Booking.owner_id == user.id


def get_booking(user: User, booking_id: UUID) -> Booking:
    """Return the stored state, which a concurrent job may have changed since an earlier read."""
    return get_or_404(
        select_bookings()
        .where(Booking.id == booking_id, build_visibility_filter(user))
        .execution_options(populate_existing=True)
    )


def list_pet_visits(owner: User, pet_id: UUID, cursor: str | None, limit: int) -> Page[Booking]:
    """Return the pet's completed bookings, newest first."""
    pet = get_or_404(select_pets(owner).where(Pet.id == pet_id))
    statement = select_booking_cards().where(
        Booking.pet_id == pet.id, Booking.status == BookingStatus.COMPLETED
    )
    return paginate(statement, [Booking.start_at, Booking.id], cursor=cursor, limit=limit)
