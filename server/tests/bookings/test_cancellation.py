from functools import partial

import pytest

from dev import factories
from rifqa.bookings.tasks import decline_unanswered_bookings
from tests.support.api import get_error, run_concurrently, run_job
from tests.support.bookings import (
    get_booking,
    get_booking_detail,
    parse_riyadh_time,
    perform_action,
    request_booking,
)


@pytest.mark.parametrize(("now", "expected_status"), [("11T17:29:59", 200), ("11T17:30", 409)])
def test_owner_cancels_only_before_the_deadline(
    owner_client, confirmed_booking, clock, now, expected_status
):
    clock.move_to(parse_riyadh_time(now))

    assert perform_action(owner_client, confirmed_booking, "cancel").status_code == expected_status


def test_owner_has_no_action_after_the_deadline(owner_client, confirmed_booking, clock):
    clock.move_to(parse_riyadh_time("11T17:30"))

    assert get_booking(owner_client, confirmed_booking)["allowedActions"] == []


def test_cancellation_requests_a_card_refund(owner_client, confirmed_booking):
    payment = perform_action(owner_client, confirmed_booking, "cancel").json["booking"]["payment"]

    assert (payment["refundStatus"], payment["refundDestination"]) == ("requested", "card")


def test_cancellation_releases_the_slot(owner_client, service, confirmed_booking):
    perform_action(owner_client, confirmed_booking, "cancel")

    assert request_booking(owner_client, service).status_code == 201


def test_request_can_be_withdrawn_after_the_cancellation_deadline(owner, owner_client, service):
    factories.credit_wallet(owner, 20_500)
    response = request_booking(owner_client, service, "2027-01-10T21:00:00+03:00", method="wallet")

    perform_action(owner_client, response.json["booking"], "cancel_request")

    assert owner_client.get("/wallet").json["totalMinor"] == 20_500


def test_cancelling_an_unpaid_booking_fails_its_payment(owner_client, service):
    booking = request_booking(owner_client, service).json["booking"]

    payment = perform_action(owner_client, booking, "cancel_request").json["booking"]["payment"]

    assert (payment["status"], payment["refundStatus"]) == ("failed", "none")


def test_provider_cancellation_needs_a_reason(provider_client, confirmed_booking):
    response = perform_action(provider_client, confirmed_booking, "cancel_by_provider")

    assert response.json["fields"] == {"reason": {"code": "required"}}


def test_provider_cancellation_refunds_after_the_deadline(
    provider_client, confirmed_booking, clock
):
    clock.move_to(parse_riyadh_time("12T17:00"))

    response = perform_action(
        provider_client, confirmed_booking, "cancel_by_provider", reason="Ill"
    )

    assert response.json["booking"]["payment"]["refundStatus"] == "requested"


def test_provider_cannot_redirect_the_refund(provider_client, pending_booking):
    response = perform_action(provider_client, pending_booking, "decline", refundToWallet=True)

    assert response.json["booking"]["payment"]["refundDestination"] == "card"


@pytest.mark.parametrize("action", ["cancel_by_platform", "cancel_unassigned", "deliver"])
def test_provider_cannot_take_a_system_action(provider_client, confirmed_booking, action):
    response = perform_action(provider_client, confirmed_booking, action)

    assert get_error(response) == (409, "action_not_allowed")


def test_withdrawal_decline_and_auto_decline_credit_the_wallet_once(
    owner, owner_client, provider_client, service, clock
):
    factories.credit_wallet(owner, 20_500)
    booking = request_booking(owner_client, service, method="wallet").json["booking"]
    clock.move_to(parse_riyadh_time("11T17:30"))

    run_concurrently(
        [
            partial(perform_action, owner_client, booking, "cancel_request"),
            partial(perform_action, provider_client, booking, "decline"),
            partial(run_job, decline_unanswered_bookings),
        ]
    )

    _payment_event, *later_events = get_booking_detail(owner_client, booking)["timeline"]
    assert len(later_events) == 1
    assert owner_client.get("/wallet").json["totalMinor"] == 20_500
