"""The owner's socket is on the first API instance, and the provider's on the second."""

from urllib.parse import urlsplit

import pytest
from redis import Redis
from websocket import WebSocketConnectionClosedException

from tests.support.bookings import get_booking, perform_action
from tests.support.breakpoints import pause_notification_inserts, wait_for_paused_transaction
from tests.support.chat import build_message, list_messages, send_message
from tests.support.http_client import pay_on_checkout_page
from tests.support.processes import wait_until
from tests.support.sockets import SocketClient

pytestmark = pytest.mark.xdist_group("faults")

CLOSED_SOCKET_ERRORS = (ConnectionError, WebSocketConnectionClosedException)


@pytest.fixture
def conversation_id(owner_client, service):
    response = owner_client.post("/conversations", {"providerId": str(service.provider_id)})
    return response.json["conversation"]["id"]


@pytest.fixture
def connect():
    sockets = []

    def connect(client):
        sockets.append(SocketClient(urlsplit(client.url).port, client.token))
        assert sockets[-1].refusal is None
        return sockets[-1]

    yield connect
    for socket in sockets:
        socket.close()


@pytest.fixture(autouse=True)
def subscribed_instances(app_context, deployment, connect, owner_client, provider_client):
    """An instance subscribes to Redis at its first socket, and again after an outage."""
    connect(owner_client)
    connect(provider_client)
    wait_for_subscriptions(deployment)


def wait_for_subscriptions(deployment):
    with Redis.from_url(deployment.variables["REDIS_URL"]) as redis:
        wait_until(lambda: redis.pubsub_numsub("rifqa:socket")[0][1] == 2)


def count_lost_subscriptions(process):
    return process.read_log().count("Socket subscription was lost")


def wait_for_bodies(socket):
    """Return the texts of the messages that `socket` received, once there is one."""
    messages = wait_until(lambda: socket.list_events("message.created"))
    return [message["body"] for message in messages]


def list_bodies(client, conversation_id):
    return [message["body"] for message in list_messages(client, conversation_id)]


def wait_until_closed(socket):
    def is_closed():
        try:
            socket.call("typing", None)
        except CLOSED_SOCKET_ERRORS:
            return True
        return False

    wait_until(is_closed)


def test_message_resent_after_an_api_crash_is_delivered_once(
    deployment, connect, owner_client, provider_client, conversation_id
):
    message = build_message(conversation_id)
    sender = connect(owner_client)
    with pause_notification_inserts():
        sender.send_event("message.send", message)
        wait_for_paused_transaction()
        deployment.api.restart()
    wait_until_closed(sender)
    recipient = connect(provider_client)

    acknowledgement = connect(owner_client).call("message.send", message)

    assert acknowledgement["result"]["sequence"] == 1
    assert wait_for_bodies(recipient) == ["Hello"]
    assert list_bodies(provider_client, conversation_id) == ["Hello"]


def test_message_resent_after_a_dropped_database_connection_is_delivered_once(
    deployment, connect, owner_client, provider_client, conversation_id
):
    message = build_message(conversation_id)
    sender, recipient = connect(owner_client), connect(provider_client)
    with pause_notification_inserts():
        acknowledgement_prefix = sender.send_event("message.send", message)
        wait_for_paused_transaction()
        deployment.interrupt("database")
    assert "service_unavailable" in sender.read_until(acknowledgement_prefix)

    acknowledgement = sender.call("message.send", message)

    assert acknowledgement["result"]["sequence"] == 1
    assert wait_for_bodies(recipient) == ["Hello"]
    assert list_bodies(provider_client, conversation_id) == ["Hello"]


def test_message_sent_while_the_recipients_instance_is_down_is_in_the_history(
    deployment, connect, owner_client, provider_client, conversation_id
):
    deployment.second_api.kill()
    send_message(connect(owner_client), conversation_id)

    deployment.second_api.restart()

    assert list_bodies(provider_client, conversation_id) == ["Hello"]


def test_socket_connects_and_sends_while_redis_is_down(
    deployment, connect, owner_client, provider_client, conversation_id
):
    deployment.redis.kill()

    acknowledgement = send_message(connect(owner_client), conversation_id)

    assert acknowledgement["result"]["body"] == "Hello"
    assert list_bodies(provider_client, conversation_id) == ["Hello"]


def test_socket_that_missed_a_message_in_a_redis_outage_is_closed_so_that_the_app_refetches(
    deployment, connect, owner_client, provider_client, conversation_id
):
    sender, recipient = connect(owner_client), connect(provider_client)
    deployment.redis.kill()
    send_message(sender, conversation_id)
    assert recipient.list_events("message.created") == []

    deployment.redis.restart()

    wait_until_closed(recipient)
    assert list_bodies(provider_client, conversation_id) == ["Hello"]


def test_live_delivery_across_instances_resumes_after_a_redis_restart(
    deployment, connect, owner_client, provider_client, conversation_id
):
    deployment.redis.restart()
    wait_for_subscriptions(deployment)
    recipient = connect(provider_client)

    send_message(connect(owner_client), conversation_id)

    assert wait_for_bodies(recipient) == ["Hello"]


def test_event_from_the_worker_reaches_a_socket_after_a_redis_restart(
    deployment, connect, owner_client, card_request
):
    booking = owner_client.post("/bookings", card_request).json["booking"]
    pay_on_checkout_page(booking)
    get_booking(owner_client, booking)
    deployment.redis.restart()
    wait_for_subscriptions(deployment)
    socket = connect(owner_client)

    perform_action(owner_client, booking, "cancel_request")

    events = wait_until(lambda: socket.list_events("notification.created"))
    assert [event["title"] for event in events] == ["Refund sent"]


def test_unresponsive_redis_is_treated_as_an_outage(
    deployment, connect, owner_client, conversation_id
):
    socket = connect(owner_client)
    loss_count = count_lost_subscriptions(deployment.api)

    with deployment.redis.suspend():
        acknowledgement = send_message(socket, conversation_id)
        wait_until(lambda: count_lost_subscriptions(deployment.api) > loss_count)

    assert acknowledgement["result"]["body"] == "Hello"
    wait_until_closed(socket)


def test_socket_rate_limit_holds_while_redis_is_down(
    deployment, connect, owner_client, conversation_id
):
    socket = connect(owner_client)
    deployment.redis.kill()

    replies = [socket.call("typing", {"conversationId": conversation_id}) for _ in range(61)]

    assert replies[:60] == [{"result": None}] * 60
    assert replies[60]["error"]["code"] == "too_many_requests"
