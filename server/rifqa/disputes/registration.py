from flask import Flask

from rifqa.core.api import register_blueprints
from rifqa.disputes import routes
from rifqa.disputes.resolution import close_dispute_on_refund
from rifqa.payments.refunds import register_refund_listener


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
    register_refund_listener(close_dispute_on_refund)
