"""The parts of a parsed ingredient line."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Measure:
    quantity: float
    unit: str


@dataclass(frozen=True)
class Amount:
    # Summed: "1 lb 2 oz" has two, and "1 cup minus 1 tbsp" has a negative one.
    measures: tuple[Measure, ...]
    # Whether the line marks it as the size of one item, as in "2 (14 oz) cans".
    is_per_item: bool = False


@dataclass(frozen=True)
class IngredientLine:
    # Alternatives in the order written: "butter or lard" has two.
    names: tuple[str, ...] = ()
    # The stated amount, then its equivalents or sizes.
    amounts: tuple[Amount, ...] = ()
    size: str = ""
    stems: tuple[str, ...] = ()
