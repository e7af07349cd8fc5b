from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload, selectinload

from rifqa.accounts.models import User
from rifqa.core.database import assign_attributes, commit, db, get_or_404, insert_row, lock_row
from rifqa.core.errors import ConflictError
from rifqa.core.pagination import MAX_PAGE_SIZE, Page
from rifqa.media.models import MediaKind
from rifqa.media.service import attach_media
from rifqa.pets.models import Pet

# An owner's pets always fit in one page.
MAX_PET_COUNT = MAX_PAGE_SIZE
GALLERY_KINDS = (MediaKind.PHOTO, MediaKind.VIDEO)


def select_pets(owner: User) -> Select[Pet]:
    return select(Pet).where(Pet.owner_id == owner.id, Pet.archived_at.is_(None))


def select_pet_details(owner: User) -> Select[Pet]:
    return select_pets(owner).options(joinedload(Pet.cover), selectinload(Pet.vaccinations))


def list_pets(owner: User) -> Page[Pet]:
    statement = select_pet_details(owner).order_by(Pet.created_at, Pet.id)
    return Page(db.session.scalars(statement).all())


def get_pet(owner: User, pet_id: UUID) -> Pet:
    return get_or_404(select_pet_details(owner).where(Pet.id == pet_id))


def create_pet(owner: User, attributes: dict[str, Any]) -> Pet:
    lock_row(User, owner.id)
    pet_count = db.session.scalars(select_pets(owner).with_only_columns(func.count())).one()
    if pet_count >= MAX_PET_COUNT:
        raise ConflictError(
            "too_many_pets", f"An owner has at most {MAX_PET_COUNT} pets.", limit=MAX_PET_COUNT
        )
    pet = insert_row(Pet(owner_id=owner.id, **attributes))
    set_gallery(pet, attributes["media_ids"])
    commit()
    return get_pet(owner, pet.id)


def update_pet(owner: User, pet_id: UUID, attributes: dict[str, Any]) -> Pet:
    pet = get_pet(owner, pet_id)
    assign_attributes(pet, attributes)
    set_gallery(pet, attributes["media_ids"])
    commit()
    return pet


def set_gallery(pet: Pet, media_ids: list[UUID]) -> None:
    """The first item is the cover; a video's poster serves as one."""
    gallery = attach_media(pet.owner_id, media_ids, GALLERY_KINDS, "mediaIds")
    pet.media_ids = media_ids
    pet.cover = gallery[0] if gallery else None
