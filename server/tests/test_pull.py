import pytest

from app.sync.schemas import PullResponse
from tests.builders import FIELDS_BY_TYPE, ITEM_ID, build_item, build_record, build_usage_records


def test_empty_group_returns_initial_cursor(phone):
    assert phone.pull() == {
        "records": [],
        "cursor": "1970-01-01T00:00:00.000000Z",
        "hasMore": False,
    }


def test_response_matches_documented_schema(phone):
    phone.push(*[build_record(record_type) for record_type in FIELDS_BY_TYPE])

    page = phone.pull()

    assert PullResponse.model_validate(page).model_dump(by_alias=True) == page


def test_cursor_is_unchanged_when_nothing_is_new(phone):
    phone.push(build_item())
    cursor = phone.pull()["cursor"]

    assert phone.pull(since=cursor) == {"records": [], "cursor": cursor, "hasMore": False}


def test_offline_edit_with_old_updated_at_arrives_after_cursor(phone):
    phone.push(build_item())
    cursor = phone.pull()["cursor"]
    offline_edit = build_item(updatedAt="2001-01-01T10:00:00.000Z")

    phone.push(offline_edit)

    assert phone.pull_records(since=cursor) == [offline_edit]


def test_change_arrives_after_database_clock_moves_back(phone, database):
    database.execute("UPDATE sync_groups SET last_changed_at = now() + interval '1 hour'")
    phone.push(build_item(name="First"))
    cursor = phone.pull()["cursor"]

    phone.push(build_item(name="Second"))

    assert [record["name"] for record in phone.pull_records(since=cursor)] == ["Second"]


def test_records_are_ordered_by_latest_change(phone):
    phone.push(build_item(id=ITEM_ID, name="First"), build_item(name="Second"))

    phone.push(build_item(id=ITEM_ID, name="Edited", updatedAt="2026-07-01T00:00:00.000Z"))

    assert [record["name"] for record in phone.pull_records()] == ["Second", "Edited"]


def test_pages_split_one_batch_without_gap_or_overlap(phone):
    records = build_usage_records(4)
    phone.push(*records)

    first_page = phone.pull(limit=2)
    second_page = phone.pull(limit=2, since=first_page["cursor"])

    assert (first_page["records"], first_page["hasMore"]) == (records[:2], True)
    assert (second_page["records"], second_page["hasMore"]) == (records[2:], False)


def test_default_page_holds_5000_records(phone):
    for _ in range(6):
        phone.push(*build_usage_records(1_000))

    page = phone.pull()

    assert (len(page["records"]), page["hasMore"]) == (5_000, True)


def test_page_ends_at_about_2_megabytes(phone):
    phone.push(*[build_item(notes="🧥" * 5_000) for _ in range(120)])

    first_page = phone.pull()
    second_page = phone.pull(since=first_page["cursor"])

    assert (len(first_page["records"]), first_page["hasMore"]) == (99, True)
    assert (len(second_page["records"]), second_page["hasMore"]) == (21, False)


def test_page_is_compressed(phone):
    phone.push(*build_usage_records(20))

    assert phone.request("GET", "/sync/pull").headers["Content-Encoding"] == "gzip"


def test_since_accepts_utc_offset(phone):
    assert phone.pull(since="2026-01-01T02:00:00+02:00")["cursor"] == "2026-01-01T00:00:00.000000Z"


@pytest.mark.parametrize(
    ("parameter", "value"),
    [
        ("since", "yesterday"),
        ("since", "2026-01-01T00:00:00"),
        ("since", "0001-01-01T00:00:00+23:59"),
        ("since", "9999-12-31T23:59:59-23:59"),
        ("limit", "0"),
        ("limit", "5001"),
    ],
)
def test_invalid_parameter_is_named(phone, parameter, value):
    response = phone.request("GET", "/sync/pull", params={parameter: value})

    assert response.status_code == 422
    assert [error["field"] for error in response.json()["errors"]] == [parameter]
