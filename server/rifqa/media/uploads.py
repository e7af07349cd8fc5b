"""Chunked, resumable uploads. `received_bytes` is the offset of the next chunk."""

import os
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import Select, func, select

from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db, get_or_404, insert_row, lock_row
from rifqa.core.errors import ApiError, ConflictError
from rifqa.core.tasks import enqueue_after_commit
from rifqa.media.files import get_source_path
from rifqa.media.limits import MAX_DAILY_UPLOAD_BYTES, MAX_SIZE_BYTES, MEGABYTE
from rifqa.media.models import Media, MediaKind
from rifqa.media.tasks import convert_media


class FileTooLargeError(ApiError):
    status = 413


def start_upload(owner: User, kind: MediaKind, size_bytes: int) -> Media:
    max_size_bytes = MAX_SIZE_BYTES[kind]
    if size_bytes > max_size_bytes:
        raise FileTooLargeError(
            "file_too_large",
            f"sizeBytes is {size_bytes}; the maximum for a {kind} is {max_size_bytes}.",
            megabytes=max_size_bytes // MEGABYTE,
        )
    lock_row(User, owner.id)
    if sum_daily_upload_bytes(owner) + size_bytes > MAX_DAILY_UPLOAD_BYTES:
        raise ConflictError(
            "upload_quota_exceeded", f"A user uploads at most {MAX_DAILY_UPLOAD_BYTES} bytes a day."
        )
    media = insert_row(Media(owner_id=owner.id, kind=kind, size_bytes=size_bytes))
    commit()
    return media


def sum_daily_upload_bytes(owner: User) -> int:
    statement = select(func.sum(Media.size_bytes)).where(
        Media.owner_id == owner.id, Media.created_at > get_now() - timedelta(days=1)
    )
    return int(db.session.scalar(statement) or 0)


def select_upload(owner: User, media_id: UUID) -> Select[Media]:
    return select(Media).where(Media.id == media_id, Media.owner_id == owner.id)


def get_upload(owner: User, media_id: UUID) -> Media:
    return get_or_404(select_upload(owner, media_id))


def append_chunk(owner: User, media_id: UUID, offset: int, chunk: bytes) -> Media:
    """Store `chunk`. One that starts before `received_bytes` is a repeat, and is ignored."""
    media = get_or_404(select_upload(owner, media_id).with_for_update(key_share=True))
    end_offset = offset + len(chunk)
    if offset > media.received_bytes or end_offset > media.size_bytes:
        raise ConflictError(
            "chunk_out_of_range",
            f"The chunk covers bytes {offset} to {end_offset}; "
            f"receivedBytes is {media.received_bytes} and sizeBytes is {media.size_bytes}.",
        )
    if offset == media.received_bytes:
        write_chunk(get_source_path(media.id), offset, chunk)
        media.received_bytes, media.last_used_at = end_offset, get_now()
        if end_offset == media.size_bytes:
            enqueue_after_commit(convert_media, media.id)
    commit()
    return media


def write_chunk(path: Path, offset: int, chunk: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("ab") as file:
        # Discards the bytes of an earlier write whose transaction did not commit.
        file.truncate(offset)
        file.write(chunk)
        file.flush()
        os.fsync(file.fileno())
