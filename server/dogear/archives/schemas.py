from uuid import UUID

from pydantic import Field

from dogear.archives.errors import EntryFailureReason, JobFailureReason
from dogear.archives.models import JobKind, JobStatus
from dogear.schemas import Schema


class ArchiveEntryFailure(Schema):
    name: str
    reason: EntryFailureReason


class ArchiveJobState(Schema):
    id: UUID
    kind: JobKind
    status: JobStatus
    error: JobFailureReason | None
    total_count: int | None = Field(description="Null until a worker has counted the recipes.")
    processed_count: int
    imported_count: int
    duplicate_count: int
    failures: list[ArchiveEntryFailure] = Field(
        default=[], description="Empty while the job is running."
    )
