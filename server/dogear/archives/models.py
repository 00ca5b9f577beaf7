from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Text, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from dogear.archives.errors import EntryFailureReason, JobFailureReason
from dogear.database import Base
from dogear.sync.models import UserOwnedModel

JobKind = Literal["import", "export"]
JobStatus = Literal["running", "done", "failed"]


class ArchiveJob(Base):
    """A user has at most one job of each kind, which bounds the disk space of their archives."""

    __tablename__ = "archive_jobs"
    __table_args__ = (UniqueConstraint("user_id", "kind"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[JobKind] = mapped_column(Text)
    status: Mapped[JobStatus] = mapped_column(Text, default="running", index=True)
    error: Mapped[JobFailureReason | None] = mapped_column(Text)
    total_count: Mapped[int | None]
    # For an import, also the index of the entry at which it resumes.
    processed_count: Mapped[int] = mapped_column(default=0)
    imported_count: Mapped[int] = mapped_column(default=0)
    duplicate_count: Mapped[int] = mapped_column(default=0)
    expanded_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    lease_id: Mapped[UUID | None]
    # The number of consecutive leases that were not released.
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=func.clock_timestamp())
    updated_at: Mapped[datetime] = mapped_column(
        default=func.clock_timestamp(), onupdate=func.clock_timestamp()
    )


class ArchiveFailure(Base):
    __tablename__ = "archive_failures"

    job_id: Mapped[UUID] = mapped_column(
        ForeignKey("archive_jobs.id", ondelete="CASCADE"), primary_key=True
    )
    entry_index: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    reason: Mapped[EntryFailureReason] = mapped_column(Text)


class RecipeOrigin(UserOwnedModel):
    """Links an archived recipe to the recipe imported from it, even after that is edited."""

    __tablename__ = "recipe_origins"

    origin_id: Mapped[UUID] = mapped_column(primary_key=True)
    recipe_id: Mapped[UUID]
