from functools import partial

import pytest

from dev import factories
from dev.moderation_factories import IBAN, create_withdrawal
from rifqa.accounts.models import Role
from tests.support.api import run_concurrently
from tests.support.moderation import REASON, get_account, list_audit_actions, list_ids


@pytest.fixture
def withdrawal():
    return create_withdrawal(factories.create_user(Role.PROVIDER), 80_000)


def pay(console, withdrawal, reference="FT27010"):
    return console.post(
        f"/moderation/withdrawals/{withdrawal.id}/pay", {"bankReference": reference}
    )


def test_queue_shows_what_the_transfer_needs(console, withdrawal):
    (item,) = console.get("/moderation/withdrawals").json["items"]

    assert (item["iban"], item["holderName"], item["amountMinor"]) == (IBAN, "Noura", 80_000)


def test_paying_debits_the_wallet_and_records_the_bank_reference(console, withdrawal):
    pay(console, withdrawal)

    assert get_account(console, withdrawal.user_id)["balance"]["totalMinor"] == 0
    assert list_ids(console, "withdrawals") == []
    assert list_audit_actions(console) == {("pay_withdrawal", "FT27010")}


def test_paying_needs_a_bank_reference(console, withdrawal):
    assert pay(console, withdrawal, "").json["fields"] == {"bankReference": {"code": "required"}}


def test_rejecting_releases_the_amount(console, withdrawal):
    console.post(f"/moderation/withdrawals/{withdrawal.id}/reject", {"reason": REASON})

    assert get_account(console, withdrawal.user_id)["balance"]["withdrawableMinor"] == 80_000
    assert list_audit_actions(console) == {("reject_withdrawal", REASON)}


def test_simultaneous_payments_debit_once(console, withdrawal):
    responses = run_concurrently([partial(pay, console, withdrawal)] * 2)

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert get_account(console, withdrawal.user_id)["balance"]["totalMinor"] == 0
