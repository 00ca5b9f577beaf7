from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, update

from dogear.rate_limits import RateLimit, RateLimitCounter, RateLimitedError, enforce_rate_limit

LIMIT = RateLimit("imports", max_requests=1)


def is_allowed(session_factory, limit=LIMIT, subject="cook"):
    try:
        enforce_rate_limit(session_factory, limit, subject)
    except RateLimitedError:
        return False
    return True


def test_limit_is_exact_across_concurrent_connections(session_factory):
    limit = RateLimit("imports", max_requests=5)

    with ThreadPoolExecutor(4) as executor:
        results = executor.map(lambda _: is_allowed(session_factory, limit), range(20))

    assert sum(results) == 5


def test_error_names_the_limit_and_the_time_to_retry(session_factory):
    enforce_rate_limit(session_factory, LIMIT, "cook")

    with pytest.raises(RateLimitedError, match="1 imports in 60 seconds") as error:
        enforce_rate_limit(session_factory, LIMIT, "cook")

    assert 0 < int(error.value.headers["Retry-After"]) <= 60


def test_subjects_are_counted_separately(session_factory):
    enforce_rate_limit(session_factory, LIMIT, "cook")

    assert is_allowed(session_factory, subject="other cook")


def test_limits_are_counted_separately(session_factory):
    enforce_rate_limit(session_factory, LIMIT, "cook")

    assert is_allowed(session_factory, RateLimit("nutrition requests", max_requests=1))


def test_count_restarts_after_the_window(session_factory):
    enforce_rate_limit(session_factory, LIMIT, "cook")
    with session_factory.begin() as session:
        session.execute(update(RateLimitCounter).values(expires_at=func.now()))

    assert [is_allowed(session_factory), is_allowed(session_factory)] == [True, False]
