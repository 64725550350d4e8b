import pytest

from tests.fixtures.sync import build_checking
from tests.merging.histories import BANK_ROWS, FILE_ROWS, create_feed, format_csv
from tests.statements.uploading import import_new_account


@pytest.fixture
def imported_account_id(owner):
    return import_new_account(owner, format_csv(FILE_ROWS))


@pytest.fixture
def bank(create_bank):
    """The login of the same account, not linked yet."""
    return create_bank(build_checking(*create_feed(BANK_ROWS)))


@pytest.fixture
def merged_bank(imported_account_id, bank):
    bank.connect()
    return bank


@pytest.fixture
def unmerged_bank(imported_account_id, bank, monkeypatch):
    """Linked beside the imported account, as release 1.0.0 left it."""
    with monkeypatch.context() as patch:
        patch.setattr("cashvane.sync.storage.merge_after_sync", lambda *arguments: None)
        bank.connect()
    return bank
