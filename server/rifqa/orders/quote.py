"""The price of a cart, and what would stop its checkout."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from rifqa.accounts.models import User
from rifqa.addresses.models import Address
from rifqa.addresses.service import get_address
from rifqa.core.config import get_config
from rifqa.core.database import db
from rifqa.core.errors import NotFoundError
from rifqa.core.geography import compute_distance_km
from rifqa.products.catalog import get_provider
from rifqa.providers.models import Product, Provider
from rifqa.trips.lifecycle import get_provider_point


class Availability(StrEnum):
    AVAILABLE = "available"
    INSUFFICIENT_STOCK = "insufficient_stock"
    SOLD_OUT = "sold_out"
    DISCONTINUED = "discontinued"


@dataclass(frozen=True)
class QuoteLine:
    product: Product
    quantity: int

    @property
    def availability(self) -> Availability:
        if not self.product.is_active:
            return Availability.DISCONTINUED
        if self.product.stock == 0:
            return Availability.SOLD_OUT
        if self.product.stock < self.quantity:
            return Availability.INSUFFICIENT_STOCK
        return Availability.AVAILABLE

    @property
    def total_minor(self) -> int:
        return self.product.price_minor * self.quantity


@dataclass(frozen=True)
class OrderQuote:
    provider: Provider
    lines: list[QuoteLine]
    delivery_fee_minor: int
    # From the shop to the address. None without an address.
    distance_km: float | None

    @property
    def subtotal_minor(self) -> int:
        return sum(line.total_minor for line in self.lines)

    @property
    def total_minor(self) -> int:
        return self.subtotal_minor + self.delivery_fee_minor

    @property
    def is_outside_radius(self) -> bool:
        return self.distance_km is not None and self.distance_km > self.provider.delivery_radius_km


def quote_cart(
    owner: User, provider_id: UUID, items: Mapping[UUID, int], address_id: UUID | None
) -> OrderQuote:
    return compute_quote(provider_id, items, get_address(owner, address_id) if address_id else None)


def compute_quote(
    provider_id: UUID, items: Mapping[UUID, int], address: Address | None
) -> OrderQuote:
    """`items` maps each product id to its quantity. Another provider's product is a 404."""
    provider = get_provider(provider_id)
    rows = db.session.scalars(
        select(Product)
        .where(Product.provider_id == provider_id, Product.id.in_(items))
        .options(joinedload(Product.cover))
    )
    products = {product.id: product for product in rows}
    if len(products) < len(items):
        raise NotFoundError
    return OrderQuote(
        provider=provider,
        lines=[QuoteLine(products[product_id], quantity) for product_id, quantity in items.items()],
        delivery_fee_minor=get_config().delivery_fee_minor,
        distance_km=compute_delivery_distance(provider, address) if address else None,
    )


def compute_delivery_distance(provider: Provider, address: Address) -> float:
    """Return kilometres to one decimal, so that the rule and the app use the same figure."""
    destination = (address.latitude, address.longitude)
    return round(compute_distance_km(get_provider_point(provider), destination), 1)
