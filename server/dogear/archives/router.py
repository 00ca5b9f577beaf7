from datetime import timedelta
from uuid import UUID, uuid4

from fastapi import APIRouter, BackgroundTasks, Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse
from starlette.requests import ClientDisconnect

from dogear.archives.files import get_archive_path, write_upload
from dogear.archives.models import ArchiveJob
from dogear.archives.schemas import ArchiveJobState
from dogear.archives.service import (
    check_no_import_running,
    create_job,
    delete_jobs,
    find_export_file,
    list_jobs,
)
from dogear.auth.dependencies import CurrentUser
from dogear.database import DatabaseSession, SessionFactory
from dogear.dependencies import AppSettings
from dogear.enqueue import enqueue_task
from dogear.errors import ApiError
from dogear.rate_limits import RateLimit, enforce_rate_limit
from dogear.worker import ARCHIVE_JOBS_TASK

router = APIRouter(prefix="/archives", tags=["archives"])

BINARY_BODY = {
    "required": True,
    "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
}


class ZipResponse(FileResponse):
    media_type = "application/zip"


def limit_job_rate(
    user: CurrentUser, session_factory: SessionFactory, settings: AppSettings
) -> None:
    limit = RateLimit("archive jobs", settings.archive_jobs_per_hour, timedelta(hours=1))
    enforce_rate_limit(session_factory, limit, str(user.id))


def reject_second_import(user: CurrentUser, session_factory: SessionFactory) -> None:
    with session_factory() as session:
        check_no_import_running(session, user.id)


@router.post(
    "/imports",
    status_code=202,
    dependencies=[Depends(limit_job_rate), Depends(reject_second_import)],
    openapi_extra={"requestBody": BINARY_BODY},
)
async def start_archive_import(
    request: Request,
    user: CurrentUser,
    session_factory: SessionFactory,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
) -> ArchiveJobState:
    """Import the file that is the request's body. It is read only after authentication."""
    job_id = uuid4()
    path = get_archive_path(settings.media_directory, user.id, job_id)

    def commit_job() -> ArchiveJobState:
        with session_factory.begin() as session:
            return create_job(session, settings.media_directory, user.id, "import", job_id)

    try:
        await write_upload(path, request.stream())
        job = await run_in_threadpool(commit_job)
    except BaseException as error:
        path.unlink(missing_ok=True)
        if isinstance(error, ClientDisconnect):
            raise ApiError("The client disconnected during the upload.") from error
        raise
    background_tasks.add_task(enqueue_task, settings, ARCHIVE_JOBS_TASK)
    return job


@router.post("/exports", status_code=202, dependencies=[Depends(limit_job_rate)])
def start_archive_export(
    user: CurrentUser,
    session: DatabaseSession,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
) -> ArchiveJobState:
    background_tasks.add_task(enqueue_task, settings, ARCHIVE_JOBS_TASK)
    return create_job(session, settings.media_directory, user.id, "export", uuid4())


@router.get("/jobs")
def list_archive_jobs(user: CurrentUser, session: DatabaseSession) -> list[ArchiveJobState]:
    """Return the user's latest import and latest export, until they are deleted or expire."""
    return list_jobs(session, user.id)


@router.get("/jobs/{job_id}/file", response_class=ZipResponse)
def download_archive(
    job_id: UUID, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> ZipResponse:
    path = find_export_file(session, settings.media_directory, user.id, job_id)
    return ZipResponse(path, filename="dogear.zip", headers={"Cache-Control": "no-store"})


@router.delete("/jobs/{job_id}", status_code=204)
def delete_archive_job(
    job_id: UUID, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> None:
    """Stop the job and remove its file. Imported recipes are kept. An unknown id is ignored."""
    delete_jobs(
        session, settings.media_directory, ArchiveJob.user_id == user.id, ArchiveJob.id == job_id
    )
