"""A recipe with the records that belong to it: the unit of an export and of an import."""

from collections.abc import Sequence
from datetime import datetime
from typing import Self, TypeVar
from uuid import uuid4

from pydantic import Field

from dogear.imports.draft import MAX_INGREDIENTS, MAX_STEPS
from dogear.schemas import Schema
from dogear.sync.records import (
    IngredientRecord,
    RecipeRecord,
    ScheduledRecipeRecord,
    StepRecord,
    SyncedRecord,
)

# The gap that the app leaves between positions, so that an insert writes one row.
POSITION_GAP = 2**14

RowT = TypeVar("RowT", IngredientRecord, StepRecord)


class RecipeBundle(Schema):
    recipe: RecipeRecord
    ingredients: list[IngredientRecord] = Field(max_length=MAX_INGREDIENTS)
    steps: list[StepRecord] = Field(max_length=MAX_STEPS)
    plan: list[ScheduledRecipeRecord] = Field(default=[])

    def list_records(self) -> list[SyncedRecord]:
        return [self.recipe, *self.ingredients, *self.steps, *self.plan]

    def copy_with_new_ids(self, image_url: str | None, now: datetime) -> Self:
        """Return records that overwrite nothing, with positions in the order of the lists."""
        recipe_id = uuid4()
        version = {"updated_at": now, "deleted_at": None}
        child_fields = version | {"recipe_id": recipe_id}

        def copy_rows(rows: Sequence[RowT]) -> list[RowT]:
            return [
                row.model_copy(
                    update=child_fields | {"id": uuid4(), "position": number * POSITION_GAP}
                )
                for number, row in enumerate(rows, start=1)
            ]

        recipe = self.recipe.model_copy(update=version | {"id": recipe_id, "image_url": image_url})
        plan = [entry.model_copy(update=child_fields | {"id": uuid4()}) for entry in self.plan]
        ingredients, steps = copy_rows(self.ingredients), copy_rows(self.steps)
        return self.model_copy(
            update={"recipe": recipe, "ingredients": ingredients, "steps": steps, "plan": plan}
        )
