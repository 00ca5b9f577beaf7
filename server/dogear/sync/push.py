"""`POST /sync`: resolves each pushed record against the stored one and writes the winners."""

from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dogear.images.service import find_missing_images
from dogear.sync.conflicts import create_conflict, resolve_versions
from dogear.sync.constraints import find_excess_rows, rename_duplicate_cookbooks
from dogear.sync.models import Tombstone
from dogear.sync.records import (
    KEY_SEPARATOR,
    ConflictRecord,
    PendingImportRecord,
    PreferenceRecord,
    RecipeRecord,
    SyncedRecord,
)
from dogear.sync.schemas import PushRequest, PushResponse, PushResult, PushStatus, RecordLists
from dogear.sync.store import (
    group_by_class,
    lock_user,
    match_keys,
    match_tombstones,
    read_records,
    write_records,
)


@dataclass
class PushPlan:
    """What a push writes and answers."""

    results: list[PushResult]
    winners: list[SyncedRecord] = field(default_factory=list)
    losers: list[SyncedRecord] = field(default_factory=list)
    # The stored versions that differ from the pushed ones.
    corrections: list[SyncedRecord] = field(default_factory=list)

    def add_result(
        self, record: SyncedRecord, status: PushStatus, error: str | None = None
    ) -> None:
        self.results.append(
            PushResult(
                record_type=record.type_name, record_key=record.key, status=status, error=error
            )
        )


def push_records(
    session: Session, media_directory: Path, user_id: UUID, request: PushRequest
) -> PushResponse:
    lock_user(session, user_id)
    plan = PushPlan(results=list(request.get_refusals()))
    records = request.get_records()

    purged_recipe_ids = find_purged_recipe_ids(session, user_id, records)
    remaining_records = []
    for record in records:
        if record.get_recipe_id() in purged_recipe_ids:
            plan.add_result(record, "purged")
        else:
            remaining_records.append(record)
    for record_class, group in group_by_class(remaining_records).items():
        plan_records(plan, session, user_id, request.device_id, record_class, group)

    winners = rename_duplicate_cookbooks(session, user_id, plan.winners)
    renamed_records = [new for new, old in zip(winners, plan.winners, strict=True) if new != old]
    conflicts = create_new_conflicts(session, user_id, plan.losers)
    write_records(session, user_id, [*winners, *conflicts], device_id=request.device_id)
    stored = RecordLists.from_records([*plan.corrections, *renamed_records])
    image_urls = [
        *(recipe.image_url for recipe in request.recipes if recipe.image_url),
        *(cookbook.cover_url for cookbook in request.cookbooks if cookbook.cover_url),
    ]
    return PushResponse(
        results=plan.results,
        stored=stored,
        missing_image_urls=find_missing_images(media_directory, user_id, image_urls),
    )


def plan_records(
    plan: PushPlan,
    session: Session,
    user_id: UUID,
    device_id: UUID | None,
    record_class: type[SyncedRecord],
    records: list[SyncedRecord],
) -> None:
    """Add `records`, which are all of `record_class`, to `plan`."""
    keys = [record.key for record in records]
    stored_records = read_records(session, user_id, record_class, match_keys(record_class, keys))
    stored_by_key = {record.key: record for record in stored_records}
    device_versions = read_device_versions(session, user_id, device_id, record_class, keys)
    limit_errors = find_excess_rows(session, user_id, record_class, records)
    seen_keys = set()

    for pushed, key in zip(records, keys, strict=True):
        stored = stored_by_key.get(key)
        error = limit_errors.get(key) or find_permission_error(user_id, pushed)
        if error or key in seen_keys:
            plan.add_result(pushed, "refused", error or "The record occurs twice in this push.")
        elif isinstance(pushed, ConflictRecord):
            plan_dismissal(plan, pushed, stored)
        else:
            plan_version(plan, pushed, stored, device_versions.get(key))
        seen_keys.add(key)


def find_permission_error(user_id: UUID, record: SyncedRecord) -> str | None:
    if isinstance(record, PreferenceRecord) and record.id != user_id:
        return "id: must be the id of the signed-in user."
    if isinstance(record, ConflictRecord) and record.deleted_at is None:
        return "deletedAt: a device can only delete a conflict."
    return None


def plan_version(
    plan: PushPlan,
    pushed: SyncedRecord,
    stored: SyncedRecord | None,
    device_updated_at: datetime | None,
) -> None:
    resolution = resolve_versions(pushed, stored, device_updated_at)
    if resolution.losing_version and stored and isinstance(pushed, PendingImportRecord):
        plan_stale_import(plan, pushed, stored)
        return
    if resolution.losing_version:
        plan.losers.append(resolution.losing_version)
    if resolution.is_pushed_stored:
        plan.winners.append(pushed)
        plan.add_result(pushed, "accepted")
    elif stored and stored.model_dump() != pushed.model_dump():
        plan.corrections.append(stored)
        plan.add_result(pushed, "superseded")
    else:
        plan.add_result(pushed, "accepted")


def plan_stale_import(plan: PushPlan, pushed: SyncedRecord, stored: SyncedRecord) -> None:
    """The worker writes pending imports too, so device clocks cannot order their versions.

    A removal always applies. Any other change yields to `stored`, and no conflict is kept.
    """
    if pushed.deleted_at and stored.deleted_at is None:
        stored = stored.revise(deleted_at=pushed.deleted_at)
        plan.winners.append(stored)
    plan.corrections.append(stored)
    plan.add_result(pushed, "superseded")


def plan_dismissal(plan: PushPlan, pushed: ConflictRecord, stored: SyncedRecord | None) -> None:
    """Take only `deleted_at` from `pushed`. A conflict that is not stored has been purged."""
    if stored and stored.deleted_at is None:
        stored = stored.revise(deleted_at=pushed.deleted_at)
        plan.winners.append(stored)
    if stored:
        plan.corrections.append(stored)
    plan.add_result(pushed, "accepted")


def find_purged_recipe_ids(
    session: Session, user_id: UUID, records: list[SyncedRecord]
) -> set[UUID]:
    keys = {str(recipe_id) for record in records if (recipe_id := record.get_recipe_id())}
    query = select(Tombstone.record_key).where(match_tombstones(user_id, RecipeRecord, keys))
    return set(map(UUID, session.scalars(query)))


def read_device_versions(
    session: Session,
    user_id: UUID,
    device_id: UUID | None,
    record_class: type[SyncedRecord],
    keys: list[str],
) -> dict[str, datetime]:
    """Map each of `keys` to the `updated_at` that was last accepted from `device_id`, if any."""
    if device_id is None:
        return {}
    model = record_class.model
    key_columns = [model.__table__.c[name] for name in record_class.key_fields]
    query = select(model.device_versions[str(device_id)], *key_columns).where(
        model.user_id == user_id, match_keys(record_class, keys)
    )
    return {
        KEY_SEPARATOR.join(map(str, key_values)): datetime.fromisoformat(updated_at)
        for updated_at, *key_values in session.execute(query)
        if updated_at
    }


def create_new_conflicts(
    session: Session, user_id: UUID, losers: list[SyncedRecord]
) -> list[ConflictRecord]:
    """Skip conflicts that are already stored, so that a replay cannot undo a dismissal."""
    if not losers:
        return []
    conflicts = {conflict.key: conflict for conflict in map(create_conflict, losers)}
    stored = read_records(session, user_id, ConflictRecord, match_keys(ConflictRecord, conflicts))
    for conflict in stored:
        del conflicts[conflict.key]
    return list(conflicts.values())
