from datetime import timedelta
from functools import partial

import pytest

from dev import factories
from dev.moderation_factories import IBAN, create_withdrawal
from rifqa.accounts.models import Role
from rifqa.moderation.withdrawals import TAKEOVER_DELAY
from tests.support.api import ApiClient, get_error, run_concurrently
from tests.support.moderation import (
    BANK_REFERENCE,
    REASON,
    claim_and_pay,
    get_account,
    list_audit_actions,
    list_ids,
    send_withdrawal_action,
)


@pytest.fixture
def withdrawal():
    return create_withdrawal(factories.create_user(Role.PROVIDER), 80_000)


@pytest.fixture
def claimed_id(console, withdrawal):
    """The id of a withdrawal that `console` has claimed."""
    send_withdrawal_action(console, withdrawal.id, "claim")
    return withdrawal.id


@pytest.fixture
def colleague():
    return create_colleague()


def create_colleague():
    return ApiClient(factories.create_user(Role.MODERATOR, name="Omar"))


def get_queue_item(console):
    (item,) = console.get("/moderation/withdrawals").json["items"]
    return item


def list_statuses(responses):
    return sorted(response.status_code for response in responses)


def test_queue_omits_the_whole_iban(console, claimed_id):
    assert IBAN not in console.get("/moderation/withdrawals").text


def test_claim_returns_what_the_transfer_needs(console, withdrawal):
    claim = send_withdrawal_action(console, withdrawal.id, "claim").json

    assert (claim["iban"], claim["holderName"], claim["amountMinor"]) == (IBAN, "Noura", 80_000)


def test_simultaneous_claims_have_one_winner(console, colleague, withdrawal):
    responses = run_concurrently(
        [
            partial(send_withdrawal_action, client, withdrawal.id, "claim")
            for client in (console, colleague)
        ]
    )

    assert list_statuses(responses) == [200, 409]


def test_simultaneous_claim_and_rejection_have_one_winner(console, colleague, withdrawal):
    responses = run_concurrently(
        [
            partial(send_withdrawal_action, console, withdrawal.id, "claim"),
            partial(send_withdrawal_action, colleague, withdrawal.id, "reject"),
        ]
    )

    assert list_statuses(responses) in ([200, 409], [204, 409])


def test_repeated_claim_is_audited_once(console, claimed_id):
    response = send_withdrawal_action(console, claimed_id, "claim")

    assert response.status_code == 200
    assert len(list_ids(console, "audit")) == 1


def test_colleague_sees_the_claimant_and_no_action(colleague, claimed_id):
    item = get_queue_item(colleague)

    assert (item["claimant"], item["takeoverAt"], item["allowedActions"]) == (
        {"name": "Huda"},
        "2027-01-10T09:30:00Z",
        [],
    )


@pytest.mark.parametrize("action", ["claim", "release", "pay", "reject"])
def test_colleague_cannot_act_on_a_claim_of_any_age(colleague, claimed_id, clock, action):
    clock.shift(timedelta(days=7))

    response = send_withdrawal_action(colleague, claimed_id, action)

    assert get_error(response) == (409, "withdrawal_claimed")


def test_released_withdrawal_can_be_claimed_by_a_colleague(console, colleague, claimed_id):
    send_withdrawal_action(console, claimed_id, "release")

    assert send_withdrawal_action(colleague, claimed_id, "claim").status_code == 200
    assert ("release_withdrawal", REASON) in list_audit_actions(console)


def test_takeover_waits_for_the_delay(colleague, claimed_id, clock):
    clock.shift(TAKEOVER_DELAY - timedelta(seconds=1))

    response = send_withdrawal_action(colleague, claimed_id, "take-over")

    assert get_error(response) == (409, "withdrawal_claimed")


def test_renewed_claim_restarts_the_takeover_delay(console, colleague, claimed_id, clock):
    clock.shift(TAKEOVER_DELAY)

    send_withdrawal_action(console, claimed_id, "claim")

    assert get_queue_item(colleague)["allowedActions"] == []


def test_takeover_moves_the_claim_and_is_audited(console, colleague, claimed_id, clock):
    clock.shift(TAKEOVER_DELAY)

    send_withdrawal_action(colleague, claimed_id, "take-over")

    assert send_withdrawal_action(console, claimed_id, "pay").status_code == 409
    assert send_withdrawal_action(colleague, claimed_id, "pay").status_code == 204
    assert ("take_over_withdrawal", REASON) in list_audit_actions(console)


def test_simultaneous_takeovers_have_one_winner(claimed_id, clock):
    clock.shift(TAKEOVER_DELAY)

    responses = run_concurrently(
        [
            partial(send_withdrawal_action, create_colleague(), claimed_id, "take-over")
            for _ in range(2)
        ]
    )

    assert list_statuses(responses) == [204, 409]


def test_paying_needs_a_claim(console, withdrawal):
    response = send_withdrawal_action(console, withdrawal.id, "pay")

    assert get_error(response) == (409, "action_not_allowed")


def test_paying_debits_the_wallet_and_records_the_bank_reference(console, withdrawal):
    claim_and_pay(console, withdrawal.id)

    assert get_account(console, withdrawal.user_id)["balance"]["totalMinor"] == 0
    assert list_ids(console, "withdrawals") == []
    assert ("pay_withdrawal", BANK_REFERENCE) in list_audit_actions(console)


def test_paying_needs_a_bank_reference(console, claimed_id):
    response = console.post(f"/moderation/withdrawals/{claimed_id}/pay", {"bankReference": ""})

    assert response.json["fields"] == {"bankReference": {"code": "required"}}


def test_paid_withdrawal_cannot_be_claimed_again(console, withdrawal):
    claim_and_pay(console, withdrawal.id)

    response = send_withdrawal_action(console, withdrawal.id, "claim")

    assert get_error(response) == (409, "action_not_allowed")


def test_rejecting_releases_the_amount(console, withdrawal):
    send_withdrawal_action(console, withdrawal.id, "reject")

    assert get_account(console, withdrawal.user_id)["balance"]["withdrawableMinor"] == 80_000
    assert list_audit_actions(console) == {("reject_withdrawal", REASON)}


def test_claimant_rejects_a_transfer_that_the_bank_refused(console, claimed_id):
    assert send_withdrawal_action(console, claimed_id, "reject").status_code == 204


def test_simultaneous_payments_debit_once(console, withdrawal, claimed_id):
    responses = run_concurrently([partial(send_withdrawal_action, console, claimed_id, "pay")] * 2)

    assert list_statuses(responses) == [204, 409]
    assert get_account(console, withdrawal.user_id)["balance"]["totalMinor"] == 0
