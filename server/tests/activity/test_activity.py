from datetime import timedelta

import pytest

from dev import factories, shop_factories
from dev.booking_factory import insert_paid_booking
from rifqa.bookings.models import BookingStatus
from rifqa.core.clock import get_now
from rifqa.core.database import commit
from tests.support.api import ApiClient
from tests.support.database import record_queries


@pytest.fixture
def create_booking(owner, charges):
    service = factories.create_service(factories.create_provider(staff_count=10))
    pet = factories.create_pet(owner)

    def create_booking(status, days_ahead):
        start_at = get_now() + timedelta(days=days_ahead)
        booking = insert_paid_booking(charges, pet, service, start_at, BookingStatus(status))
        commit()
        return str(booking.id)

    return create_booking


def list_ids(client, **query):
    return [item["id"] for item in client.list_all_pages("/activity", **query)]


@pytest.mark.parametrize(
    ("status", "expected_tab"),
    [
        ("pending", "upcoming"),
        ("confirmed", "upcoming"),
        ("completed", "past"),
        ("no_show", "past"),
        ("cancelled", "cancelled"),
        ("declined", "cancelled"),
    ],
)
def test_booking_is_in_one_tab(owner_client, create_booking, status, expected_tab):
    create_booking(status, 0)

    tabs = [tab for tab in ("upcoming", "past", "cancelled") if list_ids(owner_client, tab=tab)]

    assert tabs == [expected_tab]


def test_upcoming_lists_the_soonest_first(owner, owner_client, create_booking):
    later_id, sooner_id = create_booking("confirmed", 5), create_booking("pending", 2)
    order_id = str(shop_factories.create_order(owner).id)

    assert list_ids(owner_client, limit=2) == [order_id, sooner_id, later_id]


def test_past_interleaves_bookings_and_orders(owner, owner_client, create_booking, clock):
    older_id = create_booking("completed", -1)
    order_id = str(shop_factories.create_order(owner, stage="delivered").id)
    clock.shift(timedelta(days=3))
    newer_id = create_booking("completed", -1)

    assert list_ids(owner_client, tab="past", limit=1) == [newer_id, order_id, older_id]


def test_rows_with_one_sort_time_page_without_gaps(owner, owner_client, create_booking):
    ids = [create_booking("confirmed", 0) for _ in range(7)]
    ids += [str(shop_factories.create_order(owner).id) for _ in range(4)]

    assert list_ids(owner_client, limit=3) == sorted(ids)


def test_activity_of_another_owner_is_not_listed(owner, create_booking):
    create_booking("confirmed", 2)
    shop_factories.create_order(owner)

    assert list_ids(ApiClient(factories.create_user())) == []


def test_query_count_does_not_grow_with_the_list(owner, owner_client, create_booking):
    def count_queries_after_adding_rows():
        create_booking("confirmed", 2)
        shop_factories.create_order(owner)
        with record_queries() as statements:
            owner_client.get("/activity")
        return len(statements)

    assert count_queries_after_adding_rows() == count_queries_after_adding_rows()
