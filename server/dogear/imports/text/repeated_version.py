"""Detects a second version of the recipe: a translation, or the same list in other units."""

import re
from collections import Counter

from dogear.imports.text.lines import ITEM_KINDS, Line, LineKind
from dogear.imports.text.vocabulary import TERMS

MIN_VERSION_LENGTH = 3
MIN_SHARED_NUMBER_SHARE = 0.75
MIN_SHARED_NAME_SHARE = 0.75
NUMBER = re.compile(r"\d+|[¼½¾⅓⅔]")


def count_first_version_items(lines: list[Line], ingredient_indexes: list[int]) -> int:
    """Return how many of the ingredients precede a repetition of the list; all, if none does."""
    items = [lines[index] for index in ingredient_indexes]
    half_count = len(items) // 2
    if half_count < MIN_VERSION_LENGTH:
        return len(items)
    if has_same_names(items[:half_count], items[half_count:]):
        return half_count
    for count in (half_count, half_count + 1):
        separator = lines[ingredient_indexes[count - 1] + 1 : ingredient_indexes[count]]
        is_new_text = any(line.kind not in (LineKind.LABEL, *ITEM_KINDS) for line in separator)
        if is_new_text and has_same_numbers(items[:count], items[count:]):
            return count
    return len(items)


def has_same_names(first: list[Line], second: list[Line]) -> bool:
    pairs = zip(first, second, strict=False)
    same_count = sum(get_name(one) == get_name(other) for one, other in pairs)
    return len(first) == len(second) and same_count >= MIN_SHARED_NAME_SHARE * len(first)


def get_name(item: Line) -> list[str]:
    """Return the last two words, since a version for another country may rename the variety."""
    return [word for word in item.words if word not in TERMS["units"]][-2:]


def has_same_numbers(first: list[Line], second: list[Line]) -> bool:
    """A translation keeps the numbers, although it may add conversions."""
    first_numbers, second_numbers = count_numbers(first), count_numbers(second)
    smaller_total = min(first_numbers.total(), second_numbers.total())
    shared_total = (first_numbers & second_numbers).total()
    return shared_total >= max(MIN_VERSION_LENGTH, MIN_SHARED_NUMBER_SHARE * smaller_total)


def count_numbers(items: list[Line]) -> Counter[str]:
    return Counter(number for item in items for number in NUMBER.findall(item.text))
