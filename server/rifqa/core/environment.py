"""Reads the production configuration, and names each variable that is missing or invalid."""

from collections.abc import Callable
from typing import Any
from zoneinfo import available_timezones

from babel.numbers import is_currency
from limits import parse_many
from phonenumbers import SUPPORTED_REGIONS
from pydantic import ValidationError
from pydantic_settings import SettingsError

from rifqa.core.config import Config

# Each setting on the left needs the one on the right.
DEPENDENT_SETTINGS = {
    "payment_processor_url": "payment_processor_key",
    "sms_gateway_url": "sms_gateway_key",
    "mail_username": "mail_password",
}


def load_production_config() -> Config:
    """Return the configuration, or exit with one line per problem. No line contains a value."""
    try:
        config = Config()
        problems = list_problems(config)
    except ValidationError as error:
        problems = [
            (str(item["loc"][0]), "not set" if item["type"] == "missing" else item["msg"])
            for item in error.errors()
        ]
    except SettingsError as error:
        # The message is the only place where the error names its field.
        names = [name for name in Config.model_fields if f'"{name}"' in str(error)]
        problems = [(name, "not a JSON array") for name in names]
    if problems:
        lines = (f"  {name.upper()}: {problem}" for name, problem in problems)
        raise SystemExit("\n".join(["Invalid environment variables:", *lines]))
    return config


def list_problems(config: Config) -> list[tuple[str, str]]:
    rules: list[tuple[str, Callable[[Any], bool], str]] = [
        ("currency", is_currency, "not an ISO 4217 code"),
        ("phone_region", lambda region: region in SUPPORTED_REGIONS, "not an ISO 3166 code"),
        ("sms_allowed_regions", SUPPORTED_REGIONS.issuperset, "not an array of ISO 3166 codes"),
        ("time_zone", lambda zone: zone in available_timezones(), "not an IANA time zone"),
        *(
            (name, is_rate_limit, "not a limit such as 60/minute;600/hour")
            for name in Config.model_fields
            if name.endswith("_rate_limit")
        ),
    ]
    problems = [
        (name, problem) for name, is_valid, problem in rules if not is_valid(getattr(config, name))
    ]
    problems += [
        (required_name, f"not set, but {name.upper()} is")
        for name, required_name in DEPENDENT_SETTINGS.items()
        if getattr(config, name) and not getattr(config, required_name)
    ]
    if not config.media_directory.is_dir():
        problems.append(("media_directory", "not a directory"))
    return problems


def is_rate_limit(text: str) -> bool:
    try:
        return bool(parse_many(text))
    except ValueError:
        return False
