"""Reads a TikTok post from its page or from its oEmbed reply."""

import json

from lxml.html import HtmlElement

from dogear.imports.errors import FailureReason, ImportFailedError
from dogear.imports.pages.document import get_meta_content, get_preview_image_url, parse_document
from dogear.imports.posts.post import Post

# Values of `statusCode`: not found, deleted, private post, private account.
UNAVAILABLE_STATUS_CODES = (10204, 10215, 10216, 10222)


def read_tiktok_post(body: str) -> Post:
    """Raises ImportFailedError if `body` says that the post is gone, or is a login wall."""
    if (title := get_text(oembed := parse_json(body), "title")) is not None:
        return Post(title, get_text(oembed, "thumbnail_url"))

    document = parse_document(body)
    state = read_script_json(document, "__UNIVERSAL_DATA_FOR_REHYDRATION__")
    detail = get_value(state, "__DEFAULT_SCOPE__", "webapp.video-detail")
    if item := get_value(detail, "itemInfo", "itemStruct") or find_legacy_item(document):
        return Post(get_caption(item), get_text(item, "video", "cover"))
    if get_value(detail, "statusCode") in UNAVAILABLE_STATUS_CODES:
        raise ImportFailedError(FailureReason.PRIVATE_OR_REMOVED, "The post is unavailable.")

    is_post_preview = (get_meta_content(document, "og:title") or "").endswith(" on TikTok")
    if is_post_preview and (description := get_meta_content(document, "og:description")):
        return Post(description, get_preview_image_url(document))
    raise ImportFailedError(FailureReason.BLOCKED, "TikTok answered without the post.")


def find_legacy_item(document: HtmlElement) -> object:
    items = get_value(read_script_json(document, "SIGI_STATE"), "ItemModule")
    return next(iter(items.values()), None) if isinstance(items, dict) else None


def get_caption(item: object) -> str:
    """`contents` keeps the caption's lines; `desc` joins them with spaces."""
    contents = get_value(item, "contents")
    lines = (
        [get_text(line, "desc") or "" for line in contents] if isinstance(contents, list) else []
    )
    return "\n".join(lines).strip() or get_text(item, "desc") or ""


def read_script_json(document: HtmlElement, script_id: str) -> object:
    return parse_json(document.findtext(f".//script[@id='{script_id}']") or "")


def parse_json(text: str) -> object:
    try:
        return json.loads(text)
    except (ValueError, RecursionError):
        return None


def get_value(value: object, *keys: str) -> object:
    for key in keys:
        value = value.get(key) if isinstance(value, dict) else None
    return value


def get_text(value: object, *keys: str) -> str | None:
    text = get_value(value, *keys)
    return text if isinstance(text, str) else None
