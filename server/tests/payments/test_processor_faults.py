from datetime import timedelta

import pytest

from dev import factories
from rifqa.bookings.models import Booking
from rifqa.payments.refunds import process_refunds
from rifqa.payments.tasks import expire_checkouts, review_payments
from tests.support.api import get_error, run_job
from tests.support.bookings import (
    build_booking_request,
    create_paid_booking,
    get_booking,
    perform_action,
    request_booking,
)
from tests.support.database import count_rows
from tests.support.money import get_balance, list_charge_statuses, reload_payment
from tests.support.processor import FAULTS

with_each_fault = pytest.mark.parametrize("fault", FAULTS, ids=str)


@with_each_fault
def test_retry_after_a_failed_creation_gives_one_charge(
    owner_client, service, charges, processor, fault
):
    request = build_booking_request(owner_client, service)
    processor.fail_next("create_charge", fault)

    first_response = owner_client.post("/bookings", request)
    second_response = owner_client.post("/bookings", request)

    assert get_error(first_response) == (503, "processor_unavailable")
    assert second_response.json["booking"]["payment"]["checkoutUrl"]
    assert (count_rows(Booking), len(charges.list_all())) == (1, 1)


@with_each_fault
def test_wallet_pays_after_a_failed_creation(owner, owner_client, service, processor, fault):
    factories.credit_wallet(owner, 30_000)
    request = build_booking_request(owner_client, service)
    processor.fail_next("create_charge", fault)
    owner_client.post("/bookings", request)
    request["checkout"]["method"] = "wallet"

    booking = owner_client.post("/bookings", request).json["booking"]

    assert (booking["status"], booking["payment"]["checkoutUrl"]) == ("pending", None)
    assert (count_rows(Booking), get_balance(owner_client)[0]) == (1, 9500)


def test_wallet_cannot_replace_a_card_whose_page_was_returned(owner, owner_client, service):
    factories.credit_wallet(owner, 30_000)
    request = build_booking_request(owner_client, service)
    owner_client.post("/bookings", request)
    request["checkout"]["method"] = "wallet"

    booking = owner_client.post("/bookings", request).json["booking"]

    assert (booking["payment"]["method"], get_balance(owner_client)[0]) == ("card", 30_000)


def test_paying_again_after_a_lost_capture_gives_one_charge(owner_client, service, charges):
    request = build_booking_request(owner_client, service)
    payment_id = owner_client.post("/bookings", request).json["booking"]["payment"]["id"]
    charges.settle(payment_id, "captured")

    booking = owner_client.post("/bookings", request).json["booking"]

    assert booking["status"] == "pending"
    assert (count_rows(Booking), list_charge_statuses(charges)) == (1, ["captured"])


def test_repeated_wallet_checkout_debits_once(owner, owner_client, service):
    factories.credit_wallet(owner, 50_000)
    request = build_booking_request(owner_client, service, method="wallet")

    owner_client.post("/bookings", request)
    owner_client.post("/bookings", request)

    assert get_balance(owner_client)[0] == 29_500


def test_insufficient_wallet_books_nothing(owner, owner_client, service):
    factories.credit_wallet(owner, 20_499)

    response = request_booking(owner_client, service, method="wallet")

    assert (get_error(response), count_rows(Booking)) == ((409, "insufficient_balance"), 0)


@with_each_fault
def test_failed_query_leaves_the_payment_for_the_next_one(
    owner_client, service, charges, processor, fault
):
    booking = request_booking(owner_client, service).json["booking"]
    charges.settle(booking["payment"]["id"], "captured")
    processor.fail_next("get_charge", fault)

    statuses = [get_booking(owner_client, booking)["status"] for _ in range(2)]

    assert statuses == ["awaiting_payment", "pending"]


@with_each_fault
def test_capture_that_expires_during_an_outage_is_refunded(
    owner_client, service, charges, processor, clock, fault
):
    booking = request_booking(owner_client, service).json["booking"]
    charges.settle(booking["payment"]["id"], "captured")
    processor.fail_next("get_charge", fault)
    clock.shift(timedelta(minutes=15))

    for job in (expire_checkouts, review_payments, process_refunds):
        run_job(job)

    assert get_booking(owner_client, booking)["status"] == "cancelled"
    assert list_charge_statuses(charges) == ["refunded"]


@with_each_fault
def test_failed_refund_is_retried(owner_client, service, charges, processor, clock, fault):
    booking = create_paid_booking(owner_client, service, charges)
    perform_action(owner_client, booking, "cancel_request")
    processor.fail_next("refund_charge", fault)

    run_job(process_refunds)
    status_after_failure = reload_payment(booking).refund_status
    clock.shift(timedelta(minutes=1))
    run_job(process_refunds)

    assert (status_after_failure, reload_payment(booking).refund_status) == (
        "processing",
        "refunded",
    )
    assert (list_charge_statuses(charges), get_balance(owner_client)[0]) == (["refunded"], 0)
