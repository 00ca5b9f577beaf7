import json

from dogear.body_limit import DEFAULT_BODY_LIMIT, MB
from dogear.json_limit import (
    MAX_LARGE_BODIES_PER_CLIENT,
    MAX_TOKEN_COUNT,
    MEMORY_BUDGET_BYTES,
    estimate_parsed_bytes,
)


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


def test_body_that_is_nested_too_deeply_is_refused_by_name(anonymous_client):
    headers = {"Content-Type": "application/json"}

    response = anonymous_client.post("/sync", content=b"[" * 400_000, headers=headers)

    assert response.status_code == 400
    assert "nesting depth" in response.json()["message"]


def test_one_client_leaves_memory_for_the_push_of_another():
    client_bytes = MAX_LARGE_BODIES_PER_CLIENT * estimate_parsed_bytes(DEFAULT_BODY_LIMIT.max_bytes)

    assert client_bytes + estimate_parsed_bytes(4 * MB) <= MEMORY_BUDGET_BYTES
