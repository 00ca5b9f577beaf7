"""Reads an Instagram post from its embed page or from its own page's link preview."""

import re

from lxml.html import HtmlElement

from dogear.imports.errors import FailureReason, ImportFailedError
from dogear.imports.pages.document import get_meta_content, get_preview_image_url, parse_document
from dogear.imports.posts.post import Post

# `12 likes, 3 comments - user on May 1, 2026: "caption".` A cut caption has no closing quote.
PREVIEW_DESCRIPTION = re.compile(r'[^"\n]{1,200}: ["“](?P<caption>.*?)(?:["”]\.? ?)?', re.DOTALL)


def read_instagram_post(html: str) -> Post:
    """Raises ImportFailedError if `html` says that the post is gone, or is a login wall."""
    document = parse_document(html)
    if document.find_class("EmbedIsBroken"):
        raise ImportFailedError(FailureReason.PRIVATE_OR_REMOVED, "The post is unavailable.")

    captions, covers = document.find_class("Caption"), document.find_class("EmbeddedMediaImage")
    if captions or covers:
        caption = read_caption(captions[0]) if captions else ""
        return Post(caption, covers[0].get("src") if covers else None)

    description = get_meta_content(document, "og:description") or ""
    if match := PREVIEW_DESCRIPTION.fullmatch(description):
        return Post(match["caption"], get_preview_image_url(document))
    raise ImportFailedError(FailureReason.BLOCKED, "Instagram answered without the post.")


def read_caption(caption: HtmlElement) -> str:
    for element in caption.find_class("CaptionUsername") + caption.find_class("CaptionComments"):
        element.drop_tree()
    parts = caption.xpath(".//text() | .//br")
    return "".join(part if isinstance(part, str) else "\n" for part in parts).strip()
