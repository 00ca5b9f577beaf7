"""Patterns that several stages share. Repetition is bounded so that matching stays linear."""

import re

from dogear.imports.text.vocabulary import build_pattern

EMOJI_RANGES = (
    "\u2190-\u21ff\u2300-\u23ff\u25a0-\u27bf\u2900-\u297f\u2b00-\u2bff\U0001f000-\U0001faff"
    "\u200d\ufe0e\ufe0f"
)
EMOJI = re.compile(f"[{EMOJI_RANGES}]+")
BULLETS = "•·∙‣⁃・›⋆⊹"

FRACTIONS = "¼½¾⅐-⅞"
NUMBER = rf"(?:\d{{1,5}}(?:[.,/⁄]\d{{1,3}})?(?: ?[{FRACTIONS}])?|[{FRACTIONS}]|[.,]\d{{1,2}})(?!\d)"
RANGE = rf"(?>{NUMBER}(?: \d/\d)?(?: ?(?:[-–—~]|to|bis|a|o|or) ?{NUMBER})?)"
UNIT = build_pattern("units")

# A quantity that counts food: not a duration, a temperature, a percentage or a clock time.
QUANTITY = rf"{RANGE}(?![ -]?(?:[%°º$€£]|{build_pattern('non_amount_units')})|:\d)"
MEASURE = re.compile(rf"(?<![\w.,/]){RANGE} ?{UNIT}")
DURATION = rf"{RANGE} ?{build_pattern('hour_units', 'minute_units')}"
TEMPERATURE = r"\d{2,3} ?(?:[°º]|(?:f|degrees|grad|gradi|grados|degres)\b)|\b[1-4]\d[05] ?c\b"
DURATION_OR_TEMPERATURE = re.compile(rf"(?<!\d)(?:{DURATION}|{TEMPERATURE})")
# "350 for 10 mins", "35 min à 180°C"
OVEN_SETTING = re.compile(
    rf"(?:(?:{TEMPERATURE})[cf]?|\d{{3}}),? (?:\w{{1,10}} ){{0,2}}{DURATION}"
    rf"|{DURATION},? (?:\w{{1,10}} ){{0,3}}(?:{TEMPERATURE}|\d{{3}}\b)"
)

PARENTHESES = re.compile(r"\([^()]{0,200}\)")
SENTENCE_END = re.compile(r"(?<=[.!?…])\s+")


def mask_parentheses(text: str) -> str:
    """Blank out parentheses and their content, keeping the offsets of the rest."""
    return PARENTHESES.sub(lambda match: "_" * len(match[0]), text)
