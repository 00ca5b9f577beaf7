"""The words of a run-on sentence, with what the list splitter needs to know about each."""

import re
from dataclasses import dataclass

from dogear.imports.text.patterns import QUANTITY
from dogear.imports.text.vocabulary import TERMS, WORD, build_pattern, fold_text, is_food

# A parenthesis is part of the token before it, so no item starts inside one.
TOKEN = re.compile(r"(?:\([^()]{0,200}\)|\S)+")
AMOUNT_START = re.compile(rf"~?{QUANTITY}(?!\W{{0,3}}$|[,.] )")
TITLE_CASE_PAIR = re.compile(r"[A-Z][a-z]{1,20} \(?[A-Z][a-z]")
PHRASE_END = re.compile(rf"{build_pattern('ingredient_phrases')}\.? ")
CONNECTORS = TERMS["connectors"] | {"&", "+", "/", "-", "–", "=", "~"}
CONJUNCTIONS = TERMS["conjunctions"] | {"&", "+"}
FILLERS = CONNECTORS | TERMS["units"] | TERMS["sizes"]
LOOKAHEAD_LENGTH = 120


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
    # Whether a phrase that ends an item, such as "to taste", is directly before this token.
    follows_phrase: bool

    @property
    def is_amount(self) -> bool:
        return AMOUNT_START.match(self.following) is not None

    @property
    def is_capitalized(self) -> bool:
        return self.text[0].isupper()

    @property
    def is_connector(self) -> bool:
        """Whether this token joins the next one to its item."""
        return self.word in CONNECTORS and self.text[-1] not in ",:"

    @property
    def is_name(self) -> bool:
        return WORD.match(self.text.lstrip("@")) is not None and self.word not in FILLERS

    @property
    def is_food(self) -> bool:
        # "d'ail", "salt/pepper"
        return is_food(re.split("['/]", self.word)[-1])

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
        self.has_food |= token.is_food
        self.has_name |= token.is_name


def tokenize(text: str) -> list[Token]:
    folded = fold_text(text)
    phrase_ends = {match.end() for match in PHRASE_END.finditer(folded)}
    return [
        Token(
            match.start(),
            text[match.start() : match.end()],
            match[0].strip(",.;:!*\"'").removesuffix("(s)"),
            folded[match.start() : match.start() + LOOKAHEAD_LENGTH],
            TITLE_CASE_PAIR.match(text, match.start()) is not None,
            match.start() in phrase_ends,
        )
        for match in TOKEN.finditer(folded)
    ]
