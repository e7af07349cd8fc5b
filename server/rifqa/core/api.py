"""flask-smorest set-up: request validation and the OpenAPI document."""

from collections.abc import Callable
from typing import Any, TypeVar, cast

import flask_smorest
from flask import Flask, Request, Response
from flask.json.provider import DefaultJSONProvider
from flask_smorest import Blueprint
from marshmallow import Schema

from rifqa.core.error_handlers import ErrorBodySchema
from rifqa.core.errors import ApiError
from rifqa.core.schemas import convert_to_camel_case

ViewT = TypeVar("ViewT", bound=Callable[..., Any])


class Api(flask_smorest.Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorBodySchema


@Blueprint.ARGUMENTS_PARSER.location_loader("json")
def load_json_body(request: Request, schema: Schema) -> Any:
    """Refuse valid JSON that Python cannot parse: too deeply nested, or with a huge integer."""
    try:
        return Blueprint.ARGUMENTS_PARSER.load_json(request, schema)
    except (RecursionError, ValueError):
        raise ApiError("bad_request", "The JSON body exceeds a parser limit.") from None


def configure_api(app: Flask) -> None:
    app.config.update(API_TITLE="Rifqa", API_VERSION="1.1.0", OPENAPI_VERSION="3.1.0")
    cast(DefaultJSONProvider, app.json).sort_keys = False
    api = Api(app)
    api.spec.components.security_scheme("bearer", {"type": "http", "scheme": "bearer"})
    app.extensions["api"] = api
    app.after_request(forbid_caching)


def forbid_caching(response: Response) -> Response:
    """Keep responses out of the phone's HTTP cache, which is on disk and survives sign-out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def get_api(app: Flask) -> Api:
    return cast(Api, app.extensions["api"])


def register_blueprints(app: Flask, *blueprints: Blueprint) -> None:
    """Register `blueprints`. A blueprint's name is the OpenAPI tag of its operations."""
    for blueprint in blueprints:
        get_api(app).register_blueprint(blueprint)


def document_operation(view: ViewT, **properties: Any) -> ViewT:
    """Add `properties` to the operation, and derive its operationId from the view's name."""
    operation_id = convert_to_camel_case(view.__name__)
    return cast(ViewT, Blueprint.doc(operationId=operation_id, **properties)(view))


def allow_anonymous(view: ViewT) -> ViewT:
    return document_operation(view, security=[])
