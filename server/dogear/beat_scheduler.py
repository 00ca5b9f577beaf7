from celery.beat import ScheduleEntry, Scheduler
from kombu import Producer


class ReconnectingScheduler(Scheduler):
    """Beat's in-memory scheduler, with a new broker connection for each task that it sends.

    Celery's own keeps one producer, which never recovers once a publish to PostgreSQL has failed.
    """

    def apply_entry(self, entry: ScheduleEntry, producer: Producer | None = None) -> None:
        with self.app.connection_for_write() as connection:
            super().apply_entry(entry, Producer(connection, auto_declare=False))
