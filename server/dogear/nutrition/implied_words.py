"""Words that a line implies about its food without having them in the food's name."""

from itertools import pairwise

from dogear.nutrition.ingredient_line import IngredientLine
from dogear.nutrition.units import EACH
from dogear.nutrition.vocabulary import create_stem_set
from dogear.nutrition.words import Stems

CITRUS_FRUITS = create_stem_set("lemon lime orange grapefruit")
POULTRY = create_stem_set("chicken turkey")
POULTRY_CUTS = create_stem_set("breast cutlet drumstick leg tender thigh wing")
# A bare teaspoon of one of these is the dried or ground spice.
FRESH_OR_DRIED_NAMES = frozenset(
    {"basil", "chili", "coriander", "dill", "fennel", "red pepper", "rosemary", "sage", "thyme"}
)
# "3 cups rice, cooked" is measured after cooking, whereas "1 cup rice, cooked" is measured dry.
FOODS_MEASURED_COOKED = POULTRY | {"rice", "quinoa"}
MIN_COOKED_CUP_COUNT = 2

# Words that imply a form of the food wherever they stand in the line.
FORM_BY_WORD = {
    "can": "canned",
    "tin": "canned",
    "canned": "canned",
    "drained": "canned",
    "soaked": "dried",
    "sorted": "dried",
    "lean": "lean",
    "bone": "bone",
    "in": "in",
}


def is_counted_poultry(line: IngredientLine, name: Stems) -> bool:
    return name[-1] in POULTRY and bool(line.amounts) and line.amounts[0].measures[0].unit == EACH


def add_used_part(line: IngredientLine, name: Stems) -> Stems:
    """Append the part that `line` uses, as in "juice of 1 lemon" or "4 chicken (thighs)"."""
    stems = set(line.stems)
    if name[-1] in CITRUS_FRUITS and stems & {"juice", "juiced"}:
        return (*name, "juice")
    if name[-1] in CITRUS_FRUITS and stems & {"zest", "zested", "rind"}:
        return (*name, "zest")
    next_stem = dict(pairwise(line.stems)).get(name[-1], "")
    if is_counted_poultry(line, name) and next_stem in POULTRY_CUTS:
        return (*name, next_stem)
    if name[-1] == "egg" and "only" in stems:
        return (*name, *sorted(stems & {"white", "yolk"}))
    return name


def get_forms_from_amount(line: IngredientLine, name: Stems) -> Stems:
    """Return the forms that the first amount of `line` implies for the food called `name`."""
    if not line.amounts:
        return ()
    measure = line.amounts[0].measures[0]
    if is_counted_poultry(line, name):
        return ("whole",)
    is_bare_name = line.stems[-len(name) - 1 :] in (("tsp", *name), ("teaspoon", *name))
    if is_bare_name and " ".join(name) in FRESH_OR_DRIED_NAMES:
        return ("dried", "ground")
    if (
        measure.unit == "cup"
        and measure.quantity >= MIN_COOKED_CUP_COUNT
        and name[-1] in FOODS_MEASURED_COOKED
        and f"{name[-1]} cooked" in " ".join(line.stems)
        and "according" not in line.stems
    ):
        return ("cooked",)
    return ()


def get_context(line: IngredientLine, name: Stems) -> Stems:
    """Return the implied forms, the percentages and the words of `line` before `name`."""
    name_index = line.stems.index(name[0]) if name[0] in line.stems else 0
    forms = [FORM_BY_WORD[stem] for stem in line.stems if stem in FORM_BY_WORD]
    percentages = [stem for stem in line.stems if stem.endswith("%")]
    return (*get_forms_from_amount(line, name), *forms, *percentages, *line.stems[:name_index])
