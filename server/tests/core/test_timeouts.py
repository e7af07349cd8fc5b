from rifqa.core.redis import SocketMessageQueue
from tests.support.api import get_error


def test_unresponsive_smtp_server_times_out(
    anonymous_client, config, monkeypatch, unresponsive_port
):
    monkeypatch.setattr(config, "mail_port", unresponsive_port)
    monkeypatch.setattr(config, "external_timeout_seconds", 0.1)

    response = anonymous_client.post("/auth/request-code", {"identifier": "noura@example.com"})

    assert get_error(response) == (503, "code_not_sent")


def test_socket_event_to_an_unresponsive_redis_times_out(config, unresponsive_port, caplog):
    update = {"redis_url": f"redis://127.0.0.1:{unresponsive_port}", "redis_timeout_seconds": 0.1}

    SocketMessageQueue(config.model_copy(update=update)).emit("typing", {}, room="user:1")

    assert caplog.messages == ["Socket event was not published: TimeoutError"]
