import pytest

from dev import factories
from rifqa.accounts.models import Role
from rifqa.providers.models import ServiceKind
from tests.support.api import ApiClient
from tests.support.bookings import create_provider_client


@pytest.fixture
def client(service):
    return create_provider_client(service)


@pytest.fixture
def other_client():
    return create_provider_client(factories.create_service())


@pytest.fixture
def new_provider_client():
    return ApiClient(factories.create_user(Role.PROVIDER, name="Sara"))


@pytest.fixture
def stay_service():
    return factories.create_service(factories.create_provider(room_count=2), kind=ServiceKind.STAY)


@pytest.fixture
def boarding_client(stay_service):
    return create_provider_client(stay_service)
