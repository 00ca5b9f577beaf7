from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dogear.nutrition.line_parser import parse_with_model
from dogear.nutrition.line_text import MAX_PARSED_LENGTH, normalize_line
from dogear.nutrition.matcher import match_line
from dogear.nutrition.plain_lines import parse_plain_line
from dogear.nutrition.schemas import NutritionIngredient
from dogear.nutrition.service import estimate_ingredient
from dogear.nutrition.weights import MAX_GRAMS, weigh_line

FRAGMENTS = [
    *["0", "1", "2.5", "1/0", "½", "3-4", "1e9", "9" * 80, "(", ")", ",", "-", "x", '"'],
    *["g", "cup", "cans", "inch", "of", "or", "plus", "minus", "egg", "flour", "🧅"],
]


def get_food_and_grams(line):
    alias = match_line(line)[0]
    return alias.food.id, weigh_line(alias, line)


@pytest.mark.parametrize(
    "text",
    [
        "1 1/2 cups sugar",
        "250g plain flour",
        "2 Tbsp. olive oil, divided",
        "2 T butter",
        "1 cup chopped onion (optional)",
        "3 large eggs, beaten",
        "2 large celery ribs, diced",
        "1 small garlic clove",
        "1 tsp coriander",
        "1.5 lb boneless skinless chicken thighs",
    ],
)
def test_fast_path_agrees_with_the_model(text):
    assert get_food_and_grams(parse_plain_line(text)) == get_food_and_grams(parse_with_model(text))


@pytest.mark.parametrize(
    "text", ["1 cup (240 ml) milk", "8 leaves lettuce", "1 cup butter or oil", "2 eggs, 50 g each"]
)
def test_fast_path_leaves_other_lines_to_the_model(text):
    assert parse_plain_line(text) is None


def test_long_line_is_truncated_between_words():
    prefix = "x" * (MAX_PARSED_LENGTH - len(" 2 l"))
    assert normalize_line(f"{prefix} 2 large") == f"{prefix} 2"


def test_concurrent_parsing_agrees_with_serial_parsing():
    texts = ["salt", "2 (14 oz) cans chopped tomatoes, drained and rinsed, or fresh ones"] * 100
    with ThreadPoolExecutor(8) as executor:
        lines = list(executor.map(parse_with_model, texts))
    assert lines == [parse_with_model(text) for text in texts[:2]] * 100


@settings(derandomize=True, deadline=None, max_examples=300)
@given(
    st.lists(st.sampled_from(FRAGMENTS), max_size=8).map(" ".join)
    | st.text(st.characters(codec="utf-8", exclude_characters="\x00"), max_size=40)
)
def test_any_text_gives_a_bounded_weight_or_none(raw_text):
    grams = estimate_ingredient(NutritionIngredient(raw_text=raw_text)).grams
    assert grams is None or 0 <= grams <= MAX_GRAMS
