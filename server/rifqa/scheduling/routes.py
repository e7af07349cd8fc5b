from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize
from rifqa.providers.service import get_bookable_service
from rifqa.scheduling import calendar
from rifqa.scheduling.availability import build_criteria
from rifqa.scheduling.schemas import AvailabilityQuerySchema, AvailabilitySchema

blueprint = Blueprint("availability", __name__)


@blueprint.get("/services/<uuid:id>/availability")
@authorize()
@blueprint.arguments(AvailabilityQuerySchema, location="query")
@blueprint.response(200, AvailabilitySchema)
def get_availability(query: dict[str, Any], id: UUID) -> calendar.Availability:
    service = get_bookable_service(id)
    criteria = build_criteria(service.provider, service, query.pop("resource_id"))
    return calendar.get_availability(criteria, **query)
