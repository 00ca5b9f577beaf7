import pytest

BUTTER_ID = "01001"


def post_ingredients(client, *ingredients):
    body = [{"rawText": item} if isinstance(item, str) else item for item in ingredients]
    return client.post("/nutrition", json={"ingredients": body})


def test_nutrients_are_summed_over_the_lines(client):
    estimate = post_ingredients(client, "200 g butter", "100 g sugar").json()
    assert estimate["perRecipe"] == {
        "calories": 1821,
        "protein": 1.7,
        "fat": 162.22,
        "carbohydrate": 100.1,
        "fibre": 0,
        "sugar": 99.92,
        "sodium": 1287,
    }


def test_matched_line_reports_its_food_and_grams(client):
    assert post_ingredients(client, "50 g butter").json()["ingredients"] == [
        {
            "rawText": "50 g butter",
            "status": "matched",
            "food": {"id": BUTTER_ID, "description": "Butter, salted", "caloriesPer100Grams": 717},
            "grams": 50,
        }
    ]


@pytest.mark.parametrize(
    ("raw_text", "expected_status", "expected_unmatched_count"),
    [
        ("salt to taste", "ignored", 0),
        ("2 tbsp xyzzy powder", "unmatched", 1),
        ("xyzzy to taste", "unmatched", 1),
        ("1 bunch butter", "unmatched", 1),
        ("", "unmatched", 1),
    ],
)
def test_status_of_a_line_without_grams(
    client, raw_text, expected_status, expected_unmatched_count
):
    estimate = post_ingredients(client, raw_text).json()
    assert estimate["ingredients"][0]["status"] == expected_status
    assert estimate["unmatchedCount"] == expected_unmatched_count


def test_nutrient_that_no_food_has_is_null(client):
    assert post_ingredients(client, "1 can coconut milk").json()["perRecipe"]["fibre"] is None


def test_food_override_is_weighed_by_the_line(client):
    response = post_ingredients(client, {"rawText": "1 cup xyzzy", "foodMatchId": BUTTER_ID})
    assert response.json()["ingredients"][0]["grams"] == 227


def test_grams_override_replaces_the_weight(client):
    response = post_ingredients(client, {"rawText": "butter, to serve", "grams": 100})
    assert response.json()["perRecipe"]["calories"] == 717


def test_unknown_food_override_is_unmatched(client):
    response = post_ingredients(client, {"rawText": "50 g butter", "foodMatchId": "missing"})
    assert response.json()["unmatchedCount"] == 1


@pytest.mark.parametrize(
    ("ingredients", "expected_limit"),
    [(["salt"] * 301, "300"), (["a" * 1001], "1000"), ([{"rawText": "salt", "grams": -1}], "0")],
)
def test_input_past_a_limit_is_refused_naming_the_limit(client, ingredients, expected_limit):
    response = post_ingredients(client, *ingredients)
    assert response.status_code == 422
    assert expected_limit in response.json()["message"]


def test_request_past_the_rate_limit_is_refused(client, settings):
    settings.nutrition_requests_per_minute = 1
    status_codes = [post_ingredients(client, "salt").status_code for _ in range(2)]
    assert status_codes == [200, 429]


def test_food_search_returns_summaries(client):
    foods = client.get("/nutrition/foods", params={"query": "butter"}).json()["foods"]
    assert foods[0]["id"] == BUTTER_ID


def test_anonymous_request_is_refused(anonymous_client):
    assert post_ingredients(anonymous_client, "salt").status_code == 401
