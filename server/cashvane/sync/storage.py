"""Writes one read of a bank to the connection's accounts and transactions."""

from datetime import date

import structlog
from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from cashvane.accounts.models import Account, AccountType
from cashvane.bank_link.interface import AccountSnapshot, BankAccount, SyncResult
from cashvane.clock import get_local_date
from cashvane.connections.models import Connection
from cashvane.events.schemas import Resource
from cashvane.ingestion.batches import TransactionBatch
from cashvane.ingestion.service import ingest_transactions
from cashvane.merging.service import merge_after_sync
from cashvane.merging.writes import redirect_imported_rows
from cashvane.profiles.models import Profile
from cashvane.runtime import Runtime
from cashvane.sync.account_matching import match_accounts
from cashvane.sync.logins import resolve_login
from cashvane.unit_of_work import record_change

logger = structlog.get_logger()

_PROFILE = select(Profile).where(Profile.user_id == bindparam("user_id"))
_INSTITUTION_AND_IMPORTED_ACCOUNTS = (
    select(Account)
    .outerjoin(Connection)
    .where(Account.user_id == bindparam("user_id"))
    .where(
        col(Account.connection_id).is_(None)
        | (col(Connection.institution_id) == bindparam("institution_id"))
    )
)


def store_sync_result(
    session: Session,
    runtime: Runtime,
    connection: Connection,
    result: SyncResult,
    is_new_link: bool,
) -> Connection:
    """Store `result` and its cursor. The caller holds the user's lock and the connection's.

    Return the connection that received them, which for a new link can be another one.
    """
    stored_accounts, imported_accounts = _load_accounts(session, connection)
    skipped_references = {account.reference for account in result.skipped_accounts}
    matches = match_accounts(
        [snapshot.account for snapshot in result.snapshots], stored_accounts, skipped_references
    )
    if is_new_link:
        listed_accounts = [
            *matches.values(),
            *(item for item in stored_accounts if item.provider_account_ref in skipped_references),
        ]
        connection = resolve_login(session, runtime, connection, stored_accounts, listed_accounts)

    own_accounts = [item for item in stored_accounts if item.connection_id == connection.id]
    for own_account in own_accounts:
        own_account.is_relinked |= is_new_link

    profile = session.exec(_PROFILE, params={"user_id": connection.user_id}).one()
    previous_sync_date = get_local_date(
        connection.last_synced_at or connection.created_at, profile.time_zone
    )
    batches, synced_accounts = [], []
    for snapshot in result.snapshots:
        account = matches.get(snapshot.account.reference)
        if account is None:
            account = _create_account(connection, snapshot.account)
            session.add(account)
        # An account that two logins share stays with the first, so that it is counted once.
        if account.connection_id == connection.id:
            _update_gap(account, snapshot, previous_sync_date)
            batches.append(_apply_snapshot(account, snapshot))
            synced_accounts.append(account)

    read_ids = {batch.account_id for batch in batches}
    for own_account in own_accounts:
        if own_account.id not in read_ids:
            _update_unread_account(own_account, result, previous_sync_date)
    connection.sync_cursor = result.cursor

    ingestion = ingest_transactions(session, runtime.classifier, profile, batches, runtime.clock())
    if ingestion.has_changes:
        record_change(session, connection.user_id, Resource.TRANSACTIONS)
    if ingestion.replacement_ids:
        redirect_imported_rows(session, ingestion.replacement_ids)
    merge_after_sync(session, runtime.classifier, profile, synced_accounts, imported_accounts)
    logger.info(
        "sync_stored",
        connection_id=str(connection.id),
        inserted_count=ingestion.inserted_count,
        updated_count=ingestion.updated_count,
        deleted_count=ingestion.deleted_count,
    )
    return connection


def _load_accounts(session: Session, connection: Connection) -> tuple[list[Account], list[Account]]:
    """Return the user's accounts at the connection's institution, and the imported ones."""
    parameters = {"user_id": connection.user_id, "institution_id": connection.institution_id}
    accounts = session.exec(_INSTITUTION_AND_IMPORTED_ACCOUNTS, params=parameters).all()
    return (
        [account for account in accounts if account.connection_id],
        [account for account in accounts if not account.connection_id],
    )


def _create_account(connection: Connection, source: BankAccount) -> Account:
    return Account.model_validate(
        source, update={"user_id": connection.user_id, "connection_id": connection.id}
    )


def _update_gap(account: Account, snapshot: AccountSnapshot, previous_sync_date: date) -> None:
    """Record a range that the bank shortened past the last read, or shrink the recorded gap."""
    if snapshot.start_date > (account.data_end_date or previous_sync_date):
        account.gap_end_date = snapshot.start_date
    elif account.gap_end_date and snapshot.complete:
        account.gap_end_date = min(account.gap_end_date, snapshot.start_date)


def _apply_snapshot(account: Account, snapshot: AccountSnapshot) -> TransactionBatch:
    """Update `account` and return its transactions as a batch."""
    has_new_reference = account.provider_account_ref not in (None, snapshot.account.reference)
    allows_reissued_references = account.is_relinked or has_new_reference
    account.is_relinked = allows_reissued_references and not snapshot.complete
    _copy_account_fields(account, snapshot.account)
    return TransactionBatch(
        account.id,
        snapshot.transactions,
        lists_all_pending=snapshot.complete,
        allows_reissued_references=allows_reissued_references,
    )


def _copy_account_fields(account: Account, source: BankAccount) -> None:
    values = {
        "provider_account_ref": source.reference,
        "name": source.name,
        "mask": source.mask,
        "type": AccountType(source.type),
        "currency": source.currency,
        "current_balance": source.current_balance,
        "credit_limit": source.credit_limit,
        "last_statement_date": source.last_statement_date,
        "payment_due_date": source.payment_due_date,
        "is_closed": source.closed,
        "is_unavailable": False,
        "data_end_date": None,
    }
    # An assignment to a model is slow, and makes the next flush inspect it.
    for name, value in values.items():
        if getattr(account, name) != value:
            setattr(account, name, value)


def _update_unread_account(account: Account, result: SyncResult, previous_sync_date: date) -> None:
    """Its rows stay. An account that a complete list omits is closed until it is listed again."""
    skipped_accounts = {item.reference: item for item in result.skipped_accounts}
    if account.provider_account_ref in skipped_accounts:
        account.is_closed |= skipped_accounts[account.provider_account_ref].closed
    elif result.account_list_complete:
        account.is_closed = True
    else:
        return
    account.is_unavailable = not account.is_closed
    account.data_end_date = (
        (account.data_end_date or previous_sync_date) if account.is_unavailable else None
    )
