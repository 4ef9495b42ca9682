"""Runs migrations on the database of DATABASE_URL, or of the `database_url` attribute."""

from alembic import context

from app.config import ServerSettings
from app.database import create_database_engine
from app.sync.models import records

database_url = context.config.attributes.get("database_url") or ServerSettings().get_database_url()
engine = create_database_engine(database_url)
try:
    with engine.connect() as connection:
        # `app.sync.models` imports the device tables, so this metadata holds every table.
        context.configure(connection, target_metadata=records.metadata, compare_server_default=True)
        with context.begin_transaction():
            context.run_migrations()
finally:
    engine.dispose()
