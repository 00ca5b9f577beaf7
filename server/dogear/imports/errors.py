from enum import StrEnum


class FailureReason(StrEnum):
    BLOCKED = "blocked"
    PRIVATE_OR_REMOVED = "private_or_removed"
    NO_RECIPE = "no_recipe"
    TIMED_OUT = "timed_out"
    UNREACHABLE = "unreachable"
    TOO_LARGE = "too_large"
    ADDRESS_NOT_PUBLIC = "address_not_public"
    INVALID_URL = "invalid_url"


class ImportFailedError(Exception):
    """An expected failure, which becomes a result with the status `failed`."""

    def __init__(self, reason: FailureReason, message: str) -> None:
        # Both arguments go to Exception so that the error survives pickling.
        super().__init__(reason, message)
        self.reason = reason
        self.message = message
