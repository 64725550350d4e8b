from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4

from sqlmodel import Field

from cashvane.columns import TableModel
from cashvane.transactions.models import MAX_DESCRIPTION_LENGTH

# In a connected account, starts the `provider_txn_ref` of a row that the bank has not supplied.
FILE_REFERENCE_PREFIX = "cashvane-statement:"


class ImportedRow(TableModel, table=True):
    """A statement's row as the file stated it, and the transaction that represents it."""

    __tablename__ = "imported_rows"

    # The id that the row had as a transaction, which a queued edit can still name.
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID
    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", index=True)
    # Not a foreign key, whose trigger would run for every deleted transaction of every user.
    transaction_id: UUID = Field(index=True)
    posted_date: date
    amount: Decimal = Field(max_digits=14, decimal_places=2)
    description: str = Field(max_length=MAX_DESCRIPTION_LENGTH)
