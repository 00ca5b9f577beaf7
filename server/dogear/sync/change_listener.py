"""Relays PostgreSQL's notifications of writes, from any process, to this process's WebSockets."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import make_url

from dogear.sync.store import CHANGE_CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        url = make_url(database_url).set(drivername="postgresql")
        self._connection_url = url.render_as_string(hide_password=False)
        self._events_by_user: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the records of `user_id` may have changed."""
        event = asyncio.Event()
        events = self._events_by_user.setdefault(str(user_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_user[str(user_id)]

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("LISTEN %s failed and will be retried: %s", CHANGE_CHANNEL, error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_url, autocommit=True, connect_timeout=5, keepalives_idle=30
        ) as connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            # Notifications sent while there was no connection are lost.
            for user_id in self._events_by_user:
                self._set_events(user_id)
            async for notification in connection.notifies():
                self._set_events(notification.payload)

    def _set_events(self, user_id: str) -> None:
        for event in self._events_by_user.get(user_id, ()):
            event.set()
