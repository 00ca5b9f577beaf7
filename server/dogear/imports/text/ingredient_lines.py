"""Stage 5: selects the ingredient lines, judging each run of short lines as a whole."""

import re

from dogear.imports.text.classify import MAX_NAME_WORDS
from dogear.imports.text.lines import HEADING_KINDS, ITEM_KINDS, NUMBER_MARKER, Line, LineKind
from dogear.imports.text.patterns import MEASURE
from dogear.imports.text.vocabulary import WORD, build_pattern, is_food

FIRST_CLAUSE_END = re.compile(rf"[,(:]| {build_pattern('connectors')} ")
MIN_FOOD_SHARE = 0.5
MIN_UNMEASURED_RUN_LENGTH = 3


def select_ingredient_indexes(lines: list[Line]) -> list[int]:
    selected: list[int] = []
    heading_kind: LineKind | None = None
    previous_end = 0
    for run in find_runs(lines):
        preceding = lines[previous_end : run.start]
        for line in preceding:
            if line.kind in HEADING_KINDS:
                heading_kind = line.kind
        continues_list = bool(selected) and selected[-1] == previous_end - 1
        items = [lines[index] for index in run]
        is_first_section = not selected and precedes_amounts(lines, run)
        if is_first_section or is_ingredient_run(items, preceding, heading_kind, continues_list):
            selected += trim_run(lines, run)
        previous_end = run.stop
    return selected


def find_runs(lines: list[Line]) -> list[range]:
    """Return the maximal ranges of amounts and phrases without a gap."""
    runs: list[range] = []
    for index, line in enumerate(lines):
        if line.kind not in ITEM_KINDS:
            continue
        if runs and runs[-1].stop == index and not line.follows_gap:
            runs[-1] = range(runs[-1].start, index + 1)
        else:
            runs.append(range(index, index + 1))
    return runs


def precedes_amounts(lines: list[Line], run: range) -> bool:
    """Return whether `run` is a short first section: it has an amount, and more follow."""
    following = [line for line in lines[run.stop : run.stop + 3] if line.kind is not LineKind.LABEL]
    has_amounts_next = len(following) > 1 and all(line.is_measured for line in following[:2])
    has_label = run.start > 0 and lines[run.start - 1].kind is LineKind.LABEL
    amounts = [lines[index] for index in run if lines[index].kind is LineKind.AMOUNT]
    return has_amounts_next and any(has_label or MEASURE.match(line.folded) for line in amounts)


def is_ingredient_run(
    items: list[Line], preceding: list[Line], heading_kind: LineKind | None, continues_list: bool
) -> bool:
    """`preceding` holds the lines since the last run; `heading_kind` is the last heading's."""
    measured_count = sum(item.is_measured for item in items)
    food_share = sum(item.has_food or item.is_measured for item in items) / len(items)
    kinds = {line.kind for line in preceding}
    previous_kind = preceding[-1].kind if preceding else None

    if previous_kind is LineKind.NOTE_HEADING or 2 * sum(i.is_equipment for i in items) > len(
        items
    ):
        return False
    if heading_kind is LineKind.STEP_HEADING:
        is_numbered = items[0].marker == NUMBER_MARKER
        is_labelled_list = previous_kind is LineKind.LABEL and all(map(is_food_name, items))
        return not is_numbered and (measured_count >= max(2, len(items) / 2) or is_labelled_list)
    if LineKind.INGREDIENT_HEADING in kinds and heading_kind is LineKind.INGREDIENT_HEADING:
        return previous_kind is not LineKind.NOISE or len(items) > 1 or measured_count > 0
    if continues_list and (previous_kind is LineKind.LABEL or kinds <= {LineKind.DETAIL}):
        has_amount = any(item.kind is LineKind.AMOUNT for item in items)
        is_listed = previous_kind is LineKind.LABEL or (items[0].marker != "" and len(items) > 1)
        return has_amount or is_listed or food_share >= MIN_FOOD_SHARE
    if continues_list and not items[0].follows_gap and measured_count > 0:
        return True
    is_introduced = previous_kind in (LineKind.LABEL, LineKind.RECIPE_HEADING)
    if measured_count >= (1 if is_introduced else 2):
        return True
    name_share = sum(map(is_food_name, items)) / len(items)
    return len(items) >= MIN_UNMEASURED_RUN_LENGTH and name_share > MIN_FOOD_SHARE


def is_food_name(line: Line) -> bool:
    """`Smoked salmon` and `Salmon, sliced` name a food; `Salmon bowls` names a dish."""
    clause_words = WORD.findall(FIRST_CLAUSE_END.split(line.folded)[0])
    return line.is_measured or (
        0 < len(clause_words) <= MAX_NAME_WORDS and is_food(clause_words[-1])
    )


def trim_run(lines: list[Line], run: range) -> range:
    """Drop a title before the items, and unmarked remarks after marked items."""
    start, stop = run.start, run.stop
    if start == 0 and lines[0].kind is LineKind.PHRASE and not lines[0].marker:
        start = 1
    while stop - start > 2 and lines[start].marker and is_remark(lines[stop - 1]):
        stop -= 1
    return range(start, stop)


def is_remark(line: Line) -> bool:
    return line.kind is LineKind.PHRASE and not line.marker and not line.has_food
