"""Assigning and cancelling the trips that no courier is handling."""

from uuid import UUID

from sqlalchemy import select

from rifqa.accounts.models import User
from rifqa.audit.models import AuditAction
from rifqa.audit.service import record_moderator_action
from rifqa.core.database import commit, db
from rifqa.core.errors import ConflictError
from rifqa.core.state_machine import Actor
from rifqa.moderation.money import record_payment_action
from rifqa.trips import lifecycle
from rifqa.trips.models import ACTIVE_STATUSES, Trip, TripStatus
from rifqa.trips.transitions import TripAction


def assign_trip(moderator: User, trip_id: UUID, courier_id: UUID, reason: str) -> None:
    trip = lifecycle.assign_trip(trip_id, courier_id)
    record_moderator_action(
        moderator, AuditAction.ASSIGN_TRIP, trip.id, reason, user_id=courier_id, summary=trip.title
    )
    commit()


def cancel_trip(moderator: User, trip_id: UUID, reason: str) -> None:
    """Cancel and refund the trip's order or booking, unless a courier has taken it meanwhile."""
    if lifecycle.lock_trip(trip_id).status in ACTIVE_STATUSES:
        raise ConflictError("action_not_allowed", "A courier is handling the trip.")
    trip = lifecycle.cancel_trip_with_refund(trip_id, reason)
    record_payment_action(moderator, AuditAction.CANCEL_TRIP, trip.id, trip.payment_id, reason)
    commit()


def return_trips_to_queue(courier_id: UUID) -> None:
    """Release the courier's uncollected trips and fail the collected ones. The caller commits."""
    trip_ids = select(Trip.id).where(
        Trip.courier_id == courier_id, Trip.status.in_(ACTIVE_STATUSES)
    )
    for trip in map(lifecycle.lock_trip, db.session.scalars(trip_ids).all()):
        if trip.courier_id == courier_id and trip.status in ACTIVE_STATUSES:
            action = TripAction.RELEASE if trip.status == TripStatus.ASSIGNED else TripAction.FAIL
            lifecycle.apply_trip_action(trip, action, Actor.MODERATOR)
