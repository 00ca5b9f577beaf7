"""Prefix search over USDA descriptions and alias names, with everyday foods first."""

import heapq
import re
from bisect import bisect_left
from collections import defaultdict
from dataclasses import dataclass
from functools import cache

from dogear.nutrition.food_table import Food, load_aliases, load_foods, load_primary_aliases
from dogear.nutrition.matcher import correct_spelling, load_match_index
from dogear.nutrition.words import split_stems, split_words, stem_word

MAX_RESULT_COUNT = 30

# USDA writes brand names in capitals.
SPECIALITY_DESCRIPTION = re.compile(r"[A-Z]{3}|^(Babyfood|Infant|Fast [Ff]ood|Restaurant|School)")


@dataclass(frozen=True)
class SearchIndex:
    sorted_stems: list[str]
    food_ids_by_stem: dict[str, set[str]]
    # The rank of each food when the query names none: lower is more everyday.
    default_ranks: dict[str, int]
    food_ids_by_alias_name: dict[str, set[str]]


@cache
def load_search_index() -> SearchIndex:
    foods = load_foods()
    alias_ranks: dict[str, int] = {}
    for alias in load_aliases():
        alias_ranks.setdefault(alias.food.id, len(alias_ranks))
    food_ids_by_stem = defaultdict(set)
    for food in foods.values():
        for stem in split_stems(food.description):
            food_ids_by_stem[stem].add(food.id)
    ranked_foods = sorted(
        foods.values(),
        key=lambda food: (
            alias_ranks.get(food.id, len(alias_ranks)),
            SPECIALITY_DESCRIPTION.search(food.description) is not None,
            len(food.description),
        ),
    )
    return SearchIndex(
        sorted_stems=sorted(food_ids_by_stem),
        food_ids_by_stem=dict(food_ids_by_stem),
        default_ranks={food.id: rank for rank, food in enumerate(ranked_foods)},
        food_ids_by_alias_name={
            " ".join(stems): {alias.food.id for alias in aliases}
            for stems, aliases in load_match_index().aliases_by_name.items()
        },
    )


def find_described_ids(word: str) -> set[str]:
    """Return the foods whose description has a word that starts with `word`, or its singular."""
    index = load_search_index()
    start = bisect_left(index.sorted_stems, word)
    end = bisect_left(index.sorted_stems, word + "\U0010ffff")
    stems = [*index.sorted_stems[start:end], correct_spelling(stem_word(word))]
    return set().union(*(index.food_ids_by_stem.get(stem, ()) for stem in stems))


def find_aliased_ids(name_prefix: str) -> set[str]:
    food_ids_by_name = load_search_index().food_ids_by_alias_name
    return set().union(
        *(ids for name, ids in food_ids_by_name.items() if f" {name_prefix}" in f" {name}")
    )


def search_foods(query: str) -> list[Food]:
    """Return foods by description or alias: the one that `query` names, then everyday ones."""
    words = split_words(query)
    if not words:
        return []
    index = load_search_index()
    stems = [correct_spelling(stem_word(word)) for word in words]
    named_ids = index.food_ids_by_alias_name.get(" ".join(stems), set())
    aliased_ids = find_aliased_ids(" ".join(stems))
    described_ids = set.intersection(*map(find_described_ids, words))
    whole_word_ids = set.intersection(*(index.food_ids_by_stem.get(stem, set()) for stem in stems))
    primary_aliases = load_primary_aliases()
    best_ids = heapq.nsmallest(
        MAX_RESULT_COUNT,
        described_ids | aliased_ids,
        key=lambda food_id: (
            food_id not in named_ids,
            not primary_aliases[food_id].names,
            food_id not in aliased_ids,
            food_id not in whole_word_ids,
            food_id not in described_ids,
            index.default_ranks[food_id],
        ),
    )
    return [load_foods()[food_id] for food_id in best_ids]
