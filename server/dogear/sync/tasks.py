from datetime import UTC, datetime

from dogear.sync.purge import purge_expired_records
from dogear.worker import celery_app, get_worker_session_factory


@celery_app.task
def purge_records() -> None:
    purge_expired_records(get_worker_session_factory(), datetime.now(UTC))
