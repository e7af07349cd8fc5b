from dataclasses import dataclass
from uuid import UUID

from rifqa.core.database import insert_row
from rifqa.core.localization import LocalizedText, select_text
from rifqa.notifications.models import Notification, Target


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
    """Add a notification to the current transaction."""
    insert_row(
        Notification(
            user_id=user_id,
            title=render_text(template.title, values),
            body=render_text(template.body, values),
            target=template.target,
            target_id=target_id,
        )
    )


def render_text(text: LocalizedText, values: dict[str, str | LocalizedText]) -> LocalizedText:
    return {
        language: pattern.format_map(
            {
                name: value if isinstance(value, str) else select_text(value, language)
                for name, value in values.items()
            }
        )
        for language, pattern in text.items()
    }
