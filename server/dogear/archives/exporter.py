"""Writes a user's collection to a ZIP, from one snapshot and a batch of recipes at a time."""

import json
from collections import defaultdict
from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from sqlalchemy import select
from sqlalchemy.orm import Session

from dogear.archives.bundle import RecipeBundle
from dogear.archives.collection import read_bundles
from dogear.archives.files import get_archive_path
from dogear.archives.formats import dogear
from dogear.archives.leases import Lease
from dogear.images.storage import get_image_path
from dogear.sync.models import Cookbook, CookbookEntry, Recipe
from dogear.sync.records import CookbookRecord
from dogear.sync.store import read_records

BATCH_SIZE = 100


class ExportWriter:
    def __init__(self, zip_file: ZipFile, media_directory: Path, user_id: UUID) -> None:
        self.zip_file = zip_file
        self.media_directory = media_directory
        self.user_id = user_id
        self.written_image_ids: set[UUID] = set()

    def write_photo(self, image_url: str | None) -> str | None:
        """Return `image_url`, or None if it names a photo that no device has uploaded yet."""
        image_id = dogear.parse_image_id(image_url)
        if image_id and image_id not in self.written_image_ids:
            path = get_image_path(self.media_directory, self.user_id, image_id, "display")
            if not path.exists():
                return None
            self.zip_file.write(path, dogear.format_photo_name(image_id), ZIP_STORED)
            self.written_image_ids.add(image_id)
        return image_url

    def write_recipe(self, bundle: RecipeBundle) -> None:
        bundle.recipe.image_url = self.write_photo(bundle.recipe.image_url)
        content = json.dumps(dogear.create_recipe_document(bundle), ensure_ascii=False, indent=2)
        self.zip_file.writestr(dogear.format_recipe_name(bundle.recipe), content)

    def write_manifest(self, cookbooks: list[dogear.ArchivedCookbook]) -> None:
        for archived in cookbooks:
            archived.cookbook.cover_url = self.write_photo(archived.cookbook.cover_url)
        manifest = dogear.Manifest(exported_at=datetime.now(UTC), cookbooks=cookbooks)
        content = manifest.model_dump_json(indent=2, exclude_none=True)
        self.zip_file.writestr(dogear.MANIFEST_NAME, content)


def write_export(lease: Lease, media_directory: Path) -> None:
    """The file gets its final name only when it is complete, so a retry starts again."""
    job = lease.job
    path = get_archive_path(media_directory, job.user_id, job.id)
    partial_path = path.with_name(f"{job.lease_id}.partial")
    path.parent.mkdir(parents=True, exist_ok=True)
    try:
        with ZipFile(partial_path, "w", ZIP_DEFLATED) as zip_file:
            write_collection(lease, ExportWriter(zip_file, media_directory, job.user_id))
        with lease.update_job():
            partial_path.replace(path)
    finally:
        partial_path.unlink(missing_ok=True)


def write_collection(lease: Lease, writer: ExportWriter) -> None:
    user_id = lease.job.user_id
    query = select(Recipe.id).filter_by(user_id=user_id, deleted_at=None)
    with lease.session_factory() as session:
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        recipe_ids = session.scalars(query.order_by(Recipe.created_at)).all()
        writer.write_manifest(read_cookbooks(session, user_id, set(recipe_ids)))
        for offset in range(0, len(recipe_ids), BATCH_SIZE):
            record_progress(lease, offset, len(recipe_ids))
            for bundle in read_bundles(session, user_id, recipe_ids[offset : offset + BATCH_SIZE]):
                writer.write_recipe(bundle)
    record_progress(lease, len(recipe_ids), len(recipe_ids))


def record_progress(lease: Lease, processed_count: int, total_count: int) -> None:
    with lease.update_job() as (_, job):
        job.processed_count, job.total_count = processed_count, total_count


def read_cookbooks(
    session: Session, user_id: UUID, recipe_ids: set[UUID]
) -> list[dogear.ArchivedCookbook]:
    query = (
        select(CookbookEntry.cookbook_id, CookbookEntry.recipe_id)
        .filter_by(user_id=user_id, deleted_at=None)
        .order_by(CookbookEntry.position, CookbookEntry.recipe_id)
    )
    recipe_ids_by_cookbook = defaultdict(list)
    for cookbook_id, recipe_id in session.execute(query):
        if recipe_id in recipe_ids:
            recipe_ids_by_cookbook[cookbook_id].append(recipe_id)
    cookbooks = read_records(session, user_id, CookbookRecord, Cookbook.deleted_at.is_(None))
    return [
        dogear.ArchivedCookbook(cookbook=cookbook, recipe_ids=recipe_ids_by_cookbook[cookbook.id])
        for cookbook in sorted(cookbooks, key=lambda cookbook: cookbook.created_at)
    ]
