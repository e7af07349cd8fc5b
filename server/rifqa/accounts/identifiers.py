"""An identifier is an E.164 phone number or a lower-case e-mail address."""

from typing import Any

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from marshmallow import ValidationError

from rifqa.core.config import get_config
from rifqa.core.schemas import Text
from rifqa.core.text import normalize_token


def is_email(identifier: str) -> bool:
    return "@" in identifier


def is_region_restricted(identifier: str) -> bool:
    """Return whether `identifier` is a phone number outside the regions that may sign up by SMS."""
    if is_email(identifier):
        return False
    config = get_config()
    region = phonenumbers.region_code_for_number(phonenumbers.parse(identifier))
    return region not in (config.phone_region, *config.sms_allowed_regions)


def normalize_identifier(text: str) -> str:
    return normalize_email(text) if is_email(text) else normalize_phone(text)


def normalize_email(text: str) -> str:
    try:
        address = validate_email(
            normalize_token(text), check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError:
        raise ValidationError("invalid_email") from None
    return address.normalized.lower()


def normalize_phone(text: str) -> str:
    try:
        number = phonenumbers.parse(normalize_token(text), get_config().phone_region)
    except phonenumbers.NumberParseException:
        raise ValidationError("invalid_phone") from None
    if not phonenumbers.is_valid_number(number):
        raise ValidationError("invalid_phone")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


class Identifier(Text):
    def __init__(self, **options: Any) -> None:
        super().__init__(254, **options)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **options: Any) -> Any:
        text = super()._deserialize(value, attr, data, **options)
        return text and normalize_identifier(text)


class Phone(Text):
    def __init__(self, **options: Any) -> None:
        super().__init__(40, **options)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **options: Any) -> Any:
        text = super()._deserialize(value, attr, data, **options)
        return text and normalize_phone(text)
