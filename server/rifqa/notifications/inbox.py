from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db, get_or_404
from rifqa.core.pagination import Page, paginate
from rifqa.core.realtime import UnreadKind, publish_change, publish_unread_count
from rifqa.notifications.models import Notification


def list_notifications(user: User, cursor: str | None, limit: int) -> Page[Notification]:
    return paginate(
        select(Notification).where(Notification.user_id == user.id),
        [Notification.created_at, Notification.id],
        cursor=cursor,
        limit=limit,
    )


def read_notification(user: User, notification_id: UUID) -> None:
    is_selected = Notification.id == notification_id
    get_or_404(select(Notification).where(is_selected, Notification.user_id == user.id))
    mark_notifications_read(user.id, is_selected)
    commit()


def read_all_notifications(user: User) -> None:
    mark_notifications_read(user.id)
    commit()


def mark_notifications_read(user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """Mark the user's notifications that match `conditions`. The caller commits."""
    changed_ids = db.session.scalars(
        update(Notification)
        .where(build_unread_filter(user_id), *conditions)
        .values(read_at=get_now())
        .returning(Notification.id)
    ).all()
    if changed_ids:
        publish_unread_notifications(user_id)
        publish_change(user_id, "notifications")


def build_unread_filter(user_id: UUID) -> ColumnElement[bool]:
    return (Notification.user_id == user_id) & Notification.read_at.is_(None)


def count_unread_notifications(user_id: UUID) -> int:
    return db.session.scalars(select(func.count()).where(build_unread_filter(user_id))).one()


def publish_unread_notifications(user_id: UUID) -> None:
    publish_unread_count(user_id, UnreadKind.NOTIFICATIONS, count_unread_notifications)
