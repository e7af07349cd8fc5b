"""Bearer-token authentication and role checks for routes."""

from collections.abc import Callable
from functools import lru_cache, wraps
from typing import Any, cast
from uuid import UUID

import flask_jwt_extended
from flask import Flask, g, request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from rifqa.accounts.models import Role, User
from rifqa.accounts.service import find_session_user
from rifqa.core.api import ViewT, document_operation
from rifqa.core.clock import get_now
from rifqa.core.errors import ForbiddenError, UnauthorizedError


def configure_tokens(app: Flask) -> None:
    flask_jwt_extended.JWTManager(app)


@lru_cache(maxsize=4096)
def verify_token(token: str) -> tuple[UUID, int]:
    """Return the session id and the expiry timestamp. Cached: a token's claims never change."""
    try:
        claims = flask_jwt_extended.decode_token(token)
    except (PyJWTError, JWTExtendedException):
        raise UnauthorizedError(
            "invalid_token", "The token is missing, malformed or expired."
        ) from None
    return UUID(claims["sub"]), claims["exp"]


def authenticate(token: str | None) -> tuple[UUID, User]:
    """Return the session id and the user of `token`, or raise UnauthorizedError."""
    session_id, expires_at = verify_token(token or "")
    if expires_at <= get_now().timestamp():
        raise UnauthorizedError("invalid_token", "The token has expired.")
    user = find_session_user(session_id)
    if user is None:
        raise UnauthorizedError("invalid_token", "The token's session was revoked.")
    return session_id, user


def get_bearer_token() -> str | None:
    """Avoids `request.authorization`, which raises on non-ASCII Basic credentials."""
    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    return token if scheme.lower() == "bearer" else None


def authorize(*roles: Role) -> Callable[[ViewT], ViewT]:
    """Require a signed-in user with one of `roles`, or any signed-in user if `roles` is empty."""

    def decorate(view: ViewT) -> ViewT:
        @wraps(view)
        def check_access(*args: Any, **kwargs: Any) -> Any:
            g.session_id, g.user = authenticate(get_bearer_token())
            if roles and g.user.role not in roles:
                raise ForbiddenError("forbidden", f"The role must be one of: {', '.join(roles)}.")
            return view(*args, **kwargs)

        return document_operation(cast(ViewT, check_access), security=[{"bearer": []}])

    return decorate


def get_current_user() -> User:
    return cast(User, g.user)


def get_current_session_id() -> UUID:
    return cast(UUID, g.session_id)
