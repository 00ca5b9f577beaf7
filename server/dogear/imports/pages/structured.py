"""Reads a recipe with recipe-scrapers: a site's own scraper, or else schema.org markup."""

import re
from collections.abc import Callable, Iterable
from typing import TypeVar

from recipe_scrapers import AbstractScraper, scrape_html

from dogear.imports.draft import MAX_INGREDIENTS
from dogear.imports.extracted_recipe import ExtractedRecipe, RecipeLine

Value = TypeVar("Value")

SECTION_HEADING = re.compile(r"[^\d:.,]{2,60}:")
STEP_NUMBER = re.compile(r"^(?:step \d{1,2}\b[.:)]?|\d{1,2}[.)](?!\d))\s*", re.IGNORECASE)


def read_field(getter: Callable[[], Value]) -> Value | None:
    """Scrapers raise exceptions of any type for a missing field or a changed layout."""
    try:
        return getter()
    except Exception:
        return None


def read_structured_recipe(html: str, url: str) -> ExtractedRecipe:
    scraper = read_field(lambda: scrape_html(html, url, supported_only=False))
    if scraper is None:
        return ExtractedRecipe()
    notes = read_field(scraper.notes) or []
    return ExtractedRecipe(
        title=read_text(scraper.title),
        image_url=read_text(scraper.image),
        yield_text=read_yield_text(scraper),
        prep_min=read_minutes(scraper.prep_time),
        cook_min=read_minutes(scraper.cook_time),
        total_min=read_minutes(scraper.total_time),
        tags=read_text(scraper.category) or "",
        notes="\n\n".join(notes) or None,
        ingredients=extract_sections(read_ingredients(scraper)),
        steps=extract_sections(read_steps(scraper)),
    )


def read_text(getter: Callable[[], object]) -> str | None:
    value = read_field(getter)
    return value if isinstance(value, str) and value.strip() else None


def read_minutes(getter: Callable[[], object]) -> int | None:
    value = read_field(getter)
    return round(value) if isinstance(value, int | float) else None


def read_yield_text(scraper: AbstractScraper) -> str | None:
    """Prefer the page's own wording, which `yields()` reduces to a number and a noun."""
    recipe_yield = scraper.schema.data.get("recipeYield")
    values = recipe_yield if isinstance(recipe_yield, list) else [recipe_yield]
    texts = [str(value) for value in values if isinstance(value, str | int | float)]
    return max(texts, key=len, default=None) or read_text(scraper.yields)


def read_ingredients(scraper: AbstractScraper) -> list[RecipeLine]:
    """A site's own scraper can be out of date while the page's markup is intact."""
    lines = read_field(scraper.ingredients) or read_field(scraper.schema.ingredients) or []
    # Grouping takes cubic time, and on some pages it loses lines.
    groups = read_field(scraper.ingredient_groups) if len(lines) <= MAX_INGREDIENTS else None
    grouped = [
        RecipeLine(line, group.purpose) for group in groups or [] for line in group.ingredients
    ]
    return grouped if len(grouped) >= len(lines) else [RecipeLine(line) for line in lines]


def read_steps(scraper: AbstractScraper) -> list[RecipeLine]:
    groups = read_field(scraper.instruction_groups) or read_field(scraper.schema.instruction_groups)
    return [
        RecipeLine(STEP_NUMBER.sub("", line.strip()), group["name"])
        for group in groups or []
        for step in group["steps"]
        for line in step.splitlines()
    ]


def extract_sections(entries: Iterable[RecipeLine]) -> list[RecipeLine]:
    """Turn entries such as `For the sauce:` into the section of the entries after them."""
    result = []
    heading, heading_group = None, None
    for entry in entries:
        if entry.section != heading_group:
            heading, heading_group = None, entry.section
        if SECTION_HEADING.fullmatch(entry.text):
            heading = entry.text
        elif entry.text:
            result.append(RecipeLine(entry.text, heading or entry.section))
    return result
