"""The splitter's terms, merged from the files in vocabulary_data/ (one a language).

Every term is folded, so every pattern and set here applies to `fold_text` output.
"""

import re
import tomllib
import unicodedata
from collections import defaultdict
from pathlib import Path

DATA_DIRECTORY = Path(__file__).with_name("vocabulary_data")

# Latin, Greek and Cyrillic letters to their lower-case base letter.
FOLDED_CHARACTERS = {
    code: unicodedata.normalize("NFD", chr(code).lower())[0] for code in range(0x41, 0x530)
} | dict.fromkeys(map(ord, "’‘´`"), "'")

WORD = re.compile(r"[^\W\d_]+(?:[&-][^\W\d_]+)*")


def fold_text(text: str) -> str:
    """Remove case and accents. The length is unchanged, so offsets apply to `text` too."""
    return text.translate(FOLDED_CHARACTERS)


def load_terms() -> dict[str, frozenset[str]]:
    terms: defaultdict[str, set[str]] = defaultdict(set)
    for path in DATA_DIRECTORY.glob("*.toml"):
        for key, value in tomllib.loads(path.read_text(encoding="utf-8")).items():
            terms[key].update(fold_text(term.strip()) for term in value.split(","))
    return {key: frozenset(values) for key, values in terms.items()}


TERMS = load_terms()


def build_pattern(*keys: str) -> str:
    """Return a group that matches the longest term of `keys`, but not a part of a word."""
    terms = sorted({term for key in keys for term in TERMS[key]}, key=lambda t: (-len(t), t))
    word_start, word_end = r"(?<![^\W\d_])", r"(?!(?<=[^\W\d_])[^\W\d_])"
    return f"(?:{word_start}(?:{'|'.join(map(re.escape, terms))}){word_end})"


# Words that continue the name of a food: "soy sauce", "cream cheese".
FOOD_HEADS = TERMS["food_heads"] | TERMS["final_food_words"]
FOODS = TERMS["foods"] | FOOD_HEADS


def is_food(word: str) -> bool:
    return word in FOODS or word.removesuffix("s") in FOODS
