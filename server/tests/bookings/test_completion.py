import pytest

from dev import factories
from rifqa.bookings.tasks import complete_finished_bookings
from tests.support.api import get_error, run_job
from tests.support.bookings import (
    create_confirmed_booking,
    create_provider_client,
    get_booking,
    parse_riyadh_time,
    perform_action,
    request_booking,
)


@pytest.mark.parametrize(
    ("now", "expected_actions"),
    [
        ("12T17:29", {"cancel_by_provider"}),
        ("12T17:30", {"cancel_by_provider", "complete"}),
        ("12T17:44", {"cancel_by_provider", "complete"}),
        ("12T17:45", {"cancel_by_provider", "complete", "no_show"}),
    ],
)
def test_provider_actions_open_with_time(
    provider_client, confirmed_booking, clock, now, expected_actions
):
    clock.move_to(parse_riyadh_time(now))

    assert (
        set(get_booking(provider_client, confirmed_booking)["allowedActions"]) == expected_actions
    )


@pytest.mark.parametrize("action", ["complete", "no_show"])
def test_provider_earns_the_base_price_minus_the_discount(
    owner, owner_client, provider_client, service, charges, clock, action
):
    factories.grant_premium(owner)
    booking = create_confirmed_booking(owner_client, service, charges)
    clock.move_to(parse_riyadh_time("12T18:00"))

    perform_action(provider_client, booking, action)

    assert provider_client.get("/wallet").json["pendingMinor"] == 18_000


def test_booking_completes_only_once(provider_client, confirmed_booking, clock):
    clock.move_to(parse_riyadh_time("12T18:00"))
    perform_action(provider_client, confirmed_booking, "complete")

    response = perform_action(provider_client, confirmed_booking, "complete")

    assert get_error(response) == (409, "action_not_allowed")


@pytest.mark.parametrize(("action", "expected_status"), [("complete", 409), ("no_show", 201)])
def test_only_a_no_show_releases_the_remaining_time(
    owner_client, charges, clock, action, expected_status
):
    service = factories.create_service(duration_minutes=180)
    booking = create_confirmed_booking(owner_client, service, charges)
    clock.move_to(parse_riyadh_time("12T17:45"))
    perform_action(create_provider_client(service), booking, action)

    response = request_booking(owner_client, service, "2027-01-12T19:00:00+03:00")

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("now", "expected"), [("13T17:59", "confirmed"), ("13T18:00", "completed")]
)
def test_visit_completes_24_hours_after_its_end(
    owner_client, confirmed_booking, clock, now, expected
):
    clock.move_to(parse_riyadh_time(now))

    run_job(complete_finished_bookings)

    assert get_booking(owner_client, confirmed_booking)["status"] == expected


def test_pet_visits_list_only_completed_bookings(
    owner_client, provider_client, service, confirmed_booking, clock
):
    pet_id = confirmed_booking["pet"]["id"]
    request_booking(owner_client, service, "2027-01-20T10:00:00+03:00", petId=pet_id)
    clock.move_to(parse_riyadh_time("12T18:00"))
    perform_action(provider_client, confirmed_booking, "complete")

    visits = owner_client.list_all_pages(f"/pets/{pet_id}/visits")

    assert [visit["id"] for visit in visits] == [confirmed_booking["id"]]
