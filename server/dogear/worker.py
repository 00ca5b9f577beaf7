"""The Celery application: `celery --app dogear.worker worker` and `... beat`.

The PostgreSQL broker drops the message of a task whose worker is killed. No job depends on one
message: each task is an idempotent sweep over state in our own tables, and beat repeats it.
"""

import warnings
from datetime import timedelta
from functools import cache

import httpx
from celery import Celery
from celery.schedules import crontab
from celery.signals import after_setup_logger
from kombu.transport.sqlalchemy import Transport as PostgresTransport
from sqlalchemy.orm import Session, sessionmaker

from dogear.database import create_database_engine, create_session_factory
from dogear.imports.fetcher import create_public_transport
from dogear.log_redaction import install_log_redaction
from dogear.settings import WorkerSettings, load_settings

# Raised by the models of kombu's PostgreSQL transport in every process that uses it.
warnings.filterwarnings("ignore", message="The ``noload`` loader strategy is deprecated")
# A busy worker also sleeps for this interval, so the default of 1 second allows each process one
# task a second. As a transport option, it would be passed on to `create_engine` and refused.
PostgresTransport.polling_interval = 0.2

TASK_MODULES = [
    "dogear.account.tasks",
    "dogear.archives.tasks",
    "dogear.grocery.tasks",
    "dogear.images.tasks",
    "dogear.imports.tasks",
    "dogear.maintenance",
    "dogear.sync.tasks",
]

ARCHIVE_JOBS_TASK = "dogear.archives.tasks.run_archive_jobs"
PENDING_IMPORTS_TASK = "dogear.imports.tasks.run_pending_imports"

BEAT_SCHEDULE: dict[str, dict[str, object]] = {
    "run-pending-imports": {"task": PENDING_IMPORTS_TASK, "schedule": timedelta(seconds=10)},
    "run-archive-jobs": {"task": ARCHIVE_JOBS_TASK, "schedule": timedelta(seconds=10)},
    "remove-archives": {
        "task": "dogear.archives.tasks.remove_archives",
        "schedule": crontab(minute="45"),
    },
    "purge-grocery-lists": {
        "task": "dogear.grocery.tasks.purge_grocery_lists",
        "schedule": crontab(minute="25"),
    },
    "erase-deleted-accounts": {
        "task": "dogear.account.tasks.erase_deleted_accounts",
        "schedule": timedelta(seconds=30),
    },
    "run-maintenance": {
        "task": "dogear.maintenance.run_maintenance",
        "schedule": crontab(minute="*/10"),
    },
    "purge-records": {"task": "dogear.sync.tasks.purge_records", "schedule": crontab(minute="15")},
    "remove-images": {
        "task": "dogear.images.tasks.remove_images",
        "schedule": crontab(hour="3", minute="30"),
    },
}


@cache
def get_worker_settings() -> WorkerSettings:
    return load_settings(WorkerSettings)


@cache
def get_worker_session_factory() -> sessionmaker[Session]:
    """Create the engine on first use, which is after the worker process has forked."""
    return create_session_factory(create_database_engine(get_worker_settings()))


def create_worker_transport() -> httpx.AsyncBaseTransport:
    """An entry point can replace the transport through the `create_http_transport` setting."""
    create_transport = celery_app.conf.get("create_http_transport", create_public_transport)
    transport: httpx.AsyncBaseTransport = create_transport()
    return transport


def create_celery_config(settings: WorkerSettings) -> dict[str, object]:
    config: dict[str, object] = {
        "beat_schedule": BEAT_SCHEDULE,
        # Keeps no state file. Schedules of an hour or more are crontabs, which survive restarts.
        "beat_scheduler": "dogear.beat_scheduler:ReconnectingScheduler",
        "broker_connection_max_retries": None,
        # Affects no task here, but Celery warns at each reconnection while it is false.
        "worker_cancel_long_running_tasks_on_connection_loss": True,
        "worker_enable_remote_control": False,
        "worker_prefetch_multiplier": 1,
    }
    if settings.celery_broker_url:
        return config | {"broker_url": settings.celery_broker_url.get_secret_value()}
    return config | {
        "broker_url": f"sqla+{settings.database_url}",
        "broker_transport_options": {"pool_pre_ping": True},
    }


@after_setup_logger.connect
def redact_logs(**_: object) -> None:
    install_log_redaction()


celery_app = Celery("dogear", include=TASK_MODULES)
# A callable is evaluated on first use, so importing a task reads no settings.
celery_app.add_defaults(lambda: create_celery_config(get_worker_settings()))
