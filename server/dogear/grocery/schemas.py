from typing import Annotated

from pydantic import Field, StringConstraints

from dogear.nutrition.food_table import Aisle
from dogear.schemas import Schema

MAX_ITEM_COUNT = 1000
MAX_RECIPE_TITLE_COUNT = 100

# Scaling can lengthen a line of 1,000 characters, and a title gains its servings.
ItemText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=2000)]
Title = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=300)]


class GroceryItem(Schema):
    text: ItemText
    recipe_titles: list[Title] = Field(default_factory=list, max_length=MAX_RECIPE_TITLE_COUNT)


class StoredGroceryItem(GroceryItem):
    aisle: Aisle


class GroceryListRequest(Schema):
    title: Title | None = None
    items: list[GroceryItem] = Field(min_length=1, max_length=MAX_ITEM_COUNT)


class GroceryListLink(Schema):
    url: str
