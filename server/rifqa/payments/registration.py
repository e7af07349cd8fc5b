from datetime import timedelta

from flask import Flask

from rifqa.core.api import register_blueprints
from rifqa.core.tasks import schedule_task
from rifqa.payments import routes, tasks
from rifqa.payments.refunds import process_refunds


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
    schedule_task(tasks.expire_checkouts, every=timedelta(minutes=1))
    schedule_task(tasks.review_payments, every=timedelta(minutes=10))
    schedule_task(process_refunds, every=timedelta(minutes=1))
