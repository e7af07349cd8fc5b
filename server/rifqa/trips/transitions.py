"""Who may move a trip from which status, and when."""

from datetime import datetime, timedelta
from enum import StrEnum

from rifqa.core.clock import get_now
from rifqa.core.state_machine import Actor, StateMachine, Transition
from rifqa.trips.models import ACTIVE_STATUSES, OPEN_STATUSES, Trip
from rifqa.trips.models import TripStatus as Status

EARLY_PICKUP_WINDOW = timedelta(hours=2)


class TripAction(StrEnum):
    TAKE = "take"
    ASSIGN = "assign"
    RELEASE = "release"
    PICK_UP = "pick_up"
    DELIVER = "deliver"
    FAIL = "fail"
    CANCEL = "cancel"


def compute_earliest_pickup(trip: Trip) -> datetime | None:
    return trip.scheduled_at and trip.scheduled_at - EARLY_PICKUP_WINDOW


def is_pickup_due(trip: Trip) -> bool:
    earliest_pickup = compute_earliest_pickup(trip)
    return earliest_pickup is None or get_now() >= earliest_pickup


TRIP_MACHINE = StateMachine[Trip, TripAction](
    {
        TripAction.TAKE: Transition([Status.UNASSIGNED], Status.ASSIGNED, [Actor.COURIER]),
        TripAction.ASSIGN: Transition(
            [Status.UNASSIGNED, Status.FAILED], Status.ASSIGNED, [Actor.MODERATOR]
        ),
        TripAction.RELEASE: Transition(
            [Status.ASSIGNED], Status.UNASSIGNED, [Actor.COURIER, Actor.MODERATOR]
        ),
        TripAction.PICK_UP: Transition(
            [Status.ASSIGNED], Status.PICKED_UP, [Actor.COURIER], is_pickup_due
        ),
        TripAction.DELIVER: Transition([Status.PICKED_UP], Status.DELIVERED, [Actor.COURIER]),
        TripAction.FAIL: Transition(
            ACTIVE_STATUSES, Status.FAILED, [Actor.COURIER, Actor.MODERATOR]
        ),
        # Follows the cancellation or rescheduling of the subject.
        TripAction.CANCEL: Transition(OPEN_STATUSES, Status.CANCELLED, [Actor.SYSTEM]),
    }
)
