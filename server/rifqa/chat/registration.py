from typing import Any

from flask import Flask

from rifqa.accounts.models import User
from rifqa.accounts.sockets import register_connect_handler, register_event
from rifqa.chat import messages, receipts, routes, schemas
from rifqa.core.api import register_blueprints
from rifqa.core.realtime import document_payloads


def register(app: Flask) -> None:
    register_blueprints(app, routes.blueprint)
    register_connect_handler(receipts.handle_connection)
    register_event(app, "message.send", schemas.MessageRequestSchema, handle_send, "60/minute")
    register_event(app, "message.delivered", schemas.DeliveryRequestSchema, receipts.mark_delivered)
    register_event(app, "message.read", schemas.ReadRequestSchema, receipts.mark_read)
    register_event(app, "typing", schemas.TypingSchema, messages.relay_typing, "60/minute")
    document_payloads(app, schemas.MessageAcknowledgementSchema, schemas.ReceiptSchema)


def handle_send(user: User, **payload: Any) -> Any:
    return schemas.MessageSchema().dump(messages.send_message(user, **payload))
