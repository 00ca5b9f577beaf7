import pytest
from fastapi.testclient import TestClient

from dev.main import create_dev_app


@pytest.fixture
def dev_client(app, settings):
    """Depends on `app`, which empties the tables afterwards."""
    with TestClient(create_dev_app(settings)) as client:
        yield client


def test_code_from_the_sink_signs_in(dev_client):
    email = "cook+dev@example.com"
    dev_client.post("/auth/code", json={"email": email})

    code = dev_client.get("/dev/sign-in-code", params={"email": email.upper()}).json()["code"]

    assert dev_client.post("/auth/verify", json={"email": email, "code": code}).status_code == 200


def test_address_without_mail_gives_404(dev_client):
    assert dev_client.get("/dev/sign-in-code?email=cook@example.com").status_code == 404


def test_issued_identity_token_signs_in(dev_client):
    request = {"provider": "apple", "email": "cook@example.com"}
    token = dev_client.post("/dev/identity-token", json=request).json()

    response = dev_client.post("/auth/oauth", json={"provider": "apple", **token})

    assert response.json()["user"]["email"] == "cook@example.com"


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://127.0.0.1:5173", True), ("http://localhost.example.com", False)],
)
def test_only_loopback_origins_may_read_responses(dev_client, origin, is_allowed):
    response = dev_client.get("/dev/status", headers={"Origin": origin})

    assert ("access-control-allow-origin" in response.headers) is is_allowed
