from zipfile import ZIP_BZIP2

import pytest

from dogear.archives import limits
from dogear.body_limit import BODY_LIMITS, MB, BodyLimit


def test_upload_may_exceed_the_default_body_limit(client):
    assert client.post("/archives/imports", content=bytes(33 * MB)).status_code == 202


def test_oversized_upload_leaves_no_file(client, media_directory, monkeypatch):
    monkeypatch.setitem(BODY_LIMITS, "archives", BodyLimit(10, "10 bytes"))
    response = client.post("/archives/imports", content=iter([bytes(8), bytes(8)]))
    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")
    assert list(media_directory.rglob("*.zip")) == []


def test_anonymous_upload_is_not_stored(anonymous_client, media_directory):
    assert anonymous_client.post("/archives/imports", content=b"PK").status_code == 401
    assert not media_directory.exists()


@pytest.mark.parametrize(
    ("limit_name", "value", "expected_error"),
    [
        ("MAX_ENTRY_COUNT", 1, "too_many_entries"),
        ("MAX_CENTRAL_DIRECTORY_BYTES", 100, "too_many_entries"),
        ("MAX_EXPANDED_BYTES", 100, "expanded_too_large"),
    ],
)
def test_archive_past_a_limit_adds_nothing(
    import_archive,
    build_paprika_archive,
    pull_records,
    monkeypatch,
    limit_name,
    value,
    expected_error,
):
    monkeypatch.setattr(limits, limit_name, value)
    assert import_archive(build_paprika_archive("Dal", "Stew"))["error"] == expected_error
    assert pull_records()["recipes"] == []


def test_gzipped_content_counts_as_expanded(import_archive, build_paprika_archive, monkeypatch):
    monkeypatch.setattr(limits, "MAX_EXPANDED_BYTES", 100_000)
    archive = build_paprika_archive(*map(str, range(30)), padding="x" * 10_000)
    assert import_archive(archive)["error"] == "expanded_too_large"


def test_entry_with_too_many_json_values_fails(import_archive, build_paprika_archive):
    archive = build_paprika_archive("Dal", padding=[[]] * limits.MAX_JSON_DELIMITER_COUNT)
    assert import_archive(archive)["failures"] == [{"name": "Dal", "reason": "entry_too_large"}]


def test_oversized_entry_fails_alone(import_archive, build_zip, build_paprika_entry, monkeypatch):
    monkeypatch.setattr(limits, "MAX_ENTRY_BYTES", 10_000)
    archive = build_zip(
        {
            "Large.paprikarecipe": build_paprika_entry("Large", notes="x" * 20_000),
            "Dal.paprikarecipe": build_paprika_entry("Dal"),
        }
    )
    job = import_archive(archive)
    assert job["failures"] == [{"name": "Large", "reason": "entry_too_large"}]
    assert job["importedCount"] == 1


def test_unbounded_compression_method_is_refused(import_archive, build_zip):
    job = import_archive(build_zip({"Dal.melarecipe": '{"title": "Dal"}'}, ZIP_BZIP2))
    assert job["failures"] == [{"name": "Dal", "reason": "corrupt_entry"}]


def test_jobs_are_rate_limited(client, settings):
    settings.archive_jobs_per_hour = 1
    statuses = [client.post("/archives/exports").status_code for _ in range(2)]
    assert statuses == [202, 429]
