import asyncio
import logging
from collections.abc import AsyncIterator
from typing import Any

import socketio
from redis import RedisError
from redis.asyncio import Redis

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1


class DisconnectingRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc] # untyped base
    """Disconnects the members of a closed room, and every socket after a Redis outage.

    python-socketio has no public call that disconnects a user from another process, so this
    class overrides two protected methods and pyproject.toml pins the library's minor version.
    """

    async def _handle_close_room(self, message: dict[str, Any]) -> None:
        await self._disconnect_members(room=message["room"])

    async def _listen(self) -> AsyncIterator[bytes]:
        has_missed_messages = False
        while True:
            redis = Redis.from_url(self.redis_url, socket_timeout=None, socket_keepalive=True)
            try:
                async with redis, redis.pubsub(ignore_subscribe_messages=True) as subscription:
                    await subscription.subscribe(self.channel)
                    if has_missed_messages:
                        # On reconnecting, a client is authenticated again and refetches its data.
                        await self._disconnect_members(room=None)
                    async for message in subscription.listen():
                        yield message["data"]
            except RedisError:
                logger.warning("The Redis subscription is interrupted")
            has_missed_messages = True
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _disconnect_members(self, *, room: str | None) -> None:
        """Disconnect this worker's sockets in `room`, or all of them if `room` is None."""
        for socket_id, _ in list(self.get_participants("/", room)):
            await self.server.disconnect(socket_id, ignore_queue=True)
