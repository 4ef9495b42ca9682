"""Creates the database of DATABASE_URL if it is missing, and migrates it."""

from scripts.databases import (
    create_database_if_missing,
    load_database_url_or_exit,
    migrate_database,
)


def main() -> None:
    with load_database_url_or_exit() as database_url:
        create_database_if_missing(database_url)
        migrate_database(database_url)
    print(f"Database {database_url.database} is ready.")


if __name__ == "__main__":
    main()
