"""The dev entry points' HTTP transport."""

import gzip
import json
from pathlib import Path

import httpx

from dev.apple_endpoints import APPLE_HOST, AppleEndpoints
from dev.sample_sites.pictures import draw_picture
from dev.sample_sites.sites import answer_request
from dev.settings import DevSettings
from dogear.imports.fetcher import create_public_transport


class SampleSitesTransport(httpx.AsyncBaseTransport):
    """Answers for Apple, the sample sites and saved pages, and passes the rest to the internet."""

    def __init__(self, settings: DevSettings) -> None:
        self.public_transport = None if settings.sample_sites_only else create_public_transport()
        self.apple_endpoints = AppleEndpoints(settings)
        directory = settings.saved_pages_directory
        self.saved_pages = index_saved_pages(directory) if directory else {}

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        if request.url.host == APPLE_HOST:
            return self.apple_endpoints.answer_request(request)
        if response := await answer_request(request):
            return response
        if self.saved_pages:
            return self.answer_from_saved_pages(request)
        if self.public_transport is None:
            raise httpx.ConnectError("SAMPLE_SITES_ONLY is set.", request=request)
        return await self.public_transport.handle_async_request(request)

    def answer_from_saved_pages(self, request: httpx.Request) -> httpx.Response:
        """Any other URL gets a drawn picture, so a saved page's photo is never requested."""
        path = self.saved_pages.get(request.url)
        if path is None:
            return httpx.Response(200, content=draw_picture("market"))
        return httpx.Response(200, html=gzip.decompress(path.read_bytes()).decode(errors="replace"))

    async def aclose(self) -> None:
        if self.public_transport is not None:
            await self.public_transport.aclose()


def index_saved_pages(directory: Path) -> dict[httpx.URL, Path]:
    """Map the `url` in each `<name>.json` to the page in `<name>.html.gz`."""
    return {
        httpx.URL(json.loads(path.read_bytes())["url"]): path.with_suffix(".html.gz")
        for path in directory.glob("*.json")
    }
