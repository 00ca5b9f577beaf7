"""Dependencies that give routes the arguments of `create_app`."""

from typing import Annotated

import httpx
from fastapi import Depends
from fastapi.requests import HTTPConnection

from dogear.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_http_transport(connection: HTTPConnection) -> httpx.AsyncBaseTransport:
    http_transport: httpx.AsyncBaseTransport = connection.app.state.http_transport
    return http_transport


AppSettings = Annotated[Settings, Depends(get_settings)]
HttpTransport = Annotated[httpx.AsyncBaseTransport, Depends(get_http_transport)]
