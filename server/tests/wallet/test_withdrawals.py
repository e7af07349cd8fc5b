from functools import partial

import pytest

from dev import factories
from rifqa.accounts.models import Role
from rifqa.core.errors import ConflictError
from rifqa.wallet.models import Withdrawal
from rifqa.wallet.withdrawals import pay_withdrawal, reject_withdrawal
from tests.support.api import ApiClient, run_concurrently
from tests.support.database import count_rows, reload_row
from tests.support.money import (
    IBAN,
    build_withdrawal_request,
    get_balance,
    list_notification_titles,
    request_withdrawal,
    run_and_commit,
)


def create_funded_client(role, amount_minor):
    user = factories.create_user(role)
    factories.credit_wallet(user, amount_minor)
    return ApiClient(user)


@pytest.fixture
def client():
    return create_funded_client(Role.PROVIDER, 10_000)


def test_request_holds_the_amount_without_a_debit(client):
    request_withdrawal(client, 6000)

    assert get_balance(client) == (10_000, 0, 4000)


@pytest.mark.parametrize(
    ("amount_minor", "expected_code"),
    [(4999, "below_min_withdrawal"), (10_001, "exceeds_withdrawable"), (0, "too_small")],
)
def test_amount_outside_the_limits_is_refused(client, amount_minor, expected_code):
    response = request_withdrawal(client, amount_minor)

    assert response.json["fields"]["amountMinor"]["code"] == expected_code


@pytest.mark.parametrize("amount_minor", [5000, 10_000])
def test_amount_at_a_limit_is_accepted(client, amount_minor):
    assert request_withdrawal(client, amount_minor).status_code == 201


def test_two_simultaneous_withdrawals_of_80_from_100_give_one(client):
    responses = run_concurrently([partial(request_withdrawal, client, 8000)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 422]


def test_double_tap_gives_one_withdrawal(client):
    request = build_withdrawal_request(5000)

    responses = run_concurrently([partial(client.post, "/wallet/withdrawals", request)] * 2)

    assert [response.status_code for response in responses] == [201, 201]
    assert count_rows(Withdrawal) == 1


@pytest.mark.parametrize(
    "typed_iban",
    [
        "sa03 8000 0000 6080 1016 7519",
        "SA03-8000-0000-6080-1016-7519",
        "IBAN: SA03\u00a08000\u00a00000\u00a06080\u00a01016\u00a07519",
        "\u202aSA٠٣٨٠٠٠٠٠٠٠٦٠٨٠١٠١٦٧٥١٩\u202c\n",
    ],
)
def test_typed_iban_is_normalized(client, typed_iban):
    withdrawal_id = request_withdrawal(client, 5000, iban=typed_iban).json["id"]

    assert reload_row(Withdrawal, withdrawal_id).iban == IBAN


@pytest.mark.parametrize("iban", ["SA0380000000608010167591", IBAN[:-1], IBAN[2:], "آيبان", "IBAN"])
def test_invalid_iban_is_refused(client, iban):
    response = request_withdrawal(client, 5000, iban=iban)

    assert response.json["fields"] == {"iban": {"code": "invalid_iban"}}


def test_holder_name_is_required(client):
    response = request_withdrawal(client, 5000, holderName="  ")

    assert response.json["fields"] == {"holderName": {"code": "required"}}


@pytest.mark.parametrize(("role", "expected_status"), [(Role.COURIER, 201), (Role.OWNER, 403)])
def test_only_earning_roles_withdraw(role, expected_status):
    response = request_withdrawal(create_funded_client(role, 10_000), 5000)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("is_account_closure", "expected_status"), [(False, 201), (True, 422)])
def test_deprecated_closure_field_must_be_false(client, is_account_closure, expected_status):
    response = request_withdrawal(client, 10_000, isAccountClosure=is_account_closure)

    assert response.status_code == expected_status


def test_paid_withdrawal_is_deducted_once(client):
    run_and_commit(pay_withdrawal, request_withdrawal(client, 6000).json["id"], "FT123")

    assert get_balance(client) == (4000, 0, 4000)
    assert list_notification_titles(client.user.id) == ["Withdrawal paid"]


def test_rejected_withdrawal_releases_the_amount(client):
    run_and_commit(reject_withdrawal, request_withdrawal(client, 6000).json["id"], "Wrong name")

    assert get_balance(client) == (10_000, 0, 10_000)
    assert list_notification_titles(client.user.id) == ["Withdrawal rejected"]


@pytest.mark.parametrize("second_decision", [pay_withdrawal, reject_withdrawal])
def test_paid_withdrawal_is_final(client, second_decision):
    withdrawal_id = request_withdrawal(client, 6000).json["id"]
    run_and_commit(pay_withdrawal, withdrawal_id, "FT123")

    with pytest.raises(ConflictError):
        run_and_commit(second_decision, withdrawal_id, "FT124")
