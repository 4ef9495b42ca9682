"""Serves the API on a temporary database, which is dropped on SIGINT or SIGTERM."""

import argparse
import os
import signal

import uvicorn

from scripts.databases import create_temporary_database, load_database_url_or_exit


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, required=True)
    port = parser.parse_args().port

    server = uvicorn.Server(uvicorn.Config("app.main:app", port=port, log_level="warning"))
    # Uvicorn re-raises the signal after its shutdown, and the default handlers would end the
    # process before the database is dropped.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, server.handle_exit)

    with (
        load_database_url_or_exit() as server_url,
        create_temporary_database(server_url) as database_url,
    ):
        os.environ.update(
            DATABASE_URL=database_url.render_as_string(hide_password=False),
            CORS_ORIGINS="*",
            MAX_GROUPS_PER_HOUR="1000000",
        )
        print(f"Test API: http://127.0.0.1:{port}, database {database_url.database}", flush=True)
        server.run()


if __name__ == "__main__":
    main()
