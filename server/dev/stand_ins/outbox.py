"""Everything that the server sent by e-mail, SMS or push, kept in Redis for the dev panel."""

import json
import logging
from typing import Any
from uuid import UUID

from redis import Redis

from rifqa.core.config import Config

logger = logging.getLogger(__name__)

MAX_ENTRY_COUNT = 2000


class Outbox:
    def __init__(self, config: Config) -> None:
        self.redis: Any = Redis.from_url(config.redis_url)
        self.key = f"{config.redis_key_prefix}:outbox"

    def add(self, channel: str, recipient: str, body: str) -> None:
        self.redis.lpush(
            self.key, json.dumps({"channel": channel, "recipient": recipient, "body": body})
        )
        self.redis.ltrim(self.key, 0, MAX_ENTRY_COUNT - 1)

    def list_entries(self, recipient: str | None = None) -> list[dict[str, str]]:
        """Return the entries for `recipient`, or all of them, newest first."""
        entries = map(json.loads, self.redis.lrange(self.key, 0, -1))
        return [entry for entry in entries if recipient in (None, entry["recipient"])]

    def clear(self) -> None:
        self.redis.delete(self.key)


class FakeSmsSender:
    def __init__(self, outbox: Outbox) -> None:
        self.outbox = outbox

    def send(self, phone: str, body: str) -> None:
        logger.warning("SMS to %s: %s", phone, body)
        self.outbox.add("sms", phone, body)


class FakePushService:
    def __init__(self, outbox: Outbox) -> None:
        self.outbox = outbox

    def register(self, user_id: UUID, token: str) -> None:
        self.outbox.add("push_token", str(user_id), token)

    def send(self, user_id: UUID, payload: dict[str, Any]) -> None:
        self.outbox.add("push", str(user_id), json.dumps(payload))
