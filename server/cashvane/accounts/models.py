from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from cashvane.columns import TableModel, create_enum_column

MAX_ACCOUNT_NAME_LENGTH = 80


class AccountType(StrEnum):
    CHECKING = "checking"
    SAVINGS = "savings"
    CREDIT = "credit"


class Account(TableModel, table=True):
    """A synced account, or an imported one when `connection_id` is NULL."""

    __tablename__ = "accounts"
    __table_args__ = (
        UniqueConstraint("connection_id", "provider_account_ref"),
        CheckConstraint("currency ~ '^[A-Z]{3}$'", name="currency"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    connection_id: UUID | None = Field(
        default=None, foreign_key="connections.id", ondelete="CASCADE"
    )
    provider_account_ref: str | None = None
    name: str = Field(max_length=MAX_ACCOUNT_NAME_LENGTH)
    mask: str | None = Field(default=None, max_length=4)
    type: AccountType = Field(sa_column=create_enum_column(AccountType, "type"))
    currency: str = Field(max_length=3)
    # For a card, positive means owed.
    current_balance: Decimal = Field(max_digits=14, decimal_places=2)
    credit_limit: Decimal | None = Field(default=None, max_digits=14, decimal_places=2)
    last_statement_date: date | None = None
    payment_due_date: date | None = None
    is_closed: bool = False
    # The bank lists the account but refused to return it in the last sync.
    is_unavailable: bool = False
    # True from a new link until a complete read: the bank may have reissued its references.
    is_relinked: bool = False
    # The end of an imported account's statements, or the last read of an unavailable account.
    data_end_date: date | None = None
    # The first date after a period that no statement covers, or that the bank no longer served.
    gap_end_date: date | None = None
    # Imported accounts only: the date of the last balance that a file or the owner stated.
    balance_date: date | None = None
    # The answers about the statements' format, and their periods.
    import_options: dict[str, object] = Field(default_factory=dict, sa_type=JSONB)

    # Connected accounts with statements only; see the package merging.
    imported_row_count: int | None = None
    has_older_statements: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    merged_gap_end_date: date | None = None
    # The imported account that a sync merged into this one, until the owner dismisses the notice.
    merged_account_name: str | None = Field(default=None, max_length=MAX_ACCOUNT_NAME_LENGTH)

    @property
    def has_statements(self) -> bool:
        """Whether this is a connected account that also holds statements."""
        return self.imported_row_count is not None

    @property
    def effective_gap_end_date(self) -> date | None:
        """The first date after a period that neither the bank nor a statement covers."""
        return self.merged_gap_end_date if self.has_statements else self.gap_end_date
