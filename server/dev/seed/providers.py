import csv
from pathlib import Path
from uuid import NAMESPACE_URL, uuid5

from dev import factories
from dev.factories import build_hours
from dev.seed import catalog, logins
from dev.seed.media import import_file, list_photo_paths
from rifqa.accounts.models import Role, User
from rifqa.core.database import db
from rifqa.media.models import MediaKind
from rifqa.providers.models import Category, Provider
from rifqa.scheduling.models import ResourceKind

EXCEPT_FRIDAY = [0, 1, 2, 3, 5, 6]
HOURS = {
    "always": build_hours("00:00", "00:00"),
    "late": build_hours("08:00", "02:00"),
    "day": build_hours("09:00", "21:00", EXCEPT_FRIDAY) + build_hours("16:00", "22:00", [4]),
    "evening": build_hours("15:00", "23:00"),
    "split": build_hours("09:00", "13:00", EXCEPT_FRIDAY)
    + build_hours("16:00", "22:00", EXCEPT_FRIDAY),
}
# The first rows of providers.csv belong to these logins.
LOGIN_PHONES = [logins.CLINIC_PHONE, logins.BOARDING_PHONE, logins.SHOP_PHONE]
PRICE_OFFSETS = [0, 0, 0, 10, -10, 20, 5]


def seed_providers() -> None:
    with Path(__file__).with_name("providers.csv").open(encoding="utf-8") as file:
        for index, row in enumerate(csv.DictReader(file)):
            provider = create_listing(row, index)
            add_photos(provider, index)
            create_staff(provider)
            create_services(provider, PRICE_OFFSETS[index % len(PRICE_OFFSETS)])


def create_listing(row: dict[str, str], index: int) -> Provider:
    category = Category(row["category"])
    phone = LOGIN_PHONES[index] if index < len(LOGIN_PHONES) else f"+9665000001{index:02}"
    user = factories.create_user(Role.PROVIDER, name=row["name_en"], phone=phone, email=None)
    return factories.create_provider(
        user,
        staff_count=0,
        room_count=5 if category == Category.BOARDING else 0,
        # The id selects the illustrated cover, so a fixed id keeps screenshots stable.
        id=uuid5(NAMESPACE_URL, row["name_en"]),
        name={"en": row["name_en"], "ar": row["name_ar"]},
        description=catalog.DESCRIPTIONS[category],
        address={"en": row["address_en"], "ar": row["address_ar"]},
        category=category,
        phone=phone,
        latitude=float(row["latitude"]),
        longitude=float(row["longitude"]),
        hours=HOURS[row["hours"]],
        is_verified=index % 3 != 2,
    )


def add_photos(provider: Provider, index: int) -> None:
    user = db.session.get_one(User, provider.user_id)
    keyword = catalog.PHOTO_KEYWORDS[provider.category]
    paths = list_photo_paths(keyword)
    rotated_paths = [paths[(index + offset) % len(paths)] for offset in range(min(len(paths), 3))]
    provider.media_ids = [import_file(user, MediaKind.PHOTO, path).id for path in rotated_paths]
    provider.cover_id = next(iter(provider.media_ids), None)


def create_staff(provider: Provider) -> None:
    for name_en, name_ar in (
        catalog.VETS if provider.category == Category.CLINIC else catalog.CARERS
    ):
        factories.create_resource(provider, ResourceKind.STAFF, {"en": name_en, "ar": name_ar})


def create_services(provider: Provider, price_offset: int) -> None:
    for index, offer in enumerate(catalog.OFFERS[provider.category]):
        factories.create_service(
            provider,
            kind=offer.kind,
            title={"en": offer.title_en, "ar": offer.title_ar},
            price_minor=(offer.price + price_offset) * 100,
            duration_minutes=offer.duration_minutes,
            species=list(offer.species),
            is_premium_eligible=index == 0,
        )
