"""The Celery application: `celery --app dogear.worker worker` and `... beat`."""

from functools import cache

from celery import Celery
from celery.schedules import crontab
from sqlalchemy.orm import Session, sessionmaker

from dogear.database import create_database_engine, create_session_factory
from dogear.settings import WorkerSettings

TASK_MODULES: list[str] = ["dogear.images.tasks", "dogear.sync.tasks"]

BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    "remove-images": {
        "task": "dogear.images.tasks.remove_images",
        "schedule": crontab(hour="3", minute="30"),
    },
    "purge-records": {"task": "dogear.sync.tasks.purge_records", "schedule": crontab(minute="15")},
}


@cache
def get_worker_settings() -> WorkerSettings:
    return WorkerSettings()


@cache
def get_worker_session_factory() -> sessionmaker[Session]:
    """Create the engine on first use, which is after the worker process has forked."""
    return create_session_factory(create_database_engine(get_worker_settings()))


celery_app = Celery("dogear", include=TASK_MODULES)
celery_app.conf.beat_schedule = BEAT_SCHEDULE
