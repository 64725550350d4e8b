"""Each test sends a request that is authenticated before a deletion and completes after it."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from cashvane.accounts.service import delete_imported_account
from cashvane.auth.models import User
from cashvane.connections.service import delete_connection
from cashvane.profiles.service import delete_user
from cashvane.unit_of_work import open_session
from dev.processes import wait_until
from tests.faults.backends import count_blocked_backends
from tests.fixtures.dataset import list_nonempty_tables
from tests.security.examples import send_example
from tests.security.operations import OPERATIONS, PRIVATE_OPERATIONS, parametrize_operations

OPERATIONS_BY_ID = {operation.id: operation for operation in OPERATIONS}


def send_during_deletion(delete_rows, operation, dataset, **overrides):
    """Commit `delete_rows(session)` only once the request has finished or waits for its locks."""
    runtime = dataset.owner.runtime
    with ThreadPoolExecutor() as executor, open_session(runtime) as session:
        delete_rows(session)
        future = executor.submit(send_example, operation, dataset, **overrides)
        wait_until(
            lambda: future.done() or count_blocked_backends(runtime.settings.database_url),
            "the request to finish or block",
        )
    return future.result()


@parametrize_operations([item for item in PRIVATE_OPERATIONS if item.method != "GET"])
def test_write_during_user_deletion_leaves_no_rows(dataset, runtime, worker, operation):
    def delete_rows(session):
        delete_user(session, runtime, session.get_one(User, dataset.owner.id))

    response = send_during_deletion(delete_rows, operation, dataset)
    worker.run_jobs()

    assert response.status_code < 500
    assert list_nonempty_tables(runtime) == set()


@pytest.mark.parametrize("operation_id", ["edit_transaction", "edit_transactions"])
def test_edit_during_connection_deletion_is_not_found(dataset, runtime, operation_id):
    def delete_rows(session):
        delete_connection(session, runtime, dataset.owner.id, UUID(dataset.bank.connection_id))

    response = send_during_deletion(delete_rows, OPERATIONS_BY_ID[operation_id], dataset)

    assert response.status_code == 404


def test_import_during_account_deletion_is_not_found(dataset):
    account_id = dataset.references["account_id"]

    def delete_rows(session):
        delete_imported_account(session, dataset.owner.id, UUID(account_id))

    operation = OPERATIONS_BY_ID["import_statement"]
    response = send_during_deletion(delete_rows, operation, dataset, account_id=account_id)

    assert response.status_code == 404
