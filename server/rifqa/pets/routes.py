from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.core.pagination import Page
from rifqa.pets import service
from rifqa.pets.models import Pet
from rifqa.pets.schemas import PetPageSchema, PetRequestSchema, PetSchema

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
