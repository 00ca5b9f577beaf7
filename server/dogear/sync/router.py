from contextlib import suppress
from typing import Annotated, Literal

from fastapi import APIRouter, BackgroundTasks, Query, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool

from dogear.auth.dependencies import CurrentUser
from dogear.auth.sessions import AuthenticatedUser, authenticate_token
from dogear.database import DatabaseSession, SessionFactory
from dogear.dependencies import AppSettings
from dogear.enqueue import enqueue_task
from dogear.sync.change_socket import serve_change_socket
from dogear.sync.fields import BoundedDatetime
from dogear.sync.pull import pull_page
from dogear.sync.push import push_records
from dogear.sync.schemas import PullResponse, PushRequest, PushResponse
from dogear.worker import PENDING_IMPORTS_TASK

router = APIRouter(prefix="/sync", tags=["sync"])


@router.get("")
def pull_changes(
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    since: Annotated[
        BoundedDatetime | Literal[""] | None,
        Query(description="The last `pulledAt`; absent or empty on a first sync."),
    ] = None,
) -> PullResponse:
    """Return one page of the records written after `since`, including soft-deleted ones."""
    return pull_page(session, user.id, since or None, settings.sync_page_size)


@router.post("")
def push_changes(
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
    body: PushRequest,
) -> PushResponse:
    """Store each record that is newer than the stored one. Repeating a push changes nothing."""
    if any(record.status == "queued" for record in body.pending_imports):
        background_tasks.add_task(enqueue_task, settings, PENDING_IMPORTS_TASK)
    return push_records(session, settings.media_directory, user.id, body)


@router.websocket("/changes")
async def watch_changes(
    websocket: WebSocket, session_factory: SessionFactory, settings: AppSettings
) -> None:
    async def authenticate(token: str) -> AuthenticatedUser:
        return await run_in_threadpool(authenticate_token, session_factory, settings, token)

    with suppress(WebSocketDisconnect):
        await serve_change_socket(websocket, websocket.app.state.change_listener, authenticate)
