from datetime import timedelta
from functools import partial

import pytest

from dev import factories, shop_factories
from rifqa.bookings.models import Booking
from rifqa.bookings.tasks import complete_finished_bookings
from rifqa.core.errors import ConflictError
from rifqa.disputes.models import Dispute
from rifqa.disputes.resolution import refund_dispute, reject_dispute
from rifqa.payments.models import Payment
from rifqa.payments.refunds import process_refunds
from tests.support.api import ApiClient, get_error, run_concurrently, run_job
from tests.support.bookings import perform_action
from tests.support.database import count_rows, reload_row
from tests.support.money import (
    buy_premium,
    create_past_booking,
    get_balance,
    list_charge_statuses,
    list_notification_titles,
    open_dispute,
    run_and_commit,
)
from tests.support.orders import create_shop_client

JUST_INSIDE_WINDOW = timedelta(hours=72, seconds=-1)
FOUR_DAYS = timedelta(days=4)


@pytest.fixture
def create_dispute(charges, owner, owner_client, service):
    """Return a function that disputes a new booking in `status`, and returns it and the id."""

    def dispute_booking(status="completed"):
        booking = create_past_booking(charges, owner, service, status=status)
        return booking, open_dispute(owner_client, booking.payment_id).json["dispute"]["id"]

    return dispute_booking


@pytest.mark.parametrize(
    ("status", "age", "expected_status"),
    [
        ("confirmed", timedelta(minutes=-30, seconds=-1), 409),
        ("confirmed", timedelta(minutes=-30), 201),
        ("completed", JUST_INSIDE_WINDOW, 201),
        ("completed", timedelta(hours=72), 409),
        ("no_show", JUST_INSIDE_WINDOW, 201),
        ("cancelled", timedelta(hours=1), 409),
    ],
)
def test_booking_window_is_from_its_start_to_72_hours_after_completion(
    charges, owner, owner_client, service, status, age, expected_status
):
    booking = create_past_booking(charges, owner, service, age, status)

    assert open_dispute(owner_client, booking.payment_id).status_code == expected_status


@pytest.mark.parametrize(
    ("stage", "delay", "expected_status"),
    [
        ("picked_up", timedelta(0), 409),
        ("delivered", JUST_INSIDE_WINDOW, 201),
        ("delivered", timedelta(hours=72), 409),
    ],
)
def test_order_window_is_72_hours_from_delivery(
    owner, owner_client, clock, stage, delay, expected_status
):
    order = shop_factories.create_order(owner, stage=stage)
    clock.shift(delay)

    assert open_dispute(owner_client, order.payment_id).status_code == expected_status


def test_premium_cannot_be_disputed(owner_client):
    assert open_dispute(owner_client, buy_premium(owner_client).json["id"]).status_code == 404


def test_another_owner_cannot_read_or_open_a_dispute(create_dispute):
    booking, _ = create_dispute()
    client = ApiClient(factories.create_user())

    assert client.get(f"/payments/{booking.payment_id}/dispute").status_code == 404
    assert open_dispute(client, booking.payment_id).status_code == 404


def test_provider_is_notified_and_can_read_the_dispute(create_dispute, provider_client):
    booking, dispute_id = create_dispute()

    state = provider_client.get(f"/payments/{booking.payment_id}/dispute").json

    assert state["dispute"]["id"] == dispute_id
    assert list_notification_titles(provider_client.user.id) == ["A customer reported a problem"]


def test_double_tap_opens_one_dispute(charges, owner, owner_client, service):
    booking = create_past_booking(charges, owner, service)

    responses = run_concurrently([partial(open_dispute, owner_client, booking.payment_id)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert count_rows(Dispute) == 1


def test_open_dispute_holds_the_earning(create_dispute, provider_client, clock):
    create_dispute()

    clock.shift(FOUR_DAYS)

    assert get_balance(provider_client) == (20_000, 20_000, 0)


def test_earning_recorded_during_a_dispute_is_held(create_dispute, provider_client, clock):
    booking, _ = create_dispute("confirmed")

    perform_action(provider_client, {"id": booking.id}, "complete")
    clock.shift(FOUR_DAYS)

    assert get_balance(provider_client) == (20_000, 20_000, 0)


def test_open_dispute_prevents_automatic_completion(create_dispute, clock):
    booking, _ = create_dispute("confirmed")
    clock.shift(FOUR_DAYS)

    run_job(complete_finished_bookings)

    assert reload_row(Booking, booking.id).status == "confirmed"


def test_rejection_releases_the_earning(create_dispute, provider_client, clock):
    booking, dispute_id = create_dispute()
    clock.shift(FOUR_DAYS)

    run_and_commit(reject_dispute, dispute_id, "The visit took place as booked.")

    assert get_balance(provider_client) == (20_000, 0, 20_000)
    assert reload_row(Payment, booking.payment_id).refund_status == "rejected"


def test_rejected_dispute_cannot_be_reopened(create_dispute, owner_client):
    booking, dispute_id = create_dispute()
    run_and_commit(reject_dispute, dispute_id, "No evidence.")

    assert get_error(open_dispute(owner_client, booking.payment_id)) == (409, "already_disputed")


@pytest.mark.parametrize("delay", [timedelta(0), FOUR_DAYS])
def test_refund_reverses_the_earning(create_dispute, provider_client, charges, clock, delay):
    _, dispute_id = create_dispute()
    clock.shift(delay)

    run_and_commit(refund_dispute, dispute_id, "The clinic agrees.")
    run_job(process_refunds)

    assert (get_balance(provider_client), list_charge_statuses(charges)) == (
        (0, 0, 0),
        ["refunded"],
    )


def test_refund_cancels_a_booking_in_progress(create_dispute, charges):
    booking, dispute_id = create_dispute("confirmed")

    run_and_commit(refund_dispute, dispute_id, "The clinic was closed.")
    run_job(process_refunds)

    assert reload_row(Booking, booking.id).status == "cancelled"
    assert list_charge_statuses(charges) == ["refunded"]


def test_provider_cancellation_closes_the_dispute(create_dispute, provider_client):
    booking, dispute_id = create_dispute("confirmed")

    perform_action(provider_client, {"id": booking.id}, "cancel_by_provider", reason="We closed.")

    assert reload_row(Dispute, dispute_id).status == "refunded"
    assert not reload_row(Payment, booking.payment_id).is_disputed


@pytest.mark.parametrize("second_decision", [refund_dispute, reject_dispute])
def test_decision_is_final(create_dispute, second_decision):
    _, dispute_id = create_dispute()
    run_and_commit(refund_dispute, dispute_id, "Agreed.")

    with pytest.raises(ConflictError):
        run_and_commit(second_decision, dispute_id, "Again.")


def test_courier_keeps_the_fee_of_a_refunded_order(owner, owner_client, clock):
    courier = shop_factories.create_courier()
    order = shop_factories.create_order(owner, stage="delivered", courier=courier)
    dispute_id = open_dispute(owner_client, order.payment_id).json["dispute"]["id"]

    run_and_commit(refund_dispute, dispute_id, "The bag was torn.")
    clock.shift(FOUR_DAYS)

    clients = [owner_client, create_shop_client(order.provider_id), ApiClient(courier)]
    assert [get_balance(client)[2] for client in clients] == [9500, 0, 1500]
