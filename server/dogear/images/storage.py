"""Image files under `<media_directory>/<user id>/`. No database row describes them."""

import os
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Literal
from uuid import UUID

from dogear.images.processing import Renditions
from dogear.media import get_user_directory

ImageSize = Literal["display", "thumbnail"]

IMAGE_GLOB = "????????-????-????-????-????????????.*.jpg"
PARTIAL_SUFFIX = ".partial"


def get_image_path(media_directory: Path, user_id: UUID, image_id: UUID, size: ImageSize) -> Path:
    return get_user_directory(media_directory, user_id) / f"{image_id}.{size}.jpg"


def list_image_files(media_directory: Path, user_id: UUID) -> list[tuple[UUID | None, Path]]:
    """Return each file with its image id, which is None for the remains of an interrupted write."""
    user_directory = get_user_directory(media_directory, user_id)
    return [
        *((UUID(path.name.partition(".")[0]), path) for path in user_directory.glob(IMAGE_GLOB)),
        *((None, path) for path in user_directory.glob(f"*{PARTIAL_SUFFIX}")),
    ]


def write_renditions(
    media_directory: Path, user_id: UUID, image_id: UUID, renditions: Renditions
) -> None:
    """Return once both files are durable. The display file comes last and marks completion."""
    thumbnail_path = get_image_path(media_directory, user_id, image_id, "thumbnail")
    display_path = get_image_path(media_directory, user_id, image_id, "display")
    user_directory = display_path.parent
    user_directory.mkdir(parents=True, exist_ok=True)
    _sync_directory(media_directory)
    _write_atomically(thumbnail_path, renditions.thumbnail)
    _write_atomically(display_path, renditions.display)


def _write_atomically(path: Path, content: bytes) -> None:
    with NamedTemporaryFile(dir=path.parent, suffix=PARTIAL_SUFFIX, delete=False) as temporary_file:
        temporary_file.write(content)
        temporary_file.flush()
        os.fsync(temporary_file.fileno())
    os.replace(temporary_file.name, path)
    _sync_directory(path.parent)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
