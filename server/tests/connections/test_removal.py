from cashvane.connections import revocations
from cashvane.connections.models import PendingRevocation
from dev.fake_bank.schemas import Faults
from tests.fixtures.sync import build_checking, build_transaction, load_table


def test_removal_deletes_the_accounts_and_transactions(owner, connect_bank):
    bank = connect_bank(build_checking(build_transaction("t1")))

    bank.remove()

    assert owner.get_json("/accounts") == {"connections": [], "imported_accounts": []}
    assert bank.load_rows() == {}


def test_removal_keeps_the_rows_of_other_connections(connect_bank):
    removed = connect_bank(build_checking(build_transaction("t1")))
    kept = connect_bank(build_checking(build_transaction("t2")), institution_id="second-bank")

    removed.remove()

    assert kept.load_rows().keys() == {"t2"}


def test_removing_another_users_connection_is_not_found(connect_bank, other_owner):
    bank = connect_bank()

    assert other_owner.delete(f"/connections/{bank.connection_id}").status_code == 404
    assert bank.get_status() == "active"


def test_removal_revokes_the_consent(connect_bank, worker, runtime):
    bank = connect_bank()

    bank.remove()
    worker.run_jobs()

    assert bank.login.get_status().active_consent_count == 0
    assert load_table(runtime, PendingRevocation) == []


def test_account_deletion_revokes_every_consent(owner, connect_bank, worker):
    banks = [connect_bank(), connect_bank(institution_id="second-bank")]

    owner.delete("/account").raise_for_status()
    worker.run_jobs()

    assert [bank.login.get_status().active_consent_count for bank in banks] == [0, 0]


def test_revocation_is_retried_after_an_outage(connect_bank, worker, clock):
    bank = connect_bank()
    bank.login.set_faults(Faults(outage=True))
    bank.remove()
    worker.run_jobs()
    bank.login.set_faults(Faults())

    worker.run_scheduler()
    count_before_retry = bank.login.get_status().active_consent_count
    clock.advance(minutes=1)
    worker.run_scheduler()

    assert count_before_retry == 1
    assert bank.login.get_status().active_consent_count == 0


def test_revocation_is_abandoned_after_the_last_attempt(
    connect_bank, worker, runtime, clock, monkeypatch
):
    monkeypatch.setattr(revocations, "MAX_ATTEMPT_COUNT", 1)
    bank = connect_bank()
    bank.login.set_faults(Faults(outage=True))
    bank.remove()
    worker.run_jobs()

    clock.advance(minutes=1)
    worker.run_scheduler()

    assert load_table(runtime, PendingRevocation) == []
