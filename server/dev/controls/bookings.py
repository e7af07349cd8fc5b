from datetime import timedelta
from typing import Any

from flask import Blueprint, abort, request

from dev import factories, settings
from dev.booking_factory import insert_paid_booking
from dev.stand_ins.charges import ChargeStore
from rifqa.accounts.models import User
from rifqa.bookings.models import BookingStatus
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.pets.service import get_pet
from rifqa.providers.service import get_bookable_service
from rifqa.scheduling.next_available import refresh_next_available_after_commit

blueprint = Blueprint("bookings", __name__)


@blueprint.post("/bookings")
def create_test_booking() -> dict[str, Any]:
    """Create a card-paid booking in `status` that starts `startInHours` from the current hour."""
    body = request.get_json()
    owner = db.session.get_one(User, body["ownerId"])
    service = get_bookable_service(body["serviceId"])
    current_hour = get_now().replace(minute=0, second=0, microsecond=0)
    booking = insert_paid_booking(
        ChargeStore(settings.CHARGES_PATH),
        get_pet(owner, body["petId"]) if "petId" in body else factories.create_pet(owner),
        service,
        current_hour + timedelta(hours=body["startInHours"]),
        BookingStatus(body["status"]),
        body.get("nightCount"),
        note=body.get("note"),
    ) or abort(409)
    refresh_next_available_after_commit(service.provider_id)
    commit()
    return {"id": booking.id, "paymentId": booking.payment_id, "petId": booking.pet_id}
