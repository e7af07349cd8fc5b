from typing import Any
from uuid import UUID, uuid4

from flask import Blueprint, request

from rifqa.accounts.models import User
from rifqa.chat.messages import send_message
from rifqa.core.database import db

blueprint = Blueprint("chat", __name__)


@blueprint.post("/messages")
def create_test_messages() -> tuple[str, int]:
    """Send each of `messages`, a `{body?, mediaId?}`, as `senderId` to `conversationId`."""
    body: dict[str, Any] = request.get_json()
    sender = db.session.get_one(User, body["senderId"])
    for message in body["messages"]:
        media_id = UUID(message["mediaId"]) if "mediaId" in message else None
        send_message(sender, body["conversationId"], uuid4(), message.get("body"), media_id)
    return "", 204
