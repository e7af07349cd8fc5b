from uuid import uuid4

import pytest

from rifqa.notifications.tasks import send_due_alerts
from tests.support.alerts import list_alerts, skip_alert_retry_delay, wait_for_sent_alerts
from tests.support.api import get_error
from tests.support.processes import wait_until

pytestmark = pytest.mark.xdist_group("faults")


@pytest.fixture
def smtp(smtp_server):
    yield smtp_server.handler
    smtp_server.handler.is_rejecting = smtp_server.handler.is_failing_at_quit = False


def test_rejected_code_can_be_requested_again_at_once(smtp, anonymous_client, outbox):
    email = f"{uuid4().hex}@example.com"
    smtp.is_rejecting = True
    response = anonymous_client.post("/auth/request-code", {"identifier": email})
    smtp.is_rejecting = False

    client = anonymous_client.sign_in(email, outbox)

    assert get_error(response) == (503, "code_not_sent")
    assert client.get("/me").json["email"] == email


def test_accepted_code_is_valid_when_the_smtp_connection_then_fails(smtp, anonymous_client, outbox):
    email = f"{uuid4().hex}@example.com"
    smtp.is_failing_at_quit = True

    client = anonymous_client.sign_in(email, outbox)

    assert client.get("/me").json["email"] == email


def test_rejected_alert_is_sent_by_a_later_attempt(
    deployment, smtp, owner_client, provider_user, wallet_request, outbox
):
    smtp.is_rejecting = True
    owner_client.post("/bookings", wallet_request)
    wait_until(lambda: provider_user.email in smtp.rejected_recipients)
    smtp.is_rejecting = False

    skip_alert_retry_delay(provider_user)
    deployment.enqueue_job(send_due_alerts)

    wait_for_sent_alerts(provider_user)
    assert len(list_alerts(outbox, provider_user)) == 1


@pytest.mark.parametrize("component", ["redis", "database"])
def test_alert_is_not_repeated_after_a_fault_during_a_slow_smtp_call(
    deployment, smtp, owner_client, provider_user, wallet_request, outbox, component
):
    with smtp.pause(provider_user.email):
        assert owner_client.post("/bookings", wallet_request).status_code == 201
        smtp.wait_for_calls()
        deployment.interrupt(component)

    wait_for_sent_alerts(provider_user)
    assert len(list_alerts(outbox, provider_user)) == 1
