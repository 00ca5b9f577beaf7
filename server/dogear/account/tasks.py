from dogear.account.erasure import erase_pending_accounts
from dogear.worker import celery_app, get_worker_session_factory, get_worker_settings


@celery_app.task
def erase_deleted_accounts() -> None:
    erase_pending_accounts(get_worker_session_factory(), get_worker_settings().media_directory)
