"""The files of a media item, and the signed URLs that serve them."""

import hmac
from enum import StrEnum
from pathlib import Path
from uuid import UUID

from rifqa.adapters.registry import get_adapters
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.errors import ForbiddenError, NotFoundError
from rifqa.media.models import MediaKind

# A URL is the same throughout one period, so that caches hit, and expires when the next one ends.
URL_PERIOD_SECONDS = 3600


class Rendition(StrEnum):
    """A file that conversion writes. The uploaded bytes are never served."""

    DISPLAY = "display.jpg"
    THUMBNAIL = "thumbnail.jpg"
    VIDEO = "video.mp4"
    VOICE = "voice.m4a"


MAIN_RENDITIONS = {
    MediaKind.PHOTO: Rendition.DISPLAY,
    MediaKind.VIDEO: Rendition.VIDEO,
    MediaKind.VOICE: Rendition.VOICE,
}
MIME_TYPES = {".jpg": "image/jpeg", ".mp4": "video/mp4", ".m4a": "audio/mp4"}


def get_directory(media_id: UUID) -> Path:
    return get_adapters().media_storage.get_directory(media_id)


def get_source_path(media_id: UUID) -> Path:
    return get_directory(media_id) / "source"


def build_signed_url(media_id: UUID, rendition: Rendition) -> str:
    config = get_config()
    expires = (int(get_now().timestamp()) // URL_PERIOD_SECONDS + 2) * URL_PERIOD_SECONDS
    path = f"/media/{media_id}/{rendition}"
    signature = compute_signature(config.secret_key, path, expires)
    return f"{config.public_url}{path}?expires={expires}&signature={signature}"


def resolve_signed_file(media_id: UUID, name: str, expires: int, signature: str) -> Path:
    """Return the path of the file that a signed URL names. It needs no database query."""
    expected = compute_signature(get_config().secret_key, f"/media/{media_id}/{name}", expires)
    if not hmac.compare_digest(signature.encode(), expected.encode()):
        raise NotFoundError
    if expires <= get_now().timestamp():
        raise ForbiddenError("url_expired", "The URL has expired. Fetch its record again.")
    path = get_directory(media_id) / name
    if not path.is_file():
        raise NotFoundError
    return path


def compute_signature(secret_key: str, path: str, expires: int) -> str:
    return hmac.digest(secret_key.encode(), f"{path}:{expires}".encode(), "sha256")[:16].hex()
