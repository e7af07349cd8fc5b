from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.bookings import checkout, queries, schemas, service
from rifqa.bookings.models import Booking
from rifqa.core.pagination import Page
from rifqa.providers.service import get_bookable_service

blueprint = Blueprint("bookings", __name__)


@blueprint.get("/services/<uuid:id>/quote")
@authorize(Role.OWNER)
@blueprint.arguments(schemas.QuoteQuerySchema, location="query")
@blueprint.response(200, schemas.QuoteSchema)
def get_quote(query: dict[str, Any], id: UUID) -> checkout.Quote:
    return checkout.compute_quote(get_current_user(), get_bookable_service(id), **query)


@blueprint.post("/bookings")
@authorize(Role.OWNER)
@blueprint.arguments(schemas.BookingRequestSchema)
@blueprint.response(201, schemas.BookingDetailSchema)
def create_booking(body: dict[str, Any]) -> service.BookingDetail:
    owner = get_current_user()
    return service.get_booking_detail(
        owner, checkout.create_booking(owner, checkout.BookingRequest(**body))
    )


@blueprint.get("/bookings")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.arguments(schemas.BookingQuerySchema, location="query")
@blueprint.response(200, schemas.BookingPageSchema)
def list_bookings(query: dict[str, Any]) -> Page[Booking]:
    return queries.list_bookings(get_current_user(), **query)


@blueprint.get("/bookings/<uuid:id>")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.response(200, schemas.BookingDetailSchema)
def get_booking(id: UUID) -> service.BookingDetail:
    return service.open_booking(get_current_user(), id)


@blueprint.post("/bookings/<uuid:id>/actions")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.arguments(schemas.BookingActionRequestSchema)
@blueprint.response(200, schemas.BookingDetailSchema)
def perform_booking_action(body: dict[str, Any], id: UUID) -> service.BookingDetail:
    return service.perform_action(get_current_user(), id, **body)
