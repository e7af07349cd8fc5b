from functools import partial

import pytest

from dev import factories, shop_factories
from dev.moderation_factories import create_booking_at, create_booking_in_review
from rifqa.bookings.models import ACTIVE_STATUSES, Booking, BookingStatus
from tests.support.api import get_error, run_concurrently
from tests.support.bookings import build_booking_request, create_provider_client
from tests.support.database import count_rows
from tests.support.moderation import (
    REASON,
    decide,
    get_account,
    get_purchase,
    list_audit_actions,
    list_ids,
)


def suspend(console, provider_id):
    return decide(console, "listings", provider_id, "suspend_listing")


def search(client):
    return client.get("/providers", query=factories.RIYADH).json["items"]


def test_verifying_marks_the_card_and_empties_the_queue(console, service):
    assert list_ids(console, "listings") == [str(service.provider_id)]

    decide(console, "listings", service.provider_id, "verify_listing")

    assert search(console)[0]["isVerified"]
    assert list_ids(console, "listings") == []
    assert list_audit_actions(console) == {("verify_listing", REASON)}


def test_verified_mark_can_be_removed(console, service):
    decide(console, "listings", service.provider_id, "verify_listing")

    decide(console, "listings", service.provider_id, "unverify_listing")

    assert not search(console)[0]["isVerified"]


def test_suspended_listing_leaves_search_until_it_is_restored(console, service):
    suspend(console, service.provider_id)
    assert search(console) == []

    decide(console, "listings", service.provider_id, "restore_listing")
    assert len(search(console)) == 1


def test_listing_is_suspended_once(console, service):
    suspend(console, service.provider_id)

    assert get_error(suspend(console, service.provider_id)) == (409, "action_not_allowed")


@pytest.mark.parametrize(
    ("hours_from_now", "status", "expected"),
    [
        (48, BookingStatus.PENDING, ("cancelled", "requested")),
        (2, BookingStatus.CONFIRMED, ("cancelled", "requested")),
        (0, BookingStatus.CONFIRMED, ("confirmed", "none")),
        (-24, BookingStatus.COMPLETED, ("completed", "none")),
    ],
)
def test_suspension_refunds_only_bookings_that_have_not_begun(
    console, charges, pet, service, hours_from_now, status, expected
):
    booking = create_booking_at(charges, pet, service, hours_from_now, status)

    suspend(console, service.provider_id)

    purchase = get_purchase(console, booking.payment_id)
    assert (purchase["booking"]["status"], purchase["payment"]["refundStatus"]) == expected


def test_suspension_fails_a_payment_under_review(console, charges, pet, service):
    booking = create_booking_in_review(charges, pet, service)

    suspend(console, service.provider_id)

    assert get_purchase(console, booking.payment_id)["payment"]["status"] == "failed"


@pytest.mark.parametrize(
    ("stage", "expected"),
    [
        ("placed", ("cancelled", "refunded")),
        ("assigned", ("cancelled", "refunded")),
        ("picked_up", ("out_for_delivery", "none")),
    ],
)
def test_suspension_refunds_only_orders_that_are_still_at_the_shop(console, stage, expected):
    order = shop_factories.create_order(stage=stage)

    suspend(console, order.provider_id)

    purchase = get_purchase(console, order.payment_id)
    assert (purchase["order"]["status"], purchase["payment"]["refundStatus"]) == expected


def test_account_page_counts_what_a_suspension_would_cancel(console, charges, pet, service):
    create_booking_at(charges, pet, service, 48, BookingStatus.CONFIRMED)
    create_booking_at(charges, pet, service, -24, BookingStatus.COMPLETED)

    listing = get_account(console, service.provider.user_id)["listing"]

    assert (listing["upcomingBookingCount"], listing["upcomingOrderCount"]) == (1, 0)


def test_only_the_provider_is_told_the_reason(console, charges, owner_client, pet, service):
    booking = create_booking_at(charges, pet, service, 48, BookingStatus.CONFIRMED)

    suspend(console, service.provider_id)

    assert REASON in create_provider_client(service).get("/notifications").text
    assert REASON not in owner_client.get(f"/bookings/{booking.id}").text


def test_checkout_during_a_suspension_leaves_no_active_booking(console, owner_client, service):
    request = build_booking_request(owner_client, service)

    _, suspension = run_concurrently(
        [
            partial(owner_client.post, "/bookings", request),
            partial(suspend, console, service.provider_id),
        ]
    )

    assert suspension.status_code == 204
    assert count_rows(Booking, Booking.status.in_(ACTIVE_STATUSES)) == 0
