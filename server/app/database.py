"""The table metadata and the connection pool."""

from typing import Annotated, Any

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import URL, Connection, Engine, MetaData, create_engine

POOL_TIMEOUT_SECONDS = 5

CONNECTION_PARAMETERS: dict[str, Any] = {
    "client_encoding": "utf8",
    "connect_timeout": 5,
    # Keepalives detect a database host that disappeared without closing the connection.
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
}

metadata = MetaData(
    naming_convention={
        "pk": "pk_%(table_name)s",
        "fk": "fk_%(table_name)s_%(column_0_name)s",
        "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    }
)


def create_database_engine(database_url: URL, pool_size: int = 1) -> Engine:
    return create_engine(
        database_url.set(drivername="postgresql+psycopg"),
        connect_args=CONNECTION_PARAMETERS,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Statement parameters hold record content, which must stay out of logged exceptions.
        hide_parameters=True,
    )


def connect_with_autocommit(engine: Engine) -> Connection:
    """Return a connection that saves the BEGIN and COMMIT round trips of a single statement."""
    return engine.connect().execution_options(isolation_level="AUTOCOMMIT")


async def get_engine(connection: HTTPConnection) -> Engine:
    engine: Engine = connection.state.engine
    return engine


# Routes receive the engine, not a connection. A connection held between a dependency and its
# route would wait for a worker thread while every thread waits for a connection.
DatabaseEngine = Annotated[Engine, Depends(get_engine)]
