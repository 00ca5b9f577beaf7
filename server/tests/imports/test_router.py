import gzip
import json

import pytest
from fastapi.testclient import TestClient

from dev.main import create_dev_app
from dogear.imports.importer import run_in_process
from dogear.imports.limits import MAX_PAGE_BYTES, MAX_TEXT_LENGTH

GUARDED_URL = "https://guarded.example/pea-risotto"


def test_imports_a_link_with_a_stored_copy_of_its_photo(client):
    draft = client.post("/import", json={"url": " https://short.example/soup\n"}).json()

    assert (draft["status"], draft["sourceType"]) == ("done", "web")
    assert draft["resolvedUrl"] == "https://kitchen.example/lentil-soup"
    assert draft["ingredients"][0] == {"rawText": "2 tbsp olive oil", "section": None}
    assert client.get(draft["imageUrl"]).status_code == 200


def test_imports_pasted_text_with_a_stray_nul(client):
    draft = client.post("/import", json={"text": "Toast\x00\n2 slices bread\n10 g butter"}).json()

    assert (draft["title"], draft["sourceType"], draft["resolvedUrl"]) == ("Toast", "manual", None)


def test_failure_raised_in_the_parser_process_keeps_its_reason(client, app):
    app.state.run_parser = run_in_process
    body = {"url": "https://www.instagram.com/p/Abc/", "html": "<title>Log in</title>"}

    assert client.post("/import", json=body).json()["reason"] == "blocked"


@pytest.mark.parametrize(
    ("field", "length", "limit"),
    [("text", MAX_TEXT_LENGTH + 1, "50000 characters"), ("html", MAX_PAGE_BYTES + 1, "10 MB")],
)
def test_oversized_input_names_the_limit(client, field, length, limit):
    draft = client.post("/import", json={"url": GUARDED_URL, field: "a" * length}).json()

    assert draft["reason"] == "too_large"
    assert limit in draft["message"]


@pytest.mark.parametrize(
    "body", [{}, {"html": "<p>"}, {"url": GUARDED_URL, "html": "", "text": ""}]
)
def test_body_must_name_one_source(client, body):
    assert client.post("/import", json=body).status_code == 422


def test_requires_sign_in(anonymous_client):
    assert anonymous_client.post("/import", json={"url": GUARDED_URL}).status_code == 401


def test_rate_limit_applies_to_each_user(client, settings, other_user):
    settings.imports_per_minute = 1

    responses = [
        client.post("/import", json={"url": GUARDED_URL}, headers=headers)
        for headers in (None, None, other_user.headers)
    ]

    assert [response.status_code for response in responses] == [200, 429, 200]


def test_blocked_page_imports_from_the_phones_copy(import_source, settings):
    settings.sample_sites_only = True
    blocked = import_source(url=GUARDED_URL)

    page = TestClient(create_dev_app(settings)).get("/dev/page", params={"url": blocked.fetch_url})

    assert import_source(url=GUARDED_URL, html=page.json()["html"]).title == "Pea and Mint Risotto"


def test_dev_transport_serves_saved_pages(settings, tmp_path):
    url = "https://saved.example.org/stew"
    (tmp_path / "stew.json").write_text(json.dumps({"url": url}))
    (tmp_path / "stew.html.gz").write_bytes(gzip.compress(b"<h1>Stew</h1>"))
    settings.saved_pages_directory = tmp_path

    page = TestClient(create_dev_app(settings)).get("/dev/page", params={"url": url})

    assert page.json() == {"url": url, "html": "<h1>Stew</h1>"}
