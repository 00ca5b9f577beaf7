"""A fast path for lines such as "1 1/2 cups chopped onion, divided", which most lines resemble.

The statistical parser accounts for nearly all of a request's CPU time, and skipping it for these
lines halves that time. It is only an optimisation: a line with a second number, an alternative
or an unknown word in its name goes to the statistical parser.
"""

import re
from fractions import Fraction

from dogear.nutrition.ingredient_line import Amount, IngredientLine, Measure
from dogear.nutrition.matcher import load_match_index
from dogear.nutrition.units import EACH, is_exact_unit, normalize_unit
from dogear.nutrition.vocabulary import DESCRIPTORS
from dogear.nutrition.words import split_stems

PLAIN_LINE = re.compile(
    r"""
    (?P<quantity>(?:\d{1,4}\ )?\d/[1-9]|\d{1,4}(?:\.\d+)?)\ ?
    (?P<name>[a-z][a-z .'-]*)
    (?:,\D*|\(\D*\))?
    """,
    re.IGNORECASE | re.VERBOSE,
)
SIZES = frozenset({"small", "medium", "large"})
# Before a name these can be a unit, a size or a conjunction, which the model tells apart.
NON_LEADING_WORDS = frozenset(
    split_stems(
        "and or a an each half quarter big jumbo mini little ball block bulb bunch chunk "
        "cube head leaf loaf piece pod rasher rib sheet slice spear sprig stalk stem stick strip "
        "wedge"
    )
)


def is_known_name(stems: tuple[str, ...]) -> bool:
    """Whether `stems` is an alias name after nothing but descriptors."""
    for start, stem in enumerate(stems):
        if stem in NON_LEADING_WORDS:
            break
        if stems[start:] in load_match_index().aliases_by_name:
            return True
        if stem not in DESCRIPTORS:
            break
    return False


def parse_plain_line(text: str) -> IngredientLine | None:
    """Parse a quantity, an optional unit or size, a known name and a remark without numbers."""
    match = PLAIN_LINE.fullmatch(text)
    if match is None:
        return None
    name = match["name"].strip()
    first_word, _, remainder = name.partition(" ")
    unit = normalize_unit(first_word)
    if is_exact_unit(unit):
        name = remainder
    else:
        unit = EACH
    if not is_known_name(split_stems(name)):
        return None
    quantity = float(sum(map(Fraction, match["quantity"].split())))
    return IngredientLine(
        names=(name,),
        amounts=(Amount((Measure(quantity, unit),)),),
        size=first_word if first_word.lower() in SIZES else "",
        stems=split_stems(text),
    )
