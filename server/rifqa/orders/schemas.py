from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from rifqa.addresses.schemas import AddressSnapshotSchema
from rifqa.core.pagination import PageQuerySchema, build_page_schema
from rifqa.core.schemas import (
    Choice,
    Instant,
    Localized,
    RequestSchema,
    ResponseSchema,
    Text,
    validate_count,
    validate_range,
)
from rifqa.media.schemas import PersonSchema
from rifqa.orders.models import OrderStatus
from rifqa.orders.queries import OrderTab
from rifqa.orders.quote import Availability
from rifqa.orders.transitions import OrderAction
from rifqa.payments.schemas import CheckoutSchema, PaymentSchema, PaymentStateSchema
from rifqa.products.schemas import ProductAppearanceSchema, ProductSchema
from rifqa.providers.schemas import ProviderContactSchema, ProviderSummarySchema
from rifqa.trips.models import TripStatus

MAX_LINE_COUNT = 50
MAX_QUANTITY = 99


class CartItemSchema(RequestSchema):
    product_id = fields.UUID(required=True)
    quantity = fields.Integer(required=True, strict=True, validate=validate_range(1, MAX_QUANTITY))


class CartSchema(RequestSchema):
    provider_id = fields.UUID(required=True)
    items = fields.List(
        fields.Nested(CartItemSchema),
        required=True,
        validate=[validate.Length(min=1, error="required"), validate_count(MAX_LINE_COUNT)],
    )

    @post_load
    def index_items(self, data: dict[str, Any], **_: Any) -> dict[str, Any]:
        """Load `items` as a mapping from product id to quantity."""
        quantities = {item["product_id"]: item["quantity"] for item in data["items"]}
        if len(quantities) < len(data["items"]):
            raise ValidationError("invalid", "items")
        return data | {"items": quantities}


class OrderQuoteRequestSchema(CartSchema):
    address_id = fields.UUID(load_default=None)


class OrderRequestSchema(CartSchema):
    address_id = fields.UUID(required=True)
    checkout = fields.Nested(CheckoutSchema, required=True)


class OrderQuerySchema(PageQuerySchema):
    tab = Choice(OrderTab, load_default=OrderTab.UPCOMING)


class OrderActionRequestSchema(RequestSchema):
    action = Choice(OrderAction, required=True)
    reason = Text(500, load_default=None)
    refund_to_wallet = fields.Boolean(load_default=False)


class OrderTotalsSchema(ResponseSchema):
    subtotal_minor = fields.Integer()
    delivery_fee_minor = fields.Integer()
    total_minor = fields.Integer()


class OrderQuoteLineSchema(ResponseSchema):
    product = fields.Nested(ProductSchema)
    quantity = fields.Integer()
    availability = Choice(Availability)
    total_minor = fields.Integer()


class OrderQuoteSchema(OrderTotalsSchema):
    provider = fields.Nested(ProviderSummarySchema)
    is_shop_available = fields.Boolean(attribute="provider.is_listed")
    lines = fields.Nested(OrderQuoteLineSchema, many=True)
    delivery_radius_km = fields.Integer(attribute="provider.delivery_radius_km")
    distance_km = fields.Float(allow_none=True)
    is_outside_radius = fields.Boolean()


class OrderCardItemSchema(ResponseSchema):
    product = fields.Nested(ProductAppearanceSchema)
    title = Localized()
    quantity = fields.Integer()


class OrderItemSchema(OrderCardItemSchema):
    unit_price_minor = fields.Integer()
    total_minor = fields.Integer()


class OrderTripSchema(ResponseSchema):
    id = fields.UUID()
    status = Choice(TripStatus)


class OrderCardSchema(OrderTotalsSchema):
    """An order in its owner's or its shop's lists."""

    id = fields.UUID()
    number = fields.Integer()
    status = Choice(OrderStatus)
    created_at = Instant()
    response_deadline = Instant(allow_none=True)
    delivered_at = Instant(allow_none=True)
    district = fields.String()
    items = fields.Nested(OrderCardItemSchema, many=True)
    item_count = fields.Integer()
    owner = fields.Nested(PersonSchema)
    provider = fields.Nested(ProviderSummarySchema)
    payment = fields.Nested(PaymentStateSchema)
    trip = fields.Nested(OrderTripSchema, allow_none=True)


class OrderSchema(OrderCardSchema):
    items = fields.Nested(OrderItemSchema, many=True)
    provider = fields.Nested(ProviderContactSchema)
    payment = fields.Nested(PaymentSchema)


class OrderViewSchema(ResponseSchema):
    order = fields.Nested(OrderCardSchema)
    allowed_actions = fields.List(Choice(OrderAction))


class OrderEventSchema(ResponseSchema):
    action = Choice(OrderAction)
    reason = fields.String(allow_none=True)
    created_at = Instant()


class OrderDetailSchema(OrderViewSchema):
    order = fields.Nested(OrderSchema)
    address = fields.Nested(
        AddressSnapshotSchema,
        allow_none=True,
        metadata={"description": "Null for the shop once the order has ended."},
    )
    timeline = fields.Nested(OrderEventSchema, many=True)


OrderViewPageSchema = build_page_schema(OrderViewSchema)
