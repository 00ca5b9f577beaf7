from contextlib import contextmanager

from celery import Celery
from sqlalchemy import make_url, text

from dev.database import connect_to_maintenance_database
from dogear.beat_scheduler import ReconnectingScheduler
from dogear.worker import create_celery_config


@contextmanager
def refuse_connections(database_url):
    name = make_url(database_url).database
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false"))
        connection.execute(
            text("SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :n"),
            {"n": name},
        )
        try:
            yield
        finally:
            connection.execute(text(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true"))


def test_beat_sends_tasks_again_after_a_database_outage(settings, session_factory):
    celery_app = Celery(set_as_current=False)
    celery_app.conf.update(create_celery_config(settings))
    scheduler = ReconnectingScheduler(celery_app)
    entry = scheduler.schedule["run-maintenance"]
    scheduler.apply_entry(entry, scheduler.producer)
    with refuse_connections(settings.database_url):
        scheduler.apply_entry(entry, scheduler.producer)

    scheduler.apply_entry(entry, scheduler.producer)

    with session_factory() as session:
        assert session.scalar(text("SELECT count(*) FROM kombu_message")) == 2
