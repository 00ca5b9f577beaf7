"""Periodic removal of rows that are no longer read."""

from sqlalchemy import delete, func, text
from sqlalchemy.orm import Session

from dogear.auth.models import SignInCode
from dogear.rate_limits import RateLimitCounter
from dogear.worker import celery_app, get_worker_session_factory


def delete_expired_rows(session: Session) -> None:
    session.execute(delete(SignInCode).where(SignInCode.expires_at <= func.now()))
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= func.now()))
    # Celery's PostgreSQL transport hides a consumed message but never deletes it.
    session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


@celery_app.task
def run_maintenance() -> None:
    with get_worker_session_factory().begin() as session:
        delete_expired_rows(session)
