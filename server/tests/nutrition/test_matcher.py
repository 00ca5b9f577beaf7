import pytest

from dogear.nutrition.line_parser import parse_line
from dogear.nutrition.matcher import match_line


def get_description(raw_text):
    aliases = match_line(parse_line(raw_text))
    return aliases[0].food.description if aliases else None


@pytest.mark.parametrize(
    ("raw_text", "expected_prefix"),
    [
        ("2 tsp baking powder", "Leavening agents, baking powder"),
        ("1 cup water", "Beverages, water, tap"),
        ("1 eggplant", "Eggplant, raw"),
        ("2 tbsp peanut butter", "Peanut butter, smooth"),
        ("1 can coconut milk", "Nuts, coconut milk, canned"),
        ("500 ml chicken stock", "Soup, chicken broth, ready-to-serve"),
        ("1/2 tsp cream of tartar", "Leavening agents, cream of tartar"),
        ("100 g milk chocolate", "Candies, milk chocolate"),
        ("1 cup chocolate milk", "Milk, chocolate"),
    ],
)
def test_name_is_not_confused_with_a_similar_one(raw_text, expected_prefix):
    assert get_description(raw_text).startswith(expected_prefix)


@pytest.mark.parametrize(
    ("raw_text", "expected_prefix"),
    [
        ("2 courgettes", "Squash, summer, zucchini"),
        ("150ml double cream", "Cream, fluid, heavy whipping"),
        ("500g beef mince", "Beef, ground"),
        ("1 red capsicum", "Peppers, sweet, red, raw"),
        ("1 cup besan", "Chickpea flour"),
        ("2 green chillies", "Peppers, hot chili, green"),
        ("100 g GRUYÈRE", "Cheese, gruyere"),
    ],
)
def test_regional_name_is_matched(raw_text, expected_prefix):
    assert get_description(raw_text).startswith(expected_prefix)


@pytest.mark.parametrize(
    ("raw_text", "expected_word"),
    [
        ("1 cup rice", "raw"),
        ("1 cup rice, cooked", "raw"),
        ("1 cup cooked rice", "cooked"),
        ("1 cup pre-cooked rice", "cooked"),
        ("8 oz cooked rigatoni", "cooked"),
        ("1 (15 oz) can chickpeas", "canned"),
        ("1 cup dried chickpeas", "raw"),
        ("400g tin chopped tomatoes", "canned"),
        ("4 chicken thighs, bone-in", "meat and skin"),
        ("juice of 1 lemon", "juice"),
        ("1 orange, zested", "peel"),
        ("4 eggs, whites only", "white"),
        ("3 cups day-old cooked rice", "cooked"),
        ("3 cups rice (cooked)", "cooked"),
        ("2 cups rice, cooked according to the packet", "raw"),
        ("2 cups chicken, cooked and shredded", "roasted"),
        ("1 chicken, about 1.6kg", "meat and skin"),
        ("4 chicken (thighs)", "thigh"),
        ("1 kg chicken on the bone", "meat and skin"),
        ("1 chicken, cut into legs and breasts", "meat and skin, raw"),
        ("1 lb ground chicken (thigh is best)", "ground"),
        ("1 rotisserie chicken", "roasted"),
        ("1 tsp coriander", "seed"),
        ("1 tsp red pepper", "cayenne"),
        ("1 tsp fresh thyme", "fresh"),
        ("1 lb pinto beans, sorted and rinsed", "raw"),
        ("1 cup fat-free sour cream", "fat free"),
    ],
)
def test_line_selects_the_form_of_the_food(raw_text, expected_word):
    assert expected_word in get_description(raw_text)


@pytest.mark.parametrize(
    ("raw_text", "expected_prefix"),
    [
        ("2 tbsp wildflower honey", "Honey"),
        ("4 skinless chicken breast halves", "Chicken, broiler or fryers, breast"),
        ("4 boneless (skinless chicken thighs, sliced)", "Chicken, broilers or fryers, dark"),
        ("50 g stilton cheese", "Cheese, blue"),
        ("1 can tomatoes in juice", "Tomatoes, red, ripe, canned"),
        ("1 tbsp butter or oil", "Butter"),
        ("1 cup brocoli", "Broccoli, raw"),
    ],
)
def test_extra_words_and_typos_are_tolerated(raw_text, expected_prefix):
    assert get_description(raw_text).startswith(expected_prefix)


@pytest.mark.parametrize(
    "raw_text",
    [
        "2 tbsp xyzzy powder",
        "1 cup cashew cream",
        "2 tbsp shea butter",
        "2 cups batter",
        "1 lb vegan chicken",
        "1/2 cup sugar-free syrup",
        "1 cup dried kiwi",
        "1 cup cooked millet",
        "2 kg beef bones",
        "1/2 cup low carb sugar",
        "1 banana leaf",
        "1 cup soy chorizo",
        "1 cup cauliflower mash",
        "1 cup chocolate covered raisins",
        "1 chicken sandwich",
    ],
)
def test_doubtful_name_is_not_matched(raw_text):
    assert get_description(raw_text) is None
