"""Image files under `<media_directory>/<user id>/`. No database row describes them."""

import os
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import Literal
from uuid import UUID

from dogear.images.processing import Renditions
from dogear.media import get_user_directory

ImageSize = Literal["display", "thumbnail"]

IMAGE_GLOB = "????????-????-????-????-????????????.*.jpg"
PARTIAL_SUFFIX = ".partial"
MAX_CONCURRENT_FLUSHES = 8


def get_image_path(media_directory: Path, user_id: UUID, image_id: UUID, size: ImageSize) -> Path:
    return get_user_directory(media_directory, user_id) / f"{image_id}.{size}.jpg"


def list_image_files(media_directory: Path, user_id: UUID) -> list[tuple[UUID | None, Path]]:
    """Return each file with its image id, which is None for the remains of an interrupted write."""
    user_directory = get_user_directory(media_directory, user_id)
    return [
        *((UUID(path.name.partition(".")[0]), path) for path in user_directory.glob(IMAGE_GLOB)),
        *((None, path) for path in user_directory.glob(f"*{PARTIAL_SUFFIX}")),
    ]


class ImageBatch:
    """Images that become durable together, which takes far fewer disk flushes than one by one."""

    def __init__(self, media_directory: Path, user_id: UUID) -> None:
        self.media_directory = media_directory
        self.user_id = user_id
        self.user_directory = get_user_directory(media_directory, user_id)
        self.partial_paths: dict[tuple[UUID, ImageSize], Path] = {}

    def add_image(self, image_id: UUID, renditions: Renditions) -> None:
        """Write the files under temporary names. The image exists only after `commit`."""
        self.user_directory.mkdir(parents=True, exist_ok=True)
        self.partial_paths[image_id, "thumbnail"] = self._write_partial_file(renditions.thumbnail)
        self.partial_paths[image_id, "display"] = self._write_partial_file(renditions.display)

    def commit(self) -> None:
        """Return once all files are durable. A display file comes last and marks completion."""
        if not self.partial_paths:
            return
        # The file system merges concurrent flushes.
        with ThreadPoolExecutor(MAX_CONCURRENT_FLUSHES) as executor:
            list(executor.map(_flush_path, [self.media_directory, *self.partial_paths.values()]))
        self._rename_files("thumbnail")
        self._rename_files("display")
        self.partial_paths.clear()

    def _write_partial_file(self, content: bytes) -> Path:
        with NamedTemporaryFile(
            dir=self.user_directory, suffix=PARTIAL_SUFFIX, delete=False
        ) as file:
            file.write(content)
        return Path(file.name)

    def _rename_files(self, size: ImageSize) -> None:
        for (image_id, rendition_size), path in self.partial_paths.items():
            if rendition_size == size:
                path.replace(get_image_path(self.media_directory, self.user_id, image_id, size))
        _flush_path(self.user_directory)


def _flush_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
