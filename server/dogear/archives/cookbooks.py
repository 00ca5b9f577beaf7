"""Adds imported recipes to the user's cookbooks, which are matched by name."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from dogear.archives.bundle import POSITION_GAP
from dogear.archives.models import ArchiveJob
from dogear.archives.photos import PhotoImporter
from dogear.archives.reader import Membership
from dogear.sync.constraints import normalize_name
from dogear.sync.models import Cookbook, CookbookEntry
from dogear.sync.records import CookbookEntryRecord, SyncedRecord


def create_cookbook_records(
    session: Session,
    job: ArchiveJob,
    photos: PhotoImporter,
    memberships: Sequence[tuple[UUID | None, Membership]],
    now: datetime,
) -> list[SyncedRecord]:
    """Return the missing cookbooks, and an entry for each membership that has a recipe id.

    The entries follow those that a cookbook had before the job. The caller has locked the user.
    """
    query = select(Cookbook.name, Cookbook.id).filter_by(user_id=job.user_id, deleted_at=None)
    ids_by_name = {normalize_name(name): id for name, id in session.execute(query)}
    last_positions = read_last_positions(session, job)
    records: dict[str, SyncedRecord] = {}
    for recipe_id, membership in memberships:
        name = normalize_name(membership.cookbook.name)
        if name not in ids_by_name:
            ids_by_name[name] = uuid4()
            cover_url = photos.import_photo(membership.cover_loaders, membership.cookbook.cover_url)
            version = {"id": ids_by_name[name], "updated_at": now, "deleted_at": None}
            cookbook = membership.cookbook.model_copy(update=version | {"cover_url": cover_url})
            records[cookbook.key] = cookbook
        if recipe_id:
            cookbook_id = ids_by_name[name]
            position = last_positions.get(cookbook_id, 0) + (membership.index + 1) * POSITION_GAP
            entry = CookbookEntryRecord(
                cookbook_id=cookbook_id, recipe_id=recipe_id, position=position, updated_at=now
            )
            records[entry.key] = entry
    return list(records.values())


def read_last_positions(session: Session, job: ArchiveJob) -> dict[UUID, int]:
    query = (
        select(CookbookEntry.cookbook_id, func.max(CookbookEntry.position))
        .where(
            CookbookEntry.user_id == job.user_id, CookbookEntry.server_updated_at < job.created_at
        )
        .group_by(CookbookEntry.cookbook_id)
    )
    return dict(session.execute(query).all())
