"""Each test acts while a sync is waiting for the bank."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import UUID

import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from cashvane.accounts.models import Account
from cashvane.bank_link.interface import TransientBankError
from cashvane.sync.job import sync_connection
from cashvane.transactions.models import Transaction
from dev.fake_bank.schemas import Faults
from dev.processes import wait_until
from tests.fixtures.sync import build_card, build_checking, build_transaction, load_table


@pytest.fixture
def bank(connect_bank):
    bank = connect_bank(build_checking(build_transaction("t1")))
    bank.login.put_transactions("checking", [build_transaction("t2", "-20")])
    return bank


@contextmanager
def block_sync(bank):
    """Start a sync that the bank blocks until the end of the `with` statement."""
    bank.login.set_faults(Faults(hang=True))
    bank.request_refresh()
    bank.worker.take_jobs()
    with ThreadPoolExecutor() as executor:
        future = executor.submit(sync_connection, bank.owner.runtime, UUID(bank.connection_id))
        try:
            wait_until(lambda: bank.login.get_status().hanging_request_count > 0, "the request")
            yield
        finally:
            bank.login.set_faults(Faults())
        future.result()


@pytest.fixture
def run_before_next_read(bank_links, monkeypatch):
    """Call `action` once, after the next attempt has started and before its first request."""

    def run_before_next_read(action):
        bank_link = bank_links["fake-bank"]

        def run_action_and_read(*arguments, **options):
            monkeypatch.undo()
            action()
            return bank_link.sync_transactions(*arguments, **options)

        monkeypatch.setattr(bank_link, "sync_transactions", run_action_and_read)

    return run_before_next_read


def test_second_worker_does_not_sync_the_same_connection(bank, worker, clock):
    with block_sync(bank):
        clock.advance(minutes=1)
        worker.run_scheduler()

    assert bank.login.get_status().sync_count == 2
    assert bank.load_rows().keys() == {"t1", "t2"}


def test_owner_can_edit_during_a_sync(bank):
    with block_sync(bank):
        bank.edit_row("t1", note="kept")

    assert bank.load_rows()["t1"].note == "kept"


def test_connection_removed_during_a_sync_stays_removed(owner, bank):
    with block_sync(bank):
        bank.remove()

    assert owner.get_json("/accounts")["connections"] == []
    assert bank.load_rows() == {}


def test_user_deleted_during_a_sync_leaves_no_rows(owner, bank, runtime):
    with block_sync(bank):
        owner.delete("/account").raise_for_status()

    assert load_table(runtime, Account) == load_table(runtime, Transaction) == []


def test_token_rotated_after_removal_is_revoked(bank, runtime, worker, run_before_next_read):
    bank.login.expire_access_tokens()
    run_before_next_read(bank.remove)
    bank.request_refresh()
    worker.take_jobs()

    sync_connection(runtime, UUID(bank.connection_id))

    assert [name for name, _ in worker.take_jobs()] == ["revoke_link", "revoke_link"]


def test_result_of_a_sync_is_discarded_after_a_new_link(bank, run_before_next_read, runtime):
    def link_again_and_add_row():
        sync_connection(runtime, UUID(bank.create_connection()["id"]))
        bank.login.put_transactions("checking", [build_transaction("t3", "-30")])

    run_before_next_read(link_again_and_add_row)

    bank.sync()

    assert bank.load_rows().keys() == {"t1", "t2"}


def test_failure_of_a_sync_is_discarded_after_a_new_link(bank, run_before_next_read, worker):
    def link_again_and_fail():
        bank.connect()
        raise TransientBankError("Outage.")

    run_before_next_read(link_again_and_fail)

    bank.sync()

    assert bank.get_status() == "active"


def test_sync_that_loses_its_database_connection_is_repeated(bank, runtime, worker, clock):
    terminate_lock_holder = text("""
        SELECT pg_terminate_backend(pid, 5000) FROM pg_locks JOIN pg_database ON oid = database
        WHERE locktype = 'advisory' AND datname = current_database()
    """)
    with pytest.raises(OperationalError), block_sync(bank), runtime.engine.begin() as connection:
        connection.execute(terminate_lock_holder)

    clock.advance(minutes=1)
    worker.run_scheduler()

    assert bank.get_status() == "active"
    assert bank.load_rows().keys() == {"t1", "t2"}


def test_shared_account_keeps_its_history_when_its_login_is_removed_during_a_sync(
    connect_bank, run_before_next_read, worker, clock
):
    card = build_card(build_transaction("old", posted_date="2026-01-10"))
    second = connect_bank(build_checking(reference="other", mask="5555"))
    first = connect_bank(card)
    second.login.add_account(card)
    second.sync()
    run_before_next_read(first.remove)

    second.sync()
    clock.advance(minutes=1)
    worker.run_scheduler()

    assert second.load_rows().keys() == {"old"}
