"""Peculiarities of real exports, each on a small file in that bank's layout."""

from decimal import Decimal

import pytest

from tests.statements.reading import (
    create_march_file,
    get_question,
    read_amounts,
    read_file,
    read_rows,
    read_skip_reasons,
    read_statement,
)


def test_unescaped_quotes_around_a_comma_stay_in_the_description():
    content = create_march_file("Description,Amount", '"Zelle for "rent, May"; 12","-2,500.00"')

    assert read_rows(content) == [("2026-03-01", "-2500.00", 'Zelle for "rent, May"; 12')]


def test_rows_under_a_pending_heading_are_skipped():
    content = """Date,Description,Amount
Pending Transactions
2026-03-20,Taxi,-9.00
Posted Transactions
2026-03-14,Shop,-45.00"""

    assert read_amounts(content) == [-45]


def test_pending_heading_without_a_posted_heading_skips_no_row():
    content = "Date,Description,Amount\nPending transactions: none\n2026-03-14,Shop,-45.00"

    assert read_amounts(content) == [-45]


def test_sort_code_is_no_evidence_of_the_date_order():
    content = "Date,Sort Code,Description,Amount\n04/03/2026,'11-22-26,Shop,-45.00"

    assert get_question(content).kind == "date_order"


def test_closing_balance_is_not_taken_from_the_balance_before_each_row():
    content = """20260313;1000,00;955,00;-45,00;Shop
20260314;955,00;1455,00;500,00;Client
20260315;1455,00;1450,00;-5,00;Bank"""

    assert read_statement(content).balance.amount == Decimal(1450)


def test_columns_of_two_currencies_are_not_debits_and_credits():
    content = create_march_file("Payee,CAD$,USD$", "A,-45.00,", "B,500.00,", "C,,-7.00")

    assert read_skip_reasons(content) == [(4, "no_amount")]


def test_cards_of_several_cardholders_are_one_statement():
    rows = ["Shop,ADA,-41007,45.00", "Taxi,BEN,-42013,9.00", "Payment received,ADA,-41007,-50.00"]
    content = create_march_file("Description,Card Member,Account #,Amount", *rows)

    assert len(read_file(content, "credit").statements) == 1


def test_authorization_without_a_balance_impact_is_skipped():
    content = create_march_file("Name,Net,Balance Impact", "Shop,-20.00,Memo", "Shop,-20.00,Debit")

    assert read_amounts(content) == [-20]


def test_move_between_own_balances_is_skipped():
    content = create_march_file("交易对方,收/支,金额(元)", "美团,支出,¥88.00", "银行,/,¥1000.00")

    assert read_skip_reasons(content) == [(3, "no_direction")]


def test_dash_of_the_accounting_format_is_zero():
    content = create_march_file("Payee,Debit,Credit", "A, $45.00 , $-   ", "B, $ - , $500.00 ")

    assert read_amounts(content) == [-45, 500]


@pytest.mark.parametrize(
    ("last_row", "expected"), [("Total,-100.00", [-80, -20]), ("Total,-60.00", [-80, -20, -60])]
)
def test_dated_total_is_skipped_only_if_it_is_the_sum(last_row, expected):
    content = create_march_file("Payee,Amount", "A,-80.00", "B,-20.00", last_row)

    assert read_amounts(content) == expected


@pytest.mark.parametrize("description", ["期末聚餐", "承上企業社"])
def test_description_that_starts_like_a_balance_is_a_transaction(description):
    assert read_amounts(create_march_file("摘要,金額", f"{description},-9")) == [-9]


def test_description_starts_with_the_merchant_instead_of_the_cardholder():
    content = create_march_file("Description,Payer,Amount", "Shop,Ada,-1.00")

    assert read_rows(content)[0][2] == "Shop Ada"


def test_column_of_debit_and_credit_words_is_not_in_the_description():
    rows = ["DEBIT,Shop,-1.00", "CREDIT,Client,9.00", "CHECK,Check 12,-3.00"]

    assert read_rows(create_march_file("Details,Description,Amount", *rows))[0][2] == "Shop"
