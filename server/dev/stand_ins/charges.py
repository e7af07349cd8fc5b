"""The processor stand-in's charges, in SQLite so that they survive a restart."""

import sqlite3
from collections.abc import Sequence
from contextlib import closing
from pathlib import Path
from typing import Any
from uuid import uuid4


class ChargeStore:
    def __init__(self, path: Path) -> None:
        self.path = path
        path.parent.mkdir(parents=True, exist_ok=True)
        self.execute(
            "CREATE TABLE IF NOT EXISTS charges (id PRIMARY KEY, idempotency_key UNIQUE,"
            " amount_minor, currency, return_url, language, status)"
        )

    def execute(self, statement: str, parameters: Sequence[Any] = ()) -> list[dict[str, Any]]:
        with closing(sqlite3.connect(self.path, timeout=30)) as connection, connection:
            connection.row_factory = sqlite3.Row
            connection.execute("PRAGMA synchronous = OFF")
            return [dict(row) for row in connection.execute(statement, parameters)]

    def create(self, idempotency_key: str, body: dict[str, Any]) -> dict[str, Any]:
        details = [body[name] for name in ("amountMinor", "currency", "returnUrl", "language")]
        self.execute(
            "INSERT OR IGNORE INTO charges VALUES (?, ?, ?, ?, ?, ?, 'initiated')",
            [f"ch_{uuid4().hex}", idempotency_key, *details],
        )
        return self.execute("SELECT * FROM charges WHERE idempotency_key = ?", [idempotency_key])[0]

    def find(self, charge_id: str) -> dict[str, Any] | None:
        return next(iter(self.execute("SELECT * FROM charges WHERE id = ?", [charge_id])), None)

    def list_all(self) -> list[dict[str, Any]]:
        return self.execute("SELECT * FROM charges")

    def settle(self, payment_id: object, status: str) -> None:
        """Set the status of the open charge of a Rifqa payment, as the cardholder's bank would."""
        self.execute(
            "UPDATE charges SET status = ? WHERE idempotency_key = ?"
            " AND status IN ('initiated', 'pending')",
            [status, str(payment_id)],
        )

    def refund(self, charge_id: str) -> None:
        self.execute(
            "UPDATE charges SET status = 'refunded' WHERE id = ? AND status = 'captured'",
            [charge_id],
        )

    def clear(self) -> None:
        self.execute("DELETE FROM charges")
