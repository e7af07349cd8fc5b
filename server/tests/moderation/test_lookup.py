import pytest

from dev import factories, shop_factories
from dev.moderation_factories import create_booking_at
from rifqa.bookings.models import BookingStatus
from tests.support.moderation import decide

ARABIC_DIGITS = str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")


def find_ids(console, query, kind):
    results = console.get("/moderation/lookup", query={"query": query}).json
    return [item["id"] for item in results[kind]]


@pytest.mark.parametrize("pattern", ["{}", "#R-{}", " r {} ", "\u2066#{}\u2069", "حجز رقم {}."])
@pytest.mark.parametrize("digits", [{}, ARABIC_DIGITS], ids=["latin", "arabic"])
def test_booking_is_found_by_its_typed_number(console, charges, pet, service, pattern, digits):
    booking = create_booking_at(charges, pet, service, 48, BookingStatus.CONFIRMED)

    query = pattern.format(booking.number).translate(digits)

    assert find_ids(console, query, "purchases") == [str(booking.payment_id)]


def test_order_is_found_by_its_title(console):
    order = shop_factories.create_order()

    assert find_ids(console, f"Order #{order.number}", "purchases") == [str(order.payment_id)]


@pytest.mark.parametrize(
    "query", ["٠٥٠٠٠٠٠٠٠١", "050 000 0001", "00966500000001", "+966-50-000-0001", " Noura@Mail.com"]
)
def test_account_is_found_by_its_typed_phone_or_email(console, query):
    user = factories.create_user(phone="+966500000001", email="noura@mail.com")

    assert find_ids(console, query, "accounts") == [str(user.id)]


def test_suspended_listing_is_found_by_its_name(console, service):
    decide(console, "listings", service.provider_id, "suspend_listing")

    assert find_ids(console, "عياده الاختبار", "listings") == [str(service.provider_id)]


@pytest.mark.parametrize("query", ["9" * 200, "%%%", "@", "²"])
def test_query_that_names_nothing_finds_nothing(console, service, query):
    response = console.get("/moderation/lookup", query={"query": query})

    assert response.json == {"accounts": [], "purchases": [], "listings": []}
