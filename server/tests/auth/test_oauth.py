import json
from base64 import urlsafe_b64encode

import pytest

from dev.identity_issuer import IdentityIssuer

EMAIL = "cook@example.com"


@pytest.fixture
def exchange_token(anonymous_client):
    def send_oauth_request(provider, token):
        body = {"provider": provider, "identityToken": token}
        return anonymous_client.post("/auth/oauth", json=body)

    return send_oauth_request


@pytest.fixture
def sign_in(exchange_token, identity_issuer, settings):
    def sign_in_with_claims(provider="google", **claims):
        token = identity_issuer.create_token(settings, provider, EMAIL, **claims)
        return exchange_token(provider, token)

    return sign_in_with_claims


def encode_segment(value):
    return urlsafe_b64encode(json.dumps(value).encode()).decode().rstrip("=")


def test_first_sign_in_creates_an_account(anonymous_client, sign_in):
    headers = {"Authorization": f"Bearer {sign_in().json()['token']}"}

    assert anonymous_client.get("/account", headers=headers).json()["email"] == EMAIL


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_verified_address_leads_to_the_existing_account(sign_in, user, provider):
    assert sign_in(provider, email="Cook@Example.com").json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    "claims", [{"email_verified": False}, {"email_verified": "false"}, {"email": None}]
)
def test_unverified_address_does_not_reach_the_existing_account(sign_in, user, claims):
    response = sign_in(**claims)

    assert (response.status_code, response.json()["code"]) == (403, "email_not_verified")


@pytest.mark.parametrize("email", ["new.address@example.com", None])
def test_linked_identity_keeps_its_account_when_its_address_changes(sign_in, email):
    account = sign_in().json()["user"]

    assert sign_in(email=email).json()["user"] == account


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email_verified": "true"}),
        ("google", {"iss": "accounts.google.com"}),
        ("google", {"azp": "android-client-id"}),
    ],
)
def test_documented_claim_variant_is_accepted(sign_in, provider, claims):
    assert sign_in(provider, **claims).status_code == 200


@pytest.mark.parametrize(
    "claims",
    [
        {"exp": 1_000_000_000},
        {"exp": None},
        {"iss": "https://appleid.apple.com"},
        {"iss": None},
        {"aud": "another-app"},
        {"aud": "dogear-dev-apple"},
        {"aud": None},
        {"aud": []},
        {"sub": None},
    ],
)
def test_invalid_claim_is_refused(sign_in, claims):
    response = sign_in(**claims)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_identity_token")


def test_token_of_an_unknown_key_is_refused(exchange_token, settings):
    token = IdentityIssuer().create_token(settings, "google", EMAIL)

    assert exchange_token("google", token).status_code == 400


def test_token_with_replaced_claims_is_refused(exchange_token, identity_issuer, settings):
    header, _, signature = identity_issuer.create_token(settings, "google", EMAIL).split(".")
    claims = identity_issuer.create_token(settings, "google", "other@example.com").split(".")[1]

    assert exchange_token("google", f"{header}.{claims}.{signature}").status_code == 400


@pytest.mark.parametrize(
    "header",
    [{"alg": "none"}, {"alg": "HS256"}, {"alg": "RS256", "kid": []}, {"alg": []}, ["alg"], 7],
)
def test_unsigned_token_is_refused(exchange_token, identity_issuer, settings, header):
    claims = identity_issuer.create_token(settings, "google", EMAIL).split(".")[1]

    assert exchange_token("google", f"{encode_segment(header)}.{claims}.").status_code == 400


@pytest.mark.parametrize("token", ["", "token", "a.b.c", "é.é.é"])
def test_malformed_token_is_refused(exchange_token, token):
    assert exchange_token("google", token).json()["code"] == "invalid_identity_token"


def test_provider_without_client_ids_refuses_every_token(exchange_token, identity_issuer, settings):
    token = identity_issuer.create_token(settings, "google", EMAIL)
    settings.google_client_ids = []

    assert exchange_token("google", token).status_code == 400
