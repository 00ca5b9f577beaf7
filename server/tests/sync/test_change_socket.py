import asyncio
from contextlib import contextmanager

import pytest
from sqlalchemy import delete, text

from dogear.auth.models import UserSession
from dogear.sync.change_listener import ChangeListener
from dogear.sync.records import RecipeRecord
from dogear.sync.store import write_records

CHANGED = {"type": "changed"}
TIMEOUT_SECONDS = 20


@pytest.fixture
def open_socket(client):
    @contextmanager
    def connect(first_message):
        with client.websocket_connect("/sync/changes") as websocket:
            websocket.send_json(first_message)
            yield websocket

    return connect


def receive_close_reason(websocket):
    """Skip the signal that the listener sends when it connects, which may come late."""
    while (message := websocket.receive())["type"] != "websocket.close":
        pass
    return message["reason"]


def test_a_write_is_signalled(open_socket, build_record, push, user):
    with open_socket({"token": user.token}) as websocket:
        assert websocket.receive_json() == CHANGED

        push(recipes=[build_record("recipes")])

        assert websocket.receive_json() == CHANGED


@pytest.mark.parametrize(
    ("first_message", "reason"), [({"token": "x"}, "unauthorized"), ({}, "token_required")]
)
def test_a_socket_without_a_valid_token_is_closed(open_socket, first_message, reason):
    with open_socket(first_message) as websocket:
        assert websocket.receive() == {"type": "websocket.close", "code": 1008, "reason": reason}


def test_a_revoked_session_is_closed_at_the_next_write(
    open_socket, write_recipe, session_factory, user
):
    with open_socket({"token": user.token}) as websocket:
        websocket.receive_json()
        with session_factory.begin() as session:
            session.execute(delete(UserSession))

        write_recipe(user)

        assert receive_close_reason(websocket) == "unauthorized"


@pytest.fixture
def write_recipe(session_factory, build_record):
    def write(user):
        with session_factory.begin() as session:
            write_records(session, user.id, [RecipeRecord.model_validate(build_record("recipes"))])

    return write


async def consume_event(event):
    await asyncio.wait_for(event.wait(), TIMEOUT_SECONDS)
    event.clear()


def test_a_write_signals_only_its_user(settings, write_recipe, user, other_user):
    async def is_other_user_signalled():
        listener = ChangeListener(settings.database_url)
        with listener.subscribe(user.id) as event, listener.subscribe(other_user.id) as other_event:
            async with listener.run_in_background():
                await consume_event(event)
                await consume_event(other_event)
                write_recipe(user)
                await consume_event(event)
                return other_event.is_set()

    assert not asyncio.run(is_other_user_signalled())


def test_the_listener_reconnects_after_losing_its_connection(
    settings, session_factory, write_recipe, user
):
    terminate_listener = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
    )

    async def receive_signal_after_reconnection():
        listener = ChangeListener(settings.database_url)
        with listener.subscribe(user.id) as event:
            async with listener.run_in_background():
                await consume_event(event)
                with session_factory() as session:
                    assert session.scalar(terminate_listener)
                await consume_event(event)
                write_recipe(user)
                return await asyncio.wait_for(event.wait(), TIMEOUT_SECONDS)

    assert asyncio.run(receive_signal_after_reconnection())
