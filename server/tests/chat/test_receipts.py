import pytest

from tests.support.chat import get_unread_count, list_messages, send_message, send_receipt
from tests.support.media import create_media


@pytest.fixture
def voice_message(owner, owner_socket, provider_socket, conversation_id):
    media = create_media(owner, "voice")
    return send_message(owner_socket, conversation_id, None, mediaId=str(media.id))["result"]


def list_receipts(socket, event):
    return [receipt["sequences"] for receipt in socket.list_events(event)]


@pytest.mark.parametrize("event", ["message.delivered", "message.read"])
def test_a_receipt_covers_the_messages_up_to_its_sequence_number(
    event, owner_socket, provider_socket, conversation_id
):
    for _ in range(3):
        send_message(owner_socket, conversation_id)

    send_receipt(provider_socket, event, conversation_id, 2)

    assert list_receipts(owner_socket, event) == [[1, 2]]


def test_a_repeated_receipt_is_not_published(owner_socket, provider_socket, conversation_id):
    send_message(owner_socket, conversation_id)

    send_receipt(provider_socket, "message.read", conversation_id, 1)
    send_receipt(provider_socket, "message.read", conversation_id, 1)

    assert list_receipts(owner_socket, "message.read") == [[1]]


def test_a_waiting_message_is_delivered_when_the_recipient_connects(
    connect_socket, owner_socket, provider_client, conversation_id
):
    send_message(owner_socket, conversation_id)

    connect_socket(provider_client.token)

    assert list_receipts(owner_socket, "message.delivered") == [[1]]


def test_a_sender_cannot_mark_their_own_message(owner_client, owner_socket, conversation_id):
    send_message(owner_socket, conversation_id)

    send_receipt(owner_socket, "message.read", conversation_id, 1, isPlayed=True)

    (message,) = list_messages(owner_client, conversation_id)
    assert (message["deliveredAt"], message["readAt"]) == (None, None)


def test_a_viewed_voice_message_is_not_read(
    voice_message, owner_socket, provider_socket, conversation_id
):
    send_receipt(provider_socket, "message.read", conversation_id, 1)

    assert list_receipts(owner_socket, "message.read") == []
    assert get_unread_count(provider_socket, "chats") == 0


def test_a_played_voice_message_is_read(
    voice_message, owner_socket, provider_socket, conversation_id
):
    send_receipt(provider_socket, "message.read", conversation_id, 1)
    send_receipt(provider_socket, "message.read", conversation_id, 1, isPlayed=True)

    assert list_receipts(owner_socket, "message.read") == [[1]]


def test_the_badge_counts_conversations_and_a_row_counts_messages(
    owner_socket, provider_client, provider_socket, conversation_id
):
    send_message(owner_socket, conversation_id)
    send_message(owner_socket, conversation_id)

    assert get_unread_count(provider_socket, "chats") == 1
    assert provider_client.get("/conversations").json["items"][0]["unreadCount"] == 2


def test_viewing_a_conversation_reads_its_notification(
    owner_socket, provider_socket, conversation_id
):
    send_message(owner_socket, conversation_id)
    assert get_unread_count(provider_socket, "notifications") == 1

    send_receipt(provider_socket, "message.read", conversation_id, 1)

    assert get_unread_count(provider_socket, "notifications") == 0
