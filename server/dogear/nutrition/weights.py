"""Converts the amounts of an ingredient line to grams."""

import math

from dogear.nutrition.food_table import Alias
from dogear.nutrition.ingredient_line import Amount, IngredientLine, Measure
from dogear.nutrition.portions import find_unit_grams
from dogear.nutrition.units import CONTAINER_UNITS, GRAMS_BY_UNIT, MILLILITERS_BY_UNIT

MAX_GRAMS = 100_000

# Most of a pan of frying oil stays in the pan.
MIN_DEEP_FRYING_GRAMS = 100
# No dish absorbs this much, whether or not the line mentions frying.
MIN_UNSTATED_FRYING_GRAMS = 600
ABSORBED_OIL_FRACTION = 0.15
MIN_OIL_FAT_PERCENT = 99


def weigh_measure(alias: Alias, line: IngredientLine, measure: Measure) -> float | None:
    if measure.unit in GRAMS_BY_UNIT:
        return measure.quantity * GRAMS_BY_UNIT[measure.unit] * alias.weight_fraction
    unit_grams = find_unit_grams(alias, line, measure.unit)
    return unit_grams and measure.quantity * unit_grams


def weigh_amount(alias: Alias, line: IngredientLine, amount: Amount) -> float | None:
    weights = [weigh_measure(alias, line, measure) for measure in amount.measures]
    return None if weights[0] is None else sum(grams or 0 for grams in weights)


def is_mass(amount: Amount) -> bool:
    return amount.measures[0].unit in GRAMS_BY_UNIT


def is_volume(amount: Amount) -> bool:
    return amount.measures[0].unit in MILLILITERS_BY_UNIT


def weigh_counted_items(
    alias: Alias, line: IngredientLine, count: Amount, size: Amount
) -> float | None:
    """Weigh a count with a size, which is of one item or of all.

    "4 (6 oz) fillets" and "2 sticks (8 oz) butter" have the same shape. Where the line does not
    say, the reading nearer the food's usual weight wins.
    """
    size_grams = weigh_amount(alias, line, size)
    usual_grams = weigh_amount(alias, line, count)
    if not size_grams or size_grams < 0:
        return usual_grams
    per_item_total = size_grams * count.measures[0].quantity
    if "each" in line.stems or (size.is_per_item and count.measures[0].unit in CONTAINER_UNITS):
        return per_item_total
    if not usual_grams or usual_grams < 0:
        return per_item_total if size.is_per_item else size_grams
    return min(size_grams, per_item_total, key=lambda grams: abs(math.log(grams / usual_grams)))


def weigh_stated_amounts(alias: Alias, line: IngredientLine) -> float | None:
    first_amount = line.amounts[0]
    masses = list(filter(is_mass, line.amounts))
    if is_mass(first_amount) or is_volume(first_amount):
        return weigh_amount(alias, line, masses[0] if masses else first_amount)
    if sizes := masses or list(filter(is_volume, line.amounts)):
        return weigh_counted_items(alias, line, first_amount, sizes[0])
    return weigh_amount(alias, line, first_amount)


def is_deep_frying_oil(alias: Alias, line: IngredientLine, grams: float) -> bool:
    is_oil = alias.food.nutrients.get("fat", 0) >= MIN_OIL_FAT_PERCENT
    is_for_frying = not {"fry", "frying"}.isdisjoint(line.stems) and "plus" not in line.stems
    min_grams = MIN_DEEP_FRYING_GRAMS if is_for_frying else MIN_UNSTATED_FRYING_GRAMS
    return is_oil and grams >= min_grams


def weigh_line(alias: Alias, line: IngredientLine) -> float | None:
    """Return the edible grams of `line` as `alias`, or None if no plausible weight is known."""
    grams = weigh_stated_amounts(alias, line) if line.amounts else None
    if grams is None or not 0 <= grams <= MAX_GRAMS:
        return None
    return grams * ABSORBED_OIL_FRACTION if is_deep_frying_oil(alias, line, grams) else grams
