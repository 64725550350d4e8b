"""Which imported accounts a sync merges."""

from decimal import Decimal
from random import Random

import pytest
from sqlalchemy import event

from tests.fixtures.sync import build_card, build_checking
from tests.merging.histories import (
    ALL_ROWS,
    BANK_ROWS,
    FILE_ROWS,
    OLD_ROWS,
    Row,
    create_feed,
    create_purchases,
    create_row,
    format_csv,
    format_ofx,
    get_connected_account,
    list_dates,
    list_row_amounts,
    list_stored_amounts,
)
from tests.statements.uploading import import_file, import_new_account, list_imported_accounts


def create_subscriptions(*months):
    return [
        create_row(f"2026-{month:02}-{day:02}", f"-{day}9.99", f"Service {day}")
        for month in months
        for day in range(1, 16)
    ]


def test_cash_is_the_banks_balance(owner, merged_bank):
    assert owner.get_json("/home")["cash"]["amount"] == "10000.00"
    assert list_imported_accounts(owner) == []


def test_every_transaction_is_stored_once(owner, merged_bank):
    assert list_stored_amounts(owner) == list_row_amounts(ALL_ROWS)


def test_accounts_that_were_stored_apart_are_merged_by_the_next_sync(owner, unmerged_bank):
    assert owner.get_json("/home")["cash"]["amount"] == "11000.00"

    unmerged_bank.sync()

    assert owner.get_json("/home")["cash"]["amount"] == "10000.00"
    assert list_stored_amounts(owner) == list_row_amounts(ALL_ROWS)


def test_notice_names_the_merged_account_until_it_is_dismissed(owner, merged_bank):
    account = get_connected_account(owner)
    assert (account["merged_account_name"], account["imported_row_count"]) == ("Main", 120)

    owner.delete(f"/accounts/{account['id']}/merge-notice").raise_for_status()
    merged_bank.sync()

    assert "merged_account_name" not in get_connected_account(owner)


def test_file_with_purchase_dates_matches_a_feed_with_posting_dates(owner, connect_bank):
    import_new_account(owner, format_csv(FILE_ROWS))
    rows = BANK_ROWS[:-3]
    feed = [item for index in range(3) for item in create_feed(rows[index::3], index + 1)]

    connect_bank(build_checking(*feed))

    assert list_stored_amounts(owner) == list_row_amounts(OLD_ROWS + rows)


def test_row_that_the_bank_lacks_is_kept(owner, connect_bank):
    fee = create_row("2026-04-02", "-3.00", "Fee")
    import_new_account(owner, format_csv([*FILE_ROWS, fee]))

    connect_bank(build_checking(*create_feed(BANK_ROWS)))

    assert list_stored_amounts(owner) == list_row_amounts([*ALL_ROWS, fee])


def test_month_without_a_statement_is_no_evidence_against_a_match(owner, bank):
    account_id = import_new_account(owner, format_csv(create_purchases("2026-03-01", "2026-03-31")))
    import_file(owner, format_csv(create_purchases("2026-05-01", "2026-05-31")), account_id)

    bank.connect()

    assert list_stored_amounts(owner) == list_row_amounts(BANK_ROWS)


def test_two_imported_copies_of_one_account_are_both_merged(owner, imported_account_id, bank):
    import_new_account(owner, format_ofx(FILE_ROWS))

    bank.connect()

    assert list_stored_amounts(owner) == list_row_amounts(ALL_ROWS)


def test_account_imported_as_checking_merges_into_savings(owner, imported_account_id, connect_bank):
    connect_bank(build_checking(*create_feed(BANK_ROWS), type="SAVINGS"))

    assert list_imported_accounts(owner) == []


def test_equal_account_number_needs_only_a_few_rows(owner, connect_bank):
    import_new_account(owner, format_ofx(BANK_ROWS[:3]))

    connect_bank(build_checking(*create_feed(BANK_ROWS), mask="1234"))

    assert list_imported_accounts(owner) == []


@pytest.mark.parametrize(("balance", "imported_count"), [("10000.00", 0), ("10000.01", 1)])
def test_equal_balance_confirms_an_account_with_only_recurring_amounts(
    owner, connect_bank, balance, imported_count
):
    may_spend = -sum(row.amount for row in create_subscriptions(5))
    content = format_csv(create_subscriptions(3, 4))
    import_new_account(owner, content, balance=str(10_000 + may_spend))

    connect_bank(build_checking(*create_feed(create_subscriptions(3, 4, 5)), balance=balance))

    assert len(list_imported_accounts(owner)) == imported_count


def test_overlap_larger_than_the_samples_is_recognized(owner, connect_bank, monkeypatch):
    monkeypatch.setattr("cashvane.merging.recognition.FILE_SAMPLE_SIZE", 30)
    monkeypatch.setattr("cashvane.merging.recognition.BANK_SAMPLE_SIZE", 25)
    import_new_account(owner, format_csv(FILE_ROWS))

    connect_bank(build_checking(*create_feed(BANK_ROWS)))

    assert list_stored_amounts(owner) == list_row_amounts(ALL_ROWS)


@pytest.mark.parametrize(
    ("content", "account"),
    [
        pytest.param(
            format_csv(create_subscriptions(3, 4, 5)),
            build_checking(*create_feed(create_subscriptions(3, 4, 5))),
            id="only_the_same_subscriptions",
        ),
        pytest.param(
            format_csv(create_subscriptions(3)),
            build_checking(*create_feed(create_subscriptions(3, 4))),
            id="subscriptions_that_recur_only_at_the_bank",
        ),
        pytest.param(
            format_csv([*create_subscriptions(3), create_row("2026-03-07", "-81.10")]),
            build_checking(
                *create_feed([*create_subscriptions(3), create_row("2026-03-08", "-64.20")])
            ),
            id="one_month_of_subscriptions_and_different_purchases",
        ),
        pytest.param(
            format_ofx([row._replace(amount=-row.amount) for row in BANK_ROWS]),
            build_checking(*create_feed(BANK_ROWS)),
            id="both_sides_of_transfers",
        ),
        pytest.param(
            format_csv(BANK_ROWS[::3]),
            build_checking(*create_feed(BANK_ROWS)),
            id="bank_has_many_more_rows",
        ),
        pytest.param(
            format_csv(BANK_ROWS[:7]), build_checking(*create_feed(BANK_ROWS)), id="too_few_rows"
        ),
        pytest.param(
            format_csv(OLD_ROWS), build_checking(*create_feed(BANK_ROWS)), id="no_overlap"
        ),
        pytest.param(
            format_ofx(FILE_ROWS),
            build_checking(*create_feed(BANK_ROWS), mask="9999"),
            id="other_account_number",
        ),
        pytest.param(
            format_csv(FILE_ROWS),
            build_checking(*create_feed(BANK_ROWS), currency="EUR"),
            id="other_currency",
        ),
        pytest.param(format_csv(FILE_ROWS), build_card(*create_feed(BANK_ROWS)), id="card"),
    ],
)
def test_account_without_strong_evidence_is_not_merged(owner, connect_bank, content, account):
    import_new_account(owner, content)

    connect_bank(account)

    assert len(list_imported_accounts(owner)) == 1


def test_busy_accounts_whose_amounts_coincide_by_chance_are_not_merged(owner, connect_bank):
    random = Random(1)

    def create_sales(start_date):
        return [
            Row(day, Decimal(-random.randrange(100, 6000)) / 100, f"Sale {index}")
            for day in list_dates(start_date, "2026-06-15")
            for index in range(100)
        ]

    import_new_account(owner, format_csv(create_sales("2026-06-13")))

    connect_bank(build_checking(*create_feed(create_sales("2026-06-01"))))

    assert len(list_imported_accounts(owner)) == 1


def test_account_that_matches_two_connected_ones_is_not_merged(
    owner, imported_account_id, connect_bank
):
    feed = create_feed(BANK_ROWS)

    connect_bank(build_checking(*feed), build_checking(*feed, reference="second", mask="2222"))

    assert len(list_imported_accounts(owner)) == 1


def test_account_of_another_user_is_not_merged(other_owner, bank):
    import_new_account(other_owner, format_csv(FILE_ROWS))

    bank.connect()

    assert len(list_imported_accounts(other_owner)) == 1


def test_merging_adds_no_query_to_a_sync_without_statements(runtime, bank, monkeypatch):
    statements = []
    event.listen(runtime.engine, "before_cursor_execute", lambda *_: statements.append(1))

    def count_sync_statements():
        statements.clear()
        bank.sync()
        return len(statements)

    bank.connect()
    bank.sync()
    statement_count = count_sync_statements()
    monkeypatch.setattr("cashvane.sync.storage.merge_after_sync", lambda *arguments: None)

    assert count_sync_statements() == statement_count
