from typing import Any

import pytest
from pydantic import ValidationError

from dogear.schemas import Schema


class Example(Schema):
    raw_value: Any


@pytest.mark.parametrize("value", ["a\x00", "\ud83d", ["\x00"], {"a": [{"\udc00": 1}]}])
def test_text_that_postgresql_cannot_store_is_refused(value):
    with pytest.raises(ValidationError, match="NUL or a lone surrogate"):
        Example(raw_value=value)


def test_emoji_round_trips_under_a_camel_case_key():
    assert Example.model_validate({"rawValue": "🍲"}).model_dump() == {"rawValue": "🍲"}
