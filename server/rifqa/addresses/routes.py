from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.addresses import service
from rifqa.addresses.models import Address
from rifqa.addresses.schemas import AddressPageSchema, AddressRequestSchema, AddressSchema
from rifqa.core.pagination import Page

blueprint = Blueprint("addresses", __name__)


@blueprint.get("/addresses")
@authorize(Role.OWNER)
@blueprint.response(200, AddressPageSchema)
def list_addresses() -> Page[Address]:
    return service.list_addresses(get_current_user())


@blueprint.post("/addresses")
@authorize(Role.OWNER)
@blueprint.arguments(AddressRequestSchema)
@blueprint.response(201, AddressSchema)
def create_address(body: dict[str, Any]) -> Address:
    return service.create_address(get_current_user(), body)


@blueprint.put("/addresses/<uuid:id>")
@authorize(Role.OWNER)
@blueprint.arguments(AddressRequestSchema)
@blueprint.response(200, AddressSchema)
def update_address(body: dict[str, Any], id: UUID) -> Address:
    return service.update_address(get_current_user(), id, body)


@blueprint.delete("/addresses/<uuid:id>")
@authorize(Role.OWNER)
@blueprint.response(204)
def delete_address(id: UUID) -> None:
    service.delete_address(get_current_user(), id)
