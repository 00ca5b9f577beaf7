import json
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest
from PIL import Image
from recipe_scrapers import scrape_html

from dogear.archives.importer import MAX_BATCH_ENTRIES

TIMESTAMP = "2026-05-01T10:00:00.123Z"
COLLECTION_TYPES = ("recipes", "ingredients", "steps", "cookbooks", "scheduledRecipes")


def build_record(**fields):
    return {"id": str(uuid4()), "updatedAt": TIMESTAMP, **fields}


def build_recipe(title, **fields):
    defaults = {"sourceType": "manual", "servings": 4, "createdAt": TIMESTAMP}
    return build_record(title=title, **(defaults | fields))


def build_entry(cookbook, recipe, position):
    key = {"cookbookId": cookbook["id"], "recipeId": recipe["id"]}
    return key | {"position": position, "updatedAt": TIMESTAMP}


def list_titles_by_cookbook(records):
    titles = {recipe["id"]: recipe["title"] for recipe in records["recipes"]}
    entries = sorted(records["cookbookEntries"], key=lambda entry: entry["position"])
    return {
        cookbook["name"]: [
            titles[entry["recipeId"]] for entry in entries if entry["cookbookId"] == cookbook["id"]
        ]
        for cookbook in records["cookbooks"]
    }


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
            build_entry(baking, recipe, position)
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
def describe_collection(client, pull_records):
    """Describes a user's undeleted records without ids, and each photo by its width."""

    def describe_records(headers=None):
        records = pull_records(headers)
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

    return describe_records


def read_entries(content):
    with ZipFile(BytesIO(content)) as zip_file:
        return {name: zip_file.read(name) for name in zip_file.namelist()}


def test_import_into_a_new_account_gives_the_same_collection(
    collection, export_archive, import_archive, describe_collection, other_user
):
    job = import_archive(export_archive(), other_user.headers)
    assert (job["importedCount"], job["failures"]) == (4, [])
    assert describe_collection(other_user.headers) == describe_collection()


@pytest.mark.parametrize(
    "title",
    ["🍜👩‍🍳", "../../a/b\\c:d", "._fork", "__MACOSX", "manifest.json", "a.melarecipe", "汤" * 200],
    ids=["emoji", "path", "resource fork", "macOS directory", "manifest", "suffix", "longest"],
)
def test_any_title_survives_export_and_import(
    client, export_archive, import_archive, pull_records, other_user, title
):
    client.post("/sync", json={"recipes": [build_recipe(title)]})
    import_archive(export_archive(), other_user.headers)
    assert [recipe["title"] for recipe in pull_records(other_user.headers)["recipes"]] == [title]


def test_copies_of_one_link_survive_across_batches(
    client, export_archive, import_archive, other_user
):
    copy_count = MAX_BATCH_ENTRIES + 1
    copies = [build_recipe("Dal", sourceUrl="https://example.com/dal") for _ in range(copy_count)]
    client.post("/sync", json={"recipes": copies})
    assert import_archive(export_archive(), other_user.headers)["importedCount"] == copy_count


@pytest.fixture
def export_of_two_copies(client, export_archive):
    copies = [build_recipe("Dal", sourceUrl="https://example.com/dal") for _ in range(2)]
    client.post("/sync", json={"recipes": copies})
    return export_archive()


def test_repeating_a_stopped_import_adds_the_remaining_copy(
    export_of_two_copies, client, start_import, import_one_entry, import_archive, other_user
):
    job_id = start_import(export_of_two_copies, other_user.headers)
    import_one_entry()
    client.delete(f"/archives/jobs/{job_id}", headers=other_user.headers)

    job = import_archive(export_of_two_copies, other_user.headers)

    assert (job["importedCount"], job["duplicateCount"]) == (1, 1)


def test_import_restores_a_deleted_copy(
    export_of_two_copies, import_archive, pull_records, edit_record
):
    edit_record("recipes", pull_records()["recipes"][0], deletedAt=TIMESTAMP)
    assert import_archive(export_of_two_copies)["importedCount"] == 1


def test_each_cookbook_keeps_its_own_order_of_shared_recipes(
    client, export_archive, import_archive, pull_records, other_user
):
    expected = {"🥣 A/B": ["Dal", "Stew"], "Winter": ["Stew", "Dal"]}
    recipes = {title: build_recipe(title) for title in ("Dal", "Stew")}
    cookbooks = [build_record(name=name, createdAt=TIMESTAMP) for name in expected]
    entries = [
        build_entry(cookbook, recipes[title], position)
        for cookbook in cookbooks
        for position, title in enumerate(expected[cookbook["name"]])
    ]
    client.post(
        "/sync",
        json={"recipes": [*recipes.values()], "cookbooks": cookbooks, "cookbookEntries": entries},
    )

    import_archive(export_archive(), other_user.headers)

    assert list_titles_by_cookbook(pull_records(other_user.headers)) == expected


def test_second_import_adds_nothing(
    collection, export_archive, import_archive, pull_records, other_user
):
    archive = export_archive()
    import_archive(archive, other_user.headers)
    records = pull_records(other_user.headers)
    assert import_archive(archive, other_user.headers)["duplicateCount"] == 4
    assert pull_records(other_user.headers) == records


def test_import_into_the_same_account_adds_nothing(
    collection, export_archive, import_archive, pull_records
):
    records = pull_records()
    import_archive(export_archive())
    assert pull_records() == records


def test_export_zipped_again_in_a_directory_is_imported(
    collection, export_archive, import_archive, build_zip, describe_collection, other_user
):
    entries = {}
    for name, content in read_entries(export_archive()).items():
        entries |= {f"__MACOSX/Dogear/{name}": b"\0", f"Dogear/{name}": content}
    import_archive(build_zip(entries), other_user.headers)
    assert describe_collection(other_user.headers) == describe_collection()


def test_export_zipped_again_with_backslashes_is_imported(
    collection, export_archive, import_archive, build_zip, describe_collection, other_user
):
    entries = read_entries(export_archive())
    windows_entries = {name.replace("/", "\\"): content for name, content in entries.items()}
    import_archive(build_zip(windows_entries), other_user.headers)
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


def test_export_contains_nothing_of_another_user(collection, export_archive, other_user):
    entries = read_entries(export_archive(other_user.headers))
    assert list(entries) == ["manifest.json"]
    assert json.loads(entries["manifest.json"])["cookbooks"] == []


def test_photo_that_was_never_uploaded_is_omitted(
    client, export_archive, import_archive, other_user
):
    client.post("/sync", json={"recipes": [build_recipe("Dal", imageUrl=f"/images/{uuid4()}")]})
    job = import_archive(export_archive(), other_user.headers)
    assert (job["importedCount"], job["failures"]) == (1, [])
