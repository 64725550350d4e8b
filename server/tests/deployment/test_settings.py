import ssl
import subprocess
import sys

import pytest

from cashvane.jobs import create_celery
from cashvane.production import create_production_runtime
from cashvane.settings import ProductionSettings, SmtpSettings
from dev.processes import SERVER_DIRECTORY
from tests.deployment.production import (
    API_ARGUMENTS,
    MIGRATION_ARGUMENTS,
    WORKER_ARGUMENTS,
    build_required_variables,
)

FIELDS_BY_VARIABLE = {
    f"{settings_class.model_config['env_prefix']}{name}".upper(): field
    for settings_class in (ProductionSettings, SmtpSettings)
    for name, field in settings_class.model_fields.items()
}
REQUIRED_VARIABLES = [name for name, field in FIELDS_BY_VARIABLE.items() if field.is_required()]


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch, database_url, institutions_file):
    for name, value in build_required_variables(database_url, institutions_file).items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("variable", REQUIRED_VARIABLES)
def test_missing_variable_is_named(monkeypatch, variable):
    monkeypatch.delenv(variable)

    with pytest.raises(SystemExit, match=f"variable {variable} is not set"):
        create_production_runtime()


def test_empty_variable_counts_as_missing(monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "")

    with pytest.raises(SystemExit, match="variable SMTP_HOST is not set"):
        create_production_runtime()


@pytest.mark.parametrize("variable", sorted({*REQUIRED_VARIABLES, "SMTP_PORT"} - {"SMTP_HOST"}))
def test_invalid_variable_is_named_without_its_value(monkeypatch, variable):
    monkeypatch.setenv(variable, "confidential")

    with pytest.raises(SystemExit, match=f"variable {variable} is invalid") as exit_info:
        create_production_runtime()

    assert "confidential" not in str(exit_info.value)


@pytest.mark.parametrize(
    "arguments",
    [MIGRATION_ARGUMENTS, [*API_ARGUMENTS, "--port=0"], WORKER_ARGUMENTS],
    ids=["migration", "api", "worker"],
)
def test_entry_point_exits_without_a_required_variable(monkeypatch, arguments):
    monkeypatch.delenv("DATABASE_URL")

    result = subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=120,
    )

    assert result.returncode != 0
    assert result.stderr == "The environment variable DATABASE_URL is not set\n"


def test_every_variable_is_documented():
    guide = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()

    assert [name for name in FIELDS_BY_VARIABLE if f"`{name}`" not in guide] == []


def test_job_queue_verifies_the_certificate_of_a_tls_redis(settings):
    celery = create_celery(settings.model_copy(update={"redis_url": "rediss://127.0.0.1"}))

    assert celery.connection_for_write().ssl == {"ssl_cert_reqs": ssl.CERT_REQUIRED}
