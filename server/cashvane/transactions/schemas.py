from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from cashvane.classification.interface import SuggestionReason
from cashvane.fields import Amount, InputText, RequestModel, ResponseModel
from cashvane.rules.schemas import RuleResponse
from cashvane.transactions.filters import TransactionFilters
from cashvane.transactions.models import MAX_NOTE_LENGTH, ReviewState

MAX_PAGE_SIZE = 200
MAX_EDIT_ROW_COUNT = 1000


class TransactionQuery(TransactionFilters):
    cursor: str | None = Field(default=None, max_length=64, description="A page's `next_cursor`.")
    limit: int = Field(default=50, ge=1, le=MAX_PAGE_SIZE)


class TransactionResponse(ResponseModel):
    id: UUID
    account_id: UUID
    account_name: str
    account_mask: str | None
    currency: str
    posted_date: date
    amount: Amount
    description: str
    merchant_name: str
    pending: bool
    category_id: UUID | None
    suggested_category_id: UUID | None
    suggestion_confidence: float | None
    suggestion_reason: SuggestionReason | None
    review_state: ReviewState
    is_transfer: bool
    transfer_account_name: str | None = Field(description="The account of the paired row.")
    transfer_account_mask: str | None
    is_one_time: bool
    note: str | None
    updated_at: datetime


class TransactionPage(ResponseModel):
    items: list[TransactionResponse]
    next_cursor: str | None


class ReviewQueue(ResponseModel):
    unreviewed_count: int
    items: list[TransactionResponse] = Field(description="The newest rows of the queue.")
    confident_ids: list[UUID] = Field(
        description=f"Up to {MAX_EDIT_ROW_COUNT} rows whose confident suggestion is their category."
    )


class TransactionEdit(RequestModel):
    """Only the fields that are present change. Per field, the latest `updated_at` wins."""

    client_id: UUID = Field(description="Sending the same id again changes nothing.")
    updated_at: AwareDatetime
    category_id: UUID | None = None
    note: Annotated[InputText, Field(max_length=MAX_NOTE_LENGTH)] | None = None
    review_state: ReviewState | None = None
    is_transfer: bool | None = None
    is_one_time: bool | None = None
    restore_automatic_category: bool | None = Field(
        default=None,
        description="Undo: withdraws the owner's category, and the rule that choosing it created.",
    )


class BulkTransactionEdit(TransactionEdit):
    transaction_ids: list[UUID] = Field(min_length=1, max_length=MAX_EDIT_ROW_COUNT)


class BulkEditResult(ResponseModel):
    created_rules: list[RuleResponse]


class EditResult(BulkEditResult):
    transaction: TransactionResponse
