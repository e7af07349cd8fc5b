"""An alert is the copy of an urgent notification that goes by e-mail, or else by SMS."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from rifqa.accounts.codes import deliver_text
from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.core.localization import select_text
from rifqa.core.tasks import celery, process_each
from rifqa.notifications.models import Notification

logger = logging.getLogger(__name__)

# The delay doubles with each attempt, so the last attempt is about 8.5 hours after the first.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_ATTEMPT_COUNT = 10


@celery.task
def send_due_alerts() -> None:
    process_each(select(Notification.id).where(Notification.alert_due_at <= get_now()), send_alert)


@celery.task
def send_alert(notification_id: UUID) -> None:
    notification = claim_attempt(notification_id)
    if notification is None:
        return
    user = db.session.get_one(User, notification.user_id)
    identifier = user.email or user.phone
    title = select_text(notification.title, user.language)
    body = select_text(notification.body, user.language)
    # A transaction that lost its connection during the call could not record the result.
    commit()
    try:
        if identifier and not user.deleted_at:
            deliver_text(identifier, title, f"{title}\n{body}")
    except OSError as error:
        logger.warning("Alert %s was not sent: %s", notification_id, type(error).__name__)
        return
    notification.alert_due_at = None
    commit()


def claim_attempt(notification_id: UUID) -> Notification | None:
    """Schedule the next attempt before this one starts, so that no lock spans the network call."""
    notification = db.session.scalar(
        select(Notification)
        .where(Notification.id == notification_id, Notification.alert_due_at <= get_now())
        .with_for_update(skip_locked=True)
    )
    if notification:
        retry_at = get_now() + FIRST_RETRY_DELAY * 2**notification.alert_attempt_count
        notification.alert_attempt_count += 1
        is_last_attempt = notification.alert_attempt_count >= MAX_ATTEMPT_COUNT
        notification.alert_due_at = None if is_last_attempt else retry_at
    commit()
    return notification
