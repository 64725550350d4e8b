from tests.statements.reading import create_ofx
from tests.statements.uploading import (
    create_csv,
    import_file,
    import_new_account,
    list_imported_accounts,
)

WITH_BALANCE = "Date,Description,Amount,Balance"


def get_balance_and_data_end(owner):
    (account,) = list_imported_accounts(owner)
    return account["current_balance"], account["data_end_date"]


def test_newer_statement_replaces_the_balance(owner):
    account_id = import_new_account(owner, create_csv("2026-03-20,A,-1.00"))

    import_file(owner, create_csv("2026-04-20,B,-1.00,700.00", header=WITH_BALANCE), account_id)

    assert get_balance_and_data_end(owner) == ("700.00", "2026-04-20")


def test_older_statement_keeps_the_balance_and_the_data_end(owner):
    account_id = import_new_account(owner, create_csv("2026-03-20,A,-1.00"))

    import_file(owner, create_csv("2026-02-20,B,-1.00,700.00", header=WITH_BALANCE), account_id)

    assert get_balance_and_data_end(owner) == ("1000.00", "2026-03-20")


def test_newer_statement_without_a_balance_adds_only_its_later_rows(owner):
    account_id = import_new_account(owner, create_csv("2026-03-20,A,-1.00"))
    rows = ["2026-03-01,Older,-7.00", "2026-03-20,A,-1.00", "2026-04-02,Newer,-50.00"]

    import_file(owner, create_csv(*rows), account_id)

    assert get_balance_and_data_end(owner) == ("950.00", "2026-04-02")


def test_month_that_is_imported_late_is_added_to_the_balance(owner):
    account_id = import_new_account(owner, create_csv("2026-01-20,A,-1.00"))

    import_file(owner, create_csv("2026-03-20,B,-30.00"), account_id)
    import_file(owner, create_csv("2026-02-20,C,-200.00"), account_id)

    assert get_balance_and_data_end(owner) == ("770.00", "2026-03-20")


def test_later_charges_increase_what_a_card_owes(owner):
    header = "Date,Description,Debit,Credit"
    first = create_csv("2026-03-20,A,1.00,", header=header)
    account_id = import_new_account(owner, first, account_type="credit")

    import_file(owner, create_csv("2026-04-02,B,50.00,", header=header), account_id)

    assert get_balance_and_data_end(owner)[0] == "1050.00"


def test_earlier_export_of_the_same_day_keeps_the_later_balance(owner):
    morning, evening = "2026-03-20,A,-1.00,99.00", "2026-03-20,B,-9.00,90.00"
    full_day = create_csv(morning, evening, header=WITH_BALANCE)
    account_id = import_new_account(owner, full_day, balance=None)

    import_file(owner, create_csv(morning, header=WITH_BALANCE), account_id)

    assert get_balance_and_data_end(owner)[0] == "90.00"


def test_rows_before_the_date_of_an_ofx_balance_are_already_in_it(owner):
    trailer = "<LEDGERBAL><BALAMT>500.00<DTASOF>20260601</LEDGERBAL>"
    first = create_ofx(["<DTPOSTED>20260320<TRNAMT>-1.00"], trailer=trailer)
    account_id = import_new_account(owner, first, balance=None)

    import_file(owner, create_csv("2026-04-02,B,-50.00"), account_id)

    assert get_balance_and_data_end(owner) == ("500.00", "2026-04-02")


def test_balance_given_by_the_owner_overrides_the_calculated_one(owner):
    account_id = import_new_account(owner, create_csv("2026-03-20,A,-1.00"))

    import_file(owner, create_csv("2026-04-02,B,-50.00"), account_id, balance="12.34")

    assert get_balance_and_data_end(owner)[0] == "12.34"


def test_data_never_ends_after_today(owner):
    import_new_account(owner, create_csv("2026-12-20,A,-1.00"))

    assert get_balance_and_data_end(owner)[1] == "2026-06-15"


def test_future_row_does_not_extend_the_data(owner):
    import_new_account(owner, create_csv("2026-03-20,A,-1.00", "2026-12-20,B,-1.00"))

    assert get_balance_and_data_end(owner)[1] == "2026-03-20"


def test_future_row_is_added_to_the_balance_once(owner):
    account_id = import_new_account(owner, create_csv("2026-03-20,A,-1.00"))
    content = create_csv("2026-12-20,B,-50.00")

    import_file(owner, content, account_id)
    import_file(owner, content, account_id)

    assert get_balance_and_data_end(owner)[0] == "950.00"
