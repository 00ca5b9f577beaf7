"""The declarative base, the engine and the request-scoped session."""

from collections.abc import AsyncIterator, Iterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import DateTime, Engine, MetaData, Text, create_engine
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

from dogear.semaphores import FairSemaphore
from dogear.settings import DatabaseSettings


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {datetime: DateTime(timezone=True), str: Text}  # noqa: RUF012


def create_database_engine(settings: DatabaseSettings) -> Engine:
    return create_engine(
        settings.database_url,
        # The second half serves authentication and rate limits. As overflow, its connections would
        # be closed after each use and opened again.
        pool_size=2 * settings.database_pool_size,
        max_overflow=0,
        # Replaces the connections that a PostgreSQL restart closed.
        pool_pre_ping=True,
        # Keeps recipe text and e-mail addresses out of logged exceptions.
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC"},
    )


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    return sessionmaker(engine, expire_on_commit=False)


async def get_session_factory(connection: HTTPConnection) -> sessionmaker[Session]:
    session_factory: sessionmaker[Session] = connection.app.state.session_factory
    return session_factory


# For `async def` routes, which open short transactions in a thread and hold none while waiting.
SessionFactory = Annotated[sessionmaker[Session], Depends(get_session_factory)]


async def limit_open_sessions(connection: HTTPConnection) -> AsyncIterator[None]:
    """Queue requests on the event loop while `database_pool_size` of them have a session.

    A request keeps its connection across several thread pool calls. Without this limit, a burst
    fills the thread pool with requests that wait for those connections, and they deadlock.
    """
    semaphore: FairSemaphore = connection.app.state.session_semaphore
    async with semaphore.acquire(connection.headers.get("authorization")):
        yield


def open_session(
    session_factory: SessionFactory,
    _: Annotated[None, Depends(limit_open_sessions, scope="function")],
) -> Iterator[Session]:
    with session_factory.begin() as session:
        yield session


# One transaction a request. The "function" scope commits it before the response is sent.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
