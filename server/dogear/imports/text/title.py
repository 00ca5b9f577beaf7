"""Finds the name of the dish in the lines before the recipe."""

import re

from dogear.imports.text.classify import MENTION, classify_text
from dogear.imports.text.lines import HEADING_KINDS, Kind, Line
from dogear.imports.text.patterns import EMOJI_RANGES
from dogear.imports.text.vocabulary import TERMS, WORD, build_pattern, fold_text, is_food

CLAUSE_END = re.compile(rf"[{EMOJI_RANGES}!?|•:(…]+|\.(?!\w)| [-–—] |,(?= [a-z])| by (?=@)")
TITLE_PREFIX = re.compile(rf"{build_pattern('title_prefixes')} ")
TITLE_SUFFIX = re.compile(r" recipe$", re.IGNORECASE)
CAPITALIZED_WORD = r"[A-ZÀ-Þ][\w'’-]{1,30}"
CAPITALIZED_RUN = re.compile(
    rf"\b{CAPITALIZED_WORD}(?: (?:& |and |with )?{CAPITALIZED_WORD}){{1,6}}"
)
DEMONSTRATED_NAME = re.compile(
    rf"{build_pattern('demonstratives')} ((?:[\w'-]{{1,30}} ?){{1,5}}?)"
    r"(?= (?:is|are|that|will)\b|$)"
)
DISH_TERMS = TERMS["breakfast"] | TERMS["lunch"] | TERMS["dinner"] | TERMS["snack"]
MAX_TITLE_WORDS = 10
MAX_SEARCHED_LINES = 12


def find_title(lines: list[Line]) -> str | None:
    """Prefer a clause that is a dish's name, then a name inside a sentence, then any clause."""
    clauses = [
        clause
        for line in lines[:MAX_SEARCHED_LINES]
        if line.kind not in HEADING_KINDS or len(line.words) > 1
        for part in CLAUSE_END.split(MENTION.sub("", line.text))
        if WORD.search(clause := clean_clause(part))
        and classify_text(clause) not in (*HEADING_KINDS, Kind.NOISE, Kind.DETAIL)
    ]
    names = [clause for clause in clauses if is_name(clause)]
    embedded_names = [name for clause in clauses for name in find_embedded_names(clause)]
    is_first_line_name = bool(names) and len(lines[0].words) <= MAX_TITLE_WORDS
    candidates = [
        *(names[:1] if is_first_line_name and names[0] in lines[0].text else []),
        *filter(names_dish, names),
        *filter(names_dish, embedded_names),
        *names,
        *clauses,
    ]
    if not candidates:
        return None
    title = candidates[0].lower() if candidates[0].isupper() else candidates[0]
    return title[0].upper() + title[1:]


def clean_clause(clause: str) -> str:
    clause = " ".join(clause.split()).strip(" \"“”'*_~-–—,;)")
    prefix = TITLE_PREFIX.match(fold_text(clause))
    return TITLE_SUFFIX.sub("", clause[prefix.end() :] if prefix else clause)


def is_name(clause: str) -> bool:
    words = WORD.findall(fold_text(clause))
    return len(words) <= MAX_TITLE_WORDS and TERMS["chatter"].isdisjoint(words)


def names_dish(text: str) -> bool:
    words = WORD.findall(fold_text(text))
    return any(is_food(word) or word.removesuffix("s") in DISH_TERMS for word in words)


def find_embedded_names(clause: str) -> list[str]:
    demonstrated = DEMONSTRATED_NAME.finditer(fold_text(clause))
    return [
        *(re.sub(r"^(?:This|These|My) ", "", run) for run in CAPITALIZED_RUN.findall(clause)),
        *(clean_clause(clause[match.start(1) : match.end(1)]) for match in demonstrated),
    ]
