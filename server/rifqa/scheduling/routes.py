from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize
from rifqa.core.pagination import Page
from rifqa.providers.service import get_bookable_service
from rifqa.scheduling import availability
from rifqa.scheduling.availability import DayAvailability
from rifqa.scheduling.schemas import AvailabilityQuerySchema, DayAvailabilityPageSchema

blueprint = Blueprint("availability", __name__)


@blueprint.get("/services/<uuid:id>/availability")
@authorize()
@blueprint.arguments(AvailabilityQuerySchema, location="query")
@blueprint.response(200, DayAvailabilityPageSchema)
def list_availability(query: dict[str, Any], id: UUID) -> Page[DayAvailability]:
    return Page(availability.list_availability(get_bookable_service(id), **query))
