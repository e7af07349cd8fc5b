"""Liveness and readiness probes."""

import os
from typing import Any

from flask_smorest import Blueprint
from marshmallow import fields
from redis import RedisError
from sqlalchemy import select

from rifqa.core.api import allow_anonymous
from rifqa.core.config import get_config
from rifqa.core.database import db
from rifqa.core.rate_limits import limiter
from rifqa.core.redis import create_redis_client
from rifqa.core.schemas import ResponseSchema

blueprint = Blueprint("health", __name__)
limiter.exempt(blueprint)


class ReadinessSchema(ResponseSchema):
    status = fields.String(metadata={"enum": ["ok", "degraded"]})
    unavailable = fields.List(fields.String())


@blueprint.get("/health/live")
@allow_anonymous
@blueprint.response(200)
def get_liveness() -> dict[str, str]:
    return {"status": "ok"}


@blueprint.get("/health/ready")
@allow_anonymous
@blueprint.response(200, ReadinessSchema)
def get_readiness() -> dict[str, Any]:
    """503 without PostgreSQL. Without Redis or the media directory, most requests still work."""
    db.session.execute(select(1))
    checks = {
        "redis": is_redis_available(),
        "media": os.access(get_config().media_directory, os.W_OK),
    }
    unavailable = [name for name, is_available in checks.items() if not is_available]
    return {"status": "degraded" if unavailable else "ok", "unavailable": unavailable}


def is_redis_available() -> bool:
    try:
        with create_redis_client(get_config()) as client:
            return bool(client.ping())
    except RedisError:
        return False
