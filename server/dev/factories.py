"""Committed records with usable defaults, for the seed, the test controls and the tests."""

from collections.abc import Iterable
from datetime import timedelta
from typing import Any
from uuid import uuid4

from rifqa.accounts.models import Role, User
from rifqa.core.clock import get_now
from rifqa.core.database import RecordT, commit, insert_row
from rifqa.core.localization import Language, LocalizedText
from rifqa.core.species import Species
from rifqa.pets.models import Pet
from rifqa.providers.hours import OpeningInterval
from rifqa.providers.models import Category, Provider, Service
from rifqa.providers.service import refresh_listing
from rifqa.scheduling.models import Resource, ResourceKind
from rifqa.scheduling.next_available import refresh_next_available
from rifqa.wallet.ledger import record_transaction
from rifqa.wallet.models import TransactionKind

RIYADH = {"latitude": 24.68773, "longitude": 46.72185}


def build_hours(
    opens: str, closes: str, weekdays: Iterable[int] = range(7)
) -> list[OpeningInterval]:
    """Return one interval for each of `weekdays` (0 is Monday), from times such as "22:30"."""
    open_minute, close_minute = (int(text[:2]) * 60 + int(text[3:]) for text in (opens, closes))
    return [
        OpeningInterval(weekday=weekday, open_minute=open_minute, close_minute=close_minute)
        for weekday in weekdays
    ]


def save_row(row: RecordT) -> RecordT:
    insert_row(row)
    commit()
    return row


def create_user(role: Role | None = Role.OWNER, **attributes: Any) -> User:
    defaults = {"name": "Noura", "email": f"{uuid4().hex}@example.com", "language": Language.EN}
    return save_row(User(role=role, **defaults | attributes))


def grant_premium(user: User, discount_percent: int = 10) -> User:
    user.premium_until = get_now() + timedelta(days=30)
    user.premium_discount_percent = discount_percent
    commit()
    return user


def credit_wallet(user: User, amount_minor: int) -> None:
    description = {"en": "Cancelled booking", "ar": "حجز ملغى"}
    record_transaction(user.id, TransactionKind.REFUND, amount_minor, uuid4(), description)
    commit()


def create_pet(owner: User, **attributes: Any) -> Pet:
    return save_row(
        Pet(owner_id=owner.id, **{"name": "Mishmish", "species": Species.CAT} | attributes)
    )


def create_provider(
    user: User | None = None, staff_count: int = 1, room_count: int = 0, **attributes: Any
) -> Provider:
    """Create an always-open clinic in Riyadh. It is listed once it has a service."""
    defaults = {
        "name": {"en": "Test Clinic", "ar": "عيادة الاختبار"},
        "category": Category.CLINIC,
        "time_zone": "Asia/Riyadh",
        "hours": build_hours("00:00", "00:00"),
        **RIYADH,
    }
    user = user or create_user(Role.PROVIDER)
    provider = insert_row(Provider(user_id=user.id, **defaults | attributes))
    for number in range(1, staff_count + 1):
        create_resource(
            provider, ResourceKind.STAFF, {"en": f"Staff {number}", "ar": f"موظف {number}"}
        )
    for number in range(1, room_count + 1):
        create_resource(
            provider, ResourceKind.ROOM, {"en": f"Room {number}", "ar": f"غرفة {number}"}
        )
    commit()
    return provider


def create_resource(provider: Provider, kind: ResourceKind, name: LocalizedText) -> Resource:
    return save_row(Resource(provider_id=provider.id, kind=kind, name=name))


def create_service(provider: Provider | None = None, **attributes: Any) -> Service:
    """Create a 30-minute, 200.00, premium-eligible visit for every species."""
    defaults = {
        "title": {"en": "General check-up", "ar": "فحص عام"},
        "price_minor": 20_000,
        "duration_minutes": 30,
        "species": list(Species),
        "is_premium_eligible": True,
    }
    provider = provider or create_provider()
    service = insert_row(Service(provider=provider, **defaults | attributes))
    refresh_listing(provider)
    refresh_next_available(provider.id)
    return service
