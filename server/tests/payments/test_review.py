from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from dev import factories
from rifqa.core.database import db
from rifqa.core.errors import ConflictError
from rifqa.core.state_machine import StatusChange
from rifqa.notifications.models import Notification
from rifqa.payments.interventions import confirm_payment, reject_payment
from rifqa.payments.refunds import process_refunds
from rifqa.payments.tasks import expire_checkouts, review_payments
from tests.support.api import ApiClient, run_concurrently, run_job
from tests.support.bookings import (
    create_paid_booking,
    get_booking,
    perform_action,
    request_booking,
)
from tests.support.database import count_rows
from tests.support.money import (
    list_charge_statuses,
    list_notification_titles,
    reload_payment,
    run_and_commit,
)


def start_review(client, service, charges, *args):
    booking = request_booking(client, service, *args).json["booking"]
    charges.settle(booking["payment"]["id"], "pending")
    return get_booking(client, booking)


@pytest.fixture
def booking(owner_client, service, charges):
    return start_review(owner_client, service, charges)


def test_pending_charge_is_under_review_for_60_minutes(booking):
    payment = booking["payment"]

    assert (payment["status"], payment["expiresAt"]) == ("under_review", "2027-01-10T10:00:00Z")


def test_job_confirms_a_captured_charge(booking, charges):
    charges.settle(booking["payment"]["id"], "captured")

    run_job(review_payments)

    assert reload_payment(booking).status == "succeeded"


def test_cleared_review_notifies_the_owner_with_a_link_to_the_booking(booking, charges, owner):
    charges.settle(booking["payment"]["id"], "captured")

    run_job(review_payments)

    notification = db.session.scalars(
        select(Notification).where(Notification.user_id == owner.id)
    ).one()
    assert notification.title["en"] == "Payment confirmed"
    assert (notification.target, str(notification.target_id)) == ("booking", booking["id"])


@pytest.mark.parametrize("job", [review_payments, expire_checkouts])
@pytest.mark.parametrize(("minutes", "expected_status"), [(59, "under_review"), (60, "failed")])
def test_uncaptured_review_fails_at_minute_60(booking, clock, job, minutes, expected_status):
    clock.shift(timedelta(minutes=minutes))

    run_job(job)

    assert reload_payment(booking).status == expected_status


def test_charge_captured_by_minute_60_is_confirmed(booking, charges, clock):
    charges.settle(booking["payment"]["id"], "captured")
    clock.shift(timedelta(minutes=60))

    run_job(expire_checkouts)

    assert reload_payment(booking).status == "succeeded"


def test_failed_review_notifies_the_owner_once(booking, clock, owner):
    clock.shift(timedelta(minutes=60))

    run_job(review_payments)

    assert list_notification_titles(owner.id) == ["Your payment didn’t go through"]


def test_review_holds_the_slot(booking, service):
    response = request_booking(ApiClient(factories.create_user()), service)

    assert response.json["code"] == "slot_taken"


def test_capture_after_the_slot_is_resold_is_refunded(
    booking, owner_client, service, charges, clock
):
    clock.shift(timedelta(minutes=60))
    run_job(review_payments)
    resold_booking = create_paid_booking(ApiClient(factories.create_user()), service, charges)
    clock.shift(timedelta(minutes=5))
    charges.settle(booking["payment"]["id"], "captured")

    run_job(review_payments)
    run_job(process_refunds)

    booking = get_booking(owner_client, booking)
    assert (booking["status"], booking["payment"]["refundStatus"]) == ("cancelled", "refunded")
    assert resold_booking["status"] == "pending"
    assert list_charge_statuses(charges) == ["refunded", "captured"]


@pytest.mark.parametrize(
    ("delay", "expected_status"),
    [(timedelta(days=7, seconds=-1), "requested"), (timedelta(days=7), "none")],
)
def test_failed_payment_is_queried_for_seven_days(
    booking, owner_client, charges, clock, delay, expected_status
):
    perform_action(owner_client, booking, "cancel_request")
    charges.settle(booking["payment"]["id"], "captured")
    clock.shift(delay)

    run_job(review_payments)

    assert reload_payment(booking).refund_status == expected_status


def test_capture_within_30_minutes_of_the_start_is_refunded(owner_client, service, charges, clock):
    booking = start_review(owner_client, service, charges, "2027-01-10T13:00:00+03:00")
    clock.shift(timedelta(minutes=30))
    charges.settle(booking["payment"]["id"], "captured")

    run_job(expire_checkouts)

    booking = get_booking(owner_client, booking)
    assert (booking["status"], booking["payment"]["refundStatus"]) == ("cancelled", "requested")


@pytest.mark.parametrize(
    ("charge_status", "expected_status"),
    [("initiated", "failed"), ("pending", "under_review"), ("captured", "succeeded")],
)
def test_initiated_payment_is_queried_before_it_expires(
    owner_client, service, charges, clock, charge_status, expected_status
):
    booking = request_booking(owner_client, service).json["booking"]
    charges.settle(booking["payment"]["id"], charge_status)
    clock.shift(timedelta(minutes=15))

    run_job(expire_checkouts)

    assert reload_payment(booking).status == expected_status


def test_job_and_owner_confirm_a_payment_once(booking, owner_client, charges):
    payment_id = booking["payment"]["id"]
    charges.settle(payment_id, "captured")

    run_concurrently([review_payments, partial(owner_client.get, f"/payments/{payment_id}")] * 3)

    assert count_rows(StatusChange, StatusChange.action == "succeed") == 1


def test_moderator_confirms_a_captured_charge(booking, charges):
    charges.settle(booking["payment"]["id"], "captured")

    run_and_commit(confirm_payment, booking["payment"]["id"])

    assert reload_payment(booking).status == "succeeded"


def test_moderator_cannot_confirm_a_pending_charge(booking):
    with pytest.raises(ConflictError) as error:
        run_and_commit(confirm_payment, booking["payment"]["id"])

    assert error.value.details == {"chargeStatus": "pending"}
    assert reload_payment(booking).status == "under_review"


def test_moderator_rejection_cancels_the_booking(booking, owner_client):
    run_and_commit(reject_payment, booking["payment"]["id"])

    assert get_booking(owner_client, booking)["status"] == "cancelled"


def test_payment_of_another_user_is_not_found(booking):
    response = ApiClient(factories.create_user()).get(f"/payments/{booking['payment']['id']}")

    assert response.status_code == 404
