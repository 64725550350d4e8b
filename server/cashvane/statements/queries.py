"""Reads the stored rows that an import is compared with."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Session, col, func, select

from cashvane.accounts.models import Account
from cashvane.errors import ApiError, ErrorCode, NotFoundError
from cashvane.statements.duplicates import StoredRow
from cashvane.statements.reader.results import StatementRow
from cashvane.transactions.models import Transaction

_OVERLAP_SAMPLE_SIZE = 40


def find_imported_account(session: Session, user_id: UUID, account_id: UUID) -> Account | None:
    """Return the account's current row, or None if no account has this id."""
    account = session.get(Account, account_id, populate_existing=True)
    if account and account.user_id != user_id:
        raise NotFoundError("account_id", account_id)
    if account and account.connection_id:
        message = f"account_id={account_id} is synced; a statement cannot be imported into it."
        raise ApiError(409, ErrorCode.ACCOUNT_NOT_IMPORTED, message)
    return account


def get_imported_account(session: Session, user_id: UUID, account_id: UUID) -> Account:
    account = find_imported_account(session, user_id, account_id)
    if account is None:
        raise NotFoundError("account_id", account_id)
    return account


def load_stored_rows(
    session: Session, account: Account, rows: Sequence[StatementRow]
) -> list[StoredRow]:
    """Return the account's rows in the date range of `rows`."""
    if not rows:
        return []
    dates = [row.posted_date for row in rows]
    query = select(
        col(Transaction.posted_date), col(Transaction.amount), col(Transaction.description)
    ).where(
        Transaction.user_id == account.user_id,
        Transaction.account_id == account.id,
        col(Transaction.posted_date).between(min(dates), max(dates)),
    )
    return [StoredRow(*row) for row in session.connection().execute(query).all()]


def load_posted_dates(session: Session, account: Account) -> set[date]:
    query = select(col(Transaction.posted_date)).where(
        Transaction.user_id == account.user_id, Transaction.account_id == account.id
    )
    return set(session.exec(query.distinct()))


def find_overlapping_account_name(
    session: Session, user_id: UUID, account: Account | None, rows: Sequence[StatementRow]
) -> str | None:
    """Return the name of an account, other than `account`, that holds most of `rows`."""
    sample = rows[:: max(1, len(rows) // _OVERLAP_SAMPLE_SIZE)]
    keys = {(row.posted_date, row.amount) for row in sample}
    if not keys:
        return None
    stored_key = sa.tuple_(col(Transaction.posted_date), col(Transaction.amount))
    match_count = func.count(sa.distinct(stored_key))
    query = (
        select(Account.name)
        .join(Transaction, col(Transaction.account_id) == col(Account.id))
        .where(
            Transaction.user_id == user_id,
            col(Transaction.posted_date).in_({posted_date for posted_date, _ in keys}),
            stored_key.in_(keys),
        )
        .group_by(col(Account.id))
        .having(match_count * 2 > len(keys))
        .order_by(match_count.desc())
    )
    if account:
        query = query.where(Account.id != account.id)
    return session.exec(query).first()
