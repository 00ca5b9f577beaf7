"""Rewrites an ingredient line as people type it into a form that the parsers read."""

import re
import textwrap
import unicodedata

# Bounds the parser's CPU time, which is proportional to length. The amount and the food come
# first in a line, and the remainder is remarks.
MAX_PARSED_LENGTH = 160

EXPANDING_CHARACTER = re.compile("[¼-¾⅐-⅞™]")

NUMBER_WORDS = ("one", "two", "three", "four", "five", "six", "seven", "eight")

# Applied in order, to rewrite forms that the parser misreads.
REWRITE_RULES = [
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in [
        # Characters and phrases that carry no amount or food.
        (r"⁄", "/"),
        (r"ready[- ]to[- ]\w+", ""),
        (r"[*\u200b-\u200f\ufeff]", ""),
        (r"\s+", " "),
        (r"^[^\w(.]+", ""),
        # Separators: "1,000 g", "0,25 l", "1.500 g".
        (r"\b([1-9]\d?),(?=\d{3}(?!\d))", r"\1"),
        (r"(?<=\d),(?=\d)", "."),
        (r"\b([1-9])\.(?=\d00 ?(?:g|ml)\b)", r"\1"),
        # Unit spellings: '2"', "tblsp", "teasp".
        (r"(?<=\d)[\"”]", " inch"),
        (r"(?<![a-z])(?:tbls|tblsp|tblspn|tbspn)s?\b", "tbsp"),
        (r"(?<![a-z])(?:teasp|tspn)s?\b", "tsp"),
        # Counts: "eggs x 3", "two 15-ounce cans".
        (r"^(\D+) [x×] ?(\d+)$", r"\2 \1"),
        *((rf"^{word} (?=[\d(]|and )", f"{count} ") for count, word in enumerate(NUMBER_WORDS, 1)),
        # Fractions: "1-1/2", "2/3rd", "1 and a half", "11/2".
        (r"(?<![\d/.])(\d+)-(?=[1-7]/[2-8](?!\d))", r"\1 "),
        (r"(?<=/\d)(?:rd|th)s?\b", ""),
        (r"^(\d+) (?:and|&) (?:a |one[ -])half ", r"\1 1/2 "),
        (r"(?<![\d/.])([1-9])(1/[234]|2/3|3/4)(?!\d)", r"\1 \2"),
        # Package sizes: "14- ounce can", "1 - 14 oz can".
        (r"(?<=\d)(?: [-–] ?|[-–] )(?=oz|ounce|lb|pound)", "-"),
        (
            r"^(\d) ?[-–] ?(\d[\d.]*[ -]?(?:oz|ounce|g|lb|pound)s?\.?) (?=can|tin|jar|pack|box)",
            r"\1 (\2) ",
        ),
        # A mass straight after a count is of one item: "3 4-oz bars", "2 x 125g balls".
        (
            r"^(\d+)(?: ?[x×] ?| )(\d[\d.]*[ -]?(?:oz|ounce|g|gram|kg|lb|pound)s?\.?) ",
            r"\1 (\2 each) ",
        ),
        # Amounts in words: "half an onion", "a few leaves", "juice of a lime".
        (r"^half(?: of)?(?: an?)? (?!and half|& half)", "1/2 "),
        (r"^(?:a )?quarter(?: of)?(?: an?)? ", "1/4 "),
        (r"^(?:a )?couple(?: of)? ", "2 "),
        (r"^(?:(?:a )?few|several) ", "3 "),
        (r"^(?:a )?(?:sprinkle|sprinkling|dusting|touch) of ", "1 pinch "),
        (r"^an? (?!little|bit)|(?<=^juice of )an? |(?<=^zest of )an? ", "1 "),
        (r"(?<= of )half(?: an?)? ", "1/2 "),
        # The wording of the aliases: "chicken on the bone", "precooked rice".
        (r"\bpre-?cooked\b", "cooked"),
        (r" (?:with|on)(?: the)? bones?\b", ", bone-in"),
    ]
]


def normalize_line(raw_text: str) -> str:
    # Without a space, NFKC would turn "1½" into "11⁄2" and "Salt™" into "SaltTM".
    text = unicodedata.normalize("NFKC", EXPANDING_CHARACTER.sub(r" \g<0>", raw_text))
    for pattern, replacement in REWRITE_RULES:
        text = pattern.sub(replacement, text)
    return textwrap.shorten(text, MAX_PARSED_LENGTH, placeholder="")
