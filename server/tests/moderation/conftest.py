import pytest

from dev import factories
from rifqa.accounts.models import Role
from tests.support.api import ApiClient


@pytest.fixture
def console():
    """A moderator's client."""
    return ApiClient(factories.create_user(Role.MODERATOR, name="Huda"))


@pytest.fixture
def pet(owner):
    return factories.create_pet(owner)
