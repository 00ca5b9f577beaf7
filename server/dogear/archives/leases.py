"""A worker holds a job through a lease, which expires if the worker stops committing."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session, sessionmaker

from dogear.archives.errors import LeaseLostError
from dogear.archives.models import ArchiveJob
from dogear.sync.store import lock_user

LEASE_TIMEOUT = timedelta(seconds=60)


@dataclass(frozen=True)
class Lease:
    session_factory: sessionmaker[Session]
    # The job as it was when the lease began.
    job: ArchiveJob

    @contextmanager
    def update_job(self) -> Iterator[tuple[Session, ArchiveJob]]:
        """Renew the lease and commit the changes to the job together with the session's writes.

        Raises LeaseLostError or AccountDeletedError.
        """
        query = select(ArchiveJob).filter_by(id=self.job.id, lease_id=self.job.lease_id)
        with self.session_factory.begin() as session:
            # The API and account erasure also lock the user before the job.
            lock_user(session, self.job.user_id)
            job = session.scalar(query.with_for_update())
            if job is None:
                raise LeaseLostError
            job.updated_at = func.clock_timestamp()
            yield session, job


def acquire_lease(session_factory: sessionmaker[Session], now: datetime) -> Lease | None:
    """Lease the running job that has waited longest, which schedules jobs round-robin."""
    query = (
        select(ArchiveJob)
        .where(
            ArchiveJob.status == "running",
            or_(ArchiveJob.lease_id.is_(None), ArchiveJob.updated_at < now - LEASE_TIMEOUT),
        )
        .order_by(ArchiveJob.updated_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    with session_factory.begin() as session:
        job = session.scalar(query)
        if job is None:
            return None
        job.lease_id = uuid4()
        job.attempt_count += 1
    return Lease(session_factory, job)
