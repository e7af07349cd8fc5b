"""Socket events to a user's devices, sent after the transaction commits."""

from collections.abc import Callable, Iterable
from enum import StrEnum
from functools import partial
from typing import Any
from urllib.parse import urlsplit
from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO
from gevent.monkey import is_module_patched
from marshmallow import Schema, fields

from rifqa.core.api import get_api
from rifqa.core.config import Config
from rifqa.core.database import run_after_commit
from rifqa.core.redis import SocketMessageQueue
from rifqa.core.schemas import Choice, ResponseSchema

MAX_PACKET_BYTES = 32 * 1024

socketio = SocketIO()


class UnreadKind(StrEnum):
    CHATS = "chats"
    NOTIFICATIONS = "notifications"


class ResourceChangeSchema(ResponseSchema):
    tags = fields.List(fields.String())


class UnreadCountSchema(ResponseSchema):
    kind = Choice(UnreadKind)
    count = fields.Integer()


def configure_socketio(app: Flask, config: Config) -> None:
    socketio.init_app(  # type: ignore[call-arg]
        app,
        # gunicorn's gevent worker patches the standard library; Celery and the CLI do not.
        async_mode="gevent" if is_module_patched("socket") else "threading",
        client_manager=SocketMessageQueue(config),
        # Polling needs sticky sessions, and concurrent handlers reorder a burst of messages.
        transports=["websocket"],
        async_handlers=False,
        max_http_buffer_size=MAX_PACKET_BYTES,
        cors_allowed_origins=partial(is_origin_allowed, config),  # type: ignore[arg-type]
    )
    document_payloads(app, ResourceChangeSchema, UnreadCountSchema)


def is_origin_allowed(config: Config, origin: str | None, environ: dict[str, Any]) -> bool:
    """React Native sends the socket URL's own scheme, host and port as the Origin header."""
    own_hosts = (environ.get("HTTP_HOST"), urlsplit(config.public_url).netloc)
    origin_host = (origin or "").partition("://")[2]
    return origin_host in own_hosts or origin in config.socket_allowed_origins


def document_payloads(app: Flask, *schemas: type[Schema]) -> None:
    """Add socket payloads that no HTTP operation references to the OpenAPI components."""
    for schema in schemas:
        get_api(app).spec.components.schema(schema.__name__.removesuffix("Schema"), schema=schema)


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def emit_immediately(user_id: UUID, event: str, payload: dict[str, Any]) -> None:
    socketio.emit(event, payload, to=get_user_room(user_id))


def emit_to_user(user_id: UUID, event: str, payload: dict[str, Any]) -> None:
    run_after_commit(lambda: emit_immediately(user_id, event, payload))


def publish_change(user_id: UUID, *tags: str) -> None:
    """Make the user's app refetch the queries whose operations have one of the OpenAPI `tags`."""
    emit_to_user(user_id, "resource.changed", ResourceChangeSchema().dump({"tags": tags}))


def publish_unread_count(
    user_id: UUID, kind: UnreadKind, count_unread: Callable[[UUID], int]
) -> None:
    """Call `count_unread` after the commit, so that the count includes concurrent transactions."""

    def emit_count() -> None:
        payload = UnreadCountSchema().dump({"kind": kind, "count": count_unread(user_id)})
        emit_immediately(user_id, "unread.changed", payload)

    run_after_commit(emit_count)


def close_sockets(socket_ids: Iterable[str]) -> None:
    """Disconnect the sockets after the commit, on whichever instance holds them."""
    for socket_id in socket_ids:
        run_after_commit(partial(socketio.server.disconnect, socket_id))  # type: ignore[attr-defined]
