"""The base class of every request and response body."""

import re
from typing import Any

from pydantic import BaseModel, ConfigDict, field_validator
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def contains_unstorable_text(value: object) -> bool:
    """Check the strings in `value` and in its nested lists and dicts, at any depth."""
    if isinstance(value, str):
        return UNSTORABLE_CHARACTER.search(value) is not None
    pending_values = [value]
    while pending_values:
        item = pending_values.pop()
        if isinstance(item, str) and UNSTORABLE_CHARACTER.search(item):
            return True
        if isinstance(item, list):
            pending_values += item
        elif isinstance(item, dict):
            pending_values += [*item.keys(), *item.values()]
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
        # Most fields are null or numeric, and this runs for each field of each synced record.
        if isinstance(value, (str, list, dict)) and contains_unstorable_text(value):
            raise ValueError("must not contain NUL or a lone surrogate")
        return value
