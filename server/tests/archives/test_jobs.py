import signal
import subprocess
import sys
from datetime import UTC, datetime, timedelta
from io import BytesIO
from zipfile import ZipFile

import pytest

from dogear.account.erasure import erase_pending_accounts
from dogear.archives.errors import LeaseLostError
from dogear.archives.importer import advance_import
from dogear.archives.leases import acquire_lease
from dogear.archives.runner import MAX_ATTEMPTS, remove_expired_jobs


def get_future_time(**offset):
    return datetime.now(UTC) + timedelta(**offset)


@pytest.fixture
def job_id(start_import, build_paprika_archive):
    """An import of three recipes that no worker has started."""
    return start_import(build_paprika_archive("Dal", "Stew", "Chili", categories=["Weeknights"]))


@pytest.fixture
def run_killed_worker(database_url, media_directory, pytestconfig):
    def run_process():
        module = "tests.archives.killed_worker"
        command = [sys.executable, "-m", module, database_url, media_directory]
        process = subprocess.run(command, cwd=pytestconfig.rootpath, check=False)
        assert process.returncode == -signal.SIGKILL

    return run_process


@pytest.fixture
def list_archive_files(media_directory):
    return lambda: list(media_directory.glob("*/archives/*"))


def test_progress_is_reported(job_id, import_one_entry, get_job):
    import_one_entry()
    job = get_job(job_id)
    assert (job["status"], job["processedCount"], job["totalCount"]) == ("running", 1, 3)


def test_import_resumes_after_its_worker_is_killed(
    job_id, import_one_entry, run_killed_worker, run_worker, get_job, pull_records
):
    import_one_entry()
    run_killed_worker()

    run_worker(get_future_time(minutes=2))

    assert (get_job(job_id)["importedCount"], get_job(job_id)["duplicateCount"]) == (3, 0)
    assert [len(pull_records()[name]) for name in ("recipes", "cookbooks", "cookbookEntries")] == [
        3,
        1,
        3,
    ]


def test_export_restarts_after_its_worker_is_killed(job_id, client, run_killed_worker, run_worker):
    run_worker()
    export_id = client.post("/archives/exports").json()["id"]
    run_killed_worker()

    run_worker(get_future_time(minutes=2))

    with ZipFile(BytesIO(client.get(f"/archives/jobs/{export_id}/file").content)) as zip_file:
        assert sum(name.startswith("recipes/") for name in zip_file.namelist()) == 3


def test_leased_job_is_not_leased_again(job_id, session_factory):
    acquire_lease(session_factory, datetime.now(UTC))
    assert acquire_lease(session_factory, datetime.now(UTC)) is None


def test_worker_with_an_expired_lease_cannot_write(job_id, session_factory, media_directory):
    expired_lease = acquire_lease(session_factory, datetime.now(UTC))
    acquire_lease(session_factory, get_future_time(minutes=2))
    with pytest.raises(LeaseLostError):
        advance_import(expired_lease, media_directory, 0)


def test_job_that_keeps_losing_its_worker_fails(job_id, session_factory, run_worker, get_job):
    for _ in range(MAX_ATTEMPTS):
        acquire_lease(session_factory, get_future_time(minutes=2))
    run_worker(get_future_time(minutes=2))
    assert get_job(job_id)["error"] == "interrupted"


def test_deleted_job_keeps_what_it_imported(
    job_id, import_one_entry, run_worker, client, pull_records
):
    import_one_entry()
    client.delete(f"/archives/jobs/{job_id}")
    run_worker()
    assert [recipe["title"] for recipe in pull_records()["recipes"]] == ["Dal"]


def test_second_import_is_refused_while_one_runs(job_id, client):
    response = client.post("/archives/imports", content=b"PK")
    assert (response.status_code, response.json()["code"]) == (409, "import_running")


def test_upload_is_removed_after_the_import(job_id, run_worker, list_archive_files):
    run_worker()
    assert list_archive_files() == []


def test_export_replaces_the_previous_one(export_archive, list_archive_files):
    export_archive()
    export_archive()
    assert len(list_archive_files()) == 1


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 1), (25, 0)])
def test_export_expires_after_a_day(
    export_archive, session_factory, media_directory, list_archive_files, hours, expected_count
):
    export_archive()
    remove_expired_jobs(session_factory, media_directory, get_future_time(hours=hours))
    assert len(list_archive_files()) == expected_count


def test_files_are_erased_with_the_account(
    job_id, client, session_factory, media_directory, list_archive_files
):
    client.delete("/account")
    erase_pending_accounts(session_factory, media_directory)
    assert list_archive_files() == []


def test_other_user_cannot_see_or_delete_a_job(job_id, client, other_user, get_job):
    client.delete(f"/archives/jobs/{job_id}", headers=other_user.headers)
    assert get_job(job_id, other_user.headers) is None
    assert get_job(job_id)["status"] == "running"


def test_other_user_cannot_download_an_export(client, other_user, run_worker):
    export_id = client.post("/archives/exports").json()["id"]
    run_worker()
    response = client.get(f"/archives/jobs/{export_id}/file", headers=other_user.headers)
    assert response.status_code == 404


def test_import_reaches_only_its_user(job_id, run_worker, pull_records, other_user):
    run_worker()
    assert pull_records(other_user.headers)["recipes"] == []
