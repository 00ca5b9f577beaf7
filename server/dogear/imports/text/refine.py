"""Stage 4: corrects the kinds and gaps of lines from their neighbours."""

from dataclasses import replace

from dogear.imports.text.instructions import INGREDIENT_PHRASE
from dogear.imports.text.lines import (
    EMOJI_MARKER,
    HEADING_KINDS,
    ITEM_KINDS,
    NUMBER_MARKER,
    Kind,
    Line,
)
from dogear.imports.text.patterns import DURATION_OR_TEMPERATURE
from dogear.imports.text.vocabulary import TERMS

BOUNDARY = Line("", Kind.NOISE, follows_gap=True)
MAX_SECTION_WORDS = 5
MAX_ITEM_WORDS = 20
MIN_DOUBLE_SPACED_SHARE = 0.6


def refine_lines(lines: list[Line]) -> list[Line]:
    lines = remove_double_spacing(lines)
    refined: list[Line] = []
    for line, following in zip(lines, [*lines[1:], BOUNDARY], strict=False):
        previous = refined[-1] if refined else BOUNDARY
        if line.kind is Kind.PHRASE and is_section_label(previous, line, following):
            refined.append(replace(line, kind=Kind.LABEL))
        elif line.kind not in ITEM_KINDS and is_list_item(previous, line, following):
            refined.append(replace(line, kind=Kind.PHRASE))
        else:
            refined.append(line)
    return refined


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
    if following.kind not in ITEM_KINDS or (line.marker and line.marker == following.marker):
        return False
    if following.marker and line.marker in ("", EMOJI_MARKER):
        return following.marker != EMOJI_MARKER or line.follows_gap or not line.has_food
    if TERMS["section_names"].issuperset(line.words):
        return True
    if line.text.isupper() and not following.text.isupper() and len(line.text) > 4:
        return True
    if not TERMS["staples"].isdisjoint(line.words) or INGREDIENT_PHRASE.search(line.folded):
        return False
    has_section_name = line.words[-1] in TERMS["section_names"]
    if previous.kind in HEADING_KINDS or previous.kind is Kind.LABEL:
        is_set_apart = following.follows_gap or has_section_name
        return following.kind is Kind.AMOUNT and is_set_apart and previous.kind is not Kind.LABEL
    if line.follows_gap or previous.kind not in ITEM_KINDS:
        return following.kind is Kind.AMOUNT or (has_section_name and not line.has_food)
    return has_section_name and line.text.istitle() and following.follows_gap


def is_list_item(previous: Line, line: Line, following: Line) -> bool:
    """Return whether `line` continues a list of ingredients although it reads like a sentence."""
    if previous.kind not in ITEM_KINDS or line.follows_gap or len(line.words) > MAX_ITEM_WORDS:
        return False
    if line.kind in HEADING_KINDS or line.kind in (Kind.LABEL, Kind.DETAIL):
        return False
    if DURATION_OR_TEMPERATURE.search(line.folded) or line.marker != previous.marker:
        return False
    is_enclosed = following.kind is Kind.AMOUNT and not following.follows_gap
    if line.marker in ("", EMOJI_MARKER, NUMBER_MARKER):
        return is_enclosed and line.has_food and line.kind is not Kind.NOISE
    if line.kind is Kind.NOISE:
        return is_enclosed and line.has_food
    ends_list = following.kind in (Kind.LABEL, Kind.STEP_HEADING)
    return is_enclosed or ends_list or line.kind is Kind.PROSE
