"""The field types and limits of synced records."""

from datetime import UTC, datetime
from functools import lru_cache
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    Field,
    JsonValue,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic_core import to_json

MAX_COOKBOOK_NAME_LENGTH = 60
MAX_RECIPE_TITLE_LENGTH = 200
MAX_URL_LENGTH = 8_192
MAX_JSON_BYTES = 1_000_000
MAX_SAFE_JAVASCRIPT_INTEGER = 2**53 - 1
MIN_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)


def check_timestamp_range(value: datetime) -> datetime:
    if not MIN_TIMESTAMP <= value < MAX_TIMESTAMP:
        raise ValueError(f"must be in the years {MIN_TIMESTAMP.year} to {MAX_TIMESTAMP.year - 1}")
    return value


# Cached, like `format_timestamp`, because the rows of a recipe share their timestamps.
@lru_cache
def normalize_timestamp(value: datetime) -> datetime:
    """Return `value` in UTC, truncated to the milliseconds that a device stores."""
    return value.replace(microsecond=value.microsecond // 1000 * 1000).astimezone(UTC)


@lru_cache
def format_timestamp(value: datetime) -> str:
    """Format like JavaScript's `toISOString`, since devices compare timestamps as text."""
    return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def check_json_size(value: dict[str, JsonValue]) -> dict[str, JsonValue]:
    if len(to_json(value)) > MAX_JSON_BYTES:
        raise ValueError(f"must be at most {MAX_JSON_BYTES} bytes of JSON")
    return value


BoundedDatetime = Annotated[AwareDatetime, AfterValidator(check_timestamp_range)]
Timestamp = Annotated[
    BoundedDatetime,
    AfterValidator(normalize_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
JsonObject = Annotated[dict[str, JsonValue], AfterValidator(check_json_size)]

WebUrl = Annotated[str, Field(max_length=MAX_URL_LENGTH, pattern=r"^[Hh][Tt][Tt][Pp][Ss]?://")]
# Either an uploaded image or a third party's, and never a path on a device.
ImageUrl = Annotated[
    str,
    Field(
        max_length=MAX_URL_LENGTH,
        pattern=r"^(/images/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$|[Hh][Tt][Tt][Pp][Ss]?://)",
    ),
]
LineText = Annotated[str, Field(max_length=1_000)]
Servings = Annotated[int, Field(ge=1, le=100)]
Minutes = Annotated[int, Field(ge=0, le=1_000_000)]
Position = Annotated[int, Field(ge=-MAX_SAFE_JAVASCRIPT_INTEGER, le=MAX_SAFE_JAVASCRIPT_INTEGER)]

MealType = Literal["breakfast", "lunch", "dinner", "snack"]
RecordType = Literal[
    "recipes",
    "ingredients",
    "steps",
    "cookbooks",
    "cookbookEntries",
    "pendingImports",
    "scheduledRecipes",
    "preferences",
    "recordConflicts",
]
