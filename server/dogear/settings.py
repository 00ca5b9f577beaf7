"""Configuration, read from environment variables named after the fields in upper case."""

from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


def normalize_database_url(url: str) -> str:
    """Return `url` with the scheme that selects psycopg 3."""
    scheme, _, remainder = url.partition("://")
    if scheme not in ("postgres", "postgresql", "postgresql+psycopg"):
        raise ValueError("must start with postgresql:// or postgres://")
    return f"postgresql+psycopg://{remainder}"


DatabaseUrl = Annotated[str, AfterValidator(normalize_database_url), Field(repr=False)]


class DatabaseSettings(BaseSettings):
    """Settings of every process, migrations included."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl
    database_pool_size: PositiveInt = 5


class WorkerSettings(DatabaseSettings):
    """Settings of the Celery worker and beat."""

    media_directory: Path
    celery_broker_url: SecretStr | None = None


class Settings(WorkerSettings):
    """Settings of the API."""

    secret_key: SecretStr = Field(min_length=32)

    imports_per_minute: PositiveInt = 200
    nutrition_requests_per_minute: PositiveInt = 200
