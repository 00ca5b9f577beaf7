"""The splitter's terms, merged from the files in vocabulary_data/ (one a language).

Every term is folded, so every pattern and set here applies to `fold_text` output.
"""

import re
import tomllib
import unicodedata
from collections import defaultdict
from itertools import groupby, product
from operator import itemgetter
from pathlib import Path

DATA_DIRECTORY = Path(__file__).with_name("vocabulary_data")
NOUN_KEYS = ("foods", "single_word_foods", "food_heads", "units", "section_names", "equipment")

# Latin, Greek and Cyrillic letters to their lower-case base letter.
FOLDED_CHARACTERS = {
    code: unicodedata.normalize("NFD", chr(code).lower())[0] for code in range(0x41, 0x530)
} | dict.fromkeys(map(ord, "’‘´`"), "'")

WORD = re.compile(r"[^\W\d_]+(?:[&-][^\W\d_]+)*")


def fold_text(text: str) -> str:
    """Remove case and accents. The length is unchanged, so offsets apply to `text` too."""
    return text.translate(FOLDED_CHARACTERS)


def split_terms(value: str) -> set[str]:
    return {fold_text(term.strip()) for term in value.split(",")}


def load_terms() -> dict[str, frozenset[str]]:
    """A combination adds every prefix joined to every suffix, except forms that are nouns."""
    terms: defaultdict[str, set[str]] = defaultdict(set)
    combinations = []
    for path in DATA_DIRECTORY.glob("*.toml"):
        language = tomllib.loads(path.read_text(encoding="utf-8"))
        combinations += language.pop("combinations", [])
        for key, value in language.items():
            terms[key] |= split_terms(value)
    nouns = {f"{noun}{plural}" for key in NOUN_KEYS for noun in terms[key] for plural in ("", "s")}
    for combination in combinations:
        parts = product(split_terms(combination["prefixes"]), split_terms(combination["suffixes"]))
        terms[combination["key"]] |= set(map("".join, parts)) - nouns
    return {key: frozenset(values) for key, values in terms.items()}


TERMS = load_terms()


def build_pattern(*keys: str) -> str:
    """Return a group that matches the longest term of `keys`, but not a part of a word."""
    terms = sorted({term for key in keys for term in TERMS[key]})
    word_start, word_end = r"(?<![^\W\d_])", r"(?!(?<=[^\W\d_])[^\W\d_])"
    return f"(?:{word_start}{build_trie_pattern(terms)}{word_end})"


def build_trie_pattern(sorted_terms: list[str]) -> str:
    """Factor out common prefixes, so that matching time does not grow with the vocabulary."""
    branches = [
        re.escape(initial) + build_trie_pattern([term[1:] for term in group])
        for initial, group in groupby(filter(None, sorted_terms), key=itemgetter(0))
    ]
    if sorted_terms[0] == "":
        branches.append("")
    return branches[0] if len(branches) == 1 else f"(?:{'|'.join(branches)})"


# Words that continue the name of a food: "soy sauce", "cream cheese".
FOOD_HEADS = TERMS["food_heads"] | TERMS["final_food_words"]
FOODS = TERMS["foods"] | TERMS["single_word_foods"] | FOOD_HEADS
# The last parts of German compounds: "Dinkelmehl".
FOOD_SUFFIXES = tuple(TERMS["food_suffixes"])


def is_food(word: str) -> bool:
    return word in FOODS or word.removesuffix("s") in FOODS or word.endswith(FOOD_SUFFIXES)
