import pytest

from dev import factories, shop_factories
from rifqa.bookings.tasks import cancel_unassigned_transports, complete_finished_bookings
from rifqa.core.database import commit
from rifqa.trips.lifecycle import cancel_trip_with_refund
from rifqa.trips.models import Trip, TripStatus
from tests.support.api import ApiClient, run_job
from tests.support.bookings import (
    build_transport_options,
    create_confirmed_booking,
    create_paid_booking,
    create_transport_service,
    get_booking,
    get_booking_detail,
    parse_riyadh_time,
    perform_action,
    request_booking,
    reschedule_booking,
)
from tests.support.database import count_rows, reload_row
from tests.support.orders import perform_trip_action


@pytest.fixture
def service():
    """A 60.00 ride that can be cancelled until its start, so that only the pickup prevents it."""
    return create_transport_service(cancel_window_hours=0)


@pytest.fixture
def ride(owner, owner_client, service, charges):
    return create_confirmed_booking(
        owner_client, service, charges, **build_transport_options(owner)
    )


@pytest.fixture
def trip_id(owner_client, ride):
    return get_booking_detail(owner_client, ride)["tripId"]


@pytest.fixture
def courier_client():
    return ApiClient(shop_factories.create_courier())


@pytest.fixture
def picked_up_trip_id(courier_client, trip_id, clock):
    clock.move_to(parse_riyadh_time("12T17:00"))
    for action in ("take", "pick_up"):
        perform_trip_action(courier_client, trip_id, action)
    return trip_id


@pytest.mark.parametrize("field", ["pickupAddressId", "dropoffAddressId"])
def test_both_addresses_are_required(owner, owner_client, service, field):
    options = build_transport_options(owner) | {field: None}

    response = request_booking(owner_client, service, **options)

    assert response.json["fields"] == {field: {"code": "required"}}


def test_addresses_must_differ(owner, owner_client, service):
    address_id = str(shop_factories.create_address(owner).id)

    response = request_booking(
        owner_client, service, pickupAddressId=address_id, dropoffAddressId=address_id
    )

    assert response.json["fields"] == {"dropoffAddressId": {"code": "same_address"}}


def test_address_of_another_owner_is_not_found(owner_client, service):
    options = build_transport_options(factories.create_user())

    assert request_booking(owner_client, service, **options).status_code == 404


def test_pending_ride_has_no_trip(owner, owner_client, service, charges):
    create_paid_booking(owner_client, service, charges, **build_transport_options(owner))

    assert count_rows(Trip) == 0


def test_confirmation_creates_an_unassigned_trip(trip_id):
    trip = reload_row(Trip, trip_id)

    assert (trip.status, trip.dropoff["district"]) == (TripStatus.UNASSIGNED, "Al Olaya")


def test_confirmation_tells_the_owner_of_the_pickup(owner_client, ride):
    (notification,) = owner_client.get("/notifications").json["items"]

    assert "picked up" in notification["body"]


def test_delivery_completes_the_booking(owner_client, courier_client, ride, picked_up_trip_id):
    perform_trip_action(courier_client, picked_up_trip_id, "deliver")

    assert get_booking(owner_client, ride)["status"] == "completed"


def test_courier_share_comes_out_of_the_earning(provider_client, courier_client, picked_up_trip_id):
    perform_trip_action(courier_client, picked_up_trip_id, "deliver")

    balances = [client.get("/wallet").json for client in (provider_client, courier_client)]

    assert [balance["totalMinor"] for balance in balances] == [4500, 1500]


def test_provider_cannot_complete_a_ride(provider_client, ride, clock):
    clock.move_to(parse_riyadh_time("12T19:00"))

    assert get_booking(provider_client, ride)["allowedActions"] == ["cancel_by_provider"]


def test_ride_does_not_complete_automatically(owner_client, ride, picked_up_trip_id, clock):
    clock.move_to(parse_riyadh_time("15T12:00"))

    run_job(complete_finished_bookings)

    assert get_booking(owner_client, ride)["status"] == "confirmed"


def test_pickup_ends_cancelling_and_rescheduling(
    owner_client, provider_client, ride, picked_up_trip_id
):
    assert get_booking(owner_client, ride)["allowedActions"] == []
    assert get_booking(provider_client, ride)["allowedActions"] == []


@pytest.mark.parametrize(
    ("now", "expected"),
    [("12T17:29", ("confirmed", "none")), ("12T17:30", ("cancelled", "requested"))],
)
def test_ride_that_is_unassigned_at_its_start_is_refunded(owner_client, ride, clock, now, expected):
    clock.move_to(parse_riyadh_time(now))

    run_job(cancel_unassigned_transports)

    booking = get_booking(owner_client, ride)
    assert (booking["status"], booking["payment"]["refundStatus"]) == expected


def test_assigned_ride_outlasts_its_start(owner_client, courier_client, ride, trip_id, clock):
    perform_trip_action(courier_client, trip_id, "take")
    clock.move_to(parse_riyadh_time("12T17:30"))

    run_job(cancel_unassigned_transports)

    assert get_booking(owner_client, ride)["status"] == "confirmed"


def test_cancellation_cancels_the_trip(owner_client, ride, trip_id):
    perform_action(owner_client, ride, "cancel")

    assert reload_row(Trip, trip_id).status == TripStatus.CANCELLED


def test_rescheduled_ride_gets_a_new_trip(owner_client, provider_client, ride, trip_id):
    reschedule_booking(owner_client, ride, "2027-01-20T10:00:00+03:00")

    new_trip_id = perform_action(provider_client, ride, "accept").json["tripId"]

    assert reload_row(Trip, trip_id).status == TripStatus.CANCELLED
    assert reload_row(Trip, new_trip_id).scheduled_at == parse_riyadh_time("20T10:00")


def test_moderator_cancels_a_failed_trip_with_a_refund(
    owner_client, courier_client, ride, picked_up_trip_id
):
    perform_trip_action(courier_client, picked_up_trip_id, "fail", reason="Flat tyre")

    cancel_trip_with_refund(picked_up_trip_id, "No other courier")
    commit()

    booking = get_booking(owner_client, ride)
    assert (booking["status"], booking["payment"]["refundStatus"]) == ("cancelled", "requested")
