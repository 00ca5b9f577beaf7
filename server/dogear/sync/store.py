"""Reads and writes of synced records. Every write, from any process, uses `write_records`."""

from collections.abc import Collection, Iterable, Sequence
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dogear.account.models import User
from dogear.auth.errors import AccountDeletedError
from dogear.sync.fields import format_timestamp
from dogear.sync.models import SyncCursor, Tombstone
from dogear.sync.records import KEY_SEPARATOR, SyncedRecord

CHANGE_CHANNEL = "record_changes"

RecordT = TypeVar("RecordT", bound=SyncedRecord)


def lock_user(session: Session, user_id: UUID) -> None:
    """Serialize the writes of `user_id` until commit. Call it before reading a record to revise."""
    # FOR NO KEY UPDATE does not block inserts that reference the user, such as a new session.
    query = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    if session.scalar(query) is None:
        raise AccountDeletedError("The account was deleted.")


def match_keys(record_class: type[SyncedRecord], keys: Iterable[str]) -> ColumnElement[bool]:
    columns = [record_class.model.__table__.c[name] for name in record_class.key_fields]
    return tuple_(*columns).in_([tuple(map(UUID, key.split(KEY_SEPARATOR))) for key in keys])


def read_records(
    session: Session, user_id: UUID, record_class: type[RecordT], *conditions: ColumnElement[bool]
) -> list[RecordT]:
    """Return the records of `user_id` that meet `conditions`, including soft-deleted ones."""
    query = select(*record_class.get_columns()).where(
        record_class.model.user_id == user_id, *conditions
    )
    # The ORM would copy every row and keep it alive, which triggers full garbage collections.
    result = session.connection().execute(query)
    names = list(result.keys())
    return [record_class.model_validate(dict(zip(names, row, strict=True))) for row in result]


def find_record(
    session: Session, user_id: UUID, record_class: type[RecordT], key: UUID | str
) -> RecordT | None:
    records = read_records(session, user_id, record_class, match_keys(record_class, [str(key)]))
    return records[0] if records else None


def group_by_class(records: Iterable[SyncedRecord]) -> dict[type[SyncedRecord], list[SyncedRecord]]:
    groups: dict[type[SyncedRecord], list[SyncedRecord]] = {}
    for record in records:
        groups.setdefault(type(record), []).append(record)
    return groups


def write_records(
    session: Session,
    user_id: UUID,
    records: Sequence[SyncedRecord] = (),
    *,
    purged_records: Sequence[SyncedRecord] = (),
    device_id: UUID | None = None,
) -> None:
    """Store `records`, replace `purged_records` with tombstones, and signal the user's devices.

    All of them get one `server_updated_at`, so they arrive in one page of a pull: split a large
    write into calls of at most 2,000 records. A changed record needs a later `updated_at` than the
    stored one (see `SyncedRecord.revise`). `device_id` names the device that pushed `records`.
    The caller commits.
    """
    if not records and not purged_records:
        return
    lock_user(session, user_id)
    server_updated_at = advance_cursor(session, user_id)
    for record_class, group in group_by_class(records).items():
        upsert_rows(session, user_id, record_class, group, server_updated_at, device_id)
    for record_class, group in group_by_class(purged_records).items():
        replace_with_tombstones(session, user_id, record_class, group, server_updated_at)
    signal_devices(session, user_id)


def signal_devices(session: Session, user_id: UUID) -> None:
    """Tell the connected devices of `user_id` to sync, once the transaction commits."""
    session.execute(select(func.pg_notify(CHANGE_CHANNEL, str(user_id))))


def advance_cursor(session: Session, user_id: UUID) -> datetime:
    """Return a timestamp later than that of every earlier write, even if the clock went back."""
    successor = func.max(SyncCursor.server_updated_at) + timedelta(microseconds=1)
    next_cursor = select(func.greatest(func.clock_timestamp(), successor)).where(
        SyncCursor.user_id == user_id
    )
    statement = (
        insert(SyncCursor)
        .values(user_id=user_id, server_updated_at=next_cursor.scalar_subquery())
        .returning(SyncCursor.server_updated_at)
    )
    return session.execute(statement).scalar_one()


def match_tombstones(
    user_id: UUID, record_class: type[SyncedRecord], keys: Collection[str]
) -> ColumnElement[bool]:
    return and_(
        Tombstone.user_id == user_id,
        Tombstone.record_type == record_class.type_name,
        Tombstone.record_key.in_(keys),
    )


def upsert_rows(
    session: Session,
    user_id: UUID,
    record_class: type[SyncedRecord],
    records: list[SyncedRecord],
    server_updated_at: datetime,
    device_id: UUID | None,
) -> None:
    model = record_class.model
    rows = [
        {
            **record.model_dump(by_alias=False),
            "user_id": user_id,
            "server_updated_at": server_updated_at,
            "device_versions": (
                {str(device_id): format_timestamp(record.updated_at)} if device_id else {}
            ),
        }
        for record in records
    ]
    statement = insert(model)
    new_row = statement.excluded
    upsert = statement.on_conflict_do_update(
        index_elements=["user_id", *record_class.key_fields],
        set_={
            **{name: new_row[name] for name in rows[0]},
            "device_versions": model.device_versions.concat(new_row.device_versions),
        },
    )
    session.connection().execute(upsert, rows)
    # A purged key can return, as when a recipe is added to the same cookbook again.
    keys = [record.key for record in records]
    session.execute(delete(Tombstone).where(match_tombstones(user_id, record_class, keys)))


def replace_with_tombstones(
    session: Session,
    user_id: UUID,
    record_class: type[SyncedRecord],
    records: list[SyncedRecord],
    server_updated_at: datetime,
) -> None:
    model = record_class.model
    keys = [record.key for record in records]
    session.execute(delete(model).where(model.user_id == user_id, match_keys(record_class, keys)))
    statement = insert(Tombstone).values(
        user_id=user_id, record_type=record_class.type_name, server_updated_at=server_updated_at
    )
    session.connection().execute(statement, [{"record_key": key} for key in keys])
