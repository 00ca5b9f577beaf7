import asyncio
import logging

import httpx
import pytest
from sqlalchemy import select, update

from dev.apple_endpoints import AppleEndpoints, create_authorization_code
from dev.settings import generate_signing_key
from dogear.account.models import AccountDeletion, User
from dogear.account.tasks import erase_accounts
from dogear.auth import apple_api
from dogear.auth.apple_tokens import REVOCATION_RETRY_PERIOD
from dogear.auth.models import AppleToken


async def refuse_connection(request):
    raise httpx.ConnectError("Connection refused.")


async def answer_with_error_page(request):
    return httpx.Response(503, html="<h1>Service Unavailable</h1>")


async def wait_forever(request):
    await asyncio.Event().wait()


@pytest.fixture
def apple(settings):
    return AppleEndpoints(settings)


@pytest.fixture
def http_transport(apple):
    return httpx.MockTransport(apple.answer_request)


@pytest.fixture(params=[refuse_connection, answer_with_error_page, wait_forever])
def start_outage(request, http_transport, monkeypatch):
    def replace_handler():
        monkeypatch.setattr(apple_api, "REQUEST_TIMEOUT_SECONDS", 0.01)
        http_transport.handler = request.param

    return replace_handler


@pytest.fixture
def sign_in(anonymous_client, identity_issuer, settings, user):
    def sign_in_with_apple(email=user.email):
        token = identity_issuer.create_token(settings, "apple", email)
        code = create_authorization_code()
        body = {"provider": "apple", "identityToken": token, "authorizationCode": code}
        return anonymous_client.post("/auth/oauth", json=body)

    return sign_in_with_apple


@pytest.fixture
def run_erasure(settings, session_factory, http_transport):
    return lambda: asyncio.run(erase_accounts(settings, session_factory, http_transport))


@pytest.fixture
def list_stored_tokens(session_factory):
    def read_tokens():
        with session_factory() as session:
            return session.scalars(select(AppleToken.refresh_token)).all()

    return read_tokens


@pytest.fixture
def deleted_token(sign_in, client, apple):
    """The refresh token of an account that was deleted and is not yet erased."""
    sign_in()
    client.delete("/account")
    [refresh_token] = apple.refresh_tokens_by_code.values()
    return refresh_token


def test_erasure_revokes_only_the_deleted_users_token(
    deleted_token, sign_in, other_user, apple, run_erasure
):
    sign_in(other_user.email)

    run_erasure()

    assert apple.revoked_tokens == [deleted_token]


def test_revoked_token_is_removed(deleted_token, run_erasure, list_stored_tokens):
    run_erasure()

    assert list_stored_tokens() == []


def test_sign_in_succeeds_while_apple_is_down(start_outage, sign_in):
    start_outage()

    assert sign_in().status_code == 200


def test_failed_exchange_keeps_the_earlier_token(start_outage, sign_in, apple, list_stored_tokens):
    sign_in()
    start_outage()

    sign_in()

    assert list_stored_tokens() == list(apple.refresh_tokens_by_code.values())


def test_user_is_erased_while_apple_is_down(
    deleted_token, start_outage, run_erasure, session_factory
):
    start_outage()

    run_erasure()

    with session_factory() as session:
        assert session.scalars(select(User)).all() == []


def test_failed_revocation_is_retried(deleted_token, http_transport, apple, run_erasure):
    http_transport.handler = refuse_connection
    run_erasure()
    http_transport.handler = apple.answer_request

    run_erasure()

    assert apple.revoked_tokens == [deleted_token]


def test_token_is_removed_after_the_retry_period(
    deleted_token, http_transport, run_erasure, session_factory, list_stored_tokens
):
    http_transport.handler = refuse_connection
    with session_factory.begin() as session:
        requested_at = AccountDeletion.requested_at - REVOCATION_RETRY_PERIOD
        session.execute(update(AccountDeletion).values(requested_at=requested_at))

    run_erasure()

    assert list_stored_tokens() == []


def test_signing_in_again_cancels_the_revocation(deleted_token, sign_in, apple, run_erasure):
    sign_in()

    run_erasure()

    assert apple.revoked_tokens == []


def test_worker_without_the_key_names_it(deleted_token, settings, run_erasure, caplog):
    settings.apple_private_key = None

    run_erasure()

    assert "APPLE_PRIVATE_KEY is not set" in caplog.text


def test_refusal_is_logged_by_its_code_without_any_token(
    deleted_token, settings, sign_in, other_user, run_erasure, caplog
):
    caplog.set_level(logging.DEBUG)
    settings.apple_private_key = generate_signing_key()

    sign_in(other_user.email)
    run_erasure()

    assert caplog.text.count("invalid_client") == 2
    # Every JWT starts with "eyJ".
    assert not any(secret in caplog.text for secret in (deleted_token, "dev-code", "eyJ"))
