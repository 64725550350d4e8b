"""The one definition of spend, income and review status, as SQL expressions.

A query that uses `IS_INCOME` must outer-join Category on `CATEGORY_JOIN`.
"""

from sqlalchemy import and_, case, not_, or_
from sqlmodel import col

from cashvane.categories.models import Category, CategoryKind
from cashvane.categories.taxonomy import OTHER_KEY
from cashvane.transactions.models import ReviewState, Transaction

CATEGORY_JOIN = col(Category.id) == col(Transaction.category_id)

# Transfers and pending rows are neither spend nor income.
IS_COUNTED = and_(not_(col(Transaction.is_transfer)), not_(col(Transaction.pending)))

# A row counts by its category's kind, so a refund reduces spend. Without a category, or in
# `other`, it counts by its sign.
IS_INCOME = case(
    (
        and_(col(Category.id).is_not(None), col(Category.key).is_distinct_from(OTHER_KEY)),
        col(Category.kind) == CategoryKind.INCOME,
    ),
    else_=col(Transaction.amount) > 0,
)

# The owner set or accepted the category, so nothing automatic changes it.
HAS_OWNER_CATEGORY = or_(
    col(Transaction.review_state) == ReviewState.REVIEWED,
    col(Transaction.category_edited_at).is_not(None),
)

NEEDS_REVIEW = and_(
    col(Transaction.review_state) == ReviewState.UNREVIEWED, not_(col(Transaction.is_transfer))
)
