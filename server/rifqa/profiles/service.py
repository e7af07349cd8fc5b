from typing import Any

from babel.numbers import get_currency_precision
from phonenumbers import country_code_for_region

from rifqa.accounts.models import Role, User
from rifqa.adapters.registry import get_adapters
from rifqa.core.config import get_config
from rifqa.core.database import commit, db, lock_row
from rifqa.core.errors import InvalidFieldError
from rifqa.core.localization import Language
from rifqa.core.money import get_currency_labels


def load_profile(user: User) -> User:
    db.session.refresh(user, ["avatar"])
    return user


def update_profile(
    user: User, name: str | None = None, role: Role | None = None, language: Language | None = None
) -> User:
    lock_row(User, user.id)
    if role and user.role not in (None, role):
        raise InvalidFieldError("role", "role_already_chosen")
    user.role = role or user.role
    user.name = name or user.name
    user.language = language or user.language
    commit()
    return load_profile(user)


def get_market() -> dict[str, Any]:
    config, adapters = get_config(), get_adapters()
    return {
        "currency_label": get_currency_labels(),
        "currency_decimals": get_currency_precision(config.currency),
        "calling_code": f"+{country_code_for_region(config.phone_region)}",
        "is_sms_available": adapters.sms_sender is not None,
        "is_card_available": adapters.payment_processor is not None,
        "support_email": config.support_email,
    }
