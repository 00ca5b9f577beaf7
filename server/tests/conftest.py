import asyncio
from dataclasses import dataclass
from uuid import UUID

import httpx
import pytest
from fastapi.testclient import TestClient

from dev.database import create_temporary_database
from dev.identity_issuer import IdentityIssuer
from dev.settings import DevSettings
from dogear.account.models import User
from dogear.auth.sessions import create_session_token
from dogear.database import Base
from dogear.main import create_app


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


@pytest.fixture(scope="session")
def database_url():
    """A migrated database of this test run's own, on the server of DATABASE_URL."""
    with create_temporary_database(DevSettings().database_url) as database_url:
        yield database_url


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
def settings(database_url, media_directory):
    """The app's settings. A test may assign to their fields before it sends a request."""
    return DevSettings(_env_file=None, database_url=database_url, media_directory=media_directory)


@pytest.fixture
def http_transport():
    """Answers every outgoing request with 404. Override this fixture to serve pages."""
    return httpx.MockTransport(lambda request: httpx.Response(404))


@pytest.fixture(scope="session")
def identity_issuer():
    return IdentityIssuer()


@pytest.fixture
def app(settings, http_transport, identity_issuer):
    """The production app. Its requests really commit, so the tables are emptied afterwards."""
    app = create_app(
        settings,
        http_transport=http_transport,
        identity_key_source=identity_issuer.fetch_keys,
        # A thread starts faster than a parser process.
        run_parser=asyncio.to_thread,
    )
    yield app
    with app.state.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
        connection.exec_driver_sql("DELETE FROM kombu_message")
    app.state.engine.dispose()


@pytest.fixture
def session_factory(app):
    return app.state.session_factory


@pytest.fixture
def create_user(session_factory, settings):
    def create_signed_in_user(email):
        with session_factory.begin() as session:
            user = User(email=email)
            session.add(user)
            session.flush()
            return SignedInUser(user.id, email, create_session_token(session, settings, user.id))

    return create_signed_in_user


@pytest.fixture
def user(create_user):
    return create_user("cook@example.com")


@pytest.fixture
def other_user(create_user):
    return create_user("other.cook@example.com")


@pytest.fixture
def anonymous_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def client(anonymous_client, app, user):
    """A client of `user`. Pass `headers=other_user.headers` to send a request as another user."""
    client = TestClient(app, headers=user.headers)
    # Shares the event loop on which the app's lifespan runs.
    client.portal = anonymous_client.portal
    return client
