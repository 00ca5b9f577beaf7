"""Flattens a page's visible content into lines of text with their layout."""

import re
from dataclasses import dataclass

from lxml import etree
from lxml.html import HtmlElement

from dogear.imports.text.lines import NUMBER_MARKER
from dogear.imports.text.normalize import normalize_characters
from dogear.imports.text.patterns import MEASURE
from dogear.imports.text.vocabulary import fold_text

HEADING_TAGS = {"h1", "h2", "h3", "h4", "h5", "h6"}
EMPHASIS_TAGS = HEADING_TAGS | {"b", "strong", "u", "th", "summary"}
ITEM_TAGS = {"li", "tr"}
LIST_TAGS = {"ul", "ol", "table"}
PARAGRAPH_TAGS = HEADING_TAGS | {
    *("p", "div", "section", "article", "main", "header", "blockquote", "pre", "hr"),
    *("dl", "dt", "dd", "summary", "figure", "center"),
}
SKIPPED_TAGS = {
    *("head", "script", "style", "template", "noscript", "svg", "iframe", "nav", "footer"),
    *("button", "select", "textarea"),
}
SKIPPED_CLASS = re.compile(
    r"(?:^| )(?:(?:post-|entry-|jp-)?(?:comments?|share|sharing|related|newsletter)"
    r"(?:[_-]\S*|list|posts|daddy)?|sr-only|screen-reader-text|visually-hidden)(?: |$)",
    re.IGNORECASE,
)
MIN_MENU_LINK_SHARE = 0.9


@dataclass(frozen=True)
class Block:
    text: str
    marker: str
    follows_gap: bool
    is_heading: bool
    is_emphasized: bool
    # The depth of the deepest element that contains both this block and the previous one.
    shared_depth: int


def is_skipped(element: HtmlElement) -> bool:
    """Return whether `element` is hidden, a control, a menu, or readers' comments."""
    if element.tag in SKIPPED_TAGS:
        return True
    if element.tag == "figcaption":
        return element.find(".//li") is None
    names = f"{element.get('class', '')} {element.get('id', '')}"
    if SKIPPED_CLASS.search(names) and element.tag not in ("html", "body", "main", "article"):
        return element.find(".//h1") is None
    return element.tag == "ul" and is_menu(element)


def is_menu(element: HtmlElement) -> bool:
    """A list of links is a menu, unless the links are ingredients with amounts."""
    link_texts = [link.text_content() for link in element.iter("a")]
    link_length = len("".join("".join(link_texts).split()))
    if link_length <= MIN_MENU_LINK_SHARE * len("".join(element.text_content().split())):
        return False
    return not any(MEASURE.match(fold_text(text.strip())) for text in link_texts)


class BlockCollector:
    def __init__(self) -> None:
        self.blocks: list[Block] = []
        self.open_tags: list[str] = []
        self.shared_depth = 0
        self.marker = ""
        self.follows_gap = True
        self.parts: list[str] = []
        self.has_plain_text = False
        self.is_heading = False

    def open_element(self, element: HtmlElement) -> None:
        self.break_at(str(element.tag))
        if element.tag == "br":
            self.break_line()
        elif element.tag == "li":
            self.marker = NUMBER_MARKER if self.open_tags[-1:] == ["ol"] else "•"
        self.open_tags.append(str(element.tag))
        self.add_text(element.text)

    def close_element(self) -> None:
        self.break_at(self.open_tags.pop())
        if not self.parts:
            self.shared_depth = min(self.shared_depth, len(self.open_tags))

    def break_at(self, tag: str) -> None:
        if tag in ITEM_TAGS:
            self.flush()
            self.marker = ""
        elif tag == "td" or (tag in PARAGRAPH_TAGS and "li" in self.open_tags[-4:]):
            # An amount and its name are often separate elements of one item.
            self.add_text(" ")
        elif tag in PARAGRAPH_TAGS or tag in LIST_TAGS:
            self.flush()
            self.follows_gap = True

    def break_line(self) -> None:
        self.follows_gap |= not self.parts
        self.flush()

    def add_text(self, text: str | None) -> None:
        if text and "\n" in text and "pre" in self.open_tags[-3:]:
            *complete_lines, text = text.split("\n")
            for line in complete_lines:
                self.add_text(line)
                self.break_line()
        if not text or (text.isspace() and not self.parts):
            return
        self.parts.append(text)
        if any(character.isalnum() for character in text):
            nearest_tags = self.open_tags[-5:]
            self.has_plain_text |= EMPHASIS_TAGS.isdisjoint(nearest_tags)
            self.is_heading |= not HEADING_TAGS.isdisjoint(nearest_tags)

    def flush(self) -> None:
        if text := " ".join(normalize_characters("".join(self.parts)).split()):
            self.blocks.append(
                Block(
                    text,
                    self.marker,
                    self.follows_gap,
                    self.is_heading,
                    is_emphasized=not self.has_plain_text,
                    shared_depth=self.shared_depth,
                )
            )
            self.shared_depth, self.marker, self.follows_gap = len(self.open_tags), "", False
        self.parts, self.has_plain_text, self.is_heading = [], False, False


def extract_blocks(document: HtmlElement) -> list[Block]:
    collector = BlockCollector()
    walker = etree.iterwalk(document, events=("start", "end"))
    skipped_element = None
    for event, element in walker:
        if event == "end":
            if element is not skipped_element:
                collector.close_element()
            collector.add_text(element.tail)
        elif is_skipped(element):
            skipped_element = element
            walker.skip_subtree()
        else:
            collector.open_element(element)
    collector.flush()
    return collector.blocks
