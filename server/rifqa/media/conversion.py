"""Turns a completely received upload into ready or failed media."""

from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, update

from rifqa.core.clock import get_now
from rifqa.core.database import assign_attributes, commit, db
from rifqa.media.converters.photo import convert_photo
from rifqa.media.converters.result import InvalidMediaError
from rifqa.media.converters.video import convert_video
from rifqa.media.converters.voice import convert_voice
from rifqa.media.files import get_directory, get_source_path
from rifqa.media.models import Media, MediaFailure, MediaKind, MediaStatus

# Longer than Celery's time limit, so two workers never convert one upload at once.
CLAIM_TIMEOUT = timedelta(minutes=11)
MAX_ATTEMPT_COUNT = 3
CONVERTERS = {
    MediaKind.PHOTO: convert_photo,
    MediaKind.VIDEO: convert_video,
    MediaKind.VOICE: convert_voice,
}


def build_claimable_condition() -> ColumnElement[bool]:
    return and_(
        Media.status == MediaStatus.UPLOADING,
        Media.received_bytes == Media.size_bytes,
        or_(
            Media.conversion_started_at.is_(None),
            Media.conversion_started_at <= get_now() - CLAIM_TIMEOUT,
        ),
    )


def convert_upload(media_id: UUID) -> None:
    """Convert the upload, unless it is finished or claimed. No lock is held meanwhile."""
    media = claim_upload(media_id)
    if media is None:
        return
    source_path = get_source_path(media.id)
    try:
        if media.conversion_attempt_count > MAX_ATTEMPT_COUNT:
            raise InvalidMediaError(MediaFailure.CONVERSION_FAILED)
        result = CONVERTERS[media.kind](source_path, get_directory(media.id))
    except InvalidMediaError as error:
        media.status, media.failure = MediaStatus.FAILED, error.failure
    else:
        assign_attributes(media, asdict(result) | {"status": MediaStatus.READY})
    commit()
    # The source may hold location metadata.
    source_path.unlink(missing_ok=True)


def claim_upload(media_id: UUID) -> Media | None:
    media = db.session.scalar(
        update(Media)
        .where(Media.id == media_id, build_claimable_condition())
        .values(
            conversion_started_at=get_now(),
            conversion_attempt_count=Media.conversion_attempt_count + 1,
        )
        .returning(Media)
        .execution_options(populate_existing=True)
    )
    commit()
    return media
