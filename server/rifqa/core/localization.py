"""Languages, and text that exists in both."""

from datetime import datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from babel.dates import format_datetime
from flask import has_request_context, request

# Maps "ar" and "en" to text. At least one key is present.
LocalizedText = dict[str, str]


class Language(StrEnum):
    AR = "ar"
    EN = "en"


def select_text(text: LocalizedText, language: str) -> str:
    """Return the text in `language`, or in the other language when it is missing."""
    return text.get(language) or next(iter(text.values()))


def get_request_language() -> Language:
    is_arabic = (
        has_request_context() and request.environ.get("HTTP_ACCEPT_LANGUAGE", "")[:2] == "ar"
    )
    return Language.AR if is_arabic else Language.EN


def localize_datetime(instant: datetime, time_zone: str) -> LocalizedText:
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return {
        "en": format_datetime(local_time, "EEE d MMM, h:mm a", locale="en"),
        "ar": format_datetime(local_time, "EEEE d MMMM، h:mm a", locale="ar"),
    }
