from datetime import timedelta

from flask import Flask

from rifqa.core.api import register_blueprints
from rifqa.core.tasks import schedule_task
from rifqa.orders import lifecycle, routes, tasks
from rifqa.payments.models import PaymentPurpose
from rifqa.payments.transitions import register_payment_handler
from rifqa.trips.handlers import TripHandler, register_trip_handler
from rifqa.trips.models import TripPurpose


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
    register_payment_handler(PaymentPurpose.ORDER, lifecycle.handle_payment_change)
    register_trip_handler(
        TripPurpose.ORDER,
        TripHandler(
            lock_subject=lifecycle.lock_order,
            handle_change=lifecycle.handle_trip_change,
            cancel_subject=lifecycle.cancel_order_as_moderator,
        ),
    )
    schedule_task(tasks.expire_unanswered_orders, every=timedelta(minutes=1))
