"""Last write wins, and the losing version is kept.

A record's stored `updated_at` increases with every write, so it identifies a version.
"""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid5

from dogear.sync.records import ConflictRecord, SyncedRecord

CONFLICT_ID_NAMESPACE = UUID("6f1d0c1e-5b0a-4c7e-9a55-3d2f8e41b7a9")


@dataclass(frozen=True)
class Resolution:
    is_pushed_stored: bool
    losing_version: SyncedRecord | None = None


def resolve_versions(
    pushed: SyncedRecord, stored: SyncedRecord | None, device_updated_at: datetime | None
) -> Resolution:
    """Choose between `pushed` and `stored`. The stored version wins a tie.

    `device_updated_at` is the latest version that was accepted from the pushing device. It is
    later than `pushed.base_updated_at` if the device never received the response to that push.
    """
    if stored is None:
        return Resolution(is_pushed_stored=True)
    is_replay = device_updated_at is not None and pushed.updated_at <= device_updated_at
    if is_replay:
        return Resolution(is_pushed_stored=False)

    is_newer = pushed.updated_at > stored.updated_at
    is_based_on_stored = stored.updated_at in (pushed.base_updated_at, device_updated_at)
    if (is_newer and is_based_on_stored) or has_same_content(pushed, stored):
        return Resolution(is_pushed_stored=is_newer)
    return Resolution(is_pushed_stored=is_newer, losing_version=stored if is_newer else pushed)


def has_same_content(first: SyncedRecord, second: SyncedRecord) -> bool:
    # A device derives a missing `source_key` without making a new version.
    ignored_fields = {"updated_at", "deleted_at", "source_key"}
    return (first.deleted_at is None) == (second.deleted_at is None) and (
        first.model_dump(exclude=ignored_fields) == second.model_dump(exclude=ignored_fields)
    )


def create_conflict(losing_version: SyncedRecord) -> ConflictRecord:
    """Derive the id from `losing_version`, so that a replayed push yields the same conflict."""
    now = datetime.now(UTC)
    return ConflictRecord(
        id=uuid5(CONFLICT_ID_NAMESPACE, losing_version.model_dump_json()),
        record_type=losing_version.type_name,
        record_key=losing_version.key,
        recipe_id=losing_version.get_recipe_id(),
        losing_version=losing_version.model_dump(mode="json"),
        created_at=now,
        updated_at=now,
    )
