"""Bounds the memory that parsed JSON bodies take, each and together.

FastAPI parses a body before it authenticates the request, and 32 MB of `[],` becomes 700 MB.
"""

import re
from contextlib import AsyncExitStack
from itertools import islice
from tempfile import SpooledTemporaryFile

from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dogear.body_limit import KB, MB, BodyTooLargeError, get_body_limit
from dogear.semaphores import KeyedSemaphore, MemoryBudget

# A push of 2,000 recipes has about 110,000.
MAX_TOKEN_COUNT = 500_000
# A string, an opening bracket or a comma. A required closing quote would make the scan quadratic.
JSON_TOKEN = re.compile(rb'"(?:[^"\\]++|\\.)*+"?|[\[{,]', re.DOTALL)

SMALL_BODY_BYTES = 64 * KB
MEMORY_BUDGET_BYTES = 512 * MB
# Two of the largest bodies leave room in the budget for another client's push.
MAX_LARGE_BODIES_PER_CLIENT = 2


def estimate_parsed_bytes(body_bytes: int) -> int:
    """Count the body, its text at 4 bytes a character, and an object for every other byte."""
    return 5 * body_bytes + 100 * min(body_bytes // 2, MAX_TOKEN_COUNT)


def check_token_count(body: bytes) -> None:
    # Each token starts with one of these bytes, and counting them is much faster than the scan.
    if sum(map(body.count, b'"[{,')) <= MAX_TOKEN_COUNT:
        return
    # `json.loads` would also accept UTF-16 and UTF-32, in which JSON_TOKEN misreads escapes.
    if b"\x00" in body:
        raise HTTPException(400, "The request body must be UTF-8 without NUL.")
    if any(islice(JSON_TOKEN.finditer(body), MAX_TOKEN_COUNT, None)):
        raise BodyTooLargeError(f"{MAX_TOKEN_COUNT} JSON tokens")


class JsonLimitMiddleware:
    """Keeps a large body on disk until it is complete and the process has memory to parse it."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.memory_budget = MemoryBudget(MEMORY_BUDGET_BYTES)
        self.client_semaphore = KeyedSemaphore(MAX_LARGE_BODIES_PER_CLIENT)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or not get_body_limit(scope["path"]).is_json:
            await self.app(scope, receive, send)
            return

        is_body_read = False

        async def receive_whole_body() -> Message:
            nonlocal is_body_read
            if is_body_read:
                return await receive()
            is_body_read = True
            body = await self.read_body(Request(scope, receive), reservations)
            check_token_count(body)
            return {"type": "http.request", "body": body}

        async with AsyncExitStack() as reservations:
            await self.app(scope, receive_whole_body, send)

    async def read_body(self, request: Request, reservations: AsyncExitStack) -> bytes:
        with SpooledTemporaryFile(SMALL_BODY_BYTES) as file:
            async for chunk in request.stream():
                file.write(chunk)
            if file.tell() > SMALL_BODY_BYTES:
                # The user is not known yet, so the token identifies the client.
                token = request.headers.get("authorization")
                await reservations.enter_async_context(self.client_semaphore.get_semaphore(token))
                reservation = self.memory_budget.reserve(estimate_parsed_bytes(file.tell()))
                await reservations.enter_async_context(reservation)
            file.seek(0)
            return file.read()
