from datetime import timedelta
from unittest.mock import Mock

import pytest
import socketio as python_socketio
import websocket
from sqlalchemy.exc import OperationalError

from rifqa.accounts import sockets
from rifqa.accounts.service import revoke_sessions
from rifqa.core.database import commit, db
from rifqa.core.realtime import MAX_PACKET_BYTES, get_user_room, socketio
from rifqa.core.redis import SocketMessageQueue
from tests.support.api import ApiClient
from tests.support.bookings import create_paid_booking, perform_action
from tests.support.chat import get_unread_count, send_message
from tests.support.processes import wait_until
from tests.support.sockets import DISCONNECT


def test_a_malformed_token_is_refused(connect_socket):
    assert connect_socket("not-a-token").refusal["code"] == "invalid_token"


def test_react_natives_origin_is_accepted(connect_socket, socket_port, owner_client):
    socket = connect_socket(owner_client.token, origin=f"http://127.0.0.1:{socket_port}")

    assert socket.refusal is None


def test_another_sites_origin_is_refused(connect_socket, owner_client):
    with pytest.raises(websocket.WebSocketBadStatusException):
        connect_socket(owner_client.token, origin="https://example.com")


def test_the_handshake_sends_the_unread_counts(
    connect_socket, owner_socket, provider_client, conversation_id
):
    send_message(owner_socket, conversation_id)

    socket = connect_socket(provider_client.token)

    assert [get_unread_count(socket, kind) for kind in ("chats", "notifications")] == [1, 1]


def test_sign_out_closes_only_that_devices_socket(
    connect_socket, owner, owner_client, owner_socket
):
    other_device = connect_socket(ApiClient(owner).token)

    owner_client.post("/auth/sign-out")

    assert owner_socket.read_until(DISCONNECT) == DISCONNECT
    assert get_unread_count(other_device, "chats") == 0


def test_revoking_sessions_closes_a_socket_on_another_instance(
    monkeypatch, config, owner, owner_socket
):
    other_instance = python_socketio.Server(
        async_mode="threading", client_manager=SocketMessageQueue(config)
    )
    monkeypatch.setattr(socketio, "server", other_instance)

    revoke_sessions(owner.id)
    commit()

    assert owner_socket.read_until(DISCONNECT) == DISCONNECT


def test_an_event_after_the_token_expires_closes_the_socket(clock, owner_socket, conversation_id):
    clock.shift(timedelta(days=91))

    with pytest.raises(ConnectionAbortedError):
        send_message(owner_socket, conversation_id)


@pytest.mark.parametrize("payload", [None, "text", [], {"conversationId": "1"}, {"extra": 1}])
def test_a_malformed_payload_is_refused(payload, owner_socket):
    assert owner_socket.call("message.send", payload)["error"]["code"] == "invalid_input"


def test_an_oversized_packet_closes_the_socket(owner_socket, conversation_id):
    with pytest.raises((ConnectionError, websocket.WebSocketConnectionClosedException)):
        send_message(owner_socket, conversation_id, "a" * MAX_PACKET_BYTES)


def test_the_sixty_first_message_in_a_minute_is_refused(owner_socket, conversation_id):
    replies = [send_message(owner_socket, conversation_id) for _ in range(61)]

    assert replies[59]["result"]["sequence"] == 60
    assert replies[60]["error"]["code"] == "too_many_requests"


def test_an_idle_socket_holds_no_database_connection(
    owner_socket, provider_socket, conversation_id
):
    send_message(owner_socket, conversation_id)
    db.session.remove()

    assert db.engine.pool.checkedout() == 0


def test_an_accepted_booking_is_published_to_its_owner(
    connect_socket, owner_client, provider_client, service, charges
):
    booking = create_paid_booking(owner_client, service, charges)
    socket = connect_socket(owner_client.token)

    perform_action(provider_client, booking, "accept")

    assert any("bookings" in change["tags"] for change in socket.list_events("resource.changed"))
    assert socket.list_events("notification.created")[0]["targetId"] == booking["id"]


def test_a_socket_that_closes_during_a_database_outage_leaves_its_room(
    owner, owner_socket, monkeypatch
):
    outage = OperationalError("UPDATE", {}, ConnectionError())
    monkeypatch.setattr(sockets, "remove_socket", Mock(side_effect=outage))

    owner_socket.close()

    wait_until(lambda: get_user_room(owner.id) not in socketio.server.manager.rooms.get("/", {}))
