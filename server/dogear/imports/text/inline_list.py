"""Splits a sentence that holds a list without bullets: `2 eggs 1 cup milk Salt Whisk it all`."""

import re
from dataclasses import dataclass

from dogear.imports.text.instructions import STEP_OPENER, starts_instruction
from dogear.imports.text.patterns import MEASURE, QUANTITY
from dogear.imports.text.vocabulary import (
    FOOD_HEADS,
    TERMS,
    WORD,
    build_pattern,
    fold_text,
    is_food,
)

# A parenthesis is part of the token before it, so no item starts inside one.
TOKEN = re.compile(r"(?:\([^()]{0,200}\)|\S)+")
AMOUNT_START = re.compile(rf"~?{QUANTITY}(?!\W{{0,3}}$|[,.] )")
TITLE_CASE_PAIR = re.compile(r"[A-Z][a-z]{1,20} \(?[A-Z][a-z]")
ITEM_START = re.compile(build_pattern("item_starts"))
AMOUNT_PHRASE = re.compile(build_pattern("amount_phrases"))
CONNECTORS = TERMS["connectors"] | {"&", "+", "/", "-", "–", "=", "~"}
CONJUNCTIONS = TERMS["conjunctions"] | {"&", "+"}
TRAILING_SEPARATOR = re.compile(rf"[,;]? (?:{'|'.join(map(re.escape, CONJUNCTIONS))})$|[,;]$")
# "Farina 250 g Uova 3 Burro 40 g": it starts with a name and ends with an amount.
NAME_FIRST_LIST = re.compile(
    r"[A-ZÀ-Þ]\D{2,30} \d+ ?[a-z]{0,10} [A-ZÀ-Þ].*(?:\d ?[a-z]{0,2}|q\.?b\.?)$"
)
LOOKAHEAD_LENGTH = 120
MIN_ITEMS_IN_INSTRUCTION = 3


@dataclass(frozen=True)
class Token:
    start: int
    text: str
    # The folded text without surrounding punctuation.
    word: str
    # The folded text from this token on, up to LOOKAHEAD_LENGTH.
    following: str
    # Whether this and the next token are in title case, as in "Cool Whip".
    is_in_name: bool

    @property
    def is_amount(self) -> bool:
        return AMOUNT_START.match(self.following) is not None

    @property
    def is_capitalized(self) -> bool:
        return self.text[0].isupper()

    @property
    def precedes_food(self) -> bool:
        next_word = WORD.search(self.following, len(self.text))
        return next_word is not None and is_food(next_word[0])


@dataclass
class ItemState:
    """What the item being read holds so far."""

    has_amount: bool = False
    has_name: bool = False
    has_food: bool = False

    def add(self, token: Token) -> None:
        self.has_amount |= token.is_amount
        self.has_food |= is_food(token.word)
        is_filler = token.word in TERMS["units"] or token.word in CONNECTORS
        self.has_name |= WORD.match(token.text.lstrip("@")) is not None and not is_filler


def tokenize(text: str) -> list[Token]:
    folded = fold_text(text)
    return [
        Token(
            match.start(),
            text[match.start() : match.end()],
            match[0].strip(",.;:!*\"'"),
            folded[match.start() : match.start() + LOOKAHEAD_LENGTH],
            TITLE_CASE_PAIR.match(text, match.start()) is not None,
        )
        for match in TOKEN.finditer(folded)
    ]


def split_list_item(text: str, is_list_expected: bool) -> list[str]:
    """Split a bulleted item from a method that follows it without a separator."""
    tokens = tokenize(text)
    item = ItemState()
    for previous, token in zip(tokens[:1] + tokens, tokens, strict=False):
        is_item = item.has_name and (item.has_amount or is_list_expected)
        if is_item and previous.word not in CONNECTORS and starts_method(token, item):
            return [text[: token.start].strip(), text[token.start :]]
        item.add(token)
    return [text]


def split_inline_list(text: str, is_list_expected: bool) -> list[str]:
    tokens = tokenize(text)
    if not is_inline_list(tokens, is_list_expected):
        return [text]
    if is_list_expected and NAME_FIRST_LIST.match(text):
        return re.split(r"(?<=[^A-ZÀ-Þ ]) (?=[A-ZÀ-Þ])", text)
    amount_predecessors = [tokens[i - 1] for i in range(1, len(tokens)) if tokens[i].is_amount]
    has_comma_separators = not amount_predecessors or any(
        token.text.endswith(",") for token in amount_predecessors
    )
    starts = [0]
    item = ItemState()
    for previous, token in zip([tokens[0], *tokens], tokens, strict=False):
        is_in_list = is_list_expected or item.has_amount or len(starts) > 1
        is_joined = previous.word in CONNECTORS and previous.text[-1] not in ",:"
        if item.has_name and is_in_list and not is_joined and starts_method(token, item):
            starts.append(token.start)
            break
        if item.has_name and (
            starts_amount(previous, token, item)
            or (is_in_list and not is_joined and starts_name(previous, token, item))
            or (is_in_list and has_comma_separators and follows_separator(previous, token))
            or (has_comma_separators and len(starts) > 2 and is_last_item(previous, token))
        ):
            starts.append(token.start)
            item = ItemState()
        item.add(token)
    pieces = (text[start:end] for start, end in zip(starts, [*starts[1:], None], strict=True))
    return [TRAILING_SEPARATOR.sub("", piece.strip()) for piece in pieces]


def is_inline_list(tokens: list[Token], is_list_expected: bool) -> bool:
    if not tokens:
        return False
    amount_indexes = [index for index, token in enumerate(tokens) if token.is_amount]
    introduction = tokens[: amount_indexes[0]] if amount_indexes else []
    has_verb = any(token.word in TERMS["verbs"] for token in introduction[-4:])
    if is_list_expected and tokens[0].is_amount:
        return True
    if starts_instruction(tokens[0].following) or (has_verb and not is_list_expected):
        # The amounts of a step follow a verb, a comma or a connector.
        predecessors = [tokens[index - 1] for index in amount_indexes if index > 0]
        unjoined_count = sum(is_food(fold_text(token.text)) for token in predecessors)
        return unjoined_count >= MIN_ITEMS_IN_INSTRUCTION
    if is_list_expected:
        return bool(amount_indexes) or TERMS["prose_words"].isdisjoint(t.word for t in tokens[:6])
    has_measure = any(MEASURE.match(tokens[index].following) for index in amount_indexes)
    return len(amount_indexes) >= 2 and has_measure


def starts_method(token: Token, item: ItemState) -> bool:
    words = token.following.split(maxsplit=3)
    if len(words) < 3 or token.word in TERMS["preparations"] | FOOD_HEADS:
        return False
    if token.is_capitalized:
        # A German step ends with its verb, so it starts with an article or an opener.
        has_own_start = starts_instruction(" ".join(words[:3])) or token.word in CONNECTORS
        has_own_start |= words[1].rstrip(",.") in TERMS["final_verbs"]
        is_opener = STEP_OPENER.match(token.following) is not None
        is_verb = has_own_start and not AMOUNT_START.match(words[1]) and not token.is_in_name
        return (is_opener or is_verb) and starts_instruction(token.following)
    return item.has_food and token.word in TERMS["verbs"] and words[1] in TERMS["verb_objects"]


def starts_amount(previous: Token, token: Token, item: ItemState) -> bool:
    if previous.word in CONJUNCTIONS:
        return item.has_amount and item.has_food and MEASURE.match(token.following) is not None
    if previous.word in CONNECTORS and previous.text[-1] not in ",:":
        return not item.has_amount and token.is_amount and previous.word in ("-", "–")
    return token.is_amount or (item.has_food and AMOUNT_PHRASE.match(token.following) is not None)


def starts_name(previous: Token, token: Token, item: ItemState) -> bool:
    """Return whether an item without an amount starts at `token`."""
    is_remark = token.word in TERMS["preparations"] - {"optional", "freshly"}
    if (is_remark and not token.precedes_food) or previous.text.endswith(","):
        return False
    if token.text.isupper() and previous.text.istitle():
        return False
    if not token.is_capitalized:
        return item.has_food and starts_food_name(previous, token)
    if not previous.is_capitalized:
        return item.has_food or not item.has_amount
    if token.word in FOOD_HEADS or not item.has_food:
        return False
    if ITEM_START.match(token.following) and starts_food_name(previous, token):
        return True
    names_food = is_food(token.word) or token.precedes_food
    return not item.has_amount or (previous.word in TERMS["final_food_words"] and names_food)


def starts_food_name(previous: Token, token: Token) -> bool:
    """`spinach banana` is two items, whereas `cherry tomatoes` and `garlic salt` are one each."""
    is_plural = previous.word.endswith("s") and is_food(previous.word)
    is_complete = previous.word in TERMS["final_food_words"] or previous.text.endswith(")")
    if not is_complete and not is_food(previous.word):
        return False
    if ITEM_START.match(token.following):
        return is_complete or previous.word not in TERMS["salt_flavours"]
    if token.word in TERMS["food_modifiers"]:
        return token.precedes_food
    if not is_food(token.word) or {token.word, token.word.removesuffix("s")} & FOOD_HEADS:
        return False
    is_compound = bool({token.word, token.word.removesuffix("s")} & TERMS["compound_heads"])
    return is_complete or is_plural or not is_compound


def is_last_item(previous: Token, token: Token) -> bool:
    """In `eggs, milk and flour` the conjunction separates items; in `salt and pepper` it joins."""
    is_name = is_food(token.word) or token.precedes_food
    is_seasoning = not TERMS["staples"].isdisjoint(WORD.findall(token.following)[:2])
    return previous.word in CONJUNCTIONS - {"with"} and is_name and not is_seasoning


def follows_separator(previous: Token, token: Token) -> bool:
    is_preparation = token.word in TERMS["preparations"]
    # "1 onion, diced" has a remark; "mayo, diced celery" has two items.
    names_food = token.precedes_food and "," not in token.text
    is_remark = (is_preparation and not names_food) or token.word in CONNECTORS - CONJUNCTIONS
    return previous.text.endswith((",", ";")) and not is_remark
