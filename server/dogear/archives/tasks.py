from datetime import UTC, datetime

from dogear.archives.runner import TIME_SLICE_SECONDS, advance_next_job, remove_expired_jobs
from dogear.worker import celery_app, get_worker_session_factory, get_worker_settings


@celery_app.task
def run_archive_jobs() -> None:
    media_directory = get_worker_settings().media_directory
    if advance_next_job(get_worker_session_factory(), media_directory, datetime.now(UTC)):
        # Expires if it waits behind another slice; otherwise each beat would add a chain of tasks.
        run_archive_jobs.apply_async(expires=TIME_SLICE_SECONDS / 2)


@celery_app.task
def remove_archives() -> None:
    remove_expired_jobs(
        get_worker_session_factory(), get_worker_settings().media_directory, datetime.now(UTC)
    )
