"""Adds or changes the phone number or e-mail address with which a user signs in."""

from sqlalchemy.exc import IntegrityError

from rifqa.accounts.codes import consume_code, deliver_text
from rifqa.accounts.identifiers import is_email
from rifqa.accounts.models import User
from rifqa.core.config import get_config
from rifqa.core.database import commit, db, rollback, run_after_commit
from rifqa.core.errors import ConflictError
from rifqa.core.realtime import publish_change
from rifqa.profiles.service import lock_active_user

SUBJECTS = {"en": "Your Rifqa sign-in changed", "ar": "تغيّرت بيانات دخولك إلى رفقة"}
BODIES = {
    "en": "Your Rifqa sign-in details were changed. If this wasn’t you, write to {support_email}.",
    "ar": "تغيّرت بيانات دخولك إلى رفقة. إن لم تكن أنت من غيّرها فراسلنا على {support_email}",
}


def change_contact(user: User, identifier: str, code: str) -> None:
    """The code is verified first, so only the identifier's holder learns that it is in use."""
    lock_active_user(user)
    consume_code(identifier, code)
    attribute = "email" if is_email(identifier) else "phone"
    previous_identifier = getattr(user, attribute)
    setattr(user, attribute, identifier)
    try:
        db.session.flush()
    except IntegrityError:
        rollback()
        raise ConflictError("identifier_taken", "Another account has this identifier.") from None
    if previous_identifier not in (None, identifier):
        body = BODIES[user.language].format(support_email=get_config().support_email)
        run_after_commit(lambda: deliver_text(previous_identifier, SUBJECTS[user.language], body))
    publish_change(user.id, "profile")
    commit()
