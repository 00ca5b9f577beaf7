from contextlib import suppress
from dataclasses import dataclass
from uuid import uuid4

from dogear.archives.errors import EntryFailedError
from dogear.archives.reader import PhotoLoader
from dogear.images.errors import ImageTooLargeError, InvalidImageError
from dogear.images.processing import create_renditions
from dogear.images.service import format_image_url
from dogear.images.storage import ImageBatch

MAX_PHOTO_ATTEMPTS = 3


@dataclass(frozen=True)
class PhotoImporter:
    images: ImageBatch

    def import_photo(self, loaders: list[PhotoLoader], image_url: str | None) -> str | None:
        """Add the first photo that decodes to `images` and return its URL.

        Failing that, return `image_url` if it is a third party's. A relative one would name an
        image of the account that was exported.
        """
        for load_photo in loaders[:MAX_PHOTO_ATTEMPTS]:
            with suppress(EntryFailedError, InvalidImageError, ImageTooLargeError):
                image_id = uuid4()
                self.images.add_image(image_id, create_renditions(load_photo()))
                return format_image_url(image_id)
        return None if image_url is None or image_url.startswith("/") else image_url
