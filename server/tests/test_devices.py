from datetime import datetime

import pytest

from tests.builders import ITEM_ID, build_item
from tests.devices import Device, post_device, register_device

PROTECTED_ROUTES = [
    ("GET", "/devices"),
    ("DELETE", f"/devices/{ITEM_ID}"),
    ("POST", "/link-codes"),
    ("POST", "/recovery-codes"),
    ("DELETE", "/sync-group"),
    ("POST", "/sync/push"),
    ("GET", "/sync/pull"),
]


def count_group_rows(database):
    return {
        table: database.execute(f"SELECT count(*) FROM {table}").fetchone()[0]
        for table in ("sync_groups", "devices", "join_codes", "records")
    }


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_missing_token_is_refused(client, method, path):
    response = client.request(method, path)

    assert (response.status_code, response.headers["WWW-Authenticate"]) == (401, "Bearer")


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
def test_unknown_token_is_refused(client, method, path):
    device = Device(client, id=ITEM_ID, token="unknown")

    assert device.request(method, path, json={"records": []}).status_code == 401


@pytest.mark.parametrize("name", ["", "a" * 81, "a\x00"], ids=["empty", "too long", "NUL"])
def test_invalid_device_name_is_refused(client, name):
    assert post_device(client, name=name).json()["errors"][0]["field"] == "name"


def test_list_marks_calling_device(phone):
    tablet = phone.link_device("Tablet")

    devices = tablet.request("GET", "/devices").json()

    assert [(device["id"], device["name"], device["isCurrent"]) for device in devices] == [
        (phone.id, "Phone", False),
        (tablet.id, "Tablet", True),
    ]


@pytest.mark.parametrize("send_request", [Device.pull, Device.push], ids=["pull", "push"])
def test_request_updates_last_seen_at(phone, database, send_request):
    tablet = phone.link_device()
    [start_time] = database.execute("SELECT now()").fetchone()
    database.execute("UPDATE devices SET last_seen_at = now() - interval '2 minutes'")

    send_request(phone)

    last_seen_at = tablet.request("GET", "/devices").json()[0]["lastSeenAt"]
    assert datetime.fromisoformat(last_seen_at) >= start_time


def test_removed_device_is_refused(phone):
    tablet = phone.link_device()

    assert phone.request("DELETE", f"/devices/{tablet.id}").status_code == 204
    assert tablet.push(build_item()).status_code == 401


def test_removing_one_device_keeps_its_records(phone):
    tablet = phone.link_device()
    item = build_item()
    phone.push(item)

    phone.request("DELETE", f"/devices/{phone.id}")

    assert tablet.pull_records() == [item]


def test_removing_last_device_deletes_all_group_rows(phone, database):
    phone.push(build_item())
    phone.create_recovery_code()

    assert phone.request("DELETE", f"/devices/{phone.id}").status_code == 204
    assert count_group_rows(database) == {
        "sync_groups": 0,
        "devices": 0,
        "join_codes": 0,
        "records": 0,
    }


def test_deleting_group_deletes_all_its_rows(phone, database):
    phone.link_device().push(build_item())
    phone.create_recovery_code()

    assert phone.request("DELETE", "/sync-group").status_code == 204
    assert count_group_rows(database) == {
        "sync_groups": 0,
        "devices": 0,
        "join_codes": 0,
        "records": 0,
    }


class TestGroupIsolation:
    @pytest.fixture
    def other_group_phone(self, client):
        return register_device(client, "Other")

    def test_pull_omits_other_groups_records(self, phone, other_group_phone):
        phone.push(build_item())

        assert other_group_phone.pull_records() == []

    def test_push_with_same_id_leaves_other_groups_record(self, phone, other_group_phone):
        item = build_item(id=ITEM_ID)
        phone.push(item)

        other_group_phone.push(build_item(id=ITEM_ID, updatedAt="2030-01-01T00:00:00.000Z"))

        assert phone.pull_records() == [item]

    def test_list_omits_other_groups_devices(self, phone, other_group_phone):
        assert [device["name"] for device in phone.request("GET", "/devices").json()] == ["Phone"]

    def test_other_groups_device_cannot_be_removed(self, phone, other_group_phone):
        assert other_group_phone.request("DELETE", f"/devices/{phone.id}").status_code == 404
        assert phone.request("GET", "/devices").status_code == 200

    def test_deleting_group_leaves_other_groups_records(self, phone, other_group_phone):
        item = build_item()
        phone.push(item)

        other_group_phone.request("DELETE", "/sync-group")

        assert phone.pull_records() == [item]
