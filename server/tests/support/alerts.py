"""The e-mail copies of urgent notifications."""

from sqlalchemy import update

from rifqa.core.clock import get_now
from rifqa.core.database import commit, db
from rifqa.notifications.models import Notification
from tests.support.database import count_rows
from tests.support.processes import wait_until


def list_alerts(outbox, user):
    bodies = [entry["body"] for entry in outbox.list_entries(user.email)]
    return [body for body in bodies if "is your Rifqa code" not in body]


def build_unsent_condition(user):
    return (Notification.user_id == user.id) & Notification.alert_due_at.is_not(None)


def wait_for_sent_alerts(user):
    """Wait until no alert to `user` is due or scheduled for another attempt."""
    wait_until(lambda: count_rows(Notification, build_unsent_condition(user)) == 0)


def skip_alert_retry_delay(user):
    statement = update(Notification).where(build_unsent_condition(user))
    db.session.execute(statement.values(alert_due_at=get_now()))
    commit()
