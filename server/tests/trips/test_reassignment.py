import pytest

from dev import factories, shop_factories
from rifqa.core.clock import get_now
from rifqa.core.database import commit
from rifqa.core.errors import ConflictError, InvalidFieldError
from rifqa.trips.lifecycle import assign_trip, cancel_trip_with_refund
from rifqa.wallet.ledger import get_balance
from tests.support.api import ApiClient
from tests.support.orders import get_order, get_stock, perform_trip_action


def test_reassigned_trip_pays_only_the_courier_who_delivers(owner, owner_client):
    first_courier, second_courier = shop_factories.create_courier(), shop_factories.create_courier()
    order = shop_factories.create_order(owner, stage="failed", courier=first_courier)
    assign_trip(order.trip_id, second_courier.id)
    commit()

    for action in ("pick_up", "deliver"):
        perform_trip_action(ApiClient(second_courier), order.trip_id, action)

    assert get_order(owner_client, order.id)["status"] == "delivered"
    assert [get_balance(user.id).total_minor for user in (first_courier, second_courier)] == [
        0,
        1500,
    ]


def test_failure_reason_is_hidden_from_a_courier_without_the_trip():
    trip_id = shop_factories.create_order(stage="failed").trip_id
    courier = shop_factories.create_courier()
    assign_trip(trip_id, courier.id)
    commit()

    response = perform_trip_action(ApiClient(courier), trip_id, "release")

    assert {event["reason"] for event in response.json["timeline"]} == {None}


def test_trip_cannot_be_assigned_to_an_owner():
    order = shop_factories.create_order(stage="unassigned")

    with pytest.raises(InvalidFieldError):
        assign_trip(order.trip_id, factories.create_user().id)


def test_trip_cannot_be_assigned_to_a_suspended_courier():
    order = shop_factories.create_order(stage="unassigned")

    with pytest.raises(InvalidFieldError):
        assign_trip(order.trip_id, shop_factories.create_courier(suspended_at=get_now()).id)


def test_cancelling_a_failed_trip_refunds_the_order(owner, owner_client):
    order = shop_factories.create_order(owner, stage="failed")

    cancel_trip_with_refund(order.trip_id, "Unreachable")
    commit()

    result = get_order(owner_client, order.id)
    assert (result["status"], result["trip"]["status"]) == ("cancelled", "cancelled")
    assert get_balance(owner.id).total_minor == 9500


@pytest.mark.parametrize(("stage", "expected_stock"), [("unassigned", 10), ("failed", 8)])
def test_cancellation_releases_only_stock_that_is_at_the_shop(stage, expected_stock):
    product = shop_factories.create_product()
    order = shop_factories.create_order(product=product, stage=stage)

    cancel_trip_with_refund(order.trip_id, "No courier")
    commit()

    assert get_stock(product) == expected_stock


def test_delivered_trip_cannot_be_cancelled():
    order = shop_factories.create_order(stage="delivered")

    with pytest.raises(ConflictError):
        cancel_trip_with_refund(order.trip_id, "Too late")
