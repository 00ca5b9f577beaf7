import asyncio
from threading import Event

import pytest

from dogear.semaphores import FairSemaphore, MemoryBudget


def list_first_holders(semaphore, keys):
    """Return those of `keys` that get a slot before any slot is released."""
    holders = []

    async def hold_slot(key):
        async with semaphore.acquire(key):
            holders.append(key)
            await asyncio.Event().wait()

    async def request_slots():
        tasks = [asyncio.create_task(hold_slot(key)) for key in keys]
        await asyncio.wait(tasks, timeout=0)
        return holders.copy()

    return asyncio.run(request_slots())


def test_one_key_leaves_half_of_the_slots_to_the_others():
    assert list_first_holders(FairSemaphore(4), "aaaaab") == ["a", "a", "b"]


def test_all_keys_together_stay_within_the_slot_count():
    assert list_first_holders(FairSemaphore(4), "abcdef") == ["a", "b", "c", "d"]


def test_thread_keeps_its_slot_after_its_caller_was_cancelled():
    semaphore, may_return, events = FairSemaphore(1), Event(), []

    def block_thread():
        may_return.wait()
        events.append("thread returned")

    async def cancel_and_acquire():
        caller = asyncio.create_task(semaphore.run_in_thread("a", block_thread))
        await asyncio.sleep(0)
        caller.cancel()
        await asyncio.wait([caller])
        asyncio.get_running_loop().call_soon(may_return.set)
        async with semaphore.acquire("b"):
            events.append("slot acquired")

    asyncio.run(cancel_and_acquire())

    assert events == ["thread returned", "slot acquired"]


@pytest.mark.parametrize(
    ("byte_count", "expected_events"),
    [(5, ["start", "start", "end", "end"]), (6, ["start", "end", "start", "end"])],
)
def test_reservations_overlap_only_within_the_budget(byte_count, expected_events):
    budget = MemoryBudget(10)
    events = []

    async def use_memory():
        async with budget.reserve(byte_count):
            events.append("start")
            await asyncio.sleep(0)
            events.append("end")

    async def run_both():
        await asyncio.gather(use_memory(), use_memory())

    asyncio.run(run_both())

    assert events == expected_events
