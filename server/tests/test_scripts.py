import os
import signal
import subprocess
import sys

import pytest

from scripts.databases import (
    DROP_DATABASE,
    SERVER_DIRECTORY,
    connect_to_database,
    execute_database_command,
    generate_database_url,
)
from scripts.server_process import find_free_port, wait_until_serving
from tests.builders import build_item
from tests.devices import post_device, register_device


def start_script(name, database_url, *arguments):
    return subprocess.Popen(
        [sys.executable, "-m", f"scripts.{name}", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url.render_as_string(hide_password=False)},
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    )


def run_script(name, database_url):
    with start_script(name, database_url) as process:
        output, _ = process.communicate(timeout=60)
    return process.returncode, output


@pytest.fixture
def missing_database_url(database_url):
    url = generate_database_url(database_url)
    yield url
    execute_database_command(DROP_DATABASE, url)


def test_prepare_database_creates_and_migrates_missing_database(missing_database_url):
    exit_code, _ = run_script("prepare_database", missing_database_url)

    assert exit_code == 0
    with connect_to_database(missing_database_url) as connection:
        assert connection.execute("SELECT count(*) FROM records").fetchone() == (0,)


def test_prepare_database_keeps_existing_records(database_url, phone):
    item = build_item()
    phone.push(item)

    exit_code, _ = run_script("prepare_database", database_url)

    assert exit_code == 0
    assert phone.pull_records() == [item]


def test_prepare_database_explains_unreachable_server(database_url):
    url = database_url.set(host="127.0.0.1", port=find_free_port(), password="hunter2", query={})

    exit_code, output = run_script("prepare_database", url)

    assert exit_code == 1
    assert "Start PostgreSQL, or set DATABASE_URL" in output
    assert "Traceback" not in output
    assert "hunter2" not in output


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM], ids=lambda s: s.name)
def test_serve_test_api_drops_its_database_on_signal(database_url, database, signal_number):
    port = find_free_port()
    query = "SELECT count(*) FROM pg_database WHERE datname = %s"
    with start_script("serve_test_api", database_url, f"--port={port}") as process:
        try:
            database_name = process.stdout.readline().split()[-1]
            wait_until_serving(process, f"http://127.0.0.1:{port}")
            assert database.execute(query, [database_name]).fetchone() == (1,)
        finally:
            process.send_signal(signal_number)

    assert database.execute(query, [database_name]).fetchone() == (0,)


def test_revoke_tokens_invalidates_tokens_and_link_codes(database_url, client, phone):
    phone.create_recovery_code()
    link_code = phone.create_link_code()

    run_script("revoke_tokens", database_url)

    assert phone.push().status_code == 401
    assert post_device(client, link_code).status_code == 404


def test_revoke_tokens_keeps_only_recoverable_records(database_url, database, client, phone):
    item = build_item()
    phone.push(item)
    recovery_code = phone.create_recovery_code()
    register_device(client, "No recovery code").push(build_item())

    run_script("revoke_tokens", database_url)

    assert register_device(client, link_code=recovery_code).pull_records() == [item]
    assert database.execute("SELECT count(*) FROM records").fetchone() == (1,)
