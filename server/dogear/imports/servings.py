"""Derives a serving count from a yield such as `4-6`, `24 cookies` or `750 ml`."""

import re
from dataclasses import dataclass

from dogear.imports.text.vocabulary import build_pattern, fold_text

GUESSED_SERVINGS = 4
MAX_SERVINGS = 100

SERVING_WORD = build_pattern("serving_words")
COUNT = r"(?<![\d.,/])(\d{1,4})(?:\.0+)?"
SERVING_COUNT = re.compile(rf"serves:? {COUNT}|{COUNT}(?: ?(?:[-–]|to) ?\d+)? {SERVING_WORD}")
# A number of items: not a weight, a volume, a size or a fraction.
ITEM_COUNT = re.compile(
    rf"{COUNT}(?![\d/]|[.,]\d"
    r"|[ -]?(?:(?:k?g|gr|grams?|m?l|oz|ounces?|lbs?|cups?|inch|cm)\b|[\"”x×]))"
    r"(?P<dozen> dozen)?"
)
PLAIN_COUNT = re.compile(rf"(?:(?:serves|{SERVING_WORD}):? )?{COUNT}(?: {SERVING_WORD}(?:\(s\))?)?")


@dataclass(frozen=True)
class Servings:
    count: int
    is_guessed: bool
    yield_text: str | None


def parse_servings(yield_text: str | None) -> Servings:
    """A range counts as its lower end. The wording is kept if it says more than the count."""
    folded = fold_text(yield_text or "")
    count = find_count(folded)
    is_valid = 1 <= count <= MAX_SERVINGS
    is_redundant = PLAIN_COUNT.fullmatch(folded) is not None and count <= MAX_SERVINGS
    return Servings(
        count if is_valid else GUESSED_SERVINGS, not is_valid, None if is_redundant else yield_text
    )


def find_count(folded: str) -> int:
    if match := SERVING_COUNT.search(folded):
        return int(match[1] or match[2])
    if match := ITEM_COUNT.search(folded):
        return int(match[1]) * (12 if match["dozen"] else 1)
    return 0
