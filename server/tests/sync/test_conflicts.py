from uuid import uuid4

import pytest

PHONE_ID = str(uuid4())
TABLET_ID = str(uuid4())


@pytest.fixture
def recipe(build_record, push):
    recipe = build_record("recipes")
    push(deviceId=PHONE_ID, recipes=[recipe])
    return recipe


def get_titles(page):
    """Return the stored title and the titles of the losing versions."""
    losing_titles = [conflict["losingVersion"]["title"] for conflict in page["recordConflicts"]]
    return page["recipes"][0]["title"], losing_titles


def test_an_edit_of_the_stored_version_makes_no_conflict(recipe, edit_record, push, pull):
    push(deviceId=TABLET_ID, recipes=[edit_record(recipe, day=2, title="Tablet")])

    assert get_titles(pull()) == ("Tablet", [])


@pytest.mark.parametrize(
    ("tablet_day", "expected"),
    [(4, ("Tablet", ["Phone"])), (2, ("Phone", ["Tablet"])), (3, ("Phone", ["Tablet"]))],
    ids=["newer wins", "older loses", "stored wins a tie"],
)
def test_concurrent_edits_keep_the_loser(recipe, edit_record, push, pull, tablet_day, expected):
    push(deviceId=PHONE_ID, recipes=[edit_record(recipe, day=3, title="Phone")])

    push(deviceId=TABLET_ID, recipes=[edit_record(recipe, day=tablet_day, title="Tablet")])

    assert get_titles(pull()) == expected


def test_a_losing_push_is_answered_with_the_stored_version(recipe, edit_record, push):
    push(deviceId=PHONE_ID, recipes=[edit_record(recipe, day=3, title="Phone")])

    response = push(deviceId=TABLET_ID, recipes=[edit_record(recipe, day=2, title="Tablet")])

    assert response["results"][0]["status"] == "superseded"
    assert response["stored"]["recipes"][0]["title"] == "Phone"


def test_identical_concurrent_edits_make_no_conflict(recipe, edit_record, push, pull):
    push(deviceId=PHONE_ID, recipes=[edit_record(recipe, day=2, title="Same")])
    push(deviceId=TABLET_ID, recipes=[edit_record(recipe, day=3, title="Same")])

    assert get_titles(pull()) == ("Same", [])


def test_a_derived_source_key_makes_no_conflict(recipe, push, pull):
    push(deviceId=TABLET_ID, recipes=[{**recipe, "sourceKey": "example.com/soup"}])

    assert get_titles(pull()) == ("Lentil Soup", [])


def test_an_edit_that_loses_to_a_deletion_is_kept(recipe, edit_record, push, pull):
    push(deviceId=PHONE_ID, recipes=[edit_record(recipe, day=3, deletedAt=recipe["updatedAt"])])
    push(deviceId=TABLET_ID, recipes=[edit_record(recipe, day=2, title="Tablet")])

    assert get_titles(pull()) == ("Lentil Soup", ["Tablet"])


def test_a_replay_writes_nothing(recipe, push, pull):
    since = pull()["pulledAt"]

    response = push(deviceId=PHONE_ID, recipes=[recipe])

    assert response["results"][0]["status"] == "accepted"
    assert pull(since)["pulledAt"] == since


def test_a_replay_after_another_devices_edit_makes_no_conflict(recipe, edit_record, push, pull):
    push(deviceId=TABLET_ID, recipes=[edit_record(recipe, day=2, title="Tablet")])

    push(deviceId=PHONE_ID, recipes=[recipe])

    assert get_titles(pull()) == ("Tablet", [])


def test_an_edit_after_a_dropped_response_makes_no_conflict(recipe, edit_record, push, pull):
    push(deviceId=PHONE_ID, recipes=[edit_record(recipe, day=2, title="First")])

    push(deviceId=PHONE_ID, recipes=[edit_record(recipe, day=3, title="Second")])

    assert get_titles(pull()) == ("Second", [])


@pytest.fixture
def losing_edit(recipe, edit_record, push):
    losing_edit = edit_record(recipe, day=2, title="Tablet")
    push(deviceId=PHONE_ID, recipes=[edit_record(recipe, day=3, title="Phone")])
    push(deviceId=TABLET_ID, recipes=[losing_edit])
    return losing_edit


def test_a_replayed_losing_push_does_not_undo_a_dismissal(losing_edit, push, pull):
    [conflict] = pull()["recordConflicts"]
    push(recordConflicts=[{**conflict, "deletedAt": conflict["createdAt"]}])

    push(deviceId=TABLET_ID, recipes=[losing_edit])

    assert [record["deletedAt"] for record in pull()["recordConflicts"]] == [conflict["createdAt"]]


@pytest.mark.usefixtures("losing_edit")
def test_a_device_cannot_change_a_conflict(push, pull):
    [conflict] = pull()["recordConflicts"]

    push(recordConflicts=[{**conflict, "losingVersion": {}, "updatedAt": "2999-01-01T00:00:00Z"}])

    assert pull()["recordConflicts"] == [conflict]
