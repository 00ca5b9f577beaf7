"""Suggests meal types from a recipe's tags and title."""

import re
from typing import get_args

from dogear.imports.text.vocabulary import TERMS, fold_text
from dogear.sync.fields import MealType

MEAL_PATTERNS: dict[MealType, re.Pattern[str]] = {
    meal_type: re.compile(rf"\b(?:{'|'.join(map(re.escape, sorted(TERMS[meal_type])))})s?\b")
    for meal_type in get_args(MealType)
}


def suggest_meal_types(title: str, tags: str) -> list[MealType]:
    """Tags that name a meal (`Dinner`, `#easybreakfast`) outrank terms for dishes."""
    folded_title, folded_tags = fold_text(title), fold_text(tags)
    named = [meal for meal in MEAL_PATTERNS if meal in folded_tags or meal in folded_title]
    return named or match_meal_terms(folded_title) or match_meal_terms(folded_tags)


def match_meal_terms(folded_text: str) -> list[MealType]:
    return [meal for meal, pattern in MEAL_PATTERNS.items() if pattern.search(folded_text)]
