"""Periodic removal of rows that are no longer read."""

from sqlalchemy import delete, func, text

from dogear.auth.models import SignInCode
from dogear.rate_limits import RateLimitCounter
from dogear.worker import celery_app, get_worker_session_factory


@celery_app.task
def delete_expired_rows() -> None:
    with get_worker_session_factory().begin() as session:
        session.execute(delete(SignInCode).where(SignInCode.expires_at <= func.now()))
        session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= func.now()))
        # Celery's PostgreSQL transport hides a consumed message but never deletes it.
        session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
