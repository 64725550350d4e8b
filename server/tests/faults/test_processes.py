"""Faults on one stack of real processes: an API, two workers, the fake bank and a private Redis."""

import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from uuid import uuid4

import psycopg
import pytest
from websockets.exceptions import ConnectionClosed

from cashvane.connections.models import ConnectionStatus
from cashvane.jobs import JobName, create_celery
from cashvane.settings import Settings
from dev.api_client import get_accounts, sign_in, wait_for_syncs
from dev.fake_bank.client import FakeBankClient
from dev.fake_bank.schemas import Faults
from dev.processes import wait_until
from dev.server_stack import StackOptions, run_stack
from tests.faults.backends import count_blocked_backends, terminate_other_backends
from tests.faults.redis_server import RedisServer
from tests.faults.stack_owner import StackOwner
from tests.fixtures.network import connect_to_events

WORKER_COUNT = 2


@pytest.fixture(scope="module")
def redis_server(tmp_path_factory):
    server = RedisServer(tmp_path_factory.mktemp("redis"))
    server.start()
    yield server
    server.kill()


@pytest.fixture(scope="module")
def stack(redis_server):
    options = StackOptions(
        database_name=f"cashvane_test_{uuid4().hex}",
        drop_database=True,
        worker_count=WORKER_COUNT,
        environment={"REDIS_URL": redis_server.url, "SYNC_RETRY_DELAY_SECONDS": "0.1"},
    )
    with run_stack(options) as stack:
        yield stack


@pytest.fixture
def create_stack_owner(stack):
    with ExitStack() as clients, FakeBankClient(stack.bank_url) as bank:

        def create_stack_owner():
            api = clients.enter_context(sign_in(stack.api_url, f"{uuid4().hex}@example.com"))
            return StackOwner(api, bank)

        yield create_stack_owner
    stack.raise_if_any_exited()


@pytest.fixture
def stack_owner(create_stack_owner):
    return create_stack_owner()


@contextmanager
def block_sync_before_commit(stack, stack_owner):
    """Start a sync that writes its rows and then waits for the yielded connection's row locks."""
    stack_owner.start_blocked_sync()
    with psycopg.connect(stack.database_url) as connection:
        # A sync's last statement increments users.data_version.
        connection.execute("SELECT FROM users FOR NO KEY UPDATE")
        stack_owner.clear_bank_faults()
        wait_until(lambda: count_blocked_backends(stack.database_url), "the sync to block")
        yield connection


def create_stack_celery(stack):
    settings = Settings(
        **{
            name: stack.environment[name.upper()] for name in ("secret_key", "token_encryption_key")
        },
        database_url=stack.database_url,
        redis_url=stack.environment["REDIS_URL"],
        redis_key_prefix=stack.redis_key_prefix,
    )
    return create_celery(settings)


def test_sync_is_repeated_after_its_worker_is_killed(stack, stack_owner):
    with block_sync_before_commit(stack, stack_owner):
        for worker in stack.workers:
            worker.kill()
    assert len(stack_owner.list_transactions()) == 1

    for worker in [stack.start_worker() for _ in range(WORKER_COUNT)]:
        stack.wait_for_worker(worker)

    stack_owner.assert_sync_completes()


def test_sync_is_repeated_after_every_database_connection_is_dropped(stack, stack_owner):
    with block_sync_before_commit(stack, stack_owner) as connection:
        terminate_other_backends(connection)

    stack_owner.assert_sync_completes()


def test_duplicate_jobs_on_two_workers_read_the_bank_once(stack, create_stack_owner):
    stack_owner, other_owner = create_stack_owner(), create_stack_owner()
    stack_owner.start_blocked_sync()

    with create_stack_celery(stack) as celery:
        for _ in range(10):
            celery.send_task(JobName.SYNC_CONNECTION, [str(stack_owner.connection_id)])
    # This job is queued behind the duplicates.
    other_owner.request_refresh()
    other_owner.assert_sync_completes()
    stack_owner.clear_bank_faults()

    stack_owner.assert_sync_completes()
    assert stack_owner.login.get_status().sync_count == 2


def test_retry_runs_after_redis_is_emptied(stack_owner, redis_server):
    stack_owner.login.set_faults(Faults(failure_count=1, retry_after_seconds=1))
    stack_owner.request_refresh()
    wait_until(lambda: stack_owner.login.get_status().sync_count > 1, "the first attempt")

    redis_server.delete_all_keys()

    stack_owner.assert_sync_completes()


def test_api_works_without_redis_and_the_sync_runs_when_it_returns(stack_owner, redis_server):
    redis_server.kill()
    try:
        assert stack_owner.api.get("/health").json() == {"redis_available": False}
        stack_owner.api.get("/runway").raise_for_status()
        stack_owner.edit_note("During the outage")
        stack_owner.request_refresh()
    finally:
        redis_server.start()

    stack_owner.assert_sync_completes()


def test_worker_survives_a_redis_outage_while_it_holds_a_delayed_job(
    stack, stack_owner, redis_server
):
    with create_stack_celery(stack) as celery:
        celery.send_task(JobName.REFRESH_FORECAST, [str(uuid4())], countdown=600)
    # The queue is first in, first out, so a worker holds the delayed job once this sync ends.
    stack_owner.request_refresh()
    stack_owner.assert_sync_completes()

    redis_server.kill()
    redis_server.start()

    stack_owner.request_refresh()
    stack_owner.assert_sync_completes()
    stack.raise_if_any_exited()


def test_websocket_asks_for_a_reconnection_when_redis_stops(stack, stack_owner, redis_server):
    token = stack_owner.api.headers["Authorization"].removeprefix("Bearer ")
    with connect_to_events(stack.api_url) as websocket:
        websocket.send(json.dumps({"token": token}))
        websocket.recv(timeout=60)
        redis_server.kill()
        try:
            with pytest.raises(ConnectionClosed) as closure:
                list(iter(lambda: websocket.recv(timeout=60), None))
        finally:
            redis_server.start()

    assert closure.value.rcvd.code == 1013


def test_sync_is_repeated_after_a_bank_request_times_out(stack_owner):
    stack_owner.start_blocked_sync()
    wait_until(lambda: stack_owner.login.get_status().sync_count > 2, "the second attempt")

    stack_owner.clear_bank_faults()

    stack_owner.assert_sync_completes()


def test_malformed_replies_end_in_an_error_that_refresh_repairs(stack_owner):
    stack_owner.login.set_faults(Faults(malformed=True))
    stack_owner.request_refresh()
    assert wait_for_syncs(stack_owner.api).connections[0].status == ConnectionStatus.ERROR

    stack_owner.clear_bank_faults()
    stack_owner.request_refresh()

    stack_owner.assert_sync_completes()


@pytest.mark.parametrize("path", ["/connections/{connection_id}", "/account"])
def test_deletion_during_a_sync_write_leaves_no_rows_and_no_consent(stack, stack_owner, path):
    [account] = get_accounts(stack_owner.api).connections[0].accounts
    url = path.format(connection_id=stack_owner.connection_id)

    with ThreadPoolExecutor() as executor, block_sync_before_commit(stack, stack_owner):
        deletion = executor.submit(stack_owner.api.delete, url)
        wait_until(lambda: count_blocked_backends(stack.database_url) > 1, "the deletion to block")

    deletion.result().raise_for_status()
    wait_until(lambda: stack_owner.login.get_status().active_consent_count == 0, "the revocation")
    with psycopg.connect(stack.database_url) as connection:
        rows = connection.execute("SELECT FROM transactions WHERE account_id = %s", [account.id])
        assert rows.rowcount == 0
