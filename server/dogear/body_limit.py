"""The size limit of request bodies. Starlette's own answers in plain text and names no limit."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# Leaves room for a 20 MB image, and for a 10 MB page after JSON escaping.
MAX_BODY_BYTES = 32 * 1024 * 1024
MAX_AUTH_BODY_BYTES = 16 * 1024


class BodyTooLargeError(HTTPException):
    """An HTTPException, because FastAPI turns any other error in body parsing into a 400."""

    def __init__(self, max_bytes: int) -> None:
        super().__init__(413, f"The request body exceeds the limit of {max_bytes:,} bytes.")


class BodyLimitMiddleware:
    """Refuses a body by its Content-Length before reading it, or once it streams past the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = MAX_AUTH_BODY_BYTES if scope["path"].startswith("/auth/") else MAX_BODY_BYTES
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > max_bytes:
                raise BodyTooLargeError(max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyTooLargeError(max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
