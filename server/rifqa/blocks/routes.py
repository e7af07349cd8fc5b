from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.blocks import service

blueprint = Blueprint("blocks", __name__)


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
