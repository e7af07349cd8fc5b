from typing import Any

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import User
from rifqa.core.api import allow_anonymous
from rifqa.profiles import service
from rifqa.profiles.schemas import MarketSchema, ProfileSchema, ProfileUpdateSchema

blueprint = Blueprint("profile", __name__)


@blueprint.get("/me")
@authorize()
@blueprint.response(200, ProfileSchema)
def get_profile() -> User:
    return service.load_profile(get_current_user())


@blueprint.patch("/me")
@authorize()
@blueprint.arguments(ProfileUpdateSchema)
@blueprint.response(200, ProfileSchema)
def update_profile(body: dict[str, Any]) -> User:
    return service.update_profile(get_current_user(), **body)


@blueprint.get("/market")
@allow_anonymous
@blueprint.response(200, MarketSchema)
def get_market() -> dict[str, Any]:
    return service.get_market()
