from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from dev import factories, shop_factories
from rifqa.core.database import commit
from rifqa.orders.models import Order
from rifqa.payments.tasks import expire_checkouts
from tests.support.api import ApiClient, get_error, run_concurrently, run_job
from tests.support.database import count_rows
from tests.support.orders import (
    build_cart,
    build_order_request,
    create_card_order,
    create_shop_client,
    get_order,
    get_stock,
    request_order,
)


@pytest.fixture
def product():
    return shop_factories.create_product()


def create_distant_address(owner):
    return shop_factories.create_address(owner, latitude=24.9, longitude=46.72185)


def test_quote_adds_the_delivery_fee_and_no_discount(owner, owner_client, product):
    factories.grant_premium(owner)

    quote = owner_client.post("/orders/quote", build_cart(product)).json

    assert [quote["subtotalMinor"], quote["deliveryFeeMinor"], quote["totalMinor"]] == [
        8000,
        1500,
        9500,
    ]


@pytest.mark.parametrize(
    ("attributes", "expected_availability"),
    [
        ({"stock": 2}, "available"),
        ({"stock": 1}, "insufficient_stock"),
        ({"stock": 0}, "sold_out"),
        ({"is_active": False}, "discontinued"),
    ],
)
def test_quote_reports_availability(owner_client, attributes, expected_availability):
    cart = build_cart(shop_factories.create_product(**attributes))

    quote = owner_client.post("/orders/quote", cart).json

    assert quote["lines"][0]["availability"] == expected_availability


def test_quote_reports_an_address_outside_the_radius(owner, owner_client, product):
    cart = build_cart(product) | {"addressId": str(create_distant_address(owner).id)}

    quote = owner_client.post("/orders/quote", cart).json

    assert (quote["isOutsideRadius"], quote["distanceKm"]) == (True, 23.6)


def test_captured_charge_places_the_order(owner_client, product, charges):
    order = create_card_order(owner_client, product, charges)

    assert (order["status"], order["payment"]["status"]) == ("placed", "succeeded")


def test_wallet_pays_at_once(owner, owner_client, product):
    factories.credit_wallet(owner, 10_000)

    order = request_order(owner_client, product, method="wallet").json["order"]

    assert (order["status"], owner_client.get("/wallet").json["totalMinor"]) == ("placed", 500)


def test_insufficient_wallet_reserves_no_stock(owner_client, product):
    response = request_order(owner_client, product, method="wallet")

    assert (get_error(response), get_stock(product)) == ((409, "insufficient_balance"), 10)


def test_unpaid_order_reserves_stock(owner_client, product):
    request_order(owner_client, product)

    assert get_stock(product) == 8


def test_shop_does_not_see_an_unpaid_order(owner_client, product):
    order = request_order(owner_client, product).json["order"]

    assert create_shop_client(product.provider_id).get(f"/orders/{order['id']}").status_code == 404


@pytest.mark.parametrize("owner_count", [2, 20])
def test_simultaneous_checkouts_of_the_last_item_give_one_order(charges, owner_count):
    product = shop_factories.create_product(stock=1)
    clients = [ApiClient(factories.create_user()) for _ in range(owner_count)]

    responses = run_concurrently(
        [
            partial(client.post, "/orders", build_order_request(client, product, quantity=1))
            for client in clients
        ]
    )

    outcomes = Counter(response.json.get("code", "ordered") for response in responses)
    assert outcomes == {"ordered": 1, "item_unavailable": owner_count - 1}
    assert (len(charges.list_all()), get_stock(product)) == (1, 0)


def test_double_tap_gives_one_order_and_one_charge(owner_client, product, charges):
    request = build_order_request(owner_client, product)

    run_concurrently([partial(owner_client.post, "/orders", request)] * 2)

    assert (count_rows(Order), len(charges.list_all()), get_stock(product)) == (1, 1, 8)


def test_changed_price_is_refused_with_the_new_quote(owner_client, product, charges):
    request = build_order_request(owner_client, product)
    product.price_minor = 4500
    commit()

    response = owner_client.post("/orders", request)

    assert get_error(response) == (409, "price_changed")
    assert (response.json["details"]["quote"]["totalMinor"], charges.list_all()) == (10_500, [])


def test_address_outside_the_radius_is_refused(owner, owner_client, product):
    response = request_order(owner_client, product, address=create_distant_address(owner))

    assert get_error(response) == (409, "outside_delivery_radius")


def test_unlisted_shop_is_refused(owner_client):
    product = shop_factories.create_product(shop_factories.create_shop(is_active=False))

    assert get_error(request_order(owner_client, product)) == (409, "shop_unavailable")


def test_another_owners_address_is_refused(owner_client, product):
    address = shop_factories.create_address(factories.create_user())
    request = build_order_request(owner_client, product) | {"addressId": str(address.id)}

    assert owner_client.post("/orders", request).status_code == 404


def test_cart_with_another_shops_product_is_refused(owner_client, product):
    cart = build_cart(product)
    cart["items"] += build_cart(shop_factories.create_product())["items"]

    assert owner_client.post("/orders/quote", cart).status_code == 404


def test_cart_with_a_repeated_product_is_refused(owner_client, product):
    cart = build_cart(product)
    cart["items"] *= 2

    assert owner_client.post("/orders/quote", cart).json["fields"] == {"items": {"code": "invalid"}}


def test_fourth_unpaid_order_is_refused(owner_client, product):
    responses = [request_order(owner_client, product) for _ in range(4)]

    assert get_error(responses[-1]) == (409, "too_many_unpaid_orders")


def test_declined_card_cancels_the_order_and_releases_stock(owner_client, product, charges):
    order = request_order(owner_client, product).json["order"]

    charges.settle(order["payment"]["id"], "declined")

    assert (get_order(owner_client, order["id"])["status"], get_stock(product)) == ("cancelled", 10)


def test_abandoned_checkout_releases_stock(owner_client, product, clock):
    request_order(owner_client, product)
    clock.shift(timedelta(minutes=15))

    run_job(expire_checkouts)

    assert get_stock(product) == 10


def test_order_keeps_its_price_after_a_product_edit(owner_client, product, charges):
    order = create_card_order(owner_client, product, charges)
    product.price_minor = 9900
    commit()

    assert get_order(owner_client, order["id"])["items"][0]["unitPriceMinor"] == 4000
