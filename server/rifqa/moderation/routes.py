from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role
from rifqa.moderation import accounts, schemas

blueprint = Blueprint("moderation", __name__, url_prefix="/moderation")


@blueprint.post("/accounts/<uuid:id>/actions")
@authorize(Role.MODERATOR)
@blueprint.arguments(schemas.AccountActionRequestSchema)
@blueprint.response(204)
def perform_account_action(body: dict[str, Any], id: UUID) -> None:
    accounts.perform_account_action(get_current_user(), id, **body)
