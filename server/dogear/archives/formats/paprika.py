"""The JSON of a `.paprikarecipe` file. Paprika publishes no specification of it."""

import re

from pydantic import Field

from dogear.archives.formats.dates import parse_iso_time
from dogear.archives.formats.foreign import Categories, ForeignModel, ForeignRecipe, Text
from dogear.archives.formats.markup import HEADING, parse_ingredients, parse_steps

STAR_COUNT = re.compile(r"([1-5])(?:\.0)?")


class PaprikaPhoto(ForeignModel):
    filename: str = ""
    data: str = ""


class PaprikaRecipe(ForeignModel):
    name: Text = ""
    description: Text = ""
    ingredients: Text = ""
    directions: Text = ""
    notes: Text = ""
    servings: Text = ""
    prep_time: Text = ""
    cook_time: Text = ""
    total_time: Text = ""
    source: Text = ""
    source_url: Text = ""
    nutritional_info: Text = ""
    difficulty: Text = ""
    rating: Text = ""
    categories: Categories = Field(default=[])
    created: Text = ""
    image_url: Text = ""
    photo_data: str = ""
    # The file name, among `photos`, of the full-size version of `photo_data`.
    photo_large: str | None = None
    photos: list[PaprikaPhoto] = Field(default=[])


def parse_paprika_recipe(document: object) -> ForeignRecipe:
    recipe = PaprikaRecipe.model_validate(document)
    large_photos = [photo.data for photo in recipe.photos if photo.filename == recipe.photo_large]
    return ForeignRecipe(
        title=recipe.name,
        ingredients=parse_ingredients(recipe.ingredients),
        steps=parse_steps(recipe.directions, HEADING),
        yield_text=recipe.servings,
        prep_time=recipe.prep_time,
        cook_time=recipe.cook_time,
        total_time=recipe.total_time,
        sources=[recipe.source_url, recipe.source],
        notes=[recipe.description, recipe.notes],
        details={
            "Rating": format_rating(recipe.rating),
            "Difficulty": recipe.difficulty,
            "Nutrition": recipe.nutritional_info,
        },
        categories=recipe.categories,
        photos=[*large_photos, recipe.photo_data, *(photo.data for photo in recipe.photos)],
        created_text=recipe.created,
        created_at=parse_iso_time(recipe.created),
        image_url=recipe.image_url,
    )


def format_rating(rating: str) -> str:
    """An unrated recipe has the rating 0."""
    match = STAR_COUNT.fullmatch(rating)
    return f"{match[1]}/5" if match else ""
