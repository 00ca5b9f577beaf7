"""Stage 2: restores the line breaks of run-on text, such as a TikTok caption on one line."""

import re
from collections.abc import Iterable
from itertools import pairwise

from dogear.imports.text.classify import classify_text
from dogear.imports.text.inline_list import split_inline_list, split_list_item
from dogear.imports.text.instructions import starts_instruction
from dogear.imports.text.lines import (
    EMOJI_MARKER,
    NUMBER_MARKER,
    STEP_NUMBER,
    Kind,
    split_marker,
)
from dogear.imports.text.patterns import (
    BULLETS,
    DURATION,
    EMOJI,
    EMOJI_RANGES,
    MEASURE,
    PARENTHESES,
    QUANTITY,
    SENTENCE_END,
)
from dogear.imports.text.vocabulary import TERMS, WORD, build_pattern, fold_text

SECTION_NAME = build_pattern("section_names")
INLINE_HEADING = re.compile(
    rf"(?P<term>{build_pattern('ingredient_headings', 'step_headings', 'recipe_headings')})"
    rf"(?: ?\([^()]{{1,40}}\)| {build_pattern('yield_prefixes')} [^:.,]{{1,25}}(?=:))?"
    rf"[{EMOJI_RANGES} ]{{0,6}}+(?P<colon>:(?! ?{DURATION}))?"
)
LIST_START = re.compile(rf" ?(?:[{BULLETS}*–-]|{QUANTITY}|{STEP_NUMBER})")
INLINE_NUMBER = re.compile(rf"(?<![\w/,–-])(?<!\d\.)(?={STEP_NUMBER})\D{{0,10}}(\d+)")
# A dash between two numbers is a range.
INLINE_DASH = re.compile(r"(?<!\S)(?:(?<!\d )[*–-]|[–-](?! ?\d))(?= ?[^\s–-])")
INLINE_BULLET = re.compile(rf"[{BULLETS}]|(?<= )\|(?= )")
LABEL_END = re.compile(r"(?<!\d):(?= |$)")
LABEL_START = re.compile(rf"(?:{build_pattern('section_prefixes')} [^\d,.]+|{SECTION_NAME} ?)$")
CAPITALIZED_LABEL = re.compile(
    r"(?<!\S)(?:[A-ZÀ-Þ][^\W\d_]+ )?[A-ZÀ-Þ][^\W\d_]+(?: [a-zß-ÿ]+){0,2} ?$"
)
ABBREVIATIONS = TERMS["units"] | {"approx", "ca", "aprox", "env", "min", "b", "z", "a"}

MAX_LABEL_LENGTH = 40
MIN_RUN_ON_ITEMS = 3
MAX_RUN_ON_TEXT_LINES = 2
LIST_INTRODUCTION_KINDS = {Kind.INGREDIENT_HEADING, Kind.RECIPE_HEADING, Kind.LABEL, Kind.AMOUNT}


def segment_lines(lines: list[str]) -> list[str]:
    """Return `lines` with each run-on line split. An empty string is a gap."""
    has_lost_line_breaks = sum(bool(WORD.search(line)) for line in lines) <= MAX_RUN_ON_TEXT_LINES
    return [
        piece
        for line in lines
        for piece in (
            split_run_on_line(line) if has_lost_line_breaks or is_run_on(line) else [line]
        )
    ]


def is_run_on(line: str) -> bool:
    marker, text = split_marker(line)
    folded = fold_text(text)
    heading = INLINE_HEADING.match(folded)
    if heading and heading["colon"] and WORD.search(folded, heading.end()):
        return classify_text(text) not in (Kind.DETAIL, Kind.INGREDIENT_HEADING)
    if len(find_number_breaks(line)) > 1 or len(INLINE_BULLET.findall(text)) >= MIN_RUN_ON_ITEMS:
        return True
    measure_count = len(MEASURE.findall(PARENTHESES.sub("", folded)))
    is_list = classify_text(text) in (Kind.AMOUNT, Kind.PROSE, Kind.PHRASE)
    return is_list and marker != NUMBER_MARKER and measure_count > MIN_RUN_ON_ITEMS


def split_run_on_line(line: str) -> list[str]:
    breaks = [
        *find_heading_breaks(line),
        *find_number_breaks(line),
        *find_bullet_breaks(line),
        *find_emoji_breaks(line),
        *(match.start() for match in re.finditer(" {2,}", line)),
    ]
    pieces: list[str] = []
    for fragment in split_at(line, breaks):
        if fragment.startswith("   "):
            pieces.append("")
        for part in split_at(fragment.strip(), find_label_breaks(fragment.strip())):
            previous_kind = classify_text(split_marker(pieces[-1])[1]) if pieces else None
            pieces += split_fragment(part.strip(), previous_kind in LIST_INTRODUCTION_KINDS)
    return pieces


def split_fragment(fragment: str, is_list_expected: bool) -> list[str]:
    marker, text = split_marker(fragment)
    if marker == NUMBER_MARKER or (marker and starts_instruction(fold_text(text))):
        return [fragment]
    first_sentence, *other_sentences = split_sentences(fragment)
    if marker in ("", EMOJI_MARKER):
        pieces = split_inline_list(first_sentence, is_list_expected)
    else:
        pieces = split_list_item(first_sentence, is_list_expected)
    return pieces + [piece for text in other_sentences for piece in split_inline_list(text, False)]


def split_at(text: str, offsets: Iterable[int]) -> list[str]:
    bounds = sorted({0, *offsets, len(text)})
    return [text[start:end] for start, end in pairwise(bounds) if text[start:end].strip()]


def split_sentences(text: str) -> list[str]:
    folded = fold_text(text)
    breaks = []
    for match in SENTENCE_END.finditer(text):
        previous_word = re.search(
            r"([^\W\d_]+)\.$", folded[max(match.start() - 12, 0) : match.start()]
        )
        is_abbreviation = previous_word is not None and previous_word[1] in ABBREVIATIONS
        if not is_abbreviation or starts_instruction(folded[match.end() : match.end() + 80]):
            breaks.append(match.end())
    return [sentence.strip() for sentence in split_at(text, breaks)]


def find_heading_breaks(line: str) -> list[int]:
    folded = fold_text(line)
    breaks = []
    for match in INLINE_HEADING.finditer(folded):
        term = line[match.start() : match.end("term")]
        preceding = folded[max(match.start() - MAX_LABEL_LENGTH, 0) : match.start()].rstrip()
        starts_clause = term[0].isupper() or not preceding[-1:].isalnum()
        starts_list = LIST_START.match(folded, match.end()) is not None
        if match["colon"]:
            is_heading = starts_clause or starts_list
        else:
            is_capital_next = line[match.end() : match.end() + 1].isupper()
            is_standalone = term[0].isupper() and " " not in term and is_capital_next
            is_heading = (starts_clause and starts_list) or is_standalone
        if is_heading and (match["colon"] or not re.search(r"\b\d$", preceding)):
            breaks += [match.start(), match.end()]
    return breaks


def find_number_breaks(line: str) -> list[int]:
    """Return the offsets of numbers that count up from 1."""
    sequences: list[list[int]] = []
    for match in INLINE_NUMBER.finditer(fold_text(line)):
        if match[1] == "1":
            sequences.append([match.start()])
        elif sequences and match[1] == str(len(sequences[-1]) + 1):
            sequences[-1].append(match.start())
    return [offset for sequence in sequences if len(sequence) > 1 for offset in sequence]


def find_bullet_breaks(line: str) -> list[int]:
    dashes = [match.start() for match in INLINE_DASH.finditer(line)]
    bullets = [match.start() for match in INLINE_BULLET.finditer(line)]
    return bullets + (dashes if len(dashes) >= MIN_RUN_ON_ITEMS else [])


def find_emoji_breaks(line: str) -> list[int]:
    """An emoji starts a line unless a lower-case sentence continues after it."""
    return [
        match.start()
        for match in EMOJI.finditer(line)
        if not re.match(r" [a-z(]|[,.!]| ?$", line[match.end() : match.end() + 3])
        or line.count(match[0], max(match.start() - 200, 0), match.end() + 200) >= MIN_RUN_ON_ITEMS
    ]


def find_label_breaks(fragment: str) -> list[int]:
    """Return the offsets around labels such as `Sauce:` and `for the filling:`."""
    folded = fold_text(fragment)
    marker_length = len(fragment) - len(split_marker(fragment)[1])
    breaks = []
    for colon in LABEL_END.finditer(fragment):
        window = (max(colon.start() - MAX_LABEL_LENGTH, 0), colon.start())
        known_label = LABEL_START.search(folded, *window)
        capitalized_label = CAPITALIZED_LABEL.search(fragment, *window)
        if known_label and known_label[0].strip() not in TERMS["section_names"]:
            start = known_label.start()
        elif capitalized_label and not capitalized_label[0].endswith("each"):
            start = capitalized_label.start()
        elif known_label:
            start = known_label.start()
        else:
            continue
        following = folded[colon.end() : colon.end() + 80].lstrip()
        # "Optional: add chilli", "Prep: 5 min" and "Rice: 100 g" are one line each.
        has_value = starts_instruction(following) or re.match(rf"{DURATION}|\d+ ?\w?$", following)
        if start > marker_length:
            breaks.append(start)
        if not has_value:
            breaks.append(colon.end())
    return breaks
