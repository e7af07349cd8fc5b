from dev import shop_factories
from rifqa.accounts.models import User
from rifqa.core.database import db
from rifqa.providers.models import Product, Provider
from tests.support.api import ApiClient
from tests.support.bookings import build_checkout
from tests.support.database import reload_row


def build_cart(product, quantity=2):
    return {
        "providerId": str(product.provider_id),
        "items": [{"productId": str(product.id), "quantity": quantity}],
    }


def build_order_request(client, product, quantity=2, method="card", address=None):
    """Return a request at the quoted total, to `address` or to a new nearby one."""
    address = address or shop_factories.create_address(client.user)
    cart = build_cart(product, quantity) | {"addressId": str(address.id)}
    total_minor = client.post("/orders/quote", cart).json["totalMinor"]
    return cart | {"checkout": build_checkout(total_minor, method)}


def request_order(client, product, **options):
    return client.post("/orders", build_order_request(client, product, **options))


def create_card_order(client, product, charges):
    """Return the JSON of an order whose card charge is captured."""
    order = request_order(client, product).json["order"]
    charges.settle(order["payment"]["id"], "captured")
    return get_order(client, order["id"])


def get_order(client, order_id):
    return client.get(f"/orders/{order_id}").json["order"]


def perform_order_action(client, order_id, action, **body):
    return client.post(f"/orders/{order_id}/actions", {"action": action, **body})


def perform_trip_action(client, trip_id, action, **body):
    return client.post(f"/trips/{trip_id}/actions", {"action": action, **body})


def create_shop_client(provider_id):
    return ApiClient(db.session.get(User, db.session.get(Provider, provider_id).user_id))


def get_stock(product):
    return reload_row(Product, product.id).stock
