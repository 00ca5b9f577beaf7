import html
import json

import httpx
import pytest

from dev.sample_sites.sites import render_instagram_page, render_tiktok_page
from dogear.imports.links import classify_url, list_post_fetch_urls

CAPTION = "Pea Soup\n\n300 g peas\n1 l stock\n\nBoil and blend."
TIKTOK_URL = "https://www.tiktok.com/@cook/video/7"
INSTAGRAM_URL = "https://www.instagram.com/p/Abc/"
EMBED_URL = f"{INSTAGRAM_URL}embed/captioned/"
LOGIN_WALL = "<title>Log in</title>"


@pytest.mark.parametrize(
    ("url", "source_type"),
    [
        ("https://vm.tiktok.com/ZM1/", "tiktok"),
        ("https://WWW.Instagram.com./p/X/", "instagram"),
        ("https://tiktok.com.example.org/x", "web"),
        ("https://nottiktok.com/@a/video/1", "web"),
    ],
)
def test_classifies_links_by_host(url, source_type):
    assert classify_url(url) == source_type


@pytest.mark.parametrize(
    "path", ["p/Abc", "reel/Abc/?igsh=1", "reels/Abc/", "tv/Abc", "cook/p/Abc/"]
)
def test_every_instagram_path_leads_to_the_embed_page(path):
    assert list_post_fetch_urls(f"https://instagram.com/{path}")[0] == EMBED_URL


def test_tiktok_photo_post_is_fetched_as_a_video():
    assert list_post_fetch_urls("https://www.tiktok.com/@cook/photo/7?_r=1")[0] == TIKTOK_URL


def test_tiktok_short_link_resolves_to_the_post(import_source):
    result = import_source(url="https://vm.tiktok.com/ZMdogear/")

    assert (result.source_type, result.title) == ("tiktok", "Chilli Peanut Noodles")
    assert result.resolved_url.startswith("https://www.tiktok.com/@dogear.sample/video/1")


@pytest.mark.parametrize(
    ("url", "render_page"),
    [(TIKTOK_URL, render_tiktok_page), (INSTAGRAM_URL, render_instagram_page)],
)
def test_notes_keep_the_caption_with_its_lines(import_source, url, render_page):
    result = import_source(url=url, html=render_page(CAPTION))

    assert (result.notes, len(result.ingredients), len(result.steps)) == (CAPTION, 2, 1)


def test_reads_tiktoks_older_state_script(import_source):
    state = json.dumps({"ItemModule": {"7": {"desc": CAPTION}}})

    result = import_source(url=TIKTOK_URL, html=f'<script id="SIGI_STATE">{state}</script>')

    assert result.title == "Pea Soup"


def test_tiktok_falls_back_to_oembed(import_source, responses):
    oembed_url = list_post_fetch_urls(TIKTOK_URL)[1]
    responses[TIKTOK_URL] = httpx.Response(200, html=LOGIN_WALL)
    responses[oembed_url] = httpx.Response(200, json={"title": "Pea Soup 300 g peas 1 l stock"})

    result = import_source(url=TIKTOK_URL)

    assert [line.raw_text for line in result.ingredients] == ["300 g peas", "1 l stock"]


def test_private_tiktok_post_is_reported(import_source):
    state = json.dumps({"__DEFAULT_SCOPE__": {"webapp.video-detail": {"statusCode": 10216}}})
    page = f'<script id="__UNIVERSAL_DATA_FOR_REHYDRATION__">{state}</script>'

    assert import_source(url=TIKTOK_URL, html=page).reason == "private_or_removed"


@pytest.mark.parametrize("ending", ['". ', ""], ids=["whole", "cut"])
def test_instagram_falls_back_to_the_link_preview(import_source, responses, ending):
    description = html.escape(f'12 likes, 3 comments - cook on May 1, 2026: "{CAPTION}{ending}')
    responses[EMBED_URL] = httpx.Response(200, html=LOGIN_WALL)
    responses[INSTAGRAM_URL] = httpx.Response(
        200, html=f'<meta property="og:description" content="{description}">'
    )

    assert import_source(url=INSTAGRAM_URL).notes == CAPTION


def test_instagram_share_link_resolves_to_the_post(import_source, responses):
    share_url = "https://www.instagram.com/share/reel/Xyz"
    responses[share_url] = httpx.Response(302, headers={"location": INSTAGRAM_URL})
    responses[EMBED_URL] = httpx.Response(200, html=render_instagram_page(CAPTION))

    result = import_source(url=share_url)

    assert (result.status, result.resolved_url) == ("done", INSTAGRAM_URL)


def test_removed_instagram_post_is_reported(import_source):
    result = import_source(url="https://www.instagram.com/p/DogearRemoved/")

    assert (result.reason, result.fetch_url) == ("private_or_removed", None)


def test_login_wall_asks_the_phone_for_the_embed_page(import_source, responses):
    responses[EMBED_URL] = httpx.Response(200, html=LOGIN_WALL)

    result = import_source(url="https://www.instagram.com/reel/Abc/")

    assert (result.reason, result.fetch_url) == ("blocked", EMBED_URL)


def test_redirect_to_a_login_page_keeps_the_link(import_source, responses):
    url = "https://vm.tiktok.com/ZM1/"
    responses[url] = httpx.Response(302, headers={"location": "https://www.tiktok.com/login?x=1"})

    result = import_source(url=url)

    assert (result.reason, result.resolved_url, result.fetch_url) == ("blocked", url, url)


def test_caption_without_a_recipe_gives_a_short_title_and_keeps_the_rest(import_source):
    caption = " ".join(["we wandered around the market all morning and then"] * 30)

    result = import_source(url=TIKTOK_URL, html=render_tiktok_page(caption))

    assert (result.reason, result.notes) == ("no_recipe", caption)
    assert len(result.title) <= 120
    assert result.image_url.startswith("/images/")


@pytest.mark.parametrize(
    "link", ["https://kitchen.example/shakshuka.", "kitchen.example/shakshuka"]
)
def test_caption_that_only_links_to_a_recipe_imports_that_page(import_source, link):
    caption = f"Sunday eggs! Full recipe at {link}"

    result = import_source(url=TIKTOK_URL, html=render_tiktok_page(caption))

    assert (result.title, result.notes) == ("Weekend Shakshuka", caption)
    assert (result.source_type, result.resolved_url) == ("tiktok", TIKTOK_URL)


def test_failure_of_a_linked_page_is_no_recipe(import_source):
    page = render_tiktok_page("Recipe at https://locked.example/stew")

    assert import_source(url=TIKTOK_URL, html=page).reason == "no_recipe"
