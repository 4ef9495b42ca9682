"""Tables for sync groups, their devices and codes, and rate limits."""

from sqlalchemy import Column, DateTime, ForeignKey, Integer, LargeBinary, Table, Text, Uuid, func

from app.database import metadata

sync_groups = Table(
    "sync_groups",
    metadata,
    Column("id", Uuid, primary_key=True),
    # The end of the `records.changed_at` range reserved by the group's latest push.
    Column("last_changed_at", DateTime(timezone=True), nullable=False, server_default=func.now()),
)

devices = Table(
    "devices",
    metadata,
    Column("id", Uuid, primary_key=True),
    Column(
        "sync_group_id",
        ForeignKey(sync_groups.c.id, ondelete="CASCADE"),
        nullable=False,
        index=True,
    ),
    Column("name", Text, nullable=False),
    Column("token_hash", LargeBinary, nullable=False, unique=True),
    Column("created_at", DateTime(timezone=True), nullable=False, server_default=func.now()),
    Column("last_seen_at", DateTime(timezone=True), nullable=False, server_default=func.now()),
)

# A group has at most one code of each kind: "link" and "recovery".
join_codes = Table(
    "join_codes",
    metadata,
    Column("sync_group_id", ForeignKey(sync_groups.c.id, ondelete="CASCADE"), primary_key=True),
    Column("kind", Text, primary_key=True),
    Column("code_hash", LargeBinary, nullable=False, unique=True),
    Column("expires_at", DateTime(timezone=True), index=True),
)

rate_limit_counters = Table(
    "rate_limit_counters",
    metadata,
    Column("action", Text, primary_key=True),
    Column("client_hash", LargeBinary, primary_key=True),
    Column("attempt_count", Integer, nullable=False),
    Column("expires_at", DateTime(timezone=True), nullable=False, index=True),
)
