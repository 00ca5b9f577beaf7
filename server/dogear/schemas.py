"""The base class of every request and response body."""

import re
from typing import Any

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def contains_unstorable_text(value: object) -> bool:
    """Check the strings in `value`, recursing into lists and dicts. Schemas check themselves."""
    if isinstance(value, str):
        return UNSTORABLE_CHARACTER.search(value) is not None
    if isinstance(value, list):
        return any(map(contains_unstorable_text, value))
    if isinstance(value, dict):
        return any(map(contains_unstorable_text, [*value, *value.values()]))
    return False


class Schema(BaseModel):
    """snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )

    @field_validator("*")
    @classmethod
    def reject_unstorable_text(cls, value: Any) -> Any:
        if contains_unstorable_text(value):
            raise ValueError("must not contain NUL or a lone surrogate")
        return value
