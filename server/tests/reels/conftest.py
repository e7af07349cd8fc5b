import pytest

from tests.support.reels import create_client, create_reel


@pytest.fixture
def creator_client():
    """The author of `reel`."""
    return create_client(name="Faisal")


@pytest.fixture
def reel(creator_client):
    return create_reel(creator_client.user)
