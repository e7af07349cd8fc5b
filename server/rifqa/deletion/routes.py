from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import Role, User
from rifqa.core.pagination import Page
from rifqa.deletion import accounts, closure, obligations
from rifqa.deletion.pets import archive_pet
from rifqa.deletion.schemas import ObligationPageSchema
from rifqa.profiles.schemas import ProfileSchema
from rifqa.wallet.models import Withdrawal
from rifqa.wallet.schemas import PayoutSchema, WithdrawalSchema

blueprint = Blueprint("deletion", __name__)


@blueprint.delete("/pets/<uuid:id>")
@authorize(Role.OWNER)
@blueprint.response(204)
def delete_pet(id: UUID) -> None:
    archive_pet(get_current_user(), id)


@blueprint.get(
    "/me/obligations",
    tags=["deletion", "bookings", "orders", "trips", "disputes", "premium", "wallet"],
)
@authorize()
@blueprint.response(200, ObligationPageSchema)
def list_obligations() -> Page[obligations.Obligation]:
    """List what blocks DELETE /me, at most 20 of each kind."""
    return Page(obligations.list_obligations(get_current_user()))


@blueprint.delete("/me")
@authorize()
@blueprint.response(200, ProfileSchema)
def delete_account() -> User:
    return accounts.delete_account(get_current_user())


@blueprint.post("/me/closure")
@authorize()
@blueprint.arguments(PayoutSchema)
@blueprint.response(201, WithdrawalSchema)
def request_closure(body: dict[str, Any]) -> Withdrawal:
    """Withdraw the whole balance and end the sessions. Its payment deletes the account."""
    return closure.request_closure(get_current_user(), **body)
