"""Estimates a recipe's nutrients from its ingredient lines."""

from dogear.nutrition.food_table import (
    NUTRIENT_NAMES,
    Alias,
    Food,
    load_foods,
    load_primary_aliases,
)
from dogear.nutrition.ingredient_line import IngredientLine
from dogear.nutrition.line_parser import parse_line, parse_with_model
from dogear.nutrition.matcher import match_line
from dogear.nutrition.schemas import (
    FoodSummary,
    IngredientEstimate,
    Nutrients,
    NutritionEstimate,
    NutritionIngredient,
)
from dogear.nutrition.search import load_search_index
from dogear.nutrition.weights import weigh_line


def preload_nutrition_data() -> None:
    """Load the tables and the parser's models, which would otherwise delay the first request."""
    load_primary_aliases()
    load_search_index()
    parse_with_model("1 cup flour")


def summarize_food(food: Food) -> FoodSummary:
    return FoodSummary(
        id=food.id, description=food.description, calories_per_100_grams=food.nutrients["calories"]
    )


def find_aliases(line: IngredientLine, food_match_id: str | None) -> list[Alias]:
    matched_aliases = match_line(line)
    if food_match_id is None:
        return matched_aliases
    # The line's own alias has the better portions: a cherry tomato rather than a tomato.
    aliases = [alias for alias in matched_aliases if alias.food.id == food_match_id]
    if primary_alias := load_primary_aliases().get(food_match_id):
        aliases.append(primary_alias)
    return aliases


def estimate_ingredient(ingredient: NutritionIngredient) -> IngredientEstimate:
    line = parse_line(ingredient.raw_text)
    aliases = find_aliases(line, ingredient.food_match_id)
    for alias in aliases:
        grams = weigh_line(alias, line) if ingredient.grams is None else ingredient.grams
        if grams is not None:
            return IngredientEstimate(
                raw_text=ingredient.raw_text,
                status="matched",
                food=summarize_food(alias.food),
                grams=round(grams, 2),
            )
    return IngredientEstimate(
        raw_text=ingredient.raw_text,
        status="ignored" if aliases and not line.amounts else "unmatched",
        food=summarize_food(aliases[0].food) if aliases else None,
        grams=None,
    )


def sum_nutrients(estimates: list[IngredientEstimate]) -> Nutrients:
    weighed_foods = [
        (load_foods()[estimate.food.id], estimate.grams)
        for estimate in estimates
        if estimate.food and estimate.grams is not None
    ]
    totals = {}
    for name in NUTRIENT_NAMES:
        values = [
            food.nutrients[name] * grams / 100
            for food, grams in weighed_foods
            if name in food.nutrients
        ]
        totals[name] = round(sum(values), 2) if values else None
    return Nutrients(**totals)


def estimate_recipe(ingredients: list[NutritionIngredient]) -> NutritionEstimate:
    estimates = [estimate_ingredient(ingredient) for ingredient in ingredients]
    return NutritionEstimate(
        per_recipe=sum_nutrients(estimates),
        ingredients=estimates,
        unmatched_count=sum(estimate.status == "unmatched" for estimate in estimates),
    )
