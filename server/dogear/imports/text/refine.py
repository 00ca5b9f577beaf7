"""Stage 4: corrects the kinds and gaps of lines from their neighbours."""

from dataclasses import replace
from itertools import takewhile

from dogear.imports.text.instructions import INGREDIENT_PHRASE
from dogear.imports.text.lines import (
    COOKING_KINDS,
    EMOJI_MARKER,
    HEADING_KINDS,
    ITEM_KINDS,
    NUMBER_MARKER,
    Line,
    LineKind,
)
from dogear.imports.text.patterns import DURATION_OR_TEMPERATURE
from dogear.imports.text.vocabulary import TERMS, is_food

BOUNDARY = Line("", LineKind.NOISE, follows_gap=True)
MAX_SECTION_WORDS = 5
MAX_TITLE_WORDS = 8
MAX_REMARK_WORDS = 12
MAX_ITEM_WORDS = 20
MIN_BULLET_COUNT = 3
MIN_DOUBLE_SPACED_SHARE = 0.6


def refine_lines(lines: list[Line]) -> list[Line]:
    lines = remove_double_spacing(lines)
    if lines and is_title(lines[0]):
        lines = [replace(lines[0], kind=LineKind.PROSE), *lines[1:]]
    has_asterisk_bullets = sum(line.marker == "*" for line in lines) >= MIN_BULLET_COUNT
    refined: list[Line] = []
    for line, following in zip(lines, [*lines[1:], BOUNDARY], strict=False):
        previous = refined[-1] if refined else BOUNDARY
        is_name = line.kind is LineKind.PHRASE or line.folded in TERMS["section_names"]
        if is_name and is_section_label(previous, line, following):
            refined.append(replace(line, kind=LineKind.LABEL))
        elif is_numbered_label(line, following):
            refined.append(replace(line, kind=LineKind.LABEL, marker=""))
        elif is_nutrition_fact(previous, line, following) or (
            not has_asterisk_bullets and is_footnote(previous, line)
        ):
            refined.append(replace(line, kind=LineKind.NOISE))
        elif line.kind not in ITEM_KINDS and is_list_item(previous, line, following):
            refined.append(replace(line, kind=LineKind.PHRASE))
        else:
            refined.append(line)
    return label_first_section(refined)


def label_first_section(lines: list[Line]) -> list[Line]:
    """In a list with later sections, a short phrase under the heading names the first one."""
    start = next(
        (i + 1 for i, line in enumerate(lines) if line.kind is LineKind.INGREDIENT_HEADING), 0
    )
    items = list(takewhile(lambda line: line.kind in (*ITEM_KINDS, LineKind.LABEL), lines[start:]))
    later_labels = [line for line in items[2:-1] if line.kind is LineKind.LABEL]
    if start == 0 or not later_labels or items[1].kind is not LineKind.AMOUNT:
        return lines
    first = items[0]
    has_label_style = first.marker == later_labels[0].marker and ":" not in later_labels[0].text
    if first.kind is not LineKind.PHRASE or len(first.words) > 2 or not has_label_style:
        return lines
    return [*lines[:start], replace(first, kind=LineKind.LABEL), *lines[start + 1 :]]


def is_numbered_label(line: Line, following: Line) -> bool:
    """`2. Sauce` above unnumbered amounts names their section."""
    is_short = line.kind in (LineKind.PHRASE, LineKind.INSTRUCTION) and len(line.words) <= 2
    has_amounts_below = following.is_measured and following.marker != NUMBER_MARKER
    return line.marker == NUMBER_MARKER and is_short and has_amounts_below


def is_title(first_line: Line) -> bool:
    """`How to make crêpes` and `Dump and bake pasta` are titles at the start of the text."""
    if first_line.kind is LineKind.INSTRUCTION:
        is_plain = not first_line.marker and not any(map(str.isdigit, first_line.text))
        return is_plain and len(first_line.words) <= MAX_TITLE_WORDS and "." not in first_line.text
    is_bare_heading = " ".join(first_line.words) in TERMS["step_headings"]
    return first_line.kind is LineKind.STEP_HEADING and not is_bare_heading


def remove_double_spacing(lines: list[Line]) -> list[Line]:
    """Where most items follow a gap, a gap between two items does not end their list."""
    indexes = [
        index
        for index in range(1, len(lines))
        if lines[index].kind in ITEM_KINDS and lines[index - 1].kind in ITEM_KINDS
    ]
    spaced_indexes = {index for index in indexes if lines[index].follows_gap}
    if len(spaced_indexes) < max(2, MIN_DOUBLE_SPACED_SHARE * len(indexes)):
        return lines
    return [
        replace(line, follows_gap=False) if index in spaced_indexes else line
        for index, line in enumerate(lines)
    ]


def is_section_label(previous: Line, line: Line, following: Line) -> bool:
    """Return whether the phrase `line` names the list after it rather than an ingredient."""
    if not line.words or len(line.words) > MAX_SECTION_WORDS or following.kind in HEADING_KINDS:
        return False
    if line.is_emphasized and not following.is_emphasized:
        return True
    if following.kind not in ITEM_KINDS or line.marker not in ("", EMOJI_MARKER):
        return False
    is_capitals = line.text.isupper() and not following.text.isupper() and len(line.text) > 3
    is_below_label = previous.kind is LineKind.LABEL and not line.follows_gap
    if (is_capitals and not is_below_label) or TERMS["section_names"].issuperset(line.words):
        return True
    if following.marker == line.marker == EMOJI_MARKER:
        return False
    if line.text.islower() and line.has_food and following.kind is LineKind.PHRASE:
        return False
    if following.marker:
        return following.marker != EMOJI_MARKER or line.follows_gap or not line.has_food
    has_quantity = line.words[0] in TERMS["number_words"] or INGREDIENT_PHRASE.search(line.folded)
    if has_quantity or not TERMS["staples"].isdisjoint(line.words):
        return False
    if line.words[-1] in TERMS["section_heads"] and following.kind is LineKind.AMOUNT:
        return True
    has_section_name = line.words[-1] in TERMS["section_names"]
    if previous.kind in HEADING_KINDS or previous.kind is LineKind.LABEL:
        is_set_apart = following.follows_gap or has_section_name
        return (
            following.kind is LineKind.AMOUNT
            and is_set_apart
            and previous.kind is not LineKind.LABEL
        )
    if line.follows_gap or previous.kind not in ITEM_KINDS:
        return following.kind is LineKind.AMOUNT or (has_section_name and not line.has_food)
    return has_section_name and line.text.istitle() and following.follows_gap


def is_nutrition_fact(previous: Line, line: Line, following: Line) -> bool:
    """`6g sugar` among the macros is not an ingredient."""
    if line.kind is not LineKind.AMOUNT or TERMS["nutrient_foods"].isdisjoint(line.words):
        return False
    ends_block = following.kind is LineKind.NOISE or following.follows_gap
    return previous.kind is LineKind.NOISE and not line.follows_gap and ends_block


def is_footnote(previous: Line, line: Line) -> bool:
    """An asterisk after an item or a step marks a remark rather than an item."""
    follows_entry = previous.kind in ITEM_KINDS | COOKING_KINDS
    return line.marker == "*" and follows_entry and line.kind is not LineKind.AMOUNT


def is_list_item(previous: Line, line: Line, following: Line) -> bool:
    """Return whether `line` continues a list of ingredients although it reads like a sentence."""
    if (
        previous.kind not in ITEM_KINDS
        or line.follows_gap
        or not 0 < len(line.words) <= MAX_ITEM_WORDS
    ):
        return False
    if line.kind in HEADING_KINDS or line.kind in (LineKind.LABEL, LineKind.DETAIL):
        return False
    if DURATION_OR_TEMPERATURE.search(line.folded) or line.marker != previous.marker:
        return False
    is_enclosed = following.kind is LineKind.AMOUNT and not following.follows_gap
    if line.marker in ("", EMOJI_MARKER, NUMBER_MARKER):
        if line.kind is LineKind.NOISE or line.kind is LineKind.INSTRUCTION:
            return is_enclosed and line.has_food and line.kind is LineKind.INSTRUCTION
        is_sentence = line.text.endswith((".", "!", "?")) or len(line.words) > MAX_REMARK_WORDS
        is_remark = (
            line.kind is LineKind.PROSE and not is_sentence and any(map(is_food, line.words[:3]))
        )
        return is_remark or (
            line.has_food and (is_enclosed or following.kind is LineKind.STEP_HEADING)
        )
    if line.kind is LineKind.NOISE:
        return is_enclosed and line.has_food
    is_last_bullet = following.follows_gap and following.kind not in COOKING_KINDS
    is_garnish = is_last_bullet and line.words[0] in TERMS["garnish_verbs"]
    ends_list = is_garnish or following.kind in (LineKind.LABEL, LineKind.STEP_HEADING)
    return is_enclosed or ends_list or line.kind is LineKind.PROSE
