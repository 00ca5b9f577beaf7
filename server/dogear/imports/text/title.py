"""Finds the name of the dish in the lines before the recipe."""

import re
from itertools import takewhile

from dogear.imports.text.classify import MENTION, classify_text
from dogear.imports.text.lines import HEADING_KINDS, Line, LineKind
from dogear.imports.text.patterns import EMOJI_RANGES
from dogear.imports.text.vocabulary import TERMS, WORD, build_pattern, fold_text, is_food

CLAUSE_END = re.compile(rf"[{EMOJI_RANGES}!?|•:(…]+|\.(?!\w)| [-–—] |,(?= [a-z])")
TITLE_PREFIX = re.compile(rf"{build_pattern('title_prefixes')} ")
TITLE_SUFFIX = re.compile(r"(?: (?:recipe|by|with|from|using))+$", re.IGNORECASE)
# "Day 12", "30 days of soup"
SERIES_NUMBER = re.compile(
    rf"{build_pattern('series_words')}\.? ?\d|\d (?:{'|'.join(TERMS['series_words'])})s\b"
)
CAPITALIZED_WORD = r"[A-ZÀ-Þ][\w'’-]{1,30}"
CAPITALIZED_RUN = re.compile(
    rf"\b{CAPITALIZED_WORD}(?: (?:& |and |with )?{CAPITALIZED_WORD}){{1,6}}"
)
# "try these chewy cookies", "this soup is…"
INTRODUCED_NAME = re.compile(
    rf"{build_pattern('demonstratives')} (?!is |are )([\w'-]{{1,30}}(?: [\w'-]{{1,30}}){{0,4}}?)"
    r"(?= (?:is|are|that|will|for)\b|$)"
)
DISH_TERMS = (TERMS["breakfast"] | TERMS["lunch"] | TERMS["dinner"] | TERMS["snack"]) - {
    *("breakfast", "lunch", "dinner", "snack", "dessert")
}
MAX_TITLE_WORDS = 10
MAX_SEARCHED_LINES = 12


def find_title(lines: list[Line]) -> str | None:
    """Prefer a short opening clause, then a dish's name (first in capitals), then any clause."""
    lines = list(takewhile(lambda line: line.kind is not LineKind.INGREDIENT_HEADING, lines))
    lines = lines[:MAX_SEARCHED_LINES]
    clauses = [clause for line in lines for clause in split_clauses(line)]
    if not clauses:
        return None
    names = [clause for clause in clauses if is_name(clause)]
    opens_with_name = is_name(clauses[0]) and not is_fragment(clauses[0], lines)
    candidates = [
        *(clauses[:1] if opens_with_name else []),
        *(name for name in names if name.isupper() and " " in name and mentions_dish(name)),
        *(name for clause in clauses for name in find_dish_names(clause)),
        *names,
        *clauses,
    ]
    title = candidates[0].lower() if candidates[0].isupper() else candidates[0]
    return title[0].upper() + title[1:]


def is_fragment(clause: str, lines: list[Line]) -> bool:
    """Return whether `clause` is a question, the start of a list, or a one-word sentence."""
    endings = "?," if " " in clause else "?,."
    return any(f"{clause}{ending}" in line.text for line in lines for ending in endings)


def split_clauses(line: Line) -> list[str]:
    if line.kind in HEADING_KINDS or TERMS["section_names"].issuperset(line.words):
        return []
    clauses = map(clean_clause, CLAUSE_END.split(MENTION.sub("", line.text)))
    return [
        clause
        for clause in clauses
        if len(clause) > 2
        and WORD.search(clause)
        and not SERIES_NUMBER.search(fold_text(clause))
        and classify_text(clause) not in (*HEADING_KINDS, LineKind.NOISE, LineKind.DETAIL)
    ]


def clean_clause(clause: str) -> str:
    clause = " ".join(clause.split()).strip(" \"“”'*_~-–—,;)<>=")
    prefix = TITLE_PREFIX.match(fold_text(clause))
    return TITLE_SUFFIX.sub("", clause[prefix.end() :] if prefix else clause)


def is_name(clause: str) -> bool:
    words = WORD.findall(fold_text(clause))
    return len(words) <= MAX_TITLE_WORDS and {*TERMS["prose_words"], "my"}.isdisjoint(words)


def find_dish_names(clause: str) -> list[str]:
    introduced = INTRODUCED_NAME.finditer(fold_text(clause))
    names = [
        *(re.sub(r"^(?:This|These|My) ", "", run) for run in CAPITALIZED_RUN.findall(clause)),
        *(clean_clause(clause[match.start(1) : match.end(1)]) for match in introduced),
        clause,
    ]
    return [name for name in names if is_name(name) and mentions_dish(name)]


def mentions_dish(text: str) -> bool:
    words = WORD.findall(fold_text(text))
    return any(is_food(word) or word.removesuffix("s") in DISH_TERMS for word in words)
