"""The SQL statements of a push and a pull, built once at import."""

from datetime import timedelta

from sqlalchemy import (
    JSON,
    Boolean,
    DateTime,
    Executable,
    Integer,
    Interval,
    Text,
    Uuid,
    bindparam,
    cast,
    column,
    func,
    literal,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import insert

from app.devices.models import sync_groups
from app.sync.models import records

MICROSECOND = literal(timedelta(microseconds=1), Interval)
GROUP_ID = bindparam("group_id", type_=Uuid)


def build_reserve_statement() -> Executable:
    """Lock the group, reserve `record_count` microseconds, and return the range's start."""
    duration = MICROSECOND * bindparam("record_count", type_=Integer)
    start = func.greatest(func.clock_timestamp(), sync_groups.c.last_changed_at)
    return (
        update(sync_groups)
        .where(sync_groups.c.id == GROUP_ID)
        .values(last_changed_at=start + duration)
        .returning(sync_groups.c.last_changed_at - duration)
    )


def build_upsert_statement() -> Executable:
    """Store each element of the array `records_json` that is newer than its stored version."""
    elements = (
        func.json_array_elements(cast(bindparam("records_json", type_=Text), JSON))
        .table_valued("value", with_ordinality="position")
        .render_derived()
    )
    fields = (
        func.json_to_record(elements.c.value)
        .table_valued(
            column("type", Text),
            column("id", Text),
            column("updatedAt", DateTime(timezone=True)),
            column("deleted", Boolean),
        )
        .render_derived(with_types=True)
    )
    range_start = bindparam("range_start", type_=DateTime(timezone=True))
    rows = select(
        GROUP_ID,
        fields.c.type,
        fields.c.id,
        fields.c.updatedAt,
        fields.c.deleted,
        range_start + MICROSECOND * elements.c.position,
        cast(elements.c.value, Text),
    ).join_from(elements, fields, true())
    statement = insert(records).from_select(
        ["sync_group_id", "type", "id", "updated_at", "deleted", "changed_at", "payload"], rows
    )
    return statement.on_conflict_do_update(
        constraint=records.primary_key,
        set_={
            name: statement.excluded[name]
            for name in ("updated_at", "deleted", "changed_at", "payload")
        },
        where=statement.excluded.updated_at > records.c.updated_at,
    ).execution_options(preserve_rowcount=True)


def build_page_statement() -> Executable:
    """Return one row that describes the page of records changed after `since`.

    A page ends after `limit` records, or with the record that reaches `max_bytes`.
    """
    limit = bindparam("limit", type_=Integer)
    byte_count = func.octet_length(records.c.payload)
    running_byte_count = func.sum(byte_count).over(order_by=records.c.changed_at, rows=(None, 0))
    position = func.row_number().over(order_by=records.c.changed_at, rows=(None, 0))
    candidates = (
        select(
            records.c.payload,
            records.c.changed_at,
            position.label("position"),
            (running_byte_count - byte_count).label("byte_offset"),
        )
        .where(records.c.sync_group_id == GROUP_ID, records.c.changed_at > bindparam("since"))
        .order_by(records.c.changed_at)
        .limit(limit + 1)
        .subquery()
    )
    is_in_page = (candidates.c.position <= limit) & (
        candidates.c.byte_offset < bindparam("max_bytes", type_=Integer)
    )
    payloads = func.string_agg(candidates.c.payload, ",").aggregate_order_by(
        candidates.c.changed_at
    )
    return select(
        func.coalesce(payloads.filter(is_in_page), "").label("joined_payloads"),
        func.max(candidates.c.changed_at).filter(is_in_page).label("last_changed_at"),
        (func.count().filter(~is_in_page) > 0).label("has_more"),
    )


RESERVE_CHANGE_RANGE = build_reserve_statement()
UPSERT_RECORDS = build_upsert_statement()
SELECT_PAGE = build_page_statement()
