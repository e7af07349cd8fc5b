from datetime import timedelta

import pytest

from dev import factories
from rifqa.wallet.withdrawals import pay_withdrawal, reject_withdrawal
from tests.support.bookings import create_provider_client
from tests.support.money import (
    IBAN,
    create_past_booking,
    get_balance,
    request_withdrawal,
    run_and_commit,
)


@pytest.fixture
def service():
    return factories.create_service(price_minor=10_000)


@pytest.fixture
def client(service):
    return create_provider_client(service)


@pytest.mark.parametrize(
    ("age", "expected_balance"),
    [
        (timedelta(hours=72, seconds=-1), (10_000, 10_000, 0)),
        (timedelta(hours=72), (10_000, 0, 10_000)),
    ],
)
def test_earning_is_withdrawable_after_72_hours(
    charges, owner, service, client, age, expected_balance
):
    create_past_booking(charges, owner, service, age)

    assert get_balance(client) == expected_balance


def test_chart_groups_earnings_by_local_day(charges, owner, service, client):
    # In Riyadh these end at 01:00 today, 23:00 yesterday, 10:00 yesterday and seven days ago.
    for hours in (11, 13, 26, 7 * 24):
        create_past_booking(charges, owner, service, timedelta(hours=hours))

    days = client.get("/wallet/overview").json["dailyEarnings"]

    assert [day["amountMinor"] for day in days] == [0, 0, 0, 0, 0, 20_000, 10_000]
    assert (days[0]["date"], days[-1]["date"]) == ("2027-01-04", "2027-01-10")


def test_transactions_with_one_timestamp_page_without_gaps(owner, owner_client):
    for amount_minor in range(1, 41):
        factories.credit_wallet(owner, amount_minor)

    transactions = owner_client.list_all_pages("/wallet/transactions", limit=7)

    assert sorted(item["amountMinor"] for item in transactions) == list(range(1, 41))


def test_transactions_of_another_user_are_not_listed(owner, client):
    factories.credit_wallet(owner, 100)

    assert client.get("/wallet/transactions").json["items"] == []


def test_overview_lists_unpaid_withdrawals(client):
    factories.credit_wallet(client.user, 20_000)
    paid_id, rejected_id, _ = (request_withdrawal(client, 5000).json["id"] for _ in range(3))
    run_and_commit(pay_withdrawal, paid_id, "FT123")
    run_and_commit(reject_withdrawal, rejected_id, "Wrong name")

    withdrawals = client.get("/wallet/overview").json["withdrawals"]

    assert sorted(item["status"] for item in withdrawals) == ["rejected", "requested"]


def test_overview_remembers_the_bank_account(client):
    factories.credit_wallet(client.user, 5000)
    request_withdrawal(client, 5000)

    account = client.get("/wallet/overview").json["lastBankAccount"]

    assert account == {"iban": IBAN, "holderName": "Sara Al Dosari"}
