"""Copies an imported photo to our storage, because the platforms' image URLs expire."""

import asyncio
import logging
from functools import partial

from dogear.images.errors import ImageTooLargeError, InvalidImageError
from dogear.images.processing import MAX_IMAGE_BYTES
from dogear.images.service import store_image
from dogear.imports.context import ImportContext
from dogear.imports.errors import FailureReason, ImportFailedError
from dogear.imports.fetcher import Download, Fetcher

logger = logging.getLogger(__name__)

COPY_TIMEOUT_SECONDS = 6


def store_download(context: ImportContext, download: Download) -> str:
    return store_image(context.media_directory, context.user_id, download.read_bytes())


async def copy_photo(
    context: ImportContext, fetcher: Fetcher, url: str, deadline: float
) -> str | None:
    """Return the copy's URL, or `url` if no copy was made by `deadline` (event loop time).

    Returns None for a non-public address, which the phone must not request either.
    """
    try:
        async with asyncio.timeout_at(deadline), asyncio.timeout(COPY_TIMEOUT_SECONDS):
            download = await fetcher.download(url, max_bytes=MAX_IMAGE_BYTES)
            return await context.concurrency_limits.decodes.run_in_thread(
                context.user_id, partial(store_download, context, download)
            )
    except (ImportFailedError, InvalidImageError, ImageTooLargeError, OSError) as error:
        logger.info("Photo not copied: %s", type(error).__name__)
        is_refused = (
            isinstance(error, ImportFailedError)
            and error.reason is FailureReason.ADDRESS_NOT_PUBLIC
        )
        return None if is_refused else url
