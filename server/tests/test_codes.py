import hashlib
import re
from datetime import datetime

import pytest

from app.devices.credentials import hash_code
from tests.builders import build_item
from tests.devices import post_device, register_device


def test_link_code_is_8_crockford_characters(phone):
    assert re.fullmatch("[0-9A-HJKMNP-TV-Z]{8}", phone.create_link_code())


def test_recovery_code_is_24_crockford_characters(phone):
    assert re.fullmatch("[0-9A-HJKMNP-TV-Z]{24}", phone.create_recovery_code())


def test_link_code_expires_in_10_minutes(phone, database):
    expires_at = datetime.fromisoformat(phone.request("POST", "/link-codes").json()["expiresAt"])

    [now] = database.execute("SELECT now()").fetchone()
    assert (expires_at - now).total_seconds() == pytest.approx(600, abs=30)


def test_code_is_accepted_in_lower_case_with_hyphen_and_spaces(client, phone):
    code = phone.create_link_code().lower()

    assert post_device(client, f" {code[:4]}-{code[4:]}\n").status_code == 201


def test_letters_o_i_and_l_decode_as_digits():
    assert hash_code("OoIiLl23") == hash_code("00111123")


@pytest.mark.parametrize("code", ["", "ZZZZZZZZ", "🧥"], ids=ascii)
def test_unknown_code_is_refused(client, code):
    assert post_device(client, code).status_code == 404


def test_used_link_code_is_refused(client, phone):
    code = phone.create_link_code()
    register_device(client, link_code=code)

    assert post_device(client, code).status_code == 404


def test_expired_link_code_is_refused(client, phone, database):
    code = phone.create_link_code()
    database.execute("UPDATE join_codes SET expires_at = now()")

    assert post_device(client, code).status_code == 404


@pytest.mark.parametrize("path", ["/link-codes", "/recovery-codes"])
def test_new_code_replaces_earlier_code(client, phone, path):
    earlier_code = phone.request("POST", path).json()["code"]
    new_code = phone.request("POST", path).json()["code"]

    assert post_device(client, earlier_code).status_code == 404
    assert post_device(client, new_code).status_code == 201


def test_recovery_code_gives_access_to_records(client, phone):
    item = build_item()
    phone.push(item)

    new_phone = register_device(client, link_code=phone.create_recovery_code())

    assert new_phone.pull_records() == [item]


def test_recovery_code_is_reusable(client, phone):
    code = phone.create_recovery_code()

    assert [post_device(client, code).status_code for _ in range(2)] == [201, 201]


def test_linking_keeps_recovery_code_valid(client, phone):
    code = phone.create_recovery_code()

    phone.link_device()

    assert post_device(client, code).status_code == 201


def test_token_is_stored_as_sha256(phone, database):
    [token_hash] = database.execute("SELECT token_hash FROM devices").fetchone()

    assert token_hash == hashlib.sha256(phone.token.encode()).digest()


def test_code_is_stored_as_sha256(phone, database):
    code = phone.create_recovery_code()

    [code_hash] = database.execute("SELECT code_hash FROM join_codes").fetchone()

    assert code_hash == hashlib.sha256(code.encode()).digest()
