"""Reads the stored rows that an import is compared with."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Session, col, func, select

from cashvane.accounts.models import Account
from cashvane.clock import get_local_date
from cashvane.connections.models import Connection
from cashvane.errors import NotFoundError
from cashvane.profiles.models import Profile
from cashvane.statements.duplicates import StoredRow
from cashvane.statements.reader.results import StatementRow
from cashvane.transactions.models import Transaction

_OVERLAP_SAMPLE_SIZE = 40


def find_account(session: Session, user_id: UUID, account_id: UUID) -> Account | None:
    """Return the account's current row, or None if no account has this id."""
    account = session.get(Account, account_id, populate_existing=True)
    if account and account.user_id != user_id:
        raise NotFoundError("account_id", account_id)
    return account


def get_account(session: Session, user_id: UUID, account_id: UUID) -> Account:
    account = find_account(session, user_id, account_id)
    if account is None:
        raise NotFoundError("account_id", account_id)
    return account


def load_connected_accounts(session: Session, user_id: UUID) -> Sequence[Account]:
    query = select(Account).where(
        Account.user_id == user_id, col(Account.connection_id).is_not(None)
    )
    return session.exec(query).all()


def load_sync_date(session: Session, profile: Profile, account: Account) -> date | None:
    """Return the date of the last complete read of the connected `account`, if any."""
    synced_at = session.get_one(Connection, account.connection_id).last_synced_at
    return account.data_end_date or (synced_at and get_local_date(synced_at, profile.time_zone))


def load_stored_rows(
    session: Session, account: Account, rows: Sequence[StatementRow]
) -> list[StoredRow]:
    """Return the imported account's rows in the date range of `rows`."""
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
