"""Flattens a page's visible content into lines of text with their layout."""

import re
from dataclasses import dataclass

from lxml import etree
from lxml.html import HtmlElement

from dogear.imports.text.lines import NUMBER_MARKER
from dogear.imports.text.normalize import normalize_characters
from dogear.imports.text.patterns import MEASURE, QUANTITY, UNIT
from dogear.imports.text.vocabulary import fold_text

HEADING_TAGS = {"h1", "h2", "h3", "h4", "h5", "h6"}
EMPHASIS_TAGS = HEADING_TAGS | {"b", "strong", "u", "th", "summary"}
ITEM_TAGS = {"li", "tr"}
LIST_TAGS = {"ul", "ol", "table"}
PARAGRAPH_TAGS = HEADING_TAGS | {
    *("p", "div", "section", "article", "main", "header", "blockquote", "pre", "hr"),
    *("dl", "dt", "dd", "summary", "figure", "center", "label"),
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
PRESERVED_LINE_BREAKS = re.compile(r"white-space: ?pre")
WHOLE_ITEM = re.compile(rf"{QUANTITY}(?: ?{UNIT}\.?)?+ [^\W\d_]{{3}}")
MIN_MENU_LINK_SHARE = 0.9
MAX_DEFINITION_LENGTH = 30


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
    """Return whether `element` is hidden, a control, a menu, a sidebar or readers' comments."""
    if element.tag in SKIPPED_TAGS:
        return True
    if element.tag == "figcaption":
        return element.find(".//li") is None
    if element.tag == "aside":
        return MEASURE.search(fold_text(element.text_content())) is None
    names = f"{element.get('class', '')} {element.get('id', '')}"
    if SKIPPED_CLASS.search(names) and element.tag not in ("html", "body", "main", "article"):
        return element.find(".//h1") is None
    is_list = element.tag in ("ul", "ol") or (
        element.tag == "td" and element.find("br") is not None
    )
    return is_list and is_menu(element)


def is_menu(element: HtmlElement) -> bool:
    """A list of links is a menu, unless the links are ingredients with amounts."""
    link_texts = [link.text_content() for link in element.iter("a")]
    link_length = len("".join("".join(link_texts).split()))
    if link_length <= MIN_MENU_LINK_SHARE * len("".join(element.text_content().split())):
        return False
    return not any(MEASURE.match(fold_text(text.strip())) for text in link_texts)


def get_layout_tag(element: HtmlElement) -> str:
    """Return the tag that describes how `element` breaks lines."""
    if element.tag == "td" and element.find("br") is not None:
        return "div"
    if PRESERVED_LINE_BREAKS.search(element.get("style", "")) and "\n" in (element.text or ""):
        return "pre"
    # A term and its one short definition are one row: "Basil", "50 g".
    if element.tag == "dt" and is_short_definition(element.getnext()):
        return "term"
    return "td" if is_short_definition(element) else str(element.tag)


def is_short_definition(element: HtmlElement | None) -> bool:
    if element is None or element.tag != "dd" or len(element.text or "") > MAX_DEFINITION_LENGTH:
        return False
    neighbours = (element.getprevious(), element.getnext())
    return len(element) == 0 and all(other is None or other.tag == "dt" for other in neighbours)


def is_whole_item(cell: HtmlElement | None) -> bool:
    """Return whether `cell` holds both an amount and a name."""
    text = "" if cell is None else (cell.text or "").strip()
    return WHOLE_ITEM.match(fold_text(text)) is not None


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
        tag = get_layout_tag(element)
        if tag in LIST_TAGS and self.open_tags[-1:] == ["li"]:
            # An item with a list of its own is that list's label.
            self.has_plain_text = False
        self.break_at(tag)
        if tag == "br":
            self.break_line()
        elif tag == "term":
            self.flush()
        elif tag == "li":
            self.marker = NUMBER_MARKER if self.open_tags[-1:] == ["ol"] else "•"
        elif tag == "td" and is_whole_item(element.getprevious()) and is_whole_item(element):
            # A list in two columns.
            self.flush()
        self.open_tags.append(tag)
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
