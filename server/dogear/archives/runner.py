"""Advances jobs in the worker, and removes them when they expire."""

from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy.orm import Session, sessionmaker

from dogear.archives.errors import JobFailedError, JobFailureReason, LeaseLostError
from dogear.archives.exporter import write_export
from dogear.archives.files import get_archive_path, remove_files_before
from dogear.archives.importer import advance_import
from dogear.archives.leases import Lease, acquire_lease
from dogear.archives.models import ArchiveJob, JobStatus
from dogear.archives.service import delete_jobs
from dogear.auth.errors import AccountDeletedError

# An import then yields the worker, so that it delays no other task for long.
TIME_SLICE_SECONDS = 8.0
MAX_ATTEMPTS = 3
RETENTION_PERIOD = timedelta(days=1)


def advance_next_job(
    session_factory: sessionmaker[Session],
    media_directory: Path,
    now: datetime,
    time_slice_seconds: float = TIME_SLICE_SECONDS,
) -> bool:
    """Write one export, or one time slice of an import. Return False if no job is due."""
    lease = acquire_lease(session_factory, now)
    if lease is None:
        return False
    with suppress(LeaseLostError, AccountDeletedError):
        try:
            is_done = run_job(lease, media_directory, time_slice_seconds)
        except JobFailedError as error:
            release_lease(lease, media_directory, "failed", error.reason)
        else:
            release_lease(lease, media_directory, "done" if is_done else "running")
    return True


def run_job(lease: Lease, media_directory: Path, time_slice_seconds: float) -> bool:
    """Return whether the job is complete."""
    if lease.job.attempt_count > MAX_ATTEMPTS:
        raise JobFailedError("interrupted")
    if lease.job.kind == "import":
        return advance_import(lease, media_directory, time_slice_seconds)
    write_export(lease, media_directory)
    return True


def release_lease(
    lease: Lease, media_directory: Path, status: JobStatus, error: JobFailureReason | None = None
) -> None:
    with lease.update_job() as (_, job):
        job.status, job.error = status, error
        job.lease_id, job.attempt_count = None, 0
    if job.kind == "import" and status != "running":
        get_archive_path(media_directory, job.user_id, job.id).unlink(missing_ok=True)


def remove_expired_jobs(
    session_factory: sessionmaker[Session], media_directory: Path, now: datetime
) -> None:
    expiry_time = now - RETENTION_PERIOD
    with session_factory.begin() as session:
        delete_jobs(session, media_directory, ArchiveJob.created_at < expiry_time)
    remove_files_before(media_directory, expiry_time)
