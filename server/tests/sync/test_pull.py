from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
from alembic import command
from sqlalchemy import delete, update

from dev.database import get_alembic_config
from dogear.sync.models import SyncCursor


@pytest.fixture
def small_pages(settings):
    settings.sync_page_size = 3


@pytest.fixture
def pull_pages(pull):
    def pull_all_pages():
        pages = [pull()]
        while pages[-1]["hasMore"]:
            pages.append(pull(pages[-1]["pulledAt"]))
        return pages

    return pull_all_pages


def test_a_new_account_has_one_empty_page(pull):
    page = pull()

    assert (page["recipes"], page["hasMore"], page["totalCount"]) == ([], False, 0)


def test_an_empty_since_is_a_first_sync(build_record, push, client):
    push(recipes=[build_record("recipes")])

    assert len(client.get("/sync?since=").json()["recipes"]) == 1


@pytest.mark.parametrize("since", ["yesterday", "2027-01-01T00:00:00"])
def test_an_invalid_since_is_refused(client, since):
    assert client.get("/sync", params={"since": since}).status_code == 422


def test_an_old_edit_that_is_pushed_late_is_still_pulled(build_record, push, pull):
    push(recipes=[build_record("recipes")])
    since = pull()["pulledAt"]

    push(recipes=[build_record("recipes", title="Monday", updatedAt="2020-01-01T00:00:00.000Z")])

    assert [recipe["title"] for recipe in pull(since)["recipes"]] == ["Monday"]


def test_a_write_is_pulled_after_the_servers_clock_went_back(
    build_record, push, pull, session_factory
):
    push(recipes=[build_record("recipes")])
    with session_factory.begin() as session:
        session.execute(
            update(SyncCursor).values(server_updated_at=datetime(2999, 1, 1, tzinfo=UTC))
        )
    since = pull()["pulledAt"]

    push(recipes=[build_record("recipes", title="Later")])

    assert [recipe["title"] for recipe in pull(since)["recipes"]] == ["Later"]


@pytest.mark.usefixtures("small_pages")
def test_a_page_ends_between_writes(build_record, push, pull_pages):
    for _ in range(3):
        recipe = build_record("recipes")
        push(recipes=[recipe], steps=[build_record("steps", recipeId=recipe["id"])])

    assert [(len(page["recipes"]), len(page["steps"])) for page in pull_pages()] == [(2, 2), (1, 1)]


@pytest.mark.usefixtures("small_pages")
def test_later_pages_are_larger_than_the_first(build_record, push, pull_pages):
    for _ in range(13):
        push(recipes=[build_record("recipes")])

    assert [len(page["recipes"]) for page in pull_pages()] == [3, 9, 1]


@pytest.mark.usefixtures("small_pages")
def test_the_first_page_counts_the_records_of_all_pages(build_record, push, pull_pages):
    for _ in range(4):
        push(recipes=[build_record("recipes")])

    assert [page["totalCount"] for page in pull_pages()] == [4, None]


@pytest.mark.usefixtures("small_pages")
def test_the_first_page_holds_a_recipe_that_was_edited_after_its_rows(
    build_record, edit_record, push, pull
):
    recipe = build_record("recipes")
    push(recipes=[recipe], steps=[build_record("steps", recipeId=recipe["id"]) for _ in range(3)])
    push(recipes=[edit_record(recipe, day=2, tried=True)])

    page = pull()

    assert (len(page["recipes"]), page["hasMore"]) == (1, True)


def test_pulls_during_concurrent_pushes_miss_no_record(build_record, push, pull):
    recipes = [build_record("recipes") for _ in range(40)]
    pages = [pull()]

    with ThreadPoolExecutor(max_workers=3) as executor:
        pushes = [executor.submit(push, recipes=[recipe]) for recipe in recipes]
        while not all(future.done() for future in pushes):
            pages.append(pull(pages[-1]["pulledAt"]))
    pages.append(pull(pages[-1]["pulledAt"]))

    pulled_ids = [recipe["id"] for page in pages for recipe in page["recipes"]]
    assert sorted(pulled_ids) == sorted(recipe["id"] for recipe in recipes)


def test_every_issued_cursor_stays_known(build_record, push, pull):
    cursors = [pull()["pulledAt"]]
    for _ in range(2):
        push(recipes=[build_record("recipes")])
        cursors.append(pull()["pulledAt"])

    assert [pull(cursor)["isSinceUnknown"] for cursor in cursors] == [False, False, False]


def test_a_cursor_from_before_migration_0007_stays_known(build_record, push, pull, database_url):
    push(recipes=[build_record("recipes")])
    since = pull()["pulledAt"]
    push(recipes=[build_record("recipes")])

    command.downgrade(get_alembic_config(database_url), "0006")
    command.upgrade(get_alembic_config(database_url), "head")

    assert not pull(since)["isSinceUnknown"]


@pytest.mark.parametrize("later_write_count", [0, 1])
def test_the_cursor_of_a_lost_write_is_unknown(
    build_record, push, pull, session_factory, later_write_count
):
    push(recipes=[build_record("recipes")])
    since = pull()["pulledAt"]
    with session_factory.begin() as session:
        session.execute(delete(SyncCursor))

    push(recipes=[build_record("recipes") for _ in range(later_write_count)])

    assert pull(since)["isSinceUnknown"]


def test_a_page_is_compressed(build_record, push, client):
    push(recipes=[build_record("recipes") for _ in range(10)])

    assert client.get("/sync").headers["Content-Encoding"] == "gzip"


def test_the_earliest_valid_since_returns_every_record(build_record, push, pull):
    push(recipes=[build_record("recipes")])

    assert len(pull("1900-01-01T00:00:00Z")["recipes"]) == 1
