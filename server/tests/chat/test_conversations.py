from uuid import uuid4

from dev import factories
from rifqa.accounts.models import Role
from rifqa.chat.conversations import open_conversation
from rifqa.chat.messages import send_message
from tests.support.api import ApiClient, get_error
from tests.support.bookings import create_confirmed_booking
from tests.support.database import record_queries


def create_conversation(owner, body="Hello"):
    conversation = open_conversation(owner, factories.create_service().provider_id).conversation
    send_message(owner, conversation.id, uuid4(), body)
    return conversation


def test_opening_again_returns_the_same_conversation(owner_client, service, conversation_id):
    response = owner_client.post("/conversations", {"providerId": str(service.provider_id)})

    assert response.json["conversation"]["id"] == conversation_id


def test_an_unlisted_provider_cannot_be_contacted(owner_client):
    response = owner_client.post(
        "/conversations", {"providerId": str(factories.create_provider().id)}
    )

    assert get_error(response) == (404, "not_found")


def test_a_conversation_without_messages_is_not_listed(provider_client, conversation_id):
    assert provider_client.get("/conversations").json["items"] == []


def test_a_provider_without_a_listing_has_no_conversations():
    client = ApiClient(factories.create_user(Role.PROVIDER))

    assert client.get("/conversations").json["items"] == []


def test_the_latest_message_moves_its_conversation_to_the_top(clock, owner, owner_client):
    first_conversation = create_conversation(owner, "oldest")
    clock.shift(60)
    create_conversation(owner, "middle")
    clock.shift(60)
    send_message(owner, first_conversation.id, uuid4(), "newest")

    items = owner_client.list_all_pages("/conversations", limit=1)

    assert [item["lastMessage"]["body"] for item in items] == ["newest", "middle"]


def test_the_list_takes_one_query_besides_authentication(owner, owner_client):
    for _ in range(3):
        create_conversation(owner)

    with record_queries() as statements:
        items = owner_client.get("/conversations").json["items"]

    assert (len(items), len(statements)) == (3, 2)


def test_the_earliest_active_booking_is_pinned(owner_client, service, charges, conversation_id):
    create_confirmed_booking(owner_client, service, charges, "2027-01-20T10:00:00+03:00")
    earlier_booking = create_confirmed_booking(owner_client, service, charges)

    detail = owner_client.get(f"/conversations/{conversation_id}").json

    assert detail["currentBooking"]["id"] == earlier_booking["id"]
