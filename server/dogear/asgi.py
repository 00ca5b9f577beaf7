"""The production entry point: `uvicorn dogear.asgi:app`."""

from dogear.auth.identity_keys import fetch_identity_keys
from dogear.imports.fetcher import create_public_transport
from dogear.log_redaction import install_log_redaction
from dogear.main import create_app
from dogear.settings import Settings, load_settings

install_log_redaction()

app = create_app(
    load_settings(Settings),
    http_transport=create_public_transport(),
    identity_key_source=fetch_identity_keys,
)
