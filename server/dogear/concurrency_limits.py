"""How much CPU-bound work one process runs at once. A user gets at most half of each limit."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request

from dogear.auth.dependencies import CurrentUser
from dogear.semaphores import FairSemaphore

MAX_CONCURRENT_DECODES = 4
MAX_CONCURRENT_PARSERS = 4
MAX_CONCURRENT_ESTIMATES = 4


class ConcurrencyLimits:
    """The semaphores of one event loop, keyed by user id."""

    def __init__(self) -> None:
        self.decodes = FairSemaphore(MAX_CONCURRENT_DECODES)
        self.parsers = FairSemaphore(MAX_CONCURRENT_PARSERS)
        self.estimates = FairSemaphore(MAX_CONCURRENT_ESTIMATES)


async def get_concurrency_limits(request: Request) -> ConcurrencyLimits:
    concurrency_limits: ConcurrencyLimits = request.app.state.concurrency_limits
    return concurrency_limits


AppConcurrencyLimits = Annotated[ConcurrencyLimits, Depends(get_concurrency_limits)]


async def limit_concurrent_decodes(
    user: CurrentUser, concurrency_limits: AppConcurrencyLimits
) -> AsyncIterator[None]:
    async with concurrency_limits.decodes.acquire(user.id):
        yield


async def limit_concurrent_estimates(
    user: CurrentUser, concurrency_limits: AppConcurrencyLimits
) -> AsyncIterator[None]:
    async with concurrency_limits.estimates.acquire(user.id):
        yield
