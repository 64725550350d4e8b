"""Removing a connection keeps what came from statements."""

from decimal import Decimal

import pytest

from tests.fixtures.sync import build_card, build_checking
from tests.merging.histories import (
    ALL_ROWS,
    BANK_ROWS,
    FILE_ROWS,
    SHARED_ROW,
    create_feed,
    create_purchases,
    create_row,
    format_csv,
    get_connected_account,
    get_transaction,
    list_row_amounts,
    list_stored_amounts,
)
from tests.statements.uploading import import_file, import_new_account, list_imported_accounts

SPEND_AFTER_STATEMENTS = -sum(row.amount for row in ALL_ROWS[len(FILE_ROWS) :])


def test_rows_of_a_merged_account_stay(owner, merged_bank):
    merged_bank.remove()

    assert list_stored_amounts(owner) == list_row_amounts(FILE_ROWS)
    assert list_imported_accounts(owner)[0]["data_end_date"] == "2026-04-30"


def test_rows_of_a_statement_imported_after_the_link_stay(owner, bank):
    bank.connect()
    import_new_account(owner, format_csv(FILE_ROWS))

    bank.remove()

    assert list_stored_amounts(owner) == list_row_amounts(FILE_ROWS)


def test_row_stays_after_its_edited_pending_version_replaced_it(owner, connect_bank):
    *older_rows, posted = create_feed(BANK_ROWS)
    pending = posted.model_copy(update={"reference": "hold", "pending": True})
    bank = connect_bank(build_checking(*older_rows, pending, posted))
    bank.edit_row("hold", note="Kept")
    import_new_account(owner, format_csv(BANK_ROWS))
    bank.login.drop_transactions("checking", ["hold"])
    bank.sync()

    bank.remove()

    assert get_transaction(owner, BANK_ROWS[-1])["note"] == "Kept"


def test_edits_stay(owner, merged_bank):
    owner.edit_transaction(get_transaction(owner, SHARED_ROW)["id"], note="Kept")

    merged_bank.remove()

    assert get_transaction(owner, SHARED_ROW)["note"] == "Kept"


@pytest.mark.parametrize(("build_account", "sign"), [(build_checking, 1), (build_card, -1)])
def test_balance_returns_to_the_end_of_the_statements(owner, connect_bank, build_account, sign):
    bank = connect_bank(build_account(*create_feed(BANK_ROWS), balance=5000))
    payment = create_row("2026-01-01", "100.00", "Payment thank you")
    import_file(owner, format_csv([payment, *FILE_ROWS]), get_connected_account(owner)["id"])

    bank.remove()

    balance = Decimal(list_imported_accounts(owner)[0]["current_balance"])
    assert balance == 5000 + sign * SPEND_AFTER_STATEMENTS


def test_balance_includes_statement_rows_that_are_newer_than_the_banks(owner, connect_bank):
    bank = connect_bank(build_checking(*create_feed(BANK_ROWS[:-1])))
    import_new_account(owner, format_csv(BANK_ROWS))

    bank.remove()

    balance = Decimal(list_imported_accounts(owner)[0]["current_balance"])
    assert balance == 10_000 + BANK_ROWS[-1].amount


def test_overlapping_statement_afterwards_adds_only_its_new_rows(
    owner, imported_account_id, connect_bank
):
    connect_bank(build_checking(*create_feed(BANK_ROWS[:-2], delay_days=2))).remove()
    content = format_csv(create_purchases("2026-04-01", "2026-05-31"))

    result = import_file(owner, content, list_imported_accounts(owner)[0]["id"])

    assert result["imported_count"] == 31


def test_newer_statement_reopens_an_account_that_the_bank_closed(owner, merged_bank):
    merged_bank.login.update_account("checking", closed=True)
    merged_bank.sync()
    merged_bank.remove()

    import_file(owner, format_csv(ALL_ROWS), list_imported_accounts(owner)[0]["id"])

    assert owner.get_json("/home")["cash"]["amount"] == "10000.00"


def test_linking_again_merges_again(owner, imported_account_id, bank):
    row_id = get_transaction(owner, SHARED_ROW)["id"]
    bank.connect()
    bank.remove()

    bank.connect()
    owner.edit_transaction(row_id, note="Queued before both links").raise_for_status()

    assert list_stored_amounts(owner) == list_row_amounts(ALL_ROWS)
    assert get_transaction(owner, SHARED_ROW)["note"] == "Queued before both links"
