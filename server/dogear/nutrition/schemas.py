from typing import Literal

from pydantic import Field

from dogear.nutrition.weights import MAX_GRAMS
from dogear.schemas import Schema

MAX_INGREDIENT_COUNT = 300
MAX_LINE_LENGTH = 1000


class NutritionIngredient(Schema):
    raw_text: str = Field(max_length=MAX_LINE_LENGTH)
    food_match_id: str | None = Field(
        default=None, max_length=100, description="A food's id, which replaces the matched food."
    )
    grams: float | None = Field(
        default=None, ge=0, le=MAX_GRAMS, description="Replaces the weight read from the line."
    )


class NutritionRequest(Schema):
    ingredients: list[NutritionIngredient] = Field(max_length=MAX_INGREDIENT_COUNT)


class Nutrients(Schema):
    """Calories in kcal, sodium in mg and the rest in grams. Null if no food has a value."""

    calories: float | None
    protein: float | None
    fat: float | None
    carbohydrate: float | None
    fibre: float | None
    sugar: float | None
    sodium: float | None


class FoodSummary(Schema):
    id: str
    description: str
    calories_per_100_grams: float


class IngredientEstimate(Schema):
    raw_text: str
    status: Literal["matched", "unmatched", "ignored"]
    food: FoodSummary | None = Field(description="Also set when only the weight is unknown.")
    grams: float | None


class NutritionEstimate(Schema):
    per_recipe: Nutrients
    ingredients: list[IngredientEstimate]
    unmatched_count: int


class FoodSearchResults(Schema):
    foods: list[FoodSummary]
