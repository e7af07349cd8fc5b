"""Committed shops, addresses and orders, for the seed, the test controls and the tests."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID, uuid4

from dev import factories
from rifqa.accounts.models import Role, User
from rifqa.addresses.models import Address, AddressLabel
from rifqa.core.database import commit, db, insert_row
from rifqa.core.species import Species
from rifqa.core.state_machine import Actor
from rifqa.orders import checkout
from rifqa.orders.checkout import OrderRequest
from rifqa.orders.lifecycle import apply_order_action, lock_order
from rifqa.orders.models import Order
from rifqa.orders.quote import compute_quote
from rifqa.orders.transitions import OrderAction
from rifqa.payments.checkout import Checkout
from rifqa.payments.models import PaymentMethod
from rifqa.providers.models import Category, Product, ProductCategory, Provider
from rifqa.providers.service import refresh_listing
from rifqa.trips.lifecycle import apply_trip_action, get_provider_point, lock_trip
from rifqa.trips.transitions import TripAction

# The courier's actions that bring an accepted order's trip to each stage.
STAGE_ACTIONS = {
    "unassigned": [],
    "assigned": [TripAction.TAKE],
    "picked_up": [TripAction.TAKE, TripAction.PICK_UP],
    "delivered": [TripAction.TAKE, TripAction.PICK_UP, TripAction.DELIVER],
    "failed": [TripAction.TAKE, TripAction.PICK_UP, TripAction.FAIL],
}
FAILURE_REASON = "Nobody answered the door or the phone."


def create_courier(**attributes: Any) -> User:
    return factories.create_user(Role.COURIER, **{"name": "Yousef"} | attributes)


def create_shop(user: User | None = None, **attributes: Any) -> Provider:
    """Create an always-open shop in Riyadh. It is listed once it has a product."""
    defaults: dict[str, Any] = {
        "name": {"en": "Test Shop", "ar": "متجر الاختبار"},
        "category": Category.SHOP,
    }
    return factories.create_provider(user, **defaults | attributes)


def create_product(provider: Provider | None = None, **attributes: Any) -> Product:
    """Create a 40.00 product with a stock of 10."""
    defaults = {
        "title": {"en": "Salmon cat food", "ar": "طعام قطط بالسلمون"},
        "category": ProductCategory.FOOD,
        "species": Species.CAT,
        "price_minor": 4000,
        "stock": 10,
    }
    provider = provider or create_shop()
    product = insert_row(Product(provider_id=provider.id, **defaults | attributes))
    refresh_listing(provider)
    commit()
    return product


def create_address(owner: User, **attributes: Any) -> Address:
    """Create an address 2.5 km north of `factories.RIYADH`."""
    defaults = {
        "label": AddressLabel.HOME,
        "latitude": 24.71,
        "longitude": 46.72,
        "district": "Al Malaz",
        "building": "12 Jarir Street",
        "phone": "+966500000099",
    }
    return factories.save_row(Address(owner_id=owner.id, **defaults | attributes))


def place_order(
    owner: User, provider_id: UUID, items: Mapping[UUID, int], address: Address
) -> Order:
    """Credit the owner's wallet with the total, and pay for `items` from it."""
    total_minor = compute_quote(provider_id, items, address).total_minor
    factories.credit_wallet(owner, total_minor)
    payment = Checkout(PaymentMethod.WALLET, uuid4(), total_minor)
    order = lock_order(
        checkout.create_order(owner, OrderRequest(provider_id, items, address.id, payment))
    )
    commit()
    return order


def apply_shop_action(order: Order, action: OrderAction, reason: str | None = None) -> None:
    apply_order_action(lock_order(order.id), action, Actor.PROVIDER, reason)
    commit()


def apply_courier_action(order: Order, action: TripAction, courier: User) -> None:
    assert order.trip_id
    apply_trip_action(
        lock_trip(order.trip_id),
        action,
        Actor.COURIER,
        reason=FAILURE_REASON if action == TripAction.FAIL else None,
        courier=courier,
    )
    commit()


def create_order(
    owner: User | None = None,
    product: Product | None = None,
    stage: str = "placed",
    courier: User | None = None,
) -> Order:
    """Create a paid order of two of `product`. `stage` is "placed" or a key of STAGE_ACTIONS.

    The address is a new one, 2.2 km north of the shop.
    """
    owner, product = owner or factories.create_user(), product or create_product()
    latitude, longitude = get_provider_point(db.session.get_one(Provider, product.provider_id))
    address = create_address(owner, latitude=latitude + 0.02, longitude=longitude)
    order = place_order(owner, product.provider_id, {product.id: 2}, address)
    if stage != "placed":
        apply_shop_action(order, OrderAction.ACCEPT)
        for action in STAGE_ACTIONS[stage]:
            courier = courier or create_courier()
            apply_courier_action(order, action, courier)
    order = lock_order(order.id)
    commit()
    return order
