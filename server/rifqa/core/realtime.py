"""Socket events to a user's devices, sent after the transaction commits."""

from typing import Any
from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO
from gevent.monkey import is_module_patched

from rifqa.core.config import Config
from rifqa.core.database import run_after_commit

socketio = SocketIO()


def configure_socketio(app: Flask, config: Config) -> None:
    socketio.init_app(  # type: ignore[call-arg]
        app,
        # gunicorn's gevent worker patches the standard library; Celery and the CLI do not.
        async_mode="gevent" if is_module_patched("socket") else "threading",
        message_queue=config.redis_url,
        channel=f"{config.redis_key_prefix}:socket",
        # Polling needs sticky sessions, and concurrent handlers reorder a burst of messages.
        transports=["websocket"],
        async_handlers=False,
        cors_allowed_origins=[config.public_url, *config.socket_allowed_origins],
    )


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_to_user(user_id: UUID, event: str, payload: dict[str, Any]) -> None:
    run_after_commit(lambda: socketio.emit(event, payload, to=get_user_room(user_id)))


def publish_change(user_id: UUID, *tags: str) -> None:
    """Make the user's app refetch the queries whose operations have one of the OpenAPI `tags`."""
    emit_to_user(user_id, "resource.changed", {"tags": list(tags)})
