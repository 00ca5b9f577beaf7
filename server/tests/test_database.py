from concurrent.futures import ThreadPoolExecutor

import anyio.to_thread
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine, delete, func, make_url, select, text

from dogear.account.models import User
from dogear.database import DatabaseSession
from dogear.errors import NotFoundError
from dogear.main import create_app


def test_failed_commit_is_not_answered_as_success(app, user):
    @app.post("/duplicate-user")
    def add_duplicate_user(session: DatabaseSession):
        session.add(User(email=user.email))

    response = TestClient(app, raise_server_exceptions=False).post("/duplicate-user")

    assert response.status_code == 500


def test_api_error_rolls_the_request_back(app, anonymous_client, session_factory):
    @app.post("/failure")
    def add_user_and_raise(session: DatabaseSession):
        session.add(User(email="cook@example.com"))
        session.flush()
        raise NotFoundError("Not found.")

    anonymous_client.post("/failure")

    with session_factory() as session:
        assert session.scalar(select(func.count(User.id))) == 0


def test_request_succeeds_after_postgresql_closed_the_pooled_connections(client, database_url):
    client.get("/account")
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            )
        )

    assert client.get("/account").status_code == 200


class TestSmallPool:
    @pytest.fixture
    def settings(self, settings):
        return settings.model_copy(update={"database_pool_size": 1})

    def test_connection_that_authenticated_a_request_still_rolls_back(
        self, client, session_factory
    ):
        client.get("/images/unknown")

        with session_factory() as session:
            session.execute(delete(User))
            session.rollback()

            assert session.scalar(select(func.count(User.id))) == 1

    def test_connections_of_a_burst_stay_open(self, app):
        with app.state.engine.connect(), app.state.engine.connect():
            pass

        assert app.state.engine.pool.checkedin() == 2

    def test_more_requests_than_threads_and_connections_all_finish(self, client):
        client.portal.call(anyio.to_thread.current_default_thread_limiter).total_tokens = 2

        with ThreadPoolExecutor(20) as executor:
            responses = executor.map(client.get, ["/account"] * 40)

        assert {response.status_code for response in responses} == {200}


def test_health_is_503_while_the_database_is_unavailable(settings, http_transport, identity_issuer):
    url = make_url(settings.database_url).set(database="dogear_test_missing")
    settings.database_url = url.render_as_string(hide_password=False)
    app = create_app(
        settings, http_transport=http_transport, identity_key_source=identity_issuer.fetch_keys
    )

    response = TestClient(app).get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
