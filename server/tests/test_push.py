import pytest

from tests.builders import FIELDS_BY_TYPE, ITEM_ID, build_item, build_record, build_usage_records

OLDER = "2026-06-01T12:00:00.000Z"
NEWER = "2026-06-01T12:00:00.001Z"


@pytest.mark.parametrize("record_type", FIELDS_BY_TYPE)
def test_linked_device_pulls_record_as_pushed(phone, record_type):
    record = build_record(record_type)

    assert phone.push(record).json() == {"acceptedCount": 1}
    assert phone.link_device().pull_records() == [record]


@pytest.mark.parametrize(
    "fields",
    [
        {"price": "0.5000"},
        {"price": "999999999999.9999"},
        {"updatedAt": "1970-01-01T00:00:00.000Z"},
        {"updatedAt": "2199-12-31T23:59:59.999Z"},
        {"purchaseDate": "1900-01-01", "statusDate": "2199-12-31"},
        {"name": "🧥" * 80},
        {"name": ' Καφές, "大" '},
        {"notes": "a\r\nb\t\\u0000 \\ \x01 \u2028 \uffff"},
        {"notes": "'); DELETE FROM records; -- :group_id %s"},
    ],
    ids=ascii,
)
def test_field_values_survive_unchanged(phone, fields):
    item = build_item(**fields)

    phone.push(item)

    assert phone.pull_records() == [item]


def test_newer_version_replaces_stored_record(phone):
    phone.push(build_item(id=ITEM_ID, name="Old", updatedAt=OLDER))

    phone.push(build_item(id=ITEM_ID, name="New", updatedAt=NEWER))

    assert [record["name"] for record in phone.pull_records()] == ["New"]


@pytest.mark.parametrize("updated_at", [OLDER, NEWER], ids=["older", "equal"])
def test_version_that_is_not_newer_is_ignored(phone, updated_at):
    phone.push(build_item(id=ITEM_ID, name="Stored", updatedAt=NEWER))

    response = phone.push(build_item(id=ITEM_ID, name="Ignored", updatedAt=updated_at))

    assert response.json() == {"acceptedCount": 0}
    assert [record["name"] for record in phone.pull_records()] == ["Stored"]


def test_duplicates_in_batch_keep_newest_version(phone):
    phone.push(
        build_item(id=ITEM_ID, name="Before", updatedAt=OLDER),
        build_item(id=ITEM_ID, name="Newest", updatedAt=NEWER),
        build_item(id=ITEM_ID, name="After", updatedAt=OLDER),
    )

    assert [record["name"] for record in phone.pull_records()] == ["Newest"]


def test_retry_produces_no_change(phone):
    item = build_item()
    phone.push(item)
    cursor = phone.pull()["cursor"]

    phone.push(item)

    assert phone.pull_records(since=cursor) == []


def test_tombstone_survives_older_live_version(phone):
    tombstone = build_item(id=ITEM_ID, deleted=True, updatedAt=NEWER)
    phone.push(tombstone)

    phone.push(build_item(id=ITEM_ID, updatedAt=OLDER))

    assert phone.pull_records() == [tombstone]


def test_records_of_different_types_can_share_an_id(phone):
    response = phone.push(build_item(id=ITEM_ID), build_record("coolingEntry", id=ITEM_ID))

    assert response.json() == {"acceptedCount": 2}


def test_empty_batch_is_accepted(phone):
    assert phone.push().json() == {"acceptedCount": 0}


def test_batch_of_1000_records_is_accepted(phone):
    assert phone.push(*build_usage_records(1_000)).json() == {"acceptedCount": 1_000}
