from sqlalchemy import select

from rifqa.bookings.lifecycle import apply_booking_action, lock_booking
from rifqa.bookings.tasks import decline_unanswered_bookings
from rifqa.bookings.transitions import BookingAction
from rifqa.core.database import commit, db
from rifqa.core.state_machine import Actor
from rifqa.notifications.models import Notification
from tests.support.api import run_job
from tests.support.bookings import (
    get_booking,
    parse_riyadh_time,
    perform_action,
    request_booking,
    reschedule_booking,
)


def get_urgency_by_title(client):
    """Map the title of each notification to whether it also goes by e-mail or SMS."""
    notifications = db.session.scalars(
        select(Notification).where(Notification.user_id == client.user.id)
    )
    return {item.title["en"]: item.alert_due_at is not None for item in notifications}


def test_paid_request_alerts_the_provider(provider_client, pending_booking):
    assert get_urgency_by_title(provider_client) == {"New booking request": True}


def test_acceptance_notifies_the_owner_without_an_alert(owner_client, confirmed_booking):
    assert get_urgency_by_title(owner_client) == {"Booking confirmed": False}


def test_decline_alerts_the_owner(owner_client, provider_client, pending_booking):
    perform_action(provider_client, pending_booking, "decline")

    assert get_urgency_by_title(owner_client) == {"Your request wasn’t accepted": True}


def test_auto_decline_notifies_both_sides(owner_client, provider_client, pending_booking, clock):
    clock.move_to(parse_riyadh_time("11T17:30"))

    run_job(decline_unanswered_bookings)

    assert "Your request wasn’t accepted" in get_urgency_by_title(owner_client)
    assert "A request expired" in get_urgency_by_title(provider_client)


def test_owner_cancellation_alerts_the_provider(owner_client, provider_client, confirmed_booking):
    perform_action(owner_client, confirmed_booking, "cancel")

    assert get_urgency_by_title(provider_client)["Booking cancelled"]


def test_provider_cancellation_alerts_the_owner(owner_client, provider_client, confirmed_booking):
    perform_action(provider_client, confirmed_booking, "cancel_by_provider", reason="Ill")

    assert get_urgency_by_title(owner_client)["Booking cancelled"]


def test_platform_cancellation_alerts_both_sides(owner_client, provider_client, confirmed_booking):
    booking = lock_booking(confirmed_booking["id"])

    apply_booking_action(booking, BookingAction.CANCEL_BY_PLATFORM, Actor.MODERATOR)
    commit()

    assert get_urgency_by_title(owner_client)["Booking cancelled"]
    assert get_urgency_by_title(provider_client)["Booking cancelled"]


def test_new_time_alerts_the_provider(owner_client, provider_client, confirmed_booking):
    reschedule_booking(owner_client, confirmed_booking, "2027-01-14T10:00:00+03:00")

    assert get_urgency_by_title(provider_client)["Request for a new time"]


def test_failed_payment_alerts_only_the_owner(owner_client, provider_client, service, charges):
    booking = request_booking(owner_client, service).json["booking"]
    charges.settle(booking["payment"]["id"], "declined")

    get_booking(owner_client, booking)

    assert get_urgency_by_title(owner_client) == {"Payment didn’t go through": True}
    assert get_urgency_by_title(provider_client) == {}


def test_provider_is_not_told_of_a_withdrawn_unpaid_booking(owner_client, provider_client, service):
    booking = request_booking(owner_client, service).json["booking"]

    perform_action(owner_client, booking, "cancel_request")

    assert get_urgency_by_title(provider_client) == {}
