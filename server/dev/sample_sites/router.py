"""Lets the browser preview, which cannot read other origins, fetch a page as a phone would."""

import asyncio
from contextlib import closing

from fastapi import APIRouter

from dogear.dependencies import HttpTransport
from dogear.errors import ApiError
from dogear.imports.errors import ImportFailedError
from dogear.imports.fetcher import Fetcher
from dogear.imports.limits import IMPORT_TIMEOUT_SECONDS

PHONE_USER_AGENT = "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Mobile Safari/604.1"

router = APIRouter(prefix="/dev", tags=["dev"])


class PageUnavailableError(ApiError):
    status_code = 502
    code = "page_unavailable"


@router.get("/page")
async def fetch_page(url: str, transport: HttpTransport) -> dict[str, str]:
    with closing(Fetcher(transport)) as fetcher:
        fetcher.client.headers["User-Agent"] = PHONE_USER_AGENT
        try:
            download = await asyncio.wait_for(fetcher.download(url), IMPORT_TIMEOUT_SECONDS)
        except (ImportFailedError, TimeoutError) as error:
            raise PageUnavailableError(f"url could not be fetched: {error!r}") from error
        return {"url": download.url, "html": download.decode_text()}
