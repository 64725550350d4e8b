from datetime import timedelta

import pytest
from structlog.testing import capture_logs

from cashvane.jobs import JobName
from cashvane.sync import storage
from dev.fake_bank.schemas import Faults
from tests.fixtures.sync import build_checking, build_transaction


@pytest.fixture
def bank(connect_bank):
    return connect_bank(build_checking(build_transaction("p1", pending=True)))


@pytest.fixture
def run_retries(worker, clock):
    def run_retries(count):
        for _ in range(count):
            clock.advance(minutes=1)
            worker.run_scheduler()

    return run_retries


@pytest.fixture
def failing_ingestion(monkeypatch):
    """Make each sync fail after it has written its rows, with row values in the message."""
    ingest_transactions = storage.ingest_transactions

    def ingest_and_fail(*arguments):
        ingest_transactions(*arguments)
        raise ValueError(repr(arguments))

    monkeypatch.setattr(storage, "ingest_transactions", ingest_and_fail)


def test_reauthentication_error_sets_needs_reauth_and_keeps_the_rows(bank):
    bank.expire_consent()

    assert bank.get_status() == "needs_reauth"
    assert bank.load_rows().keys() == {"p1"}


def test_transient_error_is_retried_three_times_then_sets_error(bank, run_retries):
    previous_count = bank.login.get_status().sync_count
    bank.login.set_faults(Faults(outage=True))

    bank.sync()
    run_retries(5)

    assert bank.login.get_status().sync_count - previous_count == 4
    assert bank.get_status() == "error"


def test_retry_delay_doubles(bank, worker, clock):
    bank.login.set_faults(Faults(outage=True))
    bank.sync()

    delays = []
    for _ in range(3):
        next_sync_at = bank.load_connection().next_sync_at
        delays.append(round((next_sync_at - clock.now).total_seconds()))
        clock.now = next_sync_at
        worker.run_scheduler()

    assert delays == [2, 4, 8]


def test_failed_attempt_enqueues_its_retry(bank, worker):
    bank.login.set_faults(Faults(outage=True))
    bank.request_refresh()
    [(name, arguments)] = worker.take_jobs()

    worker.celery.tasks[name](*arguments)

    assert worker.take_jobs() == [(JobName.SYNC_CONNECTION, [bank.connection_id])]


def test_last_retry_can_succeed(bank, run_retries):
    bank.login.set_faults(Faults(failure_count=3))

    bank.sync()
    run_retries(3)

    assert bank.get_status() == "active"


def test_retry_waits_as_long_as_the_bank_asks(bank, clock):
    bank.login.set_faults(Faults(outage=True, retry_after_seconds=120))

    bank.sync()

    assert round((bank.load_connection().next_sync_at - clock.now).total_seconds()) == 120


def test_long_retry_after_shows_error_instead_of_syncing(bank, clock):
    bank.login.set_faults(Faults(outage=True, retry_after_seconds=3600))

    bank.sync()

    assert bank.get_status() == "error"
    assert bank.load_connection().next_sync_at - clock.now > timedelta(hours=1)


def test_failed_first_sync_ends_in_error(create_bank, worker, run_retries):
    bank = create_bank()
    bank.create_connection()
    bank.login.set_faults(Faults(outage=True))

    worker.run_jobs()
    run_retries(3)

    assert bank.get_status() == "error"


def test_institution_removed_from_the_configuration_sets_error_at_once(bank, runtime):
    runtime.bank_links = {}

    bank.sync()

    assert bank.get_status() == "error"


def test_refresh_repairs_a_connection_in_error(bank, run_retries):
    bank.login.set_faults(Faults(outage=True))
    bank.sync()
    run_retries(3)
    bank.login.set_faults(Faults())

    bank.sync()

    assert bank.get_status() == "active"


@pytest.mark.parametrize(
    "faults", [Faults(malformed=True), Faults(page_size=1, fail_at_page=2)], ids=["JSON", "page"]
)
def test_failed_read_changes_no_row(bank, faults):
    bank.login.post_transaction("checking", "p1", build_transaction("t1"))
    bank.login.put_transactions("checking", [build_transaction("t2", "-20")])
    bank.login.set_faults(faults)

    bank.sync()

    assert bank.load_rows().keys() == {"p1"}


def test_partial_reply_stores_its_rows_and_deletes_none(bank):
    older_rows = [build_transaction(f"t{day}", "-1", f"2026-06-0{day}") for day in (1, 2)]
    bank.login.drop_transactions("checking", ["p1"])
    bank.login.put_transactions("checking", older_rows)
    bank.login.set_faults(Faults(partial=True))

    bank.sync()

    assert bank.load_rows().keys() == {"p1", "t1"}


def test_partial_reply_is_not_a_successful_sync(bank, clock):
    last_synced_at = bank.get_summary()["last_synced_at"]
    clock.advance(days=1)
    bank.login.set_faults(Faults(partial=True))

    bank.sync()

    summary = bank.get_summary()
    assert (summary["status"], summary["last_synced_at"]) == ("syncing", last_synced_at)


def test_retry_after_a_partial_first_sync_reads_the_whole_history(create_bank, run_retries):
    rows = [build_transaction(f"t{month}", posted_date=f"2025-0{month}-10") for month in (1, 2)]
    bank = create_bank(build_checking(*rows))
    bank.login.set_faults(Faults(partial=True))
    bank.connect()
    bank.login.set_faults(Faults())

    run_retries(1)

    assert bank.load_rows().keys() == {"t1", "t2"}


def test_rotated_refresh_token_survives_a_failed_sync(bank, run_retries):
    bank.login.expire_access_tokens()
    bank.login.set_faults(Faults(malformed=True))
    bank.sync()
    bank.login.expire_access_tokens()
    bank.login.set_faults(Faults())

    run_retries(1)

    assert bank.login.get_status().refresh_count == 2
    assert bank.get_status() == "active"


def test_failed_write_commits_neither_rows_nor_cursor(bank, failing_ingestion, clock):
    cursor = bank.load_connection().sync_cursor
    clock.advance(days=1)
    bank.login.put_transactions("checking", [build_transaction("t1", "-20")])

    bank.sync()

    assert bank.load_rows().keys() == {"p1"}
    assert bank.load_connection().sync_cursor == cursor


def test_attempts_that_end_without_a_result_lead_to_error(bank, failing_ingestion, run_retries):
    bank.sync()

    run_retries(4)

    assert bank.get_status() == "error"


def test_logs_hold_no_financial_content(bank, failing_ingestion):
    bank.login.put_transactions("checking", [build_transaction("t1", "-4321.09", text="PAYEE")])

    with capture_logs() as events:
        bank.sync()

    assert "job_failed" in str(events)
    assert "PAYEE" not in str(events)
    assert "4321.09" not in str(events)
