"""The weight of one unit of a food, from its alias or from USDA's portions."""

from collections.abc import Iterator

from dogear.nutrition.food_table import Alias
from dogear.nutrition.ingredient_line import IngredientLine
from dogear.nutrition.units import (
    CONTAINER_UNITS,
    DEFAULT_GRAMS_BY_UNIT,
    EACH,
    ITEM_UNITS,
    LENGTH,
    MILLILITERS_BY_INFORMAL_UNIT,
    MILLILITERS_BY_UNIT,
    normalize_unit,
)
from dogear.nutrition.words import split_stems

SIZE_FACTORS = {"mini": 0.5, "small": 0.7, "medium": 1.0, "large": 1.3, "jumbo": 1.5}
CENTIMETERS_PER_INCH = 2.54

# USDA labels that denote one item, in order of preference.
ITEM_LABELS = ("medium", "fruit", "whole", "item", "each", "fillet", "link", "large", "small")
# USDA's cups of these forms apply only to a line that names the form.
SPECIAL_FORMS = frozenset({"whipped", "shell", "packed", "sifted", "pureed", "mashed", "melted"})
# These units count items of a food that has no portion of that name: "2 heads fennel".
ITEM_LIKE_UNITS = ITEM_UNITS | {"ball", "bulb", "head", "link", "pod", "sheet", "spear", "stalk"}


def iterate_usda_portions(alias: Alias) -> Iterator[tuple[str, set[str], float]]:
    """Yield the unit, the other words and the grams of each portion."""
    for label, grams in alias.food.portions.items():
        stems = split_stems(label)
        unit_length = 2 if stems[:1] == ("fl",) else 1
        yield normalize_unit(" ".join(stems[:unit_length])), set(stems[unit_length:]), grams


def find_density(alias: Alias, line: IngredientLine) -> float | None:
    """Return grams per millilitre, preferring a portion that is prepared as `line` says."""
    for unit in ("cup", "tsp"):
        if unit in alias.portions:
            return alias.portions[unit] / MILLILITERS_BY_UNIT[unit]
    ranked_densities = [
        (
            (not (words & SPECIAL_FORMS).difference(line.stems), not words.isdisjoint(line.stems)),
            grams / MILLILITERS_BY_UNIT[unit],
        )
        for unit, words, grams in iterate_usda_portions(alias)
        if unit in MILLILITERS_BY_UNIT
    ]
    return max(ranked_densities, key=lambda entry: entry[0])[1] if ranked_densities else None


def find_usda_portion(alias: Alias, unit: str) -> float | None:
    """Return the grams of USDA's portion called `unit`, the medium one if it has sizes."""
    portions = [entry for entry in iterate_usda_portions(alias) if entry[0] == unit]
    return max(portions, key=lambda entry: "medium" in entry[1])[2] if portions else None


def get_size(line: IngredientLine, unit: str) -> str:
    """Return the key of SIZE_FACTORS that `line` gives for one `unit`, "medium" by default."""
    # The parser leaves the size out of `line.size` when it precedes a unit: "1 small head".
    preceding_stems = line.stems[: line.stems.index(unit)] if unit in line.stems else ()
    stems = (*split_stems(line.size), *preceding_stems)
    return next((stem for stem in stems if stem in SIZE_FACTORS), "medium")


def find_item_grams(alias: Alias, line: IngredientLine) -> float | None:
    """Return the weight of one item of the size that `line` gives."""
    if "inch" in alias.portions and (length := LENGTH.search(line.size)):
        inches = float(length[1]) / (CENTIMETERS_PER_INCH if length[2] == "cm" else 1)
        return inches * alias.portions["inch"]
    size = get_size(line, EACH)
    if size in alias.portions:
        return alias.portions[size]
    if EACH in alias.portions:
        return alias.portions[EACH] * SIZE_FACTORS[size]
    if grams := find_usda_portion(alias, size):
        return grams
    # USDA also labels an item with the food's own name: "leek", "pepper".
    for label in (*ITEM_LABELS, *split_stems(alias.food.description)[:2]):
        if grams := find_usda_portion(alias, label):
            return grams * SIZE_FACTORS[size]
    return None


def find_unit_grams(alias: Alias, line: IngredientLine, unit: str) -> float | None:
    """Return the weight of one `unit`, which is not a unit of mass, or None if it is unknown."""
    if unit == EACH or unit in SIZE_FACTORS:
        return find_item_grams(alias, line)
    if unit in MILLILITERS_BY_UNIT:
        density = find_density(alias, line)
        return density and density * MILLILITERS_BY_UNIT[unit]
    if unit == "piece" and line.size and "inch" in alias.portions:
        return find_item_grams(alias, line)
    if grams := alias.portions.get(unit):
        return grams if unit in CONTAINER_UNITS else grams * SIZE_FACTORS[get_size(line, unit)]
    if unit in ITEM_LIKE_UNITS and (grams := find_item_grams(alias, line)):
        return grams
    if grams := find_usda_portion(alias, unit):
        return grams
    if unit in MILLILITERS_BY_INFORMAL_UNIT and (density := find_density(alias, line)):
        return density * MILLILITERS_BY_INFORMAL_UNIT[unit]
    if unit in CONTAINER_UNITS:
        for container, grams in alias.portions.items():
            if container in CONTAINER_UNITS:
                return grams
    return DEFAULT_GRAMS_BY_UNIT.get(unit)
