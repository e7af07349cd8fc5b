from typing import Any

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
def request_code(identifier: str) -> dict[str, Any]:
    codes.send_code(identifier, get_request_language())
    resend_after_seconds = get_config().code_resend_interval.total_seconds()
    return {"identifier": identifier, "resend_after_seconds": resend_after_seconds}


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
