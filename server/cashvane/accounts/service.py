from collections import defaultdict
from uuid import UUID

import sqlalchemy as sa
from sqlmodel import Session, col

from cashvane.accounts.models import Account, AccountType
from cashvane.accounts.schemas import AccountList, AccountSummary, ConnectionSummary
from cashvane.connections.models import Connection
from cashvane.database import lock_user_data
from cashvane.errors import ApiError, ErrorCode, NotFoundError
from cashvane.events.schemas import Resource
from cashvane.forecast.models import delete_stored_forecast
from cashvane.transactions.models import MonthlySum
from cashvane.transfers.service import match_transfers
from cashvane.unit_of_work import record_change

_CONNECTION_FIELDS = ConnectionSummary.model_fields.keys() - {"accounts", "transaction_count"}
_ACCOUNT_FIELDS = AccountSummary.model_fields.keys() - {"transaction_count"}
_TRANSACTION_COUNT = (
    sa.select(sa.func.coalesce(sa.func.sum(MonthlySum.row_count), 0))
    .where(col(MonthlySum.account_id) == Account.id)
    .label("transaction_count")
)
_USER_CONNECTIONS = (
    sa.select(*(getattr(Connection, name) for name in _CONNECTION_FIELDS))
    .where(col(Connection.user_id) == sa.bindparam("user_id"))
    .order_by(col(Connection.created_at))
)
_USER_ACCOUNTS = (
    sa.select(
        col(Account.connection_id),
        *(getattr(Account, name) for name in _ACCOUNT_FIELDS),
        _TRANSACTION_COUNT,
    )
    .where(col(Account.user_id) == sa.bindparam("user_id"))
    .order_by(
        col(Account.is_closed),
        col(Account.type) == AccountType.CREDIT,
        col(Account.type),
        col(Account.name),
        col(Account.id),
    )
)


def list_accounts(session: Session, user_id: UUID) -> AccountList:
    # Connections are read first, so that an `active` status never comes with older accounts.
    connections = session.connection().execute(_USER_CONNECTIONS, {"user_id": user_id}).all()
    accounts: defaultdict[UUID | None, list[AccountSummary]] = defaultdict(list)
    for account in session.connection().execute(_USER_ACCOUNTS, {"user_id": user_id}):
        accounts[account.connection_id].append(AccountSummary.model_validate(account._asdict()))
    return AccountList(
        connections=[
            ConnectionSummary(
                **connection._asdict(),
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
    delete_stored_forecast(session, user_id)
    record_change(session, user_id, Resource.ACCOUNTS, Resource.TRANSACTIONS)
