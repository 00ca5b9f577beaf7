"""Finds labels inside run-on text: `… 1 egg Sauce: 2 tbsp …`, `… for the filling: …`."""

import re

from dogear.imports.text.instructions import starts_instruction
from dogear.imports.text.lines import split_marker
from dogear.imports.text.patterns import DURATION, MEASURE, mask_parentheses
from dogear.imports.text.vocabulary import TERMS, WORD, build_pattern, fold_text, is_food

SECTION_NAME = build_pattern("section_names")
CAPITALIZED_WORD = r"[A-ZÀ-Þ][^\W\d_]+"
LABEL_END = re.compile(r"(?<!\d)(?<!(?i:each)):(?= |$)")
PREFIXED_LABEL = re.compile(
    rf"(?!{build_pattern('ingredient_phrases')} ){build_pattern('section_prefixes')} [^\d,.]+$"
)
KNOWN_LABEL = re.compile(rf"{PREFIXED_LABEL.pattern}|{SECTION_NAME} ?$")
# Only a section name takes the capitalized words before it: "Bang Bang Sauce".
CAPITALIZED_LABEL = re.compile(
    rf"(?:(?<=[a-z] )(?:{CAPITALIZED_WORD} ){{1,2}}(?=(?i:{SECTION_NAME})))?"
    rf"(?<!\S){CAPITALIZED_WORD}(?: [a-zß-ÿ]+){{0,3}} ?$"
)
DURATION_OR_COUNT = re.compile(rf"{DURATION}|\d+ ?\w?$")
NAMELESS_AMOUNT = re.compile(r"[\d/,.]+ ?[a-z]{0,4}(?:$| [^a-z])")
MAX_LABEL_LENGTH = 40
LOOKAHEAD_LENGTH = 80


def find_label_breaks(fragment: str) -> list[int]:
    """Return the offsets before and after each label."""
    folded = fold_text(fragment)
    marker_length = len(fragment) - len(split_marker(fragment)[1])
    breaks = []
    for colon in LABEL_END.finditer(mask_parentheses(fragment)):
        window = (max(colon.start() - MAX_LABEL_LENGTH, 0), colon.start())
        label = (
            PREFIXED_LABEL.search(folded, *window)
            or CAPITALIZED_LABEL.search(fragment, *window)
            or KNOWN_LABEL.search(folded, *window)
        )
        if label is None:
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
    if folded_label in TERMS["note_headings"] or folded_label == "optional":
        return True
    if any(map(is_food, WORD.findall(folded_label))) and NAMELESS_AMOUNT.match(following):
        return True
    is_step = starts_instruction(folded) and not MEASURE.match(folded)
    return is_step or DURATION_OR_COUNT.match(folded) is not None
