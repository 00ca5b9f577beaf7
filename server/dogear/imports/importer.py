"""Runs one import from its request to its result, within the time limit."""

import asyncio
import logging
import math
from collections.abc import Callable
from contextlib import closing
from dataclasses import replace
from functools import partial

import httpx
from anyio import CapacityLimiter, to_process

from dogear.imports import limits
from dogear.imports.context import ImportContext, ParserRunner
from dogear.imports.errors import FailureReason, ImportFailedError
from dogear.imports.extracted_recipe import ExtractedRecipe
from dogear.imports.fetcher import Download, Fetcher
from dogear.imports.links import (
    classify_url,
    find_page_links,
    is_post_url,
    list_post_fetch_urls,
    validate_url,
)
from dogear.imports.parsers import parse_page, parse_text
from dogear.imports.photos import copy_photo
from dogear.imports.result import build_result
from dogear.imports.schemas import ImportRequest, ImportResult

logger = logging.getLogger(__name__)

MAX_CAPTION_LINKS = 2


async def run_in_process(parser: Callable[[], ExtractedRecipe]) -> ExtractedRecipe:
    """Unlike a thread, a process leaves the GIL to other requests and is killed on timeout."""
    # ConcurrencyLimits bounds the processes. Under anyio's limit one user could hold them all.
    return await to_process.run_sync(parser, cancellable=True, limiter=CapacityLimiter(math.inf))


async def preload_parsers(run_parser: ParserRunner) -> None:
    """Start a parser process and load its modules, which would otherwise delay the first import."""
    await run_parser(partial(parse_page, "<p>1 cup flour</p>", "https://example.com/"))


async def run_import(context: ImportContext, request: ImportRequest) -> ImportResult:
    with closing(Fetcher(context.transport)) as fetcher:
        return await import_source(context, fetcher, request)


async def import_source(
    context: ImportContext, fetcher: Fetcher, request: ImportRequest
) -> ImportResult:
    deadline = asyncio.get_running_loop().time() + limits.IMPORT_TIMEOUT_SECONDS
    reader = SourceReader(context, fetcher)
    error = None
    try:
        async with asyncio.timeout_at(deadline):
            await reader.read_request(request)
    except ImportFailedError as failure:
        error = failure
    except TimeoutError:
        message = f"The import exceeded {limits.IMPORT_TIMEOUT_SECONDS} seconds."
        error = ImportFailedError(FailureReason.TIMED_OUT, message)

    recipe = reader.recipe
    if recipe.image_url:
        image_url = await copy_photo(context, fetcher, recipe.image_url, deadline)
        recipe = replace(recipe, image_url=image_url)
    return build_result(recipe, reader.get_source_url(error), error)


class SourceReader:
    """Keeps what it has learnt so far, which a failed import still returns."""

    def __init__(self, context: ImportContext, fetcher: Fetcher) -> None:
        self.context = context
        self.fetcher = fetcher
        self.requested_url: str | None = None
        self.resolved_url: str | None = None
        self.recipe = ExtractedRecipe()

    def get_source_url(self, error: ImportFailedError | None) -> str | None:
        """A redirect that leads to no recipe, such as to a home page, does not replace the link."""
        is_blocked = error is not None and error.reason is FailureReason.BLOCKED
        is_post = self.resolved_url is not None and is_post_url(self.resolved_url)
        is_target_useful = is_blocked or is_post or not self.recipe.is_empty
        return self.resolved_url if is_target_useful else self.requested_url

    async def read_request(self, request: ImportRequest) -> None:
        url = (request.url or "").strip()
        if request.url is not None:
            validate_url(url)
            self.requested_url = self.resolved_url = url
        check_size(request)

        if (text := request.text) is not None:
            self.recipe = await self.run_parser(parse_text, lambda: text)
        elif (html := request.html) is not None:
            self.recipe = await self.run_parser(parse_page, lambda: html, url)
        else:
            self.recipe = await self.read_link(url)

        is_caption = request.text is not None or classify_url(self.resolved_url or url) != "web"
        if self.recipe.is_empty and is_caption:
            await self.read_linked_page()

    async def read_link(self, url: str) -> ExtractedRecipe:
        if is_post_url(url):
            return await self.read_post(url)
        outcome = await self.fetcher.follow_redirects(url, self.record_redirect)
        if isinstance(outcome, str):
            return await self.read_post(outcome)
        return await self.parse_download(outcome)

    def record_redirect(self, target_url: str) -> bool:
        """Return whether to follow the redirect. A post is read through its own pages instead."""
        is_login_wall = "/login" in httpx.URL(target_url).path
        if is_login_wall:
            raise ImportFailedError(FailureReason.BLOCKED, "The link redirects to a login page.")
        self.resolved_url = target_url
        return not is_post_url(target_url)

    async def read_post(self, url: str) -> ExtractedRecipe:
        """If every page of the post fails, raises the failure of the first."""
        errors: list[ImportFailedError] = []
        for fetch_url in list_post_fetch_urls(url):
            try:
                download = await self.fetcher.download(fetch_url)
                return await self.run_parser(parse_page, download.decode_text, url)
            except ImportFailedError as error:
                if error.reason is FailureReason.PRIVATE_OR_REMOVED and not errors:
                    raise
                errors.append(error)
        raise errors[0]

    async def read_linked_page(self) -> None:
        """Import the first page with a recipe that the caption links to."""
        caption = self.recipe
        for url in find_page_links(caption.notes or "")[:MAX_CAPTION_LINKS]:
            try:
                page = await self.parse_download(await self.fetcher.download(url))
            except ImportFailedError as error:
                logger.info("Linked page not imported: %s", error.reason)
                continue
            if not page.is_empty:
                notes = "\n\n".join(filter(None, [page.notes, caption.notes]))
                self.recipe = replace(
                    page, image_url=page.image_url or caption.image_url, notes=notes
                )
                self.resolved_url = self.resolved_url or url
                return

    async def parse_download(self, download: Download) -> ExtractedRecipe:
        return await self.run_parser(parse_page, download.decode_text, download.url)

    async def run_parser(
        self,
        parser: Callable[..., ExtractedRecipe],
        read_source: Callable[[], str],
        *arguments: str,
    ) -> ExtractedRecipe:
        """Call `read_source` only once a parser is free, so a waiting import holds no page."""
        async with self.context.concurrency_limits.parsers.acquire(self.context.user_id):
            return await self.context.run_parser(partial(parser, read_source(), *arguments))


def check_size(request: ImportRequest) -> None:
    if len(request.text or "") > limits.MAX_TEXT_LENGTH:
        message = f"text exceeds the limit of {limits.MAX_TEXT_LENGTH} characters."
        raise ImportFailedError(FailureReason.TOO_LARGE, message)
    if len((request.html or "").encode()) > limits.MAX_PAGE_BYTES:
        message = f"html exceeds the limit of {limits.MAX_PAGE_BYTES // 2**20} MB."
        raise ImportFailedError(FailureReason.TOO_LARGE, message)
