from uuid import UUID

import pytest

from rifqa.business import team
from tests.support.api import get_error, run_concurrently
from tests.support.business import (
    build_hours_request,
    get_next_available_at,
    insert_booking,
    list_ids,
    list_resource_ids,
    list_start_times,
)

STAFF_REQUEST = {"kind": "staff", "name": {"en": "Dr. Omar"}}


def add_staff_member(client, **overrides):
    return client.post("/business/resources", STAFF_REQUEST | overrides)


def set_shifts(client, resource_id, opens, closes):
    request = STAFF_REQUEST | {"hours": build_hours_request(opens, closes)}
    return client.put(f"/business/resources/{resource_id}", request)


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"name": {}}, {"name": {"code": "one_language_required"}}),
        ({"name": {"en": "x" * 61}}, {"name.en": {"code": "too_long", "limit": 60}}),
        ({"hours": []}, {"hours": {"code": "no_open_day"}}),
        (
            {"hours": build_hours_request("09:00", "12:00", [0, 0])},
            {"hours.1": {"code": "overlapping_hours"}},
        ),
        (
            {"kind": "room", "hours": build_hours_request("09:00", "12:00")},
            {"hours": {"code": "invalid"}},
        ),
    ],
)
def test_invalid_value_names_the_field(client, overrides, expected_errors):
    assert add_staff_member(client, **overrides).json["fields"] == expected_errors


def test_second_staff_member_frees_a_booked_slot(charges, service, client, owner_client):
    insert_booking(charges, service, "2027-01-12T10:00")

    add_staff_member(client)

    assert "10:00" in list_start_times(owner_client, service.id, "2027-01-12")


def test_staff_member_is_offered_only_during_their_shifts(service, client, owner_client):
    resource = add_staff_member(client, hours=build_hours_request("16:00", "17:00")).json

    start_times = list_start_times(
        owner_client, service.id, "2027-01-12", resourceId=resource["id"]
    )

    assert start_times == ["16:00", "16:30"]


def test_clinic_offers_the_union_of_its_shifts(service, client, owner_client):
    set_shifts(client, list_resource_ids(client)[0], "09:00", "10:00")
    add_staff_member(client, hours=build_hours_request("09:30", "10:30"))
    add_staff_member(client, hours=build_hours_request("20:00", "20:30"))

    start_times = list_start_times(owner_client, service.id, "2027-01-12")

    assert start_times == ["09:00", "09:30", "10:00", "20:00"]


def test_next_free_time_follows_a_change_of_shifts(client, owner_client):
    set_shifts(client, list_resource_ids(client)[0], "18:00", "22:00")

    assert get_next_available_at(owner_client) == "2027-01-10T18:00:00+03:00"


def test_change_of_shifts_lists_only_that_members_bookings(charges, service, client):
    (resource_id,) = list_resource_ids(client)
    booking_id = insert_booking(charges, service, "2027-01-12T10:00")
    colleague_id = UUID(add_staff_member(client).json["id"])
    insert_booking(charges, service, "2027-01-12T10:00", resource_id=colleague_id)

    result = set_shifts(client, resource_id, "16:00", "22:00").json

    assert list_ids(result["affectedBookings"]) == [booking_id]


def test_removal_lists_the_members_bookings_and_keeps_them(charges, service, client):
    (resource_id,) = list_resource_ids(client)
    booking_id = insert_booking(charges, service, "2027-01-12T10:00")
    add_staff_member(client)

    (booking,) = client.delete(f"/business/resources/{resource_id}").json["affectedBookings"]

    assert (booking["id"], booking["status"]) == (booking_id, "confirmed")
    assert resource_id not in list_resource_ids(client)


def test_last_staff_member_cannot_be_removed(client):
    response = client.delete(f"/business/resources/{list_resource_ids(client)[0]}")

    assert get_error(response) == (409, "last_staff_member")


def test_simultaneous_removals_keep_one_staff_member(client):
    add_staff_member(client)
    paths = [f"/business/resources/{resource_id}" for resource_id in list_resource_ids(client)]

    run_concurrently([lambda path=path: client.delete(path) for path in paths])

    assert len(list_resource_ids(client)) == 1


def test_last_room_of_an_active_stay_cannot_be_removed(boarding_client):
    first_id, last_id = list_resource_ids(boarding_client, "room")
    boarding_client.delete(f"/business/resources/{first_id}")

    assert get_error(boarding_client.delete(f"/business/resources/{last_id}")) == (409, "last_room")


def test_staff_member_cannot_become_a_room(client):
    response = client.put(
        f"/business/resources/{list_resource_ids(client)[0]}", STAFF_REQUEST | {"kind": "room"}
    )

    assert response.json["fields"] == {"kind": {"code": "kind_is_fixed"}}


def test_resource_count_is_limited(client, monkeypatch):
    monkeypatch.setattr(team, "MAX_RESOURCE_COUNT", 1)

    assert get_error(add_staff_member(client)) == (409, "too_many_resources")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_another_providers_resource_is_not_found(client, other_client, method):
    path = f"/business/resources/{list_resource_ids(client)[0]}"

    assert other_client.send(method, path, STAFF_REQUEST).status_code == 404
