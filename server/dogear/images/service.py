from collections.abc import Iterable
from pathlib import Path
from uuid import UUID, uuid4

from dogear.errors import NotFoundError
from dogear.images.processing import create_renditions
from dogear.images.storage import ImageBatch, ImageSize, get_image_path

IMAGE_URL_PREFIX = "/images/"


def format_image_url(image_id: UUID) -> str:
    return f"{IMAGE_URL_PREFIX}{image_id}"


def store_image(
    media_directory: Path, user_id: UUID, content: bytes, image_id: UUID | None = None
) -> str:
    """Store `content` for `user_id` and return its relative URL. Blocks on CPU and disk.

    An image is immutable: if `image_id` is already stored, `content` is ignored.
    Raises ImageTooLargeError or InvalidImageError.
    """
    image_id = image_id or uuid4()
    if not get_image_path(media_directory, user_id, image_id, "display").exists():
        batch = ImageBatch(media_directory, user_id)
        batch.add_image(image_id, create_renditions(content))
        batch.commit()
    return format_image_url(image_id)


def find_image(media_directory: Path, user_id: UUID, image_id: UUID, size: ImageSize) -> Path:
    """Raise NotFoundError if `image_id` does not exist or belongs to another user."""
    path = get_image_path(media_directory, user_id, image_id, size)
    if not path.exists():
        raise NotFoundError(f"Image {image_id} does not exist.")
    return path


def find_missing_images(
    media_directory: Path, user_id: UUID, image_urls: Iterable[str]
) -> list[str]:
    """Return those of `image_urls` that address this API and have no file."""
    missing_urls = []
    for image_url in dict.fromkeys(image_urls):
        if image_url.startswith(IMAGE_URL_PREFIX):
            image_id = UUID(image_url.removeprefix(IMAGE_URL_PREFIX))
            if not get_image_path(media_directory, user_id, image_id, "display").exists():
                missing_urls.append(image_url)
    return missing_urls
