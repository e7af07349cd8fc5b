import pytest

from rifqa.core.clock import get_now
from rifqa.core.database import commit
from rifqa.media.models import MediaKind
from tests.support.business import (
    build_hours_request,
    get_business,
    get_next_available_at,
    insert_booking,
    list_ids,
    list_start_times,
    search_providers,
)
from tests.support.media import create_media

MONDAY, TUESDAY, SUNDAY = [0], [1], [6]


def update_listing(client, **changes):
    return client.patch("/business/listing", changes)


@pytest.mark.parametrize(
    ("field", "value", "expected_error"),
    [
        ("name", {"ar": " ", "en": ""}, {"code": "one_language_required"}),
        ("name", None, {"code": "required"}),
        ("address", {}, {"code": "one_language_required"}),
        ("category", "zoo", {"code": "invalid"}),
        ("phone", "123", {"code": "invalid_phone"}),
        ("point", None, {"code": "required"}),
        ("timeZone", "Mars/Olympus", {"code": "invalid"}),
        ("hours", [], {"code": "no_open_day"}),
        ("hours", build_hours_request("09:00", "10:00") * 7, {"code": "too_many", "limit": 42}),
        ("slotMinutes", 4, {"code": "too_small", "limit": 5}),
        ("slotMinutes", 241, {"code": "too_large", "limit": 240}),
        ("checkInMinute", 1440, {"code": "too_large", "limit": 1439}),
        ("checkOutMinute", 14 * 60 + 1, {"code": "check_out_after_check_in"}),
        ("deliveryRadiusKm", 0, {"code": "too_small", "limit": 1}),
        ("deliveryRadiusKm", 51, {"code": "too_large", "limit": 50}),
        ("deliveryRadiusKm", 7.5, {"code": "invalid"}),
        ("isVerified", True, {"code": "invalid"}),
    ],
)
def test_invalid_value_names_the_field(client, field, value, expected_error):
    assert update_listing(client, **{field: value}).json["fields"] == {field: expected_error}


@pytest.mark.parametrize(
    ("first", "second"),
    [
        (("09:00", "13:00", MONDAY), ("12:55", "17:00", MONDAY)),
        (("22:00", "02:00", MONDAY), ("01:00", "09:00", TUESDAY)),
        (("22:00", "02:00", SUNDAY), ("01:00", "09:00", MONDAY)),
        (("00:00", "00:00", MONDAY), ("09:00", "10:00", MONDAY)),
    ],
)
def test_overlap_names_the_later_interval(client, first, second):
    response = update_listing(
        client, hours=build_hours_request(*first) + build_hours_request(*second)
    )

    assert response.json["fields"] == {"hours.1": {"code": "overlapping_hours"}}


def test_adjacent_intervals_are_accepted(client):
    hours = build_hours_request("22:00", "02:00") + build_hours_request("02:00", "09:00")

    assert update_listing(client, hours=hours).status_code == 200


def test_partial_update_keeps_the_other_fields(client):
    listing = get_business(client)["listing"]

    update_listing(client, deliveryRadiusKm=20)

    assert get_business(client)["listing"] == listing | {"deliveryRadiusKm": 20}


def test_phone_in_arabic_digits_is_stored_as_e164(client):
    update_listing(client, phone="٠٥٠١٢٣٤٥٦٧")

    assert get_business(client)["listing"]["phone"] == "+966501234567"


def test_search_finds_the_new_name(client, owner_client):
    update_listing(client, name={"ar": "عيادة الواحة"})

    assert len(search_providers(owner_client, query="الواحه")) == 1


def test_paused_listing_leaves_search(client, owner_client):
    update_listing(client, isActive=False)

    assert search_providers(owner_client) == []


def test_resumed_listing_returns_to_search(client, owner_client):
    update_listing(client, isActive=False)
    update_listing(client, isActive=True)

    assert len(search_providers(owner_client)) == 1


def test_suspended_listing_cannot_be_resumed(service, client, owner_client):
    service.provider.suspended_at = get_now()
    commit()

    update_listing(client, isActive=True)

    assert search_providers(owner_client) == []


def test_first_photo_is_the_cover(client):
    media_ids = [str(create_media(client.user, MediaKind.PHOTO).id) for _ in range(2)]

    update_listing(client, mediaIds=media_ids)

    business = get_business(client)
    assert list_ids(business["gallery"]) == media_ids
    assert business["listing"]["cover"]["id"] == media_ids[0]


def test_another_users_photo_is_refused(client, owner):
    response = update_listing(client, mediaIds=[str(create_media(owner, MediaKind.PHOTO).id)])

    assert response.json["fields"] == {"mediaIds": {"code": "invalid_media"}}


def test_slot_length_sets_the_step(service, client, owner_client):
    update_listing(client, hours=build_hours_request("09:00", "10:00"), slotMinutes=15)

    assert list_start_times(owner_client, service.id, "2027-01-11") == ["09:00", "09:15", "09:30"]


def test_next_free_time_follows_a_change_of_hours(client, owner_client):
    update_listing(client, hours=build_hours_request("16:00", "20:00", TUESDAY))

    assert get_next_available_at(owner_client) == "2027-01-12T16:00:00+03:00"


def test_change_of_hours_lists_the_bookings_that_no_longer_fit(charges, service, client):
    insert_booking(charges, service, "2027-01-12T16:00")
    overrunning_id = insert_booking(charges, service, "2027-01-12T16:45")
    pending_id = insert_booking(charges, service, "2027-01-13T20:00", "pending")
    insert_booking(charges, service, "2027-01-13T21:00", "cancelled")
    insert_booking(charges, service, "2027-01-09T21:00")

    result = update_listing(client, hours=build_hours_request("09:00", "17:00")).json

    assert list_ids(result["affectedBookings"]) == [overrunning_id, pending_id]


def test_change_of_hours_leaves_the_booking_unchanged(charges, service, client):
    path = f"/bookings/{insert_booking(charges, service, '2027-01-12T20:00')}"
    detail = client.get(path).json

    update_listing(client, hours=build_hours_request("09:00", "17:00"))

    assert client.get(path).json == detail


def test_change_of_time_zone_lists_the_bookings_outside_the_hours(charges, service, client):
    update_listing(client, hours=build_hours_request("09:00", "17:00"))
    booking_id = insert_booking(charges, service, "2027-01-12T16:30")

    result = update_listing(client, timeZone="Asia/Dubai").json

    assert list_ids(result["affectedBookings"]) == [booking_id]


def test_change_of_hours_does_not_affect_a_stay(charges, stay_service, boarding_client):
    insert_booking(charges, stay_service, "2027-01-12T14:00", night_count=3)

    result = update_listing(boarding_client, hours=build_hours_request("09:00", "17:00")).json

    assert result["affectedBookingCount"] == 0
