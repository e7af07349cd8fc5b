import pytest

from dev import factories, shop_factories
from rifqa.accounts.models import Role
from rifqa.core.clock import get_now
from rifqa.core.database import commit
from tests.support.api import ApiClient, get_error
from tests.support.bookings import create_confirmed_booking, create_provider_client, perform_action
from tests.support.chat import build_message, send_message
from tests.support.media import create_media, download_file
from tests.support.orders import create_card_order


@pytest.fixture(params=[Role.OWNER, Role.PROVIDER])
def outsider(request):
    if request.param == Role.OWNER:
        return ApiClient(factories.create_user())
    return create_provider_client(factories.create_service())


@pytest.fixture
def photo(owner, owner_socket, conversation_id):
    media_id = str(create_media(owner).id)
    return send_message(owner_socket, conversation_id, mediaId=media_id)["result"]["media"]


def test_an_outsider_reads_nothing_over_http(outsider, photo, conversation_id):
    paths = [
        f"/conversations/{conversation_id}",
        f"/conversations/{conversation_id}/messages",
        f"/media/{photo['id']}",
    ]

    assert [outsider.get(path).status_code for path in paths] == [404, 404, 404]
    assert outsider.get("/conversations").json["items"] == []


def test_a_moderator_cannot_read_a_conversation(photo, conversation_id):
    moderator = ApiClient(factories.create_user(Role.MODERATOR))

    assert moderator.get(f"/conversations/{conversation_id}/messages").status_code == 403


def test_chat_media_is_not_served_without_its_signature(photo):
    response = download_file(photo["url"].partition("?")[0])

    assert response.status_code in (403, 404, 422)


def test_an_outsider_cannot_obtain_media_by_sending_its_id(connect_socket, photo, service):
    outsider = ApiClient(factories.create_user())
    detail = outsider.post("/conversations", {"providerId": str(service.provider_id)}).json

    reply = send_message(
        connect_socket(outsider.token), detail["conversation"]["id"], mediaId=photo["id"]
    )

    assert reply["error"]["code"] == "invalid_input"


def test_an_outsiders_events_are_refused(connect_socket, outsider, photo, conversation_id):
    socket = connect_socket(outsider.token)
    receipt = {"conversationId": conversation_id, "sequence": 1}

    replies = [
        socket.call("message.send", build_message(conversation_id)),
        socket.call("message.delivered", receipt),
        socket.call("message.read", receipt),
        socket.call("typing", {"conversationId": conversation_id}),
    ]

    assert [reply["error"]["code"] for reply in replies] == ["not_found"] * 4


def test_an_outsider_receives_no_message(connect_socket, outsider, owner_socket, conversation_id):
    socket = connect_socket(outsider.token)

    send_message(owner_socket, conversation_id)

    assert socket.list_events("message.created") == []


def test_a_block_stops_messages_in_both_directions(
    owner, provider_client, owner_socket, provider_socket, conversation_id
):
    provider_client.put(f"/blocks/{owner.id}")

    for socket in (owner_socket, provider_socket):
        assert send_message(socket, conversation_id)["error"]["code"] == "conversation_blocked"


def test_a_block_stops_typing(
    owner, provider_client, owner_socket, provider_socket, conversation_id
):
    provider_client.put(f"/blocks/{owner.id}")

    owner_socket.call("typing", {"conversationId": conversation_id})

    assert provider_socket.list_events("typing") == []


def test_a_block_is_suspended_until_the_booking_ends(
    owner, owner_client, provider_client, service, charges, owner_socket, conversation_id
):
    booking = create_confirmed_booking(owner_client, service, charges)
    provider_client.put(f"/blocks/{owner.id}")
    assert "result" in send_message(owner_socket, conversation_id)

    perform_action(owner_client, booking, "cancel")

    assert send_message(owner_socket, conversation_id)["error"]["code"] == "conversation_blocked"


def test_a_block_is_suspended_during_an_order(
    owner, owner_client, provider_client, service, charges, owner_socket, conversation_id
):
    create_card_order(owner_client, shop_factories.create_product(service.provider), charges)
    provider_client.put(f"/blocks/{owner.id}")

    assert "result" in send_message(owner_socket, conversation_id)


@pytest.mark.parametrize("column", ["deleted_at", "suspended_at"])
def test_a_closed_account_receives_no_message(column, owner, provider_socket, conversation_id):
    setattr(owner, column, get_now())
    commit()

    assert send_message(provider_socket, conversation_id)["error"]["code"] == "peer_unavailable"


def test_a_provider_cannot_contact_a_stranger(owner, provider_client):
    response = provider_client.post("/conversations", {"ownerId": str(owner.id)})

    assert get_error(response) == (404, "not_found")


def test_a_provider_can_contact_a_customer(owner, owner_client, provider_client, service, charges):
    create_confirmed_booking(owner_client, service, charges)

    assert provider_client.post("/conversations", {"ownerId": str(owner.id)}).status_code == 200
