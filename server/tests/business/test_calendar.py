import pytest

from tests.support.bookings import request_booking
from tests.support.business import build_hours_request, insert_booking, list_resource_ids
from tests.support.database import record_queries

STAFF_REQUEST = {"kind": "staff", "name": {"en": "Dr. Omar"}}


def get_day(client, date="2027-01-12"):
    return client.get("/business/calendar", query={"date": date}).json


def list_columns(client, date="2027-01-12", kind="staff"):
    columns = get_day(client, date)["columns"]
    return [column for column in columns if column["resource"]["kind"] == kind]


def build_range(start_hour, end_hour):
    return {"startMinute": start_hour * 60, "endMinute": end_hour * 60}


def test_week_runs_from_sunday_and_counts_each_day(charges, service, client):
    insert_booking(charges, service, "2027-01-12T10:00")
    insert_booking(charges, service, "2027-01-12T11:00", "pending")
    insert_booking(charges, service, "2027-01-13T11:00", "cancelled")

    week = get_day(client, "2027-01-16")["week"]

    assert [day["bookingCount"] for day in week] == [0, 0, 2, 0, 0, 0, 0]
    assert week[2] == {"date": "2027-01-12", "bookingCount": 2, "requestCount": 1}


def test_unpaid_booking_is_not_shown(service, client, owner_client):
    request_booking(owner_client, service)

    assert list_columns(client)[0]["bookings"] == []


def test_visit_past_midnight_is_cut_to_each_day(charges, service, client):
    insert_booking(charges, service, "2027-01-12T23:45")

    ranges = [
        list_columns(client, date)[0]["bookings"][0]["minutes"]
        for date in ("2027-01-12", "2027-01-13")
    ]

    assert ranges == [build_range(23.75, 24), build_range(0, 0.25)]


def test_hours_past_midnight_continue_on_the_next_day(client):
    client.patch("/business/listing", {"hours": build_hours_request("22:00", "02:00", [0])})

    assert list_columns(client)[0]["workingMinutes"] == [build_range(0, 2)]


def test_working_time_is_the_shift_within_the_opening_hours(client):
    hours = build_hours_request("09:00", "13:00") + build_hours_request("16:00", "22:00")
    client.patch("/business/listing", {"hours": hours})
    client.post(
        "/business/resources", STAFF_REQUEST | {"hours": build_hours_request("11:00", "18:00")}
    )

    working_minutes = [column["workingMinutes"] for column in list_columns(client)]

    assert [build_range(11, 13), build_range(16, 18)] in working_minutes


def test_time_off_for_one_member_is_in_that_column_only(client):
    resource_id = client.post("/business/resources", STAFF_REQUEST).json["id"]
    client.post(
        "/business/time-off",
        {"resourceId": resource_id, "startDate": "2027-01-12", "endDate": "2027-01-12"},
    )

    blocked_ids = [column["resource"]["id"] for column in list_columns(client) if column["timeOff"]]

    assert blocked_ids == [resource_id]


def test_removed_member_has_a_column_only_on_booked_days(charges, service, client):
    (resource_id,) = list_resource_ids(client)
    insert_booking(charges, service, "2027-01-12T10:00")
    client.post("/business/resources", STAFF_REQUEST)

    client.delete(f"/business/resources/{resource_id}")

    assert [len(list_columns(client, date)) for date in ("2027-01-12", "2027-01-13")] == [2, 1]


def test_stay_fills_its_nights_and_not_the_check_out_night(charges, stay_service, boarding_client):
    booking_id = insert_booking(charges, stay_service, "2027-01-11T14:00", night_count=5)

    (room,) = [room for room in list_columns(boarding_client, kind="room") if room["bookings"]]

    assert [night["bookingId"] for night in room["nights"]] == [None, *[booking_id] * 5, None]


def test_no_show_stay_frees_its_later_days(charges, stay_service, boarding_client):
    insert_booking(charges, stay_service, "2027-01-09T14:00", "no_show", night_count=5)

    rooms = list_columns(boarding_client, kind="room")

    assert [room["bookings"] for room in rooms] == [[], []]
    assert {night["bookingId"] for room in rooms for night in room["nights"]} == {None}


def test_time_off_for_the_business_blocks_every_room(boarding_client):
    boarding_client.post(
        "/business/time-off",
        {"startDate": "2027-01-12", "startMinute": 840, "endDate": "2027-01-13", "endMinute": 720},
    )

    blocked_dates = [
        [night["date"] for night in room["nights"] if night["isBlocked"]]
        for room in list_columns(boarding_client, kind="room")
    ]

    assert blocked_dates == [["2027-01-12"], ["2027-01-12"]]


@pytest.mark.parametrize(
    ("date", "expected_minutes"), [("2027-01-09", 1440), ("2027-01-10", 720), ("2027-01-11", 0)]
)
def test_elapsed_minutes_follow_the_providers_clock(client, date, expected_minutes):
    assert get_day(client, date)["elapsedMinutes"] == expected_minutes


def test_another_providers_bookings_are_absent(charges, service, other_client):
    insert_booking(charges, service, "2027-01-12T10:00")

    assert get_day(other_client)["week"][2]["bookingCount"] == 0


@pytest.mark.parametrize("path", ["/business/calendar", "/business/today"])
def test_query_count_does_not_grow_with_the_bookings(charges, service, client, path):
    def count_queries():
        with record_queries() as statements:
            client.get(path)
        return len(statements)

    insert_booking(charges, service, "2027-01-10T15:00")
    initial_count = count_queries()
    for hour in range(16, 22):
        insert_booking(charges, service, f"2027-01-10T{hour}:00")

    assert count_queries() == initial_count
