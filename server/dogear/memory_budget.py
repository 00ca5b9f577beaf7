import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager


class MemoryBudget:
    """A semaphore whose units are bytes."""

    def __init__(self, total_bytes: int) -> None:
        self._available_bytes = total_bytes
        self._released = asyncio.Event()

    @asynccontextmanager
    async def reserve(self, byte_count: int) -> AsyncIterator[None]:
        """Wait until `byte_count`, which must not exceed `total_bytes`, is available."""
        while byte_count > self._available_bytes:
            self._released.clear()
            await self._released.wait()
        self._available_bytes -= byte_count
        try:
            yield
        finally:
            self._available_bytes += byte_count
            self._released.set()
