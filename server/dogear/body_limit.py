"""The size limit of request bodies. FastAPI's `max_body_size` answers without naming the limit."""

from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

KB = 1024
MB = 1024 * KB
GB = 1024 * MB


@dataclass(frozen=True)
class BodyLimit:
    max_bytes: int
    description: str
    is_json: bool = True


# Leaves room for a 10 MB page after JSON escaping.
DEFAULT_BODY_LIMIT = BodyLimit(32 * MB, "32 MB")

# Keyed by the first path segment.
BODY_LIMITS = {
    # Only the upload reads its body, which it streams to disk.
    "archives": BodyLimit(4 * GB, "4 GB", is_json=False),
    "auth": BodyLimit(16 * KB, "16 KB"),
    # The allowance is for multipart framing; the route checks the file's exact size.
    "images": BodyLimit(20 * MB + 64 * KB, "20 MB", is_json=False),
}


def get_body_limit(path: str) -> BodyLimit:
    first_segment = path.removeprefix("/").partition("/")[0]
    return BODY_LIMITS.get(first_segment, DEFAULT_BODY_LIMIT)


class BodyTooLargeError(HTTPException):
    """An HTTPException, because FastAPI turns any other error in body parsing into a 400."""

    def __init__(self, limit_description: str) -> None:
        super().__init__(413, f"The request body exceeds the limit of {limit_description}.")


class BodyLimitMiddleware:
    """Refuses a body by its Content-Length before reading it, or once it streams past the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit = get_body_limit(scope["path"])
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > limit.max_bytes:
                raise BodyTooLargeError(limit.description)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit.max_bytes:
                raise BodyTooLargeError(limit.description)
            return message

        await self.app(scope, receive_within_limit, send)
