"""One-time codes: sending, verification and lockout."""

import logging
import math
import secrets
from dataclasses import dataclass
from datetime import datetime

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert

from rifqa.accounts.identifiers import is_email, is_region_restricted
from rifqa.accounts.models import OneTimeCode, User
from rifqa.adapters.mail import send_email
from rifqa.adapters.registry import get_adapters
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import commit, db
from rifqa.core.errors import RateLimitError, UnauthorizedError, UnavailableError
from rifqa.core.localization import Language
from rifqa.core.tasks import celery, enqueue_after_commit
from rifqa.core.text import normalize_token

logger = logging.getLogger(__name__)

SUBJECTS = {"en": "Your Rifqa code", "ar": "رمز التحقق من رفقة"}
BODIES = {
    "en": "{code} is your Rifqa code. Don’t share it with anyone.",
    "ar": "رمز التحقق من رفقة هو {code}. لا تشاركه مع أحد.",
}


@dataclass(frozen=True)
class SentCode:
    identifier: str
    resend_after_seconds: int
    is_region_restricted: bool


def request_code(identifier: str, language: Language) -> SentCode:
    """Replace the identifier's code. The result does not depend on whether it has an account."""
    resend_interval = get_config().code_resend_interval
    record = lock_code(identifier)
    if record.sent_at:
        reject_until(record.sent_at + resend_interval, "resend_too_soon")
    record.sent_at, record.code_hash = get_now(), None
    is_restricted = is_region_restricted(identifier)
    if is_restricted:
        enqueue_after_commit(send_restricted_code, identifier, language.value)
        commit()
    else:
        send_code(record, language)
    return SentCode(identifier, int(resend_interval.total_seconds()), is_restricted)


def send_code(record: OneTimeCode, language: Language) -> None:
    code = generate_code(record)
    commit()
    try:
        deliver_code(record.identifier, code, language)
    except OSError as error:
        record.code_hash = record.sent_at = None
        commit()
        raise UnavailableError("code_not_sent", "The SMTP or SMS gateway failed.") from error


@celery.task
def send_restricted_code(phone: str, language: str) -> None:
    """Send the requested code only if `phone` has an account that is not suspended.

    This is a task so that the gateway's latency and failures do not reveal the account. A code is
    stored in both cases so that the duration of a verification does not reveal it either.
    """
    record = db.session.get(OneTimeCode, phone, with_for_update=True)
    if record is None or record.sent_at is None or record.code_hash:
        return
    code = generate_code(record)
    has_account = db.session.scalar(
        select(exists().where(User.phone == phone, User.suspended_at.is_(None)))
    )
    commit()
    try:
        if has_account:
            deliver_code(phone, code, language)
    except OSError as error:
        logger.warning("Code was not sent: %s", type(error).__name__)


def generate_code(record: OneTimeCode) -> str:
    """Return a random code, and store its hash in `record`."""
    code = f"{secrets.randbelow(1_000_000):06}"
    record.code_hash = pbkdf2_sha256.hash(code)
    return code


def deliver_code(identifier: str, code: str, language: str) -> None:
    deliver_text(identifier, SUBJECTS[language], BODIES[language].format(code=code))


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
    # DO UPDATE, unlike DO NOTHING, locks and returns an existing row.
    record = db.session.scalars(
        insert(OneTimeCode)
        .values(identifier=identifier)
        .on_conflict_do_update(index_elements=["identifier"], set_={"identifier": identifier})
        .returning(OneTimeCode),
        execution_options={"populate_existing": True},
    ).one()
    if record.last_failed_at:
        lockout_end = record.last_failed_at + config.lockout_duration
        if record.failed_attempt_count >= config.max_code_attempts:
            reject_until(lockout_end, "locked_out")
        if lockout_end <= get_now():
            record.failed_attempt_count = 0
    return record


@celery.task
def delete_expired_codes() -> None:
    """Delete the rows that hold no valid code, resend delay or failed attempt that still counts."""
    config, now = get_config(), get_now()
    sent_before = now - max(config.code_lifetime, config.code_resend_interval)
    failed_before = now - config.lockout_duration
    db.session.execute(
        delete(OneTimeCode).where(
            or_(OneTimeCode.sent_at.is_(None), OneTimeCode.sent_at <= sent_before),
            or_(OneTimeCode.last_failed_at.is_(None), OneTimeCode.last_failed_at <= failed_before),
        )
    )
    commit()


def reject_until(retry_at: datetime, code: str) -> None:
    seconds = math.ceil((retry_at - get_now()).total_seconds())
    if seconds > 0:
        raise RateLimitError(
            code,
            f"Retry after {seconds} seconds.",
            seconds=seconds,
            minutes=math.ceil(seconds / 60),
        )
