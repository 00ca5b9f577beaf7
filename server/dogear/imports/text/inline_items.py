"""Finds where each item starts in a list without bullets: `2 eggs 1 cup milk Salt`."""

import re
from itertools import pairwise

from dogear.imports.text.inline_tokens import CONJUNCTIONS, CONNECTORS, ItemState, Token
from dogear.imports.text.patterns import MEASURE, QUANTITY, UNIT
from dogear.imports.text.vocabulary import (
    FOOD_HEADS,
    FOOD_SUFFIXES,
    TERMS,
    WORD,
    build_pattern,
    is_food,
)

ITEM_START = re.compile(build_pattern("item_starts"))
AMOUNT_PHRASE = re.compile(build_pattern("amount_phrases"))
ARTICLE = re.compile(build_pattern("articles"))
FINAL_AMOUNT = re.compile(
    rf"(?:{QUANTITY}(?: ?{UNIT})?|{build_pattern('unmeasured_amounts')})[,;.]?$"
)
# "hojas de menta"
GENITIVE = re.compile(rf"[^\W\d_]+ {build_pattern('genitives')}[ ']([^\W\d_]+)")
MIN_NAME_FIRST_AMOUNTS = 2
MAX_NAME_TOKENS = 4


def find_item_starts(tokens: list[Token], is_list_expected: bool) -> list[int]:
    """Return the offset of each item after the first."""
    if is_name_first(tokens):
        return find_name_first_starts(tokens)
    predecessors = [previous for previous, token in pairwise(tokens) if token.is_amount]
    comma_count = sum(token.text.endswith((",", ";")) for token in predecessors or tokens)
    has_commas = not predecessors or comma_count > 0
    # Where commas separate the items, adjacent foods are one name.
    has_only_commas = comma_count >= 2 and 2 * comma_count >= len(predecessors)
    # Where capitals start the items, a food in lower case continues a name.
    has_capitals = any(
        previous.is_food and not previous.is_capitalized and token.is_capitalized and token.is_food
        for previous, token in pairwise(tokens)
    )
    starts: list[int] = []
    item = ItemState()
    for previous, token in pairwise(tokens):
        item.add(previous)
        is_in_list = is_list_expected or item.has_amount or bool(starts)
        may_start_name = is_in_list and not previous.is_connector and not has_only_commas
        if item.has_name and (
            starts_amount(previous, token, item)
            or (may_start_name and starts_name(previous, token, item, has_capitals))
            or (is_in_list and has_commas and follows_separator(previous, token))
            or (comma_count and len(starts) > 1 and is_last_item(previous, token))
        ):
            starts.append(token.start)
            item = ItemState()
    return starts


def is_name_first(tokens: list[Token]) -> bool:
    """`Flour 250 g, Eggs 3` starts with a name, and has amounts that no name follows."""
    if tokens[0].is_amount or not any(token.is_amount for token in tokens[: MAX_NAME_TOKENS + 1]):
        return False
    clauses = " ".join(token.text for token in tokens).lower().split(", ")
    final_amount_count = sum(FINAL_AMOUNT.search(clause) is not None for clause in clauses)
    amount_count = sum(token.text[0].isdigit() for token in tokens)
    return amount_count >= MIN_NAME_FIRST_AMOUNTS and 2 * final_amount_count > len(clauses)


def find_name_first_starts(tokens: list[Token]) -> list[int]:
    starts = []
    has_amount = False
    for previous, token in pairwise(tokens):
        has_amount |= previous.text[0].isnumeric() or token.follows_phrase
        is_complete = has_amount or previous.text.endswith(",")
        is_remark = token.word in TERMS["preparations"]
        if is_complete and token.is_name and not is_remark and not previous.is_connector:
            starts.append(token.start)
            has_amount = False
    return starts


def starts_amount(previous: Token, token: Token, item: ItemState) -> bool:
    if previous.word in CONJUNCTIONS:
        return item.has_amount and item.has_food and MEASURE.match(token.following) is not None
    if previous.is_connector:
        return not item.has_amount and token.is_amount and previous.word in ("-", "–")
    return token.is_amount or (item.has_food and AMOUNT_PHRASE.match(token.following) is not None)


def starts_name(previous: Token, token: Token, item: ItemState, has_capitals: bool) -> bool:
    """Return whether an item without an amount starts at `token`."""
    if token.follows_phrase and item.has_food and token.is_name:
        return True
    is_remark = token.word in TERMS["preparations"] - TERMS["optional_words"]
    is_remark &= ITEM_START.match(token.following) is None
    if (is_remark and not token.precedes_food) or previous.text.endswith(","):
        return False
    if token.text.isupper() and (previous.text.istitle() or token.word in CONJUNCTIONS):
        return False
    is_elided_connector = token.word[1:2] == "'"  # "d'olive"
    if previous.word in TERMS["food_modifiers"] or previous.is_amount or is_elided_connector:
        return False
    if not token.is_capitalized:
        is_sentence_case = has_capitals or (previous.is_capitalized and not item.has_amount)
        is_marked = is_whole_name(previous) or ITEM_START.match(token.following) is not None
        may_start = is_marked or token.word in TERMS["food_modifiers"] or not is_sentence_case
        return item.has_food and may_start and starts_food_name(previous, token)
    if not previous.is_capitalized:
        return item.has_food or not item.has_amount or follows_unknown_name(previous, token)
    if token.word in FOOD_HEADS or not item.has_food:
        return False
    # In title case, the words of one name have capitals too: "2 Tbsp Ginger Basil Syrup".
    is_boundary = ends_name(previous) or previous.word in FOOD_HEADS
    is_boundary |= ITEM_START.match(token.following) is not None
    return not item.has_amount or (is_boundary and starts_food_name(previous, token))


def follows_unknown_name(previous: Token, token: Token) -> bool:
    """A capitalized food after `1 tsp baharat` starts an item, but German nouns have capitals."""
    return token.is_food and previous.is_name and not ends_name(token)


def ends_name(token: Token) -> bool:
    return token.word in TERMS["final_food_words"] or token.text[0] == "(" or is_whole_name(token)


def is_whole_name(token: Token) -> bool:
    """A German compound is one word, so no other noun continues it."""
    return token.word in TERMS["single_word_foods"] or token.word.endswith(FOOD_SUFFIXES)


def starts_food_name(previous: Token, token: Token) -> bool:
    """`spinach banana` is two items, whereas `cherry tomatoes` and `garlic salt` are one each."""
    is_complete = ends_name(previous)
    if not is_complete and not previous.is_food:
        return False
    if ITEM_START.match(token.following):
        return is_complete or previous.word not in TERMS["salt_flavours"]
    if token.word in TERMS["food_modifiers"] or (is_complete and not token.is_food):
        return token.precedes_food and token.is_name
    if (genitive := GENITIVE.match(token.following)) and token.word not in CONNECTORS:
        return is_food(genitive[1]) and token.word not in FOOD_HEADS | TERMS["preparations"]
    forms = {token.word, token.word.removesuffix("s")}
    if not token.is_food or forms & FOOD_HEADS:
        return False
    return is_complete or previous.word.endswith("s") or not forms & TERMS["compound_heads"]


def is_last_item(previous: Token, token: Token) -> bool:
    """In `eggs, milk and flour` the conjunction separates items; in `salt and pepper` it joins."""
    is_name = token.is_food or token.precedes_food
    is_seasoning = not TERMS["staples"].isdisjoint(WORD.findall(token.following)[:2])
    return previous.word in CONJUNCTIONS - {"with"} and is_name and not is_seasoning


def follows_separator(previous: Token, token: Token) -> bool:
    """`1 onion, diced` has a remark; `mayo, diced celery` and `mayo, a lime` have two items."""
    if not previous.text.endswith((",", ";")):
        return False
    if token.word in CONNECTORS - CONJUNCTIONS:
        return ARTICLE.match(token.following) is not None
    is_new_name = token.text.istitle() and not previous.is_capitalized
    names_food = ITEM_START.match(token.following) or (
        token.precedes_food and "," not in token.text
    )
    return token.word not in TERMS["preparations"] or is_new_name or bool(names_food)
