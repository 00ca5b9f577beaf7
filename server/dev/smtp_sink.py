"""An SMTP server on loopback that keeps the last message of each recipient in memory."""

import asyncio
import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session


class SmtpSink:
    def __init__(self) -> None:
        self.last_messages: dict[str, EmailMessage] = {}

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for recipient in envelope.rcpt_tos:
            self.last_messages[recipient] = message
        return "250 OK"

    def find_sign_in_code(self, email: str) -> str | None:
        message = self.last_messages.get(email)
        match = re.search(r"\d{6}", message["Subject"]) if message else None
        return match.group() if match else None

    @asynccontextmanager
    async def listen(self, port: int) -> AsyncIterator[int]:
        """Accept mail on `port`, or on a free port if it is 0, and yield the bound port."""
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
        )
        async with server:
            yield server.sockets[0].getsockname()[1]
