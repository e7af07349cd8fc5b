from datetime import timedelta

from flask import Flask

from rifqa.bookings import routes, tasks
from rifqa.bookings.lifecycle import handle_payment_change
from rifqa.bookings.transport import TRIP_HANDLER
from rifqa.core.api import register_blueprints
from rifqa.core.tasks import schedule_task
from rifqa.payments.models import PaymentPurpose
from rifqa.payments.transitions import register_payment_handler
from rifqa.trips.handlers import register_trip_handler
from rifqa.trips.models import TripPurpose


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
    register_payment_handler(PaymentPurpose.BOOKING, handle_payment_change)
    register_trip_handler(TripPurpose.BOOKING, TRIP_HANDLER)
    schedule_task(tasks.decline_unanswered_bookings, every=timedelta(minutes=1))
    schedule_task(tasks.cancel_unassigned_transports, every=timedelta(minutes=1))
    schedule_task(tasks.complete_finished_bookings, every=timedelta(minutes=10))
