"""Stores pushed records and reads pages of changes.

Both functions authenticate on their own connection. The `CurrentDevice` dependency would cost a
second worker thread and connection, which is a third of a small request's latency.
"""

import json
from datetime import UTC, datetime

from pydantic import TypeAdapter
from sqlalchemy import Engine

from app.database import connect_with_autocommit
from app.devices.authentication import authenticate_token
from app.errors import InvalidTokenError
from app.events import Event, publish_event
from app.sync.schemas import SyncRecord
from app.sync.statements import RESERVE_CHANGE_RANGE, SELECT_PAGE, UPSERT_RECORDS

MAX_PAGE_BYTES = 2_000_000

record_list_adapter = TypeAdapter(list[SyncRecord])


def deduplicate_records(records: list[SyncRecord]) -> list[SyncRecord]:
    """Keep the newest version of each record, and the first of equally new versions."""
    newest_by_key: dict[tuple[str, str], SyncRecord] = {}
    for record in records:
        key = (record.type, record.id)
        # Timestamps have a fixed width, so their string order is their chronological order.
        if key not in newest_by_key or record.updated_at > newest_by_key[key].updated_at:
            newest_by_key[key] = record
    return list(newest_by_key.values())


def push_records(engine: Engine, token: str, records: list[SyncRecord]) -> int:
    """Store `records` in one transaction and return how many were new or newer."""
    unique_records = deduplicate_records(records)
    records_json = record_list_adapter.dump_json(unique_records, by_alias=True).decode()
    with engine.connect() as connection:
        caller = authenticate_token(connection, token)
        group_id = caller.sync_group_id
        # The group stays locked until commit, so `changed_at` follows commit order and no pull
        # can move its cursor past a record that is not yet visible.
        range_start = connection.scalar(
            RESERVE_CHANGE_RANGE, {"group_id": group_id, "record_count": len(unique_records)}
        )
        if range_start is None:
            # The group was deleted after the caller was authenticated.
            raise InvalidTokenError
        accepted_count = connection.execute(
            UPSERT_RECORDS,
            {"group_id": group_id, "range_start": range_start, "records_json": records_json},
        ).rowcount
        if accepted_count > 0:
            publish_event(
                connection, Event(kind="pushed", sync_group_id=group_id, device_id=caller.id)
            )
        connection.commit()
    return accepted_count


def format_cursor(changed_at: datetime) -> str:
    return changed_at.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%S.%fZ")


def format_page(joined_payloads: str, changed_at: datetime, *, has_more: bool) -> str:
    cursor = format_cursor(changed_at)
    return f'{{"records":[{joined_payloads}],"cursor":"{cursor}","hasMore":{json.dumps(has_more)}}}'


def pull_records(engine: Engine, token: str, since: datetime, limit: int) -> str:
    """Return a `PullResponse` as JSON text. The payloads were validated when they were pushed."""
    with connect_with_autocommit(engine) as connection:
        caller = authenticate_token(connection, token)
        if caller.group_changed_at <= since:
            return format_page("", since, has_more=False)
        parameters = {
            "group_id": caller.sync_group_id,
            "since": since.astimezone(UTC),
            "limit": limit,
            "max_bytes": MAX_PAGE_BYTES,
        }
        page = connection.execute(SELECT_PAGE, parameters).one()
    return format_page(page.joined_payloads, page.last_changed_at or since, has_more=page.has_more)
