import pytest

from dev.smtp_sink import SmtpSink


@pytest.fixture
def smtp_sink(anonymous_client, settings):
    """A real SMTP server, to which the app sends its mail."""
    sink = SmtpSink()
    with anonymous_client.portal.wrap_async_context_manager(sink.listen(0)) as port:
        settings.smtp_port = port
        yield sink
