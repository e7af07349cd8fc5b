from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.business import (
    calendar,
    catalog,
    listing,
    request_schemas,
    schemas,
    team,
    time_off,
    today,
)
from rifqa.business.edits import EditResult
from rifqa.core.pagination import Page, PageQuerySchema
from rifqa.providers.models import Service
from rifqa.providers.service import get_own_provider
from rifqa.scheduling.availability import list_active_resources
from rifqa.scheduling.models import Resource

blueprint = Blueprint("business", __name__, url_prefix="/business")


@blueprint.get("")
@authorize(Role.PROVIDER)
@blueprint.response(200, schemas.OwnBusinessSchema)
def get_business() -> dict[str, listing.Business | None]:
    return {"business": listing.find_business(get_current_user())}


@blueprint.post("/listing")
@authorize(Role.PROVIDER)
@blueprint.arguments(request_schemas.ListingRequestSchema)
@blueprint.response(204)
def create_listing(body: dict[str, Any]) -> None:
    listing.create_listing(get_current_user(), body)


@blueprint.patch("/listing")
@authorize(Role.PROVIDER)
@blueprint.arguments(request_schemas.ListingUpdateSchema)
@blueprint.response(200, schemas.EditResultSchema)
def update_listing(body: dict[str, Any]) -> EditResult:
    return listing.update_listing(get_current_user(), body)


@blueprint.get("/services")
@authorize(Role.PROVIDER)
@blueprint.response(200, schemas.OwnServicePageSchema)
def list_own_services() -> Page[Service]:
    return Page(catalog.list_services(get_current_user()))


@blueprint.post("/services")
@authorize(Role.PROVIDER)
@blueprint.arguments(request_schemas.ServiceRequestSchema)
@blueprint.response(201, schemas.OwnServiceSchema)
def create_service(body: dict[str, Any]) -> Service:
    return catalog.create_service(get_current_user(), body)


@blueprint.put("/services/<uuid:id>")
@authorize(Role.PROVIDER)
@blueprint.arguments(request_schemas.ServiceRequestSchema)
@blueprint.response(200, schemas.OwnServiceSchema)
def update_service(body: dict[str, Any], id: UUID) -> Service:
    return catalog.update_service(get_current_user(), id, body)


@blueprint.delete("/services/<uuid:id>")
@authorize(Role.PROVIDER)
@blueprint.response(204)
def delete_service(id: UUID) -> None:
    catalog.archive_service(get_current_user(), id)


@blueprint.get("/earning-quote")
@authorize(Role.PROVIDER)
@blueprint.arguments(request_schemas.EarningQuoteQuerySchema, location="query")
@blueprint.response(200, schemas.EarningQuoteSchema)
def get_earning_quote(query: dict[str, Any]) -> catalog.EarningQuote:
    return catalog.compute_earning_quote(**query)


@blueprint.get("/resources")
@authorize(Role.PROVIDER)
@blueprint.response(200, schemas.OwnResourcePageSchema)
def list_resources() -> Page[Resource]:
    return Page(list_active_resources(get_own_provider(get_current_user()).id))


@blueprint.post("/resources")
@authorize(Role.PROVIDER)
@blueprint.arguments(request_schemas.ResourceRequestSchema)
@blueprint.response(201, schemas.OwnResourceSchema)
def create_resource(body: dict[str, Any]) -> Resource:
    return team.create_resource(get_current_user(), body)


@blueprint.put("/resources/<uuid:id>")
@authorize(Role.PROVIDER)
@blueprint.arguments(request_schemas.ResourceRequestSchema)
@blueprint.response(200, schemas.EditResultSchema)
def update_resource(body: dict[str, Any], id: UUID) -> EditResult:
    return team.update_resource(get_current_user(), id, body)


@blueprint.delete("/resources/<uuid:id>")
@authorize(Role.PROVIDER)
@blueprint.response(200, schemas.EditResultSchema)
def remove_resource(id: UUID) -> EditResult:
    return team.remove_resource(get_current_user(), id)


@blueprint.get("/time-off")
@authorize(Role.PROVIDER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.TimeOffPageSchema)
def list_time_off(query: dict[str, Any]) -> Page[time_off.TimeOffEntry]:
    return time_off.list_time_off(get_current_user(), **query)


@blueprint.post("/time-off")
@authorize(Role.PROVIDER)
@blueprint.arguments(request_schemas.TimeOffRequestSchema)
@blueprint.response(201, schemas.EditResultSchema)
def create_time_off(body: dict[str, Any]) -> EditResult:
    return time_off.create_time_off(get_current_user(), time_off.TimeOffRequest(**body))


@blueprint.delete("/time-off/<uuid:id>")
@authorize(Role.PROVIDER)
@blueprint.response(204)
def delete_time_off(id: UUID) -> None:
    time_off.delete_time_off(get_current_user(), id)


# The extra tags make the app refetch these views when a booking, an order or an earning changes.
@blueprint.get("/today")
@blueprint.doc(tags=["business", "bookings", "orders", "wallet"])
@authorize(Role.PROVIDER)
@blueprint.response(200, schemas.TodaySchema)
def get_today() -> today.Today:
    return today.get_today(get_current_user())


@blueprint.get("/calendar")
@blueprint.doc(tags=["business", "bookings"])
@authorize(Role.PROVIDER)
@blueprint.arguments(request_schemas.CalendarQuerySchema, location="query")
@blueprint.response(200, schemas.CalendarDaySchema)
def get_calendar_day(query: dict[str, Any]) -> calendar.CalendarDay:
    return calendar.get_calendar_day(get_current_user(), query["date"])
