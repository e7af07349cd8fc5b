from functools import partial

import pytest

from dev.moderation_factories import create_booking_in_review, create_failed_refund
from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.database import commit
from rifqa.payments.refunds import process_refunds
from rifqa.payments.tasks import review_payments
from tests.support.api import get_error, run_concurrently, run_job
from tests.support.database import reload_row
from tests.support.moderation import REASON, decide, get_purchase, list_audit_actions, list_ids


@pytest.fixture
def payment_id(charges, pet, service):
    """A payment under review."""
    return create_booking_in_review(charges, pet, service).payment_id


@pytest.fixture
def refund_id(charges, pet, service):
    """A payment whose refund has failed."""
    return create_failed_refund(charges, pet, service).payment_id


def test_each_payment_is_listed_in_its_own_queue(console, payment_id, refund_id):
    assert list_ids(console, "payments") == [str(payment_id)]
    assert list_ids(console, "refunds") == [str(refund_id)]


def test_confirming_a_captured_charge_sends_the_booking_to_the_provider(
    console, charges, payment_id
):
    charges.settle(payment_id, "captured")

    decide(console, "payments", payment_id, "confirm_payment")

    purchase = get_purchase(console, payment_id)
    assert (purchase["payment"]["status"], purchase["booking"]["status"]) == (
        "succeeded",
        "pending",
    )
    assert list_audit_actions(console) == {("confirm_payment", REASON)}


@pytest.mark.parametrize("status", ["pending", "declined"])
def test_confirming_an_uncaptured_charge_reports_its_status(console, charges, payment_id, status):
    charges.settle(payment_id, status)

    response = decide(console, "payments", payment_id, "confirm_payment")

    assert get_error(response) == (409, "charge_not_captured")
    assert response.json["details"] == {"chargeStatus": status}
    assert list_audit_actions(console) == set()


def test_failing_a_payment_cancels_its_booking(console, payment_id):
    decide(console, "payments", payment_id, "fail_payment")

    purchase = get_purchase(console, payment_id)
    assert (purchase["payment"]["status"], purchase["booking"]["status"]) == ("failed", "cancelled")
    assert list_audit_actions(console) == {("fail_payment", REASON)}


def test_failed_payment_whose_charge_was_captured_is_refunded(console, charges, payment_id):
    charges.settle(payment_id, "captured")
    decide(console, "payments", payment_id, "fail_payment")

    run_job(review_payments)
    run_job(process_refunds)

    assert [charge["status"] for charge in charges.list_all()] == ["refunded"]


def test_simultaneous_confirm_and_fail_have_one_winner(console, charges, payment_id):
    charges.settle(payment_id, "captured")
    actions = ["confirm_payment", "fail_payment"]

    responses = run_concurrently(
        [partial(decide, console, "payments", payment_id, action) for action in actions]
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert len(list_audit_actions(console)) == 1


def test_decision_without_a_reason_is_refused(console, payment_id):
    response = console.post(
        f"/moderation/payments/{payment_id}/actions", {"action": "fail_payment", "reason": " "}
    )

    assert response.json["fields"] == {"reason": {"code": "required"}}


def test_retried_refund_reaches_the_card(console, charges, refund_id):
    decide(console, "payments", refund_id, "retry_refund")
    run_job(process_refunds)

    assert [charge["status"] for charge in charges.list_all()] == ["refunded"]
    assert list_audit_actions(console) == {("retry_refund", REASON)}


def test_refund_is_credited_to_the_wallet_once(console, owner_client, refund_id):
    responses = [decide(console, "payments", refund_id, "refund_to_wallet") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 409]
    assert owner_client.get("/wallet").json["totalMinor"] == 20_500


def test_refund_is_not_credited_to_a_deleted_account(console, owner, refund_id):
    reload_row(User, owner.id).deleted_at = get_now()
    commit()

    response = decide(console, "payments", refund_id, "refund_to_wallet")

    assert get_error(response) == (409, "payer_deleted")
