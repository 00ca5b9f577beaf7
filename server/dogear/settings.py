"""Configuration, read from environment variables named after the fields in upper case."""

from contextlib import suppress
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from joserfc.errors import JoseError
from joserfc.jwk import ECKey
from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    PositiveInt,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

from dogear.email_addresses import EmailAddress

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def normalize_database_url(url: str) -> str:
    """Return `url` with the scheme that selects psycopg 3."""
    scheme, _, remainder = url.partition("://")
    if scheme not in ("postgres", "postgresql", "postgresql+psycopg"):
        raise ValueError("must start with postgresql:// or postgres://")
    return f"postgresql+psycopg://{remainder}"


def split_on_commas(value: str | list[str]) -> list[str]:
    return value.replace(",", " ").split() if isinstance(value, str) else value


def check_signing_key(pem: SecretStr) -> SecretStr:
    with suppress(JoseError, ValueError):
        key = ECKey.import_key(pem.get_secret_value())
        if key.is_private and key.curve_name == "P-256":
            return pem
    raise ValueError("must be a P-256 private key in PEM, as in Apple's .p8 file")


SigningKey = Annotated[SecretStr, AfterValidator(check_signing_key)]
DatabaseUrl = Annotated[str, AfterValidator(normalize_database_url), Field(repr=False)]
CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(split_on_commas)]
SmtpSecurity = Literal["starttls", "tls", "none"]


class DatabaseSettings(BaseSettings):
    """Settings of every process, migrations included."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: DatabaseUrl
    database_pool_size: PositiveInt = 10


class WorkerSettings(DatabaseSettings):
    """Settings of the Celery worker and beat."""

    media_directory: Path
    celery_broker_url: SecretStr | None = None

    # The accepted audiences of identity tokens. A provider with none refuses every token.
    apple_client_ids: CommaSeparatedList = []
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SigningKey | None = None

    @field_validator("apple_team_id", "apple_key_id", "apple_private_key")
    @classmethod
    def require_for_apple_sign_in(cls, value: object, info: ValidationInfo) -> object:
        if value is None and info.data.get("apple_client_ids"):
            raise ValueError("is required with APPLE_CLIENT_IDS, to revoke Apple's tokens")
        return value


class Settings(WorkerSettings):
    """Settings of the API."""

    secret_key: SecretStr = Field(min_length=32)

    mail_from: EmailAddress
    smtp_host: str
    smtp_port: int = 587
    smtp_security: SmtpSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    google_client_ids: CommaSeparatedList = []

    sign_in_codes_per_hour_per_email: PositiveInt = 5
    sign_in_codes_per_hour_per_ip: PositiveInt = 100
    image_uploads_per_minute: PositiveInt = 200
    imports_per_minute: PositiveInt = 200
    nutrition_requests_per_minute: PositiveInt = 200
    grocery_lists_per_minute: PositiveInt = 30
    archive_jobs_per_hour: PositiveInt = 30

    # A page ends with the write that holds this many records, so it can be one write larger.
    sync_page_size: PositiveInt = 2_000


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with a message that names each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        ]
        raise SystemExit(f"Invalid configuration. {'; '.join(problems)}") from None
