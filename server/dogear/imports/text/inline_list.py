"""Splits a sentence that holds a list without bullets: `2 eggs 1 cup milk Salt Whisk it all`."""

import re
from itertools import pairwise

from dogear.imports.text.inline_items import find_item_starts
from dogear.imports.text.inline_tokens import (
    AMOUNT_START,
    CONJUNCTIONS,
    CONNECTORS,
    ItemState,
    Token,
    tokenize,
)
from dogear.imports.text.instructions import STEP_OPENER, is_cooking_prose, starts_instruction
from dogear.imports.text.patterns import MEASURE, OVEN_SETTING
from dogear.imports.text.vocabulary import FOOD_HEADS, TERMS, fold_text, is_food

TRAILING_SEPARATOR = re.compile(rf"[,;]? (?:{'|'.join(map(re.escape, CONJUNCTIONS))})$|[,;]$")
INTRODUCING_VERBS = TERMS["verbs"] - TERMS["section_heads"]
MIN_ITEMS_IN_INSTRUCTION = 3
MIN_BARE_ITEMS = 5
MAX_BARE_ITEM_WORDS = 3
MEASURE_LOOKAHEAD_LENGTH = 30


def split_list_item(text: str, is_list_expected: bool) -> list[str]:
    """Split a bulleted item from a method that follows it without a separator."""
    tokens = tokenize(text)
    end = find_list_end(tokens, is_list_expected)
    return split_pieces(text, [token.start for token in tokens[end : end + 1]])


def split_inline_list(text: str, is_list_expected: bool) -> list[str]:
    tokens = tokenize(text)
    is_list_expected = is_list_expected or is_food_enumeration(text)
    if not is_inline_list(tokens, is_list_expected):
        return [text]
    end = find_list_end(tokens, is_list_expected)
    starts = find_item_starts(tokens[:end], is_list_expected)
    pieces = split_pieces(text, [*starts, *(token.start for token in tokens[end : end + 1])])
    return [TRAILING_SEPARATOR.sub("", piece) for piece in pieces]


def split_pieces(text: str, starts: list[int]) -> list[str]:
    return [text[start:end].strip() for start, end in pairwise([0, *starts, len(text)])]


def is_food_enumeration(text: str) -> bool:
    """`spinach, frozen mango, banana, oat milk, chia` is a list even without a heading."""
    items = [item.split() for item in fold_text(text).strip(" .!").split(", ")]
    food_count = sum(
        0 < len(words) <= MAX_BARE_ITEM_WORDS and is_food(words[-1]) for words in items
    )
    return food_count >= max(MIN_BARE_ITEMS, len(items) - 1)


def is_inline_list(tokens: list[Token], is_list_expected: bool) -> bool:
    if not tokens:
        return False
    amount_indexes = [index for index, token in enumerate(tokens) if token.is_amount]
    introduction = tokens[: amount_indexes[0]] if amount_indexes else []
    has_verb = any(token.word in INTRODUCING_VERBS for token in introduction[-4:])
    if is_list_expected and tokens[0].is_amount:
        return True
    if starts_instruction(tokens[0].following) or (has_verb and not is_list_expected):
        # The amounts of a step follow a verb, a comma or a connector.
        predecessors = [tokens[index - 1] for index in amount_indexes if index > 0]
        unjoined_count = sum(
            token.is_name and token.text.isalpha() and token.word not in TERMS["verbs"]
            for token in predecessors
        )
        return unjoined_count >= MIN_ITEMS_IN_INSTRUCTION
    if is_list_expected:
        return bool(amount_indexes) or TERMS["prose_words"].isdisjoint(t.word for t in tokens[:6])
    has_measure = any(MEASURE.match(tokens[index].following) for index in amount_indexes)
    return len(amount_indexes) >= 2 and has_measure


def find_list_end(tokens: list[Token], is_list_expected: bool) -> int:
    """Return the index of the method's first token, or the token count if no method follows."""
    item = ItemState()
    is_in_list = is_list_expected
    for index, (previous, token) in enumerate(pairwise(tokens), start=1):
        if previous.is_amount and item.has_name:
            # A list with names first can end with an amount.
            item = ItemState(has_name=not tokens[0].is_amount and tokens[0].is_food)
        item.add(previous)
        is_in_list |= item.has_amount
        is_complete = is_in_list and item.has_name and not previous.is_connector
        if is_complete and starts_method(token, item):
            return index
    return len(tokens)


def starts_method(token: Token, item: ItemState) -> bool:
    words = token.following.split(maxsplit=3)
    if len(words) < 2 or token.word in TERMS["preparations"] | FOOD_HEADS:
        return False
    # "melt, toss and chill"
    is_verb_series = (
        token.text.endswith(",") and {token.word, words[1].rstrip(",")} <= TERMS["verbs"]
    )
    if is_verb_series or OVEN_SETTING.match(token.following):
        return True
    is_opener = STEP_OPENER.match(token.following) is not None
    if token.is_capitalized:
        # A German step ends with its verb, so it starts with an article or an opener.
        has_own_start = starts_instruction(" ".join(words[:3])) or token.word in CONNECTORS
        has_own_start |= words[1].rstrip(",.") in TERMS["final_verbs"]
        is_verb = has_own_start and not AMOUNT_START.match(words[1]) and not token.is_in_name
        return (is_opener or is_verb) and starts_instruction(token.following)
    if not item.has_food or not starts_instruction(token.following):
        return False
    if token.word in TERMS["verbs"] and words[1] in TERMS["verb_objects"]:
        return True
    # Without a capital, "biscuit mix" and "tuna in a can" are more likely part of an item.
    is_noun = token.word in TERMS["noun_verbs"] and words[1] not in CONJUNCTIONS
    is_verb = token.word in TERMS["verbs"] and not is_noun
    has_vessel = is_opener and not TERMS["equipment"].isdisjoint(token.following.split()[:4])
    precedes_item = MEASURE.search(token.following, 0, MEASURE_LOOKAHEAD_LENGTH) is not None
    return has_vessel or (is_verb and is_cooking_prose(token.following) and not precedes_item)
