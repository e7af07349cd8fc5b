from typing import Any
from uuid import UUID

from flask import Blueprint, request

from dev.sample_media import generate_sample
from dev.seed.media import import_content
from rifqa.accounts.models import User
from rifqa.core.database import db
from rifqa.media.models import MediaKind
from rifqa.media.schemas import MediaSchema

blueprint = Blueprint("media", __name__)


@blueprint.post("/media")
def create_test_media() -> Any:
    """Create ready media of `kind` for `userId`, from a generated file."""
    body = request.get_json()
    kind = MediaKind(body["kind"])
    owner = db.session.get_one(User, UUID(body["userId"]))
    return MediaSchema().dump(import_content(owner, kind, generate_sample(kind)))


@blueprint.get("/samples/<kind>")
def get_sample_file(kind: str) -> bytes:
    return generate_sample(MediaKind(kind))
