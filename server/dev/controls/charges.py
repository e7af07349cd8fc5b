from uuid import UUID

from flask import Blueprint, request

from dev import settings
from dev.stand_ins.charges import ChargeStore

blueprint = Blueprint("charges", __name__)


@blueprint.post("/charges/<uuid:payment_id>")
def settle_charge(payment_id: UUID) -> tuple[str, int]:
    """Act as the bank: set the open charge's `status` to captured, pending or declined."""
    ChargeStore(settings.CHARGES_PATH).settle(payment_id, request.get_json()["status"])
    return "", 204
