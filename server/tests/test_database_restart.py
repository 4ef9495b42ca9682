"""One server reaches PostgreSQL through a proxy that the test stops and starts."""

import json

import httpx2
import pytest
from websockets.exceptions import ConnectionClosed

from scripts.server_process import run_server_process
from tests.builders import build_item
from tests.devices import open_socket, receive_message, register_device
from tests.proxy import run_database_proxy


@pytest.fixture
def proxy(database_url, database):
    with run_database_proxy(database_url, database.info) as proxy:
        yield proxy


@pytest.fixture
def tablet(proxy):
    """A device of the server behind the proxy."""
    with (
        run_server_process(proxy.database_url) as base_url,
        httpx2.Client(base_url=base_url, timeout=30, trust_env=False) as client,
    ):
        yield register_device(client)


@pytest.fixture
def phone(tablet, client):
    """A linked device whose server stays connected to PostgreSQL."""
    return tablet.link_device(client=client)


def test_open_socket_resumes_events_after_restart(proxy, phone, tablet):
    with tablet.subscribe() as socket:
        proxy.stop()
        phone.push(build_item(name="Pushed during the outage"))
        proxy.start()
        assert receive_message(socket) == {"type": "changed"}

        phone.push(build_item(name="Pushed after the outage"))

        assert receive_message(socket) == {"type": "changed"}


def test_device_revoked_during_outage_is_disconnected(proxy, phone, tablet):
    with tablet.subscribe() as socket:
        proxy.stop()
        phone.request("DELETE", f"/devices/{tablet.id}")
        proxy.start()

        with pytest.raises(ConnectionClosed, match="1008"):
            receive_message(socket)


def test_new_socket_during_outage_is_told_to_retry(proxy, tablet):
    proxy.stop()

    with open_socket(tablet.client) as socket:
        socket.send(json.dumps({"token": tablet.token}))

        with pytest.raises(ConnectionClosed, match="1013"):
            receive_message(socket)


def test_push_during_outage_returns_503(proxy, tablet):
    proxy.stop()

    assert tablet.push(build_item()).status_code == 503


def test_first_push_after_restart_succeeds(proxy, tablet):
    proxy.stop()
    proxy.start()

    assert tablet.push(build_item()).status_code == 200
