"""Semaphores that queue on the event loop, where a waiting request holds no thread."""

import asyncio
from collections.abc import AsyncIterator, Callable, Hashable
from contextlib import AsyncExitStack, asynccontextmanager
from typing import TypeVar
from weakref import WeakValueDictionary

ResultT = TypeVar("ResultT")


class KeyedSemaphore:
    """A semaphore of `slot_count` for each key, kept only while it is held or awaited."""

    def __init__(self, slot_count: int) -> None:
        self._slot_count = slot_count
        self._semaphores: WeakValueDictionary[Hashable, asyncio.Semaphore] = WeakValueDictionary()

    def get_semaphore(self, key: Hashable) -> asyncio.Semaphore:
        return self._semaphores.setdefault(key, asyncio.Semaphore(self._slot_count))


class FairSemaphore:
    """A semaphore of which one key holds or awaits at most half, so it cannot starve the others."""

    def __init__(self, slot_count: int) -> None:
        self._semaphore = asyncio.Semaphore(slot_count)
        self._key_semaphore = KeyedSemaphore(max(1, slot_count // 2))

    @asynccontextmanager
    async def acquire(self, key: Hashable) -> AsyncIterator[None]:
        async with self._key_semaphore.get_semaphore(key), self._semaphore:
            yield

    async def run_in_thread(self, key: Hashable, function: Callable[[], ResultT]) -> ResultT:
        """A thread cannot be cancelled, so it keeps its slot even after the caller's timeout."""
        slot = AsyncExitStack()
        await slot.enter_async_context(self.acquire(key))

        async def run_and_release() -> ResultT:
            async with slot:
                return await asyncio.to_thread(function)

        return await asyncio.shield(run_and_release())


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
