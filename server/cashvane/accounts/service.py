from collections import defaultdict
from uuid import UUID

from sqlmodel import Session, col, func, select

from cashvane.accounts.models import Account, AccountType
from cashvane.accounts.schemas import AccountList, AccountSummary, ConnectionSummary
from cashvane.connections.models import Connection
from cashvane.database import lock_user_data
from cashvane.errors import ApiError, ErrorCode, NotFoundError
from cashvane.events.schemas import Resource
from cashvane.transactions.models import Transaction
from cashvane.transfers.service import match_transfers
from cashvane.unit_of_work import record_change


def list_accounts(session: Session, user_id: UUID) -> AccountList:
    # Connections are read first, so that an `active` status never comes with older accounts.
    connections = session.exec(
        select(Connection).where(Connection.user_id == user_id).order_by(col(Connection.created_at))
    ).all()
    accounts = _load_accounts_by_connection(session, user_id)
    return AccountList(
        connections=[
            ConnectionSummary(
                **connection.model_dump(),
                accounts=accounts[connection.id],
                transaction_count=sum(item.transaction_count for item in accounts[connection.id]),
            )
            for connection in connections
        ],
        imported_accounts=accounts[None],
    )


def delete_imported_account(session: Session, user_id: UUID, account_id: UUID) -> None:
    lock_user_data(session, user_id)
    account = session.get(Account, account_id)
    if account is None or account.user_id != user_id:
        raise NotFoundError("account_id", account_id)
    if account.connection_id is not None:
        message = f"account_id={account_id} is synced; delete its connection instead."
        raise ApiError(409, ErrorCode.ACCOUNT_NOT_IMPORTED, message)
    session.delete(account)
    session.flush()
    match_transfers(session, user_id)
    record_change(session, user_id, Resource.ACCOUNTS, Resource.TRANSACTIONS)


def _load_accounts_by_connection(
    session: Session, user_id: UUID
) -> defaultdict[UUID | None, list[AccountSummary]]:
    transaction_count = (
        select(func.count()).where(Transaction.account_id == Account.id).scalar_subquery()
    )
    rows = session.exec(
        select(Account, transaction_count)
        .where(Account.user_id == user_id)
        .order_by(
            col(Account.is_closed),
            col(Account.type) == AccountType.CREDIT,
            col(Account.type),
            col(Account.name),
            col(Account.id),
        )
    )
    accounts: defaultdict[UUID | None, list[AccountSummary]] = defaultdict(list)
    for account, row_count in rows:
        summary = AccountSummary(**account.model_dump(), transaction_count=row_count)
        accounts[account.connection_id].append(summary)
    return accounts
