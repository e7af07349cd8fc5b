"""A blocking Socket.IO client. Flask-SocketIO's test client refuses a server with a queue."""

import json
from itertools import count

import websocket

TIMEOUT_SECONDS = 60
# Engine.IO and Socket.IO packet prefixes.
CONNECT, DISCONNECT, EVENT, ACKNOWLEDGEMENT, CONNECT_ERROR = "40", "41", "42", "43", "44"
CLOSE, PING, PONG = "1", "2", "3"


class SocketClient:
    """Connects with `token`. `refusal` is the error body of a refused handshake, or None."""

    def __init__(self, port, token, origin=None):
        self.connection = websocket.create_connection(
            f"ws://127.0.0.1:{port}/socket.io/?EIO=4&transport=websocket",
            origin=origin,
            timeout=TIMEOUT_SECONDS,
        )
        self.events = []
        self.acknowledgement_ids = count(1)
        self.connection.recv()
        self.connection.send(CONNECT + json.dumps({"token": token}))
        packet = self.read_until(CONNECT, CONNECT_ERROR)
        self.refusal = json.loads(packet[2:])["data"] if packet[:2] == CONNECT_ERROR else None

    def send_event(self, event, payload):
        """Send without waiting, and return the prefix of the acknowledgement."""
        acknowledgement_id = next(self.acknowledgement_ids)
        self.connection.send(f"{EVENT}{acknowledgement_id}{json.dumps([event, payload])}")
        return f"{ACKNOWLEDGEMENT}{acknowledgement_id}["

    def call(self, event, payload):
        """Send `event` and return its acknowledgement."""
        packet = self.read_until(self.send_event(event, payload))
        return json.loads(packet[packet.index("[") :])[0]

    def list_events(self, name):
        """Return the payloads of the `name` events that the server has sent so far."""
        # The server answers in order, so this reply follows every event already sent.
        self.call("typing", None)
        return [payload for event, payload in self.events if event == name]

    def read_until(self, *prefixes):
        while not (packet := self.connection.recv()).startswith(prefixes):
            if packet.startswith(EVENT):
                self.events.append(json.loads(packet[2:]))
            elif packet == PING:
                self.connection.send(PONG)
            elif packet in ("", CLOSE, DISCONNECT):
                raise ConnectionAbortedError("The server closed the socket.")
        return packet

    def close(self):
        self.connection.close(timeout=0.1)
