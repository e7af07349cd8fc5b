import pytest

from rifqa.accounts.models import Role
from tests.support.reels import create_client, create_comment, create_reel


@pytest.fixture
def moderator_client():
    return create_client(Role.MODERATOR)


@pytest.fixture
def reel():
    return create_reel(caption="Bath time")


@pytest.fixture
def comment(reel):
    return create_comment(reel, body="Buy followers")
