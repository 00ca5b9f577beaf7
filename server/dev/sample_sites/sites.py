"""The sample sites: a response for each of their URLs."""

import asyncio
import html
import json
import tomllib
from pathlib import Path

import httpx

from dev.sample_sites.pictures import PALETTES, draw_picture
from dogear.imports.fetcher import REQUEST_HEADERS

DIRECTORY = Path(__file__).parent
RECIPES = tomllib.loads((DIRECTORY / "recipes.toml").read_text(encoding="utf-8"))
TIKTOK_POST_URL = "https://www.tiktok.com/@dogear.sample/video/1"
SLOW_SITE_DELAY_SECONDS = 60


def read_page(name: str) -> str:
    return (DIRECTORY / "pages" / name).read_text(encoding="utf-8")


def render_recipe_page(name: str) -> str:
    image_url = f"https://kitchen.example/{name}.jpg"
    markup = {"@context": "https://schema.org", "@type": "Recipe", "image": image_url}
    title = html.escape(RECIPES[name]["name"])
    return (
        f'<!doctype html><title>{title}</title><h1>{title}</h1><script type="application/ld+json">'
        f"{json.dumps(markup | RECIPES[name])}</script>"
    )


def render_tiktok_page(caption: str) -> str:
    item = {
        "desc": " ".join(caption.splitlines()),
        "contents": [{"desc": line} for line in caption.splitlines()],
        "video": {"cover": "https://kitchen.example/noodles.jpg"},
    }
    state = {"__DEFAULT_SCOPE__": {"webapp.video-detail": {"itemInfo": {"itemStruct": item}}}}
    return f'<script id="__UNIVERSAL_DATA_FOR_REHYDRATION__">{json.dumps(state)}</script>'


def render_instagram_page(caption: str) -> str:
    lines = "<br />".join(map(html.escape, caption.splitlines()))
    return (
        '<img class="EmbeddedMediaImage" src="https://kitchen.example/oats.jpg" />'
        f'<div class="Caption"><a class="CaptionUsername">dogear.sample</a><br /><br />{lines}'
        '<div class="CaptionComments">View all 12 comments</div></div>'
    )


PAGES = {
    "kitchen.example/lentil-soup": render_recipe_page("lentil-soup"),
    "kitchen.example/lemon-loaf": render_recipe_page("lemon-loaf"),
    "kitchen.example/shakshuka": render_recipe_page("shakshuka"),
    "guarded.example/pea-risotto": render_recipe_page("pea-risotto"),
    "notebook.example/flatbread": read_page("flatbread.html"),
    "journal.example/market": read_page("market.html"),
    "www.tiktok.com/@dogear.sample/video/1": render_tiktok_page(read_page("tiktok-caption.txt")),
    "www.instagram.com/p/DogearSample/embed/captioned/": render_instagram_page(
        read_page("instagram-caption.txt")
    ),
    "www.instagram.com/p/DogearRemoved/embed/captioned/": '<div class="Embed EmbedIsBroken"></div>',
}
REDIRECTS = {
    "short.example/soup": "https://kitchen.example/lentil-soup",
    "vm.tiktok.com/ZMdogear/": f"{TIKTOK_POST_URL}?_r=1",
}


async def answer_request(request: httpx.Request) -> httpx.Response | None:
    """Return None if `request` is not for a sample site."""
    host, path = request.url.host, request.url.path
    is_from_server = request.headers.get("user-agent") == REQUEST_HEADERS["User-Agent"]
    if host == "locked.example" or (host == "guarded.example" and is_from_server):
        return httpx.Response(403)
    if host == "down.example":
        return httpx.Response(503)
    if host == "slow.example":
        await asyncio.sleep(SLOW_SITE_DELAY_SECONDS)
    if page := PAGES.get(host + path):
        return httpx.Response(200, html=page)
    if location := REDIRECTS.get(host + path):
        return httpx.Response(301, headers={"Location": location})
    if not host.endswith(".example"):
        return None
    if path.endswith(".jpg") and Path(path).stem in PALETTES:
        return httpx.Response(200, content=draw_picture(Path(path).stem))
    return httpx.Response(404)
