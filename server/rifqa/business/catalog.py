"""The services that a provider offers."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from babel.numbers import get_currency_precision
from sqlalchemy import Select, select

from rifqa.accounts.models import User
from rifqa.bookings.pricing import compute_price
from rifqa.business.edits import commit_edit
from rifqa.business.team import ensure_room_exists
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import assign_attributes, db, get_or_404, insert_row
from rifqa.core.errors import ConflictError, InvalidFieldError
from rifqa.core.pagination import MAX_PAGE_SIZE
from rifqa.providers.models import Provider, Service, ServiceKind
from rifqa.providers.service import get_own_provider, lock_own_provider

# A provider's services always fit in one page.
MAX_SERVICE_COUNT = MAX_PAGE_SIZE


@dataclass(frozen=True)
class EarningQuote:
    """What one booking, or one night of a stay, pays the provider."""

    earning_minor: int
    premium_earning_minor: int
    premium_discount_percent: int
    courier_share_minor: int
    owner_fee_minor: int


def compute_earning_quote(kind: ServiceKind, price_minor: int) -> EarningQuote:
    config = get_config()
    courier_share_minor = config.delivery_fee_minor if kind == ServiceKind.TRANSPORT else 0
    premium_price = compute_price(price_minor, config.premium_discount_percent, fee_minor=0)
    return EarningQuote(
        earning_minor=max(0, price_minor - courier_share_minor),
        premium_earning_minor=max(0, premium_price.total_minor - courier_share_minor),
        premium_discount_percent=config.premium_discount_percent,
        courier_share_minor=courier_share_minor,
        owner_fee_minor=config.booking_fee_minor,
    )


def select_services(provider: Provider) -> Select[Service]:
    return select(Service).where(Service.provider_id == provider.id, Service.archived_at.is_(None))


def list_services(user: User) -> Sequence[Service]:
    statement = select_services(get_own_provider(user)).order_by(Service.created_at, Service.id)
    return db.session.scalars(statement).all()


def get_service(provider: Provider, service_id: UUID) -> Service:
    return get_or_404(select_services(provider).where(Service.id == service_id))


def create_service(user: User, attributes: dict[str, Any]) -> Service:
    provider = lock_own_provider(user)
    if len(list_services(user)) >= MAX_SERVICE_COUNT:
        raise ConflictError(
            "too_many_services",
            f"A provider has at most {MAX_SERVICE_COUNT} services.",
            limit=MAX_SERVICE_COUNT,
        )
    return commit_service(provider, insert_row(Service(provider_id=provider.id, **attributes)))


def update_service(user: User, service_id: UUID, attributes: dict[str, Any]) -> Service:
    provider = lock_own_provider(user)
    service = get_service(provider, service_id)
    # Rescheduling a booking picks a staff member or a room by its service's kind.
    if attributes["kind"] != service.kind:
        raise InvalidFieldError("kind", "kind_is_fixed")
    assign_attributes(service, attributes)
    return commit_service(provider, service)


def commit_service(provider: Provider, service: Service) -> Service:
    min_price_minor = get_config().min_transport_price_minor
    if service.kind == ServiceKind.TRANSPORT and service.price_minor < min_price_minor:
        min_price = min_price_minor / 10 ** get_currency_precision(get_config().currency)
        raise InvalidFieldError("priceMinor", "below_transport_minimum", min_price)
    if service.kind == ServiceKind.STAY and service.is_active:
        ensure_room_exists(provider)
    commit_edit(provider)
    return service


def archive_service(user: User, service_id: UUID) -> None:
    provider = lock_own_provider(user)
    service = get_service(provider, service_id)
    service.is_active = False
    service.archived_at = get_now()
    commit_edit(provider)
