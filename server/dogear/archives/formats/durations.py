"""Reads a free-text time field, such as `1 hr 20 mins`, `45`, `1:30` or `PT20M`."""

import re

from dogear.imports.text.details import TIME, count_minutes
from dogear.imports.text.vocabulary import fold_text

DURATION_PATTERNS = [
    re.compile(TIME),
    re.compile(r"(?:(?P<hours>\d{1,2}):)?(?:\d+ ?[-–] ?)?(?P<minutes>\d{1,4})"),
    re.compile(r"p(?:0d)?t(?:(?P<hours>\d{1,3})h)?(?:(?P<minutes>\d{1,4})m)?(?:0s)?"),
]
FRACTION_CHARACTERS = {"1/4": "¼", "1/2": "½", "3/4": "¾"}
FRACTION = re.compile(rf"(?:(\d+) )?({'|'.join(FRACTION_CHARACTERS)})")
MAX_DURATION_LENGTH = 60


def parse_minutes(text: str) -> int | None:
    """Return None unless all of `text` is one duration. A range counts as its upper end."""
    if len(text) > MAX_DURATION_LENGTH:
        return None
    folded = " ".join(fold_text(text).replace(". ", " ").rstrip(".").split())
    folded = FRACTION.sub(lambda match: (match[1] or "0") + FRACTION_CHARACTERS[match[2]], folded)
    matches = (pattern.fullmatch(folded) for pattern in DURATION_PATTERNS)
    return next((count_minutes(match) for match in matches if match), None)
