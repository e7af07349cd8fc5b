from typing import Any, Protocol
from uuid import UUID


class PushService(Protocol):
    def register(self, user_id: UUID, token: str) -> None: ...

    def send(self, user_id: UUID, payload: dict[str, Any]) -> None: ...
