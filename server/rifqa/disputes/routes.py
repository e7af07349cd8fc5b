from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.disputes import service
from rifqa.disputes.schemas import DisputeRequestSchema, DisputeStateSchema

blueprint = Blueprint("disputes", __name__)


# The extra tags make the app refetch this when the booking or order changes.
@blueprint.get("/payments/<uuid:id>/dispute", tags=["disputes", "bookings", "orders"])
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.response(200, DisputeStateSchema)
def get_dispute_state(id: UUID) -> service.DisputeState:
    return service.get_dispute_state(get_current_user(), id)


@blueprint.post("/payments/<uuid:id>/dispute")
@authorize(Role.OWNER)
@blueprint.arguments(DisputeRequestSchema)
@blueprint.response(201, DisputeStateSchema)
def open_dispute(body: dict[str, Any], id: UUID) -> service.DisputeState:
    return service.open_dispute(get_current_user(), id, **body)
