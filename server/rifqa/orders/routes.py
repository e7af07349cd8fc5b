from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.core.pagination import Page
from rifqa.orders import checkout, quote, schemas, service

blueprint = Blueprint("orders", __name__)


@blueprint.post("/orders/quote")
@authorize(Role.OWNER)
@blueprint.arguments(schemas.OrderQuoteRequestSchema)
@blueprint.response(200, schemas.OrderQuoteSchema)
def quote_order(body: dict[str, Any]) -> quote.OrderQuote:
    return quote.quote_cart(get_current_user(), **body)


@blueprint.post("/orders")
@authorize(Role.OWNER)
@blueprint.arguments(schemas.OrderRequestSchema)
@blueprint.response(201, schemas.OrderDetailSchema)
def create_order(body: dict[str, Any]) -> service.OrderDetail:
    owner = get_current_user()
    return service.get_order_detail(
        owner, checkout.create_order(owner, checkout.OrderRequest(**body))
    )


@blueprint.get("/orders")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.arguments(schemas.OrderQuerySchema, location="query")
@blueprint.response(200, schemas.OrderViewPageSchema)
def list_orders(query: dict[str, Any]) -> Page[service.OrderView]:
    return service.list_orders(get_current_user(), **query)


@blueprint.get("/orders/<uuid:id>")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.response(200, schemas.OrderDetailSchema)
def get_order(id: UUID) -> service.OrderDetail:
    return service.open_order(get_current_user(), id)


@blueprint.post("/orders/<uuid:id>/actions")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.arguments(schemas.OrderActionRequestSchema)
@blueprint.response(200, schemas.OrderDetailSchema)
def perform_order_action(body: dict[str, Any], id: UUID) -> service.OrderDetail:
    return service.perform_action(get_current_user(), id, **body)
