from dev import factories
from dev.factories import RIYADH
from tests.support.api import ApiClient


def test_repeated_add_lists_the_favorite_once(owner_client):
    provider_id = str(factories.create_service().provider_id)
    for _ in range(2):
        owner_client.put(f"/favorites/{provider_id}")

    assert [card["id"] for card in owner_client.get("/favorites").json["items"]] == [provider_id]


def test_removed_favorite_leaves_the_list(owner_client):
    path = f"/favorites/{factories.create_service().provider_id}"
    owner_client.put(path)

    owner_client.delete(path)

    assert owner_client.get("/favorites").json["items"] == []


def test_search_marks_only_the_users_own_favorite(owner_client):
    owner_client.put(f"/favorites/{factories.create_service().provider_id}")
    clients = [owner_client, ApiClient(factories.create_user())]

    cards = [client.get("/providers", query=RIYADH).json["items"][0] for client in clients]

    assert [card["isFavorite"] for card in cards] == [True, False]
