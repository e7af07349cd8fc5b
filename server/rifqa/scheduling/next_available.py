"""Each provider's stored next free time, which search shows on its card."""

from datetime import timedelta
from uuid import UUID

from rifqa.core.clock import get_now
from rifqa.core.config import get_config
from rifqa.core.database import commit, lock_row, run_after_commit
from rifqa.providers.models import Provider, Service
from rifqa.providers.service import list_active_services
from rifqa.scheduling.availability import build_criteria, find_first_free_start

# A provider with no free time is checked this often, as new days enter the bookable range.
RECHECK_INTERVAL = timedelta(hours=6)


def refresh_next_available(provider_id: UUID) -> None:
    provider = lock_row(Provider, provider_id)
    # The shortest service of a kind fits wherever a longer one does.
    shortest_services: dict[str, Service] = {}
    for service in sorted(
        list_active_services(provider.id), key=lambda item: item.duration_minutes
    ):
        shortest_services.setdefault(service.kind, service)
    candidates = [
        (first_start, service.kind)
        for service in shortest_services.values()
        if (first_start := find_first_free_start(build_criteria(provider, service)))
    ]
    start_at, kind = min(candidates, default=(None, None))
    provider.next_available_at = start_at
    provider.next_available_kind = kind
    provider.next_available_expires_at = (
        start_at - get_config().min_booking_lead_time if start_at else get_now() + RECHECK_INTERVAL
    )
    commit()


def refresh_next_available_after_commit(provider_id: UUID) -> None:
    """Refresh in a separate transaction, which keeps the order of row locks."""
    run_after_commit(lambda: refresh_next_available(provider_id))
