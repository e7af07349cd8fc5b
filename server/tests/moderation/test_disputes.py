import pytest

from dev.moderation_factories import create_dispute
from tests.support.api import get_error
from tests.support.moderation import REASON, decide, get_account, get_purchase, list_audit_actions


@pytest.fixture
def dispute(charges, pet, service):
    return create_dispute(charges, pet, service, "No vet came.")


def test_queue_shows_the_complaint_and_both_parties(console, dispute):
    (case,) = console.get("/moderation/disputes").json["items"]

    assert case["dispute"]["text"] == "No vet came."
    assert case["purchase"]["payer"]["id"] == str(dispute.owner_id)
    assert case["purchase"]["provider"]["id"] == str(dispute.provider_id)


@pytest.mark.parametrize(
    ("action", "refund_status", "provider_total_minor"),
    [("refund_dispute", "requested", 0), ("reject_dispute", "rejected", 20_000)],
)
def test_decision_settles_the_refund_and_the_earning(
    console, service, dispute, action, refund_status, provider_total_minor
):
    decide(console, "disputes", dispute.id, action)

    balance = get_account(console, service.provider.user_id)["balance"]
    assert get_purchase(console, dispute.payment_id)["payment"]["refundStatus"] == refund_status
    assert balance["totalMinor"] == provider_total_minor
    assert list_audit_actions(console) == {(action, REASON)}


def test_dispute_is_decided_once(console, dispute):
    decide(console, "disputes", dispute.id, "reject_dispute")

    response = decide(console, "disputes", dispute.id, "refund_dispute")

    assert get_error(response) == (409, "action_not_allowed")
