"""Runs the server as a child process on 127.0.0.1, for the tests and the benchmark."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO

import httpx2
from sqlalchemy import URL

from scripts.databases import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 60


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def wait_until_serving(process: subprocess.Popen[bytes], base_url: str) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    with httpx2.Client(trust_env=False) as client:
        while process.poll() is None and time.monotonic() < deadline:
            try:
                client.get(f"{base_url}/health")
                return
            except httpx2.TransportError:
                time.sleep(0.05)
    raise RuntimeError(f"The server at {base_url} did not start (exit code {process.returncode})")


@contextmanager
def run_server_process(
    database_url: URL, *uvicorn_arguments: str, log_file: IO[bytes] | None = None
) -> Iterator[str]:
    """Yield the base URL of a server that is stopped on exit."""
    port = find_free_port()
    environment = os.environ | {
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "MAX_GROUPS_PER_HOUR": "1000000",
    }
    with subprocess.Popen(
        [sys.executable, "-m", "uvicorn", "app.main:app", f"--port={port}", *uvicorn_arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdout=log_file,
        stderr=log_file,
    ) as process:
        try:
            base_url = f"http://127.0.0.1:{port}"
            wait_until_serving(process, base_url)
            yield base_url
        finally:
            process.terminate()
