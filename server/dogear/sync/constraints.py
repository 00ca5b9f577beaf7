"""The rules that span several records: rows per recipe and unique cookbook names."""

import unicodedata
from collections import Counter
from collections.abc import Sequence
from itertools import count
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from dogear.sync.fields import MAX_COOKBOOK_NAME_LENGTH
from dogear.sync.models import Cookbook
from dogear.sync.records import CookbookRecord, IngredientRecord, StepRecord, SyncedRecord

MAX_ROWS_PER_RECIPE: dict[type[SyncedRecord], int] = {IngredientRecord: 300, StepRecord: 200}


def find_excess_rows(
    session: Session,
    user_id: UUID,
    record_class: type[SyncedRecord],
    records: Sequence[SyncedRecord],
) -> dict[str, str]:
    """Map the key of each record that would take its recipe past the row limit to an error."""
    max_rows = MAX_ROWS_PER_RECIPE.get(record_class)
    if max_rows is None:
        return {}
    columns = record_class.model.__table__.c
    query = select(columns.id, columns.recipe_id).where(
        columns.user_id == user_id,
        columns.recipe_id.in_({record.get_recipe_id() for record in records}),
        columns.deleted_at.is_(None),
    )
    stored = {str(row_id): recipe_id for row_id, recipe_id in session.execute(query)}
    pushed = {
        record.key: None if record.deleted_at else record.get_recipe_id() for record in records
    }
    row_counts = Counter((stored | pushed).values())
    return {
        key: f"A recipe can have at most {max_rows} {record_class.type_name}."
        for key, recipe_id in pushed.items()
        if recipe_id and recipe_id != stored.get(key) and row_counts[recipe_id] > max_rows
    }


def normalize_name(name: str) -> str:
    """Return a key that is equal for names differing only in case, spacing or Unicode form."""
    return " ".join(unicodedata.normalize("NFKC", name).casefold().split())


def get_unique_name(name: str, used_names: set[str]) -> str:
    """Return `name`, or `name (2)`, `name (3)`, ... if its normalized form is in `used_names`."""
    candidate = name
    for number in count(2):
        if normalize_name(candidate) not in used_names:
            break
        suffix = f" ({number})"
        candidate = name[: MAX_COOKBOOK_NAME_LENGTH - len(suffix)].rstrip() + suffix
    return candidate


def rename_duplicate_cookbooks(
    session: Session, user_id: UUID, records: Sequence[SyncedRecord]
) -> list[SyncedRecord]:
    """Return `records` with a suffix on each cookbook name that another cookbook has."""
    cookbook_ids = [record.id for record in records if isinstance(record, CookbookRecord)]
    if not cookbook_ids:
        return list(records)
    query = select(Cookbook.name).where(
        Cookbook.user_id == user_id, Cookbook.deleted_at.is_(None), Cookbook.id.not_in(cookbook_ids)
    )
    used_names = set(map(normalize_name, session.scalars(query)))
    renamed_records = []
    for record in records:
        if isinstance(record, CookbookRecord) and record.deleted_at is None:
            name = get_unique_name(record.name, used_names)
            used_names.add(normalize_name(name))
            record = record.model_copy(update={"name": name})
        renamed_records.append(record)
    return renamed_records
