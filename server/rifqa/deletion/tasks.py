from sqlalchemy import select

from rifqa.accounts.models import User
from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.tasks import celery, process_each
from rifqa.deletion.purge import purge_account


@celery.task
def purge_deleted_accounts() -> None:
    is_due = User.deleted_at <= get_now() - get_config().account_purge_delay
    # An account that still has an identifier is closing, and may yet be reactivated.
    is_erased = User.phone.is_(None) & User.email.is_(None)
    process_each(select(User.id).where(is_due, is_erased, User.purged_at.is_(None)), purge_account)
