"""Suggestions from how the owner has already reviewed a merchant."""

from collections import Counter, defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, String, any_, bindparam
from sqlmodel import Session, col, func, not_, select

from cashvane.transactions.flows import HAS_OWNER_CATEGORY
from cashvane.transactions.models import Transaction

# (merchant_key, is_inflow) -> reviewed row count per category id.
ReviewHistory = dict[tuple[str, bool], Counter[UUID]]

MAX_HISTORY_CONFIDENCE = 0.98
# Counted as dissenting reviews: 1 agreeing review gives 0.71, 2 give 0.83, and 2 of 3 give 0.59.
PRIOR_DISSENT_COUNT = 0.4

_IS_INFLOW = col(Transaction.amount) > 0
_EDITED_AT = func.greatest(Transaction.review_edited_at, Transaction.category_edited_at)
_REVIEW_COUNTS = (
    select(Transaction.merchant_key, _IS_INFLOW, Transaction.category_id, func.count())
    .where(
        Transaction.user_id == bindparam("user_id"),
        HAS_OWNER_CATEGORY,
        not_(Transaction.is_transfer),
    )
    .group_by(col(Transaction.merchant_key), _IS_INFLOW, col(Transaction.category_id))
    .order_by(func.max(_EDITED_AT).desc())
)
_REVIEW_COUNTS_OF_MERCHANTS = _REVIEW_COUNTS.where(
    col(Transaction.merchant_key) == any_(bindparam("merchant_keys", type_=ARRAY(String)))
)


def load_review_history(
    session: Session, user_id: UUID, merchant_keys: Collection[str] | None
) -> ReviewHistory:
    """Count the reviewed rows, and the unreviewed ones whose category the owner set."""
    statement = _REVIEW_COUNTS if merchant_keys is None else _REVIEW_COUNTS_OF_MERCHANTS
    parameters = {"user_id": user_id, "merchant_keys": list(merchant_keys or ())}
    rows = session.exec(statement, params=parameters)
    history: ReviewHistory = defaultdict(Counter)
    for merchant_key, row_is_inflow, category_id, row_count in rows:
        if merchant_key and category_id:
            history[merchant_key, row_is_inflow][category_id] = row_count
    return dict(history)


def select_usual_category(review_counts: Counter[UUID]) -> tuple[UUID, float]:
    """Return the most reviewed category and its confidence. A tie goes to the latest review."""
    [(category_id, row_count)] = review_counts.most_common(1)
    confidence = row_count / (review_counts.total() + PRIOR_DISSENT_COUNT)
    return category_id, round(min(confidence, MAX_HISTORY_CONFIDENCE), 2)
