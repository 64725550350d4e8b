"""Helpers that run the statement reader on text."""

from datetime import date
from decimal import Decimal
from pathlib import Path

import pytest

from cashvane.accounts.models import AccountType
from cashvane.statements.reader.errors import StatementRefusedError
from cashvane.statements.reader.questions import Answers, UnansweredQuestionError
from cashvane.statements.reader.statement_file import ReadOptions, read_statement_file

FILES_DIRECTORY = Path(__file__).parent / "files"
TODAY = date(2026, 6, 15)


def read_file(content, account_type="checking", answers=None, **options):
    if isinstance(content, str):
        content = content.encode()
    return read_statement_file(
        content,
        ReadOptions(AccountType(account_type), TODAY, answers=answers or Answers(), **options),
    )


def read_statement(content, account_type="checking", **options):
    (statement,) = read_file(content, account_type, **options).statements
    return statement


def read_rows(content, account_type="checking", **options):
    rows = read_statement(content, account_type, **options).rows
    return [(str(row.posted_date), str(row.amount), row.description) for row in rows]


def read_amounts(content, account_type="checking", **options):
    return [row.amount for row in read_statement(content, account_type, **options).rows]


def read_dates(content, account_type="checking", **options):
    return [str(row.posted_date) for row in read_statement(content, account_type, **options).rows]


def read_skip_reasons(content, account_type="checking"):
    return [
        (line.line_number, line.reason) for line in read_file(content, account_type).skipped_lines
    ]


def get_question(content, account_type="checking", **options):
    with pytest.raises(UnansweredQuestionError) as raised:
        read_file(content, account_type, **options)
    return raised.value.question


def answer_question(content, value, account_type="checking"):
    return Answers({get_question(content, account_type).key: value})


def get_refusal_cause(content, account_type="checking", **options):
    with pytest.raises(StatementRefusedError) as raised:
        read_file(content, account_type, **options)
    return raised.value.cause


def parse_decimals(text):
    return [Decimal(value) for value in text.split()]


def create_march_file(labels, *rows):
    """Return a CSV file with a date column before `labels`, and one day for each of `rows`."""
    lines = [f"2026-03-{day:02},{row}" for day, row in enumerate(rows, 1)]
    return "\n".join([f"Date,{labels}", *lines])


def create_ofx(transactions, account="<ACCTID>00441234<ACCTTYPE>CHECKING", trailer="", period=""):
    """Return an SGML statement with one <STMTTRN> around each of `transactions`."""
    rows = "".join(f"<STMTTRN>{fields}</STMTTRN>\n" for fields in transactions)
    return (
        "OFXHEADER:100\nDATA:OFXSGML\n\n<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>USD\n"
        f"<BANKACCTFROM>{account}</BANKACCTFROM><BANKTRANLIST>{period}\n{rows}</BANKTRANLIST>"
        f"{trailer}</STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>\n"
    )
