import pytest

from dogear.nutrition.food_table import Alias, Food
from dogear.nutrition.line_parser import parse_line
from dogear.nutrition.weights import weigh_line

PORTIONS = {"cup": 160, "medium (2 inch dia)": 100, "large": 150, "stick": 113}


def get_grams(raw_text, portions=PORTIONS, nutrients=None, alias_portions=None, weight_fraction=1):
    food = Food("1", "Test food", nutrients or {}, portions)
    alias = Alias(food, portions=alias_portions or {}, weight_fraction=weight_fraction)
    return weigh_line(alias, parse_line(raw_text))


def test_spoons_are_derived_from_the_only_volume_portion():
    assert get_grams("2 tbsp onion", {"cup": 160}) == pytest.approx(20, abs=0.01)


@pytest.mark.parametrize(
    ("raw_text", "expected_grams"),
    [
        ("250g onion", 250),
        ("1 lb 2 oz onion", 510.3),
        ("200g/7oz onion", 200),
        ("1 cup (150 g) onion", 150),
        ("1 cup minus 1 tbsp onion", 150),
        ("2 T onion", 20),
        ("3 t onion", 10),
        ("2 onions", 200),
        ("2 large onions", 300),
        ("1 small onion", 70),
        ("2-4 onions", 300),
        ("1 dozen onions", 1200),
        ("2 (14 oz) cans tomatoes", 793.8),
        ("2 x 400g tins tomatoes", 800),
        ("1 can tomatoes", 400),
        ("4 onions (6 oz each)", 680.4),
        ("4 6-ounce onions", 680.4),
        ("3 250-g balls onion", 750),
        ("2 x 250g onions", 500),
        ("4 onions (about 1 lb)", 453.6),
        ("2 sticks (8 oz) butter", 226.8),
    ],
)
def test_amount_is_converted_to_grams(raw_text, expected_grams):
    assert get_grams(raw_text) == pytest.approx(expected_grams, abs=0.1)


@pytest.mark.parametrize(
    ("typed_text", "clean_text"),
    [
        ("1½ cups onion", "1 1/2 cups onion"),
        ("11/2 cups onion", "1 1/2 cups onion"),
        ("0,25 l milk", "250 ml milk"),
        ("1,000 g onion", "1 kg onion"),
        ("🧅 ２\u00a0onions", "2 onions"),
        ("half an onion", "1/2 onion"),
        ("an onion", "1 onion"),
        ("200 gms onion", "200 g onion"),
        ("1.000 g onion", "1 kg onion"),
        ("one and a half cups onion", "1 1/2 cups onion"),
        ("1-1/2 cups onion", "1 1/2 cups onion"),
        ("1 can (10-3/4 ounces) tomatoes", "10.75 oz tomatoes"),
        ("1/4-1/2 cup onion", "3/8 cup onion"),
        ("2/3rd cup onion", "2/3 cup onion"),
        ("Two 15-ounce cans tomatoes", "30 oz tomatoes"),
        ("Onions x 3", "3 onions"),
        ("2 tblsp onion", "2 tbsp onion"),
        ("2 teasp onion", "2 tsp onion"),
        ("1 - 14 oz can tomatoes", "14 oz tomatoes"),
    ],
)
def test_typed_text_weighs_as_clean_text(typed_text, clean_text):
    assert get_grams(typed_text) == pytest.approx(get_grams(clean_text))


def test_portion_follows_the_preparation():
    portions = {"cup, chopped": 160, "cup, sliced": 115}
    assert get_grams("1 cup sliced onion", portions) == pytest.approx(115)


@pytest.mark.parametrize("raw_text", ["2 inch ginger", '2" piece ginger', "5.08 cm ginger"])
def test_length_is_an_amount(raw_text):
    assert get_grams(raw_text, alias_portions={"inch": 8}) == pytest.approx(16)


def test_size_before_a_unit_scales_the_portion():
    assert get_grams("1 small head cabbage", alias_portions={"head": 1000}) == pytest.approx(700)


def test_whipped_portion_is_not_the_default():
    assert get_grams("1 cup cream", {"cup, whipped": 120, "cup, fluid": 238}) == pytest.approx(238)


def test_bones_are_left_out_of_a_stated_weight():
    assert get_grams("1 kg chicken wings", weight_fraction=0.55) == pytest.approx(550)


@pytest.mark.parametrize(
    ("raw_text", "expected_grams"),
    [("400 g oil, for deep frying", 60), ("1000 g oil", 150), ("400 g oil", 400)],
)
def test_only_absorbed_frying_oil_counts(raw_text, expected_grams):
    assert get_grams(raw_text, nutrients={"fat": 100}) == pytest.approx(expected_grams)


@pytest.mark.parametrize("raw_text", ["1 bunch onion", "1 jar onion", "999 kg onion"])
def test_unknown_or_implausible_weight_is_none(raw_text):
    assert get_grams(raw_text) is None
