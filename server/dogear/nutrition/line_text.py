"""Rewrites an ingredient line as people type it into a form that the parsers read."""

import re
import unicodedata

# Parsing time grows faster than length, and the food and its amount come first in a line.
MAX_PARSED_LENGTH = 160

EXPANDING_CHARACTER = re.compile("[¼-¾⅐-⅞™]")

# Applied in order, to rewrite forms that the parser misreads.
REWRITE_RULES = [
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in [
        (r"⁄", "/"),
        (r"ready[- ]to[- ]\w+", ""),
        (r"[*\u200b-\u200f\ufeff]", ""),
        (r"\s+", " "),
        (r"^[^\w(.]+", ""),
        (r"\b([1-9]\d?),(?=\d{3}(?!\d))", r"\1"),
        (r"(?<=\d),(?=\d)", "."),
        (r"(?<![\d/.])([1-9])(1/[234]|2/3|3/4)(?!\d)", r"\1 \2"),
        (r"(?<=\d)(?: [-–] ?|[-–] )(?=oz|ounce|lb|pound)", "-"),
        (r"^half(?: of)?(?: an?)? (?!and half|& half)", "1/2 "),
        (r"^(?:a )?quarter(?: of)?(?: an?)? ", "1/4 "),
        (r"^(?:a )?couple(?: of)? ", "2 "),
        (r"^(?:(?:a )?few|several) ", "3 "),
        (r"^(?:a )?(?:sprinkle|sprinkling|dusting|touch) of ", "1 pinch "),
        (
            r"^(\d) ?[-–] ?(\d[\d.]*[ -]?(?:oz|ounce|g|lb|pound)s?\.?) (?=can|tin|jar|pack|box)",
            r"\1 (\2) ",
        ),
        (r"^an? (?!little|bit)|(?<=^juice of )an? |(?<=^zest of )an? ", "1 "),
        (r"(?<= of )half(?: an?)? ", "1/2 "),
    ]
]


def normalize_line(raw_text: str) -> str:
    # Without a space, NFKC would turn "1½" into "11⁄2" and "Salt™" into "SaltTM".
    text = unicodedata.normalize("NFKC", EXPANDING_CHARACTER.sub(r" \g<0>", raw_text))
    for pattern, replacement in REWRITE_RULES:
        text = pattern.sub(replacement, text)
    return text[:MAX_PARSED_LENGTH].strip()
