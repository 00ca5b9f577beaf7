"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column, sessionmaker

from dogear.database import Base
from dogear.errors import ApiError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"
    # Counters are written on every limited request and need not survive a crash.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    name: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta = timedelta(minutes=1)


def enforce_rate_limit(
    session_factory: sessionmaker[Session], limit: RateLimit, subject: str
) -> None:
    """Count one request by `subject` in its own transaction; raise if it exceeds `limit`."""
    # Hashed so that the table holds no e-mail address, IP address or user id in plain text.
    subject_hash = hashlib.sha256(subject.encode()).hexdigest()
    window_end = func.now() + limit.window
    is_expired = RateLimitCounter.expires_at <= func.now()
    statement = (
        insert(RateLimitCounter)
        .values(name=limit.name, subject=subject_hash, request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.name, RateLimitCounter.subject],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at, func.now())
    )
    with session_factory.begin() as session:
        request_count, expires_at, now = session.execute(statement).one()
    if request_count > limit.max_requests:
        raise RateLimitedError(
            f"The limit of {limit.max_requests} {limit.name} "
            f"in {limit.window.total_seconds():.0f} seconds was exceeded.",
            headers={"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )
