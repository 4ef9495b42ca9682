import pytest

from tests.builders import ITEM_ID, build_item, build_record, build_usage_records

MAX_BODY_BYTES = 8_388_608


def get_error_locations(response):
    assert response.status_code == 422
    return [(error["index"], error["field"]) for error in response.json()["errors"]]


@pytest.mark.parametrize(
    ("record_type", "field", "value"),
    [
        ("item", "type", "photo"),
        ("item", "id", ITEM_ID.upper()),
        ("item", "deleted", "false"),
        ("item", "updatedAt", "1969-12-31T23:59:59.999Z"),
        ("item", "updatedAt", "2200-01-01T00:00:00.000Z"),
        ("item", "updatedAt", "2026-06-01T12:00:00Z"),
        ("item", "updatedAt", "2026-02-30T12:00:00.000Z"),
        ("item", "name", ""),
        ("item", "name", "a" * 81),
        ("item", "name", "a\x00b"),
        ("item", "name", "\ud83e"),
        ("item", "category", "a" * 41),
        ("item", "icon", "a" * 41),
        ("item", "notes", "a" * 5_001),
        ("item", "price", 12.5),
        ("item", "price", "-1"),
        ("item", "price", "1e3"),
        ("item", "price", "1\n"),
        ("item", "price", "١٢٣"),
        ("item", "price", "1.00001"),
        ("item", "price", "1000000000000"),
        ("item", "currency", "usd"),
        ("item", "purchaseDate", "1899-12-31"),
        ("item", "purchaseDate", "2200-01-01"),
        ("item", "purchaseDate", "2100-02-29"),
        ("item", "status", "lost"),
        ("item", "goalTarget", 0),
        ("item", "goalTarget", 1_000_001),
        ("item", "initialUsageCount", -1),
        ("item", "photoPath", "photos/coat.jpg"),
        ("usageRecord", "quantity", 0),
        ("usageRecord", "quantity", 10_001),
        ("usageRecord", "quantity", 2**31),
        ("usageRecord", "quantity", float("nan")),
        ("usageRecord", "quantity", "1"),
        ("usageRecord", "quantity", True),
        ("usageRecord", "note", "a" * 501),
        ("usageRecord", "item_id", ITEM_ID),
        ("coolingEntry", "waitDays", 366),
        ("coolingEntry", "url", "javascript:void(0)"),
        ("coolingEntry", "url", "https://" + "a" * 1_993),
        ("allowance", "id", "euro"),
        ("allowance", "currency", "USD"),
        ("settings", "id", ITEM_ID),
        ("settings", "language", "en_GB"),
    ],
    ids=lambda value: ascii(value)[:30],
)
def test_invalid_field_is_named(phone, record_type, field, value):
    response = phone.push(build_record(record_type, **{field: value}))

    assert get_error_locations(response) == [(0, field)]


def test_omitted_nullable_field_is_refused(phone):
    item = build_item()
    del item["notes"]

    assert get_error_locations(phone.push(item)) == [(0, "notes")]


def test_every_invalid_record_is_named(phone):
    response = phone.push(build_item(price="x"), build_item(), "text", build_item(name=""))

    assert get_error_locations(response) == [(0, "price"), (2, None), (3, "name")]


def test_at_most_20_errors_are_listed_per_record(phone):
    unknown_fields = {f"field{index}": 1 for index in range(100)}

    response = phone.push(build_item(**unknown_fields), build_item(price="x"))

    assert [index for index, _field in get_error_locations(response)] == [0] * 20 + [1]


def test_batch_with_invalid_record_stores_nothing(phone):
    phone.push(build_item(), build_item(price="x"))

    assert phone.pull_records() == []


@pytest.mark.parametrize("field", ["type", "price", "status", "purchaseDate", "unknownField"])
def test_error_does_not_echo_value(phone, field):
    response = phone.push(build_item(**{field: "private text"}))

    assert response.status_code == 422
    assert "private text" not in response.text


def test_batch_of_1001_records_is_refused(phone):
    assert get_error_locations(phone.push(*build_usage_records(1_001))) == [(None, "records")]


def test_malformed_json_is_refused(phone):
    response = phone.request("POST", "/sync/push", content='{"records":')

    assert get_error_locations(response) == [(None, None)]


@pytest.mark.parametrize(
    "body",
    [b'{"records":"\xff"}', b"[" * 100_000, b"1" * 5_000],
    ids=["invalid UTF-8", "deep nesting", "5000 digits"],
)
def test_undecodable_body_is_refused(phone, body):
    assert phone.request("POST", "/sync/push", content=body).status_code == 400


def test_body_at_size_limit_is_accepted(phone):
    body = b'{"records":[]}'.ljust(MAX_BODY_BYTES)

    assert phone.request("POST", "/sync/push", content=body).status_code == 200


def test_oversized_body_is_refused_before_parsing(phone):
    body = b"x" * (MAX_BODY_BYTES + 1)

    assert phone.request("POST", "/sync/push", content=body).status_code == 413


def test_oversized_chunked_body_is_refused(phone):
    chunks = iter([b" " * MAX_BODY_BYTES, b"{}"])

    assert phone.request("POST", "/sync/push", content=chunks).status_code == 413
