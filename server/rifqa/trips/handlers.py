"""The handlers through which a trip reaches its subject, an order or a booking."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from rifqa.trips.models import Trip, TripPurpose


@dataclass(frozen=True)
class TripHandler:
    # Locks the payment and the row of `subject_id`, which precede the trip in the lock order.
    lock_subject: Callable[[UUID], object]
    # Runs in the transaction of each status change except a cancellation.
    handle_change: Callable[[Trip], None]
    # Cancels and refunds `subject_id` as a moderator, with a reason.
    cancel_subject: Callable[[UUID, str], None]


trip_handlers: dict[TripPurpose, TripHandler] = {}


def register_trip_handler(purpose: TripPurpose, handler: TripHandler) -> None:
    trip_handlers[purpose] = handler
