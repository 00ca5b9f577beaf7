"""The synced records as they are validated, stored and sent."""

import datetime as dt
from datetime import timedelta
from typing import Any, ClassVar, Literal, Self
from uuid import UUID

from pydantic import Field, NonNegativeFloat
from sqlalchemy import ColumnElement

from dogear.schemas import Schema
from dogear.sync import models
from dogear.sync.fields import (
    MAX_COOKBOOK_NAME_LENGTH,
    MAX_RECIPE_TITLE_LENGTH,
    MAX_URL_LENGTH,
    ImageUrl,
    JsonObject,
    LineText,
    MealType,
    Minutes,
    Position,
    RecordType,
    Servings,
    Timestamp,
    WebUrl,
)

KEY_SEPARATOR = ":"


class SyncedRecord(Schema):
    type_name: ClassVar[RecordType]
    model: ClassVar[type[models.SyncedModel]]
    key_fields: ClassVar[tuple[str, ...]] = ("id",)

    updated_at: Timestamp
    deleted_at: Timestamp | None = None
    base_updated_at: Timestamp | None = Field(
        default=None,
        exclude=True,
        description="The updatedAt that the device last received; absent on a new record.",
    )

    @classmethod
    def get_columns(cls) -> list[ColumnElement[Any]]:
        """Return the columns of `model` that are fields of the record."""
        field_names = cls.model_fields
        return [column for column in cls.model.__table__.c if column.name in field_names]

    @property
    def key(self) -> str:
        return KEY_SEPARATOR.join(str(getattr(self, name)) for name in self.key_fields)

    def get_recipe_id(self) -> UUID | None:
        """Return the id of the recipe that this record is, or belongs to."""
        return getattr(self, "recipe_id", None)

    def revise(self, **changes: Any) -> Self:
        """Return the next version, validated, for a write by the server.

        `updated_at` advances by the minimum, so that a user's concurrent edit wins over it.
        """
        updated_at = self.updated_at + timedelta(milliseconds=1)
        return self.model_validate(
            {**self.model_dump(by_alias=False), **changes, "updated_at": updated_at}
        )


class RecipeRecord(SyncedRecord):
    type_name = "recipes"
    model = models.Recipe

    id: UUID
    title: str = Field(min_length=1, max_length=MAX_RECIPE_TITLE_LENGTH)
    image_url: ImageUrl | None = None
    source_url: WebUrl | None = None
    source_key: str | None = Field(default=None, max_length=MAX_URL_LENGTH)
    source_type: Literal["tiktok", "instagram", "web", "manual"]
    servings: Servings
    yield_text: LineText | None = None
    prep_min: Minutes | None = None
    cook_min: Minutes | None = None
    total_min: Minutes | None = None
    meal_types: list[MealType] = Field(default=[], max_length=4)
    notes: str | None = Field(default=None, max_length=20_000)
    tried: bool = False
    tried_at: Timestamp | None = None
    created_at: Timestamp

    def get_recipe_id(self) -> UUID:
        return self.id


class IngredientRecord(SyncedRecord):
    type_name = "ingredients"
    model = models.Ingredient

    id: UUID
    recipe_id: UUID
    position: Position
    section: LineText | None = None
    raw_text: LineText
    quantity: NonNegativeFloat | None = None
    quantity_max: NonNegativeFloat | None = None
    unit: LineText | None = None
    name: LineText | None = None
    food_match_id: LineText | None = None
    grams: NonNegativeFloat | None = None


class StepRecord(SyncedRecord):
    type_name = "steps"
    model = models.Step

    id: UUID
    recipe_id: UUID
    position: Position
    section: LineText | None = None
    text: str = Field(min_length=1, max_length=2_000)


class CookbookRecord(SyncedRecord):
    type_name = "cookbooks"
    model = models.Cookbook

    id: UUID
    name: str = Field(min_length=1, max_length=MAX_COOKBOOK_NAME_LENGTH)
    description: str | None = Field(default=None, max_length=2_000)
    cover_url: ImageUrl | None = None
    created_at: Timestamp


class CookbookEntryRecord(SyncedRecord):
    type_name = "cookbookEntries"
    model = models.CookbookEntry
    key_fields = ("cookbook_id", "recipe_id")

    cookbook_id: UUID
    recipe_id: UUID
    position: Position


class PendingImportRecord(SyncedRecord):
    type_name = "pendingImports"
    model = models.PendingImport

    id: UUID
    url: WebUrl
    status: Literal["queued", "running", "done", "failed"]
    error: LineText | None = None
    draft: JsonObject | None = None
    attempt_count: int = Field(default=0, ge=0, le=1_000)
    created_at: Timestamp


class ScheduledRecipeRecord(SyncedRecord):
    type_name = "scheduledRecipes"
    model = models.ScheduledRecipe

    id: UUID
    recipe_id: UUID
    date: dt.date
    meal_type: MealType
    servings: Servings
    created_at: Timestamp


class PreferenceRecord(SyncedRecord):
    type_name = "preferences"
    model = models.Preference

    id: UUID
    unit_pref: Literal["original", "metric", "us"]


class ConflictRecord(SyncedRecord):
    """The losing version of a record that two devices changed. A device may only delete it."""

    type_name = "recordConflicts"
    model = models.RecordConflict

    id: UUID
    record_type: RecordType
    record_key: LineText
    recipe_id: UUID | None = None
    losing_version: dict[str, Any]
    created_at: Timestamp


RECORD_CLASSES: tuple[type[SyncedRecord], ...] = (
    RecipeRecord,
    IngredientRecord,
    StepRecord,
    CookbookRecord,
    CookbookEntryRecord,
    PendingImportRecord,
    ScheduledRecipeRecord,
    PreferenceRecord,
    ConflictRecord,
)
