from typing import Any

from flask_smorest import Blueprint

from rifqa.accounts.authorization import authorize, get_current_user
from rifqa.accounts.models import User
from rifqa.accounts.schemas import CodeVerificationSchema
from rifqa.core.api import allow_anonymous
from rifqa.core.config import get_config
from rifqa.core.rate_limits import limiter
from rifqa.profiles import contact, service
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
    return service.update_profile(get_current_user(), body)


@blueprint.put("/me/contact")
@limiter.limit(lambda: get_config().verify_code_rate_limit)
@authorize()
@blueprint.arguments(CodeVerificationSchema, as_kwargs=True)
@blueprint.response(200, ProfileSchema)
def change_contact(identifier: str, code: str) -> User:
    """Set the phone or e-mail to `identifier`, with a code from POST /auth/request-code."""
    user = get_current_user()
    contact.change_contact(user, identifier, code)
    return service.load_profile(user)


@blueprint.get("/market")
@allow_anonymous
@blueprint.response(200, MarketSchema)
def get_market() -> dict[str, Any]:
    return service.get_market()
