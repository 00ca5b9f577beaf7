"""The JSON of a `.melarecipe` file: https://mela.recipes/fileformat/index.html"""

from datetime import UTC, datetime, timedelta

from pydantic import Field

from dogear.archives.formats.dates import parse_iso_time
from dogear.archives.formats.foreign import Categories, ForeignModel, ForeignRecipe, Text
from dogear.archives.formats.markup import MARKDOWN_HEADING, parse_ingredients, parse_steps

APPLE_EPOCH = datetime(2001, 1, 1, tzinfo=UTC)


class MelaRecipe(ForeignModel):
    title: Text = ""
    text: Text = ""
    ingredients: Text = ""
    instructions: Text = ""
    notes: Text = ""
    nutrition: Text = ""
    yield_text: Text = Field(default="", alias="yield")
    prep_time: Text = Field(default="", alias="prepTime")
    cook_time: Text = Field(default="", alias="cookTime")
    total_time: Text = Field(default="", alias="totalTime")
    link: Text = ""
    categories: Categories = Field(default=[])
    images: list[str | None] = Field(default=[])
    date: Text = ""


def parse_mela_recipe(document: object) -> ForeignRecipe:
    recipe = MelaRecipe.model_validate(document)
    return ForeignRecipe(
        title=recipe.title,
        ingredients=parse_ingredients(recipe.ingredients),
        # In Mela an instruction that ends in a colon is a step.
        steps=parse_steps(recipe.instructions, MARKDOWN_HEADING),
        yield_text=recipe.yield_text,
        prep_time=recipe.prep_time,
        cook_time=recipe.cook_time,
        total_time=recipe.total_time,
        sources=[recipe.link],
        notes=[recipe.text, recipe.notes],
        details={"Nutrition": recipe.nutrition},
        categories=recipe.categories,
        photos=[image for image in recipe.images if image],
        created_text=recipe.date,
        created_at=parse_apple_time(recipe.date) or parse_iso_time(recipe.date),
    )


def parse_apple_time(seconds: str) -> datetime | None:
    try:
        return APPLE_EPOCH + timedelta(seconds=float(seconds))
    except (ValueError, OverflowError):
        return None
