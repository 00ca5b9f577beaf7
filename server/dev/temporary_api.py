"""Serve the dev API on a free port and a database of its own until standard input closes.

Prints one line of JSON, `{apiUrl, databaseUrl}`. The sync tests and benchmark use it.
"""

import argparse
import json
import socket
import sys
from datetime import UTC, datetime
from threading import Thread
from typing import Any
from uuid import UUID

import uvicorn
from sqlalchemy import delete, insert, select

from dev.database import create_temporary_database
from dev.main import create_dev_app
from dev.settings import DevSettings
from dogear.auth.dependencies import CurrentUser
from dogear.database import DatabaseSession
from dogear.sync.models import SyncCursor, UserOwnedModel
from dogear.sync.pull import PULLED_MODELS
from dogear.sync.purge import purge_user_records

backups_by_user_id: dict[UUID, dict[type[UserOwnedModel], list[dict[str, Any]]]] = {}


def purge_now(user: CurrentUser, session: DatabaseSession) -> None:
    """Purge the signed-in user's records as if the retention period had passed."""
    purge_user_records(session, user.id, cutoff=datetime.now(UTC))


def back_up_records(user: CurrentUser, session: DatabaseSession) -> None:
    """Copy the signed-in user's rows of the sync tables into memory."""
    backup = backups_by_user_id[user.id] = {}
    for model in [*PULLED_MODELS, SyncCursor]:
        query = select(model.__table__).where(model.user_id == user.id)
        backup[model] = [dict(row) for row in session.execute(query).mappings()]


def restore_records(user: CurrentUser, session: DatabaseSession) -> None:
    """Replace the signed-in user's rows with those of the last `back_up_records`."""
    for model, rows in backups_by_user_id[user.id].items():
        session.execute(delete(model).where(model.user_id == user.id))
        if rows:
            session.execute(insert(model), rows)


def serve_until_input_closes(database_url: str) -> None:
    app = create_dev_app(
        DevSettings(database_url=database_url, smtp_port=0, sample_sites_only=True)
    )
    app.post("/dev/purge")(purge_now)
    app.post("/dev/backup")(back_up_records)
    app.post("/dev/restore")(restore_records)
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning", timeout_keep_alive=600))

    def stop_when_input_closes() -> None:
        sys.stdin.read()
        server.should_exit = True

    with socket.create_server(("127.0.0.1", 0)) as listener:
        # asyncio sets this only on the sockets that it creates. Without it, responses wait 40 ms.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        api_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        print(json.dumps({"apiUrl": api_url, "databaseUrl": database_url}), flush=True)
        Thread(target=stop_when_input_closes, daemon=True).start()
        server.run(sockets=[listener])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--shared-database", action="store_true", help="serve DATABASE_URL, as a second process"
    )
    configured_url = DevSettings().database_url
    if parser.parse_args().shared_database:
        serve_until_input_closes(configured_url)
    else:
        with create_temporary_database(configured_url) as database_url:
            serve_until_input_closes(database_url)


if __name__ == "__main__":
    main()
