import json
from datetime import timedelta
from uuid import uuid4

import pytest
from celery.beat import PersistentScheduler

from rifqa.core.tasks import celery
from tests.support.alerts import list_alerts, wait_for_sent_alerts
from tests.support.bookings import build_checkout, get_booking, perform_action
from tests.support.http_client import build_future_start_time, pay_on_checkout_page
from tests.support.money import list_charge_statuses
from tests.support.processes import wait_until

pytestmark = pytest.mark.xdist_group("faults")


def test_new_user_signs_in_and_books_by_card(
    anonymous_client, provider_client, service, charges, outbox
):
    client = anonymous_client.sign_in(f"{uuid4().hex}@example.com", outbox)
    client.patch("/me", {"name": "Noura", "role": "owner"})
    pet = client.post("/pets", {"name": "Mishmish", "species": "cat"}).json
    request = {
        "serviceId": str(service.id),
        "petId": pet["id"],
        "startAt": build_future_start_time(),
        "checkout": build_checkout(20_500),
    }

    booking = client.post("/bookings", request).json["booking"]
    pay_on_checkout_page(booking)
    paid_booking = get_booking(client, booking)
    perform_action(provider_client, booking, "accept")

    assert paid_booking["payment"]["status"] == "succeeded"
    assert get_booking(client, booking)["status"] == "confirmed"
    assert list_charge_statuses(charges) == ["captured"]
    wait_for_sent_alerts(provider_client.user)
    assert len(list_alerts(outbox, provider_client.user)) == 1


def test_moderator_created_by_the_command_signs_in(deployment, anonymous_client, outbox):
    deployment.run_command("create-moderator")

    client = anonymous_client.sign_in("sara@example.com", outbox)

    assert client.get("/me").json["role"] == "moderator"


def test_development_controls_are_not_served(anonymous_client):
    assert anonymous_client.get("/dev/outbox").status_code == 404


def test_readiness_follows_redis(deployment, anonymous_client):
    deployment.redis.kill()
    outage_status = anonymous_client.get("/health/ready").json

    deployment.redis.restart()

    assert outage_status == {"status": "degraded", "unavailable": ["redis"]}
    assert anonymous_client.get("/health/ready").json == {"status": "ok", "unavailable": []}


@pytest.fixture
def overdue_schedule(app, deployment):
    """Write a beat schedule file in which every job is due. `app` has registered the jobs."""
    scheduler = PersistentScheduler(app=celery, schedule_filename=str(deployment.schedule_path))
    for entry in scheduler.schedule.values():
        entry.last_run_at -= timedelta(days=1)
    scheduler.close()


def test_beat_recovers_a_job_that_was_lost_in_a_redis_outage(
    deployment, overdue_schedule, owner_client, provider_user, wallet_request, outbox
):
    deployment.redis.kill()
    owner_client.post("/bookings", wallet_request)
    deployment.beat.start()
    wait_until(lambda: "Connection error" in deployment.beat.read_log())

    deployment.redis.restart()

    wait_for_sent_alerts(provider_user)
    assert len(list_alerts(outbox, provider_user)) == 1


def test_socket_library_logs_json_only(deployment, owner_client):
    log_length = len(deployment.api.read_log())

    owner_client.get("/socket.io/", query={"EIO": 4, "transport": "polling"})

    lines = deployment.api.read_log()[log_length:].splitlines()
    assert "engineio.server" in [json.loads(line)["logger"] for line in lines]
