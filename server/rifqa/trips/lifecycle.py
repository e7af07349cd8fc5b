"""Creates trips and applies their transitions. No function here commits."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from rifqa.accounts.models import Role, User
from rifqa.addresses.models import AddressSnapshot
from rifqa.addresses.service import get_point
from rifqa.core.clock import get_now
from rifqa.core.database import db, get_or_404, insert_row, lock_row
from rifqa.core.errors import ConflictError, InvalidFieldError
from rifqa.core.geography import compute_distance_km
from rifqa.core.localization import LocalizedText
from rifqa.core.state_machine import Actor
from rifqa.providers.models import Provider
from rifqa.trips.handlers import trip_handlers
from rifqa.trips.models import OPEN_STATUSES, Trip, TripPurpose, TripStatus
from rifqa.trips.notifications import notify_transition
from rifqa.trips.queries import select_trips
from rifqa.trips.transitions import TRIP_MACHINE, TripAction
from rifqa.wallet.ledger import record_earning

# Two decimals of a degree are about 1 km.
PRIVATE_POINT_DECIMALS = 2


def create_trip(
    purpose: TripPurpose,
    subject_id: UUID,
    *,
    payment_id: UUID,
    owner_id: UUID,
    provider: Provider,
    title: LocalizedText,
    fee_minor: int,
    dropoff: AddressSnapshot,
    pickup: AddressSnapshot | None = None,
    scheduled_at: datetime | None = None,
) -> Trip:
    """Add an unassigned trip for a locked subject. Without `pickup` it starts at `provider`."""
    origin = get_point(pickup) if pickup else get_provider_point(provider)
    latitude, longitude = round_private_point(origin) if pickup else origin
    return insert_row(
        Trip(
            purpose=purpose,
            subject_id=subject_id,
            payment_id=payment_id,
            owner_id=owner_id,
            provider=provider,
            title=title,
            fee_minor=fee_minor,
            pickup=pickup,
            dropoff=dropoff,
            distance_km=round(compute_distance_km(origin, get_point(dropoff)), 1),
            latitude=latitude,
            longitude=longitude,
            scheduled_at=scheduled_at,
            updated_at=get_now(),
        )
    )


def round_private_point(point: tuple[float, float]) -> tuple[float, float]:
    latitude, longitude = point
    return round(latitude, PRIVATE_POINT_DECIMALS), round(longitude, PRIVATE_POINT_DECIMALS)


def get_provider_point(provider: Provider) -> tuple[float, float]:
    if provider.latitude is None or provider.longitude is None:
        raise ConflictError("provider_without_location", f"Provider {provider.id} has no location.")
    return provider.latitude, provider.longitude


def find_subject_trip(subject_id: UUID) -> Trip | None:
    """Return the subject's one trip that is not cancelled, with its relationships."""
    return db.session.scalar(
        select_trips()
        .where(Trip.subject_id == subject_id, Trip.status != TripStatus.CANCELLED)
        .execution_options(populate_existing=True)
    )


def cancel_subject_trip(subject_id: UUID) -> None:
    """Cancel the open trip of a locked subject, if it has one."""
    trip_id = db.session.scalar(
        select(Trip.id).where(Trip.subject_id == subject_id, Trip.status.in_(OPEN_STATUSES))
    )
    if trip_id:
        lock_row(Trip, trip_id)
        trip = get_or_404(select_trips().where(Trip.id == trip_id))
        apply_trip_action(trip, TripAction.CANCEL, Actor.SYSTEM)


def lock_trip(trip_id: UUID) -> Trip:
    """Lock the subject, then the trip, and return the trip with its relationships."""
    trip = get_or_404(select(Trip).where(Trip.id == trip_id))
    trip_handlers[trip.purpose].lock_subject(trip.subject_id)
    lock_row(Trip, trip_id)
    return get_or_404(select_trips().where(Trip.id == trip_id))


def apply_trip_action(
    trip: Trip,
    action: TripAction,
    actor: Actor,
    reason: str | None = None,
    courier: User | None = None,
) -> None:
    """Apply `action` to a trip from `lock_trip`. `courier` is the assignee of take and assign."""
    TRIP_MACHINE.apply(trip, action, actor, reason)
    previous_courier_id = trip.courier_id
    trip.updated_at = get_now()
    match trip.status:
        case TripStatus.ASSIGNED | TripStatus.UNASSIGNED:
            trip.courier = courier
            trip.courier_id = courier.id if courier else None
            trip.failure_reason = None
        case TripStatus.PICKED_UP:
            trip.picked_up_at = trip.picked_up_at or get_now()
        case TripStatus.DELIVERED if trip.courier_id:
            trip.delivered_at = get_now()
            record_earning(trip.courier_id, trip.fee_minor, trip.id, trip.title)
        case TripStatus.FAILED:
            trip.failure_reason = reason
    notify_transition(trip, action, previous_courier_id)
    if action != TripAction.CANCEL:
        trip_handlers[trip.purpose].handle_change(trip)


def assign_trip(trip_id: UUID, courier_id: UUID) -> Trip:
    """Give an unassigned or failed trip to a courier, as a moderator."""
    courier = lock_row(User, courier_id)
    if courier.role != Role.COURIER or courier.suspended_at or courier.deleted_at:
        raise InvalidFieldError("courierId", "invalid")
    trip = lock_trip(trip_id)
    apply_trip_action(trip, TripAction.ASSIGN, Actor.MODERATOR, courier=courier)
    return trip


def cancel_trip_with_refund(trip_id: UUID, reason: str) -> Trip:
    """Cancel an open trip together with its subject, as a moderator."""
    trip = lock_trip(trip_id)
    if trip.status not in OPEN_STATUSES:
        raise ConflictError("action_not_allowed", f"The trip's status is {trip.status}.")
    trip_handlers[trip.purpose].cancel_subject(trip.subject_id, reason)
    return trip
