"""Look-ups of providers and services, and the columns that search reads."""

from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import Range
from sqlalchemy.orm import contains_eager

from rifqa.accounts.models import User
from rifqa.core.database import db, get_or_404, lock_row
from rifqa.core.text import normalize_search_text
from rifqa.providers.hours import list_week_minute_ranges
from rifqa.providers.models import Category, Product, Provider, Service

# Words that users type for a category. A listing matches them whatever its own texts say.
CATEGORY_KEYWORDS = {
    Category.CLINIC: "clinic vet veterinarian veterinary doctor عيادة طبيب بيطري بيطرية دكتور",
    Category.SHOP: "shop store supplies متجر محل مستلزمات",
    Category.GROOMING: "grooming groomer salon spa عناية صالون حلاقة تجميل",
    Category.BOARDING: "boarding hotel sitter kennel إقامة فندق إيواء استضافة",
    Category.TRAINING: "training trainer school تدريب مدرب",
    Category.TRANSPORT: "transport taxi ride نقل توصيل تاكسي",
}


class ListingRequirement(StrEnum):
    """What a listing needs before search shows it. An offer is an active service or product."""

    LOCATION = "location"
    HOURS = "hours"
    OFFER = "offer"


def get_own_provider(user: User) -> Provider:
    return get_or_404(select(Provider).where(Provider.user_id == user.id))


def lock_own_provider(user: User) -> Provider:
    """Take the lock that serialises a provider's edits and its bookings' checkouts."""
    return lock_row(Provider, get_own_provider(user).id)


def get_bookable_service(service_id: UUID) -> Service:
    """Return an active service of a listed provider, with the provider loaded."""
    return get_or_404(
        select(Service)
        .join(Service.provider)
        .where(Service.id == service_id, Service.is_active, Provider.is_listed)
        .options(contains_eager(Service.provider))
        .execution_options(populate_existing=True)
    )


def list_active_services(provider_id: UUID) -> Sequence[Service]:
    return db.session.scalars(
        select(Service)
        .where(Service.provider_id == provider_id, Service.is_active)
        .order_by(Service.created_at, Service.id)
    ).all()


def list_missing_requirements(provider: Provider) -> list[ListingRequirement]:
    fulfilment = {
        ListingRequirement.LOCATION: provider.latitude is not None,
        ListingRequirement.HOURS: bool(provider.hours),
        ListingRequirement.OFFER: provider.starting_price_minor is not None,
    }
    return [requirement for requirement, is_met in fulfilment.items() if not is_met]


def refresh_listing(provider: Provider) -> None:
    """Recompute the search columns after a change to the provider, its services or products."""
    products = db.session.scalars(
        select(Product).where(Product.provider_id == provider.id, Product.is_active)
    )
    offers: list[Service | Product] = [*list_active_services(provider.id), *products]
    texts = [provider.name, provider.address or {}, *(offer.title for offer in offers)]
    words = [
        CATEGORY_KEYWORDS[provider.category],
        *(word for text in texts for word in text.values()),
    ]

    provider.search_text = normalize_search_text(" ".join(words))
    provider.starting_price_minor = min((offer.price_minor for offer in offers), default=None)
    provider.open_week_minutes = [
        Range(*bounds) for bounds in list_week_minute_ranges(provider.hours)
    ]
    provider.is_listed = (
        provider.is_active and not provider.suspended_at and not list_missing_requirements(provider)
    )
