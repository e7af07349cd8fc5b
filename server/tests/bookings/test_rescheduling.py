from functools import partial

import pytest

from dev import factories
from rifqa.core.database import commit
from rifqa.scheduling.models import Reservation
from tests.support.api import ApiClient, get_error, run_concurrently
from tests.support.bookings import (
    START_AT,
    build_booking_request,
    build_stay_options,
    create_confirmed_booking,
    create_stay_service,
    get_booking,
    parse_riyadh_time,
    perform_action,
    request_booking,
    reschedule_booking,
)
from tests.support.database import count_rows

NEW_START_AT = "2027-01-20T10:00:00+03:00"


def test_booking_returns_to_pending_with_new_deadlines(owner_client, confirmed_booking):
    booking = reschedule_booking(owner_client, confirmed_booking, NEW_START_AT).json["booking"]

    assert (booking["status"], booking["startAt"]) == ("pending", NEW_START_AT)
    assert booking["cancelDeadline"] == booking["responseDeadline"] == "2027-01-19T10:00:00+03:00"


def test_length_and_payment_survive_a_service_edit(owner_client, service, confirmed_booking):
    payment = get_booking(owner_client, confirmed_booking)["payment"]
    service.price_minor, service.duration_minutes = 30_000, 90
    commit()

    booking = reschedule_booking(owner_client, confirmed_booking, NEW_START_AT).json["booking"]

    assert booking["endAt"] == "2027-01-20T10:30:00+03:00"
    assert booking["payment"] == payment


def test_reservation_moves_to_the_new_slot(owner_client, service, confirmed_booking):
    reschedule_booking(owner_client, confirmed_booking, NEW_START_AT)

    assert request_booking(owner_client, service, START_AT).status_code == 201
    assert request_booking(owner_client, service, NEW_START_AT).status_code == 409


def test_cancellation_releases_the_moved_reservation(owner_client, confirmed_booking):
    reschedule_booking(owner_client, confirmed_booking, NEW_START_AT)

    perform_action(owner_client, confirmed_booking, "cancel_request")

    assert count_rows(Reservation) == 0


def test_taken_slot_leaves_the_booking_unchanged(owner_client, service, confirmed_booking):
    request_booking(owner_client, service, NEW_START_AT)

    response = reschedule_booking(owner_client, confirmed_booking, NEW_START_AT)

    assert get_error(response) == (409, "slot_taken")
    assert get_booking(owner_client, confirmed_booking)["status"] == "confirmed"
    assert count_rows(Reservation) == 2


@pytest.mark.parametrize(("now", "expected_status"), [("11T17:29:59", 200), ("11T17:30", 409)])
def test_rescheduling_ends_at_the_cancellation_deadline(
    owner_client, confirmed_booking, clock, now, expected_status
):
    clock.move_to(parse_riyadh_time(now))

    response = reschedule_booking(owner_client, confirmed_booking, NEW_START_AT)

    assert response.status_code == expected_status


def test_booking_can_move_inside_the_cancellation_window(owner_client, confirmed_booking):
    response = reschedule_booking(owner_client, confirmed_booking, "2027-01-10T20:00:00+03:00")

    assert response.json["booking"]["isRefundable"] is False


def test_quote_gives_the_deadline_of_the_new_start(owner_client, confirmed_booking):
    path = f"/bookings/{confirmed_booking['id']}/quote"

    quote = owner_client.get(path, query={"startAt": NEW_START_AT}).json

    assert quote["cancelDeadline"] == "2027-01-19T10:00:00+03:00"


def test_same_start_keeps_the_confirmation(owner_client, confirmed_booking):
    response = reschedule_booking(owner_client, confirmed_booking, START_AT)

    assert response.json["booking"]["status"] == "confirmed"


def test_unpaid_booking_cannot_move(owner_client, service):
    booking = request_booking(owner_client, service).json["booking"]

    response = reschedule_booking(owner_client, booking, NEW_START_AT)

    assert get_error(response) == (409, "action_not_allowed")


def test_action_route_cannot_reopen_a_confirmed_booking(owner_client, confirmed_booking):
    response = perform_action(owner_client, confirmed_booking, "reschedule")

    assert response.json["fields"] == {"action": {"code": "invalid"}}


def test_stay_moves_over_its_own_nights(owner_client, charges):
    options = build_stay_options(13, 5)
    stay = create_confirmed_booking(owner_client, create_stay_service(), charges, **options)

    booking = reschedule_booking(owner_client, stay, "2027-01-14T14:00:00+03:00").json["booking"]

    assert (booking["nightCount"], booking["endAt"]) == (5, "2027-01-19T12:00:00+03:00")


def test_availability_counts_the_own_slot_as_free(owner_client, confirmed_booking):
    path = f"/bookings/{confirmed_booking['id']}/availability"

    day = owner_client.get(path, query={"fromDate": "2027-01-12"}).json["items"][0]

    assert START_AT in day["startTimes"]


def test_reschedule_and_checkout_race_for_one_slot(owner_client, service, confirmed_booking):
    other_client = ApiClient(factories.create_user())
    request = build_booking_request(other_client, service, NEW_START_AT)

    responses = run_concurrently(
        [
            partial(reschedule_booking, owner_client, confirmed_booking, NEW_START_AT),
            partial(other_client.post, "/bookings", request),
        ]
    )

    assert {response.json.get("code") for response in responses} == {None, "slot_taken"}
