from datetime import UTC, datetime

import pytest

from dogear.archives.formats.durations import parse_minutes
from dogear.archives.formats.foreign import create_bundle
from dogear.archives.formats.markup import parse_ingredients
from dogear.archives.formats.mela import parse_mela_recipe
from dogear.archives.formats.paprika import parse_paprika_recipe
from dogear.imports.extracted_recipe import RecipeLine

NOW = datetime(2027, 1, 1, tzinfo=UTC)


def read_paprika(**fields):
    return create_bundle(parse_paprika_recipe({"name": "Stew", **fields}), NOW)


def read_mela(**fields):
    return create_bundle(parse_mela_recipe({"title": "Stew", **fields}), NOW)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("15 min", 15),
        ("1 hr 20 mins", 80),
        ("1 hr. 20 min.", 80),
        ("1h 30min", 90),
        ("1 1/2 Hours", 90),
        ("1/2 hour", 30),
        ("20-25 minutes", 25),
        ("45", 45),
        ("1:30", 90),
        ("PT1H5M", 65),
        ("1 Stunde 10 Minuten", 70),
        ("overnight", None),
        ("10 min plus 2 hours to chill", None),
        ("", None),
    ],
)
def test_time_field_is_parsed_to_minutes(text, expected):
    assert parse_minutes(text) == expected


@pytest.mark.parametrize("heading", ["Dough:", "# Dough", "#Dough", "**Dough**", "**Dough:**"])
def test_heading_becomes_section(heading):
    ingredient = read_paprika(ingredients=f"{heading}\n1 egg").ingredients[0]
    assert (ingredient.section, ingredient.raw_text) == ("Dough", "1 egg")


def test_heading_without_lines_stays_a_line():
    assert parse_ingredients("1 egg\nTo serve:") == [RecipeLine("1 egg"), RecipeLine("To serve:")]


def test_can_size_is_not_a_heading():
    assert parse_ingredients("#10 can tomatoes\nsalt") == [
        RecipeLine("#10 can tomatoes"),
        RecipeLine("salt"),
    ]


def test_steps_lose_numbers_and_markup():
    text = "1. Add the [stock](https://example.com/a), **hot** and *slowly*.\n\n[photo:1]"
    assert [row.text for row in read_paprika(directions=text).steps] == [
        "Add the stock, hot and slowly."
    ]


def test_decimal_at_the_start_of_a_step_is_not_a_step_number():
    [step] = read_paprika(directions="1.5 l of water go in first.").steps
    assert step.text == "1.5 l of water go in first."


def test_paprika_direction_that_ends_in_a_colon_is_a_section():
    [step] = read_paprika(directions="Glaze:\nWhisk.").steps
    assert (step.section, step.text) == ("Glaze", "Whisk.")


def test_mela_instruction_that_ends_in_a_colon_is_a_step():
    steps = read_mela(instructions="# Glaze\nWhisk these together:\nSugar and juice.").steps
    assert [(step.section, step.text) for step in steps] == [
        ("Glaze", "Whisk these together:"),
        ("Glaze", "Sugar and juice."),
    ]


def test_title_of_the_maximum_length_is_kept():
    title = "Stew " * 39 + "stews"
    assert read_mela(title=title).recipe.title == title


@pytest.mark.parametrize(
    ("created", "expected"),
    [
        ("2018-03-26T09:00:02+02:00", datetime(2018, 3, 26, 7, 0, 2, tzinfo=UTC)),
        ("2018-03-26 9:00:02 PM", datetime(2018, 3, 26, tzinfo=UTC)),
        ("2099-01-01", NOW),
    ],
)
def test_creation_time_is_parsed(created, expected):
    assert read_paprika(created=created).recipe.created_at == expected


def test_mela_date_may_be_iso_text():
    assert read_mela(date="2018-03-26").recipe.created_at == datetime(2018, 3, 26, tzinfo=UTC)


def test_ambiguous_creation_date_is_kept_in_the_notes():
    recipe = read_paprika(created="03/04/2018").recipe
    assert (recipe.created_at, recipe.notes) == (NOW, "Date added: 03/04/2018")


def test_paprika_fields_map_to_the_recipe():
    recipe = read_paprika(
        servings="6 (3 fritters each)",
        prep_time="10 mins",
        cook_time="1 hr",
        source_url="https://www.tiktok.com/@cook/video/1",
        created="2018-03-26 09:00:02",
    ).recipe
    assert (recipe.servings, recipe.yield_text) == (6, "6 (3 fritters each)")
    assert (recipe.prep_min, recipe.cook_min, recipe.source_type) == (10, 60, "tiktok")
    assert recipe.created_at == datetime(2018, 3, 26, 9, 0, 2, tzinfo=UTC)


def test_mela_fields_map_to_the_recipe():
    fields = {"yield": "2", "totalTime": "1h 5min", "link": "example.com/stew", "date": 86400.5}
    recipe = read_mela(**fields).recipe
    assert (recipe.servings, recipe.total_min) == (2, 65)
    assert recipe.source_url == "https://example.com/stew"
    assert recipe.created_at == datetime(2001, 1, 2, 0, 0, 0, 500_000, tzinfo=UTC)


def test_values_without_a_field_are_kept_in_the_notes():
    recipe = read_mela(
        text="Warming.", notes="Freezes well.", cookTime="overnight", link="Gran’s book, p. 4"
    ).recipe
    assert recipe.notes == (
        "Warming.\n\nFreezes well.\n\nCook time: overnight\nSource: Gran’s book, p. 4"
    )


def test_null_fields_are_absent_fields():
    fields = dict.fromkeys(["notes", "servings", "categories", "photo_data", "photos", "rating"])
    assert read_paprika(**fields).recipe == read_paprika().recipe


def test_line_endings_do_not_change_a_recipe():
    crlf, lf = (read_paprika(ingredients=f"a{end}b", notes=f"c{end}d") for end in ("\r\n", "\n"))
    assert crlf.recipe == lf.recipe


def test_unstorable_characters_are_dropped():
    assert read_mela(title="St\x00e\ud83dw").recipe.title == "Stew"


def test_full_size_photo_is_preferred():
    photos = [{"filename": "a.jpg", "data": "other"}, {"filename": "b.jpg", "data": "large"}]
    recipe = parse_paprika_recipe({"photo_data": "small", "photo_large": "b.jpg", "photos": photos})
    assert recipe.photos[:2] == ["large", "small"]


@pytest.mark.parametrize(
    ("rating", "expected"), [(4, "Rating: 4/5"), (4.0, "Rating: 4/5"), (0, None)]
)
def test_rating_is_kept_in_the_notes(rating, expected):
    assert read_paprika(rating=rating).recipe.notes == expected
