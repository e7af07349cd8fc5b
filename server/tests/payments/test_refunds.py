from datetime import timedelta
from functools import partial

import pytest

from dev import factories
from rifqa.bookings.tasks import decline_unanswered_bookings
from rifqa.core.errors import ConflictError, UnavailableError
from rifqa.core.state_machine import StatusChange
from rifqa.payments.interventions import redirect_refund_to_wallet, retry_refund
from rifqa.payments.refunds import process_refunds
from tests.support.api import run_concurrently, run_job
from tests.support.bookings import (
    create_paid_booking,
    create_provider_client,
    perform_action,
    request_booking,
)
from tests.support.database import count_rows
from tests.support.money import (
    get_balance,
    list_charge_statuses,
    list_notification_titles,
    reload_payment,
    run_and_commit,
)
from tests.support.processor import LOST_RESPONSE, SERVER_ERROR

MAX_ATTEMPT_COUNT = 5


@pytest.fixture
def booking(owner_client, service, charges):
    return create_paid_booking(owner_client, service, charges)


@pytest.fixture
def stall_refund(booking, owner_client, processor, clock):
    def fail_every_attempt(fault=SERVER_ERROR):
        perform_action(owner_client, booking, "cancel_request")
        processor.fail_next("refund_charge", fault, MAX_ATTEMPT_COUNT)
        for _ in range(MAX_ATTEMPT_COUNT):
            run_job(process_refunds)
            clock.shift(timedelta(hours=1))
        return booking["payment"]["id"]

    return fail_every_attempt


def test_concurrent_jobs_refund_and_notify_once(booking, owner, owner_client, charges):
    perform_action(owner_client, booking, "cancel_request")

    run_concurrently([process_refunds] * 3)

    assert list_charge_statuses(charges) == ["refunded"]
    assert list_notification_titles(owner.id).count("Refund sent") == 1


def test_wallet_credit_replaces_the_card_refund(booking, owner_client, charges):
    perform_action(owner_client, booking, "cancel_request", refundToWallet=True)

    run_job(process_refunds)

    assert get_balance(owner_client) == (20_500, 0, 20_500)
    assert list_charge_statuses(charges) == ["captured"]


def test_wallet_payment_returns_to_the_wallet(owner, owner_client, service):
    factories.credit_wallet(owner, 20_500)
    booking = request_booking(owner_client, service, method="wallet").json["booking"]

    perform_action(create_provider_client(service), booking, "decline")

    assert get_balance(owner_client) == (20_500, 0, 20_500)
    assert "Refund in your wallet" in list_notification_titles(owner.id)


def test_withdrawal_decline_and_auto_decline_at_once_refund_once(
    booking, owner_client, service, charges, clock
):
    provider_client = create_provider_client(service)
    clock.shift(timedelta(hours=30))

    run_concurrently(
        [
            partial(perform_action, owner_client, booking, "cancel_request", refundToWallet=True),
            partial(perform_action, provider_client, booking, "decline"),
            decline_unanswered_bookings,
        ]
    )
    run_job(process_refunds)

    card_refund_minor = 20_500 * list_charge_statuses(charges).count("refunded")
    assert count_rows(StatusChange, StatusChange.status.in_(["cancelled", "declined"])) == 1
    assert card_refund_minor + get_balance(owner_client)[0] == 20_500


def test_retry_delay_doubles(booking, owner_client, processor, clock):
    perform_action(owner_client, booking, "cancel_request")
    processor.fail_next("refund_charge", SERVER_ERROR, MAX_ATTEMPT_COUNT)

    attempt_counts = []
    for _ in range(8):
        run_job(process_refunds)
        attempt_counts.append(reload_payment(booking).refund_attempt_count)
        clock.shift(timedelta(minutes=1))

    assert attempt_counts == [1, 2, 2, 3, 3, 3, 3, 4]


def test_refund_waits_for_a_moderator_after_five_failures(booking, stall_refund, charges):
    stall_refund()

    run_job(process_refunds)

    assert reload_payment(booking).is_refund_stalled
    assert list_charge_statuses(charges) == ["captured"]


def test_moderator_restarts_a_stalled_refund(stall_refund, charges):
    run_and_commit(retry_refund, stall_refund())

    run_job(process_refunds)

    assert list_charge_statuses(charges) == ["refunded"]


def test_moderator_credits_a_stalled_refund_to_the_wallet(stall_refund, owner_client, charges):
    run_and_commit(redirect_refund_to_wallet, stall_refund())

    run_job(process_refunds)

    assert (get_balance(owner_client)[0], list_charge_statuses(charges)) == (20_500, ["captured"])


def test_stalled_refund_that_reached_the_card_is_not_credited(booking, stall_refund, owner_client):
    run_and_commit(redirect_refund_to_wallet, stall_refund(LOST_RESPONSE))

    payment = reload_payment(booking)
    assert (payment.refund_status, payment.refund_destination) == ("refunded", "card")
    assert get_balance(owner_client)[0] == 0


def test_stalled_refund_is_not_credited_without_the_processor(stall_refund, processor):
    payment_id = stall_refund()
    processor.fail_next("get_charge", SERVER_ERROR)

    with pytest.raises(UnavailableError):
        run_and_commit(redirect_refund_to_wallet, payment_id)


@pytest.mark.parametrize("intervention", [retry_refund, redirect_refund_to_wallet])
def test_moderator_cannot_change_a_refund_in_progress(booking, owner_client, intervention):
    perform_action(owner_client, booking, "cancel_request")

    with pytest.raises(ConflictError):
        run_and_commit(intervention, booking["payment"]["id"])
