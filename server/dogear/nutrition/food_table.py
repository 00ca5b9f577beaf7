"""The bundled USDA foods and the aliases that name them as recipes do."""

import csv
from collections import defaultdict
from dataclasses import dataclass, field
from enum import StrEnum
from functools import cache
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"

NUTRIENT_NAMES = ("calories", "protein", "fat", "carbohydrate", "fibre", "sugar", "sodium")


class Aisle(StrEnum):
    """Sections of a shop, in walking order."""

    PRODUCE = "produce"
    BAKERY = "bakery"
    MEAT = "meat"
    SEAFOOD = "seafood"
    DAIRY = "dairy"
    GRAINS = "grains"
    CANNED = "canned"
    CONDIMENTS = "condiments"
    SPICES = "spices"
    BAKING = "baking"
    SNACKS = "snacks"
    DRINKS = "drinks"
    FROZEN = "frozen"
    OTHER = "other"


@dataclass(frozen=True)
class Food:
    id: str
    description: str
    # Per 100 g. A nutrient that USDA did not measure is absent.
    nutrients: dict[str, float]
    # Grams by USDA's label, such as "cup, chopped".
    portions: dict[str, float]


@dataclass(frozen=True)
class Alias:
    """A food in one form that recipes call for. Cherry and plum tomatoes share a Food."""

    food: Food
    # The first name is the canonical one.
    names: tuple[str, ...] = ()
    aisle: Aisle = Aisle.OTHER
    # Grams by unit, which take precedence over the food's portions. "each" is one item.
    portions: dict[str, float] = field(default_factory=dict)
    # The part of a stated weight that is the food, without bones, shells, brine or added water.
    weight_fraction: float = 1


def read_rows(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


@cache
def load_foods() -> dict[str, Food]:
    portions: defaultdict[str, dict[str, float]] = defaultdict(dict)
    for row in read_rows("portions.csv"):
        portions[row["food_id"]][row["name"]] = float(row["grams"])
    return {
        row["id"]: Food(
            id=row["id"],
            description=row["description"],
            nutrients={name: float(row[name]) for name in NUTRIENT_NAMES if row[name]},
            portions=portions[row["id"]],
        )
        for row in read_rows("foods.csv")
    }


def parse_portions(text: str) -> dict[str, float]:
    """Parse `text` of the form "each=15 cup=149"."""
    pairs = (pair.split("=") for pair in text.split())
    return {unit: float(grams) for unit, grams in pairs}


@cache
def load_aliases() -> list[Alias]:
    foods = load_foods()
    return [
        Alias(
            food=foods[row["food_id"]],
            names=tuple(row["names"].split("|")),
            aisle=Aisle(row["aisle"]),
            portions=parse_portions(row["portions"]),
            weight_fraction=float(row["weight_fraction"] or 1),
        )
        for row in read_rows("aliases.csv")
    ]


@cache
def load_primary_aliases() -> dict[str, Alias]:
    """Return each food's first alias by food id, or an empty alias for a food that has none."""
    empty_aliases = {food.id: Alias(food) for food in load_foods().values()}
    return empty_aliases | {alias.food.id: alias for alias in reversed(load_aliases())}
