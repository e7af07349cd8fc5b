"""The socket handshake, and the checks that precede every event from a client."""

import logging
from collections.abc import Callable
from typing import Any
from uuid import UUID

from flask import Flask, request, session
from flask_socketio import disconnect, join_room
from marshmallow import Schema, ValidationError
from socketio.exceptions import ConnectionRefusedError
from sqlalchemy.exc import SQLAlchemyError

from rifqa.accounts.authorization import authenticate
from rifqa.accounts.models import User
from rifqa.accounts.service import add_socket, remove_socket
from rifqa.core.database import commit
from rifqa.core.error_handlers import build_validation_body, render_api_error
from rifqa.core.errors import ApiError, RateLimitError, UnauthorizedError
from rifqa.core.rate_limits import hit_rate_limit
from rifqa.core.realtime import document_payloads, get_user_room, socketio
from rifqa.core.schemas import RequestSchema, Text

logger = logging.getLogger(__name__)

CONNECT_RATE_LIMIT = "60/minute"
DEFAULT_EVENT_RATE_LIMIT = "600/minute"

connect_handlers: set[Callable[[UUID], None]] = set()


class HandshakeSchema(RequestSchema):
    token = Text(1000, required=True)


def register_connect_handler(handler: Callable[[UUID], None]) -> None:
    """Call `handler(user_id)` in the handshake's transaction whenever a user's device connects."""
    connect_handlers.add(handler)


def register_event(
    app: Flask,
    event: str,
    schema: type[Schema],
    handler: Callable[..., object],
    rate_limit: str = DEFAULT_EVENT_RATE_LIMIT,
) -> None:
    """Call `handler(user, **payload)` for each valid `event`, within `rate_limit` per user.

    The acknowledgement is `{result}` with the handler's return value, or `{error}`.
    """

    def handle_event(payload: object = None, *_extra_arguments: object) -> dict[str, Any]:
        try:
            _, user = authenticate(session.get("token"))
            enforce_rate_limit(user, event, rate_limit)
            return {"result": handler(user, **schema().load(payload))}  # type: ignore[arg-type]
        except UnauthorizedError as error:
            disconnect()
            return {"error": render_error(error)}
        except Exception as error:
            return {"error": render_error(error)}

    socketio.on_event(event, handle_event)
    document_payloads(app, schema)


@socketio.on("connect")
def accept_connection(handshake: Any) -> None:
    try:
        token = HandshakeSchema().load(handshake)["token"]
        session_id, user = authenticate(token)
        enforce_rate_limit(user, "connect", CONNECT_RATE_LIMIT)
        add_socket(session_id, get_socket_id())
        session.update(token=token, session_id=session_id)
        join_room(get_user_room(user.id))
        for handler in connect_handlers:
            handler(user.id)
        commit()
    except Exception as error:
        body = render_error(error)
        raise ConnectionRefusedError(body["message"], body) from error


@socketio.on("disconnect")
def release_connection(_reason: str) -> None:
    """An exception here would keep the closed socket in its rooms for the life of the process."""
    try:
        if "session_id" in session:
            remove_socket(session["session_id"], get_socket_id())
    except SQLAlchemyError:
        logger.exception("Socket was not removed from its session")


def get_socket_id() -> str:
    return str(request.sid)  # type: ignore[attr-defined]


def enforce_rate_limit(user: User, event: str, rate_limit: str) -> None:
    if not hit_rate_limit(rate_limit, "socket", event, str(user.id)):
        raise RateLimitError("too_many_requests", f"The limit for {event} is {rate_limit}.")


def render_error(error: Exception) -> dict[str, Any]:
    """Return the same body as an HTTP response to `error`."""
    if isinstance(error, ApiError):
        return render_api_error(error)[0]
    if isinstance(error, ValidationError):
        return build_validation_body(error.messages)
    logger.error("Socket handler failed", exc_info=error)
    return {"code": "service_unavailable", "message": "The event failed and may be sent again."}
