from datetime import UTC, datetime, timedelta

import pytest

from dogear.sync.purge import purge_expired_records

DELETED_AT = "2020-01-01T00:00:00.000Z"


@pytest.fixture
def purge_after(session_factory):
    def purge(days):
        purge_expired_records(session_factory, datetime.now(UTC) + timedelta(days=days))

    return purge


@pytest.fixture
def deleted_recipe(build_record, push):
    recipe = build_record("recipes", deletedAt=DELETED_AT)
    push(recipes=[recipe], steps=[build_record("steps", recipeId=recipe["id"])])
    return recipe


@pytest.mark.usefixtures("deleted_recipe")
def test_retention_counts_from_when_the_server_received_the_deletion(purge_after, pull):
    purge_after(days=29)

    assert len(pull()["recipes"]) == 1


@pytest.mark.usefixtures("deleted_recipe")
def test_a_purged_recipes_content_and_rows_are_gone(purge_after, pull):
    purge_after(days=31)

    page = pull()
    assert (page["recipes"], page["steps"]) == ([], [])


def test_live_records_are_not_purged(deleted_recipe, build_record, push, purge_after, pull):
    recipe = build_record("recipes")
    push(recipes=[recipe], steps=[build_record("steps", recipeId=recipe["id"])])

    purge_after(days=31)

    assert [step["recipeId"] for step in pull()["steps"]] == [recipe["id"]]


def test_a_purge_leaves_another_users_record_with_the_same_id(
    deleted_recipe, push, purge_after, pull, other_user
):
    push(other_user.headers, recipes=[{**deleted_recipe, "deletedAt": None}])

    purge_after(days=31)

    assert len(pull(headers=other_user.headers)["recipes"]) == 1


def test_a_device_offline_for_40_days_pulls_a_tombstone(
    build_record, edit_record, push, pull, purge_after
):
    recipe = build_record("recipes")
    push(recipes=[recipe])
    since = pull()["pulledAt"]
    push(recipes=[edit_record(recipe, day=2, deletedAt=DELETED_AT)])

    purge_after(days=40)

    assert pull(since)["tombstones"] == [{"recordType": "recipes", "recordKey": recipe["id"]}]


def test_an_edit_of_a_purged_recipe_is_answered_with_purged(
    deleted_recipe, build_record, edit_record, push, purge_after
):
    purge_after(days=31)

    response = push(
        recipes=[edit_record(deleted_recipe, day=2, deletedAt=None)],
        steps=[build_record("steps", recipeId=deleted_recipe["id"])],
    )

    assert [result["status"] for result in response["results"]] == ["purged", "purged"]


def test_a_recipe_can_rejoin_a_cookbook_after_its_entry_was_purged(
    build_record, edit_record, push, pull, purge_after
):
    recipe, cookbook = build_record("recipes"), build_record("cookbooks")
    entry = build_record("cookbookEntries", cookbookId=cookbook["id"], recipeId=recipe["id"])
    push(cookbookEntries=[{**entry, "deletedAt": DELETED_AT}])
    purge_after(days=31)

    push(cookbookEntries=[edit_record(entry, day=2)])

    page = pull()
    assert (len(page["cookbookEntries"]), page["tombstones"]) == (1, [])


def test_a_conflict_is_purged_after_30_days(build_record, push, pull, purge_after):
    recipe = build_record("recipes")
    push(recipes=[recipe])
    push(recipes=[{**recipe, "title": "Concurrent"}])

    purge_after(days=31)

    assert [tombstone["recordType"] for tombstone in pull()["tombstones"]] == ["recordConflicts"]
