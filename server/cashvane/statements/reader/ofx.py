"""Reads OFX and QFX statements."""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import replace
from datetime import date
from decimal import Decimal
from xml.etree.ElementTree import Element

from cashvane.accounts.models import AccountType
from cashvane.statements.reader.amounts import parse_amount
from cashvane.statements.reader.dates import DateOrder, parse_date
from cashvane.statements.reader.descriptions import clean_text, join_description
from cashvane.statements.reader.errors import RefusalCause, StatementRefusedError, check_row_count
from cashvane.statements.reader.ofx_decimal_mark import resolve_decimal_mark
from cashvane.statements.reader.ofx_markup import get_text, parse_markup
from cashvane.statements.reader.questions import Answers
from cashvane.statements.reader.results import (
    DatedBalance,
    SkippedLine,
    SkipReason,
    Statement,
    StatementFile,
    StatementRow,
)
from cashvane.statements.reader.sign_question import ask_sign
from cashvane.statements.reader.vocabulary import is_summary_label

_TRANSACTION_START = re.compile(r"<STMTTRNP?\s*>", re.IGNORECASE)
_DATE = re.compile(r"(\d{4})-?(\d{2})-?(\d{2})")
_ACCOUNT_TYPES = {
    "CHECKING": AccountType.CHECKING,
    "SAVINGS": AccountType.SAVINGS,
    "MONEYMRKT": AccountType.SAVINGS,
    "CREDITLINE": AccountType.CREDIT,
}
_OUTFLOW_TYPES = {"DEBIT", "POS", "CHECK", "FEE", "SRVCHG", "DIRECTDEBIT", "CASH", "REPEATPMT"}
# These can go either way, but are mostly money out.
_USUAL_OUTFLOW_TYPES = {"ATM", "PAYMENT"}
_INFLOW_TYPES = {"CREDIT", "DEP", "DIRECTDEP", "DIV"}


def read_ofx(text: str, default_account_type: AccountType, answers: Answers) -> StatementFile:
    line_numbers = _find_transaction_line_numbers(text)
    check_row_count(len(line_numbers))
    root = parse_markup(text)
    responses = list(filter(_is_cash_statement, root.iter()))
    if not responses:
        raise StatementRefusedError(
            RefusalCause.NO_TRANSACTIONS, "The OFX file has no bank or credit card statement."
        )
    transactions = list(_iterate_transactions(root))
    if len(transactions) != len(line_numbers):
        raise StatementRefusedError(RefusalCause.DAMAGED, "A <STMTTRN> element is not closed.")

    line_number_by_element = dict(zip(transactions, line_numbers, strict=True))
    reader = _ResponseReader(line_number_by_element, default_account_type, answers)
    statements = [statement for response in responses for statement in reader.read(response)]
    return StatementFile(statements, reader.skipped_lines)


class _ResponseReader:
    """Reads statement responses and collects the transactions that it skips."""

    def __init__(
        self, line_numbers: dict[Element, int], default_account_type: AccountType, answers: Answers
    ) -> None:
        self._line_numbers = line_numbers
        self._default_account_type = default_account_type
        self._answers = answers.scope_to_layout("ofx")
        self.skipped_lines: list[SkippedLine] = []

    def read(self, response: Element) -> list[Statement]:
        """Return one statement for the account's currency, and one for each other currency."""
        default_currency = _get_currency(response, "CURDEF")
        amount_texts = [get_text(item, "TRNAMT") for item in _iterate_transactions(response)]
        amount_texts.append(get_text(response, "LEDGERBAL/BALAMT"))
        decimal_mark = resolve_decimal_mark(amount_texts, default_currency, self._answers)

        elements, rows = [], []
        for element in _iterate_transactions(response):
            row = _read_transaction(element, self._line_numbers[element], decimal_mark)
            if isinstance(row, SkippedLine):
                self.skipped_lines.append(row)
            else:
                elements.append(element)
                rows.append(row)
        types = [get_text(element, "TRNTYPE").upper() for element in elements]
        account_type = _get_account_type(response)
        is_card = (account_type or self._default_account_type) == AccountType.CREDIT
        rows = _correct_signs(rows, types, is_card, self._answers)

        rows_by_currency: dict[str | None, list[StatementRow]] = defaultdict(list)
        for element, row in zip(elements, rows, strict=True):
            currency_element = element.find("CURRENCY")
            currency = (
                None if currency_element is None else _get_currency(currency_element, "CURSYM")
            )
            rows_by_currency[currency or default_currency].append(row)

        main_currency = default_currency or next(iter(rows_by_currency), None)
        main_statement = Statement(
            rows=rows_by_currency.pop(main_currency, []),
            account_label=clean_text(get_text(response, "*/ACCTID")) or None,
            account_type=account_type,
            currency=main_currency,
            balance=_read_balance(response, is_card, decimal_mark),
            period_end_date=_get_date(response, "BANKTRANLIST/DTEND"),
        )
        return [main_statement] + [
            replace(main_statement, rows=other_rows, currency=other_currency, balance=None)
            for other_currency, other_rows in rows_by_currency.items()
        ]


def _is_cash_statement(element: Element) -> bool:
    """A brokerage statement qualifies only without trades, whose cash would be missing."""
    if element.tag == "INVSTMTRS":
        return element.find(".//STMTTRN") is not None and element.find(".//INVTRAN") is None
    return element.tag in {"STMTRS", "CCSTMTRS"}


def _iterate_transactions(parent: Element) -> Iterator[Element]:
    return (element for element in parent.iter() if element.tag in {"STMTTRN", "STMTTRNP"})


def _find_transaction_line_numbers(text: str) -> list[int]:
    line_numbers = []
    line_number, offset = 1, 0
    for match in _TRANSACTION_START.finditer(text):
        line_number += text.count("\n", offset, match.start())
        offset = match.start()
        line_numbers.append(line_number)
    return line_numbers


def _read_transaction(
    element: Element, line_number: int, decimal_mark: str | None
) -> StatementRow | SkippedLine:
    name = get_text(element, "NAME") or get_text(element, "PAYEE/NAME")
    description = join_description([name, get_text(element, "MEMO")])
    check_number = get_text(element, "CHECKNUM").lstrip("0")
    if not description and check_number:
        description = join_description([get_text(element, "TRNTYPE"), check_number])
    date_tag = "DTPOSTED" if get_text(element, "DTPOSTED") else "DTUSER"
    posted_date = _get_date(element, date_tag)
    amount = _get_amount(element, "TRNAMT", decimal_mark)

    if element.tag == "STMTTRNP" or get_text(element, "TRNTYPE").upper() == "HOLD":
        reason = SkipReason.PENDING
    elif is_summary_label(description):
        reason = SkipReason.SUMMARY
    elif posted_date is None:
        reason = SkipReason.INVALID_DATE if get_text(element, date_tag) else SkipReason.NO_DATE
    elif amount is None:
        reason = SkipReason.INVALID_AMOUNT if get_text(element, "TRNAMT") else SkipReason.NO_AMOUNT
    else:
        return StatementRow(line_number, posted_date, amount, description)
    fields = [get_text(element, date_tag), description, get_text(element, "TRNAMT")]
    return SkippedLine(line_number, reason, " · ".join(filter(None, fields)))


def _correct_signs(
    rows: list[StatementRow], types: list[str], is_card: bool, answers: Answers
) -> list[StatementRow]:
    """Correct the signs of a bank that, against the specification, writes debits as positive."""
    typed_rows = list(zip(rows, types, strict=True))
    has_negative_amounts = any(row.amount < 0 for row in rows)
    outflow_types = set(_OUTFLOW_TYPES)
    if not has_negative_amounts and not is_card:
        outflow_types |= _USUAL_OUTFLOW_TYPES
    inflow_types = _INFLOW_TYPES | {"PAYMENT" if is_card else "INT"}
    debits = [row for row, name in typed_rows if name in outflow_types and row.amount]
    if not debits or any(row.amount < 0 for row in debits):
        return rows
    example = debits[0]
    if ask_sign(answers, example.line_number, example.description, example.amount) == 1:
        return rows
    return [
        row._replace(amount=-row.amount)
        if has_negative_amounts or name not in inflow_types
        else row
        for row, name in typed_rows
    ]


def _read_balance(
    response: Element, is_card: bool, decimal_mark: str | None
) -> DatedBalance | None:
    amount = _get_amount(response, "LEDGERBAL/BALAMT", decimal_mark)
    balance_date = _get_date(response, "LEDGERBAL/DTASOF") or _get_date(
        response, "BANKTRANLIST/DTEND"
    )
    if amount is None or balance_date is None:
        return None
    if not is_card:
        return DatedBalance(amount, balance_date)
    # Debt is negative in OFX. A positive figure is an overpayment or a bank's own convention.
    return DatedBalance(-amount, balance_date) if amount <= 0 else None


def _get_account_type(response: Element) -> AccountType | None:
    if response.tag == "CCSTMTRS":
        return AccountType.CREDIT
    return _ACCOUNT_TYPES.get(get_text(response, "BANKACCTFROM/ACCTTYPE").upper())


def _get_currency(element: Element, path: str) -> str | None:
    code = get_text(element, path).upper()
    return code if re.fullmatch("[A-Z]{3}", code) else None


def _get_date(element: Element, path: str) -> date | None:
    """Return the date as written: the time and zone that follow it never move it a day."""
    match = _DATE.match(get_text(element, path))
    cell = parse_date("-".join(match.groups())) if match else None
    return cell.readings[DateOrder.YEAR_FIRST] if cell else None


def _get_amount(element: Element, path: str, decimal_mark: str | None) -> Decimal | None:
    cell = parse_amount(get_text(element, path))
    return cell.get_value(decimal_mark) if cell else None
