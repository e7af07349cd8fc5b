from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from dev import factories, shop_factories
from rifqa.core.clock import get_now
from rifqa.core.database import commit
from rifqa.core.errors import UnauthorizedError
from rifqa.trips.service import perform_action
from rifqa.trips.transitions import TripAction
from rifqa.wallet.ledger import get_balance
from tests.support.api import ApiClient, get_error, run_concurrently
from tests.support.orders import (
    create_shop_client,
    get_order,
    perform_order_action,
    perform_trip_action,
)

COURIER_PHONE = "+966500000098"


@pytest.fixture
def courier_client():
    return ApiClient(shop_factories.create_courier(phone=COURIER_PHONE))


@pytest.fixture
def create_order(owner, courier_client):
    return lambda stage: shop_factories.create_order(owner, None, stage, courier_client.user)


def create_trip_at(latitude):
    point = {"latitude": latitude, "longitude": factories.RIYADH["longitude"]}
    shop = shop_factories.create_shop(**point)
    order = shop_factories.create_order(None, shop_factories.create_product(shop), "unassigned")
    return str(order.trip_id)


def test_available_trips_are_within_30_km_and_nearest_first(courier_client):
    farther_id, nearer_id = create_trip_at(24.9), create_trip_at(24.7)
    create_trip_at(25.0)

    items = courier_client.get("/trips/available", query=factories.RIYADH).json["items"]

    assert [item["trip"]["id"] for item in items] == [nearer_id, farther_id]


def test_taken_trip_is_not_available(create_order, courier_client):
    create_order("assigned")

    assert courier_client.get("/trips/available", query=factories.RIYADH).json["items"] == []


@pytest.mark.parametrize("courier_count", [2, 10])
def test_couriers_who_take_one_trip_at_once_give_one_winner(create_order, courier_count):
    trip_id = create_order("unassigned").trip_id
    clients = [ApiClient(shop_factories.create_courier()) for _ in range(courier_count)]

    responses = run_concurrently(
        [partial(perform_trip_action, client, trip_id, "take") for client in clients]
    )

    outcomes = Counter(response.json.get("code", "taken") for response in responses)
    assert outcomes == {"taken": 1, "trip_taken": courier_count - 1}


@pytest.mark.parametrize(
    ("stage", "action"),
    [
        ("unassigned", "take"),
        ("assigned", "release"),
        ("assigned", "pick_up"),
        ("picked_up", "deliver"),
        ("picked_up", "fail"),
    ],
)
def test_repeated_tap_is_recorded_once(create_order, courier_client, stage, action):
    trip_id = create_order(stage).trip_id

    responses = run_concurrently(
        [partial(perform_trip_action, courier_client, trip_id, action, reason="No answer")] * 2
    )

    timelines = [[event["action"] for event in response.json["timeline"]] for response in responses]
    assert [timeline.count(action) for timeline in timelines] == [1, 1]


def test_pickup_sends_the_order_out_for_delivery(create_order, courier_client, owner_client):
    order = create_order("assigned")

    perform_trip_action(courier_client, order.trip_id, "pick_up")

    assert get_order(owner_client, order.id)["status"] == "out_for_delivery"


def test_delivery_completes_the_order_and_pays_the_courier(
    create_order, courier_client, owner_client
):
    order = create_order("picked_up")

    perform_trip_action(courier_client, order.trip_id, "deliver")

    assert get_order(owner_client, order.id)["status"] == "delivered"
    assert get_balance(courier_client.user.id).pending_minor == 1500


@pytest.mark.parametrize(
    ("stage", "action"),
    [
        ("unassigned", "pick_up"),
        ("assigned", "deliver"),
        ("assigned", "assign"),
        ("assigned", "cancel"),
        ("picked_up", "release"),
        ("delivered", "fail"),
        ("failed", "deliver"),
    ],
)
def test_action_out_of_sequence_is_refused(create_order, courier_client, stage, action):
    response = perform_trip_action(courier_client, create_order(stage).trip_id, action, reason="x")

    assert get_error(response) == (409, "action_not_allowed")


def test_another_courier_cannot_deliver(create_order):
    other_client = ApiClient(shop_factories.create_courier())

    response = perform_trip_action(other_client, create_order("picked_up").trip_id, "deliver")

    assert response.status_code == 404


@pytest.mark.parametrize("column_name", ["suspended_at", "deleted_at"])
def test_account_closed_after_authentication_cannot_take_a_trip(create_order, column_name):
    trip_id = create_order("unassigned").trip_id
    courier = shop_factories.create_courier(**{column_name: get_now()})

    with pytest.raises(UnauthorizedError):
        perform_action(courier, trip_id, TripAction.TAKE, reason=None)


def test_released_trip_can_be_taken_by_another_courier(create_order, courier_client):
    trip_id = create_order("assigned").trip_id
    perform_trip_action(courier_client, trip_id, "release")

    response = perform_trip_action(
        ApiClient(shop_factories.create_courier(name="Majed")), trip_id, "take"
    )

    assert response.json["trip"]["courier"]["name"] == "Majed"


def test_failure_requires_a_reason(create_order, courier_client):
    response = perform_trip_action(courier_client, create_order("picked_up").trip_id, "fail")

    assert response.json["fields"] == {"reason": {"code": "required"}}


@pytest.mark.parametrize(("lead_minutes", "expected_status"), [(121, 409), (120, 200)])
def test_scheduled_pickup_opens_two_hours_early(
    create_order, courier_client, lead_minutes, expected_status
):
    trip = create_order("assigned").trip
    trip.scheduled_at = get_now() + timedelta(minutes=lead_minutes)
    commit()

    assert perform_trip_action(courier_client, trip.id, "pick_up").status_code == expected_status


def test_pickup_and_shop_cancellation_at_once_give_one_outcome(
    create_order, courier_client, owner_client
):
    order = create_order("assigned")
    shop_client = create_shop_client(order.provider_id)

    run_concurrently(
        [
            partial(perform_trip_action, courier_client, order.trip_id, "pick_up"),
            partial(perform_order_action, shop_client, order.id, "cancel_by_provider", reason="x"),
        ]
    )

    result = get_order(owner_client, order.id)
    assert (result["status"], result["trip"]["status"], result["payment"]["status"]) in [
        ("out_for_delivery", "picked_up", "succeeded"),
        ("cancelled", "cancelled", "refunded"),
    ]


@pytest.mark.parametrize(
    ("stage", "is_visible"),
    [
        ("unassigned", False),
        ("assigned", True),
        ("picked_up", True),
        ("delivered", False),
        ("failed", False),
    ],
)
def test_courier_sees_the_address_only_while_active(
    create_order, courier_client, stage, is_visible
):
    order = create_order(stage)

    body = courier_client.get(f"/trips/{order.trip_id}").text

    assert [order.address[key] in body for key in ("building", "phone")] == [is_visible] * 2


@pytest.mark.parametrize(
    ("stage", "expected_phone"), [("picked_up", COURIER_PHONE), ("delivered", None)]
)
def test_owner_sees_the_couriers_phone_only_while_active(
    create_order, owner_client, stage, expected_phone
):
    detail = owner_client.get(f"/trips/{create_order(stage).trip_id}").json

    assert detail["contacts"]["courierPhone"] == expected_phone


def test_unrelated_users_do_not_find_the_trip(create_order):
    trip_id = create_order("assigned").trip_id
    clients = [
        ApiClient(factories.create_user()),
        ApiClient(shop_factories.create_courier()),
        create_shop_client(shop_factories.create_shop().id),
    ]

    assert [client.get(f"/trips/{trip_id}").status_code for client in clients] == [404] * 3


def test_lists_separate_assigned_and_past_trips(create_order, courier_client):
    active_id, past_id = (str(create_order(stage).trip_id) for stage in ("picked_up", "delivered"))

    assigned = courier_client.list_all_pages("/trips/assigned")
    past = courier_client.list_all_pages("/trips/past")

    assert [view["trip"]["id"] for view in assigned] == [active_id]
    assert [trip["id"] for trip in past] == [past_id]


def test_summary_starts_a_new_day_at_local_midnight(create_order, courier_client, clock):
    create_order("delivered")
    clock.shift(timedelta(hours=12))
    create_order("delivered")

    summary = courier_client.get("/trips/summary").json

    assert [summary[key] for key in ("deliveredCount", "todayCount", "todayEarningMinor")] == [
        2,
        1,
        1500,
    ]


def test_only_the_owner_sees_the_payment(create_order, owner_client, courier_client):
    path = f"/trips/{create_order('assigned').trip_id}"

    assert owner_client.get(path).json["payment"]["amountMinor"] == 9500
    assert courier_client.get(path).json["payment"] is None
