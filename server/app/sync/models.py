"""The table that holds the records of every type."""

from sqlalchemy import Boolean, Column, DateTime, ForeignKey, Index, Table, Text

from app.database import metadata
from app.devices.models import sync_groups

records = Table(
    "records",
    metadata,
    Column("sync_group_id", ForeignKey(sync_groups.c.id, ondelete="CASCADE"), primary_key=True),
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
