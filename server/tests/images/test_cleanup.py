from datetime import UTC, datetime, timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from dogear.images.cleanup import remove_unreferenced_images
from dogear.images.service import store_image
from dogear.media import get_user_directory

FIRST_DAY = "2027-01-01T00:00:00.000Z"
SECOND_DAY = "2027-01-02T00:00:00.000Z"
RECIPE_FIELDS = {"title": "Soup", "sourceType": "manual", "servings": 4}


def build_record(**fields):
    return {"id": str(uuid4()), "createdAt": FIRST_DAY, "updatedAt": FIRST_DAY, **fields}


@pytest.fixture
def image_url(media_directory, user):
    output = BytesIO()
    Image.new("RGB", (8, 8)).save(output, "PNG")
    return store_image(media_directory, user.id, output.getvalue())


@pytest.fixture
def user_directory(media_directory, user):
    return get_user_directory(media_directory, user.id)


@pytest.fixture
def sweep_on_day(session_factory, media_directory):
    def sweep_images(day):
        now = datetime.now(UTC) + timedelta(days=day)
        remove_unreferenced_images(session_factory, media_directory, now)

    return sweep_images


def test_unreferenced_image_stays_for_30_days(client, image_url, sweep_on_day):
    sweep_on_day(29)

    assert client.get(image_url).status_code == 200


def test_unreferenced_image_and_partial_file_are_removed(image_url, user_directory, sweep_on_day):
    (user_directory / "interrupted.partial").touch()

    sweep_on_day(31)

    assert list(user_directory.iterdir()) == []


@pytest.mark.parametrize(
    ("record_type", "build_fields"),
    [
        ("recipes", lambda url: {**RECIPE_FIELDS, "imageUrl": url}),
        ("recipes", lambda url: {**RECIPE_FIELDS, "imageUrl": url, "deletedAt": FIRST_DAY}),
        ("cookbooks", lambda url: {"name": "Weeknights", "coverUrl": url}),
        (
            "pendingImports",
            lambda url: {
                "url": "https://example.com/",
                "status": "done",
                "draft": {"imageUrl": url},
            },
        ),
    ],
    ids=["recipe", "deleted recipe", "cover", "pending import"],
)
def test_referenced_image_is_kept(client, image_url, sweep_on_day, record_type, build_fields):
    client.post("/sync", json={record_type: [build_record(**build_fields(image_url))]})

    sweep_on_day(31)

    assert client.get(image_url).status_code == 200
    assert client.get(f"{image_url}/thumbnail").status_code == 200


def test_image_of_a_conflict_version_is_kept(client, image_url, sweep_on_day):
    recipe = build_record(**RECIPE_FIELDS, imageUrl=image_url)
    client.post("/sync", json={"recipes": [recipe], "deviceId": str(uuid4())})
    concurrent_edit = {**recipe, "imageUrl": None, "updatedAt": SECOND_DAY}
    client.post("/sync", json={"recipes": [concurrent_edit], "deviceId": str(uuid4())})
    assert client.get("/sync").json()["recipes"][0]["imageUrl"] is None

    sweep_on_day(31)

    assert client.get(image_url).status_code == 200


def test_retention_counts_from_the_last_reference(client, image_url, sweep_on_day):
    recipe = build_record(**RECIPE_FIELDS, imageUrl=image_url)
    client.post("/sync", json={"recipes": [recipe]})
    sweep_on_day(100)
    edit = {**recipe, "imageUrl": None, "baseUpdatedAt": FIRST_DAY, "updatedAt": SECOND_DAY}
    client.post("/sync", json={"recipes": [edit]})

    sweep_on_day(129)
    assert client.get(image_url).status_code == 200
    sweep_on_day(131)
    assert client.get(image_url).status_code == 404


def test_another_users_reference_does_not_keep_an_image(
    client, other_user, image_url, sweep_on_day
):
    recipe = build_record(**RECIPE_FIELDS, imageUrl=image_url)
    client.post("/sync", json={"recipes": [recipe]}, headers=other_user.headers).raise_for_status()

    sweep_on_day(31)

    assert client.get(image_url).status_code == 404


def test_a_push_names_the_removed_image_that_it_refers_to(client, image_url, sweep_on_day):
    sweep_on_day(31)
    recipe = build_record(**RECIPE_FIELDS, imageUrl=image_url)

    response = client.post("/sync", json={"recipes": [recipe]})

    assert response.json()["missingImageUrls"] == [image_url]


def test_a_push_names_no_stored_or_third_party_image(client, image_url):
    recipe = build_record(**RECIPE_FIELDS, imageUrl=image_url)
    cookbook = build_record(name="Weeknights", coverUrl="https://example.com/cover.jpg")

    response = client.post("/sync", json={"recipes": [recipe], "cookbooks": [cookbook]})

    assert response.json()["missingImageUrls"] == []
