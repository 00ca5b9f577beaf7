"""Fetches URLs that users supplied, within the address, redirect and size limits."""

from collections.abc import AsyncIterator, Callable
from contextlib import ExitStack
from dataclasses import dataclass
from tempfile import SpooledTemporaryFile
from typing import IO

import httpx
from ssrfguard import Policy, Resolver, SSRFGuardError
from ssrfguard.httpx import AsyncSafeTransport
from w3lib.encoding import html_to_unicode

from dogear.imports.errors import FailureReason, ImportFailedError
from dogear.imports.limits import MAX_PAGE_BYTES, MAX_REDIRECTS
from dogear.imports.links import resolve_reference

REQUEST_HEADERS = {
    "User-Agent": "Mozilla/5.0 (compatible; Dogear/1.0; recipe import on a user's request)",
    "Accept": "text/html,application/xhtml+xml,image/webp,*/*;q=0.8",
    "Accept-Encoding": "gzip, deflate",
    "Accept-Language": "en,*;q=0.5",
}
# httpx inflates a whole chunk at once. One layer of these encodings expands it at most 1,032 times.
MAX_CHUNK_BYTES = 2_048
# A larger body waits on disk until a parser or a decoder is free.
MAX_BUFFERED_BYTES = 64 * 1024
ACCEPTED_CONTENT_ENCODINGS = {"", "identity", "gzip", "deflate"}
CHALLENGE_HEADERS = ("cf-mitigated", "x-amzn-waf-action")


def create_public_transport(
    policy: Policy | None = None, resolver: Resolver | None = None
) -> httpx.AsyncBaseTransport:
    """Return a transport that connects only to public addresses, on ports 80 and 443."""
    return AsyncSafeTransport(
        policy=policy or Policy(),
        resolver=resolver,
        trust_env=False,
        # Without a cap, imports that wait on a slow site do not delay the others.
        limits=httpx.Limits(max_connections=None, max_keepalive_connections=0),
    )


@dataclass(frozen=True)
class Download:
    url: str
    # Open until the fetcher is closed.
    file: IO[bytes]
    content_type: str

    def read_bytes(self) -> bytes:
        self.file.seek(0)
        return self.file.read()

    def decode_text(self) -> str:
        """Decode the body as a browser would."""
        _, text = html_to_unicode(self.content_type, self.read_bytes(), url=self.url)
        return text


class Fetcher:
    """Serves one import, so cookies are never shared between users. The caller sets the timeout."""

    def __init__(self, transport: httpx.AsyncBaseTransport) -> None:
        # The client is never closed: that would close `transport`, which the process shares.
        self.client = httpx.AsyncClient(
            transport=transport, headers=REQUEST_HEADERS, timeout=None, trust_env=False
        )
        self.files = ExitStack()

    def close(self) -> None:
        """Remove the files of all downloads."""
        self.files.close()

    async def download(self, url: str, max_bytes: int = MAX_PAGE_BYTES) -> Download:
        outcome = await self.follow_redirects(url, max_bytes=max_bytes)
        assert isinstance(outcome, Download)  # Only `should_follow` can stop at a redirect.
        return outcome

    async def follow_redirects(
        self,
        url: str,
        should_follow: Callable[[str], bool] = lambda _: True,
        max_bytes: int = MAX_PAGE_BYTES,
    ) -> Download | str:
        """Return the final body, or the first redirect target that `should_follow` declines.

        httpx does not follow them itself because it would read their bodies without a size limit.
        """
        for _ in range(MAX_REDIRECTS + 1):
            outcome = await self.send_request(url, max_bytes)
            if isinstance(outcome, Download) or not should_follow(outcome):
                return outcome
            url = outcome
        message = f"The link has more than {MAX_REDIRECTS} redirects."
        raise ImportFailedError(FailureReason.UNREACHABLE, message)

    async def send_request(self, url: str, max_bytes: int) -> Download | str:
        """Return the response's body, or the URL to which it redirects."""
        try:
            async with self.client.stream("GET", url) as response:
                if response.has_redirect_location:
                    return get_redirect_url(response)
                check_response(response)
                file = self.files.enter_context(SpooledTemporaryFile(MAX_BUFFERED_BYTES))  # noqa: SIM115
                await copy_body(response, file, max_bytes)
                return Download(url, file, response.headers.get("content-type", ""))
        except SSRFGuardError as error:
            message = "The host must be a public address, on port 80 or 443."
            raise ImportFailedError(FailureReason.ADDRESS_NOT_PUBLIC, message) from error
        except (httpx.HTTPError, httpx.InvalidURL, OSError, ValueError) as error:
            message = f"The request failed with {type(error).__name__}."
            raise ImportFailedError(FailureReason.UNREACHABLE, message) from error


def get_redirect_url(response: httpx.Response) -> str:
    url = resolve_reference(str(response.url), response.headers["location"])
    if url is None:
        message = "The link redirects to a URL that is not http or https."
        raise ImportFailedError(FailureReason.INVALID_URL, message)
    return url


def check_response(response: httpx.Response) -> None:
    message = f"The site answered with status {response.status_code}."
    if response.status_code in (404, 410):
        raise ImportFailedError(FailureReason.PRIVATE_OR_REMOVED, message)
    if response.is_client_error or any(name in response.headers for name in CHALLENGE_HEADERS):
        raise ImportFailedError(FailureReason.BLOCKED, message)
    if not response.is_success:
        raise ImportFailedError(FailureReason.UNREACHABLE, message)
    if response.headers.get("content-encoding", "").lower() not in ACCEPTED_CONTENT_ENCODINGS:
        message = "The site answered with a Content-Encoding that was not requested."
        raise ImportFailedError(FailureReason.UNREACHABLE, message)


class SmallChunkStream(httpx.AsyncByteStream):
    def __init__(self, stream: httpx.AsyncByteStream) -> None:
        self.stream = stream

    async def __aiter__(self) -> AsyncIterator[bytes]:
        async for chunk in self.stream:
            for start in range(0, len(chunk), MAX_CHUNK_BYTES):
                yield chunk[start : start + MAX_CHUNK_BYTES]

    async def aclose(self) -> None:
        await self.stream.aclose()


async def copy_body(response: httpx.Response, file: IO[bytes], max_bytes: int) -> None:
    assert isinstance(response.stream, httpx.AsyncByteStream)
    response.stream = SmallChunkStream(response.stream)
    async for chunk in response.aiter_bytes():
        if file.tell() + len(chunk) > max_bytes:
            message = f"The response exceeds the limit of {max_bytes // 2**20} MB."
            raise ImportFailedError(FailureReason.TOO_LARGE, message)
        file.write(chunk)
