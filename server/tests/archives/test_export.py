import json
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest
from PIL import Image
from recipe_scrapers import scrape_html

TIMESTAMP = "2026-05-01T10:00:00.123Z"
COLLECTION_TYPES = ("recipes", "ingredients", "steps", "cookbooks", "scheduledRecipes")


def build_record(**fields):
    return {"id": str(uuid4()), "updatedAt": TIMESTAMP, **fields}


def build_recipe(title, **fields):
    defaults = {"sourceType": "manual", "servings": 4, "createdAt": TIMESTAMP}
    return build_record(title=title, **(defaults | fields))


@pytest.fixture
def collection(client, build_photo):
    def upload_photo(width):
        return client.post("/images", files={"file": build_photo(width)}).json()["url"]

    loaf = build_recipe(
        "Lemon Loaf",
        imageUrl=upload_photo(50),
        sourceUrl="https://example.com/loaf",
        sourceKey="example.com/loaf",
        sourceType="web",
        yieldText="1 loaf",
        prepMin=15,
        cookMin=50,
        mealTypes=["snack"],
        notes="Keeps **three** days.",
        tried=True,
        triedAt=TIMESTAMP,
    )
    soup = build_recipe("Smørrebrød / 汤", imageUrl="https://example.com/soup.jpg")
    deleted = build_recipe("Deleted", deletedAt=TIMESTAMP)
    baking = build_record(
        name="Baking", description="Weekends", coverUrl=upload_photo(60), createdAt=TIMESTAMP
    )
    in_loaf = {"recipeId": loaf["id"]}
    records = {
        "recipes": [loaf, soup, build_recipe("Toast"), build_recipe("Toast"), deleted],
        "ingredients": [
            build_record(**in_loaf, position=9, section="Glaze", rawText="1 lemon", grams=80),
            build_record(**in_loaf, position=2, rawText="2 eggs", quantity=2, foodMatchId="7"),
            build_record(**in_loaf, position=3, rawText="removed", deletedAt=TIMESTAMP),
        ],
        "steps": [
            build_record(**in_loaf, position=2, section="Glaze", text="Pour it over."),
            build_record(**in_loaf, position=1, text="Bake it."),
        ],
        "cookbooks": [baking, build_record(name="Empty", createdAt=TIMESTAMP)],
        "cookbookEntries": [
            {"cookbookId": baking["id"], "recipeId": recipe["id"], "position": position}
            | {"updatedAt": TIMESTAMP}
            for position, recipe in enumerate([soup, deleted, loaf])
        ],
        "scheduledRecipes": [
            build_record(
                **in_loaf, date="2027-01-11", mealType="snack", servings=2, createdAt=TIMESTAMP
            )
        ],
    }
    client.post("/sync", json=records).raise_for_status()


@pytest.fixture
def describe_collection(client, pull):
    """Describes a user's undeleted records without ids, and each photo by its width."""

    def describe(headers=None):
        records = pull(headers)
        titles = {row["id"]: row["title"] for row in records["recipes"] if not row["deletedAt"]}
        names = {row["id"]: row["name"] for row in records["cookbooks"]}

        def describe_value(key, value):
            if key in ("imageUrl", "coverUrl") and value and value.startswith("/"):
                return Image.open(BytesIO(client.get(value, headers=headers).content)).width
            return (titles | names)[value] if key in ("recipeId", "cookbookId") else value

        def describe_rows(rows):
            descriptions = [
                {
                    key: describe_value(key, row[key])
                    for key in row
                    if key not in ("id", "updatedAt")
                }
                for row in rows
                if not row["deletedAt"] and ("recipeId" not in row or row["recipeId"] in titles)
            ]
            descriptions.sort(key=lambda row: (row.get("position", 0), str(row)))
            return [row | {"position": None} for row in descriptions]

        return {
            name: describe_rows(records[name]) for name in (*COLLECTION_TYPES, "cookbookEntries")
        }

    return describe


def read_entries(content):
    with ZipFile(BytesIO(content)) as zip_file:
        return {name: zip_file.read(name) for name in zip_file.namelist()}


def test_import_into_a_new_account_gives_the_same_collection(
    collection, export_archive, import_archive, describe_collection, other_user
):
    job = import_archive(export_archive(), other_user.headers)
    assert (job["importedCount"], job["failures"]) == (4, [])
    assert describe_collection(other_user.headers) == describe_collection()


def test_second_import_adds_nothing(collection, export_archive, import_archive, pull, other_user):
    archive = export_archive()
    import_archive(archive, other_user.headers)
    records = pull(other_user.headers)
    assert import_archive(archive, other_user.headers)["duplicateCount"] == 4
    assert pull(other_user.headers) == records


def test_import_into_the_same_account_adds_nothing(
    collection, export_archive, import_archive, pull
):
    records = pull()
    import_archive(export_archive())
    assert pull() == records


def test_export_zipped_again_in_a_directory(
    collection, export_archive, import_archive, build_zip, describe_collection, other_user
):
    entries = {}
    for name, content in read_entries(export_archive()).items():
        entries |= {f"__MACOSX/Dogear/{name}": b"\0", f"Dogear/{name}": content}
    import_archive(build_zip(entries), other_user.headers)
    assert describe_collection(other_user.headers) == describe_collection()


def test_recipe_file_is_read_by_a_schema_org_parser(collection, export_archive):
    entries = read_entries(export_archive())
    document = next(entries[name] for name in entries if name.startswith("recipes/lemon-loaf"))
    html = f'<script type="application/ld+json">{document.decode()}</script>'

    recipe = scrape_html(html, "https://example.com/", supported_only=False)

    assert (recipe.title(), recipe.prep_time()) == ("Lemon Loaf", 15)
    assert recipe.ingredients() == ["2 eggs", "1 lemon"]
    assert "Pour it over." in recipe.instructions_list()
    assert json.loads(document)["image"].removeprefix("../") in entries


def test_export_holds_nothing_of_another_user(collection, export_archive, other_user):
    entries = read_entries(export_archive(other_user.headers))
    assert list(entries) == ["manifest.json"]
    assert json.loads(entries["manifest.json"])["cookbooks"] == []


def test_photo_that_was_never_uploaded_is_left_out(
    client, export_archive, import_archive, other_user
):
    client.post("/sync", json={"recipes": [build_recipe("Dal", imageUrl=f"/images/{uuid4()}")]})
    job = import_archive(export_archive(), other_user.headers)
    assert (job["importedCount"], job["failures"]) == (1, [])
