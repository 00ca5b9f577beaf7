"""Normalisation that makes spellings and inflections of a food's name compare equal."""

import re
import unicodedata
from functools import lru_cache

Stems = tuple[str, ...]

WORD = re.compile(r"[^\W_]+%?")
POSSESSIVE_OR_ACCENT = re.compile(r"['’]s\b|[\u0300-\u036f]")

# Applied in order; the first pattern that matches wins.
SINGULAR_RULES = [
    (re.compile(r"ies?$"), "y"),
    (re.compile(r"(?<=lea|hal|loa)ves$"), "f"),
    (re.compile(r"(o|ch|sh|ss|x)es$"), r"\1"),
    (re.compile(r"(?<=\w[^su])s$"), ""),
]

SPELLING_VARIANTS = {
    "chile": "chili",
    "chilli": "chili",
    "chilly": "chili",
    "chily": "chili",
    "colour": "color",
    "colouring": "coloring",
    "dry": "dried",
    "filet": "fillet",
    "flavouring": "flavoring",
    "lasagne": "lasagna",
    "lite": "light",
    "tinned": "canned",
    "yoghurt": "yogurt",
}


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower case, without accents or possessive endings."""
    decomposed = unicodedata.normalize("NFKD", text).casefold().replace("&", " and ")
    return WORD.findall(POSSESSIVE_OR_ACCENT.sub("", decomposed))


@lru_cache(maxsize=16_384)
def stem_word(word: str) -> str:
    for pattern, replacement in SINGULAR_RULES:
        if pattern.search(word):
            word = pattern.sub(replacement, word)
            break
    return SPELLING_VARIANTS.get(word, word)


def split_stems(text: str) -> Stems:
    return tuple(map(stem_word, split_words(text)))
