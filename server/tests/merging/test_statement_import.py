"""A statement of an account that is already connected."""

from uuid import uuid4

import pytest

from tests.fixtures.sync import build_checking
from tests.merging.histories import (
    ALL_ROWS,
    BANK_ROWS,
    FILE_ROWS,
    OLD_ROWS,
    SHARED_ROW,
    create_fares,
    create_feed,
    create_purchases,
    format_csv,
    get_connected_account,
    list_row_amounts,
    list_stored_amounts,
)
from tests.statements.uploading import (
    import_file,
    import_new_account,
    list_imported_accounts,
    preview_file,
    upload_file,
)

OTHER_ACCOUNT_FILE = format_csv(create_purchases("2026-03-01", "2026-03-31", base_amount=50))


@pytest.fixture
def account_id(owner, bank):
    bank.connect()
    return get_connected_account(owner)["id"]


def test_preview_of_a_new_account_recognizes_the_connected_one(owner, account_id):
    summary = preview_file(owner, format_csv(FILE_ROWS), account_type="checking")

    assert summary["connected_account_name"] == "Business Checking"
    assert (summary["new_count"], summary["duplicate_count"]) == (59, 61)
    assert (summary["balance"], summary["balance_source"]) == ("10000.00", "unchanged")
    assert (summary["warnings"], summary["overlapping_account_name"]) == ([], None)


def test_request_for_a_new_account_adds_only_the_older_rows(owner, account_id):
    result_id = import_new_account(owner, format_csv(FILE_ROWS), new_account_id=str(uuid4()))

    assert (result_id, list_imported_accounts(owner)) == (account_id, [])
    assert list_stored_amounts(owner) == list_row_amounts(ALL_ROWS)


def test_balance_in_the_request_does_not_replace_the_banks(owner, account_id):
    import_new_account(owner, format_csv(FILE_ROWS), balance="55")

    assert owner.get_json("/home")["cash"]["amount"] == "10000.00"


def test_recognized_statement_needs_no_name_or_balance(owner, account_id):
    response = upload_file(owner, "import", format_csv(FILE_ROWS), account_type="checking")

    assert response.json() == {
        "account_id": account_id,
        "account_name": "Business Checking",
        "imported_count": 59,
        "duplicate_count": 61,
        "data_end_date": "2026-06-15",
    }


def test_repeated_import_adds_nothing(owner, account_id):
    for _ in range(2):
        import_new_account(owner, format_csv(FILE_ROWS))

    assert list_stored_amounts(owner) == list_row_amounts(ALL_ROWS)
    assert get_connected_account(owner)["imported_row_count"] == len(FILE_ROWS)


def test_statement_of_a_merged_account_adds_nothing(owner, merged_bank):
    result = import_file(owner, format_csv(FILE_ROWS), get_connected_account(owner)["id"])

    assert result["imported_count"] == 0


def test_statement_that_ends_before_the_bank_dates_its_rows_adds_nothing(
    owner, imported_account_id, connect_bank
):
    feed = create_feed(create_purchases("2026-02-27", "2026-06-10"), delay_days=2)
    connect_bank(build_checking(*feed))

    result = import_file(owner, format_csv(OLD_ROWS), get_connected_account(owner)["id"])

    assert result["imported_count"] == 0


def test_repeated_statement_adds_nothing_after_the_bank_amended_a_row(owner, merged_bank):
    (transaction,) = create_feed([SHARED_ROW])
    transaction.amount -= 5
    merged_bank.login.put_transactions("checking", [transaction])
    merged_bank.reconnect()

    result = import_file(owner, format_csv(FILE_ROWS), get_connected_account(owner)["id"])

    assert result["imported_count"] == 0


def test_second_identical_purchase_in_a_later_statement_is_added(owner, merged_bank):
    content = format_csv([*FILE_ROWS, SHARED_ROW])

    assert import_file(owner, content, get_connected_account(owner)["id"])["imported_count"] == 1


def test_statement_of_another_account_gets_its_own(owner, account_id):
    assert import_new_account(owner, OTHER_ACCOUNT_FILE) != account_id


def test_owner_can_choose_the_connected_account_without_an_overlap(owner, account_id):
    import_file(owner, format_csv(OLD_ROWS), account_id)

    assert list_stored_amounts(owner) == list_row_amounts(ALL_ROWS)
    assert get_connected_account(owner)["transaction_count"] == len(ALL_ROWS)


def test_daily_fares_on_both_sides_of_a_boundary_are_all_kept(owner, connect_bank):
    connect_bank(build_checking(*create_feed(create_fares("2026-03-01", "2026-03-31"))))
    account_id = get_connected_account(owner)["id"]

    for period in [("2026-01-01", "2026-01-31"), ("2026-02-01", "2026-02-28")]:
        import_file(owner, format_csv(create_fares(*period)), account_id)

    assert get_connected_account(owner)["transaction_count"] == 31 + 28 + 31


def test_preview_warns_of_a_statement_that_contradicts_the_bank(owner, account_id):
    summary = preview_file(owner, OTHER_ACCOUNT_FILE, account_id=account_id)

    assert summary["warnings"] == ["different_transactions"]


def test_statement_that_contradicts_the_bank_is_refused(owner, account_id):
    response = upload_file(owner, "import", OTHER_ACCOUNT_FILE, account_id=account_id)

    assert (response.status_code, response.json()["code"]) == (409, "account_transactions_differ")
    assert list_stored_amounts(owner) == list_row_amounts(BANK_ROWS)


def test_preview_warns_of_a_month_missing_before_the_banks_rows(owner, account_id):
    content = format_csv(create_purchases("2026-01-01", "2026-01-31"))

    assert preview_file(owner, content, account_id=account_id)["warnings"] == ["missing_month"]


def test_newer_statement_that_overlaps_the_bank_merges_its_imported_account(owner, account_id):
    imported_id = import_new_account(owner, format_csv(OLD_ROWS))
    content = format_csv(create_purchases("2026-02-20", "2026-03-31"))

    summary = preview_file(owner, content, account_id=imported_id)
    import_file(owner, content, imported_id)

    assert (summary["connected_account_name"], summary["new_count"]) == ("Business Checking", 0)
    assert list_imported_accounts(owner) == []
    assert list_stored_amounts(owner) == list_row_amounts(ALL_ROWS)
