"""Redis clients whose calls time out, so that an unresponsive Redis cannot block a request."""

import json
import logging
from collections.abc import Iterator
from typing import Any

import socketio
from redis import Redis, RedisError
from redis import TimeoutError as RedisTimeoutError

from rifqa.core.config import Config

logger = logging.getLogger(__name__)

PING_INTERVAL_SECONDS = 5
RESUBSCRIBE_DELAY_SECONDS = 1


def build_timeout_options(config: Config) -> dict[str, Any]:
    timeout = config.redis_timeout_seconds
    return {"socket_timeout": timeout, "socket_connect_timeout": timeout}


def create_redis_client(config: Config) -> Redis:
    return Redis.from_url(config.redis_url, **build_timeout_options(config))


class SocketMessageQueue(socketio.PubSubManager):  # type: ignore[misc]
    """Exchanges socket events between processes through a Redis channel.

    A channel keeps no history. After a gap in its subscription, the process therefore disconnects
    its sockets: each app reconnects, has its session checked again, and refetches its data.
    """

    def __init__(self, config: Config) -> None:
        super().__init__(channel=f"{config.redis_key_prefix}:socket")
        self.redis = create_redis_client(config)

    def _publish(self, data: dict[str, Any]) -> None:
        try:
            self.redis.publish(self.channel, json.dumps(data))
        except RedisError as error:
            logger.warning("Socket event was not published: %s", type(error).__name__)

    def _listen(self) -> Iterator[bytes]:
        has_missed_events = False
        while True:
            try:
                for message in read_channel(self.redis, self.channel):
                    if message["type"] == "message":
                        yield message["data"]
                    elif message["type"] == "subscribe" and has_missed_events:
                        has_missed_events = False
                        socket_ids = [
                            socket_id for socket_id, _ in self.get_participants("/", None)
                        ]
                        self.server.start_background_task(self.disconnect_sockets, socket_ids)
            except RedisError as error:
                if not has_missed_events:
                    logger.warning("Socket subscription was lost: %s", type(error).__name__)
                has_missed_events = True
                self.server.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def disconnect_sockets(self, socket_ids: list[str]) -> None:
        """Disconnect one socket at a time, which spreads out the reconnections."""
        for socket_id in socket_ids:
            self.server.disconnect(socket_id, ignore_queue=True)


def read_channel(redis: Redis, channel: str) -> Iterator[dict[str, Any]]:
    """Yield the channel's messages. Raise RedisError when Redis closes or ignores a PING."""
    with redis.pubsub() as subscription:
        subscription.subscribe(channel)
        while True:
            message = subscription.get_message(timeout=PING_INTERVAL_SECONDS)
            if message is None:
                subscription.ping()
                message = subscription.get_message(timeout=PING_INTERVAL_SECONDS)
            if message is None:
                raise RedisTimeoutError(f"No reply to PING in {PING_INTERVAL_SECONDS} seconds.")
            yield message
