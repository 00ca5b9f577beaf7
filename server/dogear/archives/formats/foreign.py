"""What the formats of other apps share: free-text fields, and their conversion to a bundle."""

import json
import re
from collections.abc import Iterable
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any
from uuid import NAMESPACE_OID, UUID, uuid4, uuid5

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, model_validator

from dogear.archives.bundle import RecipeBundle
from dogear.archives.errors import EntryFailedError
from dogear.archives.formats.durations import parse_minutes
from dogear.archives.formats.markup import remove_markup
from dogear.archives.limits import MAX_CATEGORIES_PER_RECIPE, MAX_TEXT_FIELD_LENGTH
from dogear.imports.draft import clean_line, keep_plausible_minutes, shorten
from dogear.imports.extracted_recipe import ExtractedRecipe, RecipeLine
from dogear.imports.links import is_valid_url
from dogear.imports.result import build_result
from dogear.imports.text.normalize import normalize_characters
from dogear.sync.fields import (
    MAX_COOKBOOK_NAME_LENGTH,
    MAX_RECIPE_TITLE_LENGTH,
    normalize_timestamp,
)
from dogear.sync.records import IngredientRecord, RecipeRecord, StepRecord

BARE_ADDRESS = re.compile(r"(?:www\.\S+|[\w-]+(?:\.[\w-]+)+/\S*)")


def normalize_field(value: object) -> object:
    """Accept a list of lines for a string, and normalize line endings and characters."""
    if isinstance(value, list) and all(isinstance(line, str) for line in value):
        value = "\n".join(value)
    if isinstance(value, str) and len(value) <= MAX_TEXT_FIELD_LENGTH:
        return normalize_characters("\n".join(value.splitlines())).strip()
    return value


def split_categories(value: object) -> object:
    if isinstance(value, list):
        return [category for category in value if category is not None]
    return value.split(",") if isinstance(value, str) else value


Text = Annotated[str, Field(max_length=MAX_TEXT_FIELD_LENGTH), BeforeValidator(normalize_field)]
Categories = Annotated[list[Text], BeforeValidator(split_categories)]


class ForeignModel(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True, hide_input_in_errors=True)

    @model_validator(mode="before")
    @classmethod
    def omit_empty_fields(cls, data: Any) -> Any:
        if not isinstance(data, dict):
            return data
        return {key: value for key, value in data.items() if value not in (None, "")}


@dataclass(frozen=True)
class ForeignRecipe:
    title: str
    ingredients: list[RecipeLine]
    steps: list[RecipeLine]
    yield_text: str
    prep_time: str
    cook_time: str
    total_time: str
    # URLs or other attributions, best first.
    sources: list[str]
    notes: list[str]
    # The values, by label, that a recipe has no field for.
    details: dict[str, str]
    categories: list[str]
    # Base64, best first.
    photos: list[str]
    created_text: str
    # None if `created_text` is not a date.
    created_at: datetime | None
    image_url: str = ""

    def list_cookbook_names(self) -> list[str]:
        categories = self.categories[:MAX_CATEGORIES_PER_RECIPE]
        names = (shorten(clean_line(name), MAX_COOKBOOK_NAME_LENGTH) for name in categories)
        return [name for name in names if name]


def create_bundle(foreign: ForeignRecipe, now: datetime) -> RecipeBundle:
    source_url = find_url(foreign.sources)
    result = build_result(extract_recipe(foreign, source_url), source_url)
    if result.title is None:
        raise EntryFailedError("no_recipe")
    recipe_id = create_origin_id(foreign, source_url)
    recipe = RecipeRecord.model_validate(
        {
            **result.model_dump(by_alias=False, include=set(RecipeRecord.model_fields)),
            "id": recipe_id,
            # `build_result` shortens a title further, since a post's title can be its caption.
            "title": shorten(clean_line(foreign.title), MAX_RECIPE_TITLE_LENGTH) or result.title,
            "source_url": source_url,
            "created_at": choose_creation_time(foreign.created_at, now),
            "updated_at": now,
        }
    )
    row_fields = {"id": uuid4(), "recipe_id": recipe_id, "position": 0, "updated_at": now}
    return RecipeBundle(
        recipe=recipe,
        ingredients=[
            IngredientRecord.model_validate(row_fields | dict(row)) for row in result.ingredients
        ],
        steps=[StepRecord.model_validate(row_fields | dict(row)) for row in result.steps],
    )


def extract_recipe(foreign: ForeignRecipe, source_url: str | None) -> ExtractedRecipe:
    """A time, source or date that cannot be parsed, such as `overnight`, is kept in the notes."""
    times = {
        "Prep time": foreign.prep_time,
        "Cook time": foreign.cook_time,
        "Total time": foreign.total_time,
    }
    minutes = {label: parse_minutes(text) for label, text in times.items()}
    details = {
        **{
            label: text
            for label, text in times.items()
            if minutes[label] != 0 and keep_plausible_minutes(minutes[label]) is None
        },
        "Source": "" if source_url else ", ".join(filter(None, foreign.sources)),
        "Date added": "" if foreign.created_at else foreign.created_text,
        **foreign.details,
    }
    detail_lines = "\n".join(f"{label}: {text}" for label, text in details.items() if text)
    return ExtractedRecipe(
        title=foreign.title,
        image_url=find_url([foreign.image_url]),
        yield_text=foreign.yield_text,
        prep_min=minutes["Prep time"],
        cook_min=minutes["Cook time"],
        total_min=minutes["Total time"],
        tags=", ".join(foreign.list_cookbook_names()),
        notes=remove_markup("\n\n".join(filter(None, [*foreign.notes, detail_lines]))),
        ingredients=foreign.ingredients,
        steps=foreign.steps,
    )


def find_url(candidates: Iterable[str]) -> str | None:
    urls = (f"https://{text}" if BARE_ADDRESS.fullmatch(text) else text for text in candidates)
    return next(filter(is_valid_url, urls), None)


def create_origin_id(foreign: ForeignRecipe, source_url: str | None) -> UUID:
    """Hash the recipe's content, so that every import of it has the same id.

    A recipe without ingredients and steps, such as a scanned card, is identified by its photos.
    """
    lines = [entry.text for entry in (*foreign.ingredients, *foreign.steps)]
    parts = [foreign.title, source_url, foreign.notes, lines or foreign.photos]
    return uuid5(NAMESPACE_OID, json.dumps(parts))


def choose_creation_time(created_at: datetime | None, now: datetime) -> datetime:
    with suppress(ValueError):
        return normalize_timestamp(min(created_at or now, now))
    return now
