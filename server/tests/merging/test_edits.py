"""The owner's edits survive a merge, whichever copy of a row they were made on."""

from uuid import uuid4

import pytest

from tests.fixtures.sync import build_checking
from tests.merging.histories import (
    ALL_ROWS,
    BANK_ROWS,
    FILE_ROWS,
    OLD_ROWS,
    SHARED_ROW,
    create_feed,
    create_row,
    find_transactions,
    format_csv,
    get_transaction,
)
from tests.statements.uploading import import_new_account


def edit_row(owner, transaction, **fields):
    owner.edit_transaction(transaction["id"], **fields).raise_for_status()


@pytest.fixture
def copies(owner, imported_account_id, unmerged_bank):
    """The file's and the bank's copy of SHARED_ROW."""
    rows = find_transactions(owner, SHARED_ROW)
    return sorted(rows, key=lambda row: row["account_id"] != imported_account_id)


@pytest.mark.parametrize("row", [SHARED_ROW, OLD_ROWS[0]], ids=["shared", "older"])
def test_edits_of_an_imported_row_are_kept(owner, imported_account_id, bank, row):
    fields = {
        "category_id": owner.get_category_id("rent"),
        "note": "Deposit",
        "review_state": "reviewed",
        "is_one_time": True,
        "is_transfer": True,
    }
    edit_row(owner, get_transaction(owner, row), **fields)

    bank.connect()
    bank.sync()

    assert get_transaction(owner, row).items() >= fields.items()


@pytest.mark.parametrize("order", [1, -1], ids=["bank_last", "file_last"])
def test_later_category_of_the_two_copies_wins(owner, unmerged_bank, copies, order):
    for copy, key in zip(copies[::order], ["rent", "travel"], strict=True):
        edit_row(owner, copy, category_id=owner.get_category_id(key))

    unmerged_bank.sync()

    assert get_transaction(owner, SHARED_ROW)["category_id"] == owner.get_category_id("travel")


def test_chosen_category_outranks_a_later_review(owner, unmerged_bank, copies):
    edit_row(owner, copies[0], category_id=owner.get_category_id("rent"))
    edit_row(owner, copies[1], review_state="reviewed")

    unmerged_bank.sync()

    row = get_transaction(owner, SHARED_ROW)
    assert (row["category_id"], row["review_state"]) == (owner.get_category_id("rent"), "reviewed")


@pytest.mark.parametrize(("bank_note", "expected_note"), [("B", "B\nA"), ("A", "A")])
def test_notes_of_both_copies_are_kept(owner, unmerged_bank, copies, bank_note, expected_note):
    edit_row(owner, copies[0], note="A")
    edit_row(owner, copies[1], note=bank_note)

    unmerged_bank.sync()

    assert get_transaction(owner, SHARED_ROW)["note"] == expected_note


def test_accepted_suggestion_is_kept_when_the_bank_words_the_row_differently(owner, bank):
    rows = [row._replace(name="Adobe") if row == SHARED_ROW else row for row in FILE_ROWS]
    import_new_account(owner, format_csv(rows))
    edit_row(owner, get_transaction(owner, SHARED_ROW), review_state="reviewed")

    bank.connect()

    assert get_transaction(owner, SHARED_ROW)["category_id"] == owner.get_category_id("software")


def test_newer_bank_rows_learn_from_the_imported_categories(owner, imported_account_id, bank):
    for row in BANK_ROWS[:2]:
        edit_row(owner, get_transaction(owner, row), category_id=owner.get_category_id("rent"))

    bank.connect()

    assert get_transaction(owner, ALL_ROWS[-1])["category_id"] == owner.get_category_id("rent")


def test_queued_edit_of_a_merged_row_applies_to_the_remaining_row(owner, unmerged_bank, copies):
    unmerged_bank.sync()

    edit_row(owner, copies[0], note="Sent later")

    assert get_transaction(owner, SHARED_ROW)["note"] == "Sent later"


def test_queued_bulk_edit_reaches_merged_and_unmerged_rows(owner, imported_account_id, bank, clock):
    rows = [SHARED_ROW, OLD_ROWS[0]]
    edit = {
        "client_id": str(uuid4()),
        "updated_at": clock().isoformat(),
        "transaction_ids": [get_transaction(owner, row)["id"] for row in rows],
        "review_state": "reviewed",
    }
    bank.connect()

    owner.post("/transactions/edits", json=edit).raise_for_status()

    assert [get_transaction(owner, row)["review_state"] for row in rows] == ["reviewed"] * 2


def test_id_of_a_merged_row_opens_the_remaining_row(owner, unmerged_bank, copies):
    unmerged_bank.sync()

    assert owner.get_transaction(copies[0]["id"])["id"] == copies[1]["id"]


def test_id_of_a_merged_row_gives_another_user_nothing(other_owner, unmerged_bank, copies):
    unmerged_bank.sync()

    assert other_owner.edit_transaction(copies[0]["id"], note="Mine").status_code == 404


def test_undo_still_withdraws_the_rule_of_a_merged_row(owner, imported_account_id, connect_bank):
    transactions = [get_transaction(owner, row) for row in BANK_ROWS[:2]]
    for transaction in transactions:
        edit_row(owner, transaction, category_id=owner.get_category_id("rent"))
    wording = {"description": transactions[0]["description"]}
    connect_bank(
        build_checking(*(row.model_copy(update=wording) for row in create_feed(BANK_ROWS)))
    )
    assert len(owner.get_json("/rules")["items"]) == 1

    edit_row(owner, transactions[1], restore_automatic_category=True)

    assert owner.get_json("/rules")["items"] == []


@pytest.fixture
def other_side(owner, imported_account_id):
    """The row in a savings account that pairs with SHARED_ROW."""
    row = create_row(str(SHARED_ROW.posted_date), -SHARED_ROW.amount, "Transfer")
    content = format_csv([row, create_row("2026-04-11", "-1.00")])
    import_new_account(owner, content, account_name="Reserve", account_type="savings")
    return row


def test_transfer_pair_is_kept(owner, other_side, bank):
    bank.connect()

    assert get_transaction(owner, SHARED_ROW)["transfer_account_name"] == "Reserve"
    assert get_transaction(owner, other_side)["transfer_account_name"] == "Business Checking"


def test_cleared_transfer_stays_cleared(owner, other_side, bank):
    edit_row(owner, get_transaction(owner, SHARED_ROW), is_transfer=False)

    bank.connect()

    flags = [get_transaction(owner, row)["is_transfer"] for row in (SHARED_ROW, other_side)]
    assert flags == [False, False]


def test_refund_no_longer_pairs_with_the_other_copy_of_its_purchase(owner, connect_bank):
    refund = SHARED_ROW._replace(amount=-SHARED_ROW.amount)
    import_new_account(owner, format_csv([*FILE_ROWS, refund]))

    connect_bank(build_checking(*create_feed([*BANK_ROWS, refund])))

    flags = [get_transaction(owner, row)["is_transfer"] for row in (SHARED_ROW, refund)]
    assert flags == [False, False]
