import pytest
from joserfc.jwk import ECKey, RSAKey

from dogear.settings import Settings, WorkerSettings, load_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://dogear:password@database.example.com/dogear",
    "MEDIA_DIRECTORY": "/srv/media",
    "SECRET_KEY": "a-secret-key-of-at-least-32-characters",
    "MAIL_FROM": "hello@example.com",
    "SMTP_HOST": "smtp.example.com",
}


@pytest.fixture(autouse=True)
def _set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_every_missing_variable_is_named(monkeypatch):
    for name in REQUIRED_VARIABLES:
        monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit, match=".*".join(REQUIRED_VARIABLES)):
        load_settings(Settings)


def test_short_secret_key_is_named_but_not_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit, match="SECRET_KEY") as error:
        load_settings(Settings)

    assert "hunter2" not in str(error.value)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_each_postgresql_scheme_selects_psycopg(monkeypatch, scheme):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://localhost/dogear")

    assert Settings().database_url == "postgresql+psycopg://localhost/dogear"


def test_url_of_another_database_is_refused(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "sqlite:///dogear.db")

    with pytest.raises(SystemExit, match=r"DATABASE_URL.*postgresql://"):
        load_settings(Settings)


def test_client_ids_are_comma_separated(monkeypatch):
    monkeypatch.setenv("GOOGLE_CLIENT_IDS", "web, ios")

    assert Settings().google_client_ids == ["web", "ios"]


@pytest.mark.parametrize("settings_class", [Settings, WorkerSettings])
def test_apple_sign_in_without_its_key_names_each_missing_variable(monkeypatch, settings_class):
    monkeypatch.setenv("APPLE_CLIENT_IDS", "app.dogear")

    with pytest.raises(SystemExit, match=r"APPLE_TEAM_ID.*APPLE_KEY_ID.*APPLE_PRIVATE_KEY"):
        load_settings(settings_class)


@pytest.mark.parametrize(
    "pem",
    [
        "hunter2",
        ECKey.generate_key("P-256").as_pem(private=False).decode(),
        ECKey.generate_key("P-384").as_pem(private=True).decode(),
        RSAKey.generate_key(2048).as_pem(private=True).decode(),
    ],
    ids=["not_pem", "public_key", "other_curve", "rsa"],
)
def test_unusable_apple_key_is_named_but_not_printed(monkeypatch, pem):
    monkeypatch.setenv("APPLE_PRIVATE_KEY", pem)

    with pytest.raises(SystemExit, match=r"APPLE_PRIVATE_KEY.*P-256") as error:
        load_settings(Settings)

    assert pem not in str(error.value)
