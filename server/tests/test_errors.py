import pytest
from fastapi.testclient import TestClient

from dogear.body_limit import KB, MB


def post_content(client, path, content):
    return client.post(path, content=content, headers={"Content-Type": "application/json"})


def test_unknown_path_gives_the_error_body(anonymous_client):
    assert anonymous_client.get("/missing").json() == {"code": "not_found", "message": "Not Found"}


def test_validation_error_names_the_field_but_not_its_value(anonymous_client):
    body = {"email": "cook@example.com", "code": ["private"]}

    assert anonymous_client.post("/auth/verify", json=body).json() == {
        "code": "invalid_request",
        "message": "body.code: Input should be a valid string",
    }


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"{",
        b"[]",
        b"\xff",
        rb'{"email": "\ud800@example.com", "code": "1"}',
        rb'{"email": "cook@example.com", "code": "\ud800"}',
        rb'{"email": "cook@example.com", "code": "\u0000"}',
        rb'{"\ud800": 1}',
        pytest.param(b"[" * 10_000, id="deep nesting"),
    ],
)
def test_malformed_body_gives_a_client_error(anonymous_client, content):
    response = post_content(anonymous_client, "/auth/verify", content)

    assert response.json()["code"] in ("invalid_request", "bad_request")


def test_unexpected_exception_reveals_nothing(app):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("private")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert response.json() == {"code": "internal_error", "message": "Internal server error."}


@pytest.mark.parametrize(("path", "expected_limit"), [("/sync", "32 MB"), ("/images", "20 MB")])
def test_body_is_refused_by_its_declared_length(client, path, expected_limit):
    response = client.post(path, files={"file": b"a"}, headers={"Content-Length": str(33 * MB)})

    assert response.status_code == 413
    assert expected_limit in response.json()["message"]


def test_chunked_body_is_refused_once_it_passes_the_limit(anonymous_client):
    chunks = iter([b" " * 16 * KB, b"{}"])

    response = post_content(anonymous_client, "/auth/code", chunks)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")
