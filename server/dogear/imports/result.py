"""Builds the response of an import."""

import httpx

from dogear.imports.draft import fit_to_limits
from dogear.imports.errors import FailureReason, ImportFailedError
from dogear.imports.extracted_recipe import ExtractedRecipe
from dogear.imports.links import classify_url, list_post_fetch_urls
from dogear.imports.meal_types import suggest_meal_types
from dogear.imports.schemas import ImportedIngredient, ImportedStep, ImportResult
from dogear.imports.servings import parse_servings


def build_result(
    extracted_recipe: ExtractedRecipe, url: str | None, error: ImportFailedError | None = None
) -> ImportResult:
    recipe = fit_to_limits(extracted_recipe)
    if error is None and recipe.is_empty:
        error = ImportFailedError(FailureReason.NO_RECIPE, "No ingredients or steps were found.")
    servings = parse_servings(recipe.yield_text)
    is_blocked = error is not None and error.reason is FailureReason.BLOCKED
    return ImportResult(
        status="failed" if error else "done",
        reason=error.reason if error else None,
        message=error.message if error else None,
        resolved_url=url,
        fetch_url=[*list_post_fetch_urls(url), url][0] if url and is_blocked else None,
        source_type=classify_url(url) if url else "manual",
        title=recipe.title or (None if error else create_default_title(url)),
        image_url=recipe.image_url,
        servings=servings.count,
        is_servings_guessed=servings.is_guessed,
        yield_text=servings.yield_text,
        prep_min=recipe.prep_min,
        cook_min=recipe.cook_min,
        total_min=recipe.total_min,
        meal_types=[] if error else suggest_meal_types(recipe.title or "", recipe.tags),
        notes=recipe.notes,
        ingredients=[
            ImportedIngredient(raw_text=entry.text, section=entry.section)
            for entry in recipe.ingredients
        ],
        steps=[ImportedStep(text=entry.text, section=entry.section) for entry in recipe.steps],
    )


def create_default_title(url: str | None) -> str:
    if url is None:
        return "Untitled recipe"
    return f"Recipe from {httpx.URL(url).host.removeprefix('www.')[-100:]}"
