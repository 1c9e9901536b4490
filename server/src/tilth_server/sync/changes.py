"""Change hints between workers, through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from tilth_server.database import CONNECTION_PARAMETERS

CHANNEL = "account_changes"
RECONNECT_DELAY_SECONDS = 1

NOTIFY_WORKERS = text(f"SELECT pg_notify('{CHANNEL}', :account_id)")

logger = logging.getLogger(__name__)


async def publish_change(connection: AsyncConnection, account_id: UUID) -> None:
    """Notify every worker when the transaction of `connection` commits."""
    await connection.execute(NOTIFY_WORKERS, {"account_id": str(account_id)})


class ChangeListener:
    """Forwards notifications to the subscribers in this worker."""

    def __init__(self, database_url: str) -> None:
        url = make_url(database_url).set(drivername="postgresql")
        self._connection_string = url.render_as_string(hide_password=False)
        self._events_by_account: dict[UUID, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_to_account(self, account_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever `account_id` may have changed."""
        event = asyncio.Event()
        events = self._events_by_account.setdefault(account_id, set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_account[account_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._forward_notifications()
            except psycopg.Error:
                logger.warning("The change listener is disconnected.", exc_info=True)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _forward_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_string, autocommit=True, **CONNECTION_PARAMETERS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # PostgreSQL does not queue notifications for a disconnected listener.
            for account_id in self._events_by_account:
                self._notify_subscribers(account_id)
            async for notification in connection.notifies():
                self._notify_subscribers(UUID(notification.payload))

    def _notify_subscribers(self, account_id: UUID) -> None:
        for event in self._events_by_account.get(account_id, ()):
            event.set()
