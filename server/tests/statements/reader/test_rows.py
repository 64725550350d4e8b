from datetime import date
from decimal import Decimal

import pytest

from tests.statements.reading import (
    FILES_DIRECTORY,
    create_march_file,
    read_rows,
    read_skip_reasons,
    read_statement,
)

HEADER = "Date,Description,Amount\n"
ROW = "2026-03-02,Shop,-1.00\n"


@pytest.mark.parametrize(
    ("line", "reason"),
    [
        (",Total,-1.00", "summary"),
        ("2026-03-31,Closing balance,99.00", "summary"),
        ("Pending,Shop,-2.00", "pending"),
        (",Shop,-2.00", "no_date"),
        ("soon,Shop,-2.00", "invalid_date"),
        ("2026-03-03,Shop,", "no_amount"),
        ("2026-03-03,Shop,#VALUE!", "invalid_amount"),
        ("2026-03-03,Shop,-1,850.00", "misaligned"),
        ("End of statement", "not_a_transaction"),
    ],
)
def test_line_that_is_not_a_transaction_is_skipped_with_a_reason(line, reason):
    assert read_skip_reasons(HEADER + ROW + ROW + line) == [(4, reason)]


@pytest.mark.parametrize(("status", "reason"), [("Pending", "pending"), ("DECLINED", "cancelled")])
def test_row_that_did_not_post_is_skipped(status, reason):
    content = f"Date,Payee,Amount,Status\n2026-03-02,A,-1.00,Posted\n2026-03-03,B,-2.00,{status}"

    assert read_skip_reasons(content) == [(3, reason)]


@pytest.mark.parametrize(
    "name",
    [
        "TOTAL",
        "NEW BALANCE ATHLETICS",
        "Balance transfer",
        "NEW BALANCE 0412",
        "Balance Yoga Studio",
        "Balance Forward Pilates",
        "BALANCE #1234",
        "Balance 360",
        "Current Balance Electric",
        "Final balance invoice 1043",
    ],
)
def test_merchant_named_like_a_summary_is_kept(name):
    assert read_rows(f"{HEADER}2026-03-02,{name},-40.00") == [("2026-03-02", "-40.00", name)]


@pytest.mark.parametrize(
    "label",
    [
        "Balance",
        "Balance 31/03/2026",
        "Balance as at 31 March 2026",
        "Balance brought forward",
        "Closing balance (GBP)",
        "Opening balance for account 00441234",
        "Previous balance from last statement",
        "Previous Balance - Visa",
        "Balance forward from previous page",
        "Nouveau solde créditeur",
        "Saldo inicial del periodo",
        "Alter Kontostand vom 28.02.2026",
        "上期應繳總金額",
    ],
)
def test_balance_label_with_a_date_or_a_qualifier_is_skipped(label):
    assert read_skip_reasons(f"{HEADER}{ROW}2026-03-31,{label},99.00") == [(3, "summary")]


@pytest.mark.parametrize("amount", ["", "0.00", "100.00"])
def test_balance_label_with_a_name_is_skipped_when_it_moves_no_money(amount):
    content = create_march_file(
        "Payee,Amount,Balance", f"Balance forward Juniper,{amount},100.00", "Shop,-1.00,99.00"
    )

    assert read_skip_reasons(content) == [(2, "summary")]


def test_row_of_a_second_table_is_skipped():
    content = HEADER + ROW + ROW + "Date,Payee,Debit,Credit\n2026-03-09,Other,2.00,"

    assert read_skip_reasons(content) == [(5, "other_table")]


def test_summary_table_of_a_card_statement_is_skipped_as_a_summary():
    reasons = read_skip_reasons((FILES_DIRECTORY / "taiwan_credit.csv").read_bytes(), "credit")

    assert reasons == [(3, "summary"), (6, "summary"), (11, "summary")]


def test_description_continues_on_the_next_line():
    assert read_rows(HEADER + ROW + ",Main Street\n")[0][2] == "Shop Main Street"


def test_quoted_line_break_stays_in_its_description():
    assert read_rows(HEADER + '2026-03-02,"Shop\nMain Street",-1.00\n')[0][2] == "Shop Main Street"


def test_stray_quote_does_not_swallow_the_following_rows():
    content = HEADER + '2026-03-01,"Pizza 12,-9.00\n' + ROW + ROW

    assert [amount for _, amount, _ in read_rows(content)] == ["-9.00", "-1.00", "-1.00"]


def test_overlong_description_is_cut_to_the_column_length():
    assert len(read_rows(f"{HEADER}2026-03-02,{'x' * 900},-1.00")[0][2]) == 500


@pytest.mark.parametrize("step", [1, -1])
def test_closing_balance_is_that_of_the_last_row_of_a_day_in_either_order(step):
    rows = ["2026-03-02,A,-1.00,99.00", "2026-03-02,B,-2.00,97.00", "2026-03-02,C,5.00,102.00"]

    statement = read_statement("\n".join(["Date,Payee,Amount,Balance", *rows[::step]]))

    assert statement.balance == (Decimal(102), date(2026, 3, 2))


def test_card_balance_that_grows_with_charges_is_the_amount_owed():
    content = (
        "Date,Payee,Debit,Credit,Balance\n2026-03-02,A,5.00,,105.00\n2026-03-03,B,9.00,,114.00"
    )

    assert read_statement(content, "credit").balance.amount == 114


def test_card_balance_that_shrinks_with_charges_is_not_taken_for_debt():
    content = (
        "Date,Payee,Debit,Credit,Balance\n2026-03-02,A,5.00,,895.00\n2026-03-03,B,9.00,,886.00"
    )

    assert read_statement(content, "credit").balance is None


def test_missing_row_is_reported_as_a_balance_mismatch():
    content = """Date,Payee,Amount,Balance
2026-03-02,A,-1.00,99.00
2026-03-03,B,-2.00,97.00
2026-03-09,D,-2.00,45.00"""

    assert read_statement(content).balance_mismatch_count == 1


def test_title_gives_the_currency_and_the_closing_balance():
    statement = read_statement((FILES_DIRECTORY / "german_checking.csv").read_bytes())

    assert (statement.currency, statement.balance.amount) == ("EUR", Decimal("1445.50"))


def test_title_gives_the_end_of_the_period():
    statement = read_statement((FILES_DIRECTORY / "debit_credit_checking.csv").read_bytes())

    assert statement.period_end_date == date(2026, 3, 31)
