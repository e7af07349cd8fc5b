from datetime import timedelta

from sqlalchemy import select

from dev import factories
from dev.seed import logins
from rifqa.accounts.models import Role, User
from rifqa.core.clock import get_now
from rifqa.core.database import db
from rifqa.core.species import Species

# Owners without a test login, who fill providers' calendars, reviews and comments.
CUSTOMERS = [
    ("Reem Al Qahtani", "Sukkar", Species.CAT, "Persian", 3.6),
    ("خالد العتيبي", "رعد", Species.DOG, "سلوقي", 21),
    ("Lina Haddad", "Ramad", Species.CAT, "British Shorthair", 5.1),
    ("سارة الدوسري", "قطن", Species.RABBIT, None, 1.8),
    ("Omar Siddiqui", "Bella", Species.DOG, "Golden Retriever", 27),
    ("هند الشمري", "كوكو", Species.BIRD, "كاسكو", 0.4),
    ("Maya Fernandes", "Simba", Species.CAT, "Arabian Mau", 4.4),
    ("عبدالله الغامدي", "بندق", Species.CAT, "شيرازي", 3.9),
]


def get_seeded_user(phone: str) -> User:
    return db.session.scalars(select(User).where(User.phone == phone)).one()


def list_customers() -> list[User]:
    return list(
        db.session.scalars(select(User).where(User.email.like("customer%")).order_by(User.email))
    )


def seed_accounts() -> None:
    today = get_now().date()
    owner = factories.create_user(
        name="Noura Al Harbi", phone=logins.OWNER_PHONE, email="noura@example.com"
    )
    factories.create_pet(
        owner,
        name="Mishmish",
        breed="Arabian Mau",
        birth_date=today - timedelta(days=1150),
        weight_kg=4.2,
        notes="Allergic to chicken. Nervous around clippers.",
    )
    factories.create_pet(
        owner,
        name="Loza",
        species=Species.DOG,
        breed="Corgi",
        birth_date=today - timedelta(days=520),
        weight_kg=10.5,
    )

    premium_owner = factories.create_user(
        name="Faisal Al Otaibi", phone=logins.PREMIUM_OWNER_PHONE, email=None
    )
    factories.grant_premium(premium_owner)
    factories.create_pet(
        premium_owner, name="Zaatar", birth_date=today - timedelta(days=260), weight_kg=3.1
    )

    factories.create_user(
        Role.COURIER, name="Yousef Al Amri", phone=logins.COURIER_PHONE, email=None
    )
    factories.create_user(
        Role.MODERATOR, name="Huda Al Salem", phone=logins.MODERATOR_PHONE, email=None
    )

    for index, (name, pet_name, species, breed, weight_kg) in enumerate(CUSTOMERS):
        customer = factories.create_user(name=name, email=f"customer{index}@example.com")
        birth_date = today - timedelta(days=400 + 190 * index)
        factories.create_pet(
            customer,
            name=pet_name,
            species=species,
            breed=breed,
            weight_kg=weight_kg,
            birth_date=birth_date,
        )
