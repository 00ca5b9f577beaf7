"""Wakes the worker from the API, so that a new job does not wait for beat."""

import logging

from celery import Celery
from kombu.exceptions import OperationalError
from sqlalchemy.exc import SQLAlchemyError

from dogear.settings import WorkerSettings
from dogear.worker import create_celery_config

logger = logging.getLogger(__name__)


def enqueue_task(settings: WorkerSettings, task_name: str) -> None:
    """A broker failure only delays the job until beat's next sweep."""
    try:
        with Celery(set_as_current=False, changes=create_celery_config(settings)) as producer:
            # `retry` covers only publishing. Connection retries would hold a request thread.
            producer.conf.broker_transport_options |= {"max_retries": 0}
            producer.send_task(task_name, retry=False, ignore_result=True)
    except (OperationalError, SQLAlchemyError) as error:
        logger.warning("Task %s not enqueued: %s", task_name, type(error).__name__)
