from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import func, select, update

from dogear.auth.models import SignInCode

EMAIL = "cook@example.com"


@pytest.fixture
def request_code(anonymous_client, smtp_sink):
    def send_code_request(email=EMAIL):
        anonymous_client.post("/auth/code", json={"email": email}).raise_for_status()
        return smtp_sink.find_sign_in_code(EMAIL)

    return send_code_request


@pytest.fixture
def verify_code(anonymous_client):
    def send_verify_request(code, email=EMAIL):
        return anonymous_client.post("/auth/verify", json={"email": email, "code": code})

    return send_verify_request


def get_different_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_mailed_code_gives_a_token_for_the_account(anonymous_client, request_code, verify_code):
    body = verify_code(request_code()).json()

    account = anonymous_client.get("/account", headers={"Authorization": f"Bearer {body['token']}"})

    assert account.json() == body["user"]
    assert body["user"]["email"] == EMAIL


def test_address_ignores_case_and_outer_spaces(request_code, verify_code, user):
    code = request_code(" Cook@Example.COM\u00a0")

    assert verify_code(code, "COOK@example.com\n").json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0"])
def test_code_may_hold_separators(request_code, verify_code, separator):
    code = request_code()

    assert verify_code(f"{code[:3]}{separator}{code[3:]}\n").status_code == 200


@pytest.mark.parametrize("digits", ["０１２３４５６７８９", "٠١٢٣٤٥٦٧٨٩"])
def test_code_may_be_typed_in_another_script(request_code, verify_code, digits):
    code = request_code().translate(str.maketrans("0123456789", digits))

    assert verify_code(code).status_code == 200


def test_wrong_code_is_refused(request_code, verify_code):
    response = verify_code(get_different_code(request_code()))

    assert response.status_code == 400
    assert response.json() == {"code": "invalid_code", "message": "Code not valid"}


def test_code_is_refused_for_another_address(request_code, verify_code):
    assert verify_code(request_code(), "other.cook@example.com").status_code == 400


def test_code_works_once_even_for_concurrent_requests(request_code, verify_code):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(verify_code, [request_code()] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(
    request_code, verify_code, session_factory, age_minutes, expected_status
):
    code = request_code()
    with session_factory.begin() as session:
        expires_at = SignInCode.expires_at - timedelta(minutes=age_minutes)
        session.execute(update(SignInCode).values(expires_at=expires_at))

    assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        verify_code(get_different_code(code))

    assert verify_code(code).status_code == expected_status


def test_new_code_has_new_attempts(request_code, verify_code):
    first_code = request_code()
    for _ in range(5):
        verify_code(get_different_code(first_code))

    assert verify_code(request_code()).status_code == 200


def test_new_code_replaces_the_earlier_one(request_code, session_factory):
    request_code()
    request_code()

    with session_factory() as session:
        assert session.scalar(select(func.count()).select_from(SignInCode)) == 1


def test_stored_hash_is_useless_without_the_secret_key(request_code, verify_code, settings):
    code = request_code()
    settings.secret_key = SecretStr("another-secret-key-of-32-characters")

    assert verify_code(code).status_code == 400


@pytest.mark.parametrize(
    "email",
    [
        "",
        "cook",
        "cook@",
        "=?utf-8?q?a?=@b.com",
        "a@b.com, c@d.com",
        "a@b.com\r\nBcc: c@d.com",
        "a" * 400 + "@b.com",
    ],
)
def test_malformed_address_is_refused_without_sending_mail(anonymous_client, smtp_sink, email):
    response = anonymous_client.post("/auth/code", json={"email": email})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
    assert smtp_sink.last_messages == {}
