from dogear.grocery.service import delete_expired_lists
from dogear.worker import celery_app, get_worker_session_factory


@celery_app.task
def purge_grocery_lists() -> None:
    with get_worker_session_factory().begin() as session:
        delete_expired_lists(session)
