"""Replaces records with tombstones once their retention period has passed."""

from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, union
from sqlalchemy.orm import Session, sessionmaker

from dogear.auth.errors import AccountDeletedError
from dogear.sync.models import Cookbook, CookbookEntry, Recipe, RecordConflict
from dogear.sync.records import (
    RECORD_CLASSES,
    ConflictRecord,
    CookbookEntryRecord,
    CookbookRecord,
    RecipeRecord,
    SyncedRecord,
)
from dogear.sync.store import lock_user, read_records, write_records

RETENTION_PERIOD = timedelta(days=30)
BATCH_SIZE = 2_000


def purge_expired_records(session_factory: sessionmaker[Session], now: datetime) -> None:
    """Purge in one transaction a user, so that an interrupted run resumes where it stopped."""
    cutoff = now - RETENTION_PERIOD
    query = union(
        *(select(cls.model.user_id).where(match_expired(cls, cutoff)) for cls in RECORD_CLASSES)
    )
    with session_factory() as session:
        user_ids = session.scalars(query).all()
    for user_id in user_ids:
        # The account may have been erased since the query.
        with suppress(AccountDeletedError), session_factory.begin() as session:
            purge_user_records(session, user_id, cutoff)


def match_expired(record_class: type[SyncedRecord], cutoff: datetime) -> ColumnElement[bool]:
    """Measure on the server's clock: `deleted_at` is a device's, and may be pushed weeks late."""
    if record_class is ConflictRecord:
        return RecordConflict.created_at < cutoff
    model = record_class.model
    return and_(model.deleted_at.is_not(None), model.server_updated_at < cutoff)


def purge_user_records(session: Session, user_id: UUID, cutoff: datetime) -> None:
    """Purge the expired records and the children of expired recipes and cookbooks."""
    lock_user(session, user_id)
    recipe_ids = select(Recipe.id).where(
        Recipe.user_id == user_id, match_expired(RecipeRecord, cutoff)
    )
    cookbook_ids = select(Cookbook.id).where(
        Cookbook.user_id == user_id, match_expired(CookbookRecord, cutoff)
    )
    records: list[SyncedRecord] = []
    for record_class in RECORD_CLASSES:
        conditions = [match_expired(record_class, cutoff)]
        if "recipe_id" in record_class.model_fields:
            conditions.append(record_class.model.__table__.c.recipe_id.in_(recipe_ids))
        if record_class is CookbookEntryRecord:
            conditions.append(CookbookEntry.cookbook_id.in_(cookbook_ids))
        records += read_records(session, user_id, record_class, or_(*conditions))
    # RECORD_CLASSES starts with recipes, so a device learns of a purged recipe while it still has
    # the rows that it needs to save a pending edit as a new recipe.
    for start in range(0, len(records), BATCH_SIZE):
        write_records(session, user_id, purged_records=records[start : start + BATCH_SIZE])
