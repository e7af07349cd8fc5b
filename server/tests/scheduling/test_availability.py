from datetime import datetime, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from dev import factories
from dev.factories import RIYADH, build_hours
from rifqa.providers.hours import OpeningInterval, Period
from rifqa.scheduling.models import TimeOff
from rifqa.scheduling.tasks import refresh_expired_availability
from tests.support.api import ApiClient, get_error, run_job
from tests.support.bookings import (
    create_stay_service,
    parse_riyadh_time,
    perform_action,
    request_booking,
)

WEDNESDAY = 2
quarter_hours = st.integers(0, 95).map(lambda index: index * 15)


def get_availability(client, service, **query):
    return client.get(f"/services/{service.id}/availability", query=query).json


def list_start_times(client, service):
    days = get_availability(client, service, fromDate="2027-01-10", dayCount=3)["items"]
    return [start_time for day in days for start_time in day["startTimes"]]


def get_next_available_time(client):
    return client.get("/providers", query=RIYADH).json["items"][0]["nextAvailableAt"]


def create_funded_client():
    owner = factories.create_user()
    factories.credit_wallet(owner, 10_000_000)
    return ApiClient(owner)


@settings(max_examples=20)
@given(
    open_minute=quarter_hours,
    close_minute=quarter_hours,
    slot_minutes=st.sampled_from([15, 20, 30, 60]),
    duration_minutes=st.sampled_from([15, 30, 45, 90]),
    time_zone=st.sampled_from(["Asia/Riyadh", "Asia/Kathmandu", "America/Los_Angeles"]),
    data=st.data(),
)
def test_offered_slot_is_bookable_and_a_booked_one_is_not_offered(
    open_minute, close_minute, slot_minutes, duration_minutes, time_zone, data
):
    hours = [
        OpeningInterval(weekday=weekday, open_minute=open_minute, close_minute=close_minute)
        for weekday in range(7)
    ]
    provider = factories.create_provider(
        hours=hours, slot_minutes=slot_minutes, time_zone=time_zone
    )
    service = factories.create_service(provider, duration_minutes=duration_minutes)
    client, duration = create_funded_client(), timedelta(minutes=duration_minutes)

    def convert_to_period(start_time):
        start = datetime.fromisoformat(start_time)
        return Period(start, start + duration)

    booked_periods = []
    while len(booked_periods) < 3 and (start_times := list_start_times(client, service)):
        start_time = data.draw(st.sampled_from(start_times))
        assert request_booking(client, service, start_time, method="wallet").status_code == 201
        booked_periods.append(convert_to_period(start_time))
        offered_periods = map(convert_to_period, list_start_times(client, service))
        assert not any(
            offered.overlaps(booked) for offered in offered_periods for booked in booked_periods
        )


@settings(max_examples=10)
@given(room_count=st.integers(1, 2), data=st.data())
def test_longest_offered_stay_is_the_longest_bookable_one(room_count, data):
    service, client = create_stay_service(room_count), create_funded_client()

    def request_stay(day, night_count):
        start_at = day["startTimes"][0]
        return request_booking(client, service, start_at, method="wallet", nightCount=night_count)

    for _ in range(4):
        days = get_availability(client, service, dayCount=12)["items"]
        day = data.draw(st.sampled_from([day for day in days if day["startTimes"]]))
        if day["maxNightCount"] < 60:
            assert get_error(request_stay(day, day["maxNightCount"] + 1)) == (409, "slot_taken")
        assert request_stay(day, min(day["maxNightCount"], 8)).status_code == 201


def test_days_start_at_the_first_free_one(owner_client):
    provider = factories.create_provider(hours=build_hours("09:00", "17:00", [WEDNESDAY]))

    availability = get_availability(owner_client, factories.create_service(provider))

    assert availability["items"][0]["date"] == "2027-01-13"


def test_time_off_of_the_provider_blocks_every_staff_member(owner_client):
    provider = factories.create_provider(staff_count=2)
    start_at, end_at = parse_riyadh_time("10T13:15"), parse_riyadh_time("10T14:00")
    factories.save_row(TimeOff(provider_id=provider.id, start_at=start_at, end_at=end_at))

    start_times = list_start_times(owner_client, factories.create_service(provider))

    assert start_times[0] == "2027-01-10T14:00:00+03:00"


def test_next_free_time_follows_a_booking(owner_client):
    request_booking(owner_client, factories.create_service(), "2027-01-10T13:00:00+03:00")

    assert get_next_available_time(owner_client) == "2027-01-10T13:30:00+03:00"


def test_next_free_time_follows_a_cancellation(owner_client):
    response = request_booking(
        owner_client, factories.create_service(), "2027-01-10T13:00:00+03:00"
    )

    perform_action(owner_client, response.json["booking"], "cancel_request")

    assert get_next_available_time(owner_client) == "2027-01-10T13:00:00+03:00"


def test_next_free_time_follows_the_clock(owner_client, clock):
    factories.create_service()
    clock.shift(timedelta(minutes=1))

    run_job(refresh_expired_availability)

    assert get_next_available_time(owner_client) == "2027-01-10T13:30:00+03:00"
