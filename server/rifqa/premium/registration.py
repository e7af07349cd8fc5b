from flask import Flask

from rifqa.core.api import register_blueprints
from rifqa.payments.models import PaymentPurpose
from rifqa.payments.transitions import register_payment_handler
from rifqa.premium import routes
from rifqa.premium.service import handle_payment_change


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
    register_payment_handler(PaymentPurpose.PREMIUM, handle_payment_change)
