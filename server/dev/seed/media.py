import os
from pathlib import Path

from rifqa.accounts.models import User
from rifqa.core.database import insert_row
from rifqa.media.conversion import convert_upload
from rifqa.media.files import get_source_path
from rifqa.media.models import Media, MediaKind
from rifqa.media.uploads import write_chunk


def import_content(owner: User, kind: MediaKind, content: bytes) -> Media:
    """Convert `content` in this process, as the worker converts an upload, and commit."""
    size_bytes = len(content)
    media = insert_row(
        Media(owner_id=owner.id, kind=kind, size_bytes=size_bytes, received_bytes=size_bytes)
    )
    write_chunk(get_source_path(media.id), 0, content)
    convert_upload(media.id)
    if media.failure:
        raise ValueError(f"The {kind} was rejected: {media.failure}.")
    return media


def import_file(owner: User, kind: MediaKind, path: Path) -> Media:
    return import_content(owner, kind, path.read_bytes())


def list_photo_paths(keyword: str) -> list[Path]:
    """Return the files in SEED_PHOTO_DIRECTORY whose names contain `keyword`; none if unset."""
    directory = os.environ.get("SEED_PHOTO_DIRECTORY")
    return sorted(Path(directory).glob(f"*{keyword}*")) if directory else []


def find_photo(owner: User, keyword: str) -> Media | None:
    paths = list_photo_paths(keyword)
    return import_file(owner, MediaKind.PHOTO, paths[0]) if paths else None
