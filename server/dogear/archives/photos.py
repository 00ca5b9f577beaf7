from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from dogear.archives.errors import EntryFailedError
from dogear.archives.reader import PhotoLoader
from dogear.images.errors import ImageTooLargeError, InvalidImageError
from dogear.images.service import store_image

MAX_PHOTO_ATTEMPTS = 3


@dataclass(frozen=True)
class PhotoImporter:
    media_directory: Path
    user_id: UUID

    def import_photo(self, loaders: list[PhotoLoader], image_url: str | None) -> str | None:
        """Store the first photo that decodes and return its URL.

        Failing that, return `image_url` if it is a third party's. A relative one would name an
        image of the account that was exported.
        """
        for load_photo in loaders[:MAX_PHOTO_ATTEMPTS]:
            with suppress(EntryFailedError, InvalidImageError, ImageTooLargeError):
                return store_image(self.media_directory, self.user_id, load_photo())
        return None if image_url is None or image_url.startswith("/") else image_url
