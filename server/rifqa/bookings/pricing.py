"""Prices and deadlines, as pure functions."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from rifqa.core.config import Config
from rifqa.core.money import compute_percentage


@dataclass(frozen=True)
class Price:
    base_price_minor: int
    discount_percent: int
    discount_minor: int
    fee_minor: int
    total_minor: int


def compute_price(base_price_minor: int, discount_percent: int, fee_minor: int) -> Price:
    discount_minor = compute_percentage(base_price_minor, discount_percent)
    total_minor = base_price_minor - discount_minor + fee_minor
    return Price(base_price_minor, discount_percent, discount_minor, fee_minor, total_minor)


def compute_cancel_deadline(start_at: datetime, cancel_window_hours: int) -> datetime:
    # Subtracting from a zoned time would count clock hours across a daylight-saving change.
    return start_at.astimezone(UTC) - timedelta(hours=cancel_window_hours)


def compute_response_deadline(
    start_at: datetime, requested_at: datetime, config: Config
) -> datetime:
    start_at = start_at.astimezone(UTC)
    if start_at - requested_at < config.short_notice_threshold:
        return start_at - config.short_notice_response_lead_time
    return start_at - config.response_lead_time
