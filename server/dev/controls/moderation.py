from collections.abc import Callable
from datetime import timedelta
from typing import Any

from flask import Blueprint, request

from dev import factories, moderation_factories, settings
from dev.stand_ins.charges import ChargeStore
from rifqa.accounts.models import User
from rifqa.bookings.models import Booking
from rifqa.core.database import db
from rifqa.disputes.models import Dispute
from rifqa.providers.service import get_bookable_service

blueprint = Blueprint("moderation", __name__)

CASE_FACTORIES: dict[str, Callable[..., Booking | Dispute]] = {
    "payments": moderation_factories.create_booking_in_review,
    "refunds": moderation_factories.create_failed_refund,
    "disputes": moderation_factories.create_dispute,
}


@blueprint.post("/moderation/<any(payments, refunds, disputes):queue>")
def create_test_case(queue: str) -> dict[str, Any]:
    """Add a booking of `serviceId` by `ownerId` to the moderator's `queue`."""
    body = request.get_json()
    pet = factories.create_pet(db.session.get_one(User, body["ownerId"]))
    service = get_bookable_service(body["serviceId"])
    case = CASE_FACTORIES[queue](ChargeStore(settings.CHARGES_PATH), pet, service)
    return {"id": case.id, "paymentId": case.payment_id}


@blueprint.post("/moderation/withdrawals")
def create_test_withdrawal() -> dict[str, Any]:
    """Add a withdrawal by `userId`, which `claimantId` claimed `claimAgeMinutes` ago if given."""
    body = request.get_json()
    user = db.session.get_one(User, body["userId"])
    if "claimantId" not in body:
        return {"id": moderation_factories.create_withdrawal(user).id}
    claimant = db.session.get_one(User, body["claimantId"])
    claim_age = timedelta(minutes=body["claimAgeMinutes"])
    return {"id": moderation_factories.create_claimed_withdrawal(user, claimant, claim_age).id}
