import pytest

from dev import factories, shop_factories
from rifqa.core.clock import get_now
from tests.support.api import ApiClient, get_error
from tests.support.moderation import REASON, get_purchase, list_audit_actions, list_ids


def assign(console, order, courier):
    body = {"courierId": str(courier.id), "reason": REASON}
    return console.post(f"/moderation/trips/{order.trip_id}/assign", body)


def cancel(console, order):
    return console.post(f"/moderation/trips/{order.trip_id}/cancel", {"reason": REASON})


def test_queues_hold_only_unassigned_and_failed_trips(console):
    unassigned, failed, _ = (
        shop_factories.create_order(stage=stage) for stage in ("unassigned", "failed", "assigned")
    )

    assert list_ids(console, "trips/unassigned") == [str(unassigned.trip_id)]
    assert list_ids(console, "trips/failed") == [str(failed.trip_id)]


@pytest.mark.parametrize("stage", ["unassigned", "failed"])
def test_assigned_trip_reaches_the_courier(console, stage):
    order, courier = shop_factories.create_order(stage=stage), shop_factories.create_courier()

    assign(console, order, courier)

    trip = ApiClient(courier).get(f"/trips/{order.trip_id}").json["trip"]
    assert (trip["status"], trip["courier"]["id"]) == ("assigned", str(courier.id))
    assert list_audit_actions(console) == {("assign_trip", REASON)}


def test_trip_is_not_assigned_to_an_owner_or_a_suspended_courier(console):
    order = shop_factories.create_order(stage="unassigned")
    users = [factories.create_user(), shop_factories.create_courier(suspended_at=get_now())]

    assert [assign(console, order, user).status_code for user in users] == [422, 422]


@pytest.mark.parametrize("stage", ["unassigned", "failed"])
def test_cancelling_a_trip_refunds_its_order_in_full(console, owner, owner_client, stage):
    order = shop_factories.create_order(owner, stage=stage)

    cancel(console, order)

    assert get_purchase(console, order.payment_id)["order"]["status"] == "cancelled"
    assert owner_client.get("/wallet").json["totalMinor"] == order.total_minor
    assert list_audit_actions(console) == {("cancel_trip", REASON)}


@pytest.mark.parametrize("stage", ["assigned", "picked_up", "delivered"])
def test_trip_that_a_courier_took_cannot_be_cancelled(console, stage):
    response = cancel(console, shop_factories.create_order(stage=stage))

    assert get_error(response) == (409, "action_not_allowed")
