from random import randrange
from typing import Any

from flask import Blueprint, request

from dev import shop_factories
from rifqa.accounts.models import User
from rifqa.core.database import RecordT, db
from rifqa.providers.models import Product

blueprint = Blueprint("orders", __name__)


def find_row(model: type[RecordT], row_id: str | None) -> RecordT | None:
    return db.session.get_one(model, row_id) if row_id else None


@blueprint.post("/shops")
def create_test_shop() -> dict[str, Any]:
    """Create a shop for `userId`, with one product for each attribute set in `products`."""
    body = request.get_json()
    shop = shop_factories.create_shop(find_row(User, body.get("userId")), **body.get("shop", {}))
    products = [
        shop_factories.create_product(shop, **attributes)
        for attributes in body.get("products", [{}])
    ]
    return {"providerId": shop.id, "productIds": [product.id for product in products]}


@blueprint.post("/addresses")
def create_test_address() -> dict[str, Any]:
    body = request.get_json()
    owner = db.session.get_one(User, body["ownerId"])
    return {"addressId": shop_factories.create_address(owner, **body.get("address", {})).id}


@blueprint.post("/orders")
def create_test_order() -> dict[str, Any]:
    """Create a paid order at `stage`. An omitted owner, product or courier is created."""
    body = request.get_json()
    order = shop_factories.create_order(
        find_row(User, body.get("ownerId")),
        find_row(Product, body.get("productId")),
        body.get("stage", "placed"),
        find_row(User, body.get("courierId")),
    )
    return {"orderId": order.id, "tripId": order.trip_id, "paymentId": order.payment_id}


@blueprint.post("/couriers")
def create_test_courier() -> dict[str, Any]:
    """Create a courier with a random phone number, which is their sign-in identifier."""
    courier = shop_factories.create_courier(phone=f"+96655{randrange(10**7):07}")
    return {"identifier": courier.phone}
