"""The filters that the transaction list, its totals and the export share."""

from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import ColumnElement, not_
from sqlmodel import col

from cashvane.fields import InputDate, InputText
from cashvane.months import Month, add_months
from cashvane.transactions.flows import IS_INCOME, NEEDS_REVIEW
from cashvane.transactions.models import ReviewState, Transaction
from cashvane.transactions.search import fold_search_text

MAX_SEARCH_LENGTH = 100


class Flow(StrEnum):
    SPEND = "spend"
    INCOME = "income"


class TransactionFilters(BaseModel):
    month: Month | None = None
    start_date: InputDate | None = None
    account: UUID | None = None
    category: UUID | None = Field(default=None, description="Transfers are left out.")
    uncategorized: bool = Field(default=False, description="Transfers are left out.")
    review: ReviewState | None = Field(
        default=None, description="`unreviewed` is the Review queue, which has no transfers."
    )
    flow: Flow | None = Field(
        default=None,
        description="Transfers are left out, and pending rows unless `pending` is set.",
    )
    pending: bool | None = None
    one_time: bool | None = None
    search: InputText = Field(default="", max_length=MAX_SEARCH_LENGTH)


def build_conditions(user_id: UUID, filters: TransactionFilters) -> list[ColumnElement[bool]]:
    """Return WHERE conditions for a query that outer-joins Category on `flows.CATEGORY_JOIN`."""
    posted_date = col(Transaction.posted_date)
    conditions = [col(Transaction.user_id) == user_id]
    if filters.month:
        last_day = add_months(filters.month, 1) - timedelta(days=1)
        conditions.append(posted_date.between(filters.month, last_day))
    if filters.start_date:
        conditions.append(posted_date >= filters.start_date)
    if filters.account:
        conditions.append(col(Transaction.account_id) == filters.account)
    if filters.category:
        conditions.append(col(Transaction.category_id) == filters.category)
    if filters.uncategorized:
        conditions.append(col(Transaction.category_id).is_(None))
    if filters.category or filters.uncategorized or filters.flow:
        conditions.append(not_(col(Transaction.is_transfer)))
    if filters.review:
        is_queue = filters.review is ReviewState.UNREVIEWED
        conditions.append(NEEDS_REVIEW if is_queue else not_(NEEDS_REVIEW))
    if filters.flow:
        conditions.append(IS_INCOME if filters.flow is Flow.INCOME else not_(IS_INCOME))
    if filters.flow or filters.pending is not None:
        conditions.append(col(Transaction.pending) == bool(filters.pending))
    if filters.one_time is not None:
        conditions.append(col(Transaction.is_one_time) == filters.one_time)
    if search_text := fold_search_text(filters.search):
        conditions.append(col(Transaction.search_text).contains(search_text, autoescape=True))
    return conditions
