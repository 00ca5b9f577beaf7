from datetime import UTC, datetime

from dogear.images.cleanup import remove_unreferenced_images
from dogear.worker import celery_app, get_worker_session_factory, get_worker_settings


@celery_app.task
def remove_images() -> None:
    remove_unreferenced_images(
        get_worker_session_factory(), get_worker_settings().media_directory, datetime.now(UTC)
    )
