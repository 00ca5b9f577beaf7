"""Reads a page without markup: locates the recipe among its lines and splits that part."""

from dataclasses import replace
from itertools import pairwise, takewhile

from lxml.html import HtmlElement

from dogear.imports.extracted_recipe import ExtractedRecipe, RecipeLine
from dogear.imports.pages.blocks import extract_blocks
from dogear.imports.pages.page_lines import PageLine, build_page_lines
from dogear.imports.text.details import find_minutes, find_yield_text
from dogear.imports.text.ingredient_lines import select_ingredient_indexes
from dogear.imports.text.lines import COOKING_KINDS, HEADING_KINDS, NUMBER_MARKER, Line, LineKind
from dogear.imports.text.refine import refine_lines
from dogear.imports.text.splitter import build_recipe
from dogear.imports.text.step_lines import is_impersonal_paragraph

STRUCTURE_KINDS = HEADING_KINDS | {LineKind.LABEL, LineKind.DETAIL}
METHOD_KINDS = {LineKind.STEP_HEADING, LineKind.NOTE_HEADING, LineKind.INSTRUCTION}
MAX_LINES_BETWEEN_LISTS = 3
MAX_LINES_BEFORE_METHOD = 12
MAX_METHOD_LINES = 40
DETAIL_SEARCH_LINES = 12
HEADING_SCORE = 5
MIN_LIST_SCORE = 3
MAX_DISTINCT_STEP_SHARE = 0.6
MIN_PARAGRAPH_WORDS = 8


def read_unmarked_recipe(document: HtmlElement) -> ExtractedRecipe:
    page_lines = build_page_lines(extract_blocks(document))
    lines = [page_line.line for page_line in page_lines]
    ingredient_list = find_ingredient_list(refine_lines(lines))
    if ingredient_list is None:
        return ExtractedRecipe()

    start = find_list_introduction(lines, ingredient_list.start)
    method = read_method(page_lines, ingredient_list)
    is_doubtful = not any(
        line.text and (line.kind is LineKind.STEP_HEADING or line.marker) for line in method
    )
    if is_doubtful:
        method = read_earlier_method(lines, start) or method
    # The heading makes the splitter accept a list that starts with an item without an amount.
    heading = Line("", LineKind.INGREDIENT_HEADING)
    recipe = build_recipe([heading, *lines[start : ingredient_list.stop], *method])
    nearby_lines = lines[max(start - DETAIL_SEARCH_LINES, 0) : start]
    texts = [line.text for line in nearby_lines]
    return replace(
        recipe,
        # Responsive layouts can hold the method twice.
        steps=remove_repeated_steps(recipe.steps),
        yield_text=recipe.yield_text or find_yield_text(texts),
        prep_min=recipe.prep_min or find_minutes(texts, "prep"),
        cook_min=recipe.cook_min or find_minutes(texts, "cook"),
        total_min=recipe.total_min or find_minutes(texts, "total"),
    )


def remove_repeated_steps(steps: list[RecipeLine]) -> list[RecipeLine]:
    first_occurrences = {step.text: step for step in reversed(steps)}
    is_duplicated = len(first_occurrences) <= MAX_DISTINCT_STEP_SHARE * len(steps)
    return [step for step in steps if first_occurrences[step.text] is step or not is_duplicated]


def find_ingredient_list(lines: list[Line]) -> range | None:
    """Return the lines of the likeliest list, with all of its sections."""
    lists: list[range] = []
    for index in select_ingredient_indexes(lines):
        if lists and continues_list(lines[lists[-1].stop : index + 1]):
            lists[-1] = range(lists[-1].start, index + 1)
        else:
            lists.append(range(index, index + 1))
    best_list = max(lists, key=lambda indexes: score_list(lines, indexes), default=None)
    return best_list if best_list and score_list(lines, best_list) >= MIN_LIST_SCORE else None


def continues_list(lines: list[Line]) -> bool:
    """`lines` runs from the end of a list to the first item of the next."""
    kinds = [line.kind for line in lines[:-1]]
    if LineKind.INSTRUCTION in kinds and kinds[-1] in (LineKind.LABEL, LineKind.INGREDIENT_HEADING):
        # A recipe in parts, each with its own ingredients and steps.
        has_notes = LineKind.NOTE_HEADING in kinds
        return lines[-1].is_measured and len(kinds) <= MAX_LINES_BEFORE_METHOD and not has_notes
    has_new_start = LineKind.INGREDIENT_HEADING in kinds[1:] or not METHOD_KINDS.isdisjoint(kinds)
    return len(kinds) <= MAX_LINES_BETWEEN_LISTS and not has_new_start


def score_list(lines: list[Line], indexes: range) -> int:
    introduction = lines[find_list_introduction(lines, indexes.start) : indexes.start]
    has_heading = any(line.kind is LineKind.INGREDIENT_HEADING for line in introduction)
    measured_count = sum(lines[index].is_measured for index in indexes)
    heading_score = HEADING_SCORE if has_heading and len(indexes) > 1 else 0
    return measured_count + heading_score + (len(indexes) >= MIN_LIST_SCORE)


def find_list_introduction(lines: list[Line], list_start: int) -> int:
    """Return the index of the heading or label that introduces the list, if it has one."""
    indexes = range(list_start - 1, max(list_start - MAX_LINES_BETWEEN_LISTS - 2, -1), -1)
    for index in indexes:
        if lines[index].kind is LineKind.INGREDIENT_HEADING:
            return index
    has_label = list_start > 0 and lines[list_start - 1].kind is LineKind.LABEL
    return list_start - 1 if has_label else list_start


def read_method(page_lines: list[PageLine], ingredient_list: range) -> list[Line]:
    """Return the lines from the end of the ingredient list to the end of the method."""
    following = page_lines[ingredient_list.stop :]
    start = find_method_start([page_line.line for page_line in following])
    if start is None:
        return []
    container_depth = min(page_line.block.shared_depth for page_line in following[: start + 1])
    first_step = following[start].line
    end = start + 1
    for page_line, next_page_line in pairwise([*following[end:], following[-1]]):
        if ends_method(page_line, next_page_line.line, container_depth, first_step):
            break
        end += 1

    # The links and buttons before the first step are shorter than a sentence.
    introduction = [
        line
        for line in (page_line.line for page_line in following[:start])
        if line.kind in STRUCTURE_KINDS or len(line.words) >= MIN_PARAGRAPH_WORDS
    ]
    if not any(line.kind is LineKind.STEP_HEADING for line in introduction):
        introduction = [Line("", LineKind.STEP_HEADING)]
    return introduction + [page_line.line for page_line in following[start:end]]


def find_method_start(lines: list[Line]) -> int | None:
    """Return the index of the first step among the lines after the ingredients."""
    heading_index = next(
        (
            i
            for i, line in enumerate(lines[:MAX_METHOD_LINES])
            if line.kind is LineKind.STEP_HEADING
        ),
        None,
    )
    first_index = 0 if heading_index is None else heading_index + 1
    candidates = list(enumerate(lines))[first_index : first_index + MAX_LINES_BEFORE_METHOD]
    clear_steps = (
        index
        for index, line in candidates
        if is_listed_sentence(line)
        or (line.kind in COOKING_KINDS and len(line.words) > 2)
        or (heading_index is not None and is_impersonal_paragraph(line))
    )
    paragraphs = (
        index
        for index, line in candidates
        if line.kind is LineKind.PROSE and len(line.words) >= MIN_PARAGRAPH_WORDS
    )
    return next(clear_steps, next(paragraphs, None))


def is_listed_sentence(line: Line) -> bool:
    return line.marker == NUMBER_MARKER or (line.marker == "•" and line.kind is LineKind.PROSE)


def ends_method(
    page_line: PageLine, following: Line, container_depth: int, first_step: Line
) -> bool:
    line, block = page_line.line, page_line.block
    # A heading such as "What to serve with it" starts the article's next topic.
    if line.kind is LineKind.NOTE_HEADING or (block.is_heading and is_topic(line)):
        return True
    if line.kind in HEADING_KINDS:
        return False
    is_numbered = first_step.marker == NUMBER_MARKER
    if block.is_heading or (line.is_emphasized and line.kind not in COOKING_KINDS):
        is_subheading = line.kind is LineKind.LABEL or not block.is_heading
        step_kinds = COOKING_KINDS if is_subheading else {LineKind.INSTRUCTION}
        resumes = following.kind in step_kinds or following.is_measured
        return not (resumes or following.marker == NUMBER_MARKER or line.marker == NUMBER_MARKER)
    is_clear_step = (
        line.marker == NUMBER_MARKER if is_numbered else line.kind is LineKind.INSTRUCTION
    )
    return block.shared_depth < container_depth and not is_clear_step


def is_topic(heading: Line) -> bool:
    return heading.kind is LineKind.PROSE and heading.marker != NUMBER_MARKER


def read_earlier_method(lines: list[Line], list_start: int) -> list[Line]:
    """Return a method that the page puts before its ingredients."""
    for index in range(list_start - 1, max(list_start - MAX_METHOD_LINES, -1), -1):
        if lines[index].kind is LineKind.STEP_HEADING:
            return lines[index:list_start]
    listed_steps = list(
        takewhile(
            lambda line: line.marker and line.kind in COOKING_KINDS, reversed(lines[:list_start])
        )
    )
    return listed_steps[::-1] if len(listed_steps) > 1 else []
