"""The owner states that an imported account is a connected one."""

import pytest

from tests.fixtures.sync import build_card, build_checking
from tests.merging.histories import (
    ALL_ROWS,
    BANK_ROWS,
    OLD_ROWS,
    create_purchases,
    format_csv,
    get_connected_account,
    list_row_amounts,
    list_stored_amounts,
    request_merge,
)
from tests.statements.uploading import import_new_account, list_imported_accounts


@pytest.fixture
def target_id(owner, bank):
    bank.connect()
    return get_connected_account(owner)["id"]


@pytest.mark.parametrize("rows", [OLD_ROWS, OLD_ROWS + BANK_ROWS[:2]], ids=["apart", "overlap"])
def test_merge_leaves_one_balance_and_every_row_once(owner, target_id, rows):
    account_id = import_new_account(owner, format_csv(rows))
    assert owner.get_json("/home")["cash"]["amount"] == "11000.00"

    request_merge(owner, account_id, target_id).raise_for_status()

    assert owner.get_json("/home")["cash"]["amount"] == "10000.00"
    assert list_stored_amounts(owner) == list_row_amounts(ALL_ROWS)


def test_account_whose_rows_contradict_the_bank_is_refused(owner, target_id):
    rows = create_purchases("2026-03-01", "2026-03-31", base_amount=50)

    response = request_merge(owner, import_new_account(owner, format_csv(rows)), target_id)

    assert (response.status_code, response.json()["code"]) == (409, "account_transactions_differ")
    assert len(list_imported_accounts(owner)) == 1


@pytest.mark.parametrize("account", [build_card(), build_checking(currency="EUR")])
def test_target_of_another_kind_or_currency_is_refused(
    owner, imported_account_id, connect_bank, account
):
    connect_bank(account)

    response = request_merge(owner, imported_account_id, get_connected_account(owner)["id"])

    assert (response.status_code, response.json()["code"]) == (409, "account_merge_invalid")


def test_imported_target_is_refused(owner, imported_account_id):
    response = request_merge(owner, imported_account_id, imported_account_id)

    assert (response.status_code, response.json()["code"]) == (409, "account_merge_invalid")


def test_connected_source_is_refused(owner, target_id):
    response = request_merge(owner, target_id, target_id)

    assert (response.status_code, response.json()["code"]) == (409, "account_not_imported")
