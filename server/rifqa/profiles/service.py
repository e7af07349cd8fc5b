from typing import Any

from babel.numbers import get_currency_precision
from phonenumbers import country_code_for_region

from rifqa.accounts.models import User
from rifqa.adapters.registry import get_adapters
from rifqa.core.config import get_config
from rifqa.core.database import assign_attributes, commit, db, lock_row
from rifqa.core.errors import InvalidFieldError, UnauthorizedError
from rifqa.core.money import get_currency_labels
from rifqa.core.realtime import publish_change
from rifqa.media.models import MediaKind
from rifqa.media.service import attach_media


def load_profile(user: User) -> User:
    db.session.refresh(user, ["avatar"])
    return user


def update_profile(user: User, attributes: dict[str, Any]) -> User:
    lock_active_user(user)
    if "role" in attributes and user.role not in (None, attributes["role"]):
        raise InvalidFieldError("role", "role_already_chosen")
    if attributes.get("avatar_id"):
        attach_media(user.id, [attributes["avatar_id"]], [MediaKind.PHOTO], "avatarId")
    assign_attributes(user, attributes)
    publish_change(user.id, "profile")
    commit()
    return load_profile(user)


def lock_active_user(user: User) -> None:
    """Lock the user's row. Raise if the account was deleted or suspended since authentication."""
    locked_user = lock_row(User, user.id)
    if locked_user.deleted_at or locked_user.suspended_at:
        raise UnauthorizedError("invalid_token", "The token's session was revoked.")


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
