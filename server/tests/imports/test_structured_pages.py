import pytest

URL = "https://site.example/stew"


@pytest.fixture
def import_markup(import_source, render_page):
    return lambda body="", **properties: import_source(
        url=URL, html=render_page(**properties) + body
    )


def test_keeps_step_sections_and_skips_empty_ones(import_markup):
    glaze_steps = [{"@type": "HowToStep", "text": text} for text in ("Whisk.", "Pour.")]
    result = import_markup(
        recipeInstructions=[
            {"@type": "HowToSection", "name": "Cake", "itemListElement": []},
            {"@type": "HowToStep", "text": "Bake."},
            {"@type": "HowToSection", "name": "Glaze", "itemListElement": glaze_steps},
        ]
    )

    steps = [(step.section, step.text) for step in result.steps]
    assert steps == [(None, "Bake."), ("Glaze", "Whisk."), ("Glaze", "Pour.")]


def test_heading_among_the_ingredients_becomes_a_section(import_markup):
    result = import_markup(recipeIngredient=["2 eggs", "For the sauce:", "1 lemon"])

    lines = [(line.section, line.raw_text) for line in result.ingredients]
    assert lines == [(None, "2 eggs"), ("For the sauce", "1 lemon")]


def test_numbered_text_becomes_steps_without_numbers(import_markup):
    result = import_markup(recipeInstructions="1. Soak.\n2. Boil 1.5 hours.")

    assert [step.text for step in result.steps] == ["Soak.", "Boil 1.5 hours."]


@pytest.mark.parametrize(
    ("recipe_yield", "expected"),
    [
        ("6 (3 fritters each)", (6, False, "6 (3 fritters each)")),
        (["4", "4 servings"], (4, False, None)),
        (8, (8, False, None)),
        ("4-6", (4, False, "4-6")),
        ("2 dozen cookies", (24, False, "2 dozen cookies")),
        ("One 9-inch pie, serves 8", (8, False, "One 9-inch pie, serves 8")),
        ("750 ml", (4, True, "750 ml")),
        ("150 sweets", (4, True, "150 sweets")),
        ("0", (4, True, None)),
        (None, (4, True, None)),
    ],
)
def test_derives_servings_from_the_yield(import_markup, recipe_yield, expected):
    result = import_markup(recipeYield=recipe_yield)

    assert (result.servings, result.is_servings_guessed, result.yield_text) == expected


def test_keeps_a_total_time_that_stands_alone(import_markup):
    result = import_markup(totalTime="1 hour 20 minutes")

    assert (result.prep_min, result.cook_min, result.total_min) == (None, None, 80)


def test_drops_an_implausible_time(import_markup):
    assert import_markup(prepTime="PT475323H").prep_min is None


@pytest.mark.parametrize(
    ("name", "category", "meal_types"),
    [
        ("Bean Stew", None, ["dinner"]),
        ("Bean Stew", "Lunch", ["lunch"]),
        ("Frittata", "Breakfast, Dinner", ["breakfast", "dinner"]),
        ("Nan’s Special", "Dessert", ["snack"]),
        ("Lemonade", None, []),
    ],
)
def test_suggests_meal_types(import_markup, name, category, meal_types):
    assert import_markup(name=name, recipeCategory=category).meal_types == meal_types


def test_long_paragraph_is_split_at_sentences(import_markup):
    method = " ".join(f"Stir the pot gently for {number} minutes." for number in range(90))

    steps = [step.text for step in import_markup(recipeInstructions=method).steps]

    assert len(method) > 3_000
    assert " ".join(steps) == method
    assert all(len(step) <= 2_000 and step.endswith(".") for step in steps)


def test_lengths_are_counted_as_the_app_counts_them(import_markup):
    steps = import_markup(recipeInstructions="🍋" * 1_500).steps

    assert max(len(step.text.encode("utf-16-le")) // 2 for step in steps) <= 2_000


def test_ingredients_past_the_limit_move_to_the_notes(import_markup):
    result = import_markup(recipeIngredient=[f"{number} beans" for number in range(302)])

    assert (len(result.ingredients), result.notes) == (300, "300 beans\n301 beans")


def test_recipe_without_a_name_gets_a_title(import_markup):
    assert import_markup(name=None).title == "Recipe from site.example"


def test_steps_missing_from_the_markup_come_from_the_text(import_markup):
    body = (
        "<h2>Ingredients</h2><ul><li>1 can beans</li><li>1 onion</li></ul>"
        "<h2>Method</h2><p>Fry the onion, then add the beans.</p>"
    )

    result = import_markup(body, recipeInstructions=[])

    assert [step.text for step in result.steps] == ["Fry the onion, then add the beans."]


def test_escaped_nul_and_surrogate_in_the_markup_are_dropped(import_source, render_page):
    html = render_page(name="NAME").replace("NAME", r"Bean\u0000 \ud83dStew")

    assert import_source(url=URL, html=html).title == "Bean Stew"
