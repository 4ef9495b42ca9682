from contextlib import ExitStack

import httpx2
import pytest
from fastapi.testclient import TestClient

from app.config import ServerSettings
from app.main import create_app
from scripts.databases import (
    connect_to_database,
    create_temporary_database,
    load_database_url_or_exit,
)
from scripts.server_process import run_server_process
from tests.devices import register_device


@pytest.fixture(scope="session")
def database_url():
    with ExitStack() as stack:
        with load_database_url_or_exit() as server_url:
            url = stack.enter_context(create_temporary_database(server_url))
        yield url


@pytest.fixture
def database(database_url):
    """A connection to the test database, whose tables are empty."""
    with connect_to_database(database_url) as connection:
        for table in ("records", "sync_groups", "rate_limit_counters"):
            connection.execute(f"DELETE FROM {table}")
        yield connection


@pytest.fixture
def create_client(database_url, database):
    """A factory of in-process clients, each with its own application instance."""
    with ExitStack() as stack:

        def create(client_address="192.0.2.1", url=database_url, **overrides):
            defaults = {"cors_origins": [], "max_groups_per_hour": 60}
            settings = ServerSettings(
                database_url=url.render_as_string(hide_password=False), **defaults | overrides
            )
            return stack.enter_context(TestClient(create_app(settings), client=(client_address, 1)))

        yield create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def phone(client):
    return register_device(client, "Phone")


@pytest.fixture(scope="session")
def server_urls(database_url):
    """The base URLs of two server processes that share the test database."""
    with (
        run_server_process(database_url, "--log-level=warning") as first_url,
        run_server_process(database_url, "--log-level=warning") as second_url,
    ):
        yield first_url, second_url


@pytest.fixture
def server_clients(server_urls, database):
    with ExitStack() as stack:
        yield [
            stack.enter_context(httpx2.Client(base_url=url, timeout=30, trust_env=False))
            for url in server_urls
        ]
