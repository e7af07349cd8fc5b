from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, SmallInteger, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from rifqa.core.clock import get_now
from rifqa.core.database import Record


class MediaKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"
    VOICE = "voice"


class MediaStatus(StrEnum):
    # An upload keeps this status after its last chunk, until the worker has converted it.
    UPLOADING = "uploading"
    READY = "ready"
    FAILED = "failed"


class MediaFailure(StrEnum):
    UNSUPPORTED_PHOTO = "unsupported_photo"
    UNSUPPORTED_VIDEO = "unsupported_video"
    UNSUPPORTED_VOICE = "unsupported_voice"
    CORRUPT_FILE = "corrupt_file"
    TOO_MANY_PIXELS = "too_many_pixels"
    VIDEO_TOO_LONG = "video_too_long"
    VOICE_TOO_LONG = "voice_too_long"
    CONVERSION_FAILED = "conversion_failed"


class Media(Record):
    """An upload. A table references it by foreign key, or in an array named `media_ids`."""

    __tablename__ = "media"
    __table_args__ = (
        CheckConstraint("received_bytes <= size_bytes", name="received_within_size"),
        Index(None, "owner_id", "created_at"),
        Index(None, "last_used_at", postgresql_where=text("status = 'uploading'")),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[MediaKind]
    status: Mapped[MediaStatus] = mapped_column(default=MediaStatus.UPLOADING)
    failure: Mapped[MediaFailure | None]
    size_bytes: Mapped[int]
    received_bytes: Mapped[int] = mapped_column(default=0)
    # The time of the latest chunk or attachment to a record.
    last_used_at: Mapped[datetime] = mapped_column(default=get_now)
    conversion_started_at: Mapped[datetime | None]
    conversion_attempt_count: Mapped[int] = mapped_column(default=0)

    width: Mapped[int | None]
    height: Mapped[int | None]
    duration_seconds: Mapped[float | None]
    placeholder: Mapped[str | None]
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
