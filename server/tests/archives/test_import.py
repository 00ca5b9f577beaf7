import base64
import json

import pytest

DELETED_AT = "2100-01-01T00:00:00.000Z"


def list_titles(records):
    return sorted(recipe["title"] for recipe in records["recipes"] if not recipe["deletedAt"])


def test_corrupt_entry_is_named_and_the_rest_is_imported(
    import_archive, build_zip, build_paprika_entry, pull_records
):
    garlic_flatbread = build_paprika_entry("Garlic Flatbread", ingredients="Dough:\n1 cup flour")
    archive = build_zip(
        {
            "Flatbread.paprikarecipe": build_paprika_entry("Flatbread"),
            "Rømmegrøt.paprikarecipe": garlic_flatbread[:30],
            "Garlic Flatbread.paprikarecipe": garlic_flatbread,
        }
    )

    job = import_archive(archive)

    assert (job["status"], job["totalCount"], job["importedCount"]) == ("done", 3, 2)
    assert job["failures"] == [{"name": "Rømmegrøt", "reason": "corrupt_entry"}]
    records = pull_records()
    assert list_titles(records) == ["Flatbread", "Garlic Flatbread"]
    sections = {row["rawText"]: row["section"] for row in records["ingredients"]}
    assert sections == {"300 g flour": None, "1 cup flour": "Dough"}


def test_mela_photo_is_stored(import_archive, build_zip, build_photo, pull_records, client):
    recipe = {"title": "Dal", "images": [base64.b64encode(build_photo()).decode()]}
    import_archive(build_zip({"Dal.melarecipe": json.dumps(recipe)}))
    assert client.get(pull_records()["recipes"][0]["imageUrl"]).status_code == 200


def test_recipe_with_a_corrupt_photo_is_kept(import_archive, build_paprika_archive, pull_records):
    job = import_archive(build_paprika_archive("Dal", photo_data="AAAA"))
    assert job["failures"] == [{"name": "Dal", "reason": "invalid_photo"}]
    assert list_titles(pull_records()) == ["Dal"]


def test_single_paprika_file_is_imported(import_archive, build_paprika_entry, pull_records):
    import_archive(build_paprika_entry("Dal"))
    assert list_titles(pull_records()) == ["Dal"]


def test_single_mela_file_with_a_byte_order_mark_is_imported(import_archive, pull_records):
    import_archive(json.dumps({"title": "Dal", "ingredients": "lentils"}).encode("utf-8-sig"))
    assert list_titles(pull_records()) == ["Dal"]


def test_macos_metadata_entries_are_ignored(import_archive, build_zip, build_paprika_entry):
    archive = build_zip(
        {
            "Export/": b"",
            "Export/.DS_Store": b"\0",
            "Export/._Dal.paprikarecipe": b"\0",
            "Export/Dal.paprikarecipe": build_paprika_entry("Dal"),
            "__MACOSX/Export/._Dal.paprikarecipe": b"\0",
        }
    )
    job = import_archive(archive)
    assert (job["importedCount"], job["failures"]) == (1, [])


def test_categories_join_cookbooks_of_the_same_name(
    import_archive, build_paprika_archive, pull_records
):
    import_archive(build_paprika_archive("Dal", "Stew", categories=["Weeknights"]))
    import_archive(build_paprika_archive("Chili", categories=["weeknights ", "WEEKNIGHTS"]))

    records = pull_records()
    titles = {recipe["id"]: recipe["title"] for recipe in records["recipes"]}
    entries = sorted(records["cookbookEntries"], key=lambda entry: entry["position"])
    assert [cookbook["name"] for cookbook in records["cookbooks"]] == ["Weeknights"]
    assert [titles[entry["recipeId"]] for entry in entries] == ["Dal", "Stew", "Chili"]


def test_second_import_adds_nothing(import_archive, build_paprika_archive, pull_records):
    archive = build_paprika_archive("Dal", "Stew", categories=["Weeknights"])
    import_archive(archive)
    records = pull_records()

    job = import_archive(archive)

    assert (job["importedCount"], job["duplicateCount"]) == (0, 2)
    assert pull_records() == records


def test_edited_recipe_is_a_duplicate(
    import_archive, build_paprika_archive, pull_records, edit_record
):
    import_archive(build_paprika_archive("Dal"))
    edit_record("recipes", pull_records()["recipes"][0], title="Tarka Dal")
    import_archive(build_paprika_archive("Dal"))
    assert list_titles(pull_records()) == ["Tarka Dal"]


def test_deleted_recipe_is_imported_again(
    import_archive, build_paprika_archive, pull_records, edit_record
):
    import_archive(build_paprika_archive("Dal"))
    edit_record("recipes", pull_records()["recipes"][0], deletedAt=DELETED_AT)
    import_archive(build_paprika_archive("Dal"))
    assert list_titles(pull_records()) == ["Dal"]


@pytest.mark.parametrize(
    ("source_url", "expected_count"), [("https://example.com/dal", 1), (None, 2)]
)
def test_recipe_with_other_steps_is_a_duplicate_only_by_its_link(
    import_archive, build_paprika_archive, pull_records, source_url, expected_count
):
    import_archive(build_paprika_archive("Dal", source_url=source_url))
    import_archive(build_paprika_archive("Dal", source_url=source_url, directions="Boil."))
    assert len(pull_records()["recipes"]) == expected_count


def test_repeated_entry_is_imported_once(import_archive, build_zip, build_paprika_entry):
    entry = build_paprika_entry("Dal")
    job = import_archive(build_zip({"Dal.paprikarecipe": entry, "Dal 2.paprikarecipe": entry}))
    assert (job["importedCount"], job["duplicateCount"]) == (1, 1)


def test_copy_with_other_notes_is_imported(import_archive, build_zip, build_paprika_entry):
    entries = {
        f"{notes}.paprikarecipe": build_paprika_entry("Dal", notes=notes)
        for notes in ("Mild", "Hot")
    }
    assert import_archive(build_zip(entries))["importedCount"] == 2


@pytest.fixture
def build_scanned_card(build_photo):
    def build_document(photo_width):
        photo = base64.b64encode(build_photo(photo_width)).decode()
        return json.dumps({"title": "Gran’s card", "images": [photo]})

    return build_document


def test_photo_only_recipes_with_one_title_are_all_imported(
    import_archive, build_zip, build_scanned_card
):
    entries = {f"{width}.melarecipe": build_scanned_card(width) for width in (40, 50)}
    assert import_archive(build_zip(entries))["importedCount"] == 2


def test_photo_only_recipe_is_not_a_duplicate_of_an_earlier_one(
    import_archive, build_zip, build_scanned_card
):
    import_archive(build_zip({"Card.melarecipe": build_scanned_card(40)}))
    job = import_archive(build_zip({"Card.melarecipe": build_scanned_card(50)}))
    assert job["importedCount"] == 1


def test_archive_beside_recipes_is_named_as_a_failure(import_archive, build_zip):
    archive = build_zip({"Dal.melarecipe": '{"title": "Dal"}', "More.melarecipes": "PK"})
    assert import_archive(archive)["failures"] == [{"name": "More", "reason": "nested_archive"}]


@pytest.mark.parametrize("content", [b"", b"%PDF-1.7", b"[]", b'{"name": "my-package"}'])
def test_other_file_is_unsupported(import_archive, content):
    job = import_archive(content)
    assert (job["status"], job["error"]) == ("failed", "unsupported_format")


@pytest.mark.parametrize(
    ("entries", "expected_error"),
    [
        ({"word/document.xml": "<a/>"}, "unsupported_format"),
        ({"manifest.json": '{"name": "An extension"}'}, "unsupported_format"),
        ({"manifest.json": '{"format": "dogear", "version": 2}'}, "unsupported_version"),
        ({"Export.paprikarecipes": "PK"}, "nested_archive"),
    ],
)
def test_other_zip_is_refused_with_its_cause(import_archive, build_zip, entries, expected_error):
    assert import_archive(build_zip(entries))["error"] == expected_error


def test_truncated_archive_is_corrupt(import_archive, build_paprika_archive):
    assert import_archive(build_paprika_archive("Dal")[:-30])["error"] == "corrupt_archive"
