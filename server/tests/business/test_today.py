from datetime import timedelta

from dev.shop_factories import create_order, create_product
from rifqa.business import today
from tests.support.bookings import request_booking
from tests.support.business import get_business, insert_booking, list_ids


def get_today(client):
    return client.get("/business/today").json


def test_requests_are_ordered_by_response_deadline(charges, service, client):
    later_id = insert_booking(charges, service, "2027-01-15T10:00", "pending")
    sooner_id = insert_booking(charges, service, "2027-01-13T10:00", "pending")

    assert list_ids(get_today(client)["requests"]) == [sooner_id, later_id]


def test_request_allows_accept_and_decline(charges, service, client):
    insert_booking(charges, service, "2027-01-13T10:00", "pending")

    assert get_today(client)["requests"][0]["allowedActions"] == ["accept", "decline"]


def test_unpaid_booking_is_not_a_request(service, client, owner_client):
    request_booking(owner_client, service)

    assert get_today(client)["requestCount"] == 0


def test_request_count_includes_those_past_the_limit(charges, service, client, monkeypatch):
    monkeypatch.setattr(today, "MAX_REQUEST_COUNT", 1)
    insert_booking(charges, service, "2027-01-13T10:00", "pending")
    insert_booking(charges, service, "2027-01-14T10:00", "pending")

    summary = get_today(client)

    assert (len(summary["requests"]), summary["requestCount"]) == (1, 2)


def test_ended_visit_is_overdue_and_a_future_one_is_upcoming(charges, service, client):
    ended_id = insert_booking(charges, service, "2027-01-10T11:30")
    future_id = insert_booking(charges, service, "2027-01-10T15:00")

    summary = get_today(client)

    assert (list_ids(summary["overdue"]), list_ids(summary["upcoming"])) == (
        [ended_id],
        [future_id],
    )


def test_checked_in_stay_is_ordered_by_its_check_out(charges, stay_service, boarding_client):
    checked_in_id = insert_booking(charges, stay_service, "2027-01-08T14:00", night_count=7)
    arriving_id = insert_booking(charges, stay_service, "2027-01-11T14:00", night_count=1)

    assert list_ids(get_today(boarding_client)["upcoming"]) == [arriving_id, checked_in_id]


def test_booking_count_has_todays_confirmed_and_completed(charges, service, client):
    insert_booking(charges, service, "2027-01-10T00:00", "completed")
    insert_booking(charges, service, "2027-01-10T23:30")
    insert_booking(charges, service, "2027-01-10T16:00", "cancelled")
    insert_booking(charges, service, "2027-01-11T00:00")

    assert get_today(client)["bookingCount"] == 2


def test_order_count_starts_again_each_day(service, client, owner, clock):
    product = create_product(service.provider)
    create_order(owner, product)
    clock.shift(timedelta(hours=12))
    create_order(owner, product)

    assert get_today(client)["orderCount"] == 1


def test_recent_earnings_cover_seven_local_days(charges, service, client):
    insert_booking(charges, service, "2027-01-04T00:00", "completed")
    insert_booking(charges, service, "2027-01-03T23:00", "completed")

    assert get_today(client)["recentEarningMinor"] == 20_000


def test_date_changes_at_the_providers_midnight(client, clock):
    clock.shift(timedelta(hours=12))

    assert get_business(client)["today"] == "2027-01-11"


def test_another_providers_requests_are_absent(charges, service, other_client):
    insert_booking(charges, service, "2027-01-13T10:00", "pending")

    assert get_today(other_client)["requests"] == []
