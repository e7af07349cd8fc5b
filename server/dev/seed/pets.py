from datetime import timedelta

from sqlalchemy import select

from dev.seed.media import find_photo
from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.database import commit, db, insert_row
from rifqa.pets.models import Pet, Vaccination
from rifqa.pets.service import set_gallery

PHOTO_KEYWORDS = {
    "Mishmish": ["ginger-yellow", "ginger-white", "fluffy-orange"],
    "Loza": ["corgi-smiling", "corgi-puppy"],
    "Zaatar": ["tabby-portrait"],
    "Sukkar": ["cat-white"],
    "Ramad": ["cat-gray"],
    "Bella": ["golden-retriever"],
}
# The pet, the vaccine, and the days until its yearly dose.
VACCINATIONS = [
    ("Mishmish", "Rabies", 5),
    ("Mishmish", "FVRCP", 210),
    ("Loza", "DHPP", 120),
    ("Loza", "Rabies", 160),
    ("Zaatar", "FVRCP", 280),
    ("Sukkar", "Rabies", -12),
    ("Bella", "DHPP", 75),
]


def seed_pets() -> None:
    pets_by_name = {pet.name: pet for pet in db.session.scalars(select(Pet))}
    for name, keywords in PHOTO_KEYWORDS.items():
        pet = pets_by_name[name]
        owner = db.session.get_one(User, pet.owner_id)
        photos = [find_photo(owner, keyword) for keyword in keywords]
        set_gallery(pet, [photo.id for photo in photos if photo])
    for name, vaccine, day_count in VACCINATIONS:
        due_on = get_now().date() + timedelta(days=day_count)
        given_on = due_on - timedelta(days=365)
        insert_row(
            Vaccination(
                pet_id=pets_by_name[name].id, name=vaccine, given_on=given_on, due_on=due_on
            )
        )
    commit()
