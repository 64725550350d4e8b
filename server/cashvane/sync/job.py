"""The sync of one connection: read the bank, then store the result in one commit."""

from datetime import date, timedelta
from functools import partial
from uuid import UUID

import structlog
from sqlalchemy import bindparam
from sqlmodel import Session, col, func, select

from cashvane.accounts.models import Account
from cashvane.bank_link.interface import (
    BankLinkError,
    PermanentBankError,
    SyncResult,
    TransientBankError,
)
from cashvane.clock import get_local_date
from cashvane.connections.encryption import decrypt_tokens
from cashvane.connections.models import Connection
from cashvane.database import lock_user_data, try_acquire_transaction_lock
from cashvane.errors import UserDeletedError
from cashvane.events.schemas import Resource
from cashvane.runtime import Runtime
from cashvane.sync.attempt import (
    AttemptSupersededError,
    SyncAttempt,
    lock_connection,
    save_tokens,
    start_attempt,
)
from cashvane.sync.status import MAX_ATTEMPT_COUNT, mark_failed, mark_succeeded
from cashvane.sync.storage import store_sync_result
from cashvane.transactions.models import Transaction
from cashvane.unit_of_work import open_session, record_change

logger = structlog.get_logger()

_OLDEST_PENDING_DATES = (
    select(Account.provider_account_ref, func.min(Transaction.posted_date))
    .join(Transaction, col(Transaction.account_id) == Account.id)
    .where(Account.connection_id == bindparam("connection_id"), Transaction.pending)
    .group_by(col(Account.id))
)


def sync_connection(runtime: Runtime, connection_id: UUID) -> timedelta | None:
    """Run one attempt if it is due and none is running. Return the delay before a retry, if any.

    The lock belongs to the transaction that writes the result, so a worker that loses the lock
    cannot write.
    """
    try:
        with open_session(runtime) as session:
            if not try_acquire_transaction_lock(session, f"sync:{connection_id}"):
                return None
            attempt = start_attempt(runtime, connection_id)
            return _run_attempt(session, runtime, attempt) if attempt else None
    except (AttemptSupersededError, UserDeletedError):
        logger.info("sync_superseded", connection_id=str(connection_id))
        return None


def _run_attempt(session: Session, runtime: Runtime, attempt: SyncAttempt) -> timedelta | None:
    try:
        result = _read_bank(session, runtime, attempt)
    except BankLinkError as error:
        return _record_failure(session, runtime, lock_connection(session, attempt), error)

    lock_user_data(session, attempt.user_id)
    connection = lock_connection(session, attempt)
    if connection.sync_cursor != attempt.cursor:
        raise AttemptSupersededError
    connection = store_sync_result(session, runtime, connection, result, attempt.cursor is None)
    if not _is_complete(result):
        # The rows are kept, but last_synced_at does not advance: reports read it as the data's end.
        partial_error = TransientBankError("The institution returned partial data.")
        return _record_failure(session, runtime, connection, partial_error)
    mark_succeeded(connection, runtime.settings, runtime.clock())
    record_change(session, connection.user_id, Resource.ACCOUNTS)
    return None


def _read_bank(session: Session, runtime: Runtime, attempt: SyncAttempt) -> SyncResult:
    if attempt.number > MAX_ATTEMPT_COUNT:
        raise PermanentBankError("The last attempt ended without a result.")
    if attempt.institution_id not in runtime.bank_links:
        raise PermanentBankError(f"institution_id={attempt.institution_id} is not configured.")

    # A bank can date a posting in UTC.
    now = runtime.clock()
    end_date = max(get_local_date(now, attempt.time_zone), get_local_date(now, "UTC"))
    result = runtime.bank_links[attempt.institution_id].sync_transactions(
        attempt.cursor,
        tokens=decrypt_tokens(runtime.settings, attempt.encrypted_tokens),
        save_tokens=partial(save_tokens, runtime, attempt),
        today=end_date,
        oldest_pending_dates=_load_oldest_pending_dates(session, attempt.connection_id),
    )
    if attempt.cursor is None and not result.snapshots and _has_unread_accounts(result):
        raise TransientBankError("The institution returned no account that identifies the login.")
    return result


def _load_oldest_pending_dates(session: Session, connection_id: UUID) -> dict[str, date]:
    rows = session.exec(_OLDEST_PENDING_DATES, params={"connection_id": connection_id})
    return {reference: pending_date for reference, pending_date in rows if reference}


def _has_unread_accounts(result: SyncResult) -> bool:
    return not result.account_list_complete or any(
        not account.closed for account in result.skipped_accounts
    )


def _is_complete(result: SyncResult) -> bool:
    return result.account_list_complete and all(snapshot.complete for snapshot in result.snapshots)


def _record_failure(
    session: Session, runtime: Runtime, connection: Connection, error: BankLinkError
) -> timedelta | None:
    logger.warning(
        "sync_failed",
        connection_id=str(connection.id),
        institution_id=connection.institution_id,
        attempt_count=connection.attempt_count,
        error_type=type(error).__name__,
        reason=str(error),
    )
    retry_delay = mark_failed(connection, runtime.settings, runtime.clock(), error)
    record_change(session, connection.user_id, Resource.ACCOUNTS)
    return retry_delay
