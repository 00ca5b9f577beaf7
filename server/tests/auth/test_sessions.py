import jwt
import pytest
from sqlalchemy import delete

from dogear.account.models import User
from dogear.auth.sessions import create_session_token


def get_account(client, token):
    return client.get("/account", headers={"Authorization": f"Bearer {token}"})


@pytest.mark.parametrize("header", [b"", b"Bearer", b"Bearer a.b.c", b"Bearer \xff", b"Basic YTpi"])
def test_malformed_authorization_header_gives_401(anonymous_client, header):
    response = anonymous_client.get("/account", headers={"Authorization": header})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_token_signed_with_another_key_gives_401(anonymous_client, user):
    claims = jwt.decode(user.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.from_secret("x" * 32, "HS256"), "HS256")

    assert get_account(anonymous_client, token).status_code == 401


def test_sign_out_revokes_the_token(client):
    assert client.post("/auth/sign-out").status_code == 204

    assert client.get("/account").json()["code"] == "unauthorized"


def test_sign_out_leaves_other_devices_signed_in(client, user, session_factory, settings):
    with session_factory.begin() as session:
        other_token = create_session_token(session, settings, user.id)

    client.post("/auth/sign-out")

    assert get_account(client, other_token).status_code == 200


def test_user_missing_after_a_restore_is_not_reported_as_deleted(client, session_factory):
    with session_factory.begin() as session:
        session.execute(delete(User))

    assert client.get("/account").json()["code"] == "unauthorized"
