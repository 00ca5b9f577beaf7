import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import text

from dogear.imports.pending import MAX_IMPORTS_PER_USER, start_due_attempts
from dogear.imports.pending_runner import run_due_imports

SOUP_URL = "https://kitchen.example/lentil-soup"
UNAVAILABLE_URL = "https://down.example/stew"
CREATED_AT = "2027-01-01T00:00:00.000Z"


@pytest.fixture
def push_import(client):
    def push(headers=None, **fields):
        defaults = {"status": "queued", "createdAt": CREATED_AT, "updatedAt": CREATED_AT}
        record = {"id": str(uuid4()), "url": SOUP_URL, **defaults, **fields}
        client.post("/sync", json={"pendingImports": [record]}, headers=headers).raise_for_status()
        return record

    return push


@pytest.fixture
def push_change(push_import):
    def push(record, updated_at="2027-01-02T00:00:00.000Z", **fields):
        versions = {"baseUpdatedAt": record["updatedAt"], "updatedAt": updated_at}
        push_import(**record | versions | fields)

    return push


@pytest.fixture
def pull_import(client):
    return lambda: client.get("/sync").json()["pendingImports"][0]


@pytest.fixture
def run_worker(session_factory, http_transport, media_directory):
    def run(seconds_later=0):
        now = datetime.now(UTC) + timedelta(seconds=seconds_later)
        asyncio.run(
            run_due_imports(
                session_factory, http_transport, media_directory, now, asyncio.to_thread
            )
        )

    return run


def test_queued_import_becomes_a_draft(push_import, run_worker, pull_import):
    push_import()
    run_worker()

    record = pull_import()
    assert (record["status"], record["attemptCount"]) == ("done", 1)
    assert record["draft"]["title"] == "Carrot, Ginger and Lentil Soup"


def test_permanent_failure_is_not_retried(push_import, run_worker, pull_import):
    push_import(url="https://guarded.example/pea-risotto")
    run_worker()
    run_worker(seconds_later=600)

    record = pull_import()
    assert (record["status"], record["error"], record["attemptCount"]) == ("failed", "blocked", 1)
    assert record["draft"]["fetchUrl"] == "https://guarded.example/pea-risotto"


def test_transient_failure_is_retried_with_backoff(push_import, run_worker, pull_import):
    push_import(url=UNAVAILABLE_URL)

    states = []
    for seconds_later in (0, 5, 20, 20, 70, 600):
        run_worker(seconds_later)
        states.append((pull_import()["status"], pull_import()["attemptCount"]))

    assert states == [("queued", 1)] * 2 + [("queued", 2)] * 2 + [("failed", 3)] * 2


def test_retry_from_a_device_starts_again(
    push_import, push_change, run_worker, pull_import, responses, render_page
):
    push_import(url=UNAVAILABLE_URL, attemptCount=2)
    run_worker(seconds_later=600)
    responses[UNAVAILABLE_URL] = httpx.Response(200, html=render_page())

    push_change(pull_import(), status="queued", attemptCount=0)
    run_worker()

    assert (pull_import()["status"], pull_import()["error"]) == ("done", None)


def test_import_of_a_killed_worker_runs_again(
    push_import, run_worker, pull_import, session_factory
):
    push_import()
    start_due_attempts(session_factory, datetime.now(UTC))

    run_worker(seconds_later=30)
    assert pull_import()["status"] == "running"
    run_worker(seconds_later=70)
    assert pull_import()["status"] == "done"


def test_import_fails_if_its_last_attempt_lost_its_worker(push_import, run_worker, pull_import):
    push_import(status="running", attemptCount=3)
    run_worker(seconds_later=70)

    assert (pull_import()["status"], pull_import()["error"]) == ("failed", "timed_out")


def test_exception_in_one_import_spares_the_batch(push_import, run_worker, client, responses):
    async def raise_error(request):
        raise RuntimeError

    responses[UNAVAILABLE_URL] = raise_error
    push_import(url=UNAVAILABLE_URL)
    push_import()
    run_worker()

    records = client.get("/sync").json()["pendingImports"]
    assert sorted(record["status"] for record in records) == ["done", "running"]


def test_import_removed_while_running_stays_removed(
    push_import, push_change, run_worker, pull_import, responses, render_page
):
    async def remove_then_answer(request):
        await asyncio.to_thread(push_change, record, deletedAt=CREATED_AT)
        return httpx.Response(200, html=render_page())

    responses[SOUP_URL] = remove_then_answer
    record = push_import()
    run_worker()

    assert (pull_import()["deletedAt"], pull_import()["draft"]) == (CREATED_AT, None)


def test_removal_from_a_device_with_a_slow_clock_applies(
    push_import, push_change, run_worker, pull_import
):
    record = push_import()
    run_worker()

    push_change(record, updated_at="2027-01-01T00:00:00.001Z", deletedAt=CREATED_AT)

    assert pull_import()["deletedAt"] == CREATED_AT


def test_result_survives_a_stale_push_with_a_fast_clock(
    push_import, push_change, run_worker, pull_import, client
):
    record = push_import()
    run_worker()

    push_change(record, updated_at="2099-01-01T00:00:00.000Z")

    assert pull_import()["status"] == "done"
    assert client.get("/sync").json()["recordConflicts"] == []


def test_one_users_backlog_does_not_delay_another_user(push_import, other_user, session_factory):
    for _ in range(MAX_IMPORTS_PER_USER + 1):
        push_import()
    push_import(headers=other_user.headers)

    attempts = start_due_attempts(session_factory, datetime.now(UTC))

    assert len(attempts) == MAX_IMPORTS_PER_USER + 1
    assert attempts[-1].user_id == other_user.id


@pytest.mark.parametrize(("status", "message_count"), [("queued", 1), ("failed", 0)])
def test_push_of_a_queued_import_wakes_the_worker(
    push_import, session_factory, status, message_count
):
    query = text("SELECT count(*) FROM kombu_message WHERE payload LIKE '%run_pending_imports%'")
    with session_factory() as session:
        initial_count = session.scalar(query)
        push_import(status=status)

        assert session.scalar(query) == initial_count + message_count


def test_a_parser_is_preloaded_before_the_import(
    push_import, session_factory, http_transport, media_directory
):
    parsed_urls = []

    async def run_parser(parser):
        parsed_urls.append(parser.args[1])
        return parser()

    push_import()
    now = datetime.now(UTC)
    asyncio.run(run_due_imports(session_factory, http_transport, media_directory, now, run_parser))

    assert parsed_urls[1:] == [SOUP_URL]
