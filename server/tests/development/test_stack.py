import json
import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from decimal import Decimal
from uuid import uuid4

import httpx2
import pytest

from dev.api_client import get_accounts, sign_in
from dev.databases import connect_to_server
from dev.demo import DEMO_EMAIL, UNREVIEWED_COUNT
from dev.processes import SERVER_DIRECTORY
from dev.stack import READY_PREFIX

STACK_COMMAND = [sys.executable, "-m", "dev.stack"]


@contextmanager
def start_stack(*arguments):
    database_name = f"cashvane_test_{uuid4().hex}"
    options = [f"--database-name={database_name}", "--drop-database"]
    command = [*STACK_COMMAND, *options, "--api-port=0", "--bank-port=0", *arguments]
    with subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, stdout=subprocess.PIPE, text=True
    ) as process:
        try:
            ready_line = next(line for line in process.stdout if line.startswith(READY_PREFIX))
            yield process, json.loads(ready_line.removeprefix(READY_PREFIX)), database_name
        finally:
            process.terminate()
            process.communicate()


def run_failing_stack(*arguments, **variables):
    """Return the lines of standard error."""
    result = subprocess.run(
        [*STACK_COMMAND, *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | variables,
        capture_output=True,
        text=True,
        timeout=120,
    )
    assert result.returncode == 1
    return result.stderr.splitlines()


@pytest.fixture
def refusing_port():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


def test_demo_login_is_a_restaurant_with_a_short_review_queue():
    with start_stack() as (_, addresses, _), sign_in(addresses["api_url"], DEMO_EMAIL) as api:
        home = api.get("/home").json()
        (connection,) = get_accounts(api).connections

    assert len(connection.accounts) == 4
    assert 8 <= Decimal(home["runway"]["months"]) <= 11
    assert home["unreviewed_count"] == UNREVIEWED_COUNT


def test_interrupt_stops_the_servers_and_drops_the_database():
    with start_stack("--no-demo", "--worker-count=0") as (process, addresses, database_name):
        process.send_signal(signal.SIGINT)
        assert process.wait() == 0

    for url in (addresses["api_url"], addresses["bank_url"]):
        with pytest.raises(httpx2.ConnectError):
            httpx2.get(url)
    with connect_to_server() as connection:
        query = "SELECT FROM pg_database WHERE datname = %s"
        assert connection.execute(query, [database_name]).rowcount == 0


@pytest.mark.parametrize(
    ("variable", "scheme", "service_name"),
    [("DATABASE_URL", "postgresql", "PostgreSQL"), ("REDIS_URL", "redis", "Redis")],
)
def test_unreachable_service_is_reported_in_one_line(refusing_port, variable, scheme, service_name):
    (line,) = run_failing_stack(**{variable: f"{scheme}://127.0.0.1:{refusing_port}"})

    assert service_name in line


def test_port_in_use_is_reported_in_one_line():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]

        (line,) = run_failing_stack(f"--api-port={port}")

    assert f"port {port}" in line


def test_database_name_outside_the_development_prefix_is_refused():
    (line,) = run_failing_stack(f"--database-name=other_{uuid4().hex}")

    assert "must start with 'cashvane_'" in line
