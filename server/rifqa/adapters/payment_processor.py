"""The card processor. docs/deployment.md describes its HTTP protocol."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Any, Protocol

import requests


class ChargeStatus(StrEnum):
    INITIATED = "initiated"
    PENDING = "pending"
    CAPTURED = "captured"
    DECLINED = "declined"
    REFUNDED = "refunded"


@dataclass(frozen=True)
class Charge:
    reference: str
    status: ChargeStatus
    checkout_url: str


class ProcessorError(Exception):
    """The call failed or its result is unknown. Repeating it with the same key is safe."""


class PaymentProcessor(Protocol):
    def create_charge(
        self,
        *,
        idempotency_key: str,
        amount_minor: int,
        currency: str,
        return_url: str,
        language: str,
    ) -> Charge: ...

    def get_charge(self, reference: str) -> Charge: ...

    def refund_charge(self, reference: str, *, idempotency_key: str) -> Charge: ...


@dataclass(frozen=True)
class HttpPaymentProcessor:
    url: str
    api_key: str | None
    timeout_seconds: float

    def create_charge(
        self,
        *,
        idempotency_key: str,
        amount_minor: int,
        currency: str,
        return_url: str,
        language: str,
    ) -> Charge:
        body = {
            "amountMinor": amount_minor,
            "currency": currency,
            "returnUrl": return_url,
            "language": language,
        }
        return self.send_request("POST", "/payments", idempotency_key, body)

    def get_charge(self, reference: str) -> Charge:
        return self.send_request("GET", f"/payments/{reference}")

    def refund_charge(self, reference: str, *, idempotency_key: str) -> Charge:
        return self.send_request("POST", f"/payments/{reference}/refund", idempotency_key)

    def send_request(
        self,
        method: str,
        path: str,
        idempotency_key: str | None = None,
        body: dict[str, Any] | None = None,
    ) -> Charge:
        headers = {"Authorization": f"Bearer {self.api_key}"}
        if idempotency_key:
            headers["Idempotency-Key"] = idempotency_key
        try:
            response = requests.request(
                method, self.url + path, json=body, headers=headers, timeout=self.timeout_seconds
            )
            response.raise_for_status()
            charge = response.json()
            return Charge(charge["id"], ChargeStatus(charge["status"]), charge["checkoutUrl"])
        except (requests.RequestException, KeyError, TypeError, ValueError) as error:
            raise ProcessorError(f"{method} {path} failed: {type(error).__name__}") from error
