"""The WebSocket that tells a device to pull. It carries no record data."""

import asyncio
from collections.abc import Awaitable, Callable

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from dogear.auth.errors import UnauthorizedError
from dogear.auth.sessions import AuthenticatedUser
from dogear.sync.change_listener import ChangeListener
from dogear.sync.schemas import SocketCredentials

CREDENTIALS_TIMEOUT_SECONDS = 10

Authenticate = Callable[[str], Awaitable[AuthenticatedUser]]


async def serve_change_socket(
    websocket: WebSocket, listener: ChangeListener, authenticate: Authenticate
) -> None:
    """Read `{token}`, then send `{"type": "changed"}` at once and after each write."""
    await websocket.accept()
    try:
        token = await receive_token(websocket)
        user = await authenticate(token)
        with listener.subscribe(user.id) as change_event:
            # Covers the writes between the device's last pull and this subscription.
            change_event.set()
            await send_signals(websocket, change_event, lambda: authenticate(token))
    except (TimeoutError, ValidationError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION, "token_required")
    except UnauthorizedError as error:
        await websocket.close(status.WS_1008_POLICY_VIOLATION, error.code)
    except (OperationalError, PoolTimeoutError):
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "database_unavailable")


async def receive_token(websocket: WebSocket) -> str:
    async with asyncio.timeout(CREDENTIALS_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return SocketCredentials.model_validate_json(message.get("text") or "").token


async def send_signals(
    websocket: WebSocket,
    change_event: asyncio.Event,
    check_session: Callable[[], Awaitable[object]],
) -> None:
    """Return when the device disconnects. The session is checked before every signal."""
    disconnection = asyncio.create_task(wait_for_disconnection(websocket))
    disconnection.add_done_callback(lambda _: change_event.set())
    try:
        while await change_event.wait() and not disconnection.done():
            change_event.clear()
            await check_session()
            await websocket.send_json({"type": "changed"})
    finally:
        disconnection.cancel()


async def wait_for_disconnection(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
