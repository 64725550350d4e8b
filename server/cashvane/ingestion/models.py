from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlmodel import Field

from cashvane.columns import TableModel, create_enum_column
from cashvane.transactions.models import MAX_DESCRIPTION_LENGTH, MAX_NOTE_LENGTH, ReviewState


class DroppedTransaction(TableModel, table=True):
    """A deleted pending row, kept because its posted version can arrive in a later sync.

    Every column but `dropped_at` is a copy of the Transaction column of the same name.
    """

    __tablename__ = "dropped_transactions"

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", index=True)
    dropped_at: datetime

    provider_txn_ref: str
    posted_date: date
    amount: Decimal = Field(max_digits=14, decimal_places=2)
    description: str = Field(max_length=MAX_DESCRIPTION_LENGTH)

    category_id: UUID | None = Field(
        default=None, foreign_key="categories.id", ondelete="SET NULL", index=True
    )
    review_state: ReviewState = Field(
        default=ReviewState.UNREVIEWED, sa_column=create_enum_column(ReviewState, "review_state")
    )
    is_transfer: bool = False
    is_one_time: bool = False
    is_correction: bool = False
    note: str | None = Field(default=None, max_length=MAX_NOTE_LENGTH)
    category_edited_at: datetime | None = None
    review_edited_at: datetime | None = None
    transfer_edited_at: datetime | None = None
    one_time_edited_at: datetime | None = None
    note_edited_at: datetime | None = None
