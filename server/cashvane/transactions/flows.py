"""The one definition of spend, income and review status, as SQL expressions.

A query that uses `IS_INCOME` must outer-join Category on `CATEGORY_JOIN`.
"""

from decimal import Decimal

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, func, not_, or_
from sqlmodel import col

from cashvane.categories.models import Category, CategoryKind
from cashvane.categories.taxonomy import OTHER_KEY
from cashvane.transactions.models import MonthlySum, ReviewState, Transaction

CATEGORY_JOIN = col(Category.id) == col(Transaction.category_id)

# Transfers and pending rows are neither spend nor income.
IS_COUNTED = and_(not_(col(Transaction.is_transfer)), not_(col(Transaction.pending)))


def build_income_condition(amount: SQLColumnExpression[Decimal]) -> ColumnElement[bool]:
    """Return whether `amount`, of one row or of rows with one category and sign, is income.

    It counts by its category's kind, so a refund reduces spend. Without a category, or in `other`,
    it counts by its sign.
    """
    has_kind = and_(col(Category.id).is_not(None), col(Category.key).is_distinct_from(OTHER_KEY))
    return case((has_kind, col(Category.kind) == CategoryKind.INCOME), else_=amount > 0)


IS_INCOME = build_income_condition(col(Transaction.amount))

# The owner set or accepted the category, so nothing automatic changes it.
HAS_OWNER_CATEGORY = or_(
    col(Transaction.review_state) == ReviewState.REVIEWED,
    col(Transaction.category_edited_at).is_not(None),
)


def build_review_condition(table: type[Transaction] | type[MonthlySum]) -> ColumnElement[bool]:
    """Match the rows of `table` that are in the Review queue."""
    return and_(col(table.review_state) == ReviewState.UNREVIEWED, not_(col(table.is_transfer)))


IS_EDITED = func.coalesce(
    Transaction.category_edited_at,
    Transaction.review_edited_at,
    Transaction.transfer_edited_at,
    Transaction.one_time_edited_at,
    Transaction.note_edited_at,
).is_not(None)

NEEDS_REVIEW = build_review_condition(Transaction)
