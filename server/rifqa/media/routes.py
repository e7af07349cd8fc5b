from uuid import UUID

from flask import Response, request, send_file
from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.core.api import allow_anonymous
from rifqa.core.database import commit
from rifqa.core.errors import ApiError
from rifqa.core.rate_limits import limiter
from rifqa.media import uploads
from rifqa.media.files import MIME_TYPES, URL_PERIOD_SECONDS, resolve_signed_file
from rifqa.media.limits import MAX_CHUNK_BYTES
from rifqa.media.models import Media, MediaKind
from rifqa.media.schemas import (
    ChunkQuerySchema,
    SignatureQuerySchema,
    UploadRequestSchema,
    UploadSchema,
)

blueprint = Blueprint("media", __name__)

BINARY_SCHEMA = {"schema": {"type": "string", "format": "binary"}}
CHUNK_BODY = {"required": True, "content": {"application/octet-stream": BINARY_SCHEMA}}
FILE_RESPONSE = {
    "description": "The file, or the requested range of it.",
    "content": dict.fromkeys(MIME_TYPES.values(), BINARY_SCHEMA),
}


@blueprint.post("/media")
@authorize()
@blueprint.arguments(UploadRequestSchema, as_kwargs=True)
@blueprint.response(201, UploadSchema)
def start_upload(kind: MediaKind, size_bytes: int) -> Media:
    return uploads.start_upload(get_current_user(), kind, size_bytes)


@blueprint.get("/media/<uuid:id>")
@authorize()
@blueprint.response(200, UploadSchema)
def get_upload(id: UUID) -> Media:
    return uploads.get_upload(get_current_user(), id)


@blueprint.patch("/media/<uuid:id>")
@authorize()
@blueprint.doc(requestBody=CHUNK_BODY)
@blueprint.arguments(ChunkQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, UploadSchema)
def upload_chunk(id: UUID, offset: int) -> Media:
    """Append at most 1 MiB at `offset`. The last chunk starts the conversion."""
    # Returns the database connection to the pool while a slow client sends the body.
    commit()
    request.max_content_length = MAX_CHUNK_BYTES
    chunk = request.get_data(cache=False)
    if not chunk or len(chunk) != request.content_length:
        raise ApiError(
            "incomplete_chunk",
            f"The body has {len(chunk)} bytes; Content-Length is {request.content_length}.",
        )
    return uploads.append_chunk(get_current_user(), id, offset, chunk)


@blueprint.get("/media/<uuid:id>/<name>")
@limiter.exempt
@allow_anonymous
@blueprint.doc(responses={"200": FILE_RESPONSE, "206": FILE_RESPONSE})
@blueprint.arguments(SignatureQuerySchema, location="query", as_kwargs=True)
def download_media_file(id: UUID, name: str, expires: int, signature: str) -> Response:
    """Serve a URL of a Media object. The signature is the authorisation."""
    path = resolve_signed_file(id, name, expires, signature)
    response = send_file(path, MIME_TYPES[path.suffix])
    response.headers["Cache-Control"] = f"private, max-age={URL_PERIOD_SECONDS}, immutable"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
