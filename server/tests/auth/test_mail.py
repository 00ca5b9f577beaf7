import socket

import pytest


def request_code(client, email="cook@example.com"):
    return client.post("/auth/code", json={"email": email})


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_part_of_the_message_holds_the_code(anonymous_client, smtp_sink, subtype):
    request_code(anonymous_client)

    part = smtp_sink.last_messages["cook@example.com"].get_body([subtype])

    assert smtp_sink.find_sign_in_code("cook@example.com") in part.get_content()


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [
        ("o'brien+soup@example.com", "o'brien+soup@example.com"),
        ("cook@küche.example.com", "cook@xn--kche-0ra.example.com"),
        ("zoë@example.com", "zoë@example.com"),
    ],
)
def test_message_goes_only_to_the_given_address(
    anonymous_client, smtp_sink, email, expected_recipient
):
    request_code(anonymous_client, email)

    assert list(smtp_sink.last_messages) == [expected_recipient]


def test_unreachable_smtp_server_gives_503(anonymous_client, settings):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        settings.smtp_port = bound_socket.getsockname()[1]

        response = request_code(anonymous_client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_starttls_never_falls_back_to_plain_text(anonymous_client, settings, smtp_sink):
    settings.smtp_security = "starttls"

    assert request_code(anonymous_client).status_code == 503
    assert smtp_sink.last_messages == {}


def test_recipient_that_the_smtp_server_refuses_gives_422(anonymous_client, smtp_sink):
    async def refuse_recipient(server, session, envelope, address, options):
        return "550 No such user"

    smtp_sink.handle_RCPT = refuse_recipient

    response = request_code(anonymous_client)

    assert (response.status_code, response.json()["code"]) == (422, "email_refused")


def test_smtp_reply_that_quotes_the_code_is_not_logged(anonymous_client, smtp_sink, caplog):
    async def refuse_message(server, session, envelope):
        return "554 Spam: 123456 is your Dogear sign-in code"

    smtp_sink.handle_DATA = refuse_message

    request_code(anonymous_client)

    assert "SMTP delivery through 127.0.0.1 failed: 554\n" in caplog.text
