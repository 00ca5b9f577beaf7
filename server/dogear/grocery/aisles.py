from dogear.nutrition.food_table import Aisle
from dogear.nutrition.line_parser import parse_line
from dogear.nutrition.matcher import match_line

# These say where to look whatever the food is: frozen berries are not with the fresh ones.
AISLE_BY_WORD = {
    "frozen": Aisle.FROZEN,
    "can": Aisle.CANNED,
    "canned": Aisle.CANNED,
    "tin": Aisle.CANNED,
}
FRESH_AISLES = frozenset({Aisle.PRODUCE, Aisle.MEAT, Aisle.SEAFOOD, Aisle.OTHER})


def find_aisle(text: str) -> Aisle:
    line = parse_line(text)
    aliases = match_line(line)
    aisle = aliases[0].aisle if aliases else Aisle.OTHER
    if aisle in FRESH_AISLES and "fresh" not in line.stems:
        return next((AISLE_BY_WORD[stem] for stem in line.stems if stem in AISLE_BY_WORD), aisle)
    return aisle
