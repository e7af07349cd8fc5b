from datetime import timedelta
from functools import partial

import pytest

from dev import factories
from rifqa.payments.refunds import process_refunds
from rifqa.payments.tasks import review_payments
from rifqa.premium.service import grant_premium
from tests.support.api import get_error, run_concurrently, run_job
from tests.support.bookings import build_checkout, create_paid_booking, get_booking
from tests.support.money import buy_premium, get_balance, list_charge_statuses, run_and_commit

IN_30_DAYS = "2027-02-09T09:00:00Z"


def get_membership(client):
    membership = client.get("/premium").json
    return membership["discountPercent"], membership["endsAt"]


def start_review(client, charges):
    payment_id = buy_premium(client).json["id"]
    charges.settle(payment_id, "pending")
    client.get(f"/payments/{payment_id}")
    return payment_id


def test_wallet_buys_30_days_at_10_percent(owner, owner_client):
    factories.credit_wallet(owner, 3000)

    buy_premium(owner_client, "wallet")

    assert (get_membership(owner_client), get_balance(owner_client)[0]) == ((10, IN_30_DAYS), 100)


@pytest.mark.parametrize(
    ("charge_status", "expected_membership"),
    [("captured", (10, IN_30_DAYS)), ("declined", (0, None)), ("pending", (0, None))],
)
def test_card_buys_premium_only_when_captured(
    owner_client, charges, charge_status, expected_membership
):
    charges.settle(buy_premium(owner_client).json["id"], charge_status)

    assert get_membership(owner_client) == expected_membership


@pytest.mark.parametrize(
    ("elapsed_days", "expected_end"), [(10, "2027-03-11T09:00:00Z"), (40, "2027-03-21T09:00:00Z")]
)
def test_purchase_adds_to_the_remaining_time(
    owner, owner_client, clock, elapsed_days, expected_end
):
    factories.credit_wallet(factories.grant_premium(owner), 2900)
    clock.shift(timedelta(days=elapsed_days))

    buy_premium(owner_client, "wallet")

    assert get_membership(owner_client) == (10, expected_end)


def test_double_tap_buys_one_period(owner, owner_client):
    factories.credit_wallet(owner, 10_000)
    request = {"checkout": build_checkout(2900, "wallet")}

    run_concurrently([partial(owner_client.post, "/premium/payments", request)] * 2)

    assert (get_membership(owner_client), get_balance(owner_client)[0]) == ((10, IN_30_DAYS), 7100)


def test_abandoned_attempt_is_refunded_if_captured_later(owner_client, charges):
    payment_ids = [buy_premium(owner_client).json["id"] for _ in range(2)]
    for payment_id in payment_ids:
        charges.settle(payment_id, "captured")

    run_job(review_payments)
    run_job(process_refunds)

    assert get_membership(owner_client) == (10, IN_30_DAYS)
    assert list_charge_statuses(charges) == ["refunded", "captured"]


def test_payment_under_review_blocks_another(owner_client, charges):
    start_review(owner_client, charges)

    assert get_error(buy_premium(owner_client)) == (409, "payment_under_review")


def test_concurrent_confirmations_add_one_period(owner_client, charges):
    charges.settle(start_review(owner_client, charges), "captured")

    run_concurrently([review_payments, partial(owner_client.get, "/premium")] * 2)

    assert get_membership(owner_client) == (10, IN_30_DAYS)


def test_changed_price_charges_nothing(owner_client, charges):
    response = owner_client.post("/premium/payments", {"checkout": build_checkout(1900)})

    assert (get_error(response), charges.list_all()) == ((409, "price_changed"), [])


def test_grant_sets_the_discount_and_duration(owner, owner_client):
    run_and_commit(grant_premium, owner.id, 25, timedelta(days=30))

    assert get_membership(owner_client) == (25, IN_30_DAYS)


def test_larger_granted_discount_cannot_be_extended(owner, owner_client):
    factories.grant_premium(owner, 25)

    assert get_error(buy_premium(owner_client)) == (409, "premium_granted")


def test_booking_keeps_its_discount_after_premium_ends(owner, owner_client, charges, clock):
    factories.grant_premium(owner)
    booking = create_paid_booking(
        owner_client, factories.create_service(), charges, "2027-03-01T10:00:00+03:00"
    )

    clock.shift(timedelta(days=30))

    assert get_membership(owner_client)[0] == 0
    assert get_booking(owner_client, booking)["discountMinor"] == 2000
