"""Users and their sessions."""

from dataclasses import dataclass
from uuid import UUID

from flask_jwt_extended import create_access_token
from sqlalchemy import ColumnElement, bindparam, delete, func, select, update

from rifqa.accounts.codes import consume_code
from rifqa.accounts.identifiers import is_email
from rifqa.accounts.models import User, UserSession
from rifqa.core.config import get_config
from rifqa.core.database import commit, db, insert_row
from rifqa.core.errors import ForbiddenError, UnauthorizedError
from rifqa.core.localization import Language, get_request_language
from rifqa.core.realtime import close_sockets

# Built once, because every request runs it.
SELECT_SESSION_USER = (
    select(User).join(UserSession).where(UserSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class SignInResult:
    token: str
    user: User


def sign_in(identifier: str, code: str, language: Language | None) -> SignInResult:
    """Start a session. `language`, the app's, becomes that of the user's e-mail and SMS."""
    consume_code(identifier, code)
    user = find_user(identifier) or create_user(identifier, get_request_language())
    if user.suspended_at:
        raise ForbiddenError("account_suspended", "A moderator suspended this account.")
    if user.is_closing:
        raise ForbiddenError("account_closing", "The account's deletion awaits a bank transfer.")
    user.language = language or user.language
    token = create_session(user)
    commit()
    return SignInResult(token, user)


def find_user(identifier: str) -> User | None:
    column = User.email if is_email(identifier) else User.phone
    return db.session.scalar(select(User).where(column == identifier))


def create_user(identifier: str, language: Language) -> User:
    contact = {"email" if is_email(identifier) else "phone": identifier}
    return insert_row(User(language=language, **contact))


def create_session(user: User) -> str:
    """Return the token of a new session. Its subject is the session id."""
    session = insert_row(UserSession(user_id=user.id))
    return str(create_access_token(str(session.id), expires_delta=get_config().session_lifetime))


def find_session_user(session_id: UUID) -> User | None:
    return db.session.scalar(SELECT_SESSION_USER, {"session_id": session_id})


def add_socket(session_id: UUID, socket_id: str) -> None:
    """Record an open socket, or raise if the session was revoked since it was authenticated."""
    updated_id = db.session.scalar(
        update(UserSession)
        .where(UserSession.id == session_id)
        .values(socket_ids=func.array_append(UserSession.socket_ids, socket_id))
        .returning(UserSession.id)
    )
    if updated_id is None:
        raise UnauthorizedError("invalid_token", "The token's session was revoked.")


def remove_socket(session_id: UUID, socket_id: str) -> None:
    db.session.execute(
        update(UserSession)
        .where(UserSession.id == session_id)
        .values(socket_ids=func.array_remove(UserSession.socket_ids, socket_id))
    )
    commit()


def sign_out(session_id: UUID) -> None:
    delete_sessions(UserSession.id == session_id)
    commit()


def revoke_sessions(user_id: UUID) -> None:
    """End the user's sessions and close their sockets. The caller commits."""
    delete_sessions(UserSession.user_id == user_id)


def delete_sessions(condition: ColumnElement[bool]) -> None:
    statement = delete(UserSession).where(condition).returning(UserSession.socket_ids)
    for socket_ids in db.session.scalars(statement):
        close_sockets(socket_ids)
