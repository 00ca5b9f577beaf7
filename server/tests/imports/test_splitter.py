import re
import tomllib
from pathlib import Path

import pytest
from hypothesis import example, given, settings
from hypothesis import strategies as st

from dogear.imports.result import build_result
from dogear.imports.text.splitter import split_text
from dogear.imports.text.vocabulary import TERMS, build_pattern

CAPTIONS = {
    name: caption
    for path in sorted(Path(__file__).with_name("captions").glob("*.toml"))
    for name, caption in tomllib.loads(path.read_text(encoding="utf-8")).items()
}
LISTS = "\n2 eggs\n100 g flour\nWhisk and fry."


def remove_annotations(caption):
    return re.sub(r"\[\[|]]|{{|}}", "", caption)


@pytest.mark.parametrize("name", CAPTIONS)
def test_finds_the_annotated_ingredients(name):
    recipe = split_text(remove_annotations(CAPTIONS[name]))

    assert [entry.text for entry in recipe.ingredients] == re.findall(
        r"\[\[(.*?)]]", CAPTIONS[name]
    )


@pytest.mark.parametrize("name", CAPTIONS)
def test_finds_the_annotated_steps(name):
    recipe = split_text(remove_annotations(CAPTIONS[name]))

    expected_text = " ".join(re.findall("{{(.*?)}}", CAPTIONS[name]))
    assert " ".join(entry.text for entry in recipe.steps) == expected_text


@pytest.mark.parametrize(
    ("name", "sections"),
    [
        ("emoji_bullets_with_labels", ["TOFU", "TOFU", "STICKY GLAZE", "STICKY GLAZE"]),
        ("parts_with_their_own_steps", ["Filling", "Filling", "Crumble", "Crumble"]),
        ("one_line_sections", ["Shrimp"] * 3 + ["Bang Bang Sauce"] * 3),
        ("headings_without_bullets", [None] * 4),
    ],
)
def test_labels_become_sections(name, sections):
    recipe = split_text(remove_annotations(CAPTIONS[name]))

    assert [entry.section for entry in recipe.ingredients] == sections


@pytest.mark.parametrize(
    ("introduction", "title"),
    [
        ("BANANA BREAD 🍌 the only one you need", "Banana bread"),
        ("𝗕𝗮𝗻𝗮𝗻𝗮 𝗕𝗿𝗲𝗮𝗱 recipe", "Banana Bread"),
        ("Day 12: Miso Soup", "Miso Soup"),
        ("30 days of soup: Miso Soup", "Miso Soup"),
        ("You will love this. Roast a tray of veg!\nHIDDEN VEG PASTA\n", "Hidden veg pasta"),
        ("How to make crêpes", "Crêpes"),
        (
            "You have to try these Lemon Ricotta Pancakes before summer ends",
            "Lemon Ricotta Pancakes",
        ),
        ("Hungry? This tomato soup is all you need", "Tomato soup"),
    ],
)
def test_finds_the_title(introduction, title):
    assert split_text(f"{introduction}\n{LISTS}").title == title


@pytest.mark.parametrize(
    ("line", "yield_text"),
    [
        ("Serves 4-6", "4-6"),
        ("Makes 12 muffins", "12 muffins"),
        ("Ingredients (2 servings):", "2 servings"),
        ("Zutaten für 3 Portionen", "3 Portionen"),
        ("Pour 6 personnes", "6 personnes"),
        ("Ingredientes para 2 personas:", "2 personas"),
        ("Dosi per 4 persone", "4 persone"),
    ],
)
def test_finds_the_yield(line, yield_text):
    assert split_text(f"Pancakes\n{line}{LISTS}").yield_text == yield_text


@pytest.mark.parametrize(
    ("line", "minutes"),
    [
        ("Prep: 10 min | Cook: 1 hour 20 minutes", (10, 80, None)),
        ("Prep time: 10 min | Chill time: 2 hours", (10, None, None)),
        ("⏱ Ready in 15-20 mins", (None, None, 20)),
        ("Préparation : 1h30", (90, None, None)),
        ("Total time: 1½ hours", (None, None, 90)),
    ],
)
def test_finds_the_times(line, minutes):
    recipe = split_text(f"Pancakes\n{line}\n{LISTS}")

    assert (recipe.prep_min, recipe.cook_min, recipe.total_min) == minutes


@pytest.mark.parametrize(
    "retype",
    [
        lambda text: text.replace("\n", "\r\n"),
        lambda text: text.replace("\n", "\u2028"),
        lambda text: text.replace(" ", "\xa0"),
        lambda text: "\ufeff" + text.replace("\n", " \u200b\n\t"),
    ],
    ids=["crlf", "line_separator", "no_break_space", "invisible_characters"],
)
def test_typed_variants_give_the_same_recipe(retype):
    caption = remove_annotations(CAPTIONS["promotion_between_lists"])

    assert split_text(retype(caption)) == split_text(caption)


def test_steps_keep_joined_emoji():
    assert split_text(f"Pancakes{LISTS} 👩‍🍳").steps[0].text == "Whisk and fry. 👩‍🍳"


def test_combinations_leave_out_nouns():
    assert "salez" in TERMS["verbs"]
    assert "sale" not in TERMS["verbs"]


def test_pattern_matches_the_longest_whole_term():
    pattern = re.compile(build_pattern("step_headings"))

    assert pattern.findall("how to make items, how to make it") == ["how to make", "how to make it"]


FRAGMENTS = st.one_of(
    st.sampled_from(sorted(term for terms in TERMS.values() for term in terms)),
    st.sampled_from(
        [*"\n\n\n:.,-•()#@*🍋½0123", "  ", "1.", "2.", "2 cups", "Ingredients:", "Mix"]
    ),
    st.text(max_size=3),
)


@settings(max_examples=300, derandomize=True, deadline=None)
@given(st.text() | st.lists(FRAGMENTS, max_size=60).map(" ".join))
@example("")
def test_any_text_gives_a_result(text):
    result = build_result(split_text(text), url=None)

    assert (result.status == "done") == bool(result.ingredients or result.steps)
