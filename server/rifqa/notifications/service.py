"""Creates notifications, and sends them over the socket and to PushService."""

import re
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from sqlalchemy import delete

from rifqa.accounts.models import User
from rifqa.adapters.registry import get_adapters
from rifqa.core.clock import get_now
from rifqa.core.database import db, insert_row, run_after_commit
from rifqa.core.localization import LocalizedText, select_text
from rifqa.core.realtime import emit_immediately
from rifqa.core.tasks import enqueue_after_commit
from rifqa.notifications.inbox import publish_unread_notifications
from rifqa.notifications.models import Notification, Target
from rifqa.notifications.schemas import NotificationEventSchema
from rifqa.notifications.tasks import send_alert

SINGLE_FIELD = re.compile(r"\{\w+\}")
OTHER_SCRIPT_LETTER = {"ar": re.compile("[A-Za-z]"), "en": re.compile("[\u0621-\u064a]")}
FIRST_STRONG_ISOLATE = "\u2068"
POP_ISOLATE = "\u2069"


@dataclass(frozen=True)
class Template:
    """Texts with `str.format` fields. An urgent one also goes by e-mail or SMS."""

    target: Target
    title: LocalizedText
    body: LocalizedText
    is_urgent: bool = False


def notify(
    user_id: UUID, template: Template, target_id: UUID | None = None, **values: str | LocalizedText
) -> None:
    """Add a notification to the current transaction. It is delivered after the commit."""
    notification = insert_row(
        Notification(
            user_id=user_id,
            title=render_text(template.title, values),
            body=render_text(template.body, values),
            target=template.target,
            target_id=target_id,
            alert_due_at=get_now() if template.is_urgent else None,
        )
    )
    publish_unread_notifications(user_id)
    run_after_commit(partial(publish_notification, notification))
    if template.is_urgent:
        enqueue_after_commit(send_alert, notification.id)


def delete_notifications(user_id: UUID, target_id: UUID) -> None:
    db.session.execute(
        delete(Notification).where(
            Notification.user_id == user_id, Notification.target_id == target_id
        )
    )


def render_text(text: LocalizedText, values: dict[str, str | LocalizedText]) -> LocalizedText:
    return {language: fill_pattern(pattern, language, values) for language, pattern in text.items()}


def fill_pattern(pattern: str, language: str, values: dict[str, str | LocalizedText]) -> str:
    """Isolate each value in the other script, which would otherwise reorder the sentence."""
    # A pattern that is a single field, such as a chat message, takes the direction of its value.
    is_sentence = not SINGLE_FIELD.fullmatch(pattern)
    texts = {}
    for name, value in values.items():
        text = value if isinstance(value, str) else select_text(value, language)
        needs_isolation = is_sentence and OTHER_SCRIPT_LETTER[language].search(text)
        texts[name] = f"{FIRST_STRONG_ISOLATE}{text}{POP_ISOLATE}" if needs_isolation else text
    return pattern.format_map(texts)


def publish_notification(notification: Notification) -> None:
    language = db.session.get_one(User, notification.user_id).language
    payload = NotificationEventSchema().dump(
        {
            "id": notification.id,
            "title": select_text(notification.title, language),
            "body": select_text(notification.body, language),
            "target": notification.target,
            "target_id": notification.target_id,
        }
    )
    emit_immediately(notification.user_id, "notification.created", payload)
    if push_service := get_adapters().push_service:
        push_service.send(notification.user_id, payload)


def register_push_token(user: User, token: str) -> None:
    if push_service := get_adapters().push_service:
        push_service.register(user.id, token)
