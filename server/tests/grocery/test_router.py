from datetime import UTC, datetime, timedelta
from urllib.parse import urlsplit

import pytest
from lxml import html
from sqlalchemy import select, update

from dogear.grocery.models import GroceryList
from dogear.grocery.service import delete_expired_lists


def create_list(client, *texts, **fields):
    response = client.post("/grocery", json={"items": [{"text": text} for text in texts], **fields})
    return response.json()["url"]


def fetch_page(client, url):
    return html.fromstring(client.get(url).text)


def get_texts(element, xpath):
    return [" ".join(match.text_content().split()) for match in element.xpath(xpath)]


def expire_lists(session_factory):
    with session_factory.begin() as session:
        session.execute(update(GroceryList).values(expires_at=datetime.now(UTC) - timedelta(1)))


def test_page_groups_items_by_aisle_without_sign_in(client, anonymous_client):
    url = create_list(client, "1 cup milk", "2 tbsp xyzzy", "2 leeks", "3 carrots")
    sections = fetch_page(anonymous_client, url).xpath("//section")
    assert [get_texts(section, "h2 | ul/li") for section in sections] == [
        ["Fruit & vegetables", "2 leeks", "3 carrots"],
        ["Dairy, eggs & chilled", "1 cup milk"],
        ["Everything else", "2 tbsp xyzzy"],
    ]


@pytest.mark.parametrize(
    ("text", "expected_aisle"),
    [
        ("1 cup frozen raspberries", "Frozen"),
        ("1 can lychees", "Cans & jars"),
        ("1 cup raspberries, fresh or frozen", "Fruit & vegetables"),
    ],
)
def test_packaging_decides_the_aisle(client, text, expected_aisle):
    assert get_texts(fetch_page(client, create_list(client, text)), "//h2") == [expected_aisle]


def test_leading_amount_is_emphasised(client):
    page = fetch_page(client, create_list(client, "3–4 leeks", "1 ½ cups milk", "Salt"))
    assert get_texts(page, "//strong") == ["3–4", "1 ½ cups", ""]


def test_item_shows_its_recipes(client):
    body = {"items": [{"text": "5 leeks", "recipeTitles": ["Soup", "Pie"]}]}
    page = fetch_page(client, client.post("/grocery", json=body).json()["url"])
    assert get_texts(page, "//li//small") == ["Soup · Pie"]


def test_markup_in_user_text_stays_text(client):
    markup = "<script>alert(1)</script>"
    body = {"title": markup, "items": [{"text": markup, "recipeTitles": [markup]}]}
    page = fetch_page(client, client.post("/grocery", json=body).json()["url"])
    assert page.text_content().count(markup) == 3


def test_page_reveals_nothing_about_the_account(client, user):
    url = create_list(client, "2 leeks")
    content = url + client.get(url).text
    assert user.email not in content
    assert str(user.id) not in content


def test_page_forbids_indexing_referrers_and_foreign_content(client):
    headers = client.get(create_list(client, "2 leeks")).headers
    assert headers["X-Robots-Tag"].startswith("noindex")
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["Content-Security-Policy"].startswith("default-src 'none'")


def test_url_has_the_host_that_the_proxy_passes_on(client):
    body = {"items": [{"text": "2 leeks"}]}
    response = client.post("/grocery", json=body, headers={"Host": "api.dogear.example"})
    assert urlsplit(response.json()["url"]).netloc == "api.dogear.example"


def test_forged_host_header_does_not_reach_the_page(client):
    body = {"items": [{"text": "2 leeks"}]}
    headers = {"Host": "forged.example"}
    path = urlsplit(client.post("/grocery", json=body, headers=headers).json()["url"]).path
    page_text = client.get(path, headers=headers).text
    assert "leeks" in page_text
    assert "forged.example" not in page_text


def test_linked_files_are_served(client):
    url = create_list(client, "2 leeks")
    page = fetch_page(client, url)
    page.make_links_absolute(url)
    assert {client.get(link).status_code for _, _, link, _ in page.iterlinks()} == {200}


@pytest.mark.parametrize("list_id", ["0" * 48, "%00"])
def test_unknown_list_gets_an_explanation(client, list_id):
    response = client.get(f"/grocery/{list_id}")
    assert response.status_code == 404
    assert "kept for 30 days" in response.text


def test_expired_list_is_unavailable(client, session_factory):
    url = create_list(client, "2 leeks")
    expire_lists(session_factory)
    assert client.get(url).status_code == 404


def test_list_is_unavailable_once_its_account_is_deleted(client, anonymous_client):
    url = create_list(client, "2 leeks")
    client.delete("/account")
    assert anonymous_client.get(url).status_code == 404


def test_purge_deletes_only_expired_lists(client, session_factory):
    create_list(client, "2 leeks", title="Expired")
    expire_lists(session_factory)
    create_list(client, "2 leeks", title="Current")
    with session_factory.begin() as session:
        delete_expired_lists(session)
        assert session.scalars(select(GroceryList.title)).all() == ["Current"]


@pytest.mark.parametrize("texts", [[], [" "], ["leek"] * 1001])
def test_invalid_list_is_refused(client, texts):
    response = client.post("/grocery", json={"items": [{"text": text} for text in texts]})
    assert response.status_code == 422


def test_request_past_the_rate_limit_is_refused(client, settings):
    settings.grocery_lists_per_minute = 1
    create_list(client, "2 leeks")
    assert client.post("/grocery", json={"items": [{"text": "leek"}]}).status_code == 429


def test_anonymous_request_is_refused(anonymous_client):
    assert anonymous_client.post("/grocery", json={"items": [{"text": "leek"}]}).status_code == 401
