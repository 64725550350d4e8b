import logging

import pytest
import structlog
from pydantic import ValidationError

from cashvane.logs import configure_logging
from cashvane.settings import ProductionSettings


@pytest.fixture
def read_logs(capsys):
    def read_logs(action):
        configure_logging()
        # The test client runs in this process, and logs its URLs at INFO.
        logging.getLogger("httpx2").setLevel(logging.WARNING)
        action()
        return capsys.readouterr().err

    previous_handlers, previous_level = logging.root.handlers[:], logging.root.level
    yield read_logs
    logging.basicConfig(level=previous_level, handlers=previous_handlers, force=True)
    structlog.reset_defaults()


def test_health_needs_no_token(client):
    assert client.get("/health").json() == {"redis_available": True}


@pytest.mark.parametrize("path", ["/health", "/profile", "/unknown"])
def test_responses_are_never_cached(client, path):
    assert client.get(path).headers["Cache-Control"] == "no-store"


def test_unknown_path_has_the_error_shape(client):
    assert client.get("/unknown").json()["code"] == "not_found"


def test_oversized_body_has_the_error_shape(client):
    response = client.post("/auth/code", json={"email": "x" * 200_000})
    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_request_log_names_the_route_but_not_the_query(owner, read_logs):
    logs = read_logs(lambda: owner.list_transactions(search="confidential"))
    assert '"route": "/transactions"' in logs
    assert "confidential" not in logs


def test_exception_log_names_the_type_but_not_the_message(read_logs):
    error = ValueError("amount confidential")
    logs = read_logs(lambda: logging.getLogger("library").error("failed", exc_info=error))
    assert "builtins.ValueError" in logs
    assert "confidential" not in logs


@pytest.mark.parametrize("name", ["secret_key", "token_encryption_key"])
def test_production_refuses_to_start_without_a_secret(settings, name, monkeypatch):
    monkeypatch.delenv(name.upper(), raising=False)
    values = settings.model_dump(exclude={name})
    with pytest.raises(ValidationError, match=name):
        ProductionSettings(institutions_file="institutions.json", **values)
