"""A checkout that follows a failed attempt and an edit of the form."""

import pytest

from dev import factories
from tests.support.api import ApiClient, get_error
from tests.support.bookings import (
    START_AT,
    create_paid_booking,
    get_booking,
    request_booking,
)
from tests.support.money import list_notification_titles
from tests.support.processor import SERVER_ERROR


@pytest.fixture
def failed_booking(owner_client, service, processor):
    """An unpaid booking for which the processor returned no page."""
    processor.fail_next("create_charge", SERVER_ERROR)
    return {"id": request_booking(owner_client, service).json["details"]["purchaseId"]}


def test_edited_request_gets_the_slot_of_a_failed_attempt(owner_client, service, failed_booking):
    assert request_booking(owner_client, service, note="Edited").status_code == 201


def test_request_for_another_time_cancels_the_failed_attempt(owner_client, service, failed_booking):
    request_booking(owner_client, service, "2027-01-20T10:00:00+03:00")

    assert get_booking(owner_client, failed_booking)["status"] == "cancelled"


def test_replacement_notifies_nobody(owner, owner_client, service, failed_booking):
    request_booking(owner_client, service)

    assert list_notification_titles(owner.id) == []
    assert list_notification_titles(service.provider.user_id) == []


def test_refused_request_keeps_the_failed_attempt(owner_client, service, failed_booking):
    request_booking(owner_client, service, "2027-01-20T10:10:00+03:00")

    assert get_booking(owner_client, failed_booking)["status"] == "awaiting_payment"


def test_failed_attempt_still_holds_the_slot_against_another_owner(service, failed_booking):
    response = request_booking(ApiClient(factories.create_user()), service)

    assert get_error(response) == (409, "slot_taken")


def test_failed_attempt_counts_as_free_for_another_service(owner_client, service, failed_booking):
    longer_service = factories.create_service(service.provider, duration_minutes=90)
    query = {"serviceId": str(longer_service.id), "fromDate": "2027-01-12"}

    response = owner_client.get(f"/bookings/{failed_booking['id']}/availability", query=query)

    assert START_AT in response.json["items"][0]["startTimes"]


@pytest.mark.parametrize(("charge_status", "expected"), [("initiated", 201), ("pending", 409)])
def test_same_pet_and_start_replace_an_unpaid_booking_unless_it_is_under_review(
    owner_client, service, charges, charge_status, expected
):
    booking = request_booking(owner_client, service).json["booking"]
    charges.settle(booking["payment"]["id"], charge_status)
    pet_id = get_booking(owner_client, booking)["pet"]["id"]

    assert request_booking(owner_client, service, petId=pet_id).status_code == expected


def test_paid_booking_is_never_replaced(owner_client, service, charges):
    booking = create_paid_booking(owner_client, service, charges)

    response = request_booking(owner_client, service, petId=booking["pet"]["id"])

    assert get_error(response) == (409, "slot_taken")
