"""Fits an extracted recipe into the limits of a saved one, so that a draft can always be saved.

Lengths are in UTF-16 code units, as the app counts them.
"""

from dataclasses import replace

from dogear.imports.extracted_recipe import ExtractedRecipe, RecipeLine
from dogear.imports.text.normalize import CONTROL_CHARACTERS, normalize_characters

MAX_TITLE_LENGTH = 120
MAX_LABEL_LENGTH = 100
MAX_INGREDIENTS = 300
MAX_INGREDIENT_LENGTH = 1_000
MAX_STEPS = 200
MAX_STEP_LENGTH = 2_000
SPLIT_STEP_LENGTH = 500
MAX_NOTES_LENGTH = 20_000
MAX_MINUTES = 30 * 24 * 60


def fit_to_limits(recipe: ExtractedRecipe) -> ExtractedRecipe:
    """Long entries are split, and entries past the maximum count move to the notes."""
    ingredients = split_entries(recipe.ingredients, MAX_INGREDIENT_LENGTH, MAX_INGREDIENT_LENGTH)
    steps = split_entries(recipe.steps, MAX_STEP_LENGTH, SPLIT_STEP_LENGTH)
    overflow = [entry.text for entry in ingredients[MAX_INGREDIENTS:] + steps[MAX_STEPS:]]
    notes = CONTROL_CHARACTERS.sub("", "\n".join([*(recipe.notes or "").splitlines(), *overflow]))
    return replace(
        recipe,
        title=shorten(clean_line(recipe.title), MAX_TITLE_LENGTH),
        yield_text=shorten(clean_line(recipe.yield_text), MAX_LABEL_LENGTH),
        prep_min=keep_plausible_minutes(recipe.prep_min),
        cook_min=keep_plausible_minutes(recipe.cook_min),
        total_min=keep_plausible_minutes(recipe.total_min),
        notes=shorten(notes.strip(), MAX_NOTES_LENGTH),
        ingredients=ingredients[:MAX_INGREDIENTS],
        steps=steps[:MAX_STEPS],
    )


def keep_plausible_minutes(minutes: int | None) -> int | None:
    return minutes if minutes and 0 < minutes <= MAX_MINUTES else None


def clean_line(text: str | None) -> str:
    return " ".join(normalize_characters(text or "").split())


def split_entries(entries: list[RecipeLine], max_length: int, part_length: int) -> list[RecipeLine]:
    result = []
    for entry in entries:
        text = clean_line(entry.text)
        section = shorten(clean_line(entry.section).rstrip(": "), MAX_LABEL_LENGTH)
        length = max_length if truncate(text, max_length) == text else part_length
        offset = 0
        while offset < len(text):
            part = take_prefix(text[offset : offset + length + 1], length)
            result.append(RecipeLine(part.strip(), section))
            offset += len(part)
    return [entry for entry in result if entry.text]


def shorten(text: str, max_length: int) -> str | None:
    if truncate(text, max_length) == text:
        return text or None
    return take_prefix(text, max_length - 1).rstrip(" .,") + "…"


def take_prefix(text: str, max_length: int) -> str:
    """Return the start of `text`, ending at a sentence if possible, or else at a word."""
    prefix = truncate(text, max_length)
    if prefix == text:
        return text
    sentence_end = max(prefix.rfind(f"{mark} ") for mark in ".!?")
    if sentence_end > len(prefix) // 4:
        return prefix[: sentence_end + 1]
    return prefix.rpartition(" ")[0] or prefix


def truncate(text: str, max_length: int) -> str:
    return text.encode("utf-16-le")[: 2 * max_length].decode("utf-16-le", errors="ignore")
