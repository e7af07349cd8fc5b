from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev import factories
from rifqa.bookings.pricing import compute_price, compute_response_deadline
from rifqa.core.money import MAX_AMOUNT_MINOR, localize_amount
from tests.support.bookings import START_AT, get_booking, parse_riyadh_time, request_booking

base_prices = st.integers(1, MAX_AMOUNT_MINOR)
discount_percents = st.integers(0, 30)
fees = st.integers(0, 10_000)


def test_ten_percent_of_1005_rounds_up_to_101():
    assert compute_price(1005, 10, 500).discount_minor == 101


def test_kuwaiti_total_has_three_decimals(owner, owner_client, config, monkeypatch):
    monkeypatch.setattr(config, "currency", "KWD")
    factories.grant_premium(owner)
    service = factories.create_service(price_minor=12_500)

    total_minor = owner_client.get(f"/services/{service.id}/quote").json["price"]["totalMinor"]

    assert (total_minor, localize_amount(total_minor)["en"]) == (11_750, "KWD 11.750")


@given(base_prices, discount_percents, fees)
def test_discount_equals_decimal_half_up_rounding(base_price_minor, percent, fee_minor):
    expected = (Decimal(base_price_minor) * percent / 100).quantize(1, ROUND_HALF_UP)

    assert compute_price(base_price_minor, percent, fee_minor).discount_minor == expected


@given(base_prices, discount_percents, fees)
def test_total_is_a_positive_earning_plus_the_fee(base_price_minor, percent, fee_minor):
    price = compute_price(base_price_minor, percent, fee_minor)

    assert price.total_minor - fee_minor == base_price_minor - price.discount_minor > 0


def test_service_that_does_not_opt_in_has_no_discount(owner, owner_client):
    factories.grant_premium(owner)
    service = factories.create_service(is_premium_eligible=False)

    assert owner_client.get(f"/services/{service.id}/quote").json["price"]["discountMinor"] == 0


def test_booking_keeps_its_discount_after_premium_expires(owner, owner_client, service, clock):
    factories.grant_premium(owner)
    factories.credit_wallet(owner, 18_500)
    booking = request_booking(owner_client, service, method="wallet").json["booking"]

    clock.shift(timedelta(days=31))

    assert get_booking(owner_client, booking)["discountMinor"] == 2000


@pytest.mark.parametrize(("now", "expected"), [("11T17:29:59", True), ("11T17:30", False)])
def test_quote_is_refundable_until_the_deadline(owner_client, service, clock, now, expected):
    clock.move_to(parse_riyadh_time(now))

    quote = owner_client.get(f"/services/{service.id}/quote", query={"startAt": START_AT}).json

    assert quote["isRefundable"] is expected


@pytest.mark.parametrize(
    ("paid_at", "expected"), [("11T16:30", "11T17:30"), ("11T16:31", "12T17:15")]
)
def test_response_deadline_is_later_with_under_25_hours_of_notice(config, paid_at, expected):
    start_at = parse_riyadh_time("12T17:30")

    deadline = compute_response_deadline(start_at, parse_riyadh_time(paid_at), config)

    assert deadline == parse_riyadh_time(expected)
