"""Amounts are integers in the currency's minor unit."""

from decimal import Decimal

from babel.numbers import get_currency_precision, get_currency_symbol

from rifqa.core.config import get_config
from rifqa.core.localization import LocalizedText

MAX_AMOUNT_MINOR = 1_000_000_000


def compute_percentage(amount_minor: int, percent: int) -> int:
    """Return `percent` of `amount_minor`, rounded half up."""
    return (amount_minor * percent + 50) // 100


def get_currency_labels() -> LocalizedText:
    currency = get_config().currency
    return {"en": currency, "ar": get_currency_symbol(currency, locale="ar").rstrip(".\u200f")}


def localize_amount(amount_minor: int) -> LocalizedText:
    decimals = get_currency_precision(get_config().currency)
    number = f"{Decimal(amount_minor).scaleb(-decimals):,.{decimals}f}"
    labels = get_currency_labels()
    return {"en": f"{labels['en']} {number}", "ar": f"{number} {labels['ar']}"}
