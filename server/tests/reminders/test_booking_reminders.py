from datetime import datetime, timedelta

import pytest

from dev import factories
from rifqa.bookings.models import Booking
from rifqa.core.database import commit
from rifqa.reminders.bookings import send_booking_reminders
from tests.support.api import run_concurrently, run_job
from tests.support.bookings import START_AT, create_confirmed_booking, perform_action
from tests.support.database import reload_row

START = datetime.fromisoformat(START_AT)
START_TITLE = "Mishmish’s booking is coming up"
DEADLINE_TITLE = "Free cancellation ends soon"


@pytest.fixture
def booking(owner_client, charges):
    return create_confirmed_booking(owner_client, factories.create_service(), charges)


def list_reminders(client):
    titles = [entry["title"] for entry in client.get("/notifications").json["items"]]
    return [title for title in titles if title in (START_TITLE, DEADLINE_TITLE)]


@pytest.mark.parametrize(
    ("time_to_start", "expected"),
    [
        (timedelta(hours=30, seconds=1), []),
        (timedelta(hours=30), [DEADLINE_TITLE]),
        (timedelta(hours=24), []),
        (timedelta(hours=2, seconds=1), []),
        (timedelta(hours=2), [START_TITLE]),
        (timedelta(0), []),
    ],
)
def test_a_reminder_is_sent_within_its_lead_time(
    time_to_start, expected, clock, booking, owner_client
):
    clock.move_to(START - time_to_start)

    run_job(send_booking_reminders)

    assert list_reminders(owner_client) == expected


def test_concurrent_and_repeated_jobs_send_one_reminder(clock, booking, owner_client):
    clock.move_to(START - timedelta(hours=1))

    run_concurrently([send_booking_reminders] * 3)
    run_job(send_booking_reminders)

    assert list_reminders(owner_client) == [START_TITLE]


def test_a_cancelled_booking_has_no_reminder(clock, booking, owner_client):
    perform_action(owner_client, booking, "cancel")
    clock.move_to(START - timedelta(hours=1))

    run_job(send_booking_reminders)

    assert list_reminders(owner_client) == []


def test_a_moved_deadline_is_reminded_again(clock, booking, owner_client):
    clock.move_to(START - timedelta(hours=25))
    run_job(send_booking_reminders)
    reload_row(Booking, booking["id"]).cancel_deadline += timedelta(hours=1)
    commit()

    run_job(send_booking_reminders)

    assert list_reminders(owner_client) == [DEADLINE_TITLE, DEADLINE_TITLE]
