"""The life cycle of pending imports: queued, running, then done, failed or queued again.

The synced record is the only job state. Delays count from its `server_updated_at`, which no
device's clock affects.
"""

from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy import ColumnElement, and_, case, func, select
from sqlalchemy.orm import Session, sessionmaker

from dogear.auth.errors import AccountDeletedError
from dogear.imports.errors import FailureReason
from dogear.imports.schemas import ImportResult
from dogear.sync.models import PendingImport
from dogear.sync.records import PendingImportRecord
from dogear.sync.store import find_record, lock_user, read_records, write_records

MAX_ATTEMPTS = 3
# The delay before the next attempt, by the number of attempts made.
RETRY_DELAYS = {1: timedelta(seconds=15), 2: timedelta(seconds=60)}
# An attempt that is still running after this time has lost its worker.
RUNNING_TIMEOUT = timedelta(seconds=60)
TRANSIENT_REASONS = {FailureReason.TIMED_OUT, FailureReason.UNREACHABLE}
MAX_USERS_PER_BATCH = 20
MAX_IMPORTS_PER_USER = 10


@dataclass(frozen=True)
class Attempt:
    user_id: UUID
    # The version that marks the import as running.
    record: PendingImportRecord


def match_due_imports(now: datetime) -> ColumnElement[bool]:
    written_before = case(
        (PendingImport.status == "running", now - RUNNING_TIMEOUT),
        *(
            (PendingImport.attempt_count == count, now - delay)
            for count, delay in RETRY_DELAYS.items()
        ),
        else_=PendingImport.server_updated_at,
    )
    return and_(
        PendingImport.status.in_(["queued", "running"]),
        PendingImport.deleted_at.is_(None),
        PendingImport.server_updated_at <= written_before,
    )


def start_due_attempts(session_factory: sessionmaker[Session], now: datetime) -> list[Attempt]:
    """Mark a batch of due imports as running, starting with the users who have waited longest."""
    query = (
        select(PendingImport.user_id)
        .where(match_due_imports(now))
        .group_by(PendingImport.user_id)
        .order_by(func.min(PendingImport.server_updated_at))
        .limit(MAX_USERS_PER_BATCH)
    )
    with session_factory() as session:
        user_ids = session.scalars(query).all()
    attempts: list[Attempt] = []
    for user_id in user_ids:
        with suppress(AccountDeletedError), session_factory.begin() as session:
            attempts += start_user_attempts(session, user_id, now)
    return attempts


def start_user_attempts(session: Session, user_id: UUID, now: datetime) -> list[Attempt]:
    lock_user(session, user_id)
    due_records = read_records(session, user_id, PendingImportRecord, match_due_imports(now))
    due_records.sort(key=lambda record: (record.attempt_count, record.created_at))
    records = [
        record.revise(status="running", attempt_count=record.attempt_count + 1)
        if record.attempt_count < MAX_ATTEMPTS
        else record.revise(status="failed", error=FailureReason.TIMED_OUT)
        for record in due_records[:MAX_IMPORTS_PER_USER]
    ]
    write_records(session, user_id, records)
    return [Attempt(user_id, record) for record in records if record.status == "running"]


def finish_attempt(
    session_factory: sessionmaker[Session], attempt: Attempt, result: ImportResult
) -> None:
    """Store `result`, unless a device has removed or retried the import in the meantime."""
    with suppress(AccountDeletedError), session_factory.begin() as session:
        lock_user(session, attempt.user_id)
        record = find_record(session, attempt.user_id, PendingImportRecord, attempt.record.id)
        if record == attempt.record:
            write_records(session, attempt.user_id, [apply_result(attempt.record, result)])


def apply_result(record: PendingImportRecord, result: ImportResult) -> PendingImportRecord:
    if result.reason in TRANSIENT_REASONS and record.attempt_count < MAX_ATTEMPTS:
        return record.revise(status="queued", error=result.reason)
    try:
        draft = result.model_dump(mode="json")
        return record.revise(status=result.status, error=result.reason, draft=draft)
    except ValidationError:
        # The draft exceeds the size of a synced record.
        return record.revise(status="failed", error=FailureReason.TOO_LARGE)
