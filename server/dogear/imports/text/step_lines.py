"""Stage 6: selects the steps among the lines that are not ingredients."""

from dataclasses import dataclass, field

from dogear.imports.text.instructions import count_cooking_terms, is_closing_remark
from dogear.imports.text.lines import (
    COOKING_KINDS,
    EMOJI_MARKER,
    HEADING_KINDS,
    NUMBER_MARKER,
    Line,
    LineKind,
)
from dogear.imports.text.patterns import DURATION_OR_TEMPERATURE, MEASURE
from dogear.imports.text.vocabulary import TERMS, is_food

MIN_PROSE_WORDS = 4


@dataclass
class Passage:
    """The lines between two headings or lists of ingredients."""

    heading_kind: LineKind | None
    follows_ingredients: bool
    indexes: list[int] = field(default_factory=list)


def select_step_indexes(lines: list[Line], ingredient_indexes: list[int]) -> list[int]:
    selected: list[int] = []
    for passage in split_passages(lines, set(ingredient_indexes)):
        indexes = passage.indexes
        if passage.heading_kind is LineKind.NOTE_HEADING:
            # Before the method, notes end at the first gap; after it, they run to the end.
            gaps = (n for n, index in enumerate(indexes) if n > 0 and lines[index].follows_gap)
            indexes = [] if selected else indexes[next(gaps, len(indexes)) :]
        selected += select_passage_steps(lines, indexes, passage)
    return selected


def split_passages(lines: list[Line], ingredient_indexes: set[int]) -> list[Passage]:
    passages = [Passage(None, follows_ingredients=False)]
    for index, line in enumerate(lines):
        if index in ingredient_indexes:
            if passages[-1].indexes or passages[-1].heading_kind or len(passages) == 1:
                passages.append(Passage(None, follows_ingredients=True))
            passages[-1].follows_ingredients = True
        elif line.kind in HEADING_KINDS:
            passages.append(Passage(line.kind, passages[-1].follows_ingredients))
        elif is_candidate(line):
            passages[-1].indexes.append(index)
    return passages


def is_candidate(line: Line) -> bool:
    return line.marker == NUMBER_MARKER or line.kind not in (
        LineKind.LABEL,
        LineKind.NOISE,
        LineKind.DETAIL,
    )


def select_passage_steps(lines: list[Line], indexes: list[int], passage: Passage) -> list[int]:
    """Return the span from the first clear step to the last, and what continues the last."""
    has_heading = passage.heading_kind is LineKind.STEP_HEADING
    if has_heading and not any(lines[index].kind in COOKING_KINDS for index in indexes):
        # The vocabulary lacks this language, so the heading is the only evidence.
        marked = [index for index in indexes if lines[index].marker]
        return marked or [i for i in indexes if len(lines[i].words) >= MIN_PROSE_WORDS]

    is_expected = has_heading or passage.follows_ingredients
    has_numbers = any(lines[index].marker == NUMBER_MARKER for index in indexes)
    positions: list[int] = []
    for position, index in enumerate(indexes):
        last_step = lines[indexes[positions[-1]]] if positions else None
        is_adjacent = bool(positions) and indexes[positions[-1]] == index - 1
        if last_step is not None and is_remark_after(last_step, lines[index]):
            is_step = False
        elif last_step is not None:
            is_step = continues_method(last_step, lines[index], is_adjacent) or (
                is_expected and is_adjacent and is_unmarked_paragraph(last_step, lines[index])
            )
        elif is_expected:
            is_step = starts_expected_method(lines[index], has_heading, has_numbers)
        else:
            is_step = starts_unannounced_method(lines[index])
        if is_step:
            positions.append(position)
    if not positions:
        return []
    first_index = indexes[positions[0]]
    start = find_block_start(lines, first_index) if is_expected and not has_numbers else first_index
    return [index for index in indexes[: positions[-1] + 1] if index >= start]


def find_block_start(lines: list[Line], index: int) -> int:
    """Return where the block of the step at `index` starts, so that no earlier step is lost."""
    while index > 0:
        previous = lines[index - 1]
        if lines[index].follows_gap and not is_impersonal_paragraph(previous):
            break
        if (
            previous.kind not in (LineKind.PROSE, LineKind.PHRASE)
            or previous.marker != lines[index].marker
        ):
            break
        index -= 1
    return index


def is_impersonal_paragraph(line: Line) -> bool:
    """A sentence about food that addresses nobody is a step whose verb the vocabulary lacks."""
    is_sentence = len(line.words) >= MIN_PROSE_WORDS and line.text.endswith(".")
    is_personal = line.is_opinion or not TERMS["prose_words"].isdisjoint(line.words[:2])
    return is_sentence and line.has_food and not is_personal


def is_remark_after(last_step: Line, line: Line) -> bool:
    """Advice on storage or substitutes is a step only as an item of the method's list."""
    is_same_list = line.marker not in ("", EMOJI_MARKER) and line.marker == last_step.marker
    is_set_apart = line.follows_gap or line.marker != last_step.marker
    is_set_apart |= line.kind is not LineKind.INSTRUCTION
    is_listed = is_same_list or line.marker == NUMBER_MARKER
    return is_set_apart and not is_listed and is_closing_remark(line.folded)


def is_unmarked_paragraph(last_step: Line, line: Line) -> bool:
    """Where a method is expected, a paragraph about a food is a step even without a verb."""
    is_step = any(map(is_food, line.words[:2])) or is_impersonal_paragraph(line)
    return not last_step.marker and not line.marker and is_step and not line.is_opinion


def starts_expected_method(line: Line, has_heading: bool, has_numbers: bool) -> bool:
    if has_numbers:
        return line.marker == NUMBER_MARKER or line.kind is LineKind.INSTRUCTION
    is_timed = DURATION_OR_TEMPERATURE.search(line.folded) is not None
    return has_heading or line.kind in COOKING_KINDS or is_timed or is_likely_step(line)


def starts_unannounced_method(line: Line) -> bool:
    """Without a heading or ingredients before it, a step must be unmistakable."""
    if line.kind is not LineKind.INSTRUCTION:
        return line.kind is LineKind.COOKING_PROSE and len(MEASURE.findall(line.folded)) >= 2
    is_listed = line.marker not in ("", EMOJI_MARKER)
    has_measure = MEASURE.search(line.folded) is not None
    return is_listed or has_measure or (line.has_food and count_cooking_terms(line.folded) >= 2)


def continues_method(last_step: Line, line: Line, is_adjacent: bool) -> bool:
    if line.marker == NUMBER_MARKER or line.kind is LineKind.INSTRUCTION:
        return True
    is_listed = last_step.marker not in ("", EMOJI_MARKER)
    if is_listed and line.marker == last_step.marker:
        return is_adjacent or not line.follows_gap
    is_same_block = is_adjacent and not line.follows_gap
    if is_listed:
        return is_same_block and line.kind is LineKind.COOKING_PROSE
    if line.kind is LineKind.COOKING_PROSE or (is_adjacent and is_likely_step(line)):
        return True
    is_on_topic = line.has_food or count_cooking_terms(line.folded) > 0
    is_statement = line.kind is LineKind.PROSE and "!" not in line.text
    return is_same_block and not line.is_opinion and (is_on_topic or is_statement)


def is_likely_step(line: Line) -> bool:
    """Return whether `line` is an impersonal sentence with both a food and a cooking term."""
    is_sentence = len(line.words) >= MIN_PROSE_WORDS and not line.is_opinion
    is_sentence &= not is_closing_remark(line.folded)
    return is_sentence and line.has_food and count_cooking_terms(line.folded) > 0
