"""One-time codes: sending, verification and lockout."""

import math
import secrets
from datetime import datetime

from passlib.hash import pbkdf2_sha256
from sqlalchemy.dialects.postgresql import insert

from rifqa.accounts.identifiers import is_email
from rifqa.accounts.models import OneTimeCode
from rifqa.adapters.mail import send_email
from rifqa.adapters.registry import get_adapters
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import commit, db
from rifqa.core.errors import RateLimitError, UnauthorizedError, UnavailableError
from rifqa.core.localization import Language
from rifqa.core.text import normalize_token

SUBJECTS = {"en": "Your Rifqa code", "ar": "رمز التحقق من رفقة"}
BODIES = {
    "en": "{code} is your Rifqa code. Don’t share it with anyone.",
    "ar": "رمز التحقق من رفقة هو {code}. لا تشاركه مع أحد.",
}


def send_code(identifier: str, language: Language) -> None:
    record = lock_code(identifier)
    if record.sent_at:
        reject_until(record.sent_at + get_config().code_resend_interval, "resend_too_soon")
    code = f"{secrets.randbelow(1_000_000):06}"
    record.code_hash = pbkdf2_sha256.hash(code)
    record.sent_at = get_now()
    commit()

    try:
        deliver_text(identifier, SUBJECTS[language], BODIES[language].format(code=code))
    except OSError as error:
        record.code_hash = record.sent_at = None
        commit()
        raise UnavailableError("code_not_sent", "The SMTP or SMS gateway failed.") from error


def deliver_text(identifier: str, subject: str, body: str) -> None:
    """Send an e-mail or an SMS, depending on `identifier`. Raise OSError on failure."""
    sms_sender = get_adapters().sms_sender
    if is_email(identifier):
        send_email(identifier, subject, body)
    elif sms_sender:
        sms_sender.send(identifier, body)
    else:
        raise ConnectionError("SMS_GATEWAY_URL is not set.")


def consume_code(identifier: str, code: str) -> None:
    """Use up the code in the current transaction, or commit a failed attempt and raise."""
    record = lock_code(identifier)
    is_current = record.sent_at and get_now() < record.sent_at + get_config().code_lifetime
    if (
        is_current
        and record.code_hash
        and pbkdf2_sha256.verify(normalize_token(code), record.code_hash)
    ):
        record.code_hash = record.sent_at = record.last_failed_at = None
        record.failed_attempt_count = 0
        return
    record.failed_attempt_count += 1
    record.last_failed_at = get_now()
    commit()
    raise UnauthorizedError("invalid_code", "The code is wrong, expired or already used.")


def lock_code(identifier: str) -> OneTimeCode:
    """Lock the identifier's row, so that concurrent attempts are counted one at a time."""
    config = get_config()
    db.session.execute(insert(OneTimeCode).values(identifier=identifier).on_conflict_do_nothing())
    record = db.session.get_one(
        OneTimeCode, identifier, with_for_update=True, populate_existing=True
    )
    if record.last_failed_at:
        lockout_end = record.last_failed_at + config.lockout_duration
        if record.failed_attempt_count >= config.max_code_attempts:
            reject_until(lockout_end, "locked_out")
        if lockout_end <= get_now():
            record.failed_attempt_count = 0
    return record


def reject_until(retry_at: datetime, code: str) -> None:
    seconds = math.ceil((retry_at - get_now()).total_seconds())
    if seconds > 0:
        raise RateLimitError(
            code,
            f"Retry after {seconds} seconds.",
            seconds=seconds,
            minutes=math.ceil(seconds / 60),
        )
