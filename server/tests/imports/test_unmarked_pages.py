import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dogear.imports.parsers import parse_page
from dogear.imports.result import build_result

URL = "https://site.example/soup"
INGREDIENTS = ["2 leeks", "500 ml stock", "Salt"]
STEPS = ["Fry the leeks in a pan until soft.", "Add the stock and simmer for 10 minutes."]


def wrap_each(tag, texts):
    return "".join(f"<{tag}>{text}</{tag}>" for text in texts)


INGREDIENT_LIST = f"<h2>Ingredients</h2><ul>{wrap_each('li', INGREDIENTS)}</ul>"
METHOD = f"<h2>Method</h2>{wrap_each('p', STEPS)}"

LAYOUTS = {
    "headings_and_lists": INGREDIENT_LIST + METHOD,
    "no_headings": f"<ul>{wrap_each('li', INGREDIENTS)}</ul>" + wrap_each("p", STEPS),
    "line_breaks": f"<p><b>You will need:</b><br>{'<br>'.join(INGREDIENTS)}<br><br>"
    f"{'<br>'.join(STEPS)}</p>",
    "one_paragraph_an_item": wrap_each("p", ["Ingredients", *INGREDIENTS, "Directions", *STEPS]),
    "table": "<h2>Ingredients</h2><table><tr><td>2</td><td>leeks</td></tr>"
    f"<tr><td>500 ml</td><td>stock</td></tr><tr><td></td><td>Salt</td></tr></table>{METHOD}",
    "preformatted_text": "<pre>" + "\n".join([*INGREDIENTS, "", *STEPS]) + "</pre>",
    "linked_ingredients": INGREDIENT_LIST.replace("<li>", "<li><a>").replace("</li>", "</a></li>")
    + METHOD,
    "method_first": METHOD + INGREDIENT_LIST,
    "numbers_in_own_elements": f"{INGREDIENT_LIST}<h2>Steps</h2><h3>Step 1</h3><p>{STEPS[0]}</p>"
    f"<h3>Step 2</h3><p>{STEPS[1]}</p>",
    "numbers_without_punctuation": f"{INGREDIENT_LIST}<div>1</div><p>{STEPS[0]}</p>"
    f"<div>2</div><p>{STEPS[1]}</p>",
    "amounts_in_own_elements": "<h2>Ingredients</h2>"
    + wrap_each("div", ["2", "leeks", "500 ml", "stock", "Salt"])
    + METHOD,
    "method_repeated": INGREDIENT_LIST + METHOD + METHOD,
    "equipment": f"{INGREDIENT_LIST}<h3>Equipment needed</h3><ul><li>1 large pan</li></ul>{METHOD}",
    "tips_after": f"{INGREDIENT_LIST}{METHOD}<h2>Tips for next time</h2><p>Freeze it in a tub.</p>",
    "menu_before": "<ul><li><a>Chicken</a></li><li><a>Beef</a></li><li><a>Rice</a></li></ul>"
    + INGREDIENT_LIST
    + METHOD,
    "comments_after": f"{INGREDIENT_LIST}{METHOD}<div id=comments>Add cream and blend!</div>",
    "sidebar_after": f"<main>{INGREDIENT_LIST}{METHOD}</main>"
    "<div><p>I love to cook and bake in my tiny oven.</p></div>",
    "table_cells_with_line_breaks": "<table><tr><td><a>Beef</a><br><a>Rice</a><br><a>Eggs</a></td>"
    f"<td>{'<br>'.join(INGREDIENTS)}</td><td>{'<br>'.join(STEPS)}</td></tr></table>",
    "table_in_two_columns": f"<h2>Ingredients</h2><table><tr>{wrap_each('td', INGREDIENTS[:2])}"
    f"</tr><tr><td>Salt</td></tr></table>{METHOD}",
    "definition_list": "<h2>Ingredients</h2><dl><dt>2</dt><dd>leeks</dd><dt>500 ml</dt>"
    f"<dd>stock</dd><dt>Salt</dt></dl>{METHOD}",
    "checkbox_labels": f"<h2>Ingredients</h2>{wrap_each('label', INGREDIENTS)}{METHOD}",
    "preserved_line_breaks": '<div style="white-space: pre-wrap">'
    + "\n".join([*INGREDIENTS, "", *STEPS])
    + "</div>",
    "two_bulleted_lists": f"<ul>{wrap_each('li', INGREDIENTS)}</ul>"
    f"<ul>{wrap_each('li', STEPS)}</ul>",
    "nested_list": f"<h2>Ingredients</h2><ul><li>Leek base<ul>{wrap_each('li', INGREDIENTS)}</ul>"
    f"</li></ul>{METHOD}",
    "controls": f"{INGREDIENT_LIST}<p>Metric</p><p>1x 2x 3x</p>{METHOD}",
    "nutrition_table": f"{INGREDIENT_LIST}{METHOD}<table><tr><td>Total Fat</td><td>6 g</td></tr>"
    "<tr><td>Sodium</td><td>50 mg</td></tr></table>",
    "ingredient_notes_before": "<h2>Ingredient notes</h2><ul><li>Leeks - any size</li>"
    f"<li>Stock - from a cube</li></ul>{INGREDIENT_LIST}{METHOD}",
    "subheadings_in_the_method": f"{INGREDIENT_LIST}<h2>How to cook leek soup</h2>"
    f"<h3>1. Fry</h3><p>{STEPS[0]}</p><h3>2. Simmer</h3><p>{STEPS[1]}</p>",
    "next_topic_after": f"{INGREDIENT_LIST}{METHOD}<h2>What goes with it</h2><p>Fry bread.</p>",
    "aside_in_the_method": f"{INGREDIENT_LIST}<h2>Method</h2><p>{STEPS[0]}</p>"
    f"<aside>Our weekly food email is free.</aside><p>{STEPS[1]}</p>",
    "list_repeated_in_other_units": f"{INGREDIENT_LIST}"
    f"<ul>{wrap_each('li', ['2 leeks', '2 cups stock', 'Salt'])}</ul>{METHOD}",
}


@pytest.mark.parametrize("layout", LAYOUTS)
def test_reads_the_layout(layout):
    recipe = parse_page(f"<h1>Leek Soup</h1><p>We love it.</p>{LAYOUTS[layout]}", URL)

    assert [entry.text for entry in recipe.ingredients] == INGREDIENTS
    assert [entry.text for entry in recipe.steps] == STEPS


def test_subheadings_become_sections():
    html = (
        "<h2>Ingredients</h2><h3>Soup</h3><ul><li>2 leeks</li><li>1 l stock</li></ul>"
        "<h3>Croutons</h3><ul><li>2 slices bread</li></ul>"
    )

    assert [entry.section for entry in parse_page(html, URL).ingredients] == ["Soup"] * 2 + [
        "Croutons"
    ]


def test_reads_a_language_without_vocabulary_by_its_lists():
    steps = ["Pese purjo ja leikkaa se ohuiksi renkaiksi.", "Keitä kunnes purjo on aivan pehmeää."]
    html = (
        "<h2>Tarvitset</h2><ul><li>300 g purjoa</li><li>5 dl vettä</li><li>20 g voita</li></ul>"
        f"<h2>Näin teet</h2><ol>{wrap_each('li', steps)}</ol>"
    )

    recipe = parse_page(html, URL)

    assert (len(recipe.ingredients), [entry.text for entry in recipe.steps]) == (3, steps)


def test_reads_the_yield_and_times_above_the_ingredients():
    recipe = parse_page(f"<p>Serves 3</p><p>Prep time: 5 min</p>{INGREDIENT_LIST}{METHOD}", URL)

    assert (recipe.yield_text, recipe.prep_min) == ("3", 5)


def test_reads_a_time_below_its_label():
    recipe = parse_page(f"<p>Cook time</p><p>25 minutes</p>{INGREDIENT_LIST}{METHOD}", URL)

    assert recipe.cook_min == 25


def test_page_without_a_recipe_keeps_its_preview(import_source):
    result = import_source(url="https://journal.example/market")

    assert (result.reason, result.title) == ("no_recipe", "A Morning at the Market")
    assert result.image_url.startswith("/images/")


FRAGMENTS = st.sampled_from(
    [
        *(
            f"<{slash}{tag}>"
            for tag in ["p", "ul", "ol", "li", "h2", "b", "br", "div", "td", "tr", "a"]
            for slash in ("", "/")
        ),
        *("Ingredients", "Method", "Notes", "Sauce:", "1.", "2 g", "\x00", *INGREDIENTS, *STEPS),
    ]
)


@settings(max_examples=200, derandomize=True, deadline=None)
@given(st.lists(FRAGMENTS, max_size=40).map("".join), st.sampled_from(["", INGREDIENT_LIST]))
def test_any_page_gives_a_result(html, prefix):
    result = build_result(parse_page(prefix + html, URL), URL)

    assert (result.status == "done") == bool(result.ingredients or result.steps)
