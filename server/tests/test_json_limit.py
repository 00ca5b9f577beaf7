import asyncio
import json

import pytest

from dogear.body_limit import DEFAULT_BODY_LIMIT
from dogear.json_limit import MAX_TOKEN_COUNT, MEMORY_BUDGET_BYTES, estimate_parsed_bytes
from dogear.memory_budget import MemoryBudget


def test_body_with_too_many_tokens_is_refused_by_name(anonymous_client):
    response = anonymous_client.post("/sync", json={"recipes": [0] * MAX_TOKEN_COUNT})

    assert response.status_code == 413
    assert "500000 JSON tokens" in response.json()["message"]


def test_punctuation_in_a_string_is_not_counted(client):
    response = client.post("/sync", json={"comment": '\\",[{' * MAX_TOKEN_COUNT})

    assert response.status_code == 200


def test_large_body_in_utf_16_is_refused(client):
    content = json.dumps({"comment": "," * MAX_TOKEN_COUNT}).encode("utf-16")

    response = client.post("/sync", content=content, headers={"Content-Type": "application/json"})

    assert response.status_code == 400


def test_largest_body_fits_in_the_memory_budget():
    assert estimate_parsed_bytes(DEFAULT_BODY_LIMIT.max_bytes) <= MEMORY_BUDGET_BYTES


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
