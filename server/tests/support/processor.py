"""A processor whose calls fail on demand, with the errors of the real HTTP client."""

import socket
from collections import defaultdict, deque
from contextlib import contextmanager
from dataclasses import dataclass

from dev.stand_ins.processor import start_http_server
from rifqa.adapters.payment_processor import HttpPaymentProcessor

OPERATIONS = ("create_charge", "get_charge", "refund_charge")


@dataclass(frozen=True)
class Fault:
    error: str
    # True when the processor performs the operation and only its response is lost.
    is_applied: bool

    def __str__(self):
        return f"{self.error}-{'after' if self.is_applied else 'before'}-acting"


FAULTS = [Fault(error, is_applied) for error in ("timeout", "500") for is_applied in (False, True)]
SERVER_ERROR = Fault("500", is_applied=False)
LOST_RESPONSE = Fault("timeout", is_applied=True)


def respond_with_server_error(_environ, start_response):
    start_response("500 Internal Server Error", [("Content-Length", "0")])
    return []


@contextmanager
def start_failing_servers():
    """Yield a client for each error: one to a server that returns 500, one to a silent socket."""
    error_server = start_http_server(respond_with_server_error, "127.0.0.1", 0)
    with socket.create_server(("127.0.0.1", 0)) as silent_socket:
        silent_port = silent_socket.getsockname()[1]
        yield {
            "500": HttpPaymentProcessor(f"http://127.0.0.1:{error_server.server_port}", None, 10),
            "timeout": HttpPaymentProcessor(f"http://127.0.0.1:{silent_port}", None, 0.01),
        }
    error_server.shutdown()


class FaultyProcessor:
    def __init__(self, processor, failing_clients):
        self.processor = processor
        self.failing_clients = failing_clients
        self.faults = defaultdict(deque)

    def fail_next(self, operation, fault, call_count=1):
        self.faults[operation].extend([fault] * call_count)

    def clear_faults(self):
        self.faults.clear()

    def call(self, operation, *args, **kwargs):
        client = self.processor
        if self.faults[operation]:
            fault = self.faults[operation].popleft()
            if fault.is_applied:
                getattr(client, operation)(*args, **kwargs)
            client = self.failing_clients[fault.error]
        return getattr(client, operation)(*args, **kwargs)

    def create_charge(self, **kwargs):
        return self.call("create_charge", **kwargs)

    def get_charge(self, reference):
        return self.call("get_charge", reference)

    def refund_charge(self, reference, **kwargs):
        return self.call("refund_charge", reference, **kwargs)
