"""Reads the rows of imported and connected accounts that are compared with each other."""

from collections.abc import Collection, Sequence
from datetime import date
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

import sqlalchemy as sa
from sqlalchemy.orm import Mapped
from sqlmodel import Session, col, select

from cashvane.accounts.models import Account, AccountType
from cashvane.merging.matching import MAX_OFFSET, DatedAmount
from cashvane.merging.models import FILE_REFERENCE_PREFIX, ImportedRow
from cashvane.statements.coverage import Period
from cashvane.statements.duplicates import StoredRow
from cashvane.transactions.models import Transaction

# For the rows of a connected account.
IS_FILE_ONLY = col(Transaction.provider_txn_ref).startswith(FILE_REFERENCE_PREFIX)
IS_FROM_BANK = ~IS_FILE_ONLY
# One index lookup per row. EXISTS becomes a join, which is quadratic when the planner's statistics
# predate the account.
IS_ON_STATEMENT = (
    select(ImportedRow.id)
    .where(ImportedRow.transaction_id == Transaction.id)
    .correlate(Transaction)
    .limit(1)
    .scalar_subquery()
    .is_not(None)
)
# The bank can still change or drop a pending row, so it is matched only once it has posted.
IS_POSTED = ~col(Transaction.pending)
_POSTED_DATE = col(Transaction.posted_date)


class PostedRow(NamedTuple):
    id: UUID
    posted_date: date
    amount: Decimal


def load_posted_rows(
    session: Session,
    account: Account,
    *conditions: sa.ColumnElement[bool],
    limit: int | None = None,
) -> list[PostedRow]:
    """Return the account's rows that meet `conditions`, newest first."""
    query = (
        select(col(Transaction.id), col(Transaction.posted_date), col(Transaction.amount))
        .where(Transaction.account_id == account.id, IS_POSTED, *conditions)
        .order_by(col(Transaction.posted_date).desc())
        .limit(limit)
    )
    return [PostedRow(*row) for row in session.connection().execute(query).all()]


def load_recorded_rows(
    session: Session, account: Account, rows: Sequence[DatedAmount]
) -> dict[UUID, StoredRow]:
    """Return the account's statement rows near `rows`, as a file stated them, by transaction id."""
    posted_date = col(ImportedRow.posted_date)
    query = (
        select(
            col(ImportedRow.transaction_id),
            posted_date,
            col(ImportedRow.amount),
            col(ImportedRow.description),
        )
        .where(ImportedRow.account_id == account.id, build_near_date_condition(rows, posted_date))
        # Of several versions of a transaction, the last one stays: its own, if it has one.
        .order_by(col(ImportedRow.id) == ImportedRow.transaction_id)
    )
    return {row[0]: StoredRow(*row[1:]) for row in session.connection().execute(query).all()}


def build_near_date_condition(
    rows: Sequence[DatedAmount], column: Mapped[date] = _POSTED_DATE
) -> sa.ColumnElement[bool]:
    """Return the condition that the date in `column` allows a match with one of `rows`."""
    if not rows:
        return sa.false()
    dates = [row.posted_date for row in rows]
    return column.between(min(dates) - MAX_OFFSET, max(dates) + MAX_OFFSET)


def load_bank_periods(session: Session, account: Account) -> list[Period]:
    """Return the dates that the bank's rows span: none, one period, or two around a gap."""
    gap_end_date = account.gap_end_date or date.min
    posted_date = col(Transaction.posted_date)
    dates = select(posted_date).where(Transaction.account_id == account.id, IS_POSTED, IS_FROM_BANK)
    bounds = [
        dates.where(condition).order_by(order).limit(1).scalar_subquery()
        for condition in (posted_date < gap_end_date, posted_date >= gap_end_date)
        for order in (posted_date.asc(), posted_date.desc())
    ]
    row = session.connection().execute(sa.select(*bounds)).one()
    return [Period(*pair) for pair in (row[:2], row[2:]) if pair[0]]


def count_unique_amounts(
    session: Session, account: Account, amounts: Collection[Decimal], period: Period
) -> int:
    """Return how many of `amounts` occur exactly once among the bank's rows in `period`."""
    query = (
        select(col(Transaction.amount))
        .where(
            Transaction.account_id == account.id,
            IS_FROM_BANK,
            col(Transaction.posted_date).between(*period),
            col(Transaction.amount).in_(amounts),
        )
        .group_by(col(Transaction.amount))
        .having(sa.func.count() == 1)
    )
    return len(session.exec(query).all())


def sum_balance_change(
    session: Session, account: Account, *conditions: sa.ColumnElement[bool]
) -> Decimal:
    """Return what the posted rows that meet `conditions` add to the account's balance."""
    query = select(sa.func.sum(col(Transaction.amount))).where(
        Transaction.account_id == account.id, IS_POSTED, *conditions
    )
    total: Decimal = session.exec(query).one() or Decimal(0)
    return -total if account.type == AccountType.CREDIT else total


def count_imported_rows(session: Session, account: Account) -> int:
    query = select(sa.func.count()).where(Transaction.account_id == account.id, IS_ON_STATEMENT)
    return session.exec(query).one()


def resolve_merged_ids(
    session: Session, user_id: UUID, transaction_ids: Collection[UUID]
) -> Sequence[UUID]:
    """Return the transactions into which any of `transaction_ids` were merged."""
    query = select(ImportedRow.transaction_id).where(
        ImportedRow.user_id == user_id,
        col(ImportedRow.id).in_(transaction_ids),
        ImportedRow.id != ImportedRow.transaction_id,
    )
    return session.exec(query).all()
