"""Parses HTML and reads what a link preview would show."""

import re

from lxml import etree
from lxml.html import HtmlElement, HTMLParser

SITE_NAME_SUFFIX = re.compile(r" [|•·»—–-] [^|•·»—–]{1,60}$")


def parse_document(html: str) -> HtmlElement:
    # lxml refuses a str that has an XML encoding declaration, so it gets bytes.
    parser = HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True, huge_tree=True)
    document = etree.fromstring(html.encode(errors="replace"), parser)
    return parser.makeelement("html") if document is None else document


def get_meta_content(document: HtmlElement, name: str) -> str | None:
    for meta in document.iter("meta"):
        if name in (meta.get("property"), meta.get("name")) and meta.get("content"):
            return meta.get("content")
    return None


def get_preview_image_url(document: HtmlElement) -> str | None:
    return get_meta_content(document, "og:image") or get_meta_content(document, "twitter:image")


def get_preview_title(document: HtmlElement) -> str | None:
    """Return the page's title without the site's name."""
    title = get_meta_content(document, "og:title") or document.findtext(".//title") or ""
    title = " ".join(title.split())
    headings = [" ".join(heading.text_content().split()) for heading in document.iter("h1")]
    for heading in filter(None, headings):
        if not title or (title.lower().startswith(heading.lower()) and len(heading) > 3):
            return heading
    return SITE_NAME_SUFFIX.sub("", title) or None
