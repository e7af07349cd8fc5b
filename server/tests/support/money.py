from datetime import timedelta
from uuid import uuid4

from flask import current_app
from sqlalchemy import select

from dev import factories
from dev.booking_factory import insert_paid_booking
from rifqa.bookings.models import BookingStatus
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.notifications.models import Notification
from rifqa.payments.models import Payment
from tests.support.bookings import build_checkout
from tests.support.database import reload_row

IBAN = "SA0380000000608010167519"


def create_past_booking(charges, owner, service, age=timedelta(hours=1), status="completed"):
    """Return a card-paid booking that ended `age` ago."""
    start_at = get_now() - age - timedelta(minutes=service.duration_minutes)
    pet = factories.create_pet(owner)
    booking = insert_paid_booking(charges, pet, service, start_at, BookingStatus(status))
    commit()
    return booking


def reload_payment(purchase):
    """Return the stored payment of a booking's or order's JSON, without querying the processor."""
    return reload_row(Payment, purchase["payment"]["id"])


def list_charge_statuses(charges):
    return [charge["status"] for charge in charges.list_all()]


def get_balance(client):
    """Return the total, pending and withdrawable amounts."""
    balance = client.get("/wallet").json
    return balance["totalMinor"], balance["pendingMinor"], balance["withdrawableMinor"]


def build_withdrawal_request(amount_minor, **overrides):
    return {
        "idempotencyKey": str(uuid4()),
        "amountMinor": amount_minor,
        "iban": IBAN,
        "holderName": "Sara Al Dosari",
    } | overrides


def request_withdrawal(client, amount_minor, **overrides):
    return client.post("/wallet/withdrawals", build_withdrawal_request(amount_minor, **overrides))


def build_closure_request(amount_minor):
    return {"amountMinor": amount_minor, "iban": IBAN, "holderName": "Sara Al Dosari"}


def request_closure(client, amount_minor):
    return client.post("/me/closure", build_closure_request(amount_minor))


def buy_premium(client, method="card"):
    return client.post("/premium/payments", {"checkout": build_checkout(2900, method)})


def open_dispute(client, payment_id):
    body = {"category": "not_as_described", "text": "The visit took five minutes."}
    return client.post(f"/payments/{payment_id}/dispute", body)


def run_and_commit(function, *args):
    """Call a service function that leaves the commit to its caller, in a session of its own."""
    with current_app.app_context():
        function(*args)
        commit()


def list_notification_titles(user_id):
    titles = db.session.scalars(select(Notification.title).where(Notification.user_id == user_id))
    return [title["en"] for title in titles]
