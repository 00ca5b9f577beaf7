"""The synced tables. Every key starts with `user_id`, so one user's ids never address another's.

Records reference each other without foreign keys: a child may be pushed before its parent.
"""

import datetime as dt
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Double, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from dogear.database import Base


class UserOwnedModel(Base):
    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class SyncCursor(UserOwnedModel):
    """The `server_updated_at` of one write. The rows of a user are all of the valid cursors."""

    __tablename__ = "sync_cursors"

    server_updated_at: Mapped[datetime] = mapped_column(primary_key=True)


class Tombstone(UserOwnedModel):
    """What remains of a purged record."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "user_id", "server_updated_at"),)

    record_type: Mapped[str] = mapped_column(primary_key=True)
    record_key: Mapped[str] = mapped_column(primary_key=True)
    server_updated_at: Mapped[datetime]


class SyncedModel(UserOwnedModel):
    __abstract__ = True

    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    server_updated_at: Mapped[datetime]
    # Maps a device id to the `updated_at` of the latest version accepted from that device.
    device_versions: Mapped[dict[str, str]] = mapped_column(JSONB)

    @declared_attr.directive
    def __table_args__(cls) -> tuple[Index, ...]:  # noqa: N805
        return (
            Index(None, "user_id", "server_updated_at"),
            Index(None, "server_updated_at", postgresql_where=text("deleted_at IS NOT NULL")),
        )


class Recipe(SyncedModel):
    __tablename__ = "recipes"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    title: Mapped[str]
    image_url: Mapped[str | None]
    source_url: Mapped[str | None]
    source_key: Mapped[str | None]
    source_type: Mapped[str]
    servings: Mapped[int]
    yield_text: Mapped[str | None]
    prep_min: Mapped[int | None]
    cook_min: Mapped[int | None]
    total_min: Mapped[int | None]
    meal_types: Mapped[list[str]] = mapped_column(ARRAY(Text))
    notes: Mapped[str | None]
    tried: Mapped[bool]
    tried_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class Ingredient(SyncedModel):
    __tablename__ = "ingredients"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    recipe_id: Mapped[UUID] = mapped_column(index=True)
    position: Mapped[int] = mapped_column(BigInteger)
    section: Mapped[str | None]
    raw_text: Mapped[str]
    quantity: Mapped[float | None] = mapped_column(Double)
    quantity_max: Mapped[float | None] = mapped_column(Double)
    unit: Mapped[str | None]
    name: Mapped[str | None]
    food_match_id: Mapped[str | None]
    grams: Mapped[float | None] = mapped_column(Double)


class Step(SyncedModel):
    __tablename__ = "steps"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    recipe_id: Mapped[UUID] = mapped_column(index=True)
    position: Mapped[int] = mapped_column(BigInteger)
    section: Mapped[str | None]
    text: Mapped[str]


class Cookbook(SyncedModel):
    __tablename__ = "cookbooks"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    description: Mapped[str | None]
    cover_url: Mapped[str | None]
    created_at: Mapped[datetime]


class CookbookEntry(SyncedModel):
    __tablename__ = "cookbook_entries"

    cookbook_id: Mapped[UUID] = mapped_column(primary_key=True)
    recipe_id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(BigInteger)


class PendingImport(SyncedModel):
    __tablename__ = "pending_imports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    url: Mapped[str]
    status: Mapped[str] = mapped_column(index=True)
    error: Mapped[str | None]
    draft: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    attempt_count: Mapped[int]
    created_at: Mapped[datetime]


class ScheduledRecipe(SyncedModel):
    __tablename__ = "scheduled_recipes"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    recipe_id: Mapped[UUID]
    date: Mapped[dt.date]
    meal_type: Mapped[str]
    servings: Mapped[int]
    created_at: Mapped[datetime]


class Preference(SyncedModel):
    __tablename__ = "preferences"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    unit_pref: Mapped[str]


class RecordConflict(SyncedModel):
    __tablename__ = "record_conflicts"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    record_type: Mapped[str]
    record_key: Mapped[str]
    recipe_id: Mapped[UUID | None]
    losing_version: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(index=True)
