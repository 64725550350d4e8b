from datetime import date
from decimal import Decimal

import pytest

from tests.statements.reading import (
    FILES_DIRECTORY,
    answer_question,
    create_ofx,
    get_question,
    get_refusal_cause,
    read_amounts,
    read_dates,
    read_file,
    read_rows,
    read_skip_reasons,
    read_statement,
)

FIELDS = "<DTPOSTED>20260302<TRNAMT>-1.00"


@pytest.mark.parametrize(
    "value", ["20260301000000", "20260301000000[+8:CST]", "20260301235959[-8:PST]"]
)
def test_posted_date_is_kept_as_written_in_any_time_zone(value):
    assert read_dates(create_ofx([f"<DTPOSTED>{value}<TRNAMT>-60.00"])) == ["2026-03-01"]


def test_statement_gives_its_account_and_balance():
    statement = read_statement((FILES_DIRECTORY / "sgml_checking.ofx").read_bytes())

    assert (statement.account_label, statement.account_type) == ("00441234", "checking")
    assert (statement.currency, statement.period_end_date) == ("USD", date(2026, 3, 31))
    assert statement.balance == (Decimal("2245.50"), date(2026, 3, 31))


def test_negative_card_balance_is_the_amount_owed():
    statement = read_statement((FILES_DIRECTORY / "xml_credit.qfx").read_bytes())

    assert (statement.account_type, statement.balance.amount) == ("credit", Decimal("86.10"))


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ("<NAME><MEMO>Shop", "Shop"),
        ("<NAME></NAME><MEMO>Shop</MEMO>", "Shop"),
        ("<NAME/><MEMO>Shop", "Shop"),
        ("<NAME><![CDATA[A <b> & C]]></NAME><MEMO><![CDATA[D]]></MEMO>", "A <b> & C D"),
        ("<NAME>AT&T < 5", "AT&T < 5"),
        ("<NAME>Corner Sh<MEMO>Corner Shop 12", "Corner Shop 12"),
        ("<PAYEE><NAME>Shop<CITY>Leeds</PAYEE>", "Shop"),
        ("<TRNTYPE>CHECK<CHECKNUM>001043", "CHECK 1043"),
    ],
)
def test_description_survives_irregular_fields(fields, expected):
    rows = read_rows(create_ofx([FIELDS + fields, FIELDS + "<NAME>Next"]))

    assert [description for _, _, description in rows] == [expected, "Next"]


def test_decimal_comma_is_read():
    assert read_amounts(create_ofx(["<DTPOSTED>20260302<TRNAMT>-12,50"])) == [Decimal("-12.50")]


def test_rows_that_share_a_transaction_id_are_both_read():
    assert len(read_rows(create_ofx([FIELDS + "<FITID>1", FIELDS + "<FITID>1"]))) == 2


def test_positive_debits_raise_a_question_and_keep_credits_positive():
    content = create_ofx(
        ["<TRNTYPE>DEBIT<DTPOSTED>20260302<TRNAMT>5", "<TRNTYPE>CREDIT<DTPOSTED>20260302<TRNAMT>9"]
    )

    assert read_amounts(content, answers=answer_question(content, "reversed")) == [-5, 9]


def test_unreadable_transaction_is_skipped_with_its_line_number():
    content = create_ofx([FIELDS, "<DTPOSTED>20260231<TRNAMT>-1.00"])

    assert read_skip_reasons(content) == [(7, "invalid_date")]


def test_each_account_is_its_own_statement():
    second = "</STMTRS><STMTRS><BANKACCTFROM><ACCTID>9<ACCTTYPE>SAVINGS</BANKACCTFROM>"

    statements = read_file(create_ofx([FIELDS], trailer=second)).statements

    assert [(item.account_type, len(item.rows)) for item in statements] == [
        ("checking", 1),
        ("savings", 0),
    ]


def test_brokerage_statement_is_read_only_without_trades():
    content = create_ofx([FIELDS]).replace("STMTRS>", "INVSTMTRS>")
    with_trade = content.replace("</BANKTRANLIST>", "<INVTRAN><FITID>1</INVTRAN></BANKTRANLIST>")

    assert read_amounts(content) == [-1]
    assert get_refusal_cause(with_trade) == "statement_no_transactions"


def test_truncated_file_is_refused():
    assert get_refusal_cause(create_ofx([FIELDS, FIELDS])[:-80]) == "statement_damaged"


def test_unclosed_transactions_are_refused():
    content = create_ofx([FIELDS, FIELDS]).replace("</STMTTRN>", "")

    assert get_refusal_cause(content) == "statement_damaged"


@pytest.mark.parametrize(
    ("fields", "reason"), [("<TRNTYPE>HOLD", "pending"), ("<NAME>Saldo Anterior", "summary")]
)
def test_hold_or_balance_row_is_skipped(fields, reason):
    (line,) = read_file(create_ofx([FIELDS, FIELDS + fields])).skipped_lines

    assert line.reason == reason


def test_empty_field_that_is_closed_elsewhere_hides_nothing():
    content = create_ofx([f"{FIELDS}<MEMO>Note</MEMO>", f"<MEMO>{FIELDS}"])

    assert read_amounts(content) == [-1, -1]


def test_positive_payment_from_a_bank_account_raises_a_question():
    content = create_ofx(["<TRNTYPE>PAYMENT<DTPOSTED>20260302<TRNAMT>1.00"])

    assert get_question(content).kind == "sign"


def test_merchant_named_like_a_balance_is_kept():
    assert read_amounts(create_ofx([f"{FIELDS}<NAME>Balance Forward Pilates"])) == [-1]
