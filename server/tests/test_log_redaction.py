"""The logs of the production commands, started without any logging option."""

from uuid import uuid4

import httpx
import pytest
from sqlalchemy import text

from bench._processes import ApiProcess, create_celery_process, create_environment, wait_until
from dogear.log_redaction import format_traceback

PRIVATE_TEXT = "grandmas-secret"
TIMESTAMP = "2027-01-01T00:00:00.000Z"


@pytest.fixture
def rejected_pending_imports(session_factory):
    """Makes each write of a pending import fail with a PostgreSQL error that quotes its row."""
    with session_factory.begin() as session:
        session.execute(
            text("ALTER TABLE pending_imports ADD CONSTRAINT x CHECK (false) NOT VALID")
        )
    yield
    with session_factory.begin() as session:
        session.execute(text("ALTER TABLE pending_imports DROP CONSTRAINT x"))


def push_pending_import(client):
    record = {"id": str(uuid4()), "url": f"https://kitchen.example/{PRIVATE_TEXT}"}
    fields = {"status": "queued", "createdAt": TIMESTAMP, "updatedAt": TIMESTAMP}
    return client.post("/sync", json={"pendingImports": [record | fields]})


@pytest.fixture
def queued_import(client):
    push_pending_import(client).raise_for_status()


def test_api_logs_requests_and_errors_without_private_text(
    settings, user, rejected_pending_imports
):
    with (
        ApiProcess(create_environment(settings)) as api,
        httpx.Client(base_url=api.url, headers=user.headers, timeout=60, trust_env=False) as client,
    ):
        wait_until(api.is_healthy)
        client.get(f"/grocery/{PRIVATE_TEXT}")
        client.get("/nutrition/foods", params={"query": PRIVATE_TEXT})
        client.post("/auth/verify", json={"email": PRIVATE_TEXT, "code": PRIVATE_TEXT})
        push_pending_import(client)
        wait_until(lambda: "CheckViolation" in api.read_log())
        log = api.read_log()

    assert "GET /nutrition/foods" in log
    assert PRIVATE_TEXT not in log
    assert user.token not in log


def test_worker_logs_a_failed_task_without_private_text(
    settings, queued_import, rejected_pending_imports
):
    with create_celery_process(create_environment(settings), "worker", "--concurrency=1") as worker:
        wait_until(lambda: "CheckViolation" in worker.read_log())
        log = worker.read_log()

    assert PRIVATE_TEXT not in log


def test_traceback_names_the_cause_and_its_line_but_not_its_value():
    with pytest.raises(RuntimeError) as raised:  # noqa: PT012
        try:
            int(PRIVATE_TEXT)
        except ValueError as error:
            raise RuntimeError(str(error)) from error

    formatted = format_traceback(raised.value)

    assert "Caused by builtins.ValueError" in formatted
    assert "int(PRIVATE_TEXT)" in formatted
    assert PRIVATE_TEXT not in formatted


def test_traceback_keeps_the_message_of_an_operating_system_error():
    assert "No space left" in format_traceback(OSError(28, "No space left on device"))
