"""Renders every failure as `{code, message, fields?, details?}`."""

import logging
from collections.abc import Iterator
from typing import Any

from flask import Flask, g
from marshmallow import Schema, fields
from sqlalchemy.exc import OperationalError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, UnprocessableEntity

from rifqa.core.errors import ApiError, InvalidFieldError

logger = logging.getLogger(__name__)

ErrorResponse = tuple[dict[str, Any], int]


class FieldErrorSchema(Schema):
    code = fields.String(required=True)
    limit = fields.Float()


class ErrorBodySchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_errors = fields.Dict(fields.String(), fields.Nested(FieldErrorSchema), data_key="fields")
    details = fields.Dict(fields.String())


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(UnprocessableEntity, render_validation_error)
    app.register_error_handler(HTTPException, render_http_error)
    app.register_error_handler(OperationalError, render_database_error)
    app.register_error_handler(PoolTimeoutError, render_database_error)
    app.register_error_handler(Exception, render_unexpected_error)


def render_api_error(error: ApiError) -> ErrorResponse:
    g.error_code = error.code
    body: dict[str, Any] = {"code": error.code, "message": error.message}
    if isinstance(error, InvalidFieldError):
        body["fields"] = {error.field: build_field_error(error.field_code, error.limit)}
    if error.details:
        body["details"] = error.details
    return body, error.status


def render_validation_error(error: UnprocessableEntity) -> ErrorResponse:
    # webargs groups the messages by request location: {"json": {...}} or {"query": {...}}.
    (messages,) = vars(error)["data"]["messages"].values()
    return build_validation_body(messages), 422


def build_validation_body(messages: Any) -> dict[str, Any]:
    field_errors = dict(flatten_messages(messages, path=()))
    message = f"Invalid value for {', '.join(field_errors)}."
    return {"code": "invalid_input", "message": message, "fields": field_errors}


def flatten_messages(messages: Any, path: tuple[str, ...]) -> Iterator[tuple[str, dict[str, Any]]]:
    """Yield a dotted path and an error for each message of the form `code` or `code:limit`."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            is_schema_error = key == "_schema" and path
            yield from flatten_messages(
                nested_messages, path if is_schema_error else (*path, str(key))
            )
        return
    code, _, limit = messages[0].partition(":")
    if code.isidentifier() and code.islower():
        yield ".".join(path), build_field_error(code, float(limit) if limit else None)
    else:
        yield ".".join(path), build_field_error("invalid", None)


def build_field_error(code: str, limit: float | None) -> dict[str, Any]:
    return {"code": code} if limit is None else {"code": code, "limit": limit}


def render_http_error(error: HTTPException) -> ErrorResponse:
    code = error.name.lower().replace(" ", "_")
    return {"code": code, "message": error.description}, error.code or 500


def render_database_error(error: SQLAlchemyError) -> ErrorResponse:
    logger.error("Database operation failed", exc_info=error)
    return {"code": "service_unavailable", "message": "The database is unavailable."}, 503


def render_unexpected_error(error: Exception) -> ErrorResponse:
    """Replaces Flask's default handler, which logs the request's path."""
    logger.error("Unhandled exception", exc_info=error)
    return {"code": "internal_server_error", "message": "The request failed unexpectedly."}, 500
