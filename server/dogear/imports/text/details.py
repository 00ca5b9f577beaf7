"""Reads the yield and the times that a text states."""

import re
import unicodedata

from dogear.imports.text.patterns import FRACTIONS, NUMBER, QUANTITY, RANGE, UNIT
from dogear.imports.text.vocabulary import WORD, build_pattern, fold_text

SERVING_WORD = build_pattern("serving_words")
YIELD_PREFIX = build_pattern("yield_prefixes")
APPROXIMATELY = r"(?:(?:about|approx\.?|around|roughly|ca\.?|environ|circa|unos|unas|~) ?)?"
ITEM_NAME = r"(?: (?!servings?\b)[^\W\d_]{2,20}){0,2}"
# "Pour 12 cookies :"
YIELD_LABEL = rf"{YIELD_PREFIX} (?P<yield>{QUANTITY}(?! ?{UNIT}){ITEM_NAME}) ?:"
YIELD_PATTERNS = [
    re.compile(
        rf"(?:{YIELD_PREFIX} )?(?<![\d/.,])(?P<yield>{RANGE} {SERVING_WORD})(?! of\b| ?:? \d)"
    ),
    re.compile(rf"\b(?:serves|feeds|{SERVING_WORD}(?= ?:)) ?:? ?{APPROXIMATELY}(?P<yield>{RANGE})"),
    re.compile(rf"^{SERVING_WORD} (?P<yield>{RANGE})$"),
    re.compile(rf"^{YIELD_LABEL}$"),
    re.compile(
        rf"\b(?:makes|yields?|ergibt|rinde|salen) ?:? ?{APPROXIMATELY}(?P<yield>{RANGE}{ITEM_NAME})"
    ),
    re.compile(
        rf"{build_pattern('ingredient_headings')} ?(?:\( ?(?:{YIELD_PREFIX} )?|{YIELD_PREFIX} )"
        rf"{APPROXIMATELY}(?P<yield>{RANGE}{ITEM_NAME})"
    ),
]

RANGE_START = rf"(?:{NUMBER} ?(?:[-–]|to) ?)?"
TIME = (
    rf"{APPROXIMATELY}{RANGE_START}(?=\d)"
    rf"(?:(?P<hours>\d{{1,2}}(?:[.,]\d{{1,2}}| ?[{FRACTIONS}])?) ?{build_pattern('hour_units')}"
    r"(?:,? (?:and )?)?)?"
    rf"(?:(?P<minutes>\d{{1,3}}) ?(?:{build_pattern('minute_units')}|(?<=h\d\d)))?(?<![\s:])"
)
TIME_PATTERNS = {
    name: re.compile(rf"{build_pattern(f'{name}_time_labels')} ?[:-]? ?{TIME}")
    for name in ("prep", "cook", "total")
}
# "Time" alone labels the total, but "prep time" and "chill time" do not.
PARTIAL_TIME_LABEL = re.compile(r"\b(?!total)[a-z]+ time\b")
MAX_OTHER_WORDS = 2


def find_yield_text(lines: list[str]) -> str | None:
    for pattern in YIELD_PATTERNS:
        for line in lines:
            # "2 servings udon noodles" is an ingredient.
            if (match := pattern.search(fold_text(line))) and (
                match.start("yield") > 0 or is_detail_line(fold_text(line))
            ):
                return line[match.start("yield") : match.end("yield")]
    return None


def find_minutes(lines: list[str], name: str) -> int | None:
    """Return the time labelled `name` (prep, cook or total); for a range, its upper end."""
    for line in lines:
        folded = PARTIAL_TIME_LABEL.sub("", fold_text(line)) if name == "total" else fold_text(line)
        for match in TIME_PATTERNS[name].finditer(folded):
            if match["hours"] or match["minutes"]:
                return count_minutes(match)
    return None


def count_minutes(match: re.Match[str]) -> int:
    """Return the duration of a match of TIME."""
    return round(parse_hours(match["hours"] or "0") * 60) + int(match["minutes"] or 0)


def parse_hours(text: str) -> float:
    if text[-1].isdecimal():
        return float(text.replace(",", "."))
    return int(text[:-1]) + unicodedata.numeric(text[-1])


def is_detail_line(folded: str) -> bool:
    """Return whether the line states a yield or times and little else."""
    remainder = folded
    for pattern in (*YIELD_PATTERNS, *TIME_PATTERNS.values()):
        remainder = pattern.sub("", remainder)
    if remainder == folded:
        return False
    return len(WORD.findall(remainder)) <= (0 if folded[0].isdigit() else MAX_OTHER_WORDS)
