"""Turns a page's blocks into the splitter's lines, using layout that plain text lacks."""

import re
from dataclasses import dataclass, replace
from itertools import groupby

from dogear.imports.pages.blocks import Block
from dogear.imports.text.classify import classify_lines, match_heading_start
from dogear.imports.text.lines import HEADING_KINDS, ITEM_KINDS, NUMBER_MARKER, Kind, Line
from dogear.imports.text.patterns import RANGE, UNIT
from dogear.imports.text.segment import is_run_on, split_run_on_line
from dogear.imports.text.vocabulary import fold_text

BARE_AMOUNT = re.compile(rf"{RANGE} ?{UNIT}\.?")
MAX_BLOCKS = 3_000
MAX_BLOCK_LENGTH = 10_000
MIN_AMOUNT_SHARE = 0.5


@dataclass(frozen=True)
class PageLine:
    line: Line
    block: Block


def build_page_lines(blocks: list[Block]) -> list[PageLine]:
    blocks = join_split_items(blocks[:MAX_BLOCKS])
    page_lines = [PageLine(line, block) for block in blocks for line in classify_block(block)]
    lines = join_paragraph_items(mark_list_items([page_line.line for page_line in page_lines]))
    return [PageLine(line, old.block) for line, old in zip(lines, page_lines, strict=True)]


def join_split_items(blocks: list[Block]) -> list[Block]:
    """Join an amount to the name in the next block, and a step's number to its text."""
    joined: list[Block] = []
    for block in blocks:
        previous_text = fold_text(joined[-1].text) if joined else ""
        if BARE_AMOUNT.fullmatch(previous_text) or re.fullmatch(r"step \d+:?|\d+\.", previous_text):
            text = f"{joined[-1].text} {block.text}"
            joined[-1] = replace(joined[-1], text=text, is_heading=False, is_emphasized=False)
        else:
            joined.append(block)
    return joined


def classify_block(block: Block) -> list[Line]:
    text = block.text[:MAX_BLOCK_LENGTH]
    lines = classify_lines(
        split_run_on_line(text) if not block.marker and is_run_on(text) else [text]
    )
    if not lines:
        return []
    first_line = replace(
        lines[0],
        marker=lines[0].marker
        if lines[0].marker == NUMBER_MARKER
        else block.marker or lines[0].marker,
        follows_gap=block.follows_gap,
        is_emphasized=block.is_emphasized,
    )
    if block.is_emphasized and (heading_kind := match_heading_start(first_line.folded)):
        is_kept = (
            first_line.kind in (Kind.DETAIL, Kind.NOISE) or heading_kind is Kind.RECIPE_HEADING
        )
        first_line = first_line if is_kept else replace(first_line, kind=heading_kind)
    elif block.is_heading and first_line.kind is Kind.AMOUNT and not first_line.is_measured:
        first_line = replace(first_line, kind=Kind.PROSE)
    return [first_line, *lines[1:]]


def mark_list_items(lines: list[Line]) -> list[Line]:
    """Make every element of an ingredient list an item, whatever its wording or language."""
    result: list[Line] = []
    for marker, group in groupby(lines, key=lambda line: line.marker):
        items = list(group)
        has_heading = bool(result) and result[-1].kind is Kind.INGREDIENT_HEADING
        amount_share = sum(item.kind is Kind.AMOUNT for item in items) / len(items)
        is_list = amount_share >= MIN_AMOUNT_SHARE or (has_heading and marker != NUMBER_MARKER)
        result += map(as_item, items) if marker and is_list else items
    return result


def as_item(line: Line) -> Line:
    is_structure = line.kind in HEADING_KINDS or line.kind in (Kind.LABEL, Kind.DETAIL)
    return line if is_structure or line.kind in ITEM_KINDS else replace(line, kind=Kind.PHRASE)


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
