from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from dogear.database import DatabaseSession
from dogear.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 if the database answers, and 503 otherwise."""
    session.execute(select(1))
    return HealthResponse(status="ok")
