"""Recognizes the language of a method. Arguments are folded text."""

import re

from dogear.imports.text.patterns import DURATION_OR_TEMPERATURE, OVEN_SETTING, SENTENCE_END
from dogear.imports.text.vocabulary import TERMS, WORD, build_pattern, is_food

STEP_OPENER = re.compile(build_pattern("step_openers"))
# "On mélange", "Se hornea"
STEP_SUBJECT = re.compile(rf"{build_pattern('step_subjects')} ")
STEP_CUE = re.compile(build_pattern("step_cues"))
INGREDIENT_PHRASE = re.compile(build_pattern("ingredient_phrases"))
# "For the sauce, whisk…" and "Sauce: whisk…".
LEADING_CLAUSE = re.compile(r"[^\d,:.!?]{2,40}[,:] ")
# "Let's", "scoop of", "garnish: parsley".
NOUN_CONTINUATION = re.compile(r"'| ?:| of\b")
NOUN_PHRASE = re.compile(build_pattern("noun_phrases"))
REMARK_OPENER = re.compile(build_pattern("remark_openers"))
STORAGE_TERM = re.compile(build_pattern("storage_terms"))
# A first word that has a verb's ending or an object: "Enjuagamos", "Char the leeks".
UNLISTED_VERB = re.compile(rf"^[a-z]{{3,}}(?:(?:{'|'.join(TERMS['verb_suffixes'])})\b|(?= the ))")
ALL_VERBS = TERMS["verbs"] | TERMS["final_verbs"]
MAX_SENTENCE_LENGTH = 400
# "In a bowl" can end an ingredient line.
MAX_REMARK_WORDS = 4


def starts_instruction(folded: str) -> bool:
    sentence = SENTENCE_END.split(folded[:MAX_SENTENCE_LENGTH], maxsplit=1)[0]
    words = WORD.findall(sentence)
    if not words or sentence.endswith("?"):
        return False
    if starts_with_verb(sentence) or OVEN_SETTING.match(sentence):
        return True
    subject = STEP_SUBJECT.match(sentence)
    if subject and not NOUN_PHRASE.match(sentence) and starts_with_verb(sentence[subject.end() :]):
        return True
    if words[-1] in TERMS["final_verbs"] and not INGREDIENT_PHRASE.search(sentence):
        return True
    if opener := STEP_OPENER.match(sentence):
        has_setting = STEP_CUE.search(sentence, opener.end()) and len(words) > MAX_REMARK_WORDS
        if has_setting or not ALL_VERBS.isdisjoint(words):
            return True
    clause = LEADING_CLAUSE.match(sentence)
    if clause is None or len(words) <= 5:
        return False
    # "Chocolate chips, add as many as you like" is an ingredient with a remark.
    is_item = clause[0].endswith(", ") and any(map(is_food, words[:2]))
    return not is_item and starts_with_verb(sentence[clause.end() :])


def starts_with_verb(sentence: str) -> bool:
    first_word = WORD.match(sentence)
    if first_word is None or NOUN_CONTINUATION.match(sentence, first_word.end()):
        return False
    if NOUN_PHRASE.match(sentence):
        return False
    if first_word[0] not in TERMS["ambiguous_verbs"]:
        return first_word[0] in TERMS["verbs"]
    # "Brown the beef" is a step; "Brown sugar" and "Oil for the pan" are not.
    next_word = WORD.search(sentence, first_word.end())
    if next_word is None or DURATION_OR_TEMPERATURE.search(sentence):
        return next_word is not None
    if sentence[first_word.end()] == ",":
        return False
    if is_food(first_word[0]):
        return next_word[0] in ("the", "a", "your")
    has_cue = STEP_CUE.search(sentence, first_word.end()) is not None
    return next_word[0] in TERMS["verb_objects"] or has_cue


def is_closing_remark(folded: str) -> bool:
    """`Keeps for 3 days` and `You can use tofu` are remarks; `Cool, slice and store` is a step."""
    sentence = SENTENCE_END.split(folded[:MAX_SENTENCE_LENGTH], maxsplit=1)[0]
    if REMARK_OPENER.match(sentence) or STORAGE_TERM.match(sentence):
        return True
    return STORAGE_TERM.search(sentence) is not None and not starts_instruction(sentence)


def count_cooking_terms(folded: str) -> int:
    """Count the distinct verbs, cues, durations and temperatures."""
    terms = ALL_VERBS.intersection(WORD.findall(folded)) | set(STEP_CUE.findall(folded))
    unlisted_verbs = UNLISTED_VERB.findall(folded[:MAX_SENTENCE_LENGTH])
    return len(terms.union(unlisted_verbs, DURATION_OR_TEMPERATURE.findall(folded)))


def is_cooking_prose(folded: str) -> bool:
    return count_cooking_terms(folded) >= 2
