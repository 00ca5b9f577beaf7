from collections import Counter

from dogear.nutrition.food_table import load_aliases, load_foods
from dogear.nutrition.ingredient_line import IngredientLine
from dogear.nutrition.matcher import match_line
from dogear.nutrition.units import normalize_unit
from dogear.nutrition.words import split_stems


def test_every_food_has_calories():
    assert all("calories" in food.nutrients for food in load_foods().values())


def test_unmeasured_nutrient_is_absent_rather_than_zero():
    assert "fibre" not in load_foods()["12118"].nutrients


def test_every_alias_name_resolves_to_its_own_alias():
    unresolved_names = [
        name
        for alias in load_aliases()
        for name in alias.names
        if alias not in match_line(IngredientLine(names=(name,), stems=split_stems(name)))
    ]
    assert unresolved_names == []


def test_no_name_belongs_to_two_aliases():
    name_counts = Counter(name for alias in load_aliases() for name in alias.names)
    assert [name for name, count in name_counts.items() if count > 1] == []


def test_alias_portions_use_canonical_units():
    units = {unit for alias in load_aliases() for unit in alias.portions} - {"small", "large"}
    assert {unit for unit in units if normalize_unit(unit) != unit} == set()
