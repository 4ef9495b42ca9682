"""Resolves a bearer token to its device."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import Connection, bindparam, func, select, update

from app.database import DatabaseEngine, connect_with_autocommit
from app.devices.credentials import hash_token
from app.devices.models import devices, sync_groups
from app.errors import InvalidTokenError

# `last_seen_at` is written at most this often, so that most pulls write nothing.
LAST_SEEN_RESOLUTION = timedelta(minutes=1)

SELECT_DEVICE = (
    select(
        devices.c.id,
        devices.c.sync_group_id,
        (devices.c.last_seen_at < func.now() - LAST_SEEN_RESOLUTION).label("is_last_seen_stale"),
        sync_groups.c.last_changed_at,
    )
    .join_from(devices, sync_groups)
    .where(devices.c.token_hash == bindparam("token_hash"))
)


@dataclass(frozen=True)
class AuthenticatedDevice:
    id: UUID
    sync_group_id: UUID
    # No committed record of the group has a later `changed_at`.
    group_changed_at: datetime


def authenticate_token(connection: Connection, token: str) -> AuthenticatedDevice:
    """Return the device of `token`. Call it first on `connection`, because it may commit."""
    row = connection.execute(SELECT_DEVICE, {"token_hash": hash_token(token)}).one_or_none()
    if row is None:
        raise InvalidTokenError
    if row.is_last_seen_stale:
        connection.execute(
            update(devices).where(devices.c.id == row.id).values(last_seen_at=func.now())
        )
        # Releases the device's row lock, which must not be held while waiting for the group's.
        connection.commit()
    return AuthenticatedDevice(
        id=row.id, sync_group_id=row.sync_group_id, group_changed_at=row.last_changed_at
    )


bearer_scheme = HTTPBearer(auto_error=False)


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise InvalidTokenError
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_device(engine: DatabaseEngine, token: BearerToken) -> AuthenticatedDevice:
    with connect_with_autocommit(engine) as connection:
        return authenticate_token(connection, token)


CurrentDevice = Annotated[AuthenticatedDevice, Depends(get_current_device)]
