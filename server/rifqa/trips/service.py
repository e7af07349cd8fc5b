"""Opening a trip, and acting on it as a courier."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from rifqa.accounts.models import Role, User
from rifqa.addresses.models import AddressSnapshot
from rifqa.core.database import commit, db, get_or_404
from rifqa.core.errors import ConflictError, InvalidFieldError, NotFoundError
from rifqa.core.pagination import Page
from rifqa.core.state_machine import Actor, list_status_changes
from rifqa.payments.models import Payment
from rifqa.profiles.service import lock_active_user
from rifqa.trips import queries
from rifqa.trips.lifecycle import apply_trip_action, lock_trip
from rifqa.trips.models import ACTIVE_STATUSES, OPEN_STATUSES, Trip, TripStatus
from rifqa.trips.transitions import TRIP_MACHINE, TripAction, compute_earliest_pickup


@dataclass(frozen=True)
class TripContacts:
    """The private part of a trip."""

    owner_name: str | None
    pickup: AddressSnapshot | None
    dropoff: AddressSnapshot
    courier_phone: str | None


@dataclass(frozen=True)
class TripView:
    """A trip as one user sees it."""

    trip: Trip
    contacts: TripContacts | None
    allowed_actions: list[TripAction]
    earliest_pickup_at: datetime | None

    @property
    def time_zone(self) -> str:
        return self.trip.time_zone


@dataclass(frozen=True)
class TripEvent:
    action: str
    reason: str | None
    created_at: datetime


@dataclass(frozen=True)
class TripDetail(TripView):
    timeline: list[TripEvent]
    # Set for the owner only.
    payment: Payment | None


def can_see_contacts(user: User, trip: Trip) -> bool:
    if user.role == Role.COURIER:
        return trip.courier_id == user.id and trip.status in ACTIVE_STATUSES
    return user.id == trip.owner_id or trip.status in OPEN_STATUSES


def build_contacts(trip: Trip) -> TripContacts:
    courier_phone = trip.courier.phone if trip.courier and trip.status in ACTIVE_STATUSES else None
    return TripContacts(trip.owner.name, trip.pickup, trip.dropoff, courier_phone)


def build_view(user: User, trip: Trip) -> TripView:
    courier_actions = TRIP_MACHINE.list_allowed_actions(trip, Actor.COURIER)
    return TripView(
        trip=trip,
        contacts=build_contacts(trip) if can_see_contacts(user, trip) else None,
        allowed_actions=courier_actions if user.role == Role.COURIER else [],
        earliest_pickup_at=compute_earliest_pickup(trip),
    )


def build_timeline(user: User, trip: Trip) -> list[TripEvent]:
    # A reason can describe the owner's home, so a courier without the trip receives none.
    can_see_reasons = user.role != Role.COURIER or trip.courier_id == user.id
    return [
        TripEvent(change.action, change.reason if can_see_reasons else None, change.created_at)
        for change in list_status_changes(trip.id)
    ]


def get_trip_detail(user: User, trip_id: UUID) -> TripDetail:
    trip = get_or_404(
        queries.select_trips().where(Trip.id == trip_id, queries.build_visibility_filter(user))
    )
    return TripDetail(
        **vars(build_view(user, trip)),
        timeline=build_timeline(user, trip),
        payment=db.session.get(Payment, trip.payment_id) if user.id == trip.owner_id else None,
    )


def list_assigned_trips(courier: User, cursor: str | None, limit: int) -> Page[TripView]:
    page = queries.list_assigned_trips(courier, cursor, limit)
    return Page([build_view(courier, trip) for trip in page.items], page.next_cursor)


def perform_action(
    courier: User, trip_id: UUID, action: TripAction, reason: str | None
) -> TripDetail:
    """Apply the courier's action. Repeating the action that set the current status is a no-op."""
    if action == TripAction.FAIL and not reason:
        raise InvalidFieldError("reason", "required")
    # Account deletion and suspension take this lock before they look for the courier's trips.
    lock_active_user(courier)
    trip = lock_trip(trip_id)
    if trip.courier_id != courier.id and trip.status != TripStatus.UNASSIGNED:
        if action == TripAction.TAKE:
            raise ConflictError("trip_taken", "The trip has another courier or is cancelled.")
        raise NotFoundError

    transition = TRIP_MACHINE.transitions[action]
    is_repeated = trip.status == transition.target and Actor.COURIER in transition.actors
    if not is_repeated:
        assignee = courier if action == TripAction.TAKE else None
        apply_trip_action(trip, action, Actor.COURIER, reason, assignee)
    detail = get_trip_detail(courier, trip_id)
    commit()
    return detail
