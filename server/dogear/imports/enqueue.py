"""Wakes the worker from the API, so that a pushed import does not wait for beat."""

import logging

from celery import Celery
from kombu.exceptions import OperationalError
from sqlalchemy.exc import SQLAlchemyError

from dogear.settings import WorkerSettings
from dogear.worker import PENDING_IMPORTS_TASK, create_celery_config

logger = logging.getLogger(__name__)


def enqueue_pending_imports(settings: WorkerSettings) -> None:
    """A broker failure only delays the imports until beat's next sweep."""
    try:
        with Celery(set_as_current=False, changes=create_celery_config(settings)) as producer:
            producer.send_task(PENDING_IMPORTS_TASK, retry=False, ignore_result=True)
    except (OperationalError, SQLAlchemyError) as error:
        logger.warning("Pending imports not enqueued: %s", type(error).__name__)
