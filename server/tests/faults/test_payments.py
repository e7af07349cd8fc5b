from datetime import timedelta

import pytest

from dev import factories
from rifqa.bookings.models import Booking
from rifqa.core.database import commit
from rifqa.payments.models import Payment
from rifqa.payments.tasks import expire_checkouts
from tests.support.bookings import build_checkout, get_booking
from tests.support.breakpoints import pause_notification_inserts, wait_for_paused_transaction
from tests.support.database import count_rows
from tests.support.http_client import HttpClient, pay_on_checkout_page
from tests.support.money import (
    get_balance,
    list_charge_statuses,
    list_notification_titles,
    reload_payment,
)
from tests.support.processes import wait_until

pytestmark = pytest.mark.xdist_group("faults")

# More than the 15 database connections of one gunicorn worker.
SLOW_CALL_COUNT = 16


@pytest.mark.parametrize(
    ("component", "expected_status"), [("api", 502), ("redis", 201), ("database", 201)]
)
def test_fault_during_charge_creation_gives_one_booking_and_charge(
    deployment, processor, executor, owner_client, card_request, charges, component, expected_status
):
    with processor.pause("/payments"):
        first_attempt = executor.submit(owner_client.post, "/bookings", card_request)
        processor.wait_for_calls()
        deployment.interrupt(component)
    assert first_attempt.result().status_code == expected_status

    booking = owner_client.post("/bookings", card_request).json["booking"]
    pay_on_checkout_page(booking)

    assert get_booking(owner_client, booking)["payment"]["status"] == "succeeded"
    assert count_rows(Booking, Booking.owner_id == owner_client.user.id) == 1
    assert list_charge_statuses(charges) == ["captured"]


@pytest.mark.parametrize(("component", "expected_status"), [("api", 502), ("database", 503)])
def test_fault_after_a_wallet_debit_rolls_it_back_and_the_retry_debits_once(
    deployment, executor, owner_client, wallet_request, component, expected_status
):
    with pause_notification_inserts():
        first_attempt = executor.submit(owner_client.post, "/bookings", wallet_request)
        wait_for_paused_transaction()
        deployment.interrupt(component)
    assert first_attempt.result().status_code == expected_status
    assert get_balance(owner_client) == (50_000, 0, 50_000)

    response = owner_client.post("/bookings", wallet_request)

    assert response.json["booking"]["payment"]["status"] == "succeeded"
    assert get_balance(owner_client) == (29_500, 0, 29_500)
    assert count_rows(Booking, Booking.owner_id == owner_client.user.id) == 1


@pytest.mark.parametrize("component", ["worker", "database"])
def test_fault_while_the_worker_settles_a_capture_settles_it_once(
    deployment, owner_client, provider_user, card_request, charges, component
):
    booking = owner_client.post("/bookings", card_request).json["booking"]
    pay_on_checkout_page(booking)
    reload_payment(booking).created_at -= timedelta(minutes=15)
    commit()
    with pause_notification_inserts():
        deployment.enqueue_job(expire_checkouts)
        wait_for_paused_transaction()
        deployment.interrupt(component)

    deployment.enqueue_job(expire_checkouts)

    wait_until(lambda: reload_payment(booking).status == "succeeded")
    assert list_charge_statuses(charges) == ["captured"]
    assert len(list_notification_titles(provider_user.id)) == 1


def test_card_payment_succeeds_while_redis_is_down(deployment, owner_client, card_request):
    deployment.redis.kill()

    booking = owner_client.post("/bookings", card_request).json["booking"]
    pay_on_checkout_page(booking)

    assert get_booking(owner_client, booking)["payment"]["status"] == "succeeded"


def test_slow_processor_holds_no_database_connection(deployment, processor, executor, outbox):
    user = factories.create_user()
    client = HttpClient(deployment.port).sign_in(user.email, outbox)
    request = {"checkout": build_checkout(2900)}

    with processor.pause("/payments"):
        attempts = [
            executor.submit(client.post, "/premium/payments", request)
            for _ in range(SLOW_CALL_COUNT)
        ]
        processor.wait_for_calls(SLOW_CALL_COUNT)
        assert client.get("/me").status_code == 200

    assert {attempt.result().status_code for attempt in attempts} == {201}
    assert count_rows(Payment, Payment.user_id == user.id) == 1
