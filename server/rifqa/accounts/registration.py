from datetime import timedelta

from flask import Flask

from rifqa.accounts import codes, routes
from rifqa.accounts.sockets import HandshakeSchema
from rifqa.core.api import register_blueprints
from rifqa.core.realtime import document_payloads
from rifqa.core.tasks import schedule_task


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
    document_payloads(app, HandshakeSchema)
    schedule_task(codes.delete_expired_codes, every=timedelta(hours=1))
