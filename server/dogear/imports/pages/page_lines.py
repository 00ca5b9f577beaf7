"""Turns a page's blocks into the splitter's lines, using layout that plain text lacks."""

import re
from dataclasses import dataclass, replace

from dogear.imports.pages.blocks import Block
from dogear.imports.text.classify import classify_lines, match_heading_start
from dogear.imports.text.lines import (
    COOKING_KINDS,
    HEADING_KINDS,
    ITEM_KINDS,
    NUMBER_MARKER,
    STEP_NUMBER,
    Line,
    LineKind,
)
from dogear.imports.text.patterns import DURATION, MEASURE, RANGE, UNIT
from dogear.imports.text.segment import is_run_on, split_run_on_line
from dogear.imports.text.vocabulary import TERMS, WORD, build_pattern, fold_text

BARE_PREFIX = re.compile(rf"{RANGE}(?: ?{UNIT}\.?)?|{STEP_NUMBER}")
TIME_LABEL = re.compile(
    rf"{build_pattern('prep_time_labels', 'cook_time_labels', 'total_time_labels')} ?:?"
)
BARE_TIME = re.compile(rf"{DURATION}\.?(?: {DURATION}\.?)?")
NUMBERED_SENTENCE = re.compile(r"(\d{1,2}) ([A-ZÀ-Þ].{20,}[.!])")
MAX_LABEL_LENGTH = 30
MAX_SUBHEADING_WORDS = 4
MAX_BLOCKS = 3_000
MAX_BLOCK_LENGTH = 10_000
MIN_AMOUNT_SHARE = 0.5


@dataclass(frozen=True)
class PageLine:
    line: Line
    block: Block


def build_page_lines(blocks: list[Block]) -> list[PageLine]:
    blocks = [block for block in blocks[:MAX_BLOCKS] if not is_control(block)]
    blocks = punctuate_step_numbers(join_split_items(blocks))
    page_lines = [PageLine(line, block) for block in blocks for line in classify_block(block)]
    lines = join_paragraph_items(mark_list_items([page_line.line for page_line in page_lines]))
    return [PageLine(line, old.block) for line, old in zip(lines, page_lines, strict=True)]


def is_control(block: Block) -> bool:
    """Return whether `block` is the text of a control, such as `Print` or a switch of units."""
    return " ".join(dict.fromkeys(WORD.findall(fold_text(block.text)))) in TERMS["page_controls"]


def join_split_items(blocks: list[Block]) -> list[Block]:
    """Join an amount to the name in the next block, a step number to its text, and a time."""
    joined: list[Block] = []
    for block in blocks:
        previous_text = fold_text(joined[-1].text) if joined else ""
        is_time = TIME_LABEL.fullmatch(previous_text) and BARE_TIME.fullmatch(fold_text(block.text))
        if is_time or (BARE_PREFIX.fullmatch(previous_text) and not block.is_heading):
            text = f"{joined[-1].text} {block.text}"
            joined[-1] = replace(joined[-1], text=text, is_heading=False, is_emphasized=False)
        else:
            joined.append(block)
    return joined


def punctuate_step_numbers(blocks: list[Block]) -> list[Block]:
    """Sentences that count up from 1, such as `2 Bake it.`, are steps rather than amounts."""
    result = []
    expected_number = 1
    for block in blocks:
        match = NUMBERED_SENTENCE.fullmatch(block.text)
        if (
            match
            and int(match[1]) in (1, expected_number)
            and not MEASURE.match(fold_text(block.text))
        ):
            expected_number = int(match[1]) + 1
            result.append(replace(block, text=f"{match[1]}. {match[2]}"))
        else:
            result.append(block)
    return result


def classify_block(block: Block) -> list[Line]:
    text = block.text[:MAX_BLOCK_LENGTH]
    lines = classify_lines([text])
    if lines and not block.marker and not is_narrative(lines[0]) and is_run_on(text):
        lines = classify_lines(split_run_on_line(text))
    return [apply_layout(line, block) for line in lines[:1]] + lines[1:]


def is_narrative(line: Line) -> bool:
    """A paragraph of prose may mention many amounts without being a list."""
    is_prose = line.kind in (LineKind.PROSE, *COOKING_KINDS)
    return is_prose and not line.marker and ":" not in line.text[:MAX_LABEL_LENGTH]


def apply_layout(line: Line, block: Block) -> Line:
    kind = line.kind
    if block.is_emphasized and kind not in (LineKind.DETAIL, LineKind.NOISE, LineKind.NOTE_HEADING):
        heading_kind = match_heading_start(line.folded)
        if heading_kind and heading_kind is not LineKind.RECIPE_HEADING:
            kind = heading_kind
        elif block.is_heading and kind is LineKind.AMOUNT and not line.is_measured:
            kind = LineKind.PROSE
    is_subheading = block.is_heading and len(line.words) <= MAX_SUBHEADING_WORDS
    if is_subheading and kind is LineKind.INSTRUCTION:
        # "1. Make the dough" names the section of the steps below it.
        return Line(line.text, LineKind.LABEL, "", block.follows_gap, is_emphasized=True)
    marker = line.marker if line.marker == NUMBER_MARKER else block.marker or line.marker
    return Line(line.text, kind, marker, block.follows_gap, block.is_emphasized)


def mark_list_items(lines: list[Line]) -> list[Line]:
    """Make every element of an ingredient list an item, whatever its wording or language."""
    result: list[Line] = []
    for items in split_into_lists(lines):
        marker = items[0].marker
        has_heading = bool(result) and result[-1].kind is LineKind.INGREDIENT_HEADING
        amount_share = sum(item.kind is LineKind.AMOUNT for item in items) / len(items)
        is_list = amount_share >= MIN_AMOUNT_SHARE or (has_heading and marker != NUMBER_MARKER)
        result += map(convert_to_list_item, items) if marker and is_list else items
    return result


def split_into_lists(lines: list[Line]) -> list[list[Line]]:
    """A list ends where the marker changes, or where a step follows a gap."""
    lists: list[list[Line]] = []
    for line in lines:
        starts_method = line.follows_gap and line.kind in COOKING_KINDS
        if not lists or line.marker != lists[-1][0].marker or starts_method:
            lists.append([])
        lists[-1].append(line)
    return lists


def convert_to_list_item(line: Line) -> Line:
    is_structure = line.kind in HEADING_KINDS or line.kind in (LineKind.LABEL, LineKind.DETAIL)
    return line if is_structure or line.kind in ITEM_KINDS else replace(line, kind=LineKind.PHRASE)


def join_paragraph_items(lines: list[Line]) -> list[Line]:
    """Items that are one paragraph each are one list."""
    result = list(lines)
    for index in range(1, len(lines)):
        previous, line = lines[index - 1], lines[index]
        is_single_line = index + 1 == len(lines) or lines[index + 1].follows_gap
        are_items = previous.kind in ITEM_KINDS and line.kind in ITEM_KINDS
        is_same_list = previous.marker == line.marker and not previous.is_emphasized
        if are_items and is_same_list and previous.follows_gap and is_single_line:
            result[index] = replace(line, follows_gap=False)
    return result
