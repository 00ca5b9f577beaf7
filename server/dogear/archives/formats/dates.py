"""Reads the creation time of a recipe from another app."""

from contextlib import suppress
from datetime import UTC, datetime

ISO_DATE_LENGTH = len("2018-03-26")


def parse_iso_time(text: str) -> datetime | None:
    """Read `2018-03-26 09:00:02` as UTC unless it has an offset.

    If the time of day is in another notation, such as `9:00:02 PM`, only the date is read.
    `03/04/2018` is ambiguous, so it gives None.
    """
    for candidate in (text, text[:ISO_DATE_LENGTH]):
        with suppress(ValueError):
            time = datetime.fromisoformat(candidate)
            return time if time.tzinfo else time.replace(tzinfo=UTC)
    return None
