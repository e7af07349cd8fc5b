from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.core.tasks import celery, process_each
from rifqa.media.cleanup import build_idle_condition, delete_media, select_unused_media_ids
from rifqa.media.conversion import build_claimable_condition, convert_upload
from rifqa.media.models import Media

STALL_THRESHOLD = timedelta(minutes=1)


@celery.task
def convert_media(media_id: UUID) -> None:
    convert_upload(media_id)


@celery.task
def resume_stalled_conversions() -> None:
    """Enqueue the uploads whose message was lost or whose worker died."""
    is_overdue = Media.last_used_at <= get_now() - STALL_THRESHOLD
    statement = select(Media.id).where(build_claimable_condition(), is_overdue)
    for media_id in db.session.scalars(statement):
        convert_media.delay(media_id)


@celery.task
def delete_unused_media() -> None:
    def delete_if_idle(media_id: UUID) -> None:
        # `attach_media` updates last_used_at, so an item attached since the scan is kept.
        delete_media(Media.id == media_id, build_idle_condition())
        commit()

    process_each(select_unused_media_ids(), delete_if_idle)
