import pytest

from dev import factories
from rifqa.scheduling.models import TimeOff
from tests.support.api import get_error
from tests.support.bookings import (
    build_checkout,
    build_stay_options,
    create_confirmed_booking,
    create_paid_booking,
    create_stay_service,
    get_booking,
    get_booking_detail,
    parse_riyadh_time,
    perform_action,
    request_booking,
)


@pytest.fixture
def service():
    return create_stay_service()


@pytest.fixture
def stay(owner_client, service, charges):
    """A confirmed stay from 11 to 16 January."""
    return create_confirmed_booking(owner_client, service, charges, **build_stay_options(11, 5))


def list_max_night_counts(client, service, first_day, day_count):
    query = {"fromDate": f"2027-01-{first_day}", "dayCount": day_count}
    days = client.get(f"/services/{service.id}/availability", query=query).json["items"]
    return [day["maxNightCount"] for day in days]


def test_five_nights_at_80_cost_400(stay):
    breakdown = [stay[name] for name in ("nightCount", "nightlyPriceMinor", "basePriceMinor")]

    assert breakdown == [5, 8000, 40_000]


def test_stay_ends_at_check_out_time(stay):
    assert stay["endAt"] == "2027-01-16T12:00:00+03:00"


@pytest.mark.parametrize(("check_in_day", "expected_status"), [(15, 409), (16, 201)])
def test_room_is_free_on_the_check_out_date(
    owner_client, service, stay, check_in_day, expected_status
):
    response = request_booking(owner_client, service, **build_stay_options(check_in_day, 1))

    assert response.status_code == expected_status


def test_availability_marks_full_nights(owner_client, service, stay):
    assert list_max_night_counts(owner_client, service, 10, 7) == [1, 0, 0, 0, 0, 0, 60]


def test_stay_is_not_split_across_rooms(owner_client):
    service = create_stay_service(room_count=2)
    request_booking(owner_client, service, **build_stay_options(11, 2))
    second_room = request_booking(owner_client, service, **build_stay_options(12, 3))
    assert second_room.status_code == 201

    # The night of the 11th is free only in room 2, and those from the 13th only in room 1.
    assert list_max_night_counts(owner_client, service, 11, 3) == [1, 0, 60]


def test_time_off_between_two_nights_ends_the_longest_stay(owner_client, service):
    start_at, end_at = parse_riyadh_time("13T12:30"), parse_riyadh_time("13T13:30")
    factories.save_row(TimeOff(provider_id=service.provider_id, start_at=start_at, end_at=end_at))

    assert list_max_night_counts(owner_client, service, 11, 3) == [2, 1, 60]


@pytest.mark.parametrize(("night_count", "expected_status"), [(0, 422), (60, 200), (61, 422)])
def test_stay_lasts_1_to_60_nights(owner_client, service, night_count, expected_status):
    response = owner_client.get(f"/services/{service.id}/quote", query={"nightCount": night_count})

    assert response.status_code == expected_status


def test_stay_needs_a_night_count(owner_client, service):
    response = request_booking(owner_client, service, "2027-01-11T14:00:00+03:00")

    assert response.json["fields"] == {"nightCount": {"code": "required"}}


def test_visit_refuses_a_night_count(owner_client):
    service = factories.create_service()

    response = owner_client.get(f"/services/{service.id}/quote", query={"nightCount": 2})

    assert response.json["fields"] == {"nightCount": {"code": "invalid"}}


def test_stay_starts_only_at_check_in_time(owner_client, service):
    response = request_booking(owner_client, service, "2027-01-11T15:00:00+03:00", nightCount=1)

    assert get_error(response) == (409, "slot_unavailable")


def test_total_for_fewer_nights_is_refused(owner_client, service):
    options = build_stay_options(11, 5)

    response = request_booking(owner_client, service, checkout=build_checkout(8500), **options)

    assert get_error(response) == (409, "price_changed")


def test_provider_reads_the_care_instructions(owner_client, provider_client, service, charges):
    booking = create_paid_booking(
        owner_client,
        service,
        charges,
        feedingNotes="Twice a day",
        emergencyContactPhone="٠٥٠٠٠٠٠٠٩٩",
        **build_stay_options(11, 2),
    )

    care = get_booking_detail(provider_client, booking)["care"]

    assert (care["feedingNotes"], care["emergencyContactPhone"]) == ("Twice a day", "+966500000099")


def test_emergency_contact_needs_a_phone(owner_client, service):
    options = build_stay_options(11, 2)

    response = request_booking(owner_client, service, emergencyContactName="Mona", **options)

    assert response.json["fields"] == {"emergencyContactPhone": {"code": "required"}}


@pytest.mark.parametrize(
    ("now", "expected"), [("15T23:59", "confirmed"), ("16T00:00", "completed")]
)
def test_stay_completes_from_its_check_out_date(provider_client, stay, clock, now, expected):
    clock.move_to(parse_riyadh_time(now))

    perform_action(provider_client, stay, "complete")

    assert get_booking(provider_client, stay)["status"] == expected
