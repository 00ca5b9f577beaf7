"""Canonical unit names and their sizes. Cups and spoons are US customary."""

import re

from dogear.nutrition.words import split_stems

EACH = "each"

GRAMS_BY_UNIT = {"mg": 0.001, "g": 1.0, "kg": 1000.0, "oz": 28.35, "lb": 453.59}

MILLILITERS_BY_UNIT = {
    "ml": 1.0,
    "cl": 10.0,
    "dl": 100.0,
    "l": 1000.0,
    "tsp": 4.929,
    "dessertspoon": 10.0,
    "tbsp": 14.787,
    "floz": 29.574,
    "cup": 236.59,
    "pint": 473.18,
    "quart": 946.35,
    "gallon": 3785.4,
}

# Typical volumes of informal measures.
MILLILITERS_BY_INFORMAL_UNIT = {
    "drop": 0.05,
    "grind": 0.2,
    "pinch": 0.3,
    "dash": 0.6,
    "shake": 0.6,
    "sprinkle": 2.0,
    "squeeze": 5.0,
    "drizzle": 10.0,
    "splash": 15.0,
    "glug": 15.0,
    "knob": 15.0,
    "spoonful": 15.0,
    "dollop": 30.0,
    "shot": 44.0,
    "jigger": 44.0,
    "ladle": 120.0,
    "glass": 200.0,
    "mug": 300.0,
}

# Typical weights, for a food that has no portion of that name.
DEFAULT_GRAMS_BY_UNIT = {"pinch": 0.3, "leaf": 1.0, "sprig": 1.0, "handful": 30.0, "can": 400.0}

CONTAINER_UNITS = frozenset(
    {"bag", "block", "bottle", "box", "can", "carton", "container", "jar", "package", "pouch"}
)

# Units that count whole items, as in "2 pieces chicken thigh".
ITEM_UNITS = frozenset({"piece", "whole", "unit", "count"})

LENGTH = re.compile(r"(\d+(?:\.\d+)?)[ -]?(inch|in\b|\"|cm)")

UNIT_MODIFIERS = frozenset(split_stems("generous heaped heaping level packed rounded scant"))

UNIT_SYNONYMS = {
    "milligram": "mg",
    "gram": "g",
    "gm": "g",
    "gr": "g",
    "kilo": "kg",
    "kilogram": "kg",
    "ounce": "oz",
    "pound": "lb",
    "milliliter": "ml",
    "millilitre": "ml",
    "cc": "ml",
    "liter": "l",
    "litre": "l",
    "t": "tsp",
    "ts": "tsp",
    "teaspoon": "tsp",
    "tb": "tbsp",
    "tbl": "tbsp",
    "tablespoon": "tbsp",
    "c": "cup",
    "pt": "pint",
    "qt": "quart",
    "gal": "gallon",
    "tin": "can",
    "pack": "package",
    "packet": "package",
    "pkg": "package",
    "envelope": "package",
    "sachet": "package",
    "tub": "container",
    "pot": "container",
    "pc": "piece",
}


def is_exact_unit(unit: str) -> bool:
    return unit in GRAMS_BY_UNIT or unit in MILLILITERS_BY_UNIT


def normalize_unit(text: str) -> str:
    """Return the canonical name of a unit such as "heaped Tbsps"; EACH if `text` is empty."""
    # A capital T is a tablespoon. The parser writes its plural as "TS".
    if text in ("T", "TS", "Ts"):
        return "tbsp"
    units = [
        UNIT_SYNONYMS.get(stem, stem) for stem in split_stems(text) if stem not in UNIT_MODIFIERS
    ]
    if not units:
        return EACH
    if "oz" in units and {"fl", "fluid"} & set(units):
        return "floz"
    # The parser can take "ml tub" for one unit.
    return next(filter(is_exact_unit, units), units[-1])
