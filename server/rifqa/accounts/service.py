"""Users and their sessions."""

from dataclasses import dataclass
from uuid import UUID

from flask_jwt_extended import create_access_token
from sqlalchemy import delete, select

from rifqa.accounts.codes import consume_code
from rifqa.accounts.identifiers import is_email
from rifqa.accounts.models import User, UserSession
from rifqa.core.config import get_config
from rifqa.core.database import commit, db, insert_row
from rifqa.core.errors import ForbiddenError
from rifqa.core.localization import Language


@dataclass(frozen=True)
class SignInResult:
    token: str
    user: User


def sign_in(identifier: str, code: str, language: Language) -> SignInResult:
    consume_code(identifier, code)
    user = find_user(identifier) or create_user(identifier, language)
    if user.suspended_at:
        raise ForbiddenError("account_suspended", "A moderator suspended this account.")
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
    return db.session.scalar(select(User).join(UserSession).where(UserSession.id == session_id))


def sign_out(session_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    commit()


def revoke_sessions(user_id: UUID) -> None:
    db.session.execute(delete(UserSession).where(UserSession.user_id == user_id))
