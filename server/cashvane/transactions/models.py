from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from cashvane.columns import TableModel, create_enum_column

MAX_DESCRIPTION_LENGTH = 500
MAX_NOTE_LENGTH = 500


class ReviewState(StrEnum):
    UNREVIEWED = "unreviewed"
    REVIEWED = "reviewed"


class Transaction(TableModel, table=True):
    __tablename__ = "transactions"
    __table_args__ = (
        UniqueConstraint("account_id", "provider_txn_ref"),
        CheckConstraint("suggestion_confidence BETWEEN 0 AND 1", name="suggestion_confidence"),
        Index("ix_transactions_user_date", "user_id", "posted_date", "id"),
        Index("ix_transactions_account_date", "account_id", "posted_date"),
        # Partial, so that the planner never takes it for a date range of a user new to it.
        Index(
            "ix_transactions_user_merchant",
            "user_id",
            "merchant_key",
            postgresql_where=text("merchant_key IS NOT NULL"),
        ),
        Index("ix_transactions_pending", "account_id", postgresql_where=text("pending")),
        Index("ix_transactions_category", "category_id"),
        Index("ix_transactions_suggested_category", "suggested_category_id"),
        Index(
            "ix_transactions_review_queue",
            "user_id",
            "posted_date",
            "id",
            postgresql_where=text("review_state = 'unreviewed' AND NOT is_transfer"),
        ),
        Index(
            "ix_transactions_transfer_pair",
            "transfer_pair_id",
            postgresql_where=text("transfer_pair_id IS NOT NULL"),
        ),
        Index(
            "ix_transactions_transfer_candidate",
            "user_id",
            "amount",
            postgresql_where=text(
                "NOT is_recognized_merchant OR is_transfer OR transfer_pair_id IS NOT NULL"
            ),
        ),
        Index(
            "ix_transactions_owner_category",
            "user_id",
            "merchant_key",
            postgresql_where=text("review_state = 'reviewed' OR category_edited_at IS NOT NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE")
    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE")
    updated_at: datetime

    # From the bank or the statement. A negative amount is money out, in the account's currency.
    provider_txn_ref: str
    posted_date: date
    amount: Decimal = Field(max_digits=14, decimal_places=2)
    description: str = Field(max_length=MAX_DESCRIPTION_LENGTH)
    pending: bool = False
    # The row was pending before an update, so it is not the posted version of another pending row.
    was_pending: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    merchant_category_code: str | None = None

    # Derived from the description; see categories.categorizer.Categorization.
    search_text: str
    merchant_key: str | None = None
    merchant_name: str
    is_recognized_merchant: bool = False
    suggested_category_id: UUID | None = Field(
        default=None, foreign_key="categories.id", ondelete="SET NULL"
    )
    suggestion_confidence: float | None = None
    suggestion_reason: str | None = None

    # Set automatically until the owner edits them.
    category_id: UUID | None = Field(default=None, foreign_key="categories.id", ondelete="SET NULL")
    review_state: ReviewState = Field(
        default=ReviewState.UNREVIEWED, sa_column=create_enum_column(ReviewState, "review_state")
    )
    is_transfer: bool = False
    is_one_time: bool = False
    note: str | None = Field(default=None, max_length=MAX_NOTE_LENGTH)
    transfer_pair_id: UUID | None = Field(
        default=None, foreign_key="transactions.id", ondelete="SET NULL"
    )
    # The owner's category differed from the automatic one; two such rows create a rule.
    is_correction: bool = False

    # When the owner last set each field. Sync never writes a field whose timestamp is not NULL.
    category_edited_at: datetime | None = None
    review_edited_at: datetime | None = None
    transfer_edited_at: datetime | None = None
    one_time_edited_at: datetime | None = None
    note_edited_at: datetime | None = None


class MonthlySum(TableModel, table=True):
    """The sum and count of the transactions that share a key, in their account's currency.

    Only the triggers on `transactions` write this table; migration 0004 defines them.
    """

    __tablename__ = "monthly_sums"

    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", primary_key=True)
    month: date = Field(primary_key=True)
    # The nil UUID for uncategorized transactions, because a primary key cannot hold NULL.
    category_id: UUID = Field(primary_key=True)
    is_inflow: bool = Field(primary_key=True)
    pending: bool = Field(primary_key=True)
    is_transfer: bool = Field(primary_key=True)
    is_one_time: bool = Field(primary_key=True)
    review_state: ReviewState = Field(
        sa_column=create_enum_column(ReviewState, "review_state", primary_key=True)
    )
    amount: Decimal
    row_count: int
    # The sum of a 44-bit hash per transaction. It ignores the category, review state and note.
    checksum: int = Field(sa_type=BigInteger)


class AppliedEdit(TableModel, table=True):
    """The client id of an edit that was applied, so that replaying it changes nothing."""

    __tablename__ = "applied_edits"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    client_id: UUID = Field(primary_key=True)
