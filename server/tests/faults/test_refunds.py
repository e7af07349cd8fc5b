import pytest
from sqlalchemy import update

from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.payments.models import Payment
from rifqa.payments.refunds import process_refunds
from tests.support.bookings import get_booking, perform_action
from tests.support.breakpoints import pause_notification_inserts, wait_for_paused_transaction
from tests.support.http_client import pay_on_checkout_page
from tests.support.money import list_charge_statuses, list_notification_titles, reload_payment
from tests.support.processes import wait_until

pytestmark = pytest.mark.xdist_group("faults")


@pytest.fixture
def booking(owner_client, card_request):
    booking = owner_client.post("/bookings", card_request).json["booking"]
    pay_on_checkout_page(booking)
    return get_booking(owner_client, booking)


@pytest.fixture
def assert_refunded_once(booking, owner, processor, charges):
    def assert_refunded_once():
        wait_until(lambda: reload_payment(booking).status == "refunded")
        payment = reload_payment(booking)
        refund_path = f"/payments/{payment.processor_reference}/refund"
        assert len({key for path, key in processor.calls if path == refund_path}) == 1
        assert list_charge_statuses(charges) == ["refunded"]
        assert payment.refund_destination == "card"
        titles = list_notification_titles(owner.id)
        assert len([title for title in titles if "refund" in title.lower()]) == 1

    return assert_refunded_once


def skip_retry_delay(booking):
    is_scheduled = (Payment.id == booking["payment"]["id"]) & Payment.refund_retry_at.is_not(None)
    db.session.execute(update(Payment).where(is_scheduled).values(refund_retry_at=get_now()))
    commit()


def test_refund_is_retried_when_the_worker_dies_during_the_call(
    deployment, processor, owner_client, booking, assert_refunded_once
):
    with processor.pause("/refund"):
        perform_action(owner_client, booking, "cancel_request")
        processor.wait_for_calls()
        deployment.worker.restart()
    assert reload_payment(booking).refund_status == "processing"

    skip_retry_delay(booking)
    deployment.enqueue_job(process_refunds)

    assert_refunded_once()


@pytest.mark.parametrize("component", ["redis", "database"])
def test_refund_completes_after_a_fault_during_the_call(
    deployment, processor, owner_client, booking, assert_refunded_once, component
):
    with processor.pause("/refund"):
        perform_action(owner_client, booking, "cancel_request")
        processor.wait_for_calls()
        deployment.interrupt(component)

    assert_refunded_once()


def test_cancellation_that_the_api_did_not_commit_refunds_only_when_repeated(
    deployment, executor, owner_client, booking, charges, assert_refunded_once
):
    with pause_notification_inserts():
        first_attempt = executor.submit(perform_action, owner_client, booking, "cancel_request")
        wait_for_paused_transaction()
        deployment.api.restart()
    assert first_attempt.result().status_code == 502
    assert reload_payment(booking).refund_status == "none"

    perform_action(owner_client, booking, "cancel_request")

    assert_refunded_once()


def test_refund_requested_while_the_worker_is_down_runs_when_it_starts(
    deployment, owner_client, booking, assert_refunded_once
):
    deployment.worker.kill()
    perform_action(owner_client, booking, "cancel_request")

    deployment.worker.start()

    assert_refunded_once()


def test_refund_requested_while_redis_is_down_runs_with_the_next_periodic_job(
    deployment, owner_client, booking, assert_refunded_once
):
    deployment.redis.kill()
    assert perform_action(owner_client, booking, "cancel_request").status_code == 200
    deployment.redis.restart()

    deployment.enqueue_job(process_refunds)

    assert_refunded_once()


def test_api_enqueues_and_the_worker_consumes_after_a_redis_restart(
    deployment, owner_client, booking, assert_refunded_once
):
    deployment.redis.restart()

    perform_action(owner_client, booking, "cancel_request")

    assert_refunded_once()
