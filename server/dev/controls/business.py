from datetime import timedelta
from typing import Any
from uuid import UUID

from flask import Blueprint

from rifqa.bookings.models import Booking
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.scheduling.models import Reservation

blueprint = Blueprint("business", __name__)


@blueprint.post("/bookings/<uuid:booking_id>/backdate")
def backdate_booking(booking_id: UUID) -> dict[str, Any]:
    """Move the booking and its reservation so that they ended a minute ago."""
    booking = db.session.get_one(Booking, booking_id)
    reservation = db.session.get_one(Reservation, booking.reservation_id)
    offset = booking.end_at - (get_now() - timedelta(minutes=1))
    reservation.start_at = booking.start_at = booking.start_at - offset
    reservation.end_at = booking.end_at = booking.end_at - offset
    commit()
    return {}
