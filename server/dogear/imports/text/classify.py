"""Stage 3: gives each line a kind, from its own text alone."""

import re
from collections.abc import Iterable

from dogear.imports.text.details import is_detail_line
from dogear.imports.text.instructions import (
    INGREDIENT_PHRASE,
    count_cooking_terms,
    is_cooking_prose,
    starts_instruction,
)
from dogear.imports.text.lines import NUMBER_MARKER, Line, LineKind, split_marker
from dogear.imports.text.patterns import (
    DURATION_OR_TEMPERATURE,
    EMOJI,
    MEASURE,
    OVEN_SETTING,
    PARENTHESES,
    QUANTITY,
    SENTENCE_END,
    UNIT,
)
from dogear.imports.text.vocabulary import TERMS, WORD, build_pattern, fold_text, is_food

HEADING_KEYS = {
    LineKind.INGREDIENT_HEADING: "ingredient_headings",
    LineKind.STEP_HEADING: "step_headings",
    LineKind.RECIPE_HEADING: "recipe_headings",
    LineKind.NOTE_HEADING: "note_headings",
}
HEADING_CONTINUATION = build_pattern("section_prefixes", "yield_prefixes", "ingredient_headings")
# What may follow a heading: "Ingredients for 4", "Macros per serving", "Ingredients / Zutaten".
HEADING_SUFFIX = rf"(?: ?[:/|,-]? (?:{HEADING_CONTINUATION}|&|and|x? ?\d).{{0,50}})?"
HEADINGS = {
    kind: re.compile(build_pattern(key) + HEADING_SUFFIX) for kind, key in HEADING_KEYS.items()
}
QUALIFIED_HEADING = re.compile(
    r"(?P<qualifier>(?:[^\W\d_]+ ){1,3})"
    r"(?:ingredients|(?P<step>instructions|directions|method)|(?P<note>notes|tips))"
)
HOW_TO_PREFIX = re.compile(build_pattern("how_to_prefixes"))
SECTION_PREFIX = re.compile(build_pattern("section_prefixes"))
INLINE_NOTE = re.compile(rf"{build_pattern('note_headings')}(?: (?:&|and) \w+)? ?\d? ?[:-] ")
LEADING_AMOUNT = re.compile(
    rf"(?:(?:about|approx\.?|ca\.?|optional:?) |[~x(] ?)?{QUANTITY}.*[^\W\d_]"
    rf"|{build_pattern('amount_phrases')} |(?:an?|{build_pattern('number_words')}) {UNIT}"
    rf"|{UNIT} of "
)
TRAILING_AMOUNT = re.compile(
    rf"[^\d:]{{2,40}}?(?:(?: ?[:=–-] ?| x ?){QUANTITY}|[ (,]{QUANTITY} ?{UNIT}\W*$)"
)
# Search keywords stand in square brackets: "[dal, dinner, easy]".
PROMOTION = re.compile(
    rf"{build_pattern('promotions')}|^comment\b|^\[(?:[^,]*+,){{2}}.*]$|https?://|www\.|\w\.com\b"
)
SIGN_OFF = re.compile(build_pattern("sign_offs"))
NUTRIENT = re.compile(build_pattern("nutrients"))
NUTRITION_WORDS = (
    TERMS["nutrients"] | TERMS["nutrient_qualifiers"] | TERMS["connectors"] | TERMS["serving_words"]
)
ENERGY = re.compile(r"\d ?(?:k?cals?|[ck]alori\w+|kj)\b|\b(?:kcal|calories) ?:? ?\d")
# "P: 15g", "35P | 38C | 11F", "20mg 6%"
MACRO_FIGURES = re.compile(
    r"(?:(?:[pcfglke] ?:? ?[\d.,]+ ?g?|[\d.,]+ ?(?:g? ?[pcfke]|m?g|iu|%))[ |/,-]*+){1,4}"
)
REMARK_START = re.compile(rf",| - |(?<= ){INGREDIENT_PHRASE.pattern}")
MENTION = re.compile(r"@[\w.]+")

MAX_LABEL_WORDS = 8
MAX_NAME_WORDS = 4
MAX_PHRASE_WORDS = 7
MAX_FOOD_PHRASE_WORDS = 14
MAX_AMOUNT_WORDS = 25
MIN_METHOD_WORDS = 10


def classify_lines(texts: Iterable[str]) -> list[Line]:
    """Lines without letters are gaps. A number on a line of its own marks the next line."""
    lines = []
    follows_gap, pending_marker = True, ""
    for raw_text in texts:
        marker, text = split_marker(" ".join(raw_text.split()))
        if WORD.search(MENTION.sub("", text)):
            lines.append(Line(text, classify_text(text), pending_marker or marker, follows_gap))
            follows_gap, pending_marker = False, ""
        elif marker == NUMBER_MARKER:
            pending_marker = marker
        else:
            follows_gap = True
    return lines


def classify_text(text: str) -> LineKind:
    folded = " ".join(EMOJI.sub(" ", fold_text(text)).split())
    main_clause = PARENTHESES.sub("", folded).strip()
    words = WORD.findall(main_clause)
    has_amount = bool(LEADING_AMOUNT.match(folded)) and has_item_form(main_clause, words)

    if is_nutrition_line(folded, words):
        return LineKind.NOISE
    if heading_kind := match_heading(main_clause):
        # "Method (in the comments)" heads nothing.
        is_reference = heading_kind is LineKind.STEP_HEADING and PROMOTION.search(folded)
        return LineKind.NOISE if is_reference else heading_kind
    if is_detail_line(folded) and (folded.endswith(":") or not starts_instruction(folded)):
        return LineKind.DETAIL
    if has_amount and not is_method_text(main_clause, words):
        return LineKind.AMOUNT
    if INLINE_NOTE.match(folded) or is_promotion(folded):
        return LineKind.NOISE
    if is_label(main_clause, words):
        return LineKind.LABEL
    if starts_instruction(folded):
        return LineKind.INSTRUCTION
    if SIGN_OFF.match(folded) and not is_cooking_prose(folded):
        return LineKind.NOISE
    if TRAILING_AMOUNT.match(folded) and len(words) <= MAX_FOOD_PHRASE_WORDS:
        return LineKind.AMOUNT
    if is_phrase(main_clause, words):
        return LineKind.PHRASE
    is_cooking = is_cooking_prose(folded) or has_later_instruction(main_clause)
    return LineKind.COOKING_PROSE if is_cooking else LineKind.PROSE


def has_item_form(main_clause: str, words: list[str]) -> bool:
    """`3 mistakes you make` and `2 eggs or 3?` start with a number, but are sentences."""
    is_headline = len(words) > 2 and words[1] in TERMS["prose_words"] and not is_food(words[0])
    is_headline &= not MEASURE.match(main_clause)
    return len(words) <= MAX_AMOUNT_WORDS and not main_clause.endswith("?") and not is_headline


def is_method_text(main_clause: str, words: list[str]) -> bool:
    """A step can start with an amount: `2 tbsp oil into the pan. Fry for 5 minutes.`"""
    if len(words) <= MIN_METHOD_WORDS:
        return OVEN_SETTING.match(main_clause) is not None
    is_timed = DURATION_OR_TEMPERATURE.search(main_clause) is not None
    return has_later_instruction(main_clause) or (is_timed and is_cooking_prose(main_clause))


def has_later_instruction(main_clause: str) -> bool:
    return any(map(starts_instruction, SENTENCE_END.split(main_clause)[1:]))


def match_heading(main_clause: str) -> LineKind | None:
    heading = main_clause.strip(" :;.,!*=_~-–—[]【】<>")
    if DURATION_OR_TEMPERATURE.search(heading) or PROMOTION.search(heading):
        return None
    for kind, pattern in HEADINGS.items():
        if pattern.fullmatch(heading):
            return kind
    if main_clause.endswith(":") and (leading_kind := match_heading_start(heading)):
        return leading_kind
    match = QUALIFIED_HEADING.fullmatch(heading)
    if match is None or starts_instruction(heading):
        return None
    if not TERMS["prose_words"].isdisjoint(match["qualifier"].split()) and ":" not in main_clause:
        return None
    if match["note"]:
        return LineKind.NOTE_HEADING
    return LineKind.STEP_HEADING if match["step"] else LineKind.INGREDIENT_HEADING


def match_heading_start(folded: str) -> LineKind | None:
    """For a line that is known to be a heading, its start is evidence enough."""
    words = re.findall(r"[^\W\d_]+", folded)
    if not 0 < len(words) <= MAX_LABEL_WORDS:
        return None
    if HOW_TO_PREFIX.match(folded):
        return LineKind.STEP_HEADING
    kinds = (kind for kind, key in HEADING_KEYS.items() if words[0] in TERMS[key])
    return next(kinds, None)


def is_nutrition_line(folded: str, words: list[str]) -> bool:
    """`30g protein` is a nutrition fact; `30g protein powder` is an ingredient."""
    if MACRO_FIGURES.fullmatch(folded):
        return True
    nutrients = set(NUTRIENT.findall(folded))
    if not nutrients or not re.search(r"\d", folded):
        return False
    if LEADING_AMOUNT.match(folded) and any(map(is_food, words[:4])):
        return False
    other_words = [word for word in words if word not in NUTRITION_WORDS and len(word) > 1]
    has_figures = len(nutrients) > 1 or ENERGY.search(folded) is not None
    return not other_words or (has_figures and not starts_instruction(folded))


def is_promotion(folded: str) -> bool:
    """A line that starts as a step is one, even if a later sentence advertises."""
    match = PROMOTION.search(PARENTHESES.sub("", folded) or folded)
    if match is None:
        return False
    first_sentence = SENTENCE_END.split(folded, maxsplit=1)[0]
    return match.start() == 0 or not (
        starts_instruction(first_sentence) or is_cooking_prose(first_sentence)
    )


def is_label(main_clause: str, words: list[str]) -> bool:
    if len(words) > MAX_LABEL_WORDS or DURATION_OR_TEMPERATURE.search(main_clause):
        return False
    if main_clause.endswith((":", ";")):
        return True
    has_prefix = SECTION_PREFIX.match(main_clause) is not None
    return has_prefix and not re.search(r"[\d,.:!]", main_clause)


def is_phrase(main_clause: str, words: list[str]) -> bool:
    if not words or "?" in main_clause or DURATION_OR_TEMPERATURE.search(main_clause):
        return False
    first_clause_words = WORD.findall(REMARK_START.split(main_clause)[0])
    if not TERMS["prose_words"].isdisjoint(first_clause_words):
        return False
    if INGREDIENT_PHRASE.search(main_clause):
        return len(words) <= MAX_FOOD_PHRASE_WORDS
    if has_later_instruction(main_clause):
        return False
    is_name = len(words) <= MAX_NAME_WORDS and is_food(words[-1])
    if main_clause.endswith(".") and len(first_clause_words) > MAX_PHRASE_WORDS // 2:
        return is_name and count_cooking_terms(main_clause) == 0
    if any(map(is_food, words[:5])):
        return len(words) <= MAX_FOOD_PHRASE_WORDS
    is_sentence = main_clause.endswith("!") or is_cooking_prose(main_clause)
    return len(words) <= MAX_PHRASE_WORDS and not is_sentence
