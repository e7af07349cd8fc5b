from datetime import UTC, datetime

import pytest
from sqlalchemy.exc import IntegrityError

from dev import factories
from dev.factories import build_hours
from rifqa.core.database import insert_row
from rifqa.scheduling.availability import list_active_resources
from rifqa.scheduling.models import Reservation
from tests.support.api import ApiClient

THURSDAY = 3


def list_start_times(client, service, from_date, day_count=1):
    query = {"fromDate": from_date, "dayCount": day_count}
    days = client.get(f"/services/{service.id}/availability", query=query).json["items"]
    return [start_time for day in days for start_time in day["startTimes"]]


def get_clock_times(start_times):
    return [start_time[11:16] for start_time in start_times]


def test_interval_continues_past_midnight(owner_client):
    provider = factories.create_provider(hours=build_hours("22:30", "02:00", [THURSDAY]))
    service = factories.create_service(provider, duration_minutes=60)

    start_times = list_start_times(owner_client, service, "2027-01-14", day_count=2)

    assert get_clock_times(start_times) == ["22:30", "23:00", "23:30", "00:00", "00:30", "01:00"]


@pytest.mark.parametrize("duration_minutes", [60, 90])
def test_always_open_provider_has_24_hourly_starts(owner_client, duration_minutes):
    service = factories.create_service(
        factories.create_provider(slot_minutes=60), duration_minutes=duration_minutes
    )

    assert len(list_start_times(owner_client, service, "2027-01-12")) == 24


def test_first_slot_is_an_hour_ahead(owner_client):
    start_times = list_start_times(owner_client, factories.create_service(), "2027-01-10")

    assert start_times[0] == "2027-01-10T13:00:00+03:00"


def test_no_slot_is_offered_past_ninety_days(owner_client):
    assert list_start_times(owner_client, factories.create_service(), "2027-04-11") == []


class TestCairoClockChange:
    @pytest.fixture
    def client(self, clock, owner):
        clock.move_to(datetime(2027, 4, 20, tzinfo=UTC))
        return ApiClient(owner)

    def create_service(self, opens, closes):
        hours = build_hours(opens, closes)
        return factories.create_service(
            factories.create_provider(time_zone="Africa/Cairo", hours=hours)
        )

    def test_opening_follows_the_local_clock(self, client):
        start_times = list_start_times(
            client, self.create_service("09:00", "09:30"), "2027-04-29", day_count=2
        )

        assert start_times == ["2027-04-29T09:00:00+02:00", "2027-04-30T09:00:00+03:00"]

    def test_skipped_hour_has_no_slot(self, client):
        start_times = list_start_times(client, self.create_service("00:00", "02:00"), "2027-04-30")

        assert get_clock_times(start_times) == ["01:00", "01:30"]

    def test_cancel_window_counts_elapsed_hours(self, client):
        service = self.create_service("09:00", "17:00")

        quote = client.get(
            f"/services/{service.id}/quote", query={"startAt": "2027-04-30T10:00:00+03:00"}
        ).json

        assert quote["cancelDeadline"] == "2027-04-29T09:00:00+02:00"


def test_migrated_schema_refuses_overlapping_reservations():
    provider = factories.create_provider()
    (resource,) = list_active_resources(provider.id)

    def insert_reservation(start_hour, end_hour):
        start_at, end_at = (
            datetime(2027, 1, 12, hour, tzinfo=UTC) for hour in (start_hour, end_hour)
        )
        insert_row(
            Reservation(
                provider_id=provider.id, resource_id=resource.id, start_at=start_at, end_at=end_at
            )
        )

    insert_reservation(10, 12)
    with pytest.raises(IntegrityError, match="ex_reservations_no_overlap"):
        insert_reservation(11, 13)
