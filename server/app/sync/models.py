"""The table that holds the records of every type."""

from sqlalchemy import Boolean, Column, DateTime, Index, Table, Text, Uuid

from app.database import metadata

records = Table(
    "records",
    metadata,
    # Not a foreign key: its check per row is a quarter of the upsert's time. A push holds its
    # group's row lock, and `delete_sync_groups` deletes a group and its records together.
    Column("sync_group_id", Uuid, primary_key=True),
    # The "C" collation compares bytes, which is faster than a locale's rules.
    Column("type", Text(collation="C"), primary_key=True),
    Column("id", Text(collation="C"), primary_key=True),
    # The device's clock: decides conflicts.
    Column("updated_at", DateTime(timezone=True), nullable=False),
    Column("deleted", Boolean, nullable=False),
    # The server's clock: unique within the group, in commit order. Pull cursors refer to it.
    Column("changed_at", DateTime(timezone=True), nullable=False),
    # The whole record as JSON text. No query reads its fields, and a pull returns it unparsed.
    Column("payload", Text, nullable=False),
    Index(None, "sync_group_id", "changed_at"),
)
