"""Finds labels inside run-on text: `… 1 egg Sauce: 2 tbsp …`, `… for the filling: …`."""

import re

from dogear.imports.text.details import YIELD_LABEL
from dogear.imports.text.instructions import starts_instruction
from dogear.imports.text.lines import split_marker
from dogear.imports.text.patterns import DURATION, MEASURE, QUANTITY, mask_parentheses
from dogear.imports.text.vocabulary import TERMS, WORD, build_pattern, fold_text, is_food

SECTION_NAME = build_pattern("section_names")
CAPITALIZED_WORD = r"[A-ZÀ-Þ][^\W\d_]+"
LABEL_END = re.compile(r"(?<!\d):(?= |$)")
# The colon in "1 tsp each: cumin, salt" is part of an item.
AMOUNT_END = re.compile(rf"{MEASURE.pattern}(?: {build_pattern('connectors')})+$")
PREFIXED_LABEL = re.compile(
    rf"(?!{build_pattern('ingredient_phrases')} ){build_pattern('section_prefixes')} [^\d,.]+$"
)
KNOWN_LABEL = re.compile(rf"{PREFIXED_LABEL.pattern}|{SECTION_NAME} ?$")
# Only a section name takes the capitalized words before it: "Bang Bang Sauce".
CAPITALIZED_LABEL = re.compile(
    rf"(?:(?<=[a-z] )(?:{CAPITALIZED_WORD} ){{1,2}}(?=(?i:{SECTION_NAME})))?"
    rf"(?<!\S){CAPITALIZED_WORD}(?: [a-zß-ÿ]+){{0,3}} ?$"
)
INLINE_YIELD = re.compile(rf"\W{{0,8}}{YIELD_LABEL}")
DURATION_OR_COUNT = re.compile(rf"{DURATION}|\d+ ?\w?$")
# What follows an amount, up to the next label or amount.
AMOUNT_SUFFIX = re.compile(rf"{QUANTITY}(?P<suffix>[^\d:]*)(?P<colon>:)?")
MAX_LABEL_LENGTH = 40
LOOKAHEAD_LENGTH = 80


def find_label_breaks(fragment: str) -> list[int]:
    """Return the offsets before and after each label."""
    folded = fold_text(fragment)
    marker_length = len(fragment) - len(split_marker(fragment)[1])
    yield_label = INLINE_YIELD.match(folded)
    breaks = [yield_label.end()] if yield_label else []
    for colon in LABEL_END.finditer(mask_parentheses(fragment)):
        window = (max(colon.start() - MAX_LABEL_LENGTH, 0), colon.start())
        label = (
            PREFIXED_LABEL.search(folded, *window)
            or CAPITALIZED_LABEL.search(fragment, *window)
            or KNOWN_LABEL.search(folded, *window)
        )
        if label is None or AMOUNT_END.search(folded, *window):
            continue
        if label.start() > marker_length:
            breaks.append(label.start())
        following = fragment[colon.end() : colon.end() + LOOKAHEAD_LENGTH].lstrip()
        if not has_value(fold_text(label[0]).strip(), following):
            breaks.append(colon.end())
    return breaks


def has_value(folded_label: str, following: str) -> bool:
    """`Tip: use a wok`, `Prep: 5 min` and `Rice: 100 g` are one line each."""
    folded = fold_text(following)
    if folded_label in TERMS["note_headings"] or folded_label in TERMS["optional_words"]:
        return True
    is_food_label = any(map(is_food, WORD.findall(folded_label)))
    if is_food_label and not PREFIXED_LABEL.match(folded_label) and is_nameless_amount(folded):
        return True
    is_step = starts_instruction(folded) and not MEASURE.match(folded)
    return is_step or DURATION_OR_COUNT.match(folded) is not None


def is_nameless_amount(folded: str) -> bool:
    """Return whether `folded` starts with an amount of no food: `100 g`, `100 g Eggs: 2`."""
    match = AMOUNT_SUFFIX.match(mask_parentheses(folded))
    if match is None:
        return False
    words = [word for word in WORD.findall(match["suffix"]) if word not in TERMS["units"]]
    if match["colon"]:
        return len(words) <= 2
    return not words or (match.end() == len(folded) and not any(map(is_food, words)))
