"""The price and cancellation terms of a service for one owner."""

from dataclasses import dataclass
from datetime import datetime

from rifqa.accounts.models import User
from rifqa.bookings.pricing import Price, compute_cancel_deadline, compute_price
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.errors import InvalidFieldError
from rifqa.providers.models import Service, ServiceKind


@dataclass(frozen=True)
class Quote:
    price: Price
    # Null except for a stay.
    night_count: int | None
    nightly_price_minor: int | None
    time_zone: str
    cancel_deadline: datetime | None

    @property
    def is_refundable(self) -> bool:
        """False when the cancellation deadline has passed, so that acceptance makes it final."""
        return self.cancel_deadline is None or get_now() < self.cancel_deadline


def compute_quote(
    owner: User, service: Service, start_at: datetime | None, night_count: int | None
) -> Quote:
    """Quote `service`. A stay without `night_count` is quoted for one night."""
    config, is_stay = get_config(), service.kind == ServiceKind.STAY
    if night_count and not is_stay:
        raise InvalidFieldError("nightCount", "invalid")
    unit_count = night_count or 1
    if unit_count > config.max_stay_nights:
        raise InvalidFieldError("nightCount", "too_large", config.max_stay_nights)

    discount_percent = owner.active_discount_percent if service.is_premium_eligible else 0
    return Quote(
        price=compute_price(
            service.price_minor * unit_count, discount_percent, config.booking_fee_minor
        ),
        night_count=unit_count if is_stay else None,
        nightly_price_minor=service.price_minor if is_stay else None,
        time_zone=service.provider.time_zone,
        cancel_deadline=start_at and compute_cancel_deadline(start_at, service.cancel_window_hours),
    )
