from typing import Annotated, Literal, Self

from pydantic import BeforeValidator, Field, model_validator

from dogear.imports.errors import FailureReason
from dogear.imports.links import SourceType
from dogear.schemas import UNSTORABLE_CHARACTER, Schema
from dogear.sync.fields import MealType


def remove_unstorable_characters(value: object) -> object:
    return UNSTORABLE_CHARACTER.sub("", value) if isinstance(value, str) else value


# A stray NUL in a page or in pasted text is not the user's mistake, so it is dropped.
ThirdPartyText = Annotated[str, BeforeValidator(remove_unstorable_characters)]


class ImportRequest(Schema):
    """`{url}`, `{url, html}`, `{text}`, or `{url, text}` for text that was copied from `url`."""

    url: str | None = None
    html: ThirdPartyText | None = Field(None, description="The page, as the device fetched it.")
    text: ThirdPartyText | None = Field(None, description="Pasted recipe text.")

    @model_validator(mode="after")
    def check_source(self) -> Self:
        if self.url is None and self.text is None:
            raise ValueError("url or text is required")
        if self.html is not None and self.text is not None:
            raise ValueError("html and text are mutually exclusive")
        return self


class ImportedIngredient(Schema):
    raw_text: str
    section: str | None


class ImportedStep(Schema):
    text: str
    section: str | None


class ImportResult(Schema):
    """A draft within the limits of a saved recipe. A failure keeps what was found."""

    status: Literal["done", "failed"]
    reason: FailureReason | None
    message: str | None = Field(description="The technical cause of a failure.")
    resolved_url: str | None = Field(description="The link after redirects.")
    fetch_url: str | None = Field(
        description="Set if the site blocked the server: the page for the device to fetch and post."
    )
    source_type: SourceType
    title: str | None = Field(description="Null only on a failure.")
    image_url: str | None = Field(description="`/images/<id>`, or the remote URL if not copied.")
    servings: int
    is_servings_guessed: bool
    yield_text: str | None = Field(description="The wording, if it says more than `servings`.")
    prep_min: int | None
    cook_min: int | None
    total_min: int | None
    meal_types: list[MealType]
    notes: str | None = Field(description="For a post, the original caption.")
    ingredients: list[ImportedIngredient]
    steps: list[ImportedStep]
