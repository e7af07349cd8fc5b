"""A client of a running deployment, with the interface of ApiClient."""

from datetime import timedelta
from http import HTTPStatus

import requests
from flask import Response

from rifqa.core.clock import get_now
from tests.support.api import ApiClient
from tests.support.processes import TIMEOUT_SECONDS


class HttpClient(ApiClient):
    """A request whose connection fails gets a 502 response, as it would from a reverse proxy."""

    def __init__(self, port, user=None):
        self.url = f"http://127.0.0.1:{port}"
        self.user = user
        self.token = None

    def send(self, method, path, json=None, *, query=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        options |= {"json": json, "params": query, "headers": headers, "timeout": TIMEOUT_SECONDS}
        try:
            response = requests.request(method, self.url + path, **options)
        except requests.ConnectionError:
            return Response(status=HTTPStatus.BAD_GATEWAY)
        content_type = response.headers.get("Content-Type")
        return Response(response.content, response.status_code, content_type=content_type)

    def get(self, path, **options):
        return self.send("GET", path, **options)

    def post(self, path, json=None):
        return self.send("POST", path, json)

    def patch(self, path, json=None, **options):
        return self.send("PATCH", path, json, **options)

    def sign_in(self, email, outbox):
        assert self.post("/auth/request-code", {"identifier": email}).status_code == 200
        code = outbox.list_entries(email)[0]["body"][:6]
        self.token = self.post("/auth/verify", {"identifier": email, "code": code}).json["token"]
        return self


def build_future_start_time():
    """Return noon in Riyadh, three days after the real date."""
    return f"{(get_now() + timedelta(days=3)).date()}T12:00:00+03:00"


def pay_on_checkout_page(booking):
    checkout_url = booking["payment"]["checkoutUrl"]
    requests.post(checkout_url, {"status": "captured"}, timeout=TIMEOUT_SECONDS).raise_for_status()
