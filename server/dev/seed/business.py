from datetime import timedelta

from dev.seed import logins
from rifqa.accounts.service import find_user
from rifqa.business.listing import get_local_date
from rifqa.business.time_off import TimeOffRequest, create_time_off
from rifqa.providers.hours import MINUTES_PER_DAY
from rifqa.providers.service import get_own_provider
from rifqa.scheduling.availability import list_active_resources
from rifqa.scheduling.models import ResourceKind

# After the last seeded booking.
TIME_OFF_DELAY = timedelta(days=30)


def seed_business() -> None:
    add_time_off(logins.CLINIC_PHONE, ResourceKind.STAFF, "Annual leave")
    add_time_off(logins.BOARDING_PHONE, ResourceKind.ROOM, "Repainting")


def add_time_off(phone: str, kind: ResourceKind, reason: str) -> None:
    """Block the provider's last resource of `kind` for three days."""
    user = find_user(phone)
    assert user is not None
    provider = get_own_provider(user)
    resource = [item for item in list_active_resources(provider.id) if item.kind == kind][-1]
    start_date = get_local_date(provider) + TIME_OFF_DELAY
    end_date = start_date + timedelta(days=2)
    create_time_off(
        user, TimeOffRequest(resource.id, start_date, 0, end_date, MINUTES_PER_DAY, reason)
    )
