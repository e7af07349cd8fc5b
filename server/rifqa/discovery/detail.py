"""The public page of a provider."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import joinedload

from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.database import db, get_or_404
from rifqa.discovery.models import Favorite
from rifqa.media.models import Media
from rifqa.media.service import list_media
from rifqa.providers.hours import find_current_or_next_period
from rifqa.providers.models import Product, Provider, Service
from rifqa.providers.service import list_active_services
from rifqa.scheduling.availability import list_active_resources
from rifqa.scheduling.models import Resource


@dataclass(frozen=True)
class ProviderDetail:
    provider: Provider
    gallery: Sequence[Media]
    services: Sequence[Service]
    resources: Sequence[Resource]
    is_favorite: bool
    has_products: bool
    is_open: bool
    # The closing time while open, otherwise the opening time. None when open for a day or more.
    next_change_at: datetime | None


def get_provider_detail(user: User, provider_id: UUID) -> ProviderDetail:
    provider = get_or_404(
        select(Provider)
        .where(Provider.id == provider_id, Provider.is_listed | (Provider.user_id == user.id))
        .options(joinedload(Provider.cover))
    )
    is_favorite, has_products = db.session.execute(
        select(
            exists().where(Favorite.user_id == user.id, Favorite.provider_id == provider.id),
            exists().where(Product.provider_id == provider.id, Product.is_active),
        )
    ).one()
    is_open, next_change_at = get_opening_state(provider)
    return ProviderDetail(
        provider=provider,
        gallery=list_media(provider.media_ids),
        services=list_active_services(provider.id),
        resources=list_active_resources(provider.id),
        is_favorite=is_favorite,
        has_products=has_products,
        is_open=is_open,
        next_change_at=next_change_at and next_change_at.astimezone(provider.zone),
    )


def get_opening_state(provider: Provider) -> tuple[bool, datetime | None]:
    now = get_now()
    period = find_current_or_next_period(provider.hours, provider.zone, now)
    if period is None or now < period.start:
        return False, period.start if period else None
    return True, period.end if period.end - now < timedelta(days=1) else None
