from datetime import datetime

import pytest

from rifqa.bookings.tasks import decline_unanswered_bookings
from rifqa.payments.refunds import process_refunds
from tests.support.api import get_error, run_job
from tests.support.bookings import (
    create_paid_booking,
    get_booking,
    perform_action,
    request_booking,
)


def test_provider_does_not_see_an_unpaid_booking(owner_client, provider_client, service):
    booking = request_booking(owner_client, service).json["booking"]

    response = provider_client.get(f"/bookings/{booking['id']}")

    assert response.status_code == 404


def test_provider_accepts_a_request(owner_client, provider_client, pending_booking):
    perform_action(provider_client, pending_booking, "accept")

    assert get_booking(owner_client, pending_booking)["status"] == "confirmed"


def test_owner_cannot_accept(owner_client, pending_booking):
    response = perform_action(owner_client, pending_booking, "accept")

    assert get_error(response) == (409, "action_not_allowed")


def test_decline_refunds_the_card_in_full(owner_client, provider_client, pending_booking, charges):
    perform_action(provider_client, pending_booking, "decline")
    run_job(process_refunds)

    assert get_booking(owner_client, pending_booking)["payment"]["refundStatus"] == "refunded"
    assert [(charge["status"], charge["amount_minor"]) for charge in charges.list_all()] == [
        ("refunded", 20_500)
    ]


def test_decline_releases_the_slot(owner_client, provider_client, service, pending_booking):
    perform_action(provider_client, pending_booking, "decline")

    assert request_booking(owner_client, service).status_code == 201


@pytest.mark.parametrize(
    ("start_at", "job_time", "expected_status"),
    [
        ("2027-01-12T17:30", "2027-01-11T17:29", "pending"),
        ("2027-01-12T17:30", "2027-01-11T17:30", "declined"),
        ("2027-01-10T21:00", "2027-01-10T20:44", "pending"),
        ("2027-01-10T21:00", "2027-01-10T20:45", "declined"),
    ],
)
def test_unanswered_request_is_declined_at_its_deadline(
    owner_client, service, charges, clock, start_at, job_time, expected_status
):
    clock.move_to(datetime.fromisoformat("2027-01-10T18:00+03:00"))
    booking = create_paid_booking(owner_client, service, charges, f"{start_at}:00+03:00")
    clock.move_to(datetime.fromisoformat(f"{job_time}+03:00"))

    run_job(decline_unanswered_bookings)

    assert get_booking(owner_client, booking)["status"] == expected_status


def test_request_cannot_be_accepted_at_its_deadline(provider_client, pending_booking, clock):
    clock.move_to(datetime.fromisoformat(pending_booking["responseDeadline"]))

    response = perform_action(provider_client, pending_booking, "accept")

    assert get_error(response) == (409, "action_not_allowed")
