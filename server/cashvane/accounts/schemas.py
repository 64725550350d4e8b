from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from cashvane.accounts.models import AccountType
from cashvane.connections.models import ConnectionStatus
from cashvane.fields import Amount, ResponseModel


def is_none(value: object) -> bool:
    return value is None


class AccountSummary(ResponseModel):
    id: UUID
    name: str
    mask: str | None
    type: AccountType
    currency: str
    current_balance: Amount = Field(description="For a card, positive means owed.")
    credit_limit: Amount | None
    is_closed: bool
    is_unavailable: bool = Field(description="The bank refused this account in the last sync.")
    data_end_date: date | None = Field(description="Set for imported and unavailable accounts.")
    transaction_count: int
    imported_row_count: int | None = Field(
        default=None,
        exclude_if=is_none,
        description="Connected accounts with statements only: the transactions that those hold.",
    )
    merged_account_name: str | None = Field(
        default=None,
        exclude_if=is_none,
        description="An imported account that a sync merged into this one, until dismissed.",
    )


class ConnectionSummary(ResponseModel):
    id: UUID
    institution_id: str
    institution_name: str
    status: ConnectionStatus
    last_synced_at: datetime | None
    transaction_count: int
    accounts: list[AccountSummary]


class AccountList(ResponseModel):
    connections: list[ConnectionSummary]
    imported_accounts: list[AccountSummary]
