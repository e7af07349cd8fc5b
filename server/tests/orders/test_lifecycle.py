from datetime import timedelta
from functools import partial

import pytest

from dev import factories, shop_factories
from rifqa.notifications.models import Notification
from rifqa.orders.tasks import expire_unanswered_orders
from rifqa.wallet.ledger import get_balance
from tests.support.api import ApiClient, get_error, run_concurrently, run_job
from tests.support.database import count_rows, record_queries
from tests.support.orders import (
    create_card_order,
    create_shop_client,
    get_order,
    get_stock,
    perform_order_action,
)


@pytest.fixture
def product():
    return shop_factories.create_product()


@pytest.fixture
def shop_client(product):
    return create_shop_client(product.provider_id)


@pytest.fixture
def create_order(owner, product):
    return partial(shop_factories.create_order, owner, product)


def test_shop_is_notified_of_a_paid_order(create_order, shop_client):
    order = create_order()

    is_for_shop = Notification.user_id == shop_client.user.id
    assert count_rows(Notification, is_for_shop, Notification.target_id == order.id) == 1


def test_acceptance_creates_an_unassigned_trip(create_order, shop_client):
    order = perform_order_action(shop_client, create_order().id, "accept").json["order"]

    assert (order["status"], order["trip"]["status"]) == ("preparing", "unassigned")


def test_owner_cannot_accept(create_order, owner_client):
    response = perform_order_action(owner_client, create_order().id, "accept")

    assert get_error(response) == (409, "action_not_allowed")


def test_owner_cancellation_refunds_and_releases_stock(create_order, owner, owner_client, product):
    perform_order_action(owner_client, create_order().id, "cancel")

    assert (get_balance(owner.id).total_minor, get_stock(product)) == (9500, 10)


@pytest.mark.parametrize(("to_wallet", "expected_destination"), [(False, "card"), (True, "wallet")])
def test_owner_chooses_the_refund_destination(
    owner_client, product, charges, to_wallet, expected_destination
):
    order = create_card_order(owner_client, product, charges)

    response = perform_order_action(owner_client, order["id"], "cancel", refundToWallet=to_wallet)

    assert response.json["order"]["payment"]["refundDestination"] == expected_destination


def test_shop_cannot_choose_the_refund_destination(owner_client, shop_client, product, charges):
    order = create_card_order(owner_client, product, charges)

    response = perform_order_action(
        shop_client, order["id"], "decline", reason="Damaged", refundToWallet=True
    )

    assert response.json["order"]["payment"]["refundDestination"] == "card"


def test_owner_cannot_cancel_once_preparing(create_order, owner_client):
    response = perform_order_action(owner_client, create_order("unassigned").id, "cancel")

    assert get_error(response) == (409, "action_not_allowed")


def test_decline_requires_a_reason(create_order, shop_client):
    response = perform_order_action(shop_client, create_order().id, "decline")

    assert response.json["fields"] == {"reason": {"code": "required"}}


def test_shop_cancellation_cancels_the_trip_and_refunds(create_order, shop_client, product):
    order = perform_order_action(
        shop_client, create_order("assigned").id, "cancel_by_provider", reason="Damaged"
    ).json["order"]

    assert (order["trip"]["status"], order["payment"]["status"]) == ("cancelled", "refunded")
    assert get_stock(product) == 10


def test_shop_cannot_cancel_after_pickup(create_order, shop_client):
    response = perform_order_action(
        shop_client, create_order("picked_up").id, "cancel_by_provider", reason="Damaged"
    )

    assert get_error(response) == (409, "action_not_allowed")


@pytest.mark.parametrize(
    ("elapsed", "expected_statuses"),
    [
        (timedelta(hours=24, seconds=-1), ("placed", "succeeded")),
        (timedelta(hours=24), ("cancelled", "refunded")),
    ],
)
def test_unanswered_order_expires_after_24_hours(
    create_order, owner_client, clock, elapsed, expected_statuses
):
    order_id = create_order().id
    clock.shift(elapsed)

    run_job(expire_unanswered_orders)

    order = get_order(owner_client, order_id)
    assert (order["status"], order["payment"]["status"]) == expected_statuses


def test_shop_cannot_accept_at_the_deadline(create_order, shop_client, clock):
    order = create_order()
    clock.shift(timedelta(hours=24))

    assert perform_order_action(shop_client, order.id, "accept").status_code == 409


def test_simultaneous_cancellations_refund_and_release_once(
    create_order, owner, owner_client, shop_client, product, clock
):
    order = create_order()
    clock.shift(timedelta(hours=24))

    run_concurrently(
        [
            partial(perform_order_action, owner_client, order.id, "cancel"),
            partial(perform_order_action, shop_client, order.id, "decline", reason="Closed"),
            expire_unanswered_orders,
        ]
    )

    assert (get_balance(owner.id).total_minor, get_stock(product)) == (9500, 10)


def test_shop_earning_is_the_subtotal_and_is_held_for_72_hours(create_order, shop_client, clock):
    create_order("delivered")

    clock.shift(timedelta(hours=72, seconds=-1))
    assert get_balance(shop_client.user.id).pending_minor == 8000
    clock.shift(timedelta(seconds=1))
    assert get_balance(shop_client.user.id).withdrawable_minor == 8000


@pytest.mark.parametrize(("stage", "is_visible"), [("picked_up", True), ("delivered", False)])
def test_shop_sees_the_address_only_while_active(create_order, shop_client, stage, is_visible):
    detail = shop_client.get(f"/orders/{create_order(stage).id}").json

    assert (detail["address"] is not None) == is_visible


def test_another_owners_order_is_not_found(create_order):
    assert ApiClient(factories.create_user()).get(f"/orders/{create_order().id}").status_code == 404


def test_tabs_separate_active_and_delivered_orders(create_order, shop_client):
    expected_ids = {
        "upcoming": [str(create_order().id)],
        "past": [str(create_order("delivered").id)],
    }

    actual_ids = {
        tab: [view["order"]["id"] for view in shop_client.list_all_pages("/orders", tab=tab)]
        for tab in expected_ids
    }

    assert actual_ids == expected_ids


def test_list_query_count_is_constant(create_order, shop_client):
    query_counts = []
    for stage in ("placed", "assigned", "picked_up"):
        create_order(stage)
        with record_queries() as statements:
            shop_client.get("/orders")
        query_counts.append(len(statements))

    assert len(set(query_counts)) == 1
