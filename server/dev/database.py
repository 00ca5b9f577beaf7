"""Creation and migration of development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


@contextmanager
def connect_to_maintenance_database(database_url: str) -> Iterator[Connection]:
    url = make_url(database_url).set(database="postgres")
    engine = create_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        yield connection


def get_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database of `database_url` if it is missing, and migrate it."""
    name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        # Serializes processes that start together. Closing the connection releases the lock.
        connection.execute(text("SELECT pg_advisory_lock(hashtext(:name))"), {"name": name})
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )
        command.upgrade(get_alembic_config(database_url), "head")


def prepare_database_or_exit(database_url: str) -> None:
    try:
        prepare_database(database_url)
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL in .env. ({reason})"
        ) from None


def drop_database(database_url: str) -> None:
    name = str(make_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.exec_driver_sql(f"DROP DATABASE {quoted_name} WITH (FORCE)")


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `server_url`, then drop it."""
    url = make_url(server_url).set(database=f"dogear_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    prepare_database_or_exit(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
