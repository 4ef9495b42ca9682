"""Revokes every token and link code. Run it after restoring the database from a backup."""

from sqlalchemy import delete, exists

from app.database import create_database_engine
from app.devices.models import devices, join_codes, sync_groups
from app.devices.service import delete_sync_groups
from scripts.databases import load_database_url_or_exit


def main() -> None:
    with load_database_url_or_exit() as database_url:
        engine = create_database_engine(database_url)
        with engine.begin() as connection:
            token_count = connection.execute(delete(devices)).rowcount
            connection.execute(delete(join_codes).where(join_codes.c.kind == "link"))
            # With no device and no recovery code, nobody could read or delete a group again.
            has_code = exists().where(join_codes.c.sync_group_id == sync_groups.c.id)
            delete_sync_groups(connection, ~has_code)
    print(f"Tokens revoked: {token_count}.")


if __name__ == "__main__":
    main()
