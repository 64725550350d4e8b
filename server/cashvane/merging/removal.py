"""Keeps the rows that came from statements when their connection is removed."""

from datetime import date, timedelta

import sqlalchemy as sa
from sqlmodel import Session, col, select

from cashvane.accounts.models import Account
from cashvane.bank_link.interface import BankTransaction
from cashvane.connections.models import Connection
from cashvane.ingestion.batches import TransactionBatch
from cashvane.ingestion.service import ingest_transactions
from cashvane.merging import queries
from cashvane.merging.models import ImportedRow
from cashvane.profiles.models import Profile
from cashvane.runtime import Runtime
from cashvane.statements.coverage import find_gap_end
from cashvane.statements.import_options import get_import_options
from cashvane.statements.queries import load_posted_dates
from cashvane.transactions.models import Transaction


def detach_imported_rows(session: Session, runtime: Runtime, connection: Connection) -> None:
    """Turn each account that holds statement rows into an imported account with only those rows."""
    query = select(Account).where(
        Account.user_id == connection.user_id,
        Account.connection_id == connection.id,
        col(Account.imported_row_count) > 0,
    )
    for account in session.exec(query).all():
        _detach_account(session, runtime, account)
    session.flush()


def _detach_account(session: Session, runtime: Runtime, account: Account) -> None:
    options = get_import_options(account)
    periods = options.periods
    end_date = max((period.end_date for period in periods), default=runtime.clock().date())
    _revert_balance(session, account, end_date)
    session.connection().execute(
        sa.delete(Transaction).where(
            col(Transaction.account_id) == account.id, ~queries.IS_ON_STATEMENT
        )
    )
    # Later statements are compared with the files' dates and descriptions, not the bank's.
    batch = TransactionBatch(account.id, _load_file_versions(session, account))
    profile = session.get_one(Profile, account.user_id)
    ingest_transactions(session, runtime.classifier, profile, [batch], runtime.clock())

    account.connection_id = account.provider_account_ref = None
    account.last_statement_date = account.payment_due_date = None
    account.imported_row_count = account.merged_gap_end_date = account.merged_account_name = None
    account.is_unavailable = account.is_relinked = account.has_older_statements = False
    account.import_options = options.model_dump(mode="json", exclude={"merchant_aliases"})
    account.data_end_date = end_date
    account.gap_end_date = find_gap_end(periods, load_posted_dates(session, account))


def _revert_balance(session: Session, account: Account, end_date: date) -> None:
    """Move the bank's balance to `end_date`, or as close to it as the bank's rows reach."""
    account.balance_date = end_date
    bank_periods = queries.load_bank_periods(session, account)
    if not bank_periods:
        return
    posted_date = col(Transaction.posted_date)
    later_change = queries.sum_balance_change(
        session, account, ~queries.IS_ON_STATEMENT, posted_date >= end_date
    )
    unsynced_change = queries.sum_balance_change(
        session, account, queries.IS_FILE_ONLY, posted_date >= bank_periods[-1].end_date
    )
    account.current_balance += unsynced_change - later_change
    account.balance_date = max(end_date, bank_periods[0].start_date - timedelta(days=1))


def _load_file_versions(session: Session, account: Account) -> list[BankTransaction]:
    query = (
        select(
            col(Transaction.provider_txn_ref),
            col(ImportedRow.posted_date),
            col(ImportedRow.amount),
            col(ImportedRow.description),
        )
        .join(Transaction, col(Transaction.id) == ImportedRow.transaction_id)
        .where(ImportedRow.account_id == account.id)
    )
    # Several statements can hold one transaction.
    versions = {
        reference: BankTransaction(reference, posted_date, amount, description, pending=False)
        for reference, posted_date, amount, description in session.exec(query)
    }
    return list(versions.values())
