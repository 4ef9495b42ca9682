"""The event socket. `phone` and `tablet` are served by different processes."""

import pytest
from websockets.exceptions import ConnectionClosed

from tests.builders import build_item
from tests.devices import open_socket, receive_message, register_device

SILENCE_TIMEOUT_SECONDS = 0.5


@pytest.fixture
def phone(server_clients):
    return register_device(server_clients[0])


@pytest.fixture
def tablet(phone, server_clients):
    return phone.link_device(client=server_clients[1])


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        receive_message(socket)
    return closure.value.rcvd.code


def test_each_push_notifies_device_on_other_process(phone, tablet):
    with tablet.subscribe() as socket:
        for _ in range(2):
            phone.push(build_item())

            assert receive_message(socket) == {"type": "changed"}


def test_pushing_device_is_not_notified(phone):
    with phone.subscribe() as socket:
        phone.push(build_item())

        with pytest.raises(TimeoutError):
            socket.recv(SILENCE_TIMEOUT_SECONDS)


def test_other_group_is_not_notified(phone):
    with register_device(phone.client).subscribe() as socket:
        phone.push(build_item())

        with pytest.raises(TimeoutError):
            socket.recv(SILENCE_TIMEOUT_SECONDS)


def test_push_that_stores_nothing_sends_no_event(phone, tablet):
    with tablet.subscribe() as socket:
        phone.push()

        with pytest.raises(TimeoutError):
            socket.recv(SILENCE_TIMEOUT_SECONDS)


def test_removing_device_closes_its_socket(phone, tablet):
    with tablet.subscribe() as socket:
        phone.request("DELETE", f"/devices/{tablet.id}")

        assert receive_close_code(socket) == 1008


def test_deleting_group_closes_all_its_sockets(phone, tablet):
    with phone.subscribe() as phone_socket, tablet.subscribe() as tablet_socket:
        phone.request("DELETE", "/sync-group")

        assert [receive_close_code(phone_socket), receive_close_code(tablet_socket)] == [1008, 1008]


@pytest.mark.parametrize(
    "message", ['{"token":"unknown"}', '{"token":"\\ud800"}', '{"token":1}', "[]", "text", b"\xff"]
)
def test_invalid_first_message_closes_socket(server_clients, message):
    with open_socket(server_clients[0]) as socket:
        socket.send(message)

        assert receive_close_code(socket) == 1008


def test_socket_without_first_message_is_closed(server_clients):
    with open_socket(server_clients[0]) as socket:
        assert receive_close_code(socket) == 1008
