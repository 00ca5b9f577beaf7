"""Imports an archive in batches. Each commits with the job's progress, where a retry resumes."""

import time
from dataclasses import dataclass, field
from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from dogear.archives import limits
from dogear.archives.container import open_container
from dogear.archives.cookbooks import create_cookbook_records
from dogear.archives.duplicates import DuplicateFinder
from dogear.archives.errors import EntryFailedError, EntryFailureReason, JobFailedError
from dogear.archives.files import get_archive_path
from dogear.archives.leases import Lease
from dogear.archives.models import ArchiveFailure, RecipeOrigin
from dogear.archives.photos import PhotoImporter
from dogear.archives.reader import ArchiveReader, Membership, create_reader, get_display_name
from dogear.images.storage import ImageBatch
from dogear.sync.fields import normalize_timestamp
from dogear.sync.records import SyncedRecord
from dogear.sync.store import write_records

MAX_BATCH_ENTRIES = 25
MAX_RECORDS_PER_WRITE = 2_000


@dataclass
class Batch:
    start_index: int
    now: datetime = field(default_factory=lambda: normalize_timestamp(datetime.now(UTC)))
    entry_count: int = 0
    duplicate_count: int = 0
    recipe_ids_by_origin: dict[UUID, UUID] = field(default_factory=dict)
    records: list[SyncedRecord] = field(default_factory=list)
    memberships: list[tuple[UUID | None, Membership]] = field(default_factory=list)
    failures: list[ArchiveFailure] = field(default_factory=list)

    @property
    def end_index(self) -> int:
        return self.start_index + self.entry_count


def advance_import(lease: Lease, media_directory: Path, time_slice_seconds: float) -> bool:
    """Import at least one entry, and stop after `time_slice_seconds`. Return True at the end."""
    job = lease.job
    deadline = time.monotonic() + time_slice_seconds
    with open_container(get_archive_path(media_directory, job.user_id, job.id)) as container:
        reader = create_reader(container, job.created_at)
        container.expanded_bytes = job.expanded_bytes
        importer = Importer(lease, reader, PhotoImporter(ImageBatch(media_directory, job.user_id)))
        index = job.processed_count
        while True:
            batch = importer.read_batch(index, deadline)
            importer.commit_batch(batch)
            index = batch.end_index
            if index == len(reader.entries):
                return True
            # The ZIP's directory does not declare the size of Paprika's gzipped content.
            if container.expanded_bytes > limits.MAX_EXPANDED_BYTES:
                raise JobFailedError("expanded_too_large")
            if time.monotonic() >= deadline:
                return False


class Importer:
    def __init__(self, lease: Lease, reader: ArchiveReader, photos: PhotoImporter) -> None:
        self.lease = lease
        self.reader = reader
        self.photos = photos
        with lease.update_job() as (session, job):
            job.total_count = len(reader.entries)
            self.duplicates = DuplicateFinder(session, job, reader.recipe_ids)

    def read_batch(self, start_index: int, deadline: float) -> Batch:
        """Convert the photos and collect the records, without holding the user's row lock."""
        batch = Batch(start_index)
        if start_index == 0:
            batch.memberships += [(None, cookbook) for cookbook in self.reader.empty_cookbooks]
        end_index = min(start_index + MAX_BATCH_ENTRIES, len(self.reader.entries))
        with self.lease.session_factory() as session:
            for index in range(start_index, end_index):
                try:
                    self.add_recipe(session, batch, index)
                except EntryFailedError as error:
                    name = get_display_name(self.reader.entries[index])
                    self.add_failure(batch, index, name, error.reason)
                batch.entry_count += 1
                if time.monotonic() >= deadline:
                    break
        return batch

    def add_recipe(self, session: Session, batch: Batch, index: int) -> None:
        archived = self.reader.read_recipe(index, batch.now)
        original = archived.bundle
        if self.duplicates.is_duplicate(session, original):
            batch.duplicate_count += 1
            return
        image_url = self.photos.import_photo(archived.photo_loaders, original.recipe.image_url)
        if archived.photo_loaders and image_url is None:
            self.add_failure(batch, index, original.recipe.title, "invalid_photo")
        bundle = original.copy_with_new_ids(image_url, batch.now)
        self.duplicates.add_origin(original.recipe.id)
        batch.recipe_ids_by_origin[original.recipe.id] = bundle.recipe.id
        batch.records += bundle.list_records()
        batch.memberships += [(bundle.recipe.id, item) for item in archived.memberships]

    def add_failure(self, batch: Batch, index: int, name: str, reason: EntryFailureReason) -> None:
        batch.failures.append(
            ArchiveFailure(job_id=self.lease.job.id, entry_index=index, name=name, reason=reason)
        )

    def commit_batch(self, batch: Batch) -> None:
        with self.lease.update_job() as (session, job):
            records = batch.records + create_cookbook_records(
                session, job, self.photos, batch.memberships, batch.now
            )
            self.photos.images.commit()
            for offset in range(0, len(records), MAX_RECORDS_PER_WRITE):
                chunk = records[offset : offset + MAX_RECORDS_PER_WRITE]
                write_records(session, job.user_id, chunk)
            write_origins(session, job.user_id, batch.recipe_ids_by_origin)
            session.add_all(batch.failures)
            job.processed_count = batch.end_index
            job.imported_count += len(batch.recipe_ids_by_origin)
            job.duplicate_count += batch.duplicate_count
            job.expanded_bytes = self.reader.container.expanded_bytes


def write_origins(session: Session, user_id: UUID, recipe_ids_by_origin: dict[UUID, UUID]) -> None:
    if not recipe_ids_by_origin:
        return
    statement = insert(RecipeOrigin).values(user_id=user_id)
    upsert = statement.on_conflict_do_update(
        index_elements=[RecipeOrigin.user_id, RecipeOrigin.origin_id],
        set_={"recipe_id": statement.excluded.recipe_id},
    )
    rows = [
        {"origin_id": origin_id, "recipe_id": recipe_id}
        for origin_id, recipe_id in recipe_ids_by_origin.items()
    ]
    session.connection().execute(upsert, rows)
