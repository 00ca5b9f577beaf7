from datetime import timedelta

from kombu import Connection
from sqlalchemy import func, select, text, update

from dogear.auth.codes import create_code
from dogear.auth.models import SignInCode
from dogear.maintenance import delete_expired_rows
from dogear.rate_limits import RateLimit, RateLimitCounter, enforce_rate_limit


def test_only_expired_codes_are_deleted(session_factory, settings):
    with session_factory.begin() as session:
        create_code(session, settings, "expired@example.com")
        session.execute(update(SignInCode).values(expires_at=func.now()))
        create_code(session, settings, "valid@example.com")

        delete_expired_rows(session)

        assert session.scalars(select(SignInCode.email)).all() == ["valid@example.com"]


def test_only_expired_rate_limit_counters_are_deleted(session_factory):
    enforce_rate_limit(session_factory, RateLimit("expired", 1, timedelta(0)), "cook")
    enforce_rate_limit(session_factory, RateLimit("current", 1), "cook")

    with session_factory.begin() as session:
        delete_expired_rows(session)

        assert session.scalars(select(RateLimitCounter.name)).all() == ["current"]


def test_only_consumed_broker_messages_are_deleted(session_factory, database_url):
    with Connection(f"sqla+{database_url}") as broker, broker.SimpleQueue("test") as queue:
        queue.put("consumed")
        queue.put("waiting")
        queue.get_nowait().ack()

    with session_factory.begin() as session:
        delete_expired_rows(session)

        assert session.scalars(text("SELECT visible FROM kombu_message")).all() == [True]
