"""Creates, migrates and drops databases for the commands, the tests and the benchmark."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from pydantic import ValidationError
from sqlalchemy import URL
from sqlalchemy.exc import DBAPIError

from app.config import ServerSettings
from app.database import CONNECTION_PARAMETERS

SERVER_DIRECTORY = Path(__file__).parent.parent
MAINTENANCE_DATABASE = "postgres"

CREATE_DATABASE = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
DROP_DATABASE = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")


def connect_to_database(database_url: URL) -> psycopg.Connection[Any]:
    connection_string = database_url.render_as_string(hide_password=False)
    return psycopg.connect(connection_string, autocommit=True, **CONNECTION_PARAMETERS)


def execute_database_command(statement: sql.SQL, database_url: URL) -> None:
    with connect_to_database(database_url.set(database=MAINTENANCE_DATABASE)) as connection:
        connection.execute(statement.format(sql.Identifier(str(database_url.database))))


def create_database_if_missing(database_url: URL) -> None:
    try:
        # Tried first, because a role may have access to its own database and to no other.
        connect_to_database(database_url).close()
    except psycopg.OperationalError as connection_error:
        try:
            execute_database_command(CREATE_DATABASE, database_url)
        except (psycopg.OperationalError, psycopg.errors.DuplicateDatabase):
            raise connection_error from None


def create_alembic_config(database_url: URL) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: URL) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def generate_database_url(server_url: URL) -> URL:
    """Return `server_url` with a unique database name."""
    return server_url.set(database=f"wellworn_test_{uuid4().hex}")


@contextmanager
def create_temporary_database(server_url: URL) -> Iterator[URL]:
    """Create a migrated database on the server of `server_url`, and drop it on exit."""
    database_url = generate_database_url(server_url)
    try:
        execute_database_command(CREATE_DATABASE, database_url)
        migrate_database(database_url)
        yield database_url
    finally:
        execute_database_command(DROP_DATABASE, database_url)


@contextmanager
def load_database_url_or_exit() -> Iterator[URL]:
    """Yield DATABASE_URL. Exit with one message if it is invalid or the block cannot use it."""
    try:
        database_url = ServerSettings().get_database_url()
    except ValidationError as error:
        details = error.errors()[0]
        sys.exit(f"Invalid {str(details['loc'][0]).upper()}: {details['msg']}")
    try:
        yield database_url
    except (psycopg.Error, DBAPIError) as error:
        # The query string is dropped because it can hold a password too.
        address = database_url.set(query={}).render_as_string(hide_password=True)
        cause = str(error).splitlines()[0]
        sys.exit(
            f"Cannot use PostgreSQL at {address}: {cause}\n"
            "Start PostgreSQL, or set DATABASE_URL=postgresql://user:password@host:5432/wellworn "
            "with a role that owns that database or may create it."
        )
