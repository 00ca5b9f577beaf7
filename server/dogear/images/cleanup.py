"""Removes images that no record has referred to for 30 days.

A file's modification time is the last time that it was written or seen to be referenced.
"""

import os
from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.orm import Session, sessionmaker

from dogear.account.models import User
from dogear.images.service import format_image_url
from dogear.images.storage import list_image_files
from dogear.sync.models import Cookbook, PendingImport, Recipe, RecordConflict

RETENTION_PERIOD = timedelta(days=30)


def remove_unreferenced_images(
    session_factory: sessionmaker[Session], media_directory: Path, now: datetime
) -> None:
    with session_factory() as session:
        user_ids = session.scalars(select(User.id)).all()
    for user_id in user_ids:
        # Account erasure can remove a user's directory during the sweep.
        with suppress(FileNotFoundError):
            _sweep_user_directory(session_factory, media_directory, user_id, now)


def _sweep_user_directory(
    session_factory: sessionmaker[Session], media_directory: Path, user_id: UUID, now: datetime
) -> None:
    image_files = list_image_files(media_directory, user_id)
    if not image_files:
        return
    with session_factory() as session:
        referenced_urls = _read_referenced_urls(session, user_id)
    expiry_timestamp = (now - RETENTION_PERIOD).timestamp()
    for image_id, path in image_files:
        if image_id and format_image_url(image_id) in referenced_urls:
            os.utime(path, (now.timestamp(), now.timestamp()))
        elif path.stat().st_mtime < expiry_timestamp:
            path.unlink()


def _read_referenced_urls(session: Session, user_id: UUID) -> set[str | None]:
    """Include deleted records and conflict versions, since both can be restored."""
    statement = union(
        select(Recipe.image_url).filter_by(user_id=user_id),
        select(Cookbook.cover_url).filter_by(user_id=user_id),
        select(PendingImport.draft["imageUrl"].astext).where(PendingImport.user_id == user_id),
        *(
            select(RecordConflict.losing_version[json_path].astext).where(
                RecordConflict.user_id == user_id
            )
            for json_path in (("imageUrl",), ("coverUrl",), ("draft", "imageUrl"))
        ),
    )
    return set(session.scalars(statement))
