"""Base schemas and fields. A validation message is an error code, optionally `code:limit`."""

import re
from collections.abc import Callable
from datetime import UTC, date, datetime
from functools import cached_property, partial
from operator import attrgetter
from typing import Any
from zoneinfo import ZoneInfo

from marshmallow import Schema, ValidationError, fields, post_load, validate

from rifqa.core.localization import LocalizedText, get_request_language, select_text
from rifqa.core.money import MAX_AMOUNT_MINOR

# PostgreSQL text cannot hold NUL or an unpaired surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
MIN_YEAR, MAX_YEAR = 1900, 2200
# About 1 cm.
COORDINATE_DECIMALS = 7

FieldReader = Callable[[Any], Any]


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class Choice(fields.Enum[Any]):
    """A StrEnum member, serialised by value."""

    def __init__(self, enum: type[Any], **options: Any) -> None:
        super().__init__(enum, by_value=fields.String, **options)

    def _serialize(self, value: str | None, *_args: Any, **_options: Any) -> str | None:
        """A JSONB column yields the plain string, not the member."""
        return value and str(value)


class RequestSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = convert_to_camel_case(field_name)
        field_obj.error_messages = {
            **field_obj.error_messages,
            "required": "required",
            "null": "required",
        }


class ResponseSchema(Schema):
    """Every field is present in the response; `allow_none=True` marks a nullable one."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = convert_to_camel_case(field_name)
        field_obj.required = True

    @cached_property
    def field_readers(self) -> dict[str, FieldReader]:
        return {
            field.data_key or name: build_field_reader(name, field)
            for name, field in self.dump_fields.items()
        }

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        """Serialise as marshmallow does, but faster on objects, and without dump hooks."""
        if self.many if many is None else many:
            return [self.dump(item, many=False) for item in obj]
        if isinstance(obj, dict):
            return super().dump(obj, many=False)
        return {key: read_field(obj) for key, read_field in self.field_readers.items()}


def build_field_reader(name: str, field: fields.Field[Any]) -> FieldReader:
    """Return a function that serialises `field` of an object. Most skip `field.serialize`."""
    read_attribute = attrgetter(field.attribute or name)
    convert = get_converter(field)
    if convert is None:
        return partial(field.serialize, name, accessor=lambda obj, *_: read_attribute(obj))

    def read_converted(obj: Any) -> Any:
        value = read_attribute(obj)
        return None if value is None else convert(value)

    return read_converted


def get_converter(field: fields.Field[Any]) -> Callable[[Any], Any] | None:
    """Return the serialiser of a non-null value, or None if `field` needs the whole object."""
    if type(field) is fields.Nested:
        return partial(field.schema.dump, many=field.many)
    converters: dict[type, Callable[[Any], Any]] = {
        fields.Boolean: bool,
        fields.Float: float,
        fields.Integer: int,
        fields.String: str,
        fields.UUID: str,
        Choice: str,
        Instant: format_instant,
        Localized: localize_text,
    }
    return converters.get(type(field))


def validate_range(minimum: float, maximum: float) -> list[validate.Range]:
    return [
        validate.Range(min=minimum, error="too_small:{min}"),
        validate.Range(max=maximum, error="too_large:{max}"),
    ]


def validate_count(maximum: int) -> validate.Length:
    return validate.Length(max=maximum, error="too_many:{max}")


class Text(fields.String):
    """Trimmed user text. Blank text loads as None where None is allowed, and fails otherwise."""

    def __init__(self, max_length: int, **options: Any) -> None:
        super().__init__(**options)
        self.max_length = max_length
        self.metadata = {**self.metadata, "maxLength": max_length}

    def _deserialize(self, value: Any, attr: str | None, data: Any, **options: Any) -> Any:
        text = super()._deserialize(value, attr, data, **options).strip()
        if UNSTORABLE_CHARACTERS.search(text):
            raise ValidationError("invalid")
        if len(text) > self.max_length:
            raise ValidationError(f"too_long:{self.max_length}")
        if not text and not self.allow_none:
            raise ValidationError("required")
        return text or None


class Amount(fields.Integer):
    """A requested amount in minor units."""

    def __init__(self, minimum: int = 0, **options: Any) -> None:
        super().__init__(validate=validate_range(minimum, MAX_AMOUNT_MINOR), **options)


class Coordinate(fields.Float):
    """Degrees, rounded because a value near zero underflows in PostgreSQL's trigonometry."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **options: Any) -> float:
        return round(super()._deserialize(value, attr, data, **options), COORDINATE_DECIMALS)


class Latitude(Coordinate):
    def __init__(self, **options: Any) -> None:
        super().__init__(validate=validate_range(-90, 90), **options)


class Longitude(Coordinate):
    def __init__(self, **options: Any) -> None:
        super().__init__(validate=validate_range(-180, 180), **options)


def validate_year(value: date) -> None:
    """Reject dates near the limits of `datetime`, where date arithmetic overflows."""
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValidationError("invalid")


class CalendarDate(fields.Date):
    def __init__(self, **options: Any) -> None:
        super().__init__(validate=validate_year, **options)


class Instant(fields.AwareDateTime):
    """A time that the app shows in the phone's zone. It is serialised in UTC with a `Z` suffix."""

    def __init__(self, **options: Any) -> None:
        super().__init__(validate=validate_year, **options)

    def _serialize(self, value: datetime | None, *_args: Any, **_options: Any) -> str | None:
        return format_instant(value) if value else None


def format_instant(value: datetime) -> str:
    return value.astimezone(UTC).isoformat().replace("+00:00", "Z")


class ZonedInstant(fields.AwareDateTime):
    """A time that the app shows in the `time_zone` of the serialised object."""

    def _serialize(self, value: datetime | None, _attr: Any, obj: Any, **_options: Any) -> Any:  # type: ignore[override]
        return value and value.astimezone(ZoneInfo(obj.time_zone)).isoformat()


class Localized(fields.String):
    """A LocalizedText, serialised in the language of the Accept-Language header."""

    def _serialize(self, value: Any, *_args: Any, **_options: Any) -> str | None:
        return localize_text(value)


def localize_text(text: LocalizedText | None) -> str | None:
    return select_text(text, get_request_language()) if text else None


class TranslationsSchema(Schema):
    """Both languages of a LocalizedText, for an editor's response."""

    ar = fields.String()
    en = fields.String()


def build_translations_schema(name: str, max_length: int, is_required: bool = True) -> type[Schema]:
    """Return a request schema that loads `{ar, en}` as a LocalizedText; None if both are blank."""

    class TranslationsRequestSchema(RequestSchema):
        ar = Text(max_length, load_default=None)
        en = Text(max_length, load_default=None)

        @post_load
        def remove_blank(self, data: dict[str, str | None], **_: Any) -> LocalizedText | None:
            translations = {language: text for language, text in data.items() if text}
            if is_required and not translations:
                raise ValidationError("one_language_required")
            return translations or None

    return type(name, (TranslationsRequestSchema,), {})
