"""Schemathesis against openapi.json. FUZZ_EXAMPLE_COUNT=500 selects a long, unseeded run."""

import os

import pytest
import requests
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from bench._api_client import open_signed_in_client
from dev.settings import SERVER_DIRECTORY

IS_LONG_RUN = "FUZZ_EXAMPLE_COUNT" in os.environ

config = schemathesis.Config.from_dict(
    {
        "generation": {
            "mode": "all",
            "max-examples": int(os.environ.get("FUZZ_EXAMPLE_COUNT", "15")),
            "deterministic": not IS_LONG_RUN,
            "database": "none",
            "with-security-parameters": False,
        },
        "phases": {"coverage": {"enabled": IS_LONG_RUN}},
    }
)
schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json", config=config)


@pytest.fixture(scope="module")
def api_client(tmp_path_factory):
    """A client of the dev API, whose imports reach only the sample sites."""
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("MEDIA_DIRECTORY", str(tmp_path_factory.mktemp("media")))
        with open_signed_in_client() as client:
            yield client


@pytest.fixture(scope="module")
def http_session():
    with requests.Session() as session:
        session.trust_env = False
        yield session


# These two take no input, and would revoke the token.
@schema.exclude(operation_id=["signOut", "deleteAccount"]).parametrize()
def test_response_is_documented_and_not_a_server_error(case, api_client, http_session):
    case.call_and_validate(
        base_url=str(api_client.base_url),
        session=http_session,
        headers={"Authorization": api_client.headers["Authorization"]},
        checks=[not_a_server_error, response_schema_conformance],
        timeout=60,
    )
