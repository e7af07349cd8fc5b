from functools import partial
from uuid import UUID, uuid4

import pytest

from dev import factories
from rifqa.chat import messages
from rifqa.chat.models import Message
from rifqa.core.database import commit
from tests.support.api import run_concurrently
from tests.support.chat import build_message, list_messages, send_message
from tests.support.database import count_rows, reload_row
from tests.support.media import create_media, download_file


def test_the_recipient_receives_the_acknowledged_message(
    owner_socket, provider_socket, conversation_id
):
    message = send_message(owner_socket, conversation_id, " مرحبًا ")["result"]

    assert (message["body"], message["type"], message["sequence"]) == ("مرحبًا", "text", 1)
    assert provider_socket.list_events("message.created") == [message]


def test_the_senders_other_device_receives_the_message(
    connect_socket, owner_client, owner_socket, conversation_id
):
    other_device = connect_socket(owner_client.token)

    message = send_message(owner_socket, conversation_id)["result"]

    assert other_device.list_events("message.created") == [message]


def test_a_resent_client_id_gives_one_row_one_event_and_one_notification(
    connect_socket, owner_client, owner_socket, provider_socket, conversation_id
):
    request = build_message(conversation_id)
    sockets = [owner_socket, owner_socket, connect_socket(owner_client.token)]

    replies = [socket.call("message.send", request) for socket in sockets]

    assert len({reply["result"]["id"] for reply in replies}) == count_rows(Message) == 1
    assert len(provider_socket.list_events("message.created")) == 1
    assert len(provider_socket.list_events("notification.created")) == 1


def test_concurrent_sends_of_one_client_id_store_one_row(owner, conversation_id):
    send = partial(messages.send_message, owner, conversation_id, uuid4(), "Hello")

    run_concurrently([send] * 4)

    assert count_rows(Message) == 1


def test_concurrent_senders_get_consecutive_sequence_numbers(
    owner, provider_client, conversation_id
):
    senders = [owner, provider_client.user] * 4

    sent_messages = run_concurrently(
        [partial(messages.send_message, user, conversation_id, uuid4(), "Hi") for user in senders]
    )

    assert sorted(message.sequence for message in sent_messages) == list(range(1, 9))


def test_a_burst_keeps_its_order(owner_client, owner_socket, conversation_id):
    bodies = [str(number) for number in range(15)]

    for body in bodies:
        prefix = owner_socket.send_event("message.send", build_message(conversation_id, body))
    owner_socket.read_until(prefix)

    assert [message["body"] for message in list_messages(owner_client, conversation_id)] == bodies


def test_the_order_ignores_a_clock_that_is_ten_minutes_slow(
    clock, owner_client, provider_client, owner_socket, provider_socket, conversation_id
):
    clock.shift(600)
    send_message(provider_socket, conversation_id, "question")
    clock.shift(-600)
    send_message(owner_socket, conversation_id, "answer")

    for client in (owner_client, provider_client):
        bodies = [message["body"] for message in list_messages(client, conversation_id)]
        assert bodies == ["question", "answer"]


def test_paging_neither_repeats_nor_skips_a_message(owner, owner_client, conversation_id):
    for _ in range(7):
        messages.send_message(owner, conversation_id, uuid4(), "Hello")

    items = owner_client.list_all_pages(f"/conversations/{conversation_id}/messages", limit=3)

    assert [message["sequence"] for message in items] == [7, 6, 5, 4, 3, 2, 1]


@pytest.mark.parametrize("kind", ["photo", "video", "voice"])
def test_the_recipient_downloads_attached_media(
    kind, owner, owner_socket, provider_client, conversation_id
):
    send_message(owner_socket, conversation_id, None, mediaId=str(create_media(owner, kind).id))

    (message,) = list_messages(provider_client, conversation_id)

    assert message["type"] == kind
    assert download_file(message["media"]["url"]).status_code == 200


def test_another_users_media_cannot_be_attached(owner_socket, conversation_id):
    media = create_media(factories.create_user())

    reply = send_message(owner_socket, conversation_id, mediaId=str(media.id))

    assert reply["error"]["fields"] == {"mediaId": {"code": "invalid_media"}}


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("  ", {"code": "required"}),
        ("a" * 4001, {"code": "too_long", "limit": 4000}),
        ("a\x00", {"code": "invalid"}),
        (7, {"code": "invalid"}),
    ],
    ids=["blank", "long", "nul", "number"],
)
def test_an_invalid_body_is_refused(body, expected, owner_socket, conversation_id):
    assert send_message(owner_socket, conversation_id, body)["error"]["fields"] == {
        "body": expected
    }


def test_a_hidden_message_shows_no_content(owner, owner_socket, provider_client, conversation_id):
    reply = send_message(owner_socket, conversation_id, mediaId=str(create_media(owner).id))

    messages.hide_message(reload_row(Message, UUID(reply["result"]["id"])))
    commit()

    (message,) = list_messages(provider_client, conversation_id)
    assert (message["isHidden"], message["body"], message["media"]) == (True, None, None)
    assert provider_client.get("/conversations").json["items"][0]["lastMessage"] == message
    assert provider_client.get("/notifications").json["items"] == []


def test_the_inbox_keeps_only_a_conversations_latest_message(
    owner_socket, provider_client, conversation_id
):
    send_message(owner_socket, conversation_id, "first")
    send_message(owner_socket, conversation_id, "{second}")

    (notification,) = provider_client.get("/notifications").json["items"]

    assert (notification["title"], notification["body"]) == ("Noura", "{second}")


def test_typing_reaches_only_the_peer(owner_socket, provider_socket, conversation_id):
    owner_socket.call("typing", {"conversationId": conversation_id})

    assert provider_socket.list_events("typing") == [{"conversationId": conversation_id}]
    assert owner_socket.list_events("typing") == []
