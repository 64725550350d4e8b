"""Decides whether statements belong to a connected account."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from operator import attrgetter

from sqlmodel import Session, col

from cashvane.accounts.models import Account, AccountType
from cashvane.merging import queries
from cashvane.merging.comparison import Comparison, compare_histories
from cashvane.merging.matching import MAX_OFFSET, DatedAmount, History
from cashvane.statements.coverage import Period
from cashvane.statements.import_options import get_import_options
from cashvane.statements.reader.results import DatedBalance
from cashvane.transactions.models import Transaction

# Only the newest rows are compared, which bounds the work that each sync repeats.
FILE_SAMPLE_SIZE = 1000
BANK_SAMPLE_SIZE = 3000
# Two accounts can pay the same subscriptions, so only amounts that do not recur are evidence.
MIN_UNIQUE_AMOUNT_COUNT = 8
RECURRENCE_WINDOW = timedelta(days=100)
# With equal last digits or an equal balance, recurring amounts count too.
MIN_CONFIRMED_AMOUNT_COUNT = 3


@dataclass(frozen=True, slots=True)
class ImportedHistory(History):
    """One statement, or those of an imported account. None is what no file stated."""

    type: AccountType
    currency: str | None
    mask: str | None
    balance: DatedBalance | None


def load_imported_history(session: Session, account: Account) -> ImportedHistory:
    balance_date = max(filter(None, [account.balance_date, account.data_end_date]), default=None)
    return ImportedHistory(
        rows=queries.load_posted_rows(session, account, limit=FILE_SAMPLE_SIZE),
        periods=get_import_options(account).periods,
        type=account.type,
        currency=account.currency,
        mask=account.mask,
        balance=DatedBalance(account.current_balance, balance_date) if balance_date else None,
    )


def is_compatible(history: ImportedHistory, account: Account) -> bool:
    """Checking and savings are one kind, because the owner and the bank can disagree on which."""
    is_same_kind = (history.type == AccountType.CREDIT) == (account.type == AccountType.CREDIT)
    return is_same_kind and history.currency in (None, account.currency)


def find_connected_account(
    session: Session, history: ImportedHistory, accounts: Iterable[Account]
) -> Account | None:
    """Return the only connected one of `accounts` whose rows prove that `history` is its own."""
    matches = [
        account
        for account in accounts
        if account.connection_id and _is_same_account(session, history, account)
    ]
    return matches[0] if len(matches) == 1 else None


def has_conflicting_rows(session: Session, history: ImportedHistory, account: Account) -> bool:
    return _compare_with_account(session, history, account).is_conflicting


def _is_same_account(session: Session, history: ImportedHistory, account: Account) -> bool:
    has_masks = bool(history.mask and account.mask)
    if not is_compatible(history, account) or (has_masks and history.mask != account.mask):
        return False
    comparison = _compare_with_account(session, history, account)
    if not comparison.is_consistent or len(comparison.matched_amounts) < MIN_CONFIRMED_AMOUNT_COUNT:
        return False
    if has_masks or _has_balance(session, account, history.balance):
        return True
    dates = [row.posted_date for row in history.rows if row.amount in comparison.matched_amounts]
    period = Period(min(dates) - RECURRENCE_WINDOW, max(dates) + RECURRENCE_WINDOW)
    unique_count = queries.count_unique_amounts(session, account, comparison.unique_amounts, period)
    return unique_count >= MIN_UNIQUE_AMOUNT_COUNT


def _has_balance(session: Session, account: Account, balance: DatedBalance | None) -> bool:
    """Return whether the bank had `balance` on its date. A balance of zero proves nothing."""
    if balance is None or balance.amount == 0:
        return False
    is_later = col(Transaction.posted_date) > balance.balance_date
    change = queries.sum_balance_change(session, account, queries.IS_FROM_BANK, is_later)
    return balance.amount + change == account.current_balance


def _compare_with_account(session: Session, history: History, account: Account) -> Comparison:
    bank_periods = queries.load_bank_periods(session, account)
    comparable_rows = [
        row
        for row in history.rows
        if bank_periods and row.posted_date <= bank_periods[-1].end_date + MAX_OFFSET
    ]
    comparable_rows.sort(key=attrgetter("posted_date"), reverse=True)
    file_rows = comparable_rows[:FILE_SAMPLE_SIZE]
    bank_rows = queries.load_posted_rows(
        session,
        account,
        queries.IS_FROM_BANK,
        queries.build_near_date_condition(file_rows),
        limit=BANK_SAMPLE_SIZE,
    )
    is_file_truncated = len(history.rows) >= FILE_SAMPLE_SIZE
    return compare_histories(
        _create_sample(file_rows, history.periods, is_file_truncated),
        _create_sample(bank_rows, bank_periods, len(bank_rows) == BANK_SAMPLE_SIZE),
    )


def _create_sample(
    rows: Sequence[DatedAmount], periods: Sequence[Period], is_truncated: bool
) -> History:
    """`rows` are newest first. When truncated, they cover only the days after the oldest one."""
    if rows and is_truncated:
        first_date = rows[-1].posted_date + timedelta(days=1)
        periods = [Period(max(start, first_date), end) for start, end in periods]
    return History(rows, periods)
