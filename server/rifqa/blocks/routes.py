from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.blocks import service
from rifqa.blocks.models import Block
from rifqa.blocks.schemas import BlockPageSchema
from rifqa.core.pagination import Page, PageQuerySchema

blueprint = Blueprint("blocks", __name__)


@blueprint.get("/blocks")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, BlockPageSchema)
def list_blocks(query: dict[str, Any]) -> Page[Block]:
    return service.list_blocks(get_current_user(), **query)


@blueprint.put("/blocks/<uuid:id>")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.response(204)
def block_user(id: UUID) -> None:
    service.block_user(get_current_user(), id)


@blueprint.delete("/blocks/<uuid:id>")
@authorize(Role.OWNER, Role.PROVIDER)
@blueprint.response(204)
def unblock_user(id: UUID) -> None:
    service.unblock_user(get_current_user(), id)
