import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from importlib import import_module

import pytest
from celery import Celery
from pydantic import SecretStr
from sqlalchemy import select, text

from dev.settings import SERVER_DIRECTORY
from dogear.account.models import User
from dogear.enqueue import enqueue_task
from dogear.media import get_user_directory
from dogear.worker import BEAT_SCHEDULE, TASK_MODULES, create_celery_config

TIMEOUT_SECONDS = 120


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"{condition} stayed false"
        time.sleep(0.1)


@pytest.fixture
def run_worker(database_url, media_directory):
    @contextmanager
    def run_worker_until_killed():
        environment = os.environ | {
            "DATABASE_URL": database_url,
            "MEDIA_DIRECTORY": str(media_directory),
            "CELERY_BROKER_URL": "",
        }
        command = [sys.executable, "-m", "celery", "--app=dogear.worker", "worker", "--pool=solo"]
        with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as process:
            try:
                yield
            finally:
                process.kill()

    return run_worker_until_killed


@pytest.fixture
def send_erasure_task(database_url, monkeypatch):
    """Does what beat does at each interval."""
    monkeypatch.delenv("CELERY_BROKER_URL", raising=False)
    with Celery(broker=f"sqla+{database_url}", set_as_current=False) as producer:
        yield lambda: producer.send_task(BEAT_SCHEDULE["erase-deleted-accounts"]["task"])


def is_any_query_blocked(session_factory):
    query = text(
        "SELECT 1 FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with session_factory() as session:
        return session.scalar(query) is not None


def test_erasure_finishes_after_its_worker_was_killed(
    client, user, session_factory, media_directory, run_worker, send_erasure_task
):
    user_directory = get_user_directory(media_directory, user.id)
    user_directory.mkdir(parents=True)
    client.delete("/account")
    with session_factory.begin() as session:
        # The row lock stops the first worker in the middle of the task.
        session.execute(select(User).with_for_update())
        send_erasure_task()
        with run_worker():
            wait_until(lambda: is_any_query_blocked(session_factory))

    send_erasure_task()
    with run_worker():
        wait_until(lambda: not user_directory.exists())

    with session_factory() as session:
        assert session.get(User, user.id) is None


@pytest.mark.parametrize("entry_name", BEAT_SCHEDULE)
def test_scheduled_task_exists_in_a_task_module(entry_name):
    module_name, _, task_name = BEAT_SCHEDULE[entry_name]["task"].rpartition(".")

    assert module_name in TASK_MODULES
    assert hasattr(import_module(module_name), task_name)


def test_default_broker_is_polled_several_times_a_second(settings, monkeypatch):
    monkeypatch.delenv("CELERY_BROKER_URL", raising=False)

    with Celery(set_as_current=False, changes=create_celery_config(settings)) as celery:
        assert celery.connection_for_read().transport.polling_interval < 0.5


def test_enqueue_gives_up_without_waiting_while_redis_is_down(settings, monkeypatch, caplog):
    monkeypatch.setattr("kombu.utils.functional.sleep", lambda _: pytest.fail("enqueue waited"))
    monkeypatch.delenv("CELERY_BROKER_URL", raising=False)
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        settings.celery_broker_url = SecretStr(f"redis://127.0.0.1:{bound_socket.getsockname()[1]}")

        enqueue_task(settings, "any.task")

    assert "not enqueued" in caplog.text


def test_importing_the_ingredient_parser_keeps_deprecation_warnings_off():
    code = (
        "import warnings, dogear.nutrition.line_parser;"
        "warnings.warn_explicit('old', DeprecationWarning, 'library.py', 1)"
    )

    result = subprocess.run([sys.executable, "-c", code], cwd=SERVER_DIRECTORY, capture_output=True)

    assert result.stderr == b""
