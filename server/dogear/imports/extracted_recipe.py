"""What a parser found, before the limits of a saved recipe are applied."""

from dataclasses import dataclass, field


@dataclass(frozen=True)
class RecipeLine:
    """An ingredient line or a step."""

    text: str
    section: str | None = None


@dataclass(frozen=True)
class ExtractedRecipe:
    title: str | None = None
    image_url: str | None = None
    yield_text: str | None = None
    prep_min: int | None = None
    cook_min: int | None = None
    total_min: int | None = None
    # The page's categories or the caption's hashtags.
    tags: str = ""
    notes: str | None = None
    ingredients: list[RecipeLine] = field(default_factory=list)
    steps: list[RecipeLine] = field(default_factory=list)

    @property
    def is_empty(self) -> bool:
        return not self.ingredients and not self.steps
