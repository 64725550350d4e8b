"""Categorizes a user's unreviewed rows again after a change of business type, newest first.

The request handles the first batch, which is all that most users have. Each later batch is a job,
and its own transaction, so that edits and syncs wait for one batch at most.
"""

from contextlib import suppress
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import tuple_
from sqlmodel import Session, col, select

from cashvane.categories.models import PendingReclassification
from cashvane.categories.suggestions import refresh_suggestions
from cashvane.database import lock_user_data
from cashvane.errors import UserDeletedError
from cashvane.events.schemas import Resource
from cashvane.jobs import JobName
from cashvane.profiles.models import Profile
from cashvane.runtime import Runtime
from cashvane.transactions.models import ReviewState, Transaction
from cashvane.transactions.queries import NEWEST_FIRST
from cashvane.transfers.service import match_transfers
from cashvane.unit_of_work import enqueue_job, open_session, record_change

BATCH_ROW_COUNT = 5000
# After this long without progress, the scheduler treats the job as lost and enqueues it again.
RETRY_DELAY = timedelta(seconds=30)


def start_reclassification(session: Session, runtime: Runtime, profile: Profile) -> None:
    """Start at the newest row, in place of any unfinished run. The caller holds the user's lock."""
    pending = PendingReclassification(
        user_id=profile.user_id,
        cursor_date=date.max,
        cursor_id=UUID(int=0),
        next_attempt_at=runtime.clock(),
    )
    _reclassify_batch(session, runtime, profile, session.merge(pending))


def continue_reclassification(runtime: Runtime, user_id: UUID) -> None:
    """Run the next batch, if there is one. A duplicate job runs the batch after it."""
    with suppress(UserDeletedError), open_session(runtime) as session:
        lock_user_data(session, user_id)
        if pending := session.get(PendingReclassification, user_id):
            _reclassify_batch(session, runtime, session.get_one(Profile, user_id), pending)


def _reclassify_batch(
    session: Session, runtime: Runtime, profile: Profile, pending: PendingReclassification
) -> None:
    sort_key = tuple_(col(Transaction.posted_date), col(Transaction.id))
    is_remaining = sort_key < (pending.cursor_date, pending.cursor_id)
    batch_end = session.exec(
        select(col(Transaction.posted_date), col(Transaction.id))
        .where(
            Transaction.user_id == profile.user_id,
            Transaction.review_state == ReviewState.UNREVIEWED,
            is_remaining,
        )
        .order_by(*NEWEST_FIRST)
        .offset(BATCH_ROW_COUNT - 1)
        .limit(1)
    ).first()
    if batch_end:
        is_in_batch = is_remaining & (sort_key >= tuple(batch_end))
        refresh_suggestions(session, runtime.classifier, profile, is_in_batch)
        pending.cursor_date, pending.cursor_id = batch_end
        pending.next_attempt_at = runtime.clock() + RETRY_DELAY
        enqueue_job(session, JobName.RECLASSIFY_TRANSACTIONS, str(profile.user_id))
    else:
        refresh_suggestions(session, runtime.classifier, profile, is_remaining)
        # Which merchants the classifier recognizes depends on the business type.
        match_transfers(session, profile.user_id)
        session.delete(pending)
        record_change(session, profile.user_id, Resource.TRANSACTIONS)
