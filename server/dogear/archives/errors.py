from typing import Literal

from dogear.errors import ApiError

JobFailureReason = Literal[
    "unsupported_format",
    "unsupported_version",
    "nested_archive",
    "corrupt_archive",
    "too_many_entries",
    "expanded_too_large",
    "interrupted",
]
# With `invalid_photo`, the recipe was imported without its photo.
EntryFailureReason = Literal[
    "corrupt_entry", "entry_too_large", "nested_archive", "no_recipe", "invalid_photo"
]


class JobFailedError(Exception):
    """Ends a job. The recipes that it has committed are kept."""

    def __init__(self, reason: JobFailureReason) -> None:
        super().__init__(reason)
        self.reason = reason


class EntryFailedError(Exception):
    """Skips one entry of an archive."""

    def __init__(self, reason: EntryFailureReason) -> None:
        super().__init__(reason)
        self.reason = reason


class LeaseLostError(Exception):
    """The job was deleted, or another worker took it over."""


class ImportRunningError(ApiError):
    status_code = 409
    code = "import_running"
