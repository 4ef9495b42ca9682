import pytest

from app.devices.rate_limits import normalize_client_address
from tests.devices import post_device


def post_wrong_codes(client, attempt_count):
    return [post_device(client, "ZZZZZZZZ").status_code for _ in range(attempt_count)]


def test_eleventh_wrong_code_is_rate_limited(client):
    assert post_wrong_codes(client, 11) == [404] * 10 + [429]


def test_valid_code_is_refused_while_rate_limited(client, phone):
    post_wrong_codes(client, 10)

    assert post_device(client, phone.create_link_code()).status_code == 429


def test_valid_code_does_not_count_as_wrong(client, phone):
    phone.link_device()

    assert post_wrong_codes(client, 10) == [404] * 10


def test_retry_after_is_remaining_window(client, database):
    post_wrong_codes(client, 10)
    database.execute("UPDATE rate_limit_counters SET expires_at = expires_at - interval '4 min'")

    response = post_device(client, "ZZZZZZZZ")

    assert int(response.headers["Retry-After"]) == pytest.approx(360, abs=30)


def test_limit_resets_after_window(client, database):
    post_wrong_codes(client, 10)
    database.execute("UPDATE rate_limit_counters SET expires_at = now()")

    assert post_wrong_codes(client, 1) == [404]


def test_limit_is_per_client_address(create_client):
    post_wrong_codes(create_client("192.0.2.1"), 10)

    assert post_wrong_codes(create_client("192.0.2.2"), 1) == [404]


def test_new_groups_are_limited_by_setting(create_client):
    client = create_client(max_groups_per_hour=2)

    assert [post_device(client).status_code for _ in range(3)] == [201, 201, 429]


@pytest.mark.parametrize(
    ("client_address", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:aaaa::7", "2001:db8:0:1::/64"),
        ("unknown", "unknown"),
    ],
)
def test_client_address_is_normalized(client_address, expected):
    assert normalize_client_address(client_address) == expected
