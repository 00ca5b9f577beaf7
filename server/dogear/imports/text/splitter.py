"""Splits free text into a recipe by running the stages of this package in order."""

import re
from dataclasses import replace

from dogear.imports.extracted_recipe import ExtractedRecipe, RecipeLine
from dogear.imports.text.classify import QUALIFIED_HEADING, classify_lines, is_promotion
from dogear.imports.text.details import find_minutes, find_yield_text
from dogear.imports.text.ingredient_lines import select_ingredient_indexes
from dogear.imports.text.lines import HEADING_KINDS, NUMBER_MARKER, Line, LineKind
from dogear.imports.text.normalize import find_hashtags, normalize_text
from dogear.imports.text.patterns import EMOJI, MEASURE, OVEN_SETTING, SENTENCE_END
from dogear.imports.text.refine import refine_lines
from dogear.imports.text.repeated_version import count_first_version_items
from dogear.imports.text.segment import segment_lines
from dogear.imports.text.step_lines import select_step_indexes
from dogear.imports.text.title import find_title
from dogear.imports.text.vocabulary import build_pattern, fold_text

# Without headings or amounts, shorter lists describe a dish rather than give its recipe.
MIN_BARE_LIST_LENGTH = 4
MIN_BARE_STEP_COUNT = 3
HEADING_SECTION = re.compile(rf" ({build_pattern('section_prefixes')} \D+)$")


def split_text(text: str) -> ExtractedRecipe:
    """Return the recipe in `text`. Without one, the result has a title and no entries."""
    recipe = build_recipe(classify_lines(segment_lines(normalize_text(text))))
    return replace(recipe, tags=" ".join(find_hashtags(text)))


def build_recipe(classified_lines: list[Line]) -> ExtractedRecipe:
    lines = refine_lines(classified_lines)
    ingredient_indexes = select_ingredient_indexes(lines)
    step_indexes = select_step_indexes(lines, ingredient_indexes)
    if not is_recipe(lines, ingredient_indexes, step_indexes):
        return ExtractedRecipe(title=find_title(lines))

    item_count = count_first_version_items(lines, ingredient_indexes)
    if repeated_indexes := ingredient_indexes[item_count:]:
        ingredient_indexes = ingredient_indexes[:item_count]
        step_indexes = [i for i in step_indexes if i < repeated_indexes[0]] or step_indexes

    entry_indexes = {*ingredient_indexes, *step_indexes}
    title = find_title(lines[: min(entry_indexes)])
    sections = assign_sections(lines, set(ingredient_indexes), set(step_indexes), title)
    other_lines = [line for index, line in enumerate(lines) if index not in entry_indexes]
    other_texts = [line.text for line in other_lines]
    return ExtractedRecipe(
        title=title,
        yield_text=find_yield_text(other_texts + [lines[index].text for index in step_indexes]),
        prep_min=find_minutes(other_texts, "prep"),
        cook_min=find_minutes(other_texts, "cook"),
        total_min=find_minutes(other_texts, "total"),
        ingredients=[
            RecipeLine(clean_item(lines[i].text), sections[i]) for i in ingredient_indexes
        ],
        steps=build_steps(lines, step_indexes, sections),
    )


def build_steps(
    lines: list[Line], indexes: list[int], sections: list[str | None]
) -> list[RecipeLine]:
    """In a marked list, an unmarked line directly below an item is part of that item."""
    groups: list[list[int]] = []
    for index in indexes:
        line = lines[index]
        is_below_item = bool(groups) and groups[-1][-1] == index - 1 and not line.follows_gap
        if is_below_item and lines[groups[-1][0]].marker and not line.marker:
            groups[-1].append(index)
        else:
            groups.append([index])
    return [
        RecipeLine(" ".join(clean_step(lines[index].text) for index in group), sections[group[0]])
        for group in groups
    ]


def is_recipe(lines: list[Line], ingredient_indexes: list[int], step_indexes: list[int]) -> bool:
    """A recipe has a list of ingredients, a method with amounts, or a method under a heading."""
    kinds = {line.kind for line in lines}
    items = [lines[index] for index in ingredient_indexes]
    steps = [lines[index] for index in step_indexes]
    if len(items) >= 2:
        is_announced = LineKind.INGREDIENT_HEADING in kinds or any(
            item.is_measured for item in items
        )
        has_food = any(item.has_food for item in items)
        # A numbered list of foods alone is a ranking.
        is_long = len(items) >= MIN_BARE_LIST_LENGTH and items[0].marker != NUMBER_MARKER
        return is_announced or (has_food and (bool(steps) or is_long))
    food_steps = [step for step in steps if step.has_food]
    instruction_count = sum(step.kind is LineKind.INSTRUCTION for step in food_steps)
    has_measure = any(
        MEASURE.search(step.folded) or OVEN_SETTING.search(step.folded) for step in food_steps
    )
    is_announced = (
        bool(items) or LineKind.STEP_HEADING in kinds or instruction_count >= MIN_BARE_STEP_COUNT
    )
    return bool(food_steps) and (has_measure or is_announced)


def assign_sections(
    lines: list[Line], ingredient_indexes: set[int], step_indexes: set[int], title: str | None
) -> list[str | None]:
    """Return each line's section. One ends at a heading, and where steps follow ingredients."""
    sections: list[str | None] = []
    section = None
    for index, line in enumerate(lines):
        if index in step_indexes and index - 1 in ingredient_indexes:
            section = None
        elif line.kind in HEADING_KINDS:
            section = get_heading_section(line)
        elif line.kind is LineKind.LABEL and index not in step_indexes:
            label = clean_item(line.text)
            section = None if title and fold_text(title) in fold_text(label) else label
        elif index not in ingredient_indexes and index not in step_indexes and line.follows_gap:
            section = None
        sections.append(section)
    return sections


def get_heading_section(line: Line) -> str | None:
    """`Sauce ingredients` and `Ingredients for the sauce` also name a section."""
    heading = clean_item(line.text)
    match = QUALIFIED_HEADING.fullmatch(fold_text(heading)) or HEADING_SECTION.search(
        fold_text(heading)
    )
    if match is None or line.kind is not LineKind.INGREDIENT_HEADING:
        return None
    section = heading[match.start(1) : match.end(1)].strip()
    return section[0].upper() + section[1:]


def clean_item(text: str) -> str:
    item = " ".join(EMOJI.sub(" ", text).split()).strip(" ,;:*-–")
    return re.sub(r"(?<=\w{4})\.$", "", item)


def clean_step(text: str) -> str:
    first_sentence, *others = SENTENCE_END.split(text)
    kept = [sentence for sentence in others if not is_promotion(fold_text(sentence))]
    return " ".join([first_sentence, *kept])
