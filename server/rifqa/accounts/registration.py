from flask import Flask

from rifqa.accounts import routes
from rifqa.accounts.sockets import HandshakeSchema
from rifqa.core.api import register_blueprints
from rifqa.core.realtime import document_payloads


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
    document_payloads(app, HandshakeSchema)
