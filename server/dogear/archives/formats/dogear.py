"""Our own format: a manifest, one schema.org Recipe a file, and the photos."""

import re
from collections.abc import Iterable
from itertools import groupby
from typing import Any, Literal
from uuid import UUID

from pydantic import Field

from dogear.archives.bundle import RecipeBundle
from dogear.schemas import Schema
from dogear.sync.fields import Timestamp
from dogear.sync.records import CookbookRecord, RecipeRecord, StepRecord

FORMAT_VERSION = 1
MANIFEST_NAME = "manifest.json"
RECIPE_DIRECTORY = "recipes"
# The key of a recipe file that holds the whole bundle. An import reads only this.
BUNDLE_KEY = "dogear"
UUID_PATTERN = r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"
STORED_IMAGE_URL = re.compile(rf"/images/({UUID_PATTERN})")
RECIPE_NAME = re.compile(rf"{RECIPE_DIRECTORY}/.*\.({UUID_PATTERN})\.json")
MAX_SLUG_LENGTH = 60


class ArchivedCookbook(Schema):
    cookbook: CookbookRecord
    recipe_ids: list[UUID] = Field(description="In the cookbook's order.")


class Manifest(Schema):
    format: Literal["dogear"] = "dogear"
    version: int = FORMAT_VERSION
    exported_at: Timestamp
    cookbooks: list[ArchivedCookbook]


def parse_image_id(image_url: str | None) -> UUID | None:
    """Return None unless `image_url` names an image that this server stores."""
    match = STORED_IMAGE_URL.fullmatch(image_url or "")
    return UUID(match[1]) if match else None


def format_photo_name(image_id: UUID) -> str:
    return f"photos/{image_id}.jpg"


def format_recipe_name(recipe: RecipeRecord) -> str:
    slug = "-".join(re.findall(r"\w+", recipe.title.lower()))
    # File systems limit the length of a name in bytes.
    prefix = slug.encode()[:MAX_SLUG_LENGTH].decode(errors="ignore") or "recipe"
    return f"{RECIPE_DIRECTORY}/{prefix}.{recipe.id}.json"


def parse_recipe_ids(entry_names: Iterable[str]) -> set[UUID]:
    """Return the ids in the names that `format_recipe_name` produced."""
    return {UUID(match[1]) for name in entry_names if (match := RECIPE_NAME.fullmatch(name))}


def create_recipe_document(bundle: RecipeBundle) -> dict[str, Any]:
    recipe = bundle.recipe
    image_id = parse_image_id(recipe.image_url)
    document = {
        "@context": "https://schema.org",
        "@type": "Recipe",
        "name": recipe.title,
        "description": recipe.notes,
        "image": f"../{format_photo_name(image_id)}" if image_id else recipe.image_url,
        "url": recipe.source_url,
        "dateCreated": recipe.created_at.isoformat(timespec="seconds"),
        "recipeYield": recipe.yield_text or str(recipe.servings),
        "prepTime": format_duration(recipe.prep_min),
        "cookTime": format_duration(recipe.cook_min),
        "totalTime": format_duration(recipe.total_min),
        "recipeCategory": recipe.meal_types,
        "recipeIngredient": [ingredient.raw_text for ingredient in bundle.ingredients],
        "recipeInstructions": create_instructions(bundle.steps),
        BUNDLE_KEY: bundle.model_dump(mode="json", exclude_none=True),
    }
    return {key: value for key, value in document.items() if value is not None}


def format_duration(minutes: int | None) -> str | None:
    return None if minutes is None else f"PT{minutes}M"


def create_instructions(steps: list[StepRecord]) -> list[dict[str, Any]]:
    instructions: list[dict[str, Any]] = []
    for section, section_steps in groupby(steps, key=lambda step: step.section):
        items = [{"@type": "HowToStep", "text": step.text} for step in section_steps]
        if section:
            instructions.append(
                {"@type": "HowToSection", "name": section, "itemListElement": items}
            )
        else:
            instructions += items
    return instructions
