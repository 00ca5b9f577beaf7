"""The operations on a user's jobs that the API offers."""

from pathlib import Path
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session

from dogear.archives.errors import ImportRunningError
from dogear.archives.files import get_archive_path
from dogear.archives.models import ArchiveFailure, ArchiveJob, JobKind
from dogear.archives.schemas import ArchiveEntryFailure, ArchiveJobState
from dogear.errors import NotFoundError
from dogear.sync.store import lock_user


def check_no_import_running(session: Session, user_id: UUID) -> None:
    query = select(ArchiveJob.id).filter_by(user_id=user_id, kind="import", status="running")
    if job_id := session.scalar(query):
        raise ImportRunningError(f"Import {job_id} is still running.")


def create_job(
    session: Session, media_directory: Path, user_id: UUID, kind: JobKind, job_id: UUID
) -> ArchiveJobState:
    """Replace the user's previous job of `kind`, unless that is a running import."""
    lock_user(session, user_id)
    if kind == "import":
        check_no_import_running(session, user_id)
    delete_jobs(session, media_directory, ArchiveJob.user_id == user_id, ArchiveJob.kind == kind)
    job = ArchiveJob(id=job_id, user_id=user_id, kind=kind)
    session.add(job)
    session.flush()
    return describe_job(session, job)


def delete_jobs(session: Session, media_directory: Path, *conditions: ColumnElement[bool]) -> None:
    """Delete the matching jobs and their files. A worker stops at its next commit."""
    statement = delete(ArchiveJob).where(*conditions).returning(ArchiveJob.user_id, ArchiveJob.id)
    for user_id, job_id in session.execute(statement):
        get_archive_path(media_directory, user_id, job_id).unlink(missing_ok=True)


def list_jobs(session: Session, user_id: UUID) -> list[ArchiveJobState]:
    jobs = session.scalars(select(ArchiveJob).filter_by(user_id=user_id)).all()
    return [describe_job(session, job) for job in jobs]


def describe_job(session: Session, job: ArchiveJob) -> ArchiveJobState:
    state = ArchiveJobState.model_validate(job)
    if job.status != "running":
        query = select(ArchiveFailure).filter_by(job_id=job.id).order_by(ArchiveFailure.entry_index)
        state.failures = [ArchiveEntryFailure.model_validate(row) for row in session.scalars(query)]
    return state


def find_export_file(session: Session, media_directory: Path, user_id: UUID, job_id: UUID) -> Path:
    query = select(ArchiveJob.id).filter_by(
        id=job_id, user_id=user_id, kind="export", status="done"
    )
    path = get_archive_path(media_directory, user_id, job_id)
    if session.scalar(query) is None or not path.exists():
        raise NotFoundError(f"Job {job_id} is not a finished export.")
    return path
