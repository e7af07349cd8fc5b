from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.bookings import checkout, queries, quotes, rescheduling, schemas, service
from rifqa.bookings.models import Booking
from rifqa.core.pagination import Page, PageQuerySchema
from rifqa.providers.service import get_bookable_service
from rifqa.scheduling.calendar import Availability
from rifqa.scheduling.schemas import AvailabilitySchema

blueprint = Blueprint("bookings", __name__)


@blueprint.get("/services/<uuid:id>/quote")
@authorize(Role.OWNER)
@blueprint.arguments(schemas.QuoteQuerySchema, location="query")
@blueprint.response(200, schemas.QuoteSchema)
def get_quote(query: dict[str, Any], id: UUID) -> quotes.Quote:
    return quotes.compute_quote(get_current_user(), get_bookable_service(id), **query)


@blueprint.post("/bookings")
@authorize(Role.OWNER)
@blueprint.arguments(schemas.BookingRequestSchema)
@blueprint.response(201, schemas.BookingDetailSchema)
def create_booking(body: dict[str, Any]) -> service.BookingDetail:
    owner = get_current_user()
    booking_id = checkout.create_booking(owner, checkout.BookingRequest(**body))
    return service.get_booking_detail(owner, booking_id)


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


@blueprint.get("/bookings/<uuid:id>/availability")
@authorize(Role.OWNER)
@blueprint.doc(tags=["availability"])
@blueprint.arguments(schemas.BookingAvailabilityQuerySchema, location="query")
@blueprint.response(200, AvailabilitySchema)
def get_reschedule_availability(query: dict[str, Any], id: UUID) -> Availability:
    return rescheduling.get_availability(get_current_user(), id, **query)


@blueprint.get("/bookings/<uuid:id>/quote")
@authorize(Role.OWNER)
@blueprint.arguments(schemas.RescheduleQuoteQuerySchema, location="query")
@blueprint.response(200, schemas.QuoteSchema)
def get_reschedule_quote(query: dict[str, Any], id: UUID) -> quotes.Quote:
    return rescheduling.compute_quote(get_current_user(), id, **query)


@blueprint.post("/bookings/<uuid:id>/reschedule")
@authorize(Role.OWNER)
@blueprint.arguments(schemas.RescheduleRequestSchema)
@blueprint.response(200, schemas.BookingDetailSchema)
def reschedule_booking(body: dict[str, Any], id: UUID) -> service.BookingDetail:
    owner = get_current_user()
    rescheduling.reschedule_booking(owner, id, **body)
    return service.get_booking_detail(owner, id)


@blueprint.get("/pets/<uuid:id>/visits")
@authorize(Role.OWNER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.BookingCardPageSchema)
def list_pet_visits(query: dict[str, Any], id: UUID) -> Page[Booking]:
    return queries.list_pet_visits(get_current_user(), id, **query)
