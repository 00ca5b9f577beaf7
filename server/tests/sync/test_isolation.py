import pytest


@pytest.fixture
def recipe(build_record, push):
    recipe = build_record("recipes")
    push(recipes=[recipe])
    return recipe


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_sync_requires_a_token(anonymous_client, method):
    assert anonymous_client.request(method, "/sync", json={}).status_code == 401


@pytest.mark.usefixtures("recipe")
def test_a_user_cannot_pull_anothers_records(build_record, push, pull, other_user):
    push(other_user.headers, cookbooks=[build_record("cookbooks")])

    assert pull(headers=other_user.headers)["recipes"] == []


def test_a_stale_push_with_anothers_id_does_not_reveal_the_record(recipe, push, other_user):
    stale_recipe = {**recipe, "title": "Probe", "updatedAt": "2020-01-01T00:00:00.000Z"}

    response = push(other_user.headers, recipes=[stale_recipe])

    assert (response["results"][0]["status"], response["stored"]["recipes"]) == ("accepted", [])


def test_a_user_cannot_overwrite_anothers_record(recipe, edit_record, push, pull, user, other_user):
    expected = pull()

    push(other_user.headers, recipes=[edit_record(recipe, day=2, title="x", userId=str(user.id))])

    assert pull() == expected


def test_a_user_cannot_attach_rows_to_anothers_recipe(recipe, build_record, push, pull, other_user):
    push(other_user.headers, steps=[build_record("steps", recipeId=recipe["id"])])

    assert pull()["steps"] == []


def test_a_user_cannot_set_anothers_preferences(build_record, push, user, other_user):
    response = push(other_user.headers, preferences=[build_record("preferences", id=str(user.id))])

    assert response["results"][0]["status"] == "refused"


def test_a_user_cannot_dismiss_anothers_conflict(recipe, push, pull, other_user):
    push(recipes=[{**recipe, "title": "Concurrent"}])
    [conflict] = pull()["recordConflicts"]

    push(other_user.headers, recordConflicts=[{**conflict, "deletedAt": conflict["createdAt"]}])

    assert pull()["recordConflicts"] == [conflict]


def test_two_users_can_use_one_cookbook_name(build_record, push, other_user):
    push(cookbooks=[build_record("cookbooks")])

    response = push(other_user.headers, cookbooks=[build_record("cookbooks")])

    assert response["stored"]["cookbooks"] == []
