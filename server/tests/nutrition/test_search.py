import pytest

from dogear.nutrition.search import MAX_RESULT_COUNT, search_foods


@pytest.mark.parametrize(
    ("query", "expected_description"),
    [
        ("egg", "Egg, whole, raw, fresh"),
        ("Butter", "Butter, salted"),
        ("bas", "Basil, fresh"),
        ("aubergines", "Eggplant, raw"),
        ("brocoli", "Broccoli, raw"),
        ("raw purslane", "Purslane, raw"),
    ],
)
def test_first_result_is_the_food_that_a_cook_means(query, expected_description):
    assert search_foods(query)[0].description == expected_description


def test_result_count_is_limited():
    assert len(search_foods("beef")) == MAX_RESULT_COUNT


@pytest.mark.parametrize("query", ["", " %_ ", "xyzzy"])
def test_query_without_a_known_word_finds_nothing(query):
    assert search_foods(query) == []
