from dataclasses import dataclass
from typing import Protocol

import requests


class SmsSender(Protocol):
    def send(self, phone: str, body: str) -> None:
        """Send `body` to the E.164 number `phone`. Raise OSError on failure."""


@dataclass(frozen=True)
class HttpSmsSender:
    url: str
    api_key: str | None
    timeout_seconds: float

    def send(self, phone: str, body: str) -> None:
        requests.post(
            self.url,
            json={"to": phone, "body": body},
            headers={"Authorization": f"Bearer {self.api_key}"},
            timeout=self.timeout_seconds,
        ).raise_for_status()
