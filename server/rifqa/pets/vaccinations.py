from typing import Any
from uuid import UUID

from rifqa.accounts.models import User
from rifqa.core.database import assign_attributes, commit, db, insert_row, lock_row
from rifqa.core.errors import ConflictError, NotFoundError
from rifqa.pets.models import Vaccination
from rifqa.pets.service import get_pet

MAX_VACCINATION_COUNT = 30


def create_vaccination(owner: User, pet_id: UUID, attributes: dict[str, Any]) -> Vaccination:
    lock_row(User, owner.id)
    if len(get_pet(owner, pet_id).vaccinations) >= MAX_VACCINATION_COUNT:
        raise ConflictError(
            "too_many_vaccinations",
            f"A pet has at most {MAX_VACCINATION_COUNT} vaccinations.",
            limit=MAX_VACCINATION_COUNT,
        )
    vaccination = insert_row(Vaccination(pet_id=pet_id, **attributes))
    commit()
    return vaccination


def get_vaccination(owner: User, pet_id: UUID, vaccination_id: UUID) -> Vaccination:
    for vaccination in get_pet(owner, pet_id).vaccinations:
        if vaccination.id == vaccination_id:
            return vaccination
    raise NotFoundError


def update_vaccination(
    owner: User, pet_id: UUID, vaccination_id: UUID, attributes: dict[str, Any]
) -> Vaccination:
    vaccination = get_vaccination(owner, pet_id, vaccination_id)
    assign_attributes(vaccination, attributes)
    commit()
    return vaccination


def delete_vaccination(owner: User, pet_id: UUID, vaccination_id: UUID) -> None:
    db.session.delete(get_vaccination(owner, pet_id, vaccination_id))
    commit()
