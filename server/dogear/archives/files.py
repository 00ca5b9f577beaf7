"""Archive files, under `<media_directory>/<user id>/archives/` and named after their job."""

from collections.abc import AsyncIterator
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID

import anyio

from dogear.media import get_user_directory

DIRECTORY_NAME = "archives"


def get_archive_path(media_directory: Path, user_id: UUID, job_id: UUID) -> Path:
    return get_user_directory(media_directory, user_id) / DIRECTORY_NAME / f"{job_id}.zip"


async def write_upload(path: Path, chunks: AsyncIterator[bytes]) -> None:
    await anyio.Path(path.parent).mkdir(parents=True, exist_ok=True)
    async with await anyio.open_file(path, "wb") as file:
        async for chunk in chunks:
            await file.write(chunk)


def remove_files_before(media_directory: Path, expiry_time: datetime) -> None:
    """Also removes the files that a killed process left without a job."""
    for path in media_directory.glob(f"*/{DIRECTORY_NAME}/*"):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < expiry_time.timestamp():
                path.unlink()
