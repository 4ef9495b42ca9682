"""Creates, joins and deletes sync groups.

A transaction that changes a group's devices or codes locks the group's row first. The single
lock order prevents deadlocks, and a device cannot join a group that is being deleted.
"""

from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Connection, Engine, delete, func, or_, select
from sqlalchemy.dialects.postgresql import insert

from app.database import connect_with_autocommit
from app.devices.authentication import AuthenticatedDevice
from app.devices.credentials import generate_code, generate_token, hash_code, hash_token
from app.devices.models import devices, join_codes, rate_limit_counters, sync_groups
from app.devices.rate_limits import RateLimit, consume_attempt, refund_attempt
from app.devices.schemas import Device, DeviceCredentials, LinkCode, RecoveryCode
from app.errors import InvalidTokenError, NotFoundError
from app.events import Event, publish_event
from app.sync.models import records

LINK_CODE_LENGTH = 8
LINK_CODE_LIFETIME = timedelta(minutes=10)
RECOVERY_CODE_LENGTH = 24
WRONG_CODE_LIMIT = RateLimit("wrong_code", max_attempt_count=10, window=timedelta(minutes=10))


def create_sync_group(
    engine: Engine, device_name: str, client_address: str, max_groups_per_hour: int
) -> DeviceCredentials:
    _delete_expired_rows(engine)
    limit = RateLimit("new_group", max_groups_per_hour, window=timedelta(hours=1))
    sync_group_id = uuid4()
    with engine.begin() as connection:
        consume_attempt(connection, limit, client_address)
        connection.execute(insert(sync_groups).values(id=sync_group_id))
        return _insert_device(connection, sync_group_id, device_name)


def join_sync_group(
    engine: Engine, device_name: str, client_address: str, code: str
) -> DeviceCredentials:
    _delete_expired_rows(engine)
    with engine.begin() as connection:
        consume_attempt(connection, WRONG_CODE_LIMIT, client_address)
        sync_group_id = _redeem_code(connection, code)
        if sync_group_id is not None:
            refund_attempt(connection, WRONG_CODE_LIMIT, client_address)
            return _insert_device(connection, sync_group_id, device_name)
    # Raised after the commit, so that the failed attempt stays counted.
    raise NotFoundError("linkCode is unknown, used or expired.")


def list_devices(engine: Engine, caller: AuthenticatedDevice) -> list[Device]:
    with connect_with_autocommit(engine) as connection:
        rows = connection.execute(
            select(devices.c.id, devices.c.name, devices.c.last_seen_at)
            .where(devices.c.sync_group_id == caller.sync_group_id)
            .order_by(devices.c.created_at)
        ).all()
    return [
        Device(
            id=row.id,
            name=row.name,
            last_seen_at=row.last_seen_at.astimezone(UTC),
            is_current=row.id == caller.id,
        )
        for row in rows
    ]


def remove_device(engine: Engine, caller: AuthenticatedDevice, device_id: UUID) -> None:
    with engine.begin() as connection:
        device_ids = _lock_caller_group(connection, caller)
        if device_id not in device_ids:
            raise NotFoundError("The sync group has no device with this id.")
        _revoke_device(connection, caller.sync_group_id, device_id)
        if len(device_ids) == 1:
            delete_sync_groups(connection, sync_groups.c.id == caller.sync_group_id)


def delete_caller_group(engine: Engine, caller: AuthenticatedDevice) -> None:
    with engine.begin() as connection:
        for device_id in _lock_caller_group(connection, caller):
            _revoke_device(connection, caller.sync_group_id, device_id)
        delete_sync_groups(connection, sync_groups.c.id == caller.sync_group_id)


def delete_sync_groups(connection: Connection, condition: ColumnElement[bool]) -> None:
    """Delete the groups that match `condition`, with their devices, codes and records."""
    statement = delete(sync_groups).where(condition).returning(sync_groups.c.id)
    for sync_group_id in connection.scalars(statement).all():
        connection.execute(delete(records).where(records.c.sync_group_id == sync_group_id))


def create_link_code(engine: Engine, caller: AuthenticatedDevice) -> LinkCode:
    code = generate_code(LINK_CODE_LENGTH)
    with engine.begin() as connection:
        expires_at = connection.execute(select(func.now())).scalar_one() + LINK_CODE_LIFETIME
        _replace_code(connection, caller, "link", code, expires_at)
    return LinkCode(code=code, expires_at=expires_at.astimezone(UTC))


def create_recovery_code(engine: Engine, caller: AuthenticatedDevice) -> RecoveryCode:
    code = generate_code(RECOVERY_CODE_LENGTH)
    with engine.begin() as connection:
        _replace_code(connection, caller, "recovery", code, expires_at=None)
    return RecoveryCode(code=code)


def _delete_expired_rows(engine: Engine) -> None:
    # A transaction per statement, so that these row locks are never held with another lock.
    with connect_with_autocommit(engine) as connection:
        for table in (rate_limit_counters, join_codes):
            connection.execute(delete(table).where(table.c.expires_at <= func.now()))


def _lock_group(connection: Connection, sync_group_id: UUID) -> None:
    connection.execute(
        select(sync_groups.c.id).where(sync_groups.c.id == sync_group_id).with_for_update()
    )


def _lock_caller_group(connection: Connection, caller: AuthenticatedDevice) -> list[UUID]:
    """Lock the group of `caller` and return its device ids."""
    _lock_group(connection, caller.sync_group_id)
    device_ids = list(
        connection.scalars(
            select(devices.c.id).where(devices.c.sync_group_id == caller.sync_group_id)
        )
    )
    # The caller can have been revoked between its authentication and the lock.
    if caller.id not in device_ids:
        raise InvalidTokenError
    return device_ids


def _insert_device(connection: Connection, sync_group_id: UUID, name: str) -> DeviceCredentials:
    credentials = DeviceCredentials(id=uuid4(), token=generate_token())
    connection.execute(
        insert(devices).values(
            id=credentials.id,
            sync_group_id=sync_group_id,
            name=name,
            token_hash=hash_token(credentials.token),
        )
    )
    return credentials


def _revoke_device(connection: Connection, sync_group_id: UUID, device_id: UUID) -> None:
    connection.execute(
        delete(devices).where(devices.c.sync_group_id == sync_group_id, devices.c.id == device_id)
    )
    publish_event(
        connection, Event(kind="revoked", sync_group_id=sync_group_id, device_id=device_id)
    )


def _replace_code(
    connection: Connection,
    caller: AuthenticatedDevice,
    kind: Literal["link", "recovery"],
    code: str,
    expires_at: datetime | None,
) -> None:
    _lock_caller_group(connection, caller)
    values = {"code_hash": hash_code(code), "expires_at": expires_at}
    connection.execute(
        insert(join_codes)
        .values(sync_group_id=caller.sync_group_id, kind=kind, **values)
        .on_conflict_do_update(constraint=join_codes.primary_key, set_=values)
    )


def _redeem_code(connection: Connection, code: str) -> UUID | None:
    """Return the id of the group that `code` joins, or None. A link code is deleted."""
    is_match = join_codes.c.code_hash == hash_code(code)
    is_unexpired = or_(join_codes.c.expires_at.is_(None), join_codes.c.expires_at > func.now())
    select_group_id = select(join_codes.c.sync_group_id).where(is_match, is_unexpired)

    sync_group_id: UUID | None = connection.scalar(select_group_id)
    if sync_group_id is None:
        return None
    _lock_group(connection, sync_group_id)
    # Another device can have used the code while this transaction waited for the lock.
    if connection.scalar(select_group_id) is None:
        return None
    connection.execute(delete(join_codes).where(is_match, join_codes.c.kind == "link"))
    return sync_group_id
