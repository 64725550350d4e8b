"""The Review queue: unreviewed transactions that are not transfers."""

from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
from sqlmodel import Session, col

from cashvane.accounts.models import Account
from cashvane.classification.interface import CONFIDENCE_THRESHOLD
from cashvane.transactions.flows import NEEDS_REVIEW, build_review_condition
from cashvane.transactions.models import MonthlySum, Transaction
from cashvane.transactions.queries import NEWEST_FIRST, build_response_query, load_responses
from cashvane.transactions.schemas import MAX_EDIT_ROW_COUNT, ReviewQueue

REVIEW_PAGE_SIZE = 100

IS_IN_QUEUE = and_(col(Transaction.user_id) == bindparam("user_id"), NEEDS_REVIEW)

COUNT_QUERY = (
    select(func.coalesce(func.sum(MonthlySum.row_count), 0))
    .join(Account)
    .where(col(Account.user_id) == bindparam("user_id"), build_review_condition(MonthlySum))
)
ITEMS_QUERY = build_response_query([IS_IN_QUEUE], REVIEW_PAGE_SIZE)
CONFIDENT_IDS_QUERY = (
    select(col(Transaction.id))
    .where(
        IS_IN_QUEUE,
        # The planner expects 0.5% of rows to pass a bare comparison of two columns, and then
        # reads the whole queue instead of stopping at the limit.
        func.coalesce(col(Transaction.category_id) == Transaction.suggested_category_id, False),
        col(Transaction.suggestion_confidence) >= CONFIDENCE_THRESHOLD,
    )
    .order_by(*NEWEST_FIRST)
    .limit(MAX_EDIT_ROW_COUNT)
)


def count_unreviewed_transactions(session: Session, user_id: UUID) -> int:
    return session.connection().execute(COUNT_QUERY, {"user_id": user_id}).scalar_one()


def get_review_queue(session: Session, user_id: UUID) -> ReviewQueue:
    confident_ids = session.connection().scalars(CONFIDENT_IDS_QUERY, {"user_id": user_id}).all()
    return ReviewQueue(
        confident_ids=list(confident_ids),
        unreviewed_count=count_unreviewed_transactions(session, user_id),
        items=load_responses(session, ITEMS_QUERY, user_id=user_id),
    )
