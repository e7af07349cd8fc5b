from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.cities.schemas import PointQuerySchema
from rifqa.core.pagination import Page, PageQuerySchema
from rifqa.trips import queries, schemas, service
from rifqa.trips.models import Trip

blueprint = Blueprint("trips", __name__)


@blueprint.get("/trips/available")
@authorize(Role.COURIER)
@blueprint.arguments(PointQuerySchema, location="query")
@blueprint.response(200, schemas.AvailableTripPageSchema)
def list_available_trips(query: dict[str, Any]) -> Page[queries.AvailableTrip]:
    return queries.list_available_trips(**query)


@blueprint.get("/trips/assigned")
@authorize(Role.COURIER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.TripViewPageSchema)
def list_assigned_trips(query: dict[str, Any]) -> Page[service.TripView]:
    return service.list_assigned_trips(get_current_user(), **query)


@blueprint.get("/trips/past")
@authorize(Role.COURIER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.TripCardPageSchema)
def list_past_trips(query: dict[str, Any]) -> Page[Trip]:
    return queries.list_past_trips(get_current_user(), **query)


@blueprint.get("/trips/summary")
@authorize(Role.COURIER)
@blueprint.response(200, schemas.CourierSummarySchema)
def get_courier_summary() -> queries.CourierSummary:
    return queries.get_courier_summary(get_current_user())


@blueprint.get("/trips/<uuid:id>")
@authorize(Role.OWNER, Role.PROVIDER, Role.COURIER)
@blueprint.response(200, schemas.TripDetailSchema)
def get_trip(id: UUID) -> service.TripDetail:
    return service.get_trip_detail(get_current_user(), id)


@blueprint.post("/trips/<uuid:id>/actions")
@authorize(Role.COURIER)
@blueprint.arguments(schemas.TripActionRequestSchema)
@blueprint.response(200, schemas.TripDetailSchema)
def perform_trip_action(body: dict[str, Any], id: UUID) -> service.TripDetail:
    return service.perform_action(get_current_user(), id, **body)
