"""Concurrent requests to two server processes."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

from tests.builders import build_usage_records
from tests.devices import post_device, register_device

WRITER_COUNT = 8
RACE_COUNT = 15


def race_requests(*request_functions):
    """Start all requests at the same moment and return their status codes."""
    barrier = Barrier(len(request_functions))

    def send_request(request_function):
        barrier.wait()
        return request_function().status_code

    with ThreadPoolExecutor(len(request_functions)) as executor:
        return list(executor.map(send_request, request_functions))


def push_batches(device):
    # Mixed batch sizes make transactions finish in a different order than they start.
    batches = [build_usage_records(record_count) for record_count in (1, 100, 5, 44) * 4]
    for batch in batches:
        device.push(*batch).raise_for_status()
    return [record["id"] for batch in batches for record in batch]


def test_reader_receives_each_record_of_8_concurrent_writers_once(server_clients):
    reader = register_device(server_clients[0])
    writers = [
        reader.link_device(client=server_clients[index % 2]) for index in range(WRITER_COUNT)
    ]
    pulled_ids = []
    page = reader.pull()

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(push_batches, writer) for writer in writers]
        is_writing = True
        while is_writing or page["hasMore"]:
            is_writing = not all(future.done() for future in futures)
            page = reader.pull(since=page["cursor"])
            pulled_ids += [record["id"] for record in page["records"]]

    pushed_ids = {record_id for future in futures for record_id in future.result()}
    assert len(pulled_ids) == 4_800
    assert set(pulled_ids) == pushed_ids


def test_two_devices_racing_for_one_code_yield_one_success(server_clients):
    phone = register_device(server_clients[0])
    # Distinct addresses, because the rate limit's lock serializes the requests of one address.
    server_clients[1].headers["X-Forwarded-For"] = "192.0.2.11"

    for _ in range(10):
        code = phone.create_link_code()
        status_codes = race_requests(
            *[partial(post_device, client, code) for client in server_clients]
        )

        assert sorted(status_codes) == [201, 404]


def test_concurrent_wrong_codes_cannot_exceed_limit(server_clients):
    status_codes = race_requests(
        *[partial(post_device, client, "ZZZZZZZZ") for client in server_clients * 8]
    )

    assert sorted(status_codes) == [404] * 10 + [429] * 6


def test_two_devices_leaving_at_once_delete_their_group(server_clients, database):
    for _ in range(RACE_COUNT):
        phone = register_device(server_clients[0])
        devices = [phone, phone.link_device(client=server_clients[1])]

        race_requests(
            *[partial(device.request, "DELETE", f"/devices/{device.id}") for device in devices]
        )

    assert database.execute("SELECT count(*) FROM sync_groups").fetchone() == (0,)


def test_push_racing_with_group_deletion_leaves_no_records(server_clients, database):
    for _ in range(RACE_COUNT):
        phone = register_device(server_clients[0])
        tablet = phone.link_device(client=server_clients[1])
        # A stale last_seen_at makes both requests lock their device's row as well.
        database.execute("UPDATE devices SET last_seen_at = now() - interval '1 hour'")

        status_codes = race_requests(
            partial(phone.push, *build_usage_records(20)),
            partial(tablet.request, "DELETE", "/sync-group"),
        )

        assert status_codes in ([200, 204], [401, 204])
    assert database.execute("SELECT count(*) FROM records").fetchone() == (0,)
