"""Calculates an imported account's balance and data end after a statement is imported."""

from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple

from cashvane.accounts.models import Account, AccountType
from cashvane.statements.reader.results import Statement, StatementRow


class BalanceSource(StrEnum):
    FILE = "file"
    # The stored balance plus the new rows that came after it.
    CALCULATED = "calculated"
    # The stored balance is at least as recent as the statement.
    UNCHANGED = "unchanged"
    UNKNOWN = "unknown"


class ResultingBalance(NamedTuple):
    amount: Decimal | None
    balance_date: date
    source: BalanceSource


def calculate_data_end(statement: Statement, account: Account | None, today: date) -> date:
    """Return the last date that the account's statements cover, at most `today`."""
    end_dates = [
        _get_last_date(statement.rows, today),
        statement.period_end_date,
        account.data_end_date if account else None,
    ]
    balance_date = statement.balance.balance_date if statement.balance else today
    return min(today, max(filter(None, end_dates), default=balance_date))


def calculate_balance(
    statement: Statement,
    new_rows: Sequence[StatementRow],
    account: Account | None,
    account_type: AccountType,
    today: date,
) -> ResultingBalance:
    """Start from the more recent of the file's and the stored balance, and add the later rows."""
    sign = -1 if account_type == AccountType.CREDIT else 1
    last_row_date = _get_last_date(statement.rows, today) or date.min
    stored_dates = [account.balance_date, account.data_end_date] if account else []
    stored_date = max(filter(None, stored_dates), default=None)

    if statement.balance:
        amount, file_date = statement.balance
        later_rows = [row for row in statement.rows if row.posted_date > file_date]
        balance_date = min(today, max(file_date, last_row_date))
        if stored_date is None or _is_more_recent(balance_date, stored_date, new_rows):
            amount += sign * _sum_amounts(later_rows)
            return ResultingBalance(amount, balance_date, BalanceSource.FILE)
    if account is None or stored_date is None:
        end_date = calculate_data_end(statement, account, today)
        return ResultingBalance(None, end_date, BalanceSource.UNKNOWN)

    # Rows count from the last stated balance, so a month that is imported late still counts.
    stated_date = account.balance_date or stored_date
    # A balance from the day on which the data ends includes only that day's known rows.
    is_day_open = stated_date == account.data_end_date
    later_rows = [
        row
        for row in new_rows
        if row.posted_date > stated_date or (is_day_open and row.posted_date == stated_date)
    ]
    if not later_rows:
        return ResultingBalance(account.current_balance, stored_date, BalanceSource.UNCHANGED)
    amount = account.current_balance + sign * _sum_amounts(later_rows)
    return ResultingBalance(amount, max(stored_date, last_row_date), BalanceSource.CALCULATED)


def _is_more_recent(file_date: date, stored_date: date, new_rows: Sequence[StatementRow]) -> bool:
    """Of two files that end on one day, the one with more of that day's rows is the later."""
    if file_date == stored_date:
        return any(row.posted_date >= file_date for row in new_rows)
    return file_date > stored_date


def _get_last_date(rows: Iterable[StatementRow], today: date) -> date | None:
    """Ignore future rows, which would make the months before them look covered."""
    return max((row.posted_date for row in rows if row.posted_date <= today), default=None)


def _sum_amounts(rows: Iterable[StatementRow]) -> Decimal:
    return sum((row.amount for row in rows), Decimal(0))
