"""Delivers events to the sockets of every worker through PostgreSQL's LISTEN/NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from typing import Literal
from uuid import UUID

import psycopg
from pydantic import BaseModel
from sqlalchemy import URL, Connection, bindparam, func, select

from app.database import CONNECTION_PARAMETERS

logger = logging.getLogger(__name__)

CHANNEL = "sync_events"
RECONNECT_DELAY_SECONDS = 1

NOTIFY = select(func.pg_notify(CHANNEL, bindparam("payload")))


class Event(BaseModel):
    """The device `device_id` pushed records, or was revoked."""

    kind: Literal["pushed", "revoked"]
    sync_group_id: UUID
    device_id: UUID

    def is_addressed_to(self, device_id: UUID) -> bool:
        if self.kind == "revoked":
            return device_id == self.device_id
        return device_id != self.device_id


def publish_event(connection: Connection, event: Event) -> None:
    """Queue `event`. PostgreSQL delivers it when the transaction commits."""
    connection.execute(NOTIFY, {"payload": event.model_dump_json()})


@dataclass(eq=False)
class Subscription:
    device_id: UUID
    # A flag instead of a queue: a burst of events for a slow socket coalesces into one.
    signal: asyncio.Event = field(default_factory=asyncio.Event)

    async def wait_for_event(self) -> None:
        await self.signal.wait()
        self.signal.clear()


class EventListener:
    """One worker's LISTEN connection and the subscriptions of its sockets."""

    def __init__(self, database_url: URL) -> None:
        self._connection_string = database_url.render_as_string(hide_password=False)
        self._subscriptions_by_group: dict[UUID, set[Subscription]] = {}
        self._first_attempt_finished = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        await self._first_attempt_finished.wait()
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def subscribe(self, sync_group_id: UUID, device_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(device_id)
        subscriptions = self._subscriptions_by_group.setdefault(sync_group_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_group[sync_group_id]

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.OperationalError as error:
                logger.warning("Event listener disconnected: %s", error)
            except Exception:
                logger.exception("Event listener failed")
            self._first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_string, autocommit=True, **CONNECTION_PARAMETERS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._first_attempt_finished.set()
            # PostgreSQL does not replay the events published while the listener was disconnected.
            self._signal_all_subscriptions()
            async for notification in connection.notifies():
                self._dispatch_event(Event.model_validate_json(notification.payload))

    def _dispatch_event(self, event: Event) -> None:
        for subscription in self._subscriptions_by_group.get(event.sync_group_id, ()):
            if event.is_addressed_to(subscription.device_id):
                subscription.signal.set()

    def _signal_all_subscriptions(self) -> None:
        for subscriptions in self._subscriptions_by_group.values():
            for subscription in subscriptions:
                subscription.signal.set()
