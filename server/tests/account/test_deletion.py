import pytest
from sqlalchemy import select, update

from dogear.account.erasure import IN_FLIGHT_REQUEST_WINDOW, erase_pending_accounts
from dogear.account.models import AccountDeletion, User
from dogear.auth.sessions import create_session_token
from dogear.database import Base
from dogear.media import get_user_directory


@pytest.fixture
def run_erasure(session_factory, media_directory):
    return lambda: erase_pending_accounts(session_factory, media_directory)


def write_user_file(media_directory, user):
    path = get_user_directory(media_directory, user.id) / "photo.jpg"
    path.parent.mkdir(parents=True)
    path.write_bytes(b"photo")
    return path


def age_deletions(session_factory):
    with session_factory.begin() as session:
        requested_at = AccountDeletion.requested_at - IN_FLIGHT_REQUEST_WINDOW
        session.execute(update(AccountDeletion).values(requested_at=requested_at))


def list_unfinished_user_ids(session_factory):
    with session_factory() as session:
        query = select(AccountDeletion.user_id).where(AccountDeletion.erased_at.is_(None))
        return session.scalars(query).all()


def test_every_device_learns_of_the_deletion(client, user, session_factory, settings):
    with session_factory.begin() as session:
        other_token = create_session_token(session, settings, user.id)

    assert client.delete("/account").status_code == 204

    response = client.get("/account", headers={"Authorization": f"Bearer {other_token}"})
    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_device_that_returns_after_the_erasure_learns_of_the_deletion(client, run_erasure):
    client.delete("/account")
    run_erasure()

    assert client.get("/account").json()["code"] == "account_deleted"


def test_signing_in_again_before_the_erasure_creates_a_new_account(
    client, user, identity_issuer, settings
):
    token = identity_issuer.create_token(settings, "apple", user.email)
    body = {"provider": "apple", "identityToken": token}
    client.post("/auth/oauth", json=body)
    client.delete("/account")

    assert client.post("/auth/oauth", json=body).json()["user"]["id"] != str(user.id)


def test_erasure_removes_only_the_deleted_user(client, other_user, session_factory, run_erasure):
    client.delete("/account")
    run_erasure()

    with session_factory() as session:
        assert session.scalars(select(User.id)).all() == [other_user.id]


def test_erasure_removes_only_the_deleted_users_files(
    client, user, other_user, media_directory, run_erasure
):
    write_user_file(media_directory, user)
    other_path = write_user_file(media_directory, other_user)

    client.delete("/account")
    run_erasure()

    assert set(media_directory.rglob("*")) == {other_path.parent, other_path}


def test_file_written_by_a_request_in_flight_is_erased(client, user, media_directory, run_erasure):
    client.delete("/account")
    run_erasure()
    path = write_user_file(media_directory, user)

    run_erasure()

    assert not path.exists()


def test_failed_erasure_stays_pending_and_blocks_no_other(
    client, user, other_user, session_factory, media_directory, run_erasure
):
    # rmtree fails on a regular file.
    media_directory.mkdir()
    get_user_directory(media_directory, user.id).touch()
    client.delete("/account")
    client.delete("/account", headers=other_user.headers)
    age_deletions(session_factory)

    run_erasure()

    assert list_unfinished_user_ids(session_factory) == [user.id]


def cascades_from_users(table):
    parents = [key.column.table for key in table.foreign_keys if key.ondelete == "CASCADE"]
    return any(parent is User.__table__ or cascades_from_users(parent) for parent in parents)


def test_every_other_table_cascades_from_users():
    tables_without_cascade = {
        table.name for table in Base.metadata.sorted_tables if not cascades_from_users(table)
    }

    assert tables_without_cascade == {
        "users",
        "account_deletions",
        "apple_tokens",
        "rate_limit_counters",
        "sign_in_codes",
    }
