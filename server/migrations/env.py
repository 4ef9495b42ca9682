"""Runs migrations on the database of DATABASE_URL, or of the `database_url` attribute."""

from alembic import context

# Importing the models registers their tables in `metadata`.
import app.devices.models
import app.sync.models  # noqa: F401
from app.config import ServerSettings
from app.database import create_database_engine, metadata

database_url = context.config.attributes.get("database_url") or ServerSettings().get_database_url()
engine = create_database_engine(database_url)
try:
    with engine.connect() as connection:
        context.configure(connection, target_metadata=metadata, compare_server_default=True)
        with context.begin_transaction():
            context.run_migrations()
finally:
    engine.dispose()
