"""Creating an order."""

from collections.abc import Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from rifqa.accounts.models import User
from rifqa.addresses.service import build_snapshot, get_address
from rifqa.core.database import db, insert_row, lock_row
from rifqa.core.errors import ConflictError
from rifqa.orders.models import Order, OrderItem
from rifqa.orders.quote import Availability, OrderQuote, compute_quote
from rifqa.orders.schemas import OrderQuoteSchema
from rifqa.payments import checkout as payments
from rifqa.payments.models import Payment, PaymentPurpose
from rifqa.products.stock import lock_products
from rifqa.providers.models import Provider

# An unpaid order reserves stock, so an owner's count is limited.
MAX_UNPAID_ORDER_COUNT = 3


@dataclass(frozen=True)
class OrderRequest:
    provider_id: UUID
    # Maps each product id to its quantity.
    items: Mapping[UUID, int]
    address_id: UUID
    checkout: payments.Checkout


def create_order(owner: User, request: OrderRequest) -> UUID:
    """Reserve the stock, start the payment and return the order's id. Repeating a key is safe."""
    payment = payments.run_checkout(
        owner, PaymentPurpose.ORDER, request.checkout, lambda: insert_order(owner, request)
    )
    return db.session.scalars(select(Order.id).where(Order.payment_id == payment.id)).one()


def insert_order(owner: User, request: OrderRequest) -> Payment:
    check_unpaid_order_count(owner)
    address = get_address(owner, request.address_id)
    provider = lock_row(Provider, request.provider_id)
    lock_products(provider.id, request.items.keys())
    quote = compute_quote(provider.id, request.items, address)
    check_quote(quote)
    payments.check_expected_total(
        request.checkout, quote.total_minor, OrderQuoteSchema().dump(quote)
    )

    for line in quote.lines:
        line.product.stock -= line.quantity
    payment = payments.create_payment(
        owner, PaymentPurpose.ORDER, request.checkout, quote.total_minor, description=provider.name
    )
    order = insert_row(
        Order(
            owner_id=owner.id,
            provider_id=provider.id,
            payment_id=payment.id,
            address=build_snapshot(address),
            items=build_items(quote),
            subtotal_minor=quote.subtotal_minor,
            delivery_fee_minor=quote.delivery_fee_minor,
            total_minor=quote.total_minor,
        )
    )
    payment.purchase_id = order.id
    return payment


def build_items(quote: OrderQuote) -> list[OrderItem]:
    return [
        OrderItem(
            product_id=line.product.id,
            line_index=index,
            title=line.product.title,
            unit_price_minor=line.product.price_minor,
            quantity=line.quantity,
        )
        for index, line in enumerate(quote.lines)
    ]


def check_quote(quote: OrderQuote) -> None:
    if any(line.availability != Availability.AVAILABLE for line in quote.lines):
        raise ConflictError("item_unavailable", "A product is inactive or has too little stock.")
    if not quote.provider.is_listed:
        raise ConflictError("shop_unavailable", "The provider is not listed.")
    if quote.is_outside_radius:
        radius_km = quote.provider.delivery_radius_km
        raise ConflictError(
            "outside_delivery_radius",
            f"The address is {quote.distance_km} km away; the radius is {radius_km} km.",
            limit=radius_km,
        )


def check_unpaid_order_count(owner: User) -> None:
    if payments.count_open_payments(owner, PaymentPurpose.ORDER) >= MAX_UNPAID_ORDER_COUNT:
        raise ConflictError(
            "too_many_unpaid_orders",
            f"An owner has at most {MAX_UNPAID_ORDER_COUNT} unpaid orders.",
            limit=MAX_UNPAID_ORDER_COUNT,
        )
