from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.deletion.pets import archive_pet

blueprint = Blueprint("deletion", __name__)


@blueprint.delete("/pets/<uuid:id>")
@authorize(Role.OWNER)
@blueprint.response(204)
def delete_pet(id: UUID) -> None:
    archive_pet(get_current_user(), id)
