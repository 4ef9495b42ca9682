"""Settings, health, CORS, logs, and the generated files."""

import json

import httpx2
import pytest
from alembic import command
from pydantic import ValidationError

from app.config import ServerSettings
from app.main import app
from scripts.databases import SERVER_DIRECTORY, create_alembic_config
from scripts.server_process import find_free_port, run_server_process
from tests.builders import build_item
from tests.devices import receive_message, register_device

ORIGIN = "http://localhost:8081"


def test_openapi_file_is_current():
    committed = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))

    assert committed == app.openapi(), "Run: python -m scripts.export_openapi > openapi.json"


def test_migrations_match_models(database_url):
    config = create_alembic_config(database_url)
    messages = []
    config.print_stdout = messages.append

    command.check(config)

    assert messages == ["No new upgrade operations detected."]


def test_health_is_200_when_database_answers(client):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_is_503_when_database_is_unreachable(create_client, database_url):
    unreachable_url = database_url.set(host="127.0.0.1", port=find_free_port(), query={})

    assert create_client(url=unreachable_url).get("/health").status_code == 503


def test_cors_is_off_by_default(monkeypatch):
    monkeypatch.delenv("CORS_ORIGINS", raising=False)

    assert ServerSettings().cors_origins == []


def test_cors_origins_are_comma_separated(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "http://a.example, http://b.example")

    assert ServerSettings().cors_origins == ["http://a.example", "http://b.example"]


def test_unconfigured_origin_gets_no_cors_header(client):
    response = client.get("/health", headers={"Origin": ORIGIN})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_configured_origin_can_read_retry_after(create_client):
    response = create_client(cors_origins=[ORIGIN]).get("/health", headers={"Origin": ORIGIN})

    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN
    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


@pytest.mark.parametrize(
    "url", ["mysql://user:hunter2@localhost/wellworn", "postgresql://user:a@hunter2@localhost/db"]
)
def test_invalid_database_url_error_omits_password(url):
    with pytest.raises(ValidationError, match="DATABASE_URL must") as error:
        ServerSettings(database_url=url)

    assert "hunter2" not in str(error.value)


def test_log_holds_no_token_code_or_record_content(database_url, database, tmp_path):
    log_path = tmp_path / "server.log"
    with (
        log_path.open("wb") as log_file,
        run_server_process(database_url, log_file=log_file) as base_url,
        httpx2.Client(base_url=base_url, timeout=30, trust_env=False) as client,
    ):
        phone = register_device(client)
        code = phone.create_recovery_code()
        tablet = register_device(client, link_code=code)
        with tablet.subscribe() as socket:
            phone.push(build_item(name="Private name"))
            receive_message(socket)
        phone.push(build_item(price="Private price"))

    log = log_path.read_text()
    assert "POST /sync/push" in log
    assert "Traceback" not in log
    assert [text for text in (phone.token, tablet.token, code, "Private") if text in log] == []
