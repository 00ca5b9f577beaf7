"""Validates links, classifies them by host, and knows the URL forms of posts."""

import re
from typing import Literal
from urllib.parse import urlencode, urljoin

import httpx

from dogear.imports.errors import FailureReason, ImportFailedError
from dogear.imports.limits import MAX_URL_LENGTH

SourceType = Literal["tiktok", "instagram", "web", "manual"]

PLATFORM_DOMAINS: dict[str, SourceType] = {
    "tiktok.com": "tiktok",
    "instagram.com": "instagram",
    "instagr.am": "instagram",
}
TIKTOK_POST_PATH = re.compile(r"/(@[^/]*)/(?:video|photo)/(\d+)")
INSTAGRAM_POST_PATH = re.compile(r"(?:/(?!share/)[\w.]+)?/(?:p|reels?|tv)/(?!audio/)([\w-]+)")
LINK_IN_TEXT = re.compile(r"(?:https?://|\bwww\.)[^\s<>\"]+|\b[a-z0-9-]{1,63}\.[a-z]{2,10}/[\w/-]+")


def is_valid_url(url: str) -> bool:
    """Return whether `url` is an http or https URL with a host and without credentials."""
    try:
        parsed = httpx.URL(url)
        has_host = bool(parsed.host) and not re.search(r"[\s%]", parsed.host)
    except (httpx.InvalidURL, UnicodeError):
        return False
    is_http = parsed.scheme in ("http", "https")
    return is_http and has_host and not parsed.userinfo and len(url) <= MAX_URL_LENGTH


def validate_url(url: str) -> None:
    if not is_valid_url(url):
        raise ImportFailedError(
            FailureReason.INVALID_URL,
            f"url must be an http or https URL of at most {MAX_URL_LENGTH} characters.",
        )


def resolve_reference(base_url: str, reference: str | None) -> str | None:
    """Return `reference` as an absolute URL, or None if that is not a valid http(s) URL."""
    if not reference:
        return None
    try:
        url = urljoin(base_url, reference.strip())
    except ValueError:
        return None
    return url if is_valid_url(url) else None


def classify_url(url: str) -> SourceType:
    domain = ".".join(httpx.URL(url).host.rstrip(".").split(".")[-2:])
    return PLATFORM_DOMAINS.get(domain, "web")


def list_post_fetch_urls(url: str) -> list[str]:
    """Return the pages that hold the caption of the post at `url`, best first.

    The list is empty if `url` is not a post.
    """
    source_type, path = classify_url(url), httpx.URL(url).path
    if source_type == "tiktok" and (match := TIKTOK_POST_PATH.match(path)):
        # Photo posts have neither embedded state nor oEmbed under /photo/.
        video_url = f"https://www.tiktok.com/{match[1]}/video/{match[2]}"
        return [video_url, f"https://www.tiktok.com/oembed?{urlencode({'url': video_url})}"]
    if source_type == "instagram" and (match := INSTAGRAM_POST_PATH.match(path)):
        post_url = f"https://www.instagram.com/p/{match[1]}/"
        return [f"{post_url}embed/captioned/", post_url]
    return []


def is_post_url(url: str) -> bool:
    return bool(list_post_fetch_urls(url))


def find_page_links(text: str) -> list[str]:
    """Return the distinct links in `text` to web pages other than home pages."""
    links = (match[0].rstrip(".,;:!?)]'’”") for match in LINK_IN_TEXT.finditer(text))
    urls = (link if "://" in link else f"https://{link}" for link in links)
    return [
        url
        for url in dict.fromkeys(urls)
        if is_valid_url(url) and classify_url(url) == "web" and httpx.URL(url).path != "/"
    ]
