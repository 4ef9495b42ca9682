"""The socket that tells a device when to pull."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy import Engine

from app.database import DatabaseEngine
from app.devices.authentication import AuthenticatedDevice, get_current_device
from app.errors import DATABASE_UNAVAILABLE_ERRORS, InvalidTokenError
from app.events import EventListener
from app.sync.schemas import SocketAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 5

router = APIRouter()


@router.websocket("/sync/events")
async def stream_events(websocket: WebSocket, engine: DatabaseEngine) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        token = await receive_token(websocket)
        sender = asyncio.create_task(send_events(websocket, engine, token))
        receiver = asyncio.create_task(wait_for_disconnect(websocket))
        try:
            finished, _ = await asyncio.wait(
                (sender, receiver), return_when=asyncio.FIRST_COMPLETED
            )
        finally:
            sender.cancel()
            receiver.cancel()
        for task in finished:
            task.result()


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return SocketAuthentication.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError):
        reason = "Expected {token} as the first message"
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, reason) from None


async def authenticate_socket(engine: Engine, token: str) -> AuthenticatedDevice:
    try:
        return await run_in_threadpool(get_current_device, engine, token)
    except InvalidTokenError:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "Invalid token") from None
    except DATABASE_UNAVAILABLE_ERRORS:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "Database unavailable") from None


async def send_events(websocket: WebSocket, engine: Engine, token: str) -> None:
    event_listener: EventListener = websocket.state.event_listener
    device = await authenticate_socket(engine, token)
    with event_listener.subscribe(device.sync_group_id, device.id) as subscription:
        message_type = "ready"
        while True:
            # Checked before every message: a revoked device receives nothing, even if its
            # revocation was published before the subscription or during a listener outage.
            await authenticate_socket(engine, token)
            await websocket.send_json({"type": message_type})
            await subscription.wait_for_event()
            message_type = "changed"


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
