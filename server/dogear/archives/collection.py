"""Reads a user's undeleted recipes as bundles."""

from collections import defaultdict
from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from dogear.archives.bundle import RecipeBundle
from dogear.sync.models import Recipe
from dogear.sync.records import IngredientRecord, RecipeRecord, ScheduledRecipeRecord, StepRecord
from dogear.sync.store import read_records

ChildT = TypeVar("ChildT", IngredientRecord, StepRecord, ScheduledRecipeRecord)


def read_bundles(session: Session, user_id: UUID, recipe_ids: Sequence[UUID]) -> list[RecipeBundle]:
    def read_children(record_class: type[ChildT]) -> defaultdict[UUID, list[ChildT]]:
        columns = record_class.model.__table__.c
        conditions = columns.recipe_id.in_(recipe_ids), columns.deleted_at.is_(None)
        children = defaultdict(list)
        for record in read_records(session, user_id, record_class, *conditions):
            children[record.recipe_id].append(record)
        return children

    ingredients = read_children(IngredientRecord)
    steps = read_children(StepRecord)
    plan = read_children(ScheduledRecipeRecord)
    recipes = read_records(
        session, user_id, RecipeRecord, Recipe.id.in_(recipe_ids), Recipe.deleted_at.is_(None)
    )
    return [
        RecipeBundle(
            recipe=recipe,
            ingredients=sorted(ingredients[recipe.id], key=lambda row: (row.position, row.id)),
            steps=sorted(steps[recipe.id], key=lambda row: (row.position, row.id)),
            plan=sorted(plan[recipe.id], key=lambda entry: (entry.date, entry.created_at)),
        )
        for recipe in recipes
    ]
