"""Reads a web page: structured data first, then its text for whatever that lacks."""

import re
from dataclasses import fields, replace

from dogear.imports.errors import FailureReason, ImportFailedError
from dogear.imports.extracted_recipe import ExtractedRecipe
from dogear.imports.links import resolve_reference
from dogear.imports.pages.document import get_preview_image_url, get_preview_title, parse_document
from dogear.imports.pages.structured import read_structured_recipe
from dogear.imports.pages.unmarked import read_unmarked_recipe

CHALLENGE_TITLE = re.compile(
    r"just a moment|attention required|access denied|access to this page has been denied"
    r"|are you a (?:robot|human)|captcha|verify you are human|one moment, please",
    re.IGNORECASE,
)


def read_web_page(html: str, url: str) -> ExtractedRecipe:
    """Raises ImportFailedError if the page is a bot challenge."""
    recipe = read_structured_recipe(html, url)
    if has_article_as_steps(recipe):
        recipe = replace(
            recipe, steps=read_unmarked_recipe(parse_document(html)).steps or recipe.steps
        )
    has_both_lists = len(recipe.ingredients) > 1 and bool(recipe.steps)
    if not (has_both_lists and recipe.title and recipe.image_url):
        document = parse_document(html)
        preview = ExtractedRecipe(get_preview_title(document), get_preview_image_url(document))
        recipe = fill_missing_fields(recipe, preview)
        if not has_both_lists:
            unmarked = read_unmarked_recipe(document)
            # Some markup has the whole list as one ingredient.
            ingredients = max(recipe.ingredients, unmarked.ingredients, key=len)
            if len(recipe.ingredients) <= 1:
                recipe = replace(recipe, ingredients=ingredients)
            recipe = fill_missing_fields(recipe, unmarked)
    if recipe.is_empty and CHALLENGE_TITLE.match(recipe.title or ""):
        raise ImportFailedError(FailureReason.BLOCKED, "The site answered with a bot challenge.")
    return replace(recipe, image_url=resolve_reference(url, recipe.image_url))


def has_article_as_steps(recipe: ExtractedRecipe) -> bool:
    """Some pages mark their whole article, ingredients included, as the instructions."""
    step_texts = {step.text for step in recipe.steps}
    repeated_count = sum(ingredient.text in step_texts for ingredient in recipe.ingredients)
    return 2 * repeated_count > len(recipe.ingredients)


def fill_missing_fields(recipe: ExtractedRecipe, fallback: ExtractedRecipe) -> ExtractedRecipe:
    names = [field.name for field in fields(recipe) if not getattr(recipe, field.name)]
    return replace(recipe, **{name: getattr(fallback, name) for name in names})
