import asyncio

import httpx
import pytest

from dogear.imports import photos

URL = "https://site.example/stew"
PHOTO_URL = "https://site.example/photo.jpg"


async def wait_forever(request):
    await asyncio.Event().wait()


@pytest.mark.parametrize(
    "response",
    [httpx.Response(403), httpx.Response(200, html="<p>Not a photo</p>"), wait_forever],
    ids=["refused", "not_an_image", "slow"],
)
def test_failed_copy_keeps_the_remote_url(
    import_source, responses, render_page, monkeypatch, response
):
    monkeypatch.setattr(photos, "COPY_TIMEOUT_SECONDS", 0.05)
    responses[PHOTO_URL] = response

    result = import_source(url=URL, html=render_page(image=PHOTO_URL))

    assert (result.status, result.image_url) == ("done", PHOTO_URL)


@pytest.mark.parametrize(("reference", "image_url"), [("/photo.jpg", PHOTO_URL), ("data:,x", None)])
def test_preview_photo_must_resolve_to_a_web_url(import_source, render_page, reference, image_url):
    html = f'<meta property="og:image" content="{reference}">{render_page()}'

    assert import_source(url=URL, html=html).image_url == image_url
