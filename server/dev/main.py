"""The production app with stand-ins handed in, plus the /dev routes."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.identity_issuer import IdentityIssuer
from dev.router import create_dev_router
from dev.sample_sites.router import router as sample_sites_router
from dev.sample_sites.transport import SampleSitesTransport
from dev.settings import DevSettings
from dogear.main import create_app

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def create_dev_app(settings: DevSettings | None = None) -> FastAPI:
    settings = settings or DevSettings()
    identity_issuer = IdentityIssuer()
    app = create_app(
        settings,
        http_transport=SampleSitesTransport(settings),
        identity_key_source=identity_issuer.fetch_keys,
    )
    app.include_router(create_dev_router(settings, identity_issuer))
    app.include_router(sample_sites_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
