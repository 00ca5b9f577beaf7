"""Defaults that let the server run on a developer's machine without configuration."""

from pathlib import Path

from joserfc.jwk import ECKey
from pydantic import DirectoryPath, Field, PositiveInt, SecretStr
from pydantic_settings import SettingsConfigDict

from dogear.settings import CommaSeparatedList, DatabaseUrl, Settings, SigningKey, SmtpSecurity

SERVER_DIRECTORY = Path(__file__).parents[1]
RAISED_RATE_LIMIT = 1_000_000


def generate_signing_key() -> SecretStr:
    return SecretStr(ECKey.generate_key("P-256").as_pem(private=True).decode())


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=SERVER_DIRECTORY.parent / ".env", extra="ignore")

    api_host: str = "127.0.0.1"
    api_port: int = 8000
    sample_sites_only: bool = False
    saved_pages_directory: DirectoryPath | None = None

    database_url: DatabaseUrl = "postgresql:///dogear"
    media_directory: Path = SERVER_DIRECTORY / "var" / "media"
    secret_key: SecretStr = SecretStr("development-only-secret-key-of-dogear")

    # The SMTP sink listens here; port 0 selects a free port.
    mail_from: str = "hello@example.com"
    smtp_host: str = "127.0.0.1"
    smtp_port: int = 0
    smtp_security: SmtpSecurity = "none"

    apple_client_ids: CommaSeparatedList = Field(default=["dogear-dev-apple"])
    apple_team_id: str = "DEVTEAM000"
    apple_key_id: str = "DEVKEY0000"
    apple_private_key: SigningKey = Field(default_factory=generate_signing_key)
    google_client_ids: CommaSeparatedList = Field(default=["dogear-dev-google"])

    sign_in_codes_per_hour_per_email: PositiveInt = RAISED_RATE_LIMIT
    sign_in_codes_per_hour_per_ip: PositiveInt = RAISED_RATE_LIMIT
    image_uploads_per_minute: PositiveInt = RAISED_RATE_LIMIT
    imports_per_minute: PositiveInt = RAISED_RATE_LIMIT
    nutrition_requests_per_minute: PositiveInt = RAISED_RATE_LIMIT
    grocery_lists_per_minute: PositiveInt = RAISED_RATE_LIMIT
    archive_jobs_per_hour: PositiveInt = RAISED_RATE_LIMIT
