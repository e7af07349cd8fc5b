"""Redis clients whose calls time out, so that an unresponsive Redis cannot block a request."""

import json
import logging
from typing import Any

import socketio
from redis import Redis, RedisError

from rifqa.core.config import Config

logger = logging.getLogger(__name__)


def build_timeout_options(config: Config) -> dict[str, Any]:
    timeout = config.redis_timeout_seconds
    return {"socket_timeout": timeout, "socket_connect_timeout": timeout}


def create_redis_client(config: Config) -> Redis:
    return Redis.from_url(config.redis_url, **build_timeout_options(config))


class SocketMessageQueue(socketio.RedisManager):  # type: ignore[misc]
    """Publishes through a separate client, because the subscriber can have no read timeout."""

    def __init__(self, config: Config) -> None:
        super().__init__(
            config.redis_url,
            channel=f"{config.redis_key_prefix}:socket",
            redis_options={
                "socket_connect_timeout": config.redis_timeout_seconds,
                "socket_keepalive": True,
            },
        )
        self.publisher = create_redis_client(config)

    def _publish(self, data: dict[str, Any]) -> None:
        try:
            self.publisher.publish(self.channel, json.dumps(data))
        except RedisError as error:
            logger.warning("Socket event was not published: %s", type(error).__name__)
