"""`GET /sync`: pages of the records written after a cursor."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, func, select, union_all
from sqlalchemy.orm import Session

from dogear.sync.models import Recipe, SyncCursor, SyncedModel, Tombstone
from dogear.sync.records import RECORD_CLASSES, RecipeRecord, SyncedRecord
from dogear.sync.schemas import PullResponse, RecordReference
from dogear.sync.store import read_records

PREVIEW_RECIPE_COUNT = 50
# A small first page shows cards early. Later pages are larger, because a device commits each page
# and a commit rewrites most of its id indexes.
LATER_PAGE_SIZE_FACTOR = 3
INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)
# Built once, because it is the only query of an empty pull, the most frequent request.
SELECT_CURSOR = select(func.max(SyncCursor.server_updated_at)).where(
    SyncCursor.user_id == bindparam("user_id")
)

PulledModel = type[SyncedModel] | type[Tombstone]
PULLED_MODELS: list[PulledModel] = [*(cls.model for cls in RECORD_CLASSES), Tombstone]


def pull_page(
    session: Session, user_id: UUID, since: datetime | None, first_page_size: int
) -> PullResponse:
    """Return the next page after `since`.

    A user's writes commit in cursor order, so every write up to the cursor read here is visible.
    A record that is written again meanwhile moves past that cursor, into a later page.
    """
    start = since or INITIAL_CURSOR
    cursor = session.connection().scalar(SELECT_CURSOR, {"user_id": user_id})
    total_count = None if since else count_records(session, user_id)
    is_since_unknown = start not in (INITIAL_CURSOR, cursor) and not has_write(
        session, user_id, start
    )
    if cursor is None or cursor <= start:
        return PullResponse(
            tombstones=[],
            pulled_at=cursor or INITIAL_CURSOR,
            has_more=False,
            total_count=total_count,
            is_since_unknown=is_since_unknown,
        )

    page_size = first_page_size * LATER_PAGE_SIZE_FACTOR if since else first_page_size
    end = find_page_end(session, user_id, start, cursor, page_size)
    records: list[SyncedRecord] = []
    for record_class in RECORD_CLASSES:
        condition = match_writes(record_class.model, user_id, start, end)
        records += read_records(session, user_id, record_class, condition)
    if since is None and end < cursor and not any(map(is_visible_recipe, records)):
        records += read_preview_recipes(session, user_id, end)
    tombstones = session.execute(
        select(Tombstone.record_type, Tombstone.record_key).where(
            match_writes(Tombstone, user_id, start, end)
        )
    )
    return PullResponse.from_records(
        records,
        tombstones=[RecordReference.model_validate(row) for row in tombstones],
        pulled_at=end,
        has_more=end < cursor,
        total_count=total_count,
        is_since_unknown=is_since_unknown,
    )


def has_write(session: Session, user_id: UUID, server_updated_at: datetime) -> bool:
    return session.get(SyncCursor, (user_id, server_updated_at)) is not None


def match_writes(
    model: PulledModel, user_id: UUID, start: datetime, end: datetime
) -> ColumnElement[bool]:
    return and_(
        model.user_id == user_id, model.server_updated_at > start, model.server_updated_at <= end
    )


def find_page_end(
    session: Session, user_id: UUID, start: datetime, cursor: datetime, page_size: int
) -> datetime:
    """Return the `server_updated_at` of the page's last record."""
    timestamps = union_all(
        *(
            select(model.server_updated_at)
            .where(match_writes(model, user_id, start, cursor))
            .order_by(model.server_updated_at)
            .limit(page_size)
            for model in PULLED_MODELS
        )
    )
    query = timestamps.order_by("server_updated_at").offset(page_size - 1).limit(1)
    page_end: datetime | None = session.scalar(query)
    return page_end or cursor


def count_records(session: Session, user_id: UUID) -> int:
    counts = union_all(
        *(select(func.count()).where(model.user_id == user_id) for model in PULLED_MODELS)
    )
    return sum(session.scalars(counts))


def is_visible_recipe(record: SyncedRecord) -> bool:
    return isinstance(record, RecipeRecord) and record.deleted_at is None


def read_preview_recipes(session: Session, user_id: UUID, page_end: datetime) -> list[RecipeRecord]:
    """Return recipes of later pages, for a first page that would otherwise show no card.

    An edit moves a recipe behind its ingredients and steps, so the oldest writes may hold none.
    """
    recipe_ids = (
        select(Recipe.id)
        .where(
            Recipe.user_id == user_id,
            Recipe.server_updated_at > page_end,
            Recipe.deleted_at.is_(None),
        )
        .order_by(Recipe.server_updated_at.desc())
        .limit(PREVIEW_RECIPE_COUNT)
    )
    return read_records(session, user_id, RecipeRecord, Recipe.id.in_(recipe_ids))
