"""The production entry point: `uvicorn dogear.asgi:app`."""

from ssrfguard import Policy
from ssrfguard.httpx import AsyncSafeTransport

from dogear.auth.identity_keys import fetch_identity_keys
from dogear.main import create_app
from dogear.settings import Settings, load_settings

app = create_app(
    load_settings(Settings),
    http_transport=AsyncSafeTransport(policy=Policy()),
    identity_key_source=fetch_identity_keys,
)
