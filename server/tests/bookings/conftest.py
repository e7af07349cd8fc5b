"""The bookings start on 12 January at 17:30 and last 30 minutes. Their total is 205.00."""

import pytest

from tests.support.bookings import (
    create_confirmed_booking,
    create_paid_booking,
)


@pytest.fixture
def pending_booking(owner_client, service, charges):
    return create_paid_booking(owner_client, service, charges)


@pytest.fixture
def confirmed_booking(owner_client, service, charges):
    return create_confirmed_booking(owner_client, service, charges)
