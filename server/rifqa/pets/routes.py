from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.core.pagination import Page
from rifqa.pets import service, vaccinations
from rifqa.pets.models import Pet, Vaccination
from rifqa.pets.schemas import (
    PetPageSchema,
    PetRequestSchema,
    PetSchema,
    VaccinationRequestSchema,
    VaccinationSchema,
)

blueprint = Blueprint("pets", __name__)


@blueprint.get("/pets")
@authorize(Role.OWNER)
@blueprint.response(200, PetPageSchema)
def list_pets() -> Page[Pet]:
    return service.list_pets(get_current_user())


@blueprint.post("/pets")
@authorize(Role.OWNER)
@blueprint.arguments(PetRequestSchema)
@blueprint.response(201, PetSchema)
def create_pet(body: dict[str, Any]) -> Pet:
    return service.create_pet(get_current_user(), body)


@blueprint.get("/pets/<uuid:id>")
@authorize(Role.OWNER)
@blueprint.response(200, PetSchema)
def get_pet(id: UUID) -> Pet:
    return service.get_pet(get_current_user(), id)


@blueprint.put("/pets/<uuid:id>")
@authorize(Role.OWNER)
@blueprint.arguments(PetRequestSchema)
@blueprint.response(200, PetSchema)
def update_pet(body: dict[str, Any], id: UUID) -> Pet:
    return service.update_pet(get_current_user(), id, body)


@blueprint.post("/pets/<uuid:id>/vaccinations")
@authorize(Role.OWNER)
@blueprint.arguments(VaccinationRequestSchema)
@blueprint.response(201, VaccinationSchema)
def create_vaccination(body: dict[str, Any], id: UUID) -> Vaccination:
    return vaccinations.create_vaccination(get_current_user(), id, body)


@blueprint.put("/pets/<uuid:id>/vaccinations/<uuid:vaccination_id>")
@authorize(Role.OWNER)
@blueprint.arguments(VaccinationRequestSchema)
@blueprint.response(200, VaccinationSchema)
def update_vaccination(body: dict[str, Any], id: UUID, vaccination_id: UUID) -> Vaccination:
    return vaccinations.update_vaccination(get_current_user(), id, vaccination_id, body)


@blueprint.delete("/pets/<uuid:id>/vaccinations/<uuid:vaccination_id>")
@authorize(Role.OWNER)
@blueprint.response(204)
def delete_vaccination(id: UUID, vaccination_id: UUID) -> None:
    vaccinations.delete_vaccination(get_current_user(), id, vaccination_id)
