"""What other domains need in order to reference media."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select, update

from rifqa.core.clock import get_now
from rifqa.core.database import db
from rifqa.core.errors import InvalidFieldError
from rifqa.media.models import Media, MediaKind, MediaStatus


def list_media(media_ids: Sequence[UUID]) -> list[Media]:
    """Return the existing media in the order of `media_ids`."""
    if not media_ids:
        return []
    rows = db.session.scalars(select(Media).where(Media.id.in_(media_ids)))
    return sorted(rows, key=lambda media: media_ids.index(media.id))


def attach_media(
    owner_id: UUID, media_ids: Sequence[UUID], kinds: Collection[MediaKind], field: str
) -> list[Media]:
    """Return the media that a record is about to reference: the owner's own, ready, of `kinds`."""
    if not media_ids:
        return []
    media_items = db.session.scalars(
        update(Media)
        .where(
            Media.id.in_(media_ids),
            Media.owner_id == owner_id,
            Media.status == MediaStatus.READY,
            Media.kind.in_(kinds),
        )
        .values(last_used_at=get_now())
        .returning(Media)
    ).all()
    if len(media_items) != len(media_ids):
        raise InvalidFieldError(field, "invalid_media")
    return sorted(media_items, key=lambda media: media_ids.index(media.id))
