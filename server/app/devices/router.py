"""Routes that manage a sync group and its devices."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request

from app.config import ServerSettings
from app.database import DatabaseEngine
from app.devices import service
from app.devices.authentication import CurrentDevice
from app.devices.schemas import (
    Device,
    DeviceCredentials,
    DeviceRegistration,
    LinkCode,
    RecoveryCode,
)
from app.errors import describe_errors

router = APIRouter(tags=["devices"])


@router.post("/devices", status_code=201, responses=describe_errors(404, 413, 422, 429))
def register_device(
    registration: DeviceRegistration, request: Request, engine: DatabaseEngine
) -> DeviceCredentials:
    """Create a sync group, or join the group of `linkCode`."""
    settings: ServerSettings = request.state.settings
    client_address = request.client.host if request.client else "unknown"
    if registration.link_code is None:
        return service.create_sync_group(
            engine, registration.name, client_address, settings.max_groups_per_hour
        )
    return service.join_sync_group(
        engine, registration.name, client_address, registration.link_code
    )


@router.get("/devices", responses=describe_errors(401))
def list_devices(caller: CurrentDevice, engine: DatabaseEngine) -> list[Device]:
    """List the group's devices in the order they joined."""
    return service.list_devices(engine, caller)


@router.delete("/devices/{id}", status_code=204, responses=describe_errors(401, 404, 422))
def remove_device(
    device_id: Annotated[UUID, Path(alias="id")], caller: CurrentDevice, engine: DatabaseEngine
) -> None:
    """Revoke a device. Removing the last device deletes the group and its records."""
    service.remove_device(engine, caller, device_id)


@router.post("/link-codes", status_code=201, responses=describe_errors(401))
def create_link_code(caller: CurrentDevice, engine: DatabaseEngine) -> LinkCode:
    """Replace the group's link code. The code is valid once, for 10 minutes."""
    return service.create_link_code(engine, caller)


@router.post("/recovery-codes", status_code=201, responses=describe_errors(401))
def create_recovery_code(caller: CurrentDevice, engine: DatabaseEngine) -> RecoveryCode:
    """Replace the group's recovery code. The code is valid until it is replaced."""
    return service.create_recovery_code(engine, caller)


@router.delete("/sync-group", status_code=204, responses=describe_errors(401))
def delete_sync_group(caller: CurrentDevice, engine: DatabaseEngine) -> None:
    """Delete the group's records, devices and codes."""
    service.delete_caller_group(engine, caller)
