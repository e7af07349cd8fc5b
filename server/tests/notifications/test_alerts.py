from datetime import timedelta
from functools import partial
from unittest.mock import Mock

import pytest

from dev import factories
from rifqa.core.database import commit
from rifqa.core.localization import Language
from rifqa.notifications import tasks
from rifqa.notifications.models import Target
from rifqa.notifications.service import Template, notify
from tests.support.api import run_concurrently, run_job
from tests.support.bookings import create_paid_booking, create_provider_client, perform_action

TEXTS = {"title": {"en": "Cancelled", "ar": "أُلغي"}, "body": {"en": "Sorry.", "ar": "نعتذر."}}
URGENT = Template(Target.BOOKING, **TEXTS, is_urgent=True)

send_due_alerts = partial(run_job, tasks.send_due_alerts)


@pytest.fixture
def failing_gateway(monkeypatch):
    """Fails every delivery until `monkeypatch.undo()`."""
    deliver_text = Mock(side_effect=ConnectionRefusedError)
    monkeypatch.setattr(tasks, "deliver_text", deliver_text)
    return deliver_text


def create_notification(user, template=URGENT):
    notify(user.id, template)
    commit()


def list_alerts(outbox, recipient):
    return [(entry["channel"], entry["body"].split()) for entry in outbox.list_entries(recipient)]


def test_an_urgent_notification_is_emailed_once(clock, owner, outbox):
    create_notification(owner)

    send_due_alerts()
    clock.shift(timedelta(hours=1))
    send_due_alerts()

    assert list_alerts(outbox, owner.email) == [("email", ["Cancelled", "Sorry."])]


def test_a_user_without_email_gets_an_sms_in_their_language(outbox):
    user = factories.create_user(email=None, phone="+966500000020", language=Language.AR)
    create_notification(user)

    send_due_alerts()

    assert list_alerts(outbox, user.phone) == [("sms", ["أُلغي", "نعتذر."])]


def test_an_ordinary_notification_is_not_emailed(owner, outbox):
    create_notification(owner, Template(Target.BOOKING, **TEXTS))

    send_due_alerts()

    assert list_alerts(outbox, owner.email) == []


def test_concurrent_workers_send_one_email(owner, outbox):
    create_notification(owner)

    run_concurrently([tasks.send_due_alerts] * 4)

    assert len(list_alerts(outbox, owner.email)) == 1


def test_a_status_change_succeeds_without_email_and_the_email_is_retried(
    clock, monkeypatch, failing_gateway, owner, owner_client, charges, outbox
):
    service = factories.create_service()
    booking = create_paid_booking(owner_client, service, charges)
    response = perform_action(create_provider_client(service), booking, "decline", reason="Closed")
    send_due_alerts()
    assert (response.status_code, list_alerts(outbox, owner.email)) == (200, [])

    monkeypatch.undo()
    clock.shift(tasks.FIRST_RETRY_DELAY)
    send_due_alerts()

    assert len(list_alerts(outbox, owner.email)) == 1


def test_the_retry_delay_doubles(clock, failing_gateway, owner):
    create_notification(owner)
    attempt_counts = []

    for _ in range(8):
        send_due_alerts()
        attempt_counts.append(failing_gateway.call_count)
        clock.shift(timedelta(minutes=1))

    assert attempt_counts == [1, 2, 2, 3, 3, 3, 3, 4]


def test_retries_stop_at_the_attempt_limit(clock, failing_gateway, owner):
    create_notification(owner)

    for _ in range(tasks.MAX_ATTEMPT_COUNT + 2):
        send_due_alerts()
        clock.shift(timedelta(days=1))

    assert failing_gateway.call_count == tasks.MAX_ATTEMPT_COUNT
