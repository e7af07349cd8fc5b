from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from dev import factories, shop_factories
from rifqa.accounts.models import Role, User
from rifqa.accounts.service import find_user
from rifqa.core.config import get_config
from rifqa.core.database import commit, insert_row
from rifqa.deletion.tasks import purge_deleted_accounts
from rifqa.notifications.tasks import send_due_alerts
from rifqa.wallet.ledger import get_balance, record_earning
from rifqa.wallet.models import Withdrawal
from tests.support.alerts import list_alerts
from tests.support.api import ApiClient, get_error, run_concurrently, run_job
from tests.support.bookings import build_booking_request, create_provider_client, request_booking
from tests.support.database import count_rows, reload_row
from tests.support.moderation import (
    BANK_REFERENCE,
    REASON,
    claim_and_pay,
    send_withdrawal_action,
    sign_in,
)
from tests.support.money import IBAN, buy_premium, request_closure, run_and_commit

BALANCE_MINOR = 1200


@pytest.fixture
def console():
    return ApiClient(factories.create_user(Role.MODERATOR))


@pytest.fixture
def client(owner, owner_client):
    """An owner whose balance is below the minimum withdrawal."""
    factories.credit_wallet(owner, BALANCE_MINOR)
    return owner_client


@pytest.fixture
def withdrawal_id(client):
    """The withdrawal for which the owner's closure waits."""
    return request_closure(client, BALANCE_MINOR).json["id"]


@pytest.mark.parametrize("role", [Role.OWNER, Role.PROVIDER, Role.COURIER])
def test_every_role_withdraws_below_the_minimum(role):
    user = factories.create_user(role)
    factories.credit_wallet(user, BALANCE_MINOR)

    assert request_closure(ApiClient(user), BALANCE_MINOR).status_code == 201


def test_closure_withdraws_only_the_whole_balance(client):
    assert get_error(request_closure(client, BALANCE_MINOR - 1)) == (409, "balance_changed")


def test_active_booking_blocks_the_closure(client):
    request_booking(client, factories.create_service())

    assert get_error(request_closure(client, BALANCE_MINOR)) == (409, "account_has_obligations")


def test_pending_earning_blocks_the_closure(client):
    run_and_commit(record_earning, client.user.id, 100, uuid4(), {"en": "Visit"})

    assert get_error(request_closure(client, BALANCE_MINOR)) == (409, "account_has_obligations")


def test_closure_ends_the_sessions(client, withdrawal_id):
    assert get_error(client.get("/me")) == (401, "invalid_token")


def test_closing_user_cannot_sign_in(owner, withdrawal_id, outbox):
    assert get_error(sign_in(outbox, owner.email)) == (403, "account_closing")


def test_closing_provider_leaves_search(owner_client):
    provider_client = create_provider_client(factories.create_service())
    factories.credit_wallet(provider_client.user, BALANCE_MINOR)

    request_closure(provider_client, BALANCE_MINOR)

    assert owner_client.get("/providers", query=factories.RIYADH).json["items"] == []


def test_double_tap_gives_one_withdrawal(client):
    run_concurrently([partial(request_closure, client, BALANCE_MINOR)] * 2)

    assert count_rows(Withdrawal) == 1


@pytest.mark.parametrize("method", ["card", "wallet"])
@pytest.mark.parametrize("attempt", range(3))
def test_closure_and_a_concurrent_booking_do_not_both_succeed(owner_client, method, attempt):
    factories.credit_wallet(owner_client.user, 20_500)
    request = build_booking_request(owner_client, factories.create_service(), method=method)

    responses = run_concurrently(
        [
            partial(request_closure, owner_client, 20_500),
            partial(owner_client.post, "/bookings", request),
        ]
    )

    assert sum(response.status_code == 201 for response in responses) == 1


@pytest.mark.parametrize("attempt", range(3))
def test_closure_and_a_concurrent_premium_payment_do_not_both_succeed(client, attempt):
    responses = run_concurrently(
        [partial(request_closure, client, BALANCE_MINOR), partial(buy_premium, client)]
    )

    assert sum(response.status_code == 201 for response in responses) == 1


@pytest.mark.parametrize("attempt", range(3))
def test_closing_courier_cannot_take_a_trip_concurrently(attempt):
    client = ApiClient(shop_factories.create_courier())
    factories.credit_wallet(client.user, BALANCE_MINOR)
    trip_id = shop_factories.create_order(stage="unassigned").trip_id

    responses = run_concurrently(
        [
            partial(request_closure, client, BALANCE_MINOR),
            partial(client.post, f"/trips/{trip_id}/actions", {"action": "take"}),
        ]
    )

    assert sum(response.status_code < 300 for response in responses) == 1


def test_payment_deletes_the_account(console, owner, withdrawal_id):
    claim_and_pay(console, withdrawal_id)

    assert find_user(owner.email) is None
    assert get_balance(owner.id).total_minor == 0


def test_payment_sends_the_bank_reference(console, owner, withdrawal_id, outbox):
    claim_and_pay(console, withdrawal_id)

    (receipt,) = list_alerts(outbox, owner)
    assert BANK_REFERENCE in receipt


def test_rejection_returns_the_account_with_its_balance(console, owner, withdrawal_id, outbox):
    send_withdrawal_action(console, withdrawal_id, "reject")

    assert sign_in(outbox, owner.email).json["user"]["id"] == str(owner.id)
    assert get_balance(owner.id).withdrawable_minor == BALANCE_MINOR


def test_rejection_reaches_the_signed_out_user(console, owner, withdrawal_id, outbox):
    send_withdrawal_action(console, withdrawal_id, "reject")

    run_job(send_due_alerts)

    (alert,) = list_alerts(outbox, owner)
    assert REASON in alert


def test_closing_account_is_not_purged(owner, withdrawal_id, clock):
    clock.shift(get_config().account_purge_delay + timedelta(days=1))

    run_job(purge_deleted_accounts)

    assert reload_row(User, owner.id).purged_at is None


def test_paid_closure_is_purged_after_the_delay(console, withdrawal_id, clock):
    claim_and_pay(console, withdrawal_id)
    clock.shift(get_config().account_purge_delay)

    run_job(purge_deleted_accounts)

    assert reload_row(Withdrawal, withdrawal_id).iban is None


def test_stored_closure_withdrawal_of_an_active_account_is_paid_without_deletion(console, client):
    withdrawal = insert_row(
        Withdrawal(
            user_id=client.user.id,
            idempotency_key=uuid4(),
            amount_minor=BALANCE_MINOR,
            iban=IBAN,
            holder_name="Noura",
            is_account_closure=True,
        )
    )
    commit()

    claim_and_pay(console, withdrawal.id)

    assert client.get("/wallet").json["totalMinor"] == 0
