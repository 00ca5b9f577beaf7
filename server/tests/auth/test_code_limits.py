import pytest
from fastapi.testclient import TestClient

pytestmark = pytest.mark.usefixtures("smtp_sink")


def request_code(app, email, ip_address):
    return TestClient(app, client=(ip_address, 50000)).post("/auth/code", json={"email": email})


def test_limit_per_email_holds_across_ip_addresses(app, settings):
    settings.sign_in_codes_per_hour_per_email = 1
    request_code(app, "cook@example.com", "192.0.2.1")

    response = request_code(app, "COOK@example.com", "192.0.2.2")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


def test_refused_request_leaves_the_last_code_valid(app, anonymous_client, settings, smtp_sink):
    settings.sign_in_codes_per_hour_per_email = 1
    request_code(app, "cook@example.com", "192.0.2.1")
    request_code(app, "cook@example.com", "192.0.2.1")

    body = {"email": "cook@example.com", "code": smtp_sink.find_sign_in_code("cook@example.com")}

    assert anonymous_client.post("/auth/verify", json=body).status_code == 200


@pytest.mark.parametrize(
    ("first_ip_address", "second_ip_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
    ],
)
def test_limit_per_ip_counts_an_ipv4_address_or_an_ipv6_subnet(
    app, settings, first_ip_address, second_ip_address, expected_status
):
    settings.sign_in_codes_per_hour_per_ip = 1
    request_code(app, "first@example.com", first_ip_address)

    assert request_code(app, "second@example.com", second_ip_address).status_code == expected_status
