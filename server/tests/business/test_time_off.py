from datetime import timedelta

import pytest

from tests.support.business import (
    get_next_available_at,
    insert_booking,
    list_ids,
    list_resource_ids,
    list_start_times,
)


def create_time_off(client, start_date="2027-01-12", end_date=None, **options):
    request = {"startDate": start_date, "endDate": end_date or start_date}
    return client.post("/business/time-off", request | options)


def list_time_off(client):
    return client.get("/business/time-off").json["items"]


@pytest.mark.parametrize(
    ("options", "expected_error"),
    [
        ({"end_date": "2027-01-11"}, {"code": "end_before_start"}),
        ({"startMinute": 600, "endMinute": 600}, {"code": "end_before_start"}),
        ({"start_date": "2027-01-10", "endMinute": 12 * 60}, {"code": "time_has_passed"}),
        ({"end_date": "2028-01-13"}, {"code": "time_off_too_long", "limit": 366}),
    ],
)
def test_invalid_range_names_the_end(client, options, expected_error):
    assert create_time_off(client, **options).json["fields"] == {"endDate": expected_error}


def test_whole_days_include_the_last_date(client):
    create_time_off(client, "2027-01-12", "2027-01-13")

    (time_off,) = list_time_off(client)

    assert time_off["startAt"] == "2027-01-12T00:00:00+03:00"
    assert time_off["endAt"] == "2027-01-14T00:00:00+03:00"


def test_times_are_in_the_providers_zone_on_that_date(client):
    client.patch("/business/listing", {"timeZone": "Africa/Cairo"})
    create_time_off(client, "2027-04-29", "2027-04-30", startMinute=9 * 60, endMinute=9 * 60)

    (time_off,) = list_time_off(client)

    assert time_off["startAt"] == "2027-04-29T09:00:00+02:00"
    assert time_off["endAt"] == "2027-04-30T09:00:00+03:00"


def test_blocked_slots_are_not_offered(service, client, owner_client):
    create_time_off(client, startMinute=30, endMinute=23 * 60 + 30)

    assert list_start_times(owner_client, service.id, "2027-01-12") == ["00:00", "23:30"]


def test_next_free_time_skips_time_off(client, owner_client):
    create_time_off(client, "2027-01-10", "2027-01-11")

    assert get_next_available_at(owner_client) == "2027-01-12T00:00:00+03:00"


def test_next_free_time_returns_when_time_off_is_deleted(client, owner_client):
    create_time_off(client, "2027-01-10", "2027-01-11")

    client.delete(f"/business/time-off/{list_time_off(client)[0]['id']}")

    assert get_next_available_at(owner_client) == "2027-01-10T13:00:00+03:00"


def test_time_off_lists_the_overlapping_bookings_and_keeps_them(charges, service, client):
    insert_booking(charges, service, "2027-01-12T09:30")
    booking_id = insert_booking(charges, service, "2027-01-12T10:30")
    insert_booking(charges, service, "2027-01-12T11:00")

    result = create_time_off(client, startMinute=10 * 60, endMinute=11 * 60).json

    (booking,) = result["affectedBookings"]
    assert (booking["id"], booking["status"]) == (booking_id, "confirmed")


def test_time_off_for_a_room_lists_only_its_stays(charges, stay_service, boarding_client):
    bookings = [
        boarding_client.get(
            f"/bookings/{insert_booking(charges, stay_service, '2027-01-11T14:00', night_count=3)}"
        ).json["booking"]
        for _ in range(2)
    ]

    result = create_time_off(boarding_client, resourceId=bookings[1]["resource"]["id"]).json

    assert list_ids(result["affectedBookings"]) == [bookings[1]["id"]]


def test_finished_time_off_leaves_the_list(client, clock):
    create_time_off(client)

    clock.shift(timedelta(days=3))

    assert list_time_off(client) == []


def test_paging_neither_repeats_nor_skips_equal_starts(client):
    for _ in range(5):
        create_time_off(client)

    ids = list_ids(client.list_all_pages("/business/time-off", limit=2))

    assert len(ids) == len(set(ids)) == 5


def test_another_providers_resource_cannot_be_blocked(client, other_client):
    assert create_time_off(other_client, resourceId=list_resource_ids(client)[0]).status_code == 404


def test_another_providers_time_off_is_not_found(client, other_client):
    create_time_off(client)

    response = other_client.delete(f"/business/time-off/{list_time_off(client)[0]['id']}")

    assert response.status_code == 404
