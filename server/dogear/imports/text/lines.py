"""The line model that the stages after segmentation work on."""

import re
from dataclasses import dataclass
from enum import Enum, auto
from functools import cached_property

from dogear.imports.text.patterns import BULLETS, EMOJI_RANGES, MEASURE, PARENTHESES, UNIT
from dogear.imports.text.vocabulary import TERMS, WORD, build_pattern, fold_text, is_food

NUMBER_MARKER = "1."
EMOJI_MARKER = "emoji"
GEOMETRIC_SHAPES = "\u25a0-\u25b5\u25c6-\u25ff"

STEP_NUMBER = (
    rf"(?:{build_pattern('step_number_prefixes')} ?\d{{1,2}}(?!\d) ?[.):–-]?"
    r"|\(?\d{1,2}(?:[.)]-?(?!\d)|\)| ?[–:/-] (?![\d ¼½¾])"
    rf"|(?: ?[:/-]| )(?!{UNIT}|{build_pattern('noun_phrases')})"
    rf"(?={build_pattern('verbs')} [a-z])))"
)
MARKER = re.compile(
    rf"(?:(?![{GEOMETRIC_SHAPES}])[{EMOJI_RANGES} ])*"
    rf"(?:(?P<number>{STEP_NUMBER})"
    rf"|(?P<bullet>[{BULLETS}{GEOMETRIC_SHAPES}*+>=°_–—-]+|[~/|] |\[[ x]?\]))?"
    rf"[{EMOJI_RANGES} ]*"
)
OPINION = re.compile(build_pattern("opinion_words"))


class LineKind(Enum):
    INGREDIENT_HEADING = auto()
    RECIPE_HEADING = auto()  # "Recipe:", which may introduce either list.
    STEP_HEADING = auto()
    NOTE_HEADING = auto()
    LABEL = auto()  # "For the sauce"
    DETAIL = auto()  # "Serves 4"
    NOISE = auto()  # Promotion, macros, links, tips.
    AMOUNT = auto()  # "2 cups flour"
    PHRASE = auto()  # "Olive oil": short, without an amount.
    INSTRUCTION = auto()  # Starts like a step.
    COOKING_PROSE = auto()  # Mentions cooking, but may be an introduction.
    PROSE = auto()


HEADING_KINDS = {
    LineKind.INGREDIENT_HEADING,
    LineKind.RECIPE_HEADING,
    LineKind.STEP_HEADING,
    LineKind.NOTE_HEADING,
}
ITEM_KINDS = {LineKind.AMOUNT, LineKind.PHRASE}
COOKING_KINDS = {LineKind.INSTRUCTION, LineKind.COOKING_PROSE}


@dataclass(frozen=True)
class Line:
    text: str
    kind: LineKind
    # A bullet character, NUMBER_MARKER, EMOJI_MARKER or "".
    marker: str = ""
    follows_gap: bool = False
    # A page's heading element or bold line.
    is_emphasized: bool = False

    @cached_property
    def folded(self) -> str:
        return fold_text(self.text)

    @cached_property
    def words(self) -> list[str]:
        """The folded words outside parentheses."""
        return WORD.findall(PARENTHESES.sub(" ", self.folded))

    @cached_property
    def has_food(self) -> bool:
        return any(map(is_food, self.words))

    @cached_property
    def is_opinion(self) -> bool:
        """Whether the author asks a question or talks about themself."""
        return "?" in self.text or OPINION.search(self.folded) is not None

    @cached_property
    def is_equipment(self) -> bool:
        return not self.has_food and not TERMS["equipment"].isdisjoint(self.words[-2:])

    @cached_property
    def is_measured(self) -> bool:
        """Whether this is an amount of a known food or in a known unit."""
        return self.kind is LineKind.AMOUNT and (self.has_food or bool(MEASURE.search(self.folded)))


def split_marker(text: str) -> tuple[str, str]:
    """Return the list marker of `text` and the text after it."""
    match = MARKER.match(fold_text(text))
    assert match is not None  # Every part of MARKER is optional.
    if match["number"]:
        marker = NUMBER_MARKER
    elif match["bullet"]:
        marker = match["bullet"][0]
    else:
        marker = EMOJI_MARKER if match[0].strip() else ""
    return marker, text[match.end() :]
