import json
from uuid import uuid4

import pytest


def get_statuses(response):
    return {result["recordKey"]: result["status"] for result in response["results"]}


def test_every_record_type_is_pulled_as_it_was_pushed(build_record, push, pull, user):
    recipe = build_record("recipes", mealTypes=["dinner"], imageUrl=f"/images/{uuid4()}")
    cookbook = build_record("cookbooks")
    records = {
        "recipes": recipe,
        "ingredients": build_record("ingredients", recipeId=recipe["id"], quantity=1 / 3),
        "steps": build_record("steps", recipeId=recipe["id"], text="Rühren 🥄"),
        "cookbooks": cookbook,
        "cookbookEntries": build_record(
            "cookbookEntries", cookbookId=cookbook["id"], recipeId=recipe["id"]
        ),
        "pendingImports": build_record("pendingImports", draft={"steps": [{"text": "Mix"}]}),
        "scheduledRecipes": build_record("scheduledRecipes", recipeId=recipe["id"]),
        "preferences": build_record("preferences", id=str(user.id)),
    }

    push(**{record_type: [record] for record_type, record in records.items()})

    page = pull()
    assert {
        record_type: {name: page[record_type][0][name] for name in record}
        for record_type, record in records.items()
    } == records


def test_timestamps_are_returned_in_utc_with_milliseconds(build_record, push, pull):
    push(recipes=[build_record("recipes", updatedAt="2027-01-02T03:04:05.678999+02:00")])

    assert pull()["recipes"][0]["updatedAt"] == "2027-01-02T01:04:05.678Z"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", ""),
        ("title", "x" * 201),
        ("title", "nul \x00"),
        ("title", "surrogate \ud83d"),
        ("servings", 101),
        ("prepMin", 2**40),
        ("notes", "x" * 20_001),
        ("mealTypes", ["brunch"]),
        ("imageUrl", "file:///data/photo.jpg"),
        ("sourceUrl", "javascript:alert(1)"),
        ("updatedAt", "2027-01-01T00:00:00"),
        ("updatedAt", "9999-12-31T23:59:59.999Z"),
    ],
    ids=lambda value: ascii(value)[:30],
)
def test_an_invalid_field_is_named_in_the_result(build_record, client, field_name, value):
    body = json.dumps({"recipes": [build_record("recipes", **{field_name: value})]})

    response = client.post("/sync", content=body, headers={"Content-Type": "application/json"})

    [result] = response.json()["results"]
    assert (result["status"], result["error"].split(":")[0]) == ("refused", field_name)


@pytest.mark.parametrize("invalid_record", [{"id": "not-a-uuid"}, {"id": "\x00"}, None, 7])
def test_an_invalid_record_blocks_no_other(build_record, push, pull, invalid_record):
    recipe = build_record("recipes")

    push(recipes=[invalid_record, recipe])

    assert [record["id"] for record in pull()["recipes"]] == [recipe["id"]]


def test_a_second_occurrence_of_a_record_is_refused(build_record, push):
    recipe = build_record("recipes")

    response = push(recipes=[recipe, recipe])

    assert [result["status"] for result in response["results"]] == ["accepted", "refused"]


@pytest.mark.parametrize("body", [[], {"recipes": {}}, {"deviceId": "phone"}])
def test_a_malformed_body_is_refused(client, body):
    assert client.post("/sync", json=body).status_code == 422


def test_a_push_past_the_record_limit_names_it_and_stores_nothing(build_record, client, pull):
    recipes = [build_record("recipes") for _ in range(2_001)]

    response = client.post("/sync", json={"recipes": recipes})

    assert "at most 2000 records" in response.json()["message"]
    assert pull()["recipes"] == []


@pytest.mark.parametrize(("record_type", "limit"), [("ingredients", 300), ("steps", 200)])
def test_a_row_past_the_recipes_limit_is_refused(build_record, push, record_type, limit):
    recipe_id = str(uuid4())
    rows = [build_record(record_type, recipeId=recipe_id) for _ in range(limit + 1)]
    push(**{record_type: rows[:limit]})

    [result] = push(**{record_type: rows[limit:]})["results"]

    assert result["error"] == f"A recipe can have at most {limit} {record_type}."


def test_a_row_can_be_replaced_in_a_recipe_at_its_limit(build_record, edit_record, push):
    recipe_id = str(uuid4())
    steps = [build_record("steps", recipeId=recipe_id) for _ in range(201)]
    push(steps=steps[:200])

    deleted_step = edit_record(steps[0], day=2, deletedAt=steps[0]["updatedAt"])
    response = push(steps=[steps[200], deleted_step])

    assert set(get_statuses(response).values()) == {"accepted"}


def test_a_duplicate_cookbook_name_gets_a_suffix(build_record, push, pull):
    for name in ["Crème", "CRÈME", "cre\u0300me"]:
        push(cookbooks=[build_record("cookbooks", name=name)])

    names = {cookbook["name"] for cookbook in pull()["cookbooks"]}
    assert names == {"Crème", "CRÈME (2)", "cre\u0300me (3)"}


def test_the_response_holds_the_suffixed_name_within_the_length_limit(build_record, push):
    push(cookbooks=[build_record("cookbooks", name="x" * 60)])

    response = push(cookbooks=[build_record("cookbooks", name="x" * 60)])

    assert response["stored"]["cookbooks"][0]["name"] == "x" * 56 + " (2)"


def test_a_deleted_cookbooks_name_is_free(build_record, push):
    push(cookbooks=[build_record("cookbooks", deletedAt="2027-01-01T00:00:00.000Z")])

    response = push(cookbooks=[build_record("cookbooks")])

    assert response["stored"]["cookbooks"] == []


def test_two_cookbooks_can_swap_names_in_one_push(build_record, edit_record, push):
    soups, cakes = (build_record("cookbooks", name=name) for name in ["Soups", "Cakes"])
    push(cookbooks=[soups, cakes])

    response = push(
        cookbooks=[edit_record(soups, day=2, name="Cakes"), edit_record(cakes, day=2, name="Soups")]
    )

    assert response["stored"]["cookbooks"] == []


def test_a_malformed_image_id_is_refused(build_record, push):
    [result] = push(recipes=[build_record("recipes", imageUrl="/images/" + "-" * 36)])["results"]

    assert result["status"] == "refused"
