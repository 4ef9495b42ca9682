"""A device that calls the API with its token."""

import json
from contextlib import contextmanager
from dataclasses import dataclass

import httpx2
from websockets.sync.client import connect

RECEIVE_TIMEOUT_SECONDS = 15


@dataclass
class Device:
    client: httpx2.Client
    id: str
    token: str

    def request(self, method, path, **arguments):
        headers = {"Authorization": f"Bearer {self.token}", "Content-Type": "application/json"}
        return self.client.request(method, path, headers=headers, **arguments)

    def push(self, *records):
        # json.dumps can encode NaN and lone surrogates, which the HTTP client refuses.
        return self.request("POST", "/sync/push", content=json.dumps({"records": records}))

    def pull(self, **parameters):
        return self.request("GET", "/sync/pull", params=parameters).raise_for_status().json()

    def pull_records(self, **parameters):
        return self.pull(**parameters)["records"]

    def create_link_code(self):
        return self.request("POST", "/link-codes").json()["code"]

    def create_recovery_code(self):
        return self.request("POST", "/recovery-codes").json()["code"]

    def link_device(self, name="Tablet", client=None):
        return register_device(client or self.client, name, self.create_link_code())

    @contextmanager
    def subscribe(self):
        """Yield an authenticated socket that has received `ready`."""
        with open_socket(self.client) as socket:
            socket.send(json.dumps({"token": self.token}))
            assert receive_message(socket) == {"type": "ready"}
            yield socket


def post_device(client, link_code=None, name="Phone"):
    return client.post("/devices", json={"name": name, "linkCode": link_code})


def register_device(client, name="Phone", link_code=None):
    return Device(client, **post_device(client, link_code, name).raise_for_status().json())


def open_socket(client):
    return connect(str(client.base_url.copy_with(scheme="ws", path="/sync/events")), proxy=None)


def receive_message(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))
