"""Renders a grocery list as a web page."""

import re
from dataclasses import dataclass

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from dogear.grocery.models import GroceryList
from dogear.grocery.schemas import StoredGroceryItem
from dogear.grocery.service import LIST_LIFETIME
from dogear.nutrition.food_table import Aisle
from dogear.nutrition.units import is_exact_unit, normalize_unit

AISLE_LABELS = {
    Aisle.PRODUCE: "Fruit & vegetables",
    Aisle.BAKERY: "Bakery",
    Aisle.MEAT: "Meat",
    Aisle.SEAFOOD: "Fish & seafood",
    Aisle.DAIRY: "Dairy, eggs & chilled",
    Aisle.GRAINS: "Pasta, rice & grains",
    Aisle.CANNED: "Cans & jars",
    Aisle.CONDIMENTS: "Oils, sauces & spreads",
    Aisle.SPICES: "Spices & seasoning",
    Aisle.BAKING: "Baking, nuts & dried fruit",
    Aisle.SNACKS: "Biscuits & snacks",
    Aisle.DRINKS: "Drinks",
    Aisle.FROZEN: "Frozen",
    Aisle.OTHER: "Everything else",
}

PAGE_HEADERS = {
    "Cache-Control": "private, no-cache",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; img-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}

LEADING_AMOUNT = re.compile(r"(?P<quantity>(?:[ .,/–-]?[\d¼-¾⅐-⅞])+)(?: ?(?P<word>[^\W\d]+))?")

templates = Environment(
    loader=PackageLoader("dogear.grocery"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True)
class PageItem:
    # The index in the stored list, under which the browser saves the checked state.
    index: int
    amount: str
    remainder: str
    recipe_titles: list[str]


def split_amount(text: str) -> tuple[str, str]:
    """Split "2 cups flour" into "2 cups" and " flour"."""
    match = LEADING_AMOUNT.match(text)
    if match is None:
        return "", text
    has_unit = is_exact_unit(normalize_unit(match["word"] or ""))
    end = match.end() if has_unit else match.end("quantity")
    return text[:end], text[end:]


def group_items_by_aisle(grocery_list: GroceryList) -> dict[str, list[PageItem]]:
    items_by_aisle: dict[Aisle, list[PageItem]] = {aisle: [] for aisle in Aisle}
    for index, item in enumerate(map(StoredGroceryItem.model_validate, grocery_list.items)):
        amount, remainder = split_amount(item.text)
        items_by_aisle[item.aisle].append(PageItem(index, amount, remainder, item.recipe_titles))
    return {AISLE_LABELS[aisle]: items for aisle, items in items_by_aisle.items() if items}


def render_list_page(grocery_list: GroceryList) -> HTMLResponse:
    html = templates.get_template("list.html").render(
        title=grocery_list.title,
        item_count=len(grocery_list.items),
        items_by_aisle=group_items_by_aisle(grocery_list),
        expires_at=grocery_list.expires_at,
    )
    return HTMLResponse(html, headers=PAGE_HEADERS)


def render_missing_page() -> HTMLResponse:
    html = templates.get_template("missing.html").render(lifetime_days=LIST_LIFETIME.days)
    return HTMLResponse(html, status_code=404, headers=PAGE_HEADERS)
