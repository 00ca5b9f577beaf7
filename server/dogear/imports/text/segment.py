"""Stage 2: restores the line breaks of run-on text, such as a TikTok caption on one line."""

import re
from collections.abc import Iterable
from itertools import pairwise

from dogear.imports.text.classify import PROMOTION, classify_text
from dogear.imports.text.inline_labels import KNOWN_LABEL, find_label_breaks
from dogear.imports.text.inline_list import split_inline_list, split_list_item
from dogear.imports.text.instructions import starts_instruction
from dogear.imports.text.lines import (
    EMOJI_MARKER,
    NUMBER_MARKER,
    STEP_NUMBER,
    LineKind,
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
    mask_parentheses,
)
from dogear.imports.text.vocabulary import TERMS, WORD, build_pattern, fold_text, is_food

INLINE_HEADING = re.compile(
    rf"(?P<term>{build_pattern('ingredient_headings', 'step_headings', 'recipe_headings')})"
    rf"(?: ?\([^()]{{1,40}}\)| {build_pattern('yield_prefixes')} [^:.,]{{1,25}}(?=:))?"
    rf"[{EMOJI_RANGES} ]{{0,6}}+(?P<colon>[:;]-?(?! ?{DURATION})|(?<! )- )?"
)
POINTER = re.compile("[👉👇⬇➡⤵→]")
COMMA_LIST = r"(?:(?:[\w'-]{1,20} ){0,2}[\w'-]{1,20}, ){3}"
LIST_START = re.compile(rf" ?(?:[{BULLETS}*~>–—-]|{QUANTITY}|{STEP_NUMBER}|{COMMA_LIST})")
SENTENCE_CONTINUATION = re.compile(rf" (?!{COMMA_LIST})[a-z(]|[,.!]| ?$")
# "12 ingredients", "the dry ingredients"
NOUN_CONTEXT = re.compile(
    rf"(?:\d|{build_pattern('connectors', 'verb_objects', 'section_names', 'number_words')})$"
)
INNER_LIST_HEADING = re.compile(
    rf"[.!{EMOJI_RANGES}] ?{build_pattern('ingredient_headings')} ?:{LIST_START.pattern}"
)
MEASURE_PREDECESSOR = re.compile(rf"\b([^\W\d_]+) (?={MEASURE.pattern})")
# Unlike "(1)", the number in "(Note 1)" starts no step.
REMARK = re.compile(r"\([^()]{3,200}\)")
INLINE_NUMBER = re.compile(rf"(?<![\w/,–-])(?<!\d\.)(?={STEP_NUMBER})\D{{0,10}}(\d+)")
# A dash between two numbers is a range.
INLINE_DASH = re.compile(r"(?<!\S)(?:(?<![\d½¼¾] )(?:[*–—-]|[~>](?= ))|[–-](?! ?\d))(?= ?[^\s–—-])")
INLINE_BULLET = re.compile(rf"[{BULLETS}]|(?<= )(?:\| |\*(?=[^\W\d_]))")
# After a unit, these join two amounts of one item: "200 g / 7 oz".
INLINE_SEPARATOR = re.compile(r"(?<![^\W\d_])([^\W\d_]+) (?P<separator>[+/]) ")
FINAL_AMOUNT = re.compile(rf"(?<!\S){QUANTITY}\D{{1,40}}$")
# "Crust: 1 cup flour, 1/2 cup butter"
LABELLED_LIST = re.compile(rf"[^\d:]{{2,30}}: {QUANTITY} ?[^,(]{{3,60}}, {QUANTITY}")
ABBREVIATIONS = TERMS["units"] | {"approx", "ca", "aprox", "env", "min", "b", "z", "a"}

MIN_RUN_ON_ITEMS = 3
MAX_RUN_ON_TEXT_LINES = 2
EMOJI_CONTEXT_LENGTH = 200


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
        return classify_text(text) not in (LineKind.DETAIL, LineKind.INGREDIENT_HEADING)
    unjoined_count = sum(map(is_food, MEASURE_PREDECESSOR.findall(folded)))
    if INNER_LIST_HEADING.search(folded) or unjoined_count > MIN_RUN_ON_ITEMS:
        return True
    if len(find_number_breaks(line)) > 1 or len(INLINE_BULLET.findall(text)) >= MIN_RUN_ON_ITEMS:
        return True
    measure_count = count_measures(text)
    if min(measure_count, len(INLINE_DASH.findall(text))) > MIN_RUN_ON_ITEMS:
        return True
    is_list = classify_text(text) in (LineKind.AMOUNT, LineKind.PROSE, LineKind.PHRASE)
    is_labelled_list = measure_count > 1 and LABELLED_LIST.match(folded) is not None
    return is_list and not marker and (is_labelled_list or measure_count > MIN_RUN_ON_ITEMS)


def count_measures(text: str) -> int:
    return len(MEASURE.findall(PARENTHESES.sub("", fold_text(text))))


def split_run_on_line(line: str) -> list[str]:
    breaks = [
        *find_heading_breaks(line),
        *find_number_breaks(line),
        *find_bullet_breaks(mask_parentheses(line)),
        *find_separator_breaks(mask_parentheses(line)),
        *find_emoji_breaks(line),
        *find_promotion_breaks(mask_parentheses(line)),
        *(match.start() for match in re.finditer(" {2,}", line)),
    ]
    pieces: list[str] = []
    is_list_expected = False
    for fragment in split_at(line, breaks):
        if fragment.startswith("   "):
            pieces.append("")
        for part in split_at(fragment.strip(), find_label_breaks(fragment.strip())):
            pieces += split_fragment(part.strip(), is_list_expected)
            is_list_expected = expects_list(split_marker(pieces[-1])[1], is_list_expected)
    return pieces


def expects_list(text: str, was_list_expected: bool) -> bool:
    """Return whether ingredients are likely to follow `text`."""
    kind = classify_text(text) if WORD.search(text) else LineKind.PHRASE
    if kind is LineKind.LABEL:
        return was_list_expected or KNOWN_LABEL.search(fold_text(text[:-1])) is not None
    if kind in (LineKind.PHRASE, LineKind.DETAIL):
        return was_list_expected
    return kind in (LineKind.INGREDIENT_HEADING, LineKind.AMOUNT)


def split_fragment(fragment: str, is_list_expected: bool) -> list[str]:
    marker, text = split_marker(fragment)
    if marker == NUMBER_MARKER or (marker and starts_instruction(fold_text(text))):
        return [fragment]
    first_sentence, *other_sentences = split_sentences(fragment)
    if marker in ("", EMOJI_MARKER) or count_measures(first_sentence) > MIN_RUN_ON_ITEMS:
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
    for match in SENTENCE_END.finditer(mask_parentheses(text)):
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
        preceding = folded[max(match.start() - 10, 0) : match.start()].rstrip()
        starts_clause = term[0].isupper() or not preceding[-1:].isalnum()
        starts_list = LIST_START.match(folded, match.end()) is not None
        if fold_text(term) in TERMS["step_headings"] and " " not in term:
            starts_list |= starts_instruction(folded[match.end() : match.end() + 80])
        if match["colon"]:
            is_heading = starts_clause or starts_list or " " in term
        else:
            is_capital_next = line[match.end() : match.end() + 1].isupper()
            is_standalone = term[0].isupper() and " " not in term and is_capital_next
            has_pointer = POINTER.search(match[0]) is not None
            starts_clause |= " " not in term and not NOUN_CONTEXT.search(preceding)
            is_heading = (starts_clause and (starts_list or has_pointer)) or is_standalone
        if is_heading and (match["colon"] or not re.search(r"\b\d$", preceding)):
            breaks += [match.start(), match.end()]
    return breaks


def find_number_breaks(line: str) -> list[int]:
    """Return the offsets of numbers that count up from 1."""
    sequences: list[list[int]] = []
    masked = REMARK.sub(lambda remark: "_" * len(remark[0]), fold_text(line))
    for match in INLINE_NUMBER.finditer(masked):
        if match[1] == "1":
            sequences.append([match.start()])
        elif sequences and match[1] == str(len(sequences[-1]) + 1):
            sequences[-1].append(match.start())
    return [offset for sequence in sequences if len(sequence) > 1 for offset in sequence]


def find_bullet_breaks(line: str) -> list[int]:
    dashes = [match.start() for match in INLINE_DASH.finditer(line)]
    bullets = [match.start() for match in INLINE_BULLET.finditer(line)]
    return bullets + (dashes if len(dashes) >= MIN_RUN_ON_ITEMS else [])


def find_separator_breaks(line: str) -> list[int]:
    """Unlike a bullet, a separator does not precede the first item, which starts at its amount."""
    folded = fold_text(line)
    matches = [m for m in INLINE_SEPARATOR.finditer(folded) if m[1] not in TERMS["units"]]
    if len(matches) < max(MIN_RUN_ON_ITEMS, count_measures(line) // 2):
        return []
    offsets = [match.start("separator") for match in matches]
    first_item = FINAL_AMOUNT.search(folded, 0, offsets[0])
    return [first_item.start(), *offsets] if first_item else offsets


def find_emoji_breaks(line: str) -> list[int]:
    """An emoji starts a line unless a lower-case sentence continues after it."""
    return [
        match.start()
        for match in EMOJI.finditer(line)
        if not SENTENCE_CONTINUATION.match(line, match.end()) or is_emoji_bullet(line, match)
    ]


def is_emoji_bullet(line: str, match: re.Match[str]) -> bool:
    """Bullets are one emoji that recurs, or different ones that each precede a food."""
    context = line[
        max(match.start() - EMOJI_CONTEXT_LENGTH, 0) : match.end() + EMOJI_CONTEXT_LENGTH
    ]
    if context.count(match[0]) >= MIN_RUN_ON_ITEMS:
        return True
    next_words = WORD.findall(fold_text(line[match.end() : match.end() + 40]))[:2]
    return any(map(is_food, next_words)) and len(EMOJI.findall(context)) >= MIN_RUN_ON_ITEMS


def find_promotion_breaks(line: str) -> list[int]:
    """A promotion with a capital starts a line: `bake for 20 mins Follow me for more`."""
    matches = PROMOTION.finditer(fold_text(line))
    return [match.start() for match in matches if line[match.start() : match.start() + 2].istitle()]
