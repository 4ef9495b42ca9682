"""Generated input never causes a 500. The in-process client re-raises any unhandled exception."""

import json
from datetime import UTC, datetime, timedelta, timezone
from urllib.parse import quote

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.builders import FIELDS_BY_TYPE, build_item, build_record

# One device serves all examples of a test; no example depends on an empty group.
fuzz_settings = settings(
    max_examples=150,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

any_text = st.lists(
    st.characters(exclude_categories=()) | st.sampled_from("\x00\ud800\udfff\\\"'%:"), max_size=12
).map("".join)
instants = st.datetimes(timezones=st.just(UTC)).map(
    lambda instant: instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")
)
date_like_text = st.from_regex(
    r"[12][0-9]{3}-[01][0-9]-[0-3][0-9](T23:59:60\.000Z)?", fullmatch=True
)
scalars = st.none() | st.booleans() | st.integers() | st.floats() | any_text
json_values = st.recursive(
    scalars | instants | date_like_text,
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(any_text, children, max_size=3)
    ),
    max_leaves=5,
)
utc_offsets = st.integers(-1_439, 1_439).map(lambda minutes: timezone(timedelta(minutes=minutes)))


@st.composite
def mutated_records(draw):
    record = build_record(draw(st.sampled_from(list(FIELDS_BY_TYPE))))
    field = draw(st.sampled_from(list(record)) | any_text)
    return record | {field: draw(json_values)}


@fuzz_settings
@given(records=st.lists(mutated_records(), min_size=1, max_size=2))
def test_mutated_records_are_stored_or_refused(phone, records):
    assert phone.push(*records).status_code in (200, 422)


@fuzz_settings
@given(notes=st.text(st.characters(codec="utf-8", exclude_characters="\x00")))
def test_any_valid_text_survives_round_trip(phone, notes):
    item = build_item(notes=notes)

    phone.push(item)

    assert phone.pull_records()[-1] == item


@pytest.mark.parametrize("path", ["/devices", "/sync/push"])
@fuzz_settings
@given(body=st.binary() | json_values.map(json.dumps))
def test_arbitrary_body_causes_no_server_error(phone, path, body):
    assert phone.request("POST", path, content=body).status_code < 500


@fuzz_settings
@given(body=st.fixed_dictionaries({"name": any_text}, optional={"linkCode": scalars}))
def test_arbitrary_registration_causes_no_server_error(phone, database, body):
    database.execute("DELETE FROM rate_limit_counters")

    response = phone.request("POST", "/devices", content=json.dumps(body))

    assert response.status_code in (201, 404, 422)


@fuzz_settings
@given(
    since=st.text() | st.floats() | st.datetimes(timezones=utc_offsets).map(datetime.isoformat),
    limit=st.integers(1, 5_000) | st.integers() | st.text(),
)
def test_arbitrary_pull_parameters_cause_no_server_error(phone, since, limit):
    response = phone.request("GET", "/sync/pull", params={"since": since, "limit": limit})

    assert response.status_code in (200, 422)


@fuzz_settings
@given(device_id=st.text() | st.uuids().map(str))
def test_arbitrary_device_id_is_refused(phone, device_id):
    assert phone.request("DELETE", f"/devices/{quote(device_id)}").is_client_error


@fuzz_settings
@given(token=st.text(st.characters(min_codepoint=32, max_codepoint=255)))
def test_arbitrary_token_is_refused(client, token):
    headers = {"Authorization": f"Bearer {token}".encode("latin-1")}

    assert client.get("/sync/pull", headers=headers).status_code == 401
