from flask_smorest import Blueprint

from rifqa.accounts import codes, service
from rifqa.accounts.authorization import authorize, get_current_session_id
from rifqa.accounts.schemas import (
    CodeRequestSchema,
    SentCodeSchema,
    SessionSchema,
    SignInSchema,
)
from rifqa.core.api import allow_anonymous
from rifqa.core.config import get_config
from rifqa.core.localization import Language, get_request_language
from rifqa.core.rate_limits import limiter

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/request-code")
@limiter.limit(lambda: get_config().request_code_rate_limit)
@allow_anonymous
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(200, SentCodeSchema)
def request_code(identifier: str) -> codes.SentCode:
    """With `isRegionRestricted`, the code is sent only if the number already has an account."""
    return codes.request_code(identifier, get_request_language())


@blueprint.post("/auth/verify")
@limiter.limit(lambda: get_config().verify_code_rate_limit)
@allow_anonymous
@blueprint.arguments(SignInSchema, as_kwargs=True)
@blueprint.response(200, SessionSchema)
def verify_code(identifier: str, code: str, language: Language | None) -> service.SignInResult:
    return service.sign_in(identifier, code, language)


@blueprint.post("/auth/sign-out")
@authorize()
@blueprint.response(204)
def sign_out() -> None:
    service.sign_out(get_current_session_id())
