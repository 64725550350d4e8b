from cashvane.connections.models import PendingRevocation
from cashvane.tables import metadata
from dev.fake_bank.schemas import Faults
from tests.fixtures.dataset import list_nonempty_tables
from tests.security.examples import send_example
from tests.security.operations import PRIVATE_OPERATIONS


def test_dataset_has_a_row_in_every_table_that_holds_user_data(dataset, runtime):
    expected_tables = metadata.tables.keys() - {PendingRevocation.__tablename__}

    assert list_nonempty_tables(runtime) == expected_tables


def test_deletion_empties_every_table(dataset, runtime, worker):
    dataset.owner.delete("/account").raise_for_status()
    worker.run_jobs()

    assert list_nonempty_tables(runtime) == set()


def test_deletion_removes_the_cached_reports(dataset, runtime):
    for operation in PRIVATE_OPERATIONS:
        if operation.method == "GET":
            send_example(operation, dataset).raise_for_status()
    key_pattern = f"{runtime.settings.redis_key_prefix}*{dataset.owner.id}*"
    assert list(runtime.redis.scan_iter(key_pattern, count=1000))

    dataset.owner.delete("/account").raise_for_status()

    assert list(runtime.redis.scan_iter(key_pattern, count=1000)) == []


def test_deletion_during_a_bank_outage_revokes_every_link_afterwards(
    owner, connect_bank, worker, clock
):
    logins = [connect_bank(institution_id=name).login for name in ("fake-bank", "second-bank")]
    for login in logins:
        login.set_faults(Faults(outage=True))
    owner.delete("/account").raise_for_status()
    worker.run_jobs()

    for login in logins:
        login.set_faults(Faults())
    clock.advance(minutes=2)
    worker.run_scheduler()

    assert [login.get_status().active_consent_count for login in logins] == [0, 0]
