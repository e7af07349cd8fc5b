from threading import Thread

import pytest
from werkzeug.serving import make_server

from tests.support.sockets import SocketClient


@pytest.fixture(scope="package")
def socket_port(app):
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield server.server_port
    server.shutdown()


@pytest.fixture
def connect_socket(socket_port):
    """`connect_socket(token)` opens a real WebSocket to the app."""
    sockets = []

    def connect(token, **options):
        sockets.append(SocketClient(socket_port, token, **options))
        return sockets[-1]

    yield connect
    for socket in sockets:
        socket.close()


@pytest.fixture
def owner_socket(connect_socket, owner_client):
    return connect_socket(owner_client.token)


@pytest.fixture
def provider_socket(connect_socket, provider_client):
    return connect_socket(provider_client.token)


@pytest.fixture
def conversation_id(owner_client, service):
    response = owner_client.post("/conversations", {"providerId": str(service.provider_id)})
    return response.json["conversation"]["id"]
