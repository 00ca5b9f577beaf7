"""Turns the Markdown subset of Paprika and Mela into plain lines with sections."""

import re
from itertools import zip_longest

from dogear.imports.draft import MAX_LABEL_LENGTH
from dogear.imports.extracted_recipe import RecipeLine
from dogear.imports.pages.structured import STEP_NUMBER
from dogear.imports.text.normalize import MARKDOWN_SYNTAX

LINK = re.compile(r"\[([^\[\]\n]{1,300})\]\(((?:[^\s()]|\([^\s()]{0,100}\)){1,2000})\)")
PAPRIKA_REFERENCE = re.compile(r"\[(?:recipe:([^\[\]\n]{1,200})|photo:[^\[\]\n]{1,200})\]")
# An asterisk that touches a word on its outer side is a footnote mark or a multiplication.
ITALIC = re.compile(r"(?<![\w*])\*(?=\S)([^*\n]{1,500})(?<=\S)\*(?![\w*])")
# `# Sauce` or `**Sauce**`, but not `#10 can tomatoes`.
MARKDOWN_HEADING = re.compile(r"#+(?!\d).*|\*\*[^*.!]+\*\*")
# Also `Sauce:`.
HEADING = re.compile(rf"{MARKDOWN_HEADING.pattern}|.+:\**")
BULLET = re.compile(r"^[-*•] +")


def remove_markup(text: str, link_template: str = r"\1 (\2)") -> str:
    text = PAPRIKA_REFERENCE.sub(r"\1", LINK.sub(link_template, text))
    return ITALIC.sub(r"\1", MARKDOWN_SYNTAX.sub("", text))


def parse_ingredients(text: str) -> list[RecipeLine]:
    return assign_sections([BULLET.sub("", line.strip()) for line in text.splitlines()], HEADING)


def parse_steps(text: str, heading_pattern: re.Pattern[str]) -> list[RecipeLine]:
    lines = (BULLET.sub("", line.strip()) for line in text.splitlines())
    return assign_sections([STEP_NUMBER.sub("", line) for line in lines], heading_pattern)


def assign_sections(lines: list[str], heading_pattern: re.Pattern[str]) -> list[RecipeLine]:
    """A heading with no line under it stays a line, so that its text is not lost."""

    def is_heading(line: str) -> bool:
        return len(line) <= MAX_LABEL_LENGTH and heading_pattern.fullmatch(line) is not None

    lines = [line for line in lines if line]
    entries = []
    section = None
    for line, next_line in zip_longest(lines, lines[1:]):
        text = remove_markup(line.lstrip("# ") if is_heading(line) else line, link_template=r"\1")
        if is_heading(line) and next_line and not is_heading(next_line):
            section = text
        else:
            entries.append(RecipeLine(text, section))
    return entries
