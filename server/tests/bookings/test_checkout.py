from collections import Counter
from functools import partial

import pytest

from dev import factories
from rifqa.bookings.models import Booking
from rifqa.core.database import commit
from rifqa.scheduling.availability import list_active_resources
from tests.support.api import ApiClient, get_error, run_concurrently
from tests.support.bookings import (
    build_booking_request,
    build_checkout,
    create_paid_booking,
    get_booking,
    request_booking,
)
from tests.support.database import count_rows


def request_concurrently(service, owner_count):
    clients = [ApiClient(factories.create_user()) for _ in range(owner_count)]
    responses = run_concurrently(
        [
            partial(client.post, "/bookings", build_booking_request(client, service))
            for client in clients
        ]
    )
    return Counter(response.json.get("code", "booked") for response in responses)


def test_premium_quote_has_the_discount(owner, owner_client):
    factories.grant_premium(owner)

    price = owner_client.get(f"/services/{factories.create_service().id}/quote").json["price"]

    assert (price["discountMinor"], price["totalMinor"]) == (2000, 18_500)


def test_captured_charge_makes_the_booking_pending(owner_client, charges):
    booking = create_paid_booking(owner_client, factories.create_service(), charges)

    assert (booking["status"], booking["payment"]["status"]) == ("pending", "succeeded")


def test_fifty_requests_for_one_slot_give_one_booking():
    assert request_concurrently(factories.create_service(), 50) == {"booked": 1, "slot_taken": 49}


def test_three_vets_take_three_of_four_requests(charges):
    service = factories.create_service(factories.create_provider(staff_count=3))

    assert request_concurrently(service, 4) == {"booked": 3, "slot_taken": 1}
    assert len(charges.list_all()) == 3


@pytest.mark.parametrize(("clock_time", "expected_status"), [("11:00", 409), ("11:30", 201)])
def test_booking_occupies_its_whole_duration(owner_client, charges, clock_time, expected_status):
    service = factories.create_service(duration_minutes=90)
    create_paid_booking(owner_client, service, charges, "2027-01-12T10:00:00+03:00")

    response = request_booking(owner_client, service, f"2027-01-12T{clock_time}:00+03:00")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "start_at",
    ["2027-01-12T10:10:00+03:00", "2027-01-10T12:30:00+03:00", "2027-06-01T10:00:00+03:00"],
)
def test_start_that_is_not_offered_is_refused(owner_client, start_at):
    response = request_booking(owner_client, factories.create_service(), start_at)

    assert get_error(response) == (409, "slot_unavailable")


def test_double_tap_gives_one_booking_and_one_charge(owner_client, charges):
    request = build_booking_request(owner_client, factories.create_service())

    run_concurrently([partial(owner_client.post, "/bookings", request)] * 2)

    assert (count_rows(Booking), len(charges.list_all())) == (1, 1)


def test_changed_price_returns_the_new_quote(owner_client):
    response = request_booking(
        owner_client, factories.create_service(), checkout=build_checkout(100)
    )

    assert get_error(response) == (409, "price_changed")
    assert response.json["details"]["quote"]["price"]["totalMinor"] == 20_500


def test_service_refuses_another_species(owner_client):
    response = request_booking(owner_client, factories.create_service(species=["dog"]))

    assert response.json["fields"] == {"petId": {"code": "species_not_accepted"}}


def test_fourth_unpaid_hold_is_refused(owner_client):
    service = factories.create_service(factories.create_provider(staff_count=4))

    responses = [request_booking(owner_client, service) for _ in range(4)]

    assert get_error(responses[-1]) == (409, "too_many_unpaid_bookings")


def test_wallet_pays_at_once(owner, owner_client):
    factories.credit_wallet(owner, 25_000)

    booking = request_booking(owner_client, factories.create_service(), method="wallet").json[
        "booking"
    ]

    assert (booking["status"], owner_client.get("/wallet").json["totalMinor"]) == ("pending", 4500)


def test_booking_keeps_its_snapshot_after_a_service_edit(owner_client, service, pending_booking):
    service.price_minor, service.title = 30_000, {"en": "Renamed"}
    commit()

    booking = get_booking(owner_client, pending_booking)

    assert (booking["title"], booking["totalMinor"]) == ("General check-up", 20_500)


def test_chosen_staff_member_is_booked(owner_client):
    provider = factories.create_provider(staff_count=2)
    resource_id = str(list_active_resources(provider.id)[1].id)

    response = request_booking(
        owner_client, factories.create_service(provider), resourceId=resource_id
    )

    assert response.json["booking"]["resource"]["id"] == resource_id


def test_busy_staff_member_is_not_replaced_by_a_free_one(owner_client):
    service = factories.create_service(factories.create_provider(staff_count=2))
    resource_id = request_booking(owner_client, service).json["booking"]["resource"]["id"]

    response = request_booking(owner_client, service, resourceId=resource_id)

    assert get_error(response) == (409, "slot_taken")


def test_pet_of_another_owner_is_not_found(owner_client, service):
    pet = factories.create_pet(factories.create_user())

    assert request_booking(owner_client, service, petId=str(pet.id)).status_code == 404


def test_declined_card_releases_the_slot_for_a_new_attempt(owner_client, service, charges):
    booking = request_booking(owner_client, service).json["booking"]
    charges.settle(booking["payment"]["id"], "declined")

    assert get_booking(owner_client, booking)["status"] == "cancelled"
    assert request_booking(owner_client, service).status_code == 201
