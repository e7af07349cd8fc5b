from sqlalchemy import select

from rifqa.core.clock import get_now
from rifqa.core.tasks import celery, process_each
from rifqa.providers.models import Provider
from rifqa.scheduling.next_available import refresh_next_available


@celery.task
def refresh_expired_availability() -> None:
    process_each(
        select(Provider.id).where(
            Provider.is_listed, Provider.next_available_expires_at <= get_now()
        ),
        refresh_next_available,
    )
