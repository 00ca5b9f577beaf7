"""Matches an ingredient's name to an alias. A doubtful name gets no match.

The last word of a name that is not a descriptor is its head: "vinegar" in "red wine vinegar".
A name matches the longest alias that has the same head and only words that the line has.
"""

from collections import defaultdict
from dataclasses import dataclass
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from dogear.nutrition.food_table import Aisle, Alias, load_aliases, load_foods
from dogear.nutrition.implied_words import add_used_part, get_context
from dogear.nutrition.ingredient_line import IngredientLine
from dogear.nutrition.vocabulary import (
    ALTERING_WORDS,
    AMBIGUOUS_NAMES,
    CATEGORY_WORDS,
    CLAUSE_WORDS,
    DESCRIPTORS,
    MEAT_SUBSTITUTE_WORDS,
    NON_FLESH_WORDS,
)
from dogear.nutrition.words import Stems, split_stems, split_words

MIN_CORRECTED_WORD_LENGTH = 6
# The first two digits of a USDA id are its food group.
FRUIT_GROUP = "09"


@dataclass(frozen=True)
class MatchIndex:
    aliases_by_name: dict[Stems, list[Alias]]
    names_by_head: dict[str, list[Stems]]
    alias_words: list[str]
    known_words: frozenset[str]


@cache
def load_match_index() -> MatchIndex:
    aliases_by_name = defaultdict(list)
    for alias in load_aliases():
        for stems in dict.fromkeys(map(split_stems, alias.names)):
            aliases_by_name[stems].append(alias)
    names_by_head = defaultdict(list)
    for stems in aliases_by_name:
        names_by_head[stems[-1]].append(stems)
    alias_words = {stem for stems in aliases_by_name for stem in stems}
    usda_text = " ".join({w for food in load_foods().values() for w in food.description.split()})
    return MatchIndex(
        aliases_by_name=dict(aliases_by_name),
        names_by_head=dict(names_by_head),
        alias_words=sorted(alias_words),
        known_words=DESCRIPTORS.union(alias_words, split_stems(usda_text)),
    )


def correct_spelling(stem: str) -> str:
    """Return the only alias word one edit from `stem`, if `stem` is long and not a known word."""
    index = load_match_index()
    if len(stem) < MIN_CORRECTED_WORD_LENGTH or stem in index.known_words:
        return stem
    matches = process.extract(stem, index.alias_words, scorer=OSA.distance, score_cutoff=1)
    corrections = [word for word, _, _ in matches if word[0] == stem[0]]
    return corrections[0] if len(corrections) == 1 else stem


def remove_trailing_clause(name: Stems) -> Stems:
    """Cut "tomatoes in juice" to "tomatoes", unless an alias has the clause, as "tuna in oil"."""
    aliases_by_name = load_match_index().aliases_by_name
    for index, stem in enumerate(name):
        if stem not in CLAUSE_WORDS or DESCRIPTORS.issuperset(name[:index]):
            continue
        is_alias = any(name[start:] in aliases_by_name for start in range(index))
        return name if is_alias else name[:index]
    return name


def find_longest_alias_name(stems: Stems) -> Stems | None:
    """Return the longest alias name within `stems` that shares its last word.

    Among names of one length, that whose words are nearest the end wins: "red chili pepper"
    prefers "chili pepper" to "red pepper".
    """
    positions = {stem: position for position, stem in enumerate(stems)}
    names = load_match_index().names_by_head.get(stems[-1], [])
    return max(
        (name for name in names if all(stem in positions for stem in name)),
        key=lambda name: (len(set(name)), sum(positions[stem] for stem in set(name))),
        default=None,
    )


def is_descriptor(stem: str) -> bool:
    return stem in DESCRIPTORS or stem[0].isdigit()


def is_different_food(alias: Alias, alias_name: Stems, name: Stems) -> bool:
    """Whether the words of `name` that `alias_name` lacks make it another food than `alias`."""
    modifiers = set(name) - set(alias_name)
    is_animal = alias.aisle in (Aisle.MEAT, Aisle.SEAFOOD)
    return bool(
        (" ".join(alias_name) in AMBIGUOUS_NAMES and not all(map(is_descriptor, modifiers)))
        or (is_animal and modifiers & MEAT_SUBSTITUTE_WORDS)
        or (is_animal and name[-1] in modifiers & NON_FLESH_WORDS)
        or (alias.food.id.startswith(FRUIT_GROUP) and "leaf" in modifiers)
        or (alias.aisle is Aisle.PRODUCE and "dried" in modifiers)
        or modifiers & ALTERING_WORDS
        or ("free" in modifiers and "sugar" in modifiers.union(alias_name))
    )


def apply_form(alias: Alias, form_words: set[str]) -> Alias | None:
    """Return the cooked or canned form of `alias`: "cooked rigatoni" is "cooked pasta"."""
    if alias.names[0].startswith("cooked "):
        form_words = form_words - {"cooked"}
    aliases_by_name = load_match_index().aliases_by_name
    for form in sorted(form_words & {"cooked", "canned"}):
        if form_aliases := aliases_by_name.get((form, *split_stems(alias.names[0]))):
            return form_aliases[0]
    # A dry grain has about three times the energy of a cooked one.
    return None if "cooked" in form_words and alias.aisle is Aisle.GRAINS else alias


def match_name(name: Stems, context: Stems) -> list[Alias]:
    """Return the aliases for `name`. `context` holds words of the line that may refine it."""
    for end in range(len(name), 0, -1):
        if alias_name := find_longest_alias_name((*context, *name[end:], *name[:end])):
            form_words = {*context, *name} - set(alias_name)
            aliases = [
                form
                for alias in load_match_index().aliases_by_name[alias_name]
                if not is_different_food(alias, alias_name, name)
                and (form := apply_form(alias, form_words))
            ]
            if aliases:
                return aliases
        if not is_descriptor(name[end - 1]):
            break
    return []


def match_specific_name(name: Stems, context: Stems) -> list[Alias]:
    """Like match_name, but "stilton cheese" is stilton, although "cheese" is an alias too."""
    aliases = match_name(name, context)
    if aliases and name[-1] in CATEGORY_WORDS and name not in load_match_index().aliases_by_name:
        specific_aliases = match_name(name[:-1], context)
        if specific_aliases and specific_aliases[0].aisle is aliases[0].aisle:
            return specific_aliases
    return aliases


def match_line(line: IngredientLine) -> list[Alias]:
    """Return the aliases that the first recognised name of `line` can mean, likeliest first.

    There are several when names differ only in number: "pepper" and "peppers".
    """
    for name_text in line.names:
        name = remove_trailing_clause(tuple(map(correct_spelling, split_stems(name_text))))
        if not name:
            continue
        if aliases := match_specific_name(add_used_part(line, name), get_context(line, name)):
            last_word = split_words(name_text)[-1]
            return sorted(aliases, key=lambda alias: last_word not in alias.names)
    return []
